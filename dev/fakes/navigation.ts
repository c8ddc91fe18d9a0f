import type {NavigationService, Route} from '../../services/navigation';

export interface FakeNavigationService extends NavigationService {
  openedRoutes: Route[];
  closedIds: string[];
}

/** Records calls and shows nothing, for tests that do not render the app. */
export function createFakeNavigationService(): FakeNavigationService {
  const openedRoutes: Route[] = [];
  const closedIds: string[] = [];

  async function recordRoute(_id: string, route: Route): Promise<void> {
    openedRoutes.push(route);
  }

  return {
    openedRoutes,
    closedIds,
    open: recordRoute,
    replace: recordRoute,
    async close(componentId) {
      closedIds.push(componentId);
    },
    isVisible: () => true,
    addLaunchListener: () => () => {},
    addVisibilityListener: () => () => {},
    addBackListener: () => () => {},
    registerScreen() {},
    async setRoot() {},
    async setTabs() {},
    selectTab() {},
    async closeModals() {},
    setColors() {},
    setStatusBarStyle() {},
  };
}
