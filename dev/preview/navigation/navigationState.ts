import type {NavigationColors, Tab} from '../../../services/navigation';

export interface ScreenEntry {
  componentId: string;
  name: string;
  params?: object;
}

export interface Stack {
  key: string;
  kind: 'root' | 'modal' | 'sheet' | 'overlay';
  screens: ScreenEntry[];
}

export interface NavigationState {
  /** Empty when the root is a single screen. */
  tabs: Tab[];
  selectedRootName: string | null;
  /** In opening order. A tab's stack is created when it is first selected. */
  stacks: Stack[];
  colors: NavigationColors | null;
  statusBarStyles: Record<string, 'light' | 'dark'>;
}

export function isModal({kind}: Stack): boolean {
  return kind === 'modal' || kind === 'sheet';
}

export function isOverlay({kind}: Stack): boolean {
  return kind === 'overlay';
}

export function getTopScreen({screens}: Stack): ScreenEntry {
  return screens[screens.length - 1];
}

/** The selected root, then the modals and sheets, from bottom to top. */
export function getPresentedStacks({
  stacks,
  selectedRootName,
}: NavigationState): Stack[] {
  return [
    ...stacks.filter(
      ({kind, screens}) =>
        kind === 'root' && screens[0].name === selectedRootName,
    ),
    ...stacks.filter(isModal),
  ];
}

/** The presented stacks that no full-screen modal covers. */
export function getVisibleStacks(state: NavigationState): Stack[] {
  const stacks = getPresentedStacks(state);
  const topModalIndex = stacks.map(({kind}) => kind).lastIndexOf('modal');
  return [
    ...stacks.slice(Math.max(topModalIndex, 0)),
    ...state.stacks.filter(isOverlay),
  ];
}
