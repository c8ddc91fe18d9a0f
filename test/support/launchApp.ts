import {setImmediate} from 'node:timers/promises';
import {act, configure, waitFor} from '@testing-library/react-native';
import type {FakeServices} from '../../dev/fakes/createFakeServices';
import {createNavigationService} from '../../native/navigation/createNavigationService';
import {registerApp} from '../../views/app/registerApp';
import {renderNavigation} from './renderNavigation';

/** A chain of render, effect and promise advances one step per iteration. */
const IDLE_ITERATION_COUNT = 5;
const LAUNCH_TIMEOUT_MS = 60_000;

configure({asyncUtilTimeout: 15_000});

let stopRunningApp: (() => Promise<void>) | null = null;

/** Waits for rendering, navigation and storage, but not for timers or HTTP. */
export async function waitForIdle({crypto}: FakeServices) {
  let idleCount = 0;
  while (idleCount < IDLE_ITERATION_COUNT) {
    await act(() => setImmediate());
    idleCount = crypto.pendingCount > 0 ? 0 : idleCount + 1;
  }
}

export async function stopApp() {
  const stop = stopRunningApp;
  stopRunningApp = null;
  await stop?.();
}

/** The navigation library is a singleton, so one app runs at a time. */
export async function launchApp(services: FakeServices) {
  await stopApp();
  // Storage and sync update the store on their own schedule, as on the phone,
  // so React must not expect every update to be inside act().
  const wasActEnvironment = globalThis.IS_REACT_ACT_ENVIRONMENT;
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  const navigation = renderNavigation();
  services.navigation = createNavigationService();
  const {store, stop} = registerApp({...services});
  stopRunningApp = async () => {
    navigation.unmount();
    await stop();
    await waitForIdle(services);
    globalThis.IS_REACT_ACT_ENVIRONMENT = wasActEnvironment;
  };

  await waitFor(
    () => {
      if (!navigation.hasRoot()) {
        throw new Error('registerApp set no root screen');
      }
    },
    {interval: 5, timeout: LAUNCH_TIMEOUT_MS},
  );
  await waitForIdle(services);
  return {navigation, store};
}

afterEach(stopApp);
