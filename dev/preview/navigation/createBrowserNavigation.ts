import type {ComponentType} from 'react';
import type {
  NavigationService,
  RegisteredScreenProps,
  Route,
  Tab,
} from '../../../services/navigation';
import {createObservable, type Observable} from '../observable';
import {
  getPresentedStacks,
  getTopScreen,
  getVisibleStacks,
  isModal,
  isOverlay,
  type NavigationState,
  type ScreenEntry,
  type Stack,
} from './navigationState';

export interface BrowserNavigation extends NavigationService {
  state: Observable<NavigationState>;
  components: Map<string, ComponentType<RegisteredScreenProps>>;
  /** Android's Back. */
  pressBack(): void;
}

export function createBrowserNavigation(): BrowserNavigation {
  const state = createObservable<NavigationState>({
    tabs: [],
    selectedRootName: null,
    stacks: [],
    colors: null,
    statusBarStyles: {},
  });
  const components: BrowserNavigation['components'] = new Map();
  let backListeners: (() => boolean)[] = [];
  let lastId = 0;

  function createStack(kind: Stack['kind'], screen: ScreenEntry): Stack {
    return {key: `stack-${++lastId}`, kind, screens: [screen]};
  }

  function createRootStack(name: string): Stack {
    return createStack('root', {componentId: name, name});
  }

  function createScreen({name, params}: Route): ScreenEntry {
    return {componentId: `${name}-${++lastId}`, name, params};
  }

  function findStack(componentId: string): Stack | undefined {
    return state
      .get()
      .stacks.find(({screens}) =>
        screens.some(screen => screen.componentId === componentId),
      );
  }

  /** Removes the stack that holds `componentId` if no screen remains. */
  function updateScreens(
    componentId: string,
    getScreens: (screens: ScreenEntry[]) => ScreenEntry[],
  ): void {
    const target = findStack(componentId);
    const stacks = state
      .get()
      .stacks.map(stack =>
        stack === target
          ? {...stack, screens: getScreens(stack.screens)}
          : stack,
      )
      .filter(({screens}) => screens.length > 0);
    state.update({stacks});
  }

  async function replaceRoot(name: string, tabs: Tab[]): Promise<void> {
    state.update({
      tabs,
      selectedRootName: name,
      stacks: [createRootStack(name), ...state.get().stacks.filter(isOverlay)],
    });
  }

  function addStack(stack: Stack): void {
    state.update({stacks: [...state.get().stacks, stack]});
  }

  async function close(componentId: string): Promise<void> {
    const isRootScreen = components.has(componentId);
    if (!isRootScreen) {
      updateScreens(componentId, screens =>
        screens[0].componentId === componentId
          ? []
          : screens.filter(screen => screen.componentId !== componentId),
      );
    }
  }

  return {
    state,
    components,
    close,
    registerScreen(name, component) {
      components.set(name, component);
    },
    addLaunchListener(listener) {
      const timer = setTimeout(listener);
      return () => clearTimeout(timer);
    },
    setRoot: name => replaceRoot(name, []),
    setTabs: tabs => replaceRoot(tabs[0].name, tabs),
    selectTab(name) {
      if (findStack(name)) {
        updateScreens(name, screens => screens.slice(0, 1));
      } else {
        addStack(createRootStack(name));
      }
      state.update({selectedRootName: name});
    },
    async open(openerId, route) {
      // Both clicks of a double click arrive while the screen's code loads.
      const frontScreen = getVisibleStacks(state.get())
        .map(getTopScreen)
        .at(-1);
      if (
        frontScreen?.name === route.name &&
        frontScreen.componentId !== openerId
      ) {
        return;
      }
      const screen = createScreen(route);
      if (route.presentation !== 'push') {
        addStack(createStack(route.presentation, screen));
      } else if (findStack(openerId)) {
        updateScreens(openerId, screens => [...screens, screen]);
      } else {
        throw new Error(`openerId ${openerId} is not in a stack`);
      }
    },
    async replace(componentId, route) {
      updateScreens(componentId, () => [createScreen(route)]);
    },
    async closeModals() {
      state.update({
        stacks: state.get().stacks.filter(stack => !isModal(stack)),
      });
    },
    isVisible: componentId =>
      getVisibleStacks(state.get()).some(
        stack => getTopScreen(stack).componentId === componentId,
      ),
    addVisibilityListener: state.subscribe,
    addBackListener(listener) {
      backListeners = [listener, ...backListeners];
      return () => {
        backListeners = backListeners.filter(other => other !== listener);
      };
    },
    pressBack() {
      const isConsumed = backListeners.some(listener => listener());
      const topStack = getPresentedStacks(state.get()).at(-1);
      if (!isConsumed && topStack) {
        close(getTopScreen(topStack).componentId);
      }
    },
    setColors: colors => state.update({colors}),
    setStatusBarStyle(componentId, style) {
      const {statusBarStyles} = state.get();
      if (statusBarStyles[componentId] !== style) {
        state.update({
          statusBarStyles: {...statusBarStyles, [componentId]: style},
        });
      }
    },
  };
}
