import {Navigation} from 'react-native-navigation';
import type {NavigationColors} from '../../services/navigation';
import {TABS_ID} from './layouts';
import {getStacks, type LayoutState} from './layoutState';
import {
  getBackgroundOptions,
  getTabBarColorOptions,
  getTabColorOptions,
} from './options';

/** Updates the existing layouts, which new default options do not repaint. */
export function applyColors(
  state: LayoutState,
  colors: NavigationColors,
): void {
  getStacks(state)
    .filter(({screens}) => screens[0].presentation !== 'sheet')
    .flatMap(({screens}) => screens)
    .forEach(({id}) =>
      Navigation.mergeOptions(id, getBackgroundOptions(colors)),
    );
  if (state.roots.length > 1) {
    Navigation.mergeOptions(TABS_ID, getTabBarColorOptions(colors));
    state.roots.forEach(({id}) =>
      Navigation.mergeOptions(id, getTabColorOptions(colors)),
    );
  }
}
