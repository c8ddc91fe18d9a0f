import {BackHandler, Keyboard} from 'react-native';
import {Navigation, type Layout} from 'react-native-navigation';
import type {NavigationService, Route} from '../../services/navigation';
import {applyColors} from './applyColors';
import {
  getModalLayout,
  getRootLayout,
  getScreenLayout,
  getTabsLayout,
  TABS_ID,
} from './layouts';
import {
  createStackEntry,
  EMPTY_LAYOUT_STATE,
  findStack,
  getLayers,
  getTopScreen,
  isScreenVisible,
  removeScreen,
  setStackScreens,
  type LayoutState,
  type ScreenEntry,
} from './layoutState';
import {getDefaultOptions} from './options';

export function createNavigationService(): NavigationService {
  const visibilityListeners = new Set<() => void>();
  const pendingOpenKeys = new Set<string>();
  let state = EMPTY_LAYOUT_STATE;
  let defaultOptions = getDefaultOptions();
  let commandQueue: Promise<unknown> = Promise.resolve();
  let screenCount = 0;

  function setState(nextState: LayoutState): void {
    state = nextState;
    visibilityListeners.forEach(listener => listener());
  }

  // UIKit drops a presentation that starts during another transition.
  function enqueueCommand(command: () => Promise<void>): Promise<void> {
    const result = commandQueue.then(command);
    commandQueue = Promise.allSettled([result]);
    return result;
  }

  /** Sets the state first, so that a new screen is visible when it mounts. */
  async function runTransition(
    nextState: LayoutState,
    startTransition: () => Promise<unknown>,
  ): Promise<void> {
    const previousState = state;
    setState(nextState);
    try {
      await startTransition();
    } catch (error) {
      setState(previousState);
      throw error;
    }
  }

  function createScreenEntry({name, presentation}: Route): ScreenEntry {
    screenCount += 1;
    return {id: `${name}-${screenCount}`, presentation};
  }

  async function dismissModals(): Promise<void> {
    if (state.modals.length > 0) {
      await runTransition({...state, modals: []}, () =>
        Navigation.dismissAllModals(),
      );
    }
  }

  async function showRoot(names: string[], root: Layout): Promise<void> {
    await dismissModals();
    const roots = names.map(id => createStackEntry({id}));
    await runTransition({...state, roots, selectedIndex: 0}, () =>
      Navigation.setRoot({root}),
    );
  }

  async function showScreen(openerId: string, route: Route): Promise<void> {
    // A field under a sheet or the lock would keep its focus and its keyboard.
    Keyboard.dismiss();
    const screen = createScreenEntry(route);
    if (route.presentation === 'overlay') {
      const overlayIds = [...state.overlayIds, screen.id];
      await runTransition({...state, overlayIds}, () =>
        Navigation.showOverlay(getScreenLayout(screen.id, route)),
      );
    } else if (route.presentation === 'push') {
      // The opener may have closed itself, as a sheet does after a choice.
      const stack = findStack(state, openerId) ?? getLayers(state)[0];
      await runTransition(
        setStackScreens(state, stack.id, [...stack.screens, screen]),
        () =>
          Navigation.push(
            getTopScreen(stack).id,
            getScreenLayout(screen.id, route),
          ),
      );
    } else {
      const modals = [...state.modals, createStackEntry(screen)];
      await runTransition({...state, modals}, () =>
        Navigation.showModal(getModalLayout(screen.id, route)),
      );
    }
  }

  async function replaceScreen(
    componentId: string,
    route: Route,
  ): Promise<void> {
    const stack = findStack(state, componentId);
    if (!stack) {
      return;
    }
    const screen = createScreenEntry(route);
    await runTransition(setStackScreens(state, stack.id, [screen]), () =>
      Navigation.setStackRoot(componentId, getScreenLayout(screen.id, route)),
    );
  }

  /** Does nothing for a root, or for a screen that is already closed. */
  async function closeScreen(componentId: string): Promise<void> {
    const nextState = removeScreen(state, componentId);
    const stack = findStack(state, componentId);
    const index = stack?.screens.findIndex(({id}) => id === componentId) ?? 0;
    if (state.overlayIds.includes(componentId)) {
      await runTransition(nextState, () =>
        Navigation.dismissOverlay(componentId),
      );
    } else if (stack && index > 0) {
      await runTransition(nextState, () =>
        Navigation.popTo(stack.screens[index - 1].id),
      );
    } else if (stack && state.modals.includes(stack)) {
      await runTransition(nextState, () =>
        Navigation.dismissModal(componentId),
      );
    }
  }

  async function showTab(name: string): Promise<void> {
    const selectedIndex = state.roots.findIndex(
      ({screens}) => screens[0].id === name,
    );
    if (selectedIndex < 0) {
      return;
    }
    const {id, screens} = state.roots[selectedIndex];
    setState({...state, selectedIndex});
    Navigation.mergeOptions(TABS_ID, {bottomTabs: {currentTabId: id}});
    if (screens.length > 1) {
      await closeScreen(screens[1].id);
    }
  }

  /** Runs when no screen consumes Back. Returning false leaves the app. */
  function handleBackPress(): boolean {
    // The native default would close the screens beneath an overlay.
    if (state.overlayIds.length > 0) {
      return true;
    }
    const [frontScreen] = getLayers(state).map(getTopScreen);
    if (frontScreen?.presentation) {
      enqueueCommand(() => closeScreen(frontScreen.id));
      return true;
    }
    if (state.selectedIndex > 0) {
      enqueueCommand(() => showTab(state.roots[0].screens[0].id));
      return true;
    }
    return false;
  }

  BackHandler.addEventListener('hardwareBackPress', handleBackPress);
  Navigation.events().registerScreenPoppedListener(({componentId}) =>
    setState(removeScreen(state, componentId)),
  );
  Navigation.events().registerBottomTabPressedListener(({tabIndex}) =>
    setState({...state, selectedIndex: tabIndex}),
  );

  return {
    registerScreen(name, component) {
      Navigation.registerComponent(name, () => component);
    },
    addLaunchListener(listener) {
      const subscription = Navigation.events().registerAppLaunchedListener(
        () => {
          // A destroyed activity loses its screens and settles no command.
          commandQueue = Promise.resolve();
          pendingOpenKeys.clear();
          setState(EMPTY_LAYOUT_STATE);
          Navigation.setDefaultOptions(defaultOptions);
          listener();
        },
      );
      return () => subscription.remove();
    },
    setRoot: name =>
      enqueueCommand(() => showRoot([name], getRootLayout(name))),
    setTabs: tabs =>
      enqueueCommand(() =>
        showRoot(
          tabs.map(({name}) => name),
          getTabsLayout(tabs),
        ),
      ),
    selectTab(name) {
      enqueueCommand(() => showTab(name));
    },
    async open(openerId, route) {
      // The opener still receives taps until the transition ends.
      const key = `${openerId}/${route.name}`;
      if (pendingOpenKeys.has(key)) {
        return;
      }
      pendingOpenKeys.add(key);
      try {
        await enqueueCommand(() => showScreen(openerId, route));
      } finally {
        pendingOpenKeys.delete(key);
      }
    },
    replace: (componentId, route) =>
      enqueueCommand(() => replaceScreen(componentId, route)),
    close: componentId => enqueueCommand(() => closeScreen(componentId)),
    closeModals: () => enqueueCommand(dismissModals),
    isVisible: componentId => isScreenVisible(state, componentId),
    addVisibilityListener(listener) {
      visibilityListeners.add(listener);
      return () => {
        visibilityListeners.delete(listener);
      };
    },
    addBackListener(listener) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        listener,
      );
      return () => subscription.remove();
    },
    setColors(colors) {
      defaultOptions = getDefaultOptions(colors);
      Navigation.setDefaultOptions(defaultOptions);
      enqueueCommand(async () => applyColors(state, colors));
    },
    setStatusBarStyle(componentId, style) {
      if (
        findStack(state, componentId) ||
        state.overlayIds.includes(componentId)
      ) {
        Navigation.mergeOptions(componentId, {statusBar: {style}});
      }
    },
  };
}
