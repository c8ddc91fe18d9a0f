import {type CSSProperties, type JSX, memo, useSyncExternalStore} from 'react';
import type {NavigationColors} from '../../../services/navigation';
import type {BrowserNavigation} from './createBrowserNavigation';
import {
  getTopScreen,
  getVisibleStacks,
  isModal,
  isOverlay,
  type ScreenEntry,
  type Stack,
} from './navigationState';
import {TabBar} from './TabBar';

interface ScreenProps {
  navigation: BrowserNavigation;
  entry: ScreenEntry;
}

const Screen = memo(({navigation, entry}: ScreenProps) => {
  const Component = navigation.components.get(entry.name);
  if (!Component) {
    throw new Error(`screen ${entry.name} is not registered`);
  }
  return <Component componentId={entry.componentId} params={entry.params} />;
});

function getColorVariables(colors: NavigationColors | null): CSSProperties {
  return {
    '--background': colors?.background,
    '--tab-bar': colors?.tabBar,
    '--tab-bar-border': colors?.tabBarBorder,
    '--tab': colors?.tab,
    '--selected-tab': colors?.selectedTab,
  } as CSSProperties;
}

interface NavigationHostProps {
  navigation: BrowserNavigation;
  statusBarTime: string;
}

/** Covered screens stay mounted, as on a phone, and leave the accessibility tree. */
export function NavigationHost({
  navigation,
  statusBarTime,
}: NavigationHostProps): JSX.Element {
  const state = useSyncExternalStore(
    navigation.state.subscribe,
    navigation.state.get,
  );
  const {stacks, tabs, selectedRootName, statusBarStyles} = state;
  const visibleStacks = getVisibleStacks(state);
  const visibleScreens = visibleStacks.map(getTopScreen);
  const activeScreen = visibleScreens.at(-1);
  const hasTabBar =
    tabs.length > 0 && visibleScreens[0]?.componentId === selectedRootName;
  const isRootActive = visibleStacks.at(-1)?.kind === 'root';
  const statusBarStyle = visibleScreens
    .map(({componentId}) => statusBarStyles[componentId])
    .filter(Boolean)
    .at(-1);

  const renderStack = ({kind, key, screens}: Stack): JSX.Element[] =>
    screens.map((entry, index) => {
      const isActive = entry === activeScreen;
      const classNames = [
        'layer',
        kind === 'root' || kind === 'modal' || index > 0 ? 'opaque' : '',
        visibleScreens.includes(entry) ? '' : 'covered',
      ];
      return (
        <div
          key={`${key}-${entry.componentId}`}
          className={classNames.join(' ')}
          data-testid={isActive ? 'active-screen' : undefined}
          data-screen={entry.name}
          aria-hidden={!isActive}
          inert={!isActive}>
          <Screen navigation={navigation} entry={entry} />
        </div>
      );
    });

  return (
    <main className="layer opaque" style={getColorVariables(state.colors)}>
      <div className="layer" aria-hidden={!isRootActive} inert={!isRootActive}>
        <div className="tab-content">
          {stacks.filter(({kind}) => kind === 'root').flatMap(renderStack)}
        </div>
        {hasTabBar && (
          <TabBar
            tabs={tabs}
            selectedName={selectedRootName}
            onSelect={navigation.selectTab}
          />
        )}
      </div>
      {stacks.filter(isModal).flatMap(renderStack)}
      {stacks.filter(isOverlay).flatMap(renderStack)}
      <div className={`status-bar ${statusBarStyle ?? ''}`} aria-hidden>
        {statusBarTime}
      </div>
    </main>
  );
}
