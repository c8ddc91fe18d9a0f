import type {Presentation} from '../../services/navigation';

export interface ScreenEntry {
  id: string;
  /** Absent on a root or tab screen. */
  presentation?: Presentation;
}

export interface StackEntry {
  id: string;
  screens: ScreenEntry[];
}

/** Mirrors the native hierarchy, which the library offers no way to read. */
export interface LayoutState {
  /** One stack per tab, or a single stack without a tab bar. */
  roots: StackEntry[];
  selectedIndex: number;
  modals: StackEntry[];
  overlayIds: string[];
}

export const EMPTY_LAYOUT_STATE: LayoutState = {
  roots: [],
  selectedIndex: 0,
  modals: [],
  overlayIds: [],
};

export function createStackEntry(screen: ScreenEntry): StackEntry {
  return {id: `${screen.id}-stack`, screens: [screen]};
}

export function getTopScreen({screens}: StackEntry): ScreenEntry {
  return screens[screens.length - 1];
}

export function getStacks({roots, modals}: LayoutState): StackEntry[] {
  return [...roots, ...modals];
}

export function findStack(
  state: LayoutState,
  componentId: string,
): StackEntry | undefined {
  return getStacks(state).find(({screens}) =>
    screens.some(({id}) => id === componentId),
  );
}

/** The modals and the selected root, from front to back. */
export function getLayers(state: LayoutState): StackEntry[] {
  const {roots, selectedIndex, modals} = state;
  return [
    ...roots.slice(selectedIndex, selectedIndex + 1),
    ...modals,
  ].reverse();
}

export function isScreenVisible(
  state: LayoutState,
  componentId: string,
): boolean {
  if (state.overlayIds.includes(componentId)) {
    return true;
  }
  const frontScreen = getLayers(state)
    .map(getTopScreen)
    .find(
      ({id, presentation}) => id === componentId || presentation !== 'sheet',
    );
  return frontScreen?.id === componentId;
}

/** A modal that is left without screens is removed. */
export function setStackScreens(
  state: LayoutState,
  stackId: string,
  screens: ScreenEntry[],
): LayoutState {
  const updateStack = (stack: StackEntry): StackEntry =>
    stack.id === stackId ? {...stack, screens} : stack;
  return {
    ...state,
    roots: state.roots.map(updateStack),
    modals: state.modals
      .map(updateStack)
      .filter(modal => modal.screens.length > 0),
  };
}

/** Removes a screen and those above it in its stack. */
export function removeScreen(
  state: LayoutState,
  componentId: string,
): LayoutState {
  const stack = findStack(state, componentId);
  if (!stack) {
    const overlayIds = state.overlayIds.filter(id => id !== componentId);
    return {...state, overlayIds};
  }
  const index = stack.screens.findIndex(({id}) => id === componentId);
  return setStackScreens(state, stack.id, stack.screens.slice(0, index));
}
