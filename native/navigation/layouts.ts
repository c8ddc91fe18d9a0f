import type {Layout, Options} from 'react-native-navigation';
import type {Route, Tab} from '../../services/navigation';
import {createStackEntry} from './layoutState';
import {getTabOptions, PRESENTATION_OPTIONS} from './options';

export const TABS_ID = 'bottom-tabs';

export function getScreenLayout(
  id: string,
  {name, presentation, params}: Route,
): Layout {
  const options = PRESENTATION_OPTIONS[presentation];
  // The library copies passProps shallowly, so params keeps its identity.
  return {component: {id, name, passProps: {params}, options}};
}

export function getModalLayout(id: string, route: Route): Layout {
  return {
    stack: {
      id: createStackEntry({id}).id,
      children: [getScreenLayout(id, route)],
      options: PRESENTATION_OPTIONS[route.presentation],
    },
  };
}

export function getRootLayout(name: string, options: Options = {}): Layout {
  return {
    stack: {
      id: createStackEntry({id: name}).id,
      children: [{component: {id: name, name}}],
      options,
    },
  };
}

export function getTabsLayout(tabs: Tab[]): Layout {
  const children = tabs.map(tab => getRootLayout(tab.name, getTabOptions(tab)));
  return {bottomTabs: {id: TABS_ID, children}};
}
