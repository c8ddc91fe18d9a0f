import {fireEvent, render, within} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {
  ApplicationMock,
  mockNativeComponents,
  VISIBLE_OVERLAY_TEST_ID,
  VISIBLE_SCREEN_TEST_ID,
} from 'react-native-navigation/Mock';

// The Mock calls the deprecated connect(), which warns and returns observer.
jest.mock('remx', () => {
  const remx = jest.requireActual('remx');
  return {...remx, connect: () => remx.observer};
});

export type TestElement = Parameters<typeof within>[0];

const LAUNCH_SCREEN = 'LaunchScreen';

function findScreens(container: TestElement) {
  return container.findAll(({props}) => 'componentId' in props, {deep: false});
}

/** Returns a function that presses Back and reports whether it was consumed. */
function mockBackHandler() {
  let listeners: (() => boolean | null | undefined)[] = [];
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners = [listener, ...listeners];
      return {
        remove() {
          listeners = listeners.filter(other => other !== listener);
        },
      };
    });
  return () => listeners.some(listener => listener());
}

/**
 * Unlike the phone, the Mock's `mergeOptions` cannot find an overlay, and it
 * applies an earlier `currentTabId` again on every later call.
 */
function correctMergeOptions() {
  const overlayIds = new Set<string>();
  const {mergeOptions} = Object.getPrototypeOf(Navigation);
  Navigation.events().registerCommandListener((name, {layout}) => {
    if (name === 'showOverlay') {
      overlayIds.add(layout.id);
    }
  });
  jest.spyOn(Navigation, 'mergeOptions').mockImplementation((id, options) => {
    if (!overlayIds.has(id)) {
      mergeOptions.call(Navigation, id, options);
    }
    if (options.bottomTabs?.currentTabId) {
      mergeOptions.call(Navigation, id, {bottomTabs: {currentTabId: ''}});
    }
  });
}

/** The Mock does not render after `setStackRoot`, which the app uses only in modals. */
function correctSetStackRoot() {
  jest
    .spyOn(Navigation, 'setStackRoot')
    .mockImplementation(async (id, layout) => {
      await Navigation.dismissModal(id);
      return Navigation.showModal({stack: {children: [layout].flat()}});
    });
}

/** Renders react-native-navigation's Mock, without an earlier test's screens. */
export function renderNavigation() {
  mockNativeComponents();
  correctMergeOptions();
  correctSetStackRoot();
  Navigation.registerComponent(LAUNCH_SCREEN, () => () => null);
  Navigation.dismissAllOverlays();
  Navigation.setRoot({root: {component: {name: LAUNCH_SCREEN}}});
  const pressBack = mockBackHandler();
  const view = render(<ApplicationMock entryPoint={() => {}} />);

  /** The top overlay, or else the top sheet, modal, pushed screen or tab. */
  function getFrontScreen() {
    return (
      findScreens(view.getByTestId(VISIBLE_OVERLAY_TEST_ID)).at(-1) ??
      findScreens(view.getByTestId(VISIBLE_SCREEN_TEST_ID))[0]
    );
  }

  function pressTab(label: string) {
    const tab = within(view.getByTestId(VISIBLE_SCREEN_TEST_ID))
      .queryAllByTestId(/^bottom-tab-/)
      .find(element => within(element).queryByText(label));
    if (!tab) {
      throw new Error(`No visible tab has the label "${label}"`);
    }
    fireEvent.press(tab);
  }

  return {
    getFrontScreen,
    getScreenName: (): string =>
      getFrontScreen().find(({props}) => 'componentName' in props).props
        .componentName,
    hasRoot: () =>
      getFrontScreen().findAllByProps({componentName: LAUNCH_SCREEN}).length ===
      0,
    pressBack,
    pressTab,
    unmount: view.unmount,
  };
}
