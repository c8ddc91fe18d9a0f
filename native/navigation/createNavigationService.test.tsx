import {act} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {renderNavigation} from '../../test/support/renderNavigation';
import {createNavigationService} from './createNavigationService';

const TABS = [
  {name: 'Home', label: 'Inicio', icon: 'home'},
  {name: 'Map', label: 'Mapa', icon: 'map'},
];

const COLORS = {
  background: '#000001',
  tabBar: '#000002',
  tabBarBorder: '#000003',
  tab: '#000004',
  selectedTab: '#000005',
};

function buildRoute(name, presentation, params = {}) {
  return {name, presentation, params};
}

async function renderTabs() {
  const view = renderNavigation();
  const navigation = createNavigationService();
  const Screen = jest.fn(() => null);
  ['Home', 'Map', 'First', 'Second'].forEach(name =>
    navigation.registerScreen(name, Screen),
  );
  navigation.addLaunchListener(() => {});
  await act(() => navigation.setTabs(TABS));

  const getFrontId = () => view.getFrontScreen().props.componentId;
  async function openScreen(name, presentation, params?) {
    await act(() =>
      navigation.open(getFrontId(), buildRoute(name, presentation, params)),
    );
    return getFrontId();
  }
  return {...view, navigation, openScreen, Screen};
}

afterEach(() => jest.restoreAllMocks());

describe.each(['push', 'modal', 'sheet', 'overlay'])('%s', presentation => {
  it('passes params by reference', async () => {
    const {openScreen, Screen} = await renderTabs();
    const params = {bytes: new Uint8Array(1)};

    await openScreen('First', presentation, params);

    const [props] = Screen.mock.calls.find(
      ([{componentName}]) => componentName === 'First',
    );
    expect(props.params).toBe(params);
  });

  it('dismisses the keyboard', async () => {
    const {openScreen} = await renderTabs();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await openScreen('First', presentation);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('opens once on a double tap', async () => {
    const {navigation, getFrontScreen, getScreenName} = await renderTabs();
    const open = () =>
      navigation.open('Home', buildRoute('First', presentation));
    await act(() => Promise.all([open(), open()]));

    await act(() => navigation.close(getFrontScreen().props.componentId));

    expect(getScreenName()).toBe('Home');
  });

  it('closes once on a double tap', async () => {
    const {navigation, openScreen, getScreenName} = await renderTabs();
    await openScreen('First', presentation);
    const id = await openScreen('Second', presentation);

    await act(() => Promise.all([navigation.close(id), navigation.close(id)]));

    expect(getScreenName()).toBe('First');
  });
});

describe('isVisible', () => {
  it.each([
    ['push', false],
    ['modal', false],
    ['sheet', true],
  ])('for the opener of a %s is %s', async (presentation, expected) => {
    const {navigation, openScreen} = await renderTabs();

    await openScreen('First', presentation);

    expect(navigation.isVisible('Home')).toBe(expected);
  });

  it('follows the pressed tab', async () => {
    const {navigation, pressTab} = await renderTabs();

    pressTab('Mapa');

    expect(['Home', 'Map'].map(navigation.isVisible)).toEqual([false, true]);
  });

  it('follows a pop that the system started', async () => {
    const {navigation, openScreen} = await renderTabs();
    const id = await openScreen('First', 'push');

    await act(() => Navigation.pop(id));

    expect(navigation.isVisible('Home')).toBe(true);
  });

  it('is unchanged by a failed transition', async () => {
    const {navigation, openScreen} = await renderTabs();
    jest.spyOn(Navigation, 'push').mockRejectedValue(new Error('No stack'));

    await expect(openScreen('First', 'push')).rejects.toThrow('No stack');

    expect(navigation.isVisible('Home')).toBe(true);
  });
});

describe('Back', () => {
  it.each([
    ['push', 'Home'],
    ['modal', 'Home'],
    ['sheet', 'Home'],
    ['overlay', 'First'],
  ])('on a %s shows %s', async (presentation, expected) => {
    const {openScreen, pressBack, getScreenName} = await renderTabs();
    await openScreen('First', presentation);

    await act(async () => pressBack());

    expect(getScreenName()).toBe(expected);
  });

  it('returns to the first tab', async () => {
    const {pressTab, pressBack, getScreenName} = await renderTabs();
    pressTab('Mapa');

    await act(async () => pressBack());

    expect(getScreenName()).toBe('Home');
  });

  it('leaves the app from the first tab', async () => {
    const {pressBack} = await renderTabs();

    expect(pressBack()).toBe(false);
  });

  it('closes nothing when a listener consumes it', async () => {
    const {navigation, openScreen, pressBack, getScreenName} =
      await renderTabs();
    await openScreen('First', 'modal');
    navigation.addBackListener(() => true);

    await act(async () => pressBack());

    expect(getScreenName()).toBe('First');
  });
});

it('hides the tab bar on a pushed screen', async () => {
  const {openScreen, pressTab} = await renderTabs();

  await openScreen('First', 'push');

  expect(() => pressTab('Mapa')).toThrow('No visible tab');
});

it('returns a selected tab to its first screen', async () => {
  const {navigation, openScreen, getScreenName} = await renderTabs();
  await openScreen('First', 'push');

  await act(async () => navigation.selectTab('Home'));

  expect(getScreenName()).toBe('Home');
});

it('closes the whole modal after replace', async () => {
  const {navigation, openScreen, pressBack, getScreenName} = await renderTabs();
  await openScreen('First', 'modal');
  const id = await openScreen('First', 'push');
  await act(() => navigation.replace(id, buildRoute('Second', 'modal')));

  await act(async () => pressBack());

  expect(getScreenName()).toBe('Home');
});

it('pushes from an opener that has closed', async () => {
  const {navigation, openScreen, getScreenName} = await renderTabs();
  const id = await openScreen('First', 'sheet');
  await act(() => navigation.close(id));

  await act(() => navigation.open(id, buildRoute('Second', 'push')));

  expect(getScreenName()).toBe('Second');
});

it('keeps an overlay when it closes the modals', async () => {
  const {navigation, openScreen} = await renderTabs();
  const ids = [
    await openScreen('First', 'modal'),
    await openScreen('Second', 'overlay'),
  ];

  await act(() => navigation.closeModals());

  expect(ids.map(navigation.isVisible)).toEqual([false, true]);
});

it('starts no transition while another is running', async () => {
  const {navigation, openScreen} = await renderTabs();
  const id = await openScreen('First', 'sheet');
  jest.spyOn(Navigation, 'dismissModal').mockReturnValue(new Promise(() => {}));
  const showModal = jest.spyOn(Navigation, 'showModal');

  await act(async () => {
    navigation.close(id);
    navigation.open('Home', buildRoute('Second', 'modal'));
  });

  expect(showModal).not.toHaveBeenCalled();
});

it('repaints the open screens and the tab bar, but no sheet', async () => {
  const {navigation, openScreen} = await renderTabs();
  await openScreen('First', 'sheet');

  await act(async () => navigation.setColors(COLORS));

  expect(Navigation.mergeOptions.mock.calls.map(([id]) => id)).toEqual([
    'Home',
    'Map',
    'bottom-tabs',
    'Home-stack',
    'Map-stack',
  ]);
});
