import pLimit from 'p-limit';
import type {ReactElement} from 'react';
import {persistStore} from 'redux-persist';
import {AppProviders} from '../../helpers/AppProviders';
import {ComponentIdContext} from '../../helpers/navigation';
import type {RegisteredScreenProps} from '../../services/navigation';
import type {Services} from '../../services/services';
import {
  combineSubscriptions,
  type Unsubscribe,
} from '../../services/subscription';
import {
  openStorage,
  selectStorageStatus,
  startBackgroundTasks,
} from '../../store/launch';
import {selectIsLocked, startAppLock} from '../../store/lock';
import {watchStoredRecords} from '../../store/records';
import {type AppStore, createStore} from '../../store/store';
import {watchState} from '../../store/thunk';
import {startClock} from '../../store/time';
import {SCREENS} from '../screens';
import {startNavigationColors} from './navigationColors';
import {
  selectRoot,
  showLockIfLocked,
  showReminderDocument,
  showRoot,
} from './rootLayout';
import {ScreenHost} from './ScreenHost';

export interface RunningApp {
  store: AppStore;
  /** Ends every timer and listener, and writes pending preferences. */
  stop(): Promise<void>;
}

function registerScreens(services: Services, store: AppStore): void {
  for (const screen of SCREENS) {
    services.navigation.registerScreen(
      screen.name,
      ({componentId, params}: RegisteredScreenProps): ReactElement => (
        <AppProviders services={services} store={store}>
          <ComponentIdContext value={componentId}>
            <ScreenHost screen={screen} params={params} />
          </ComponentIdContext>
        </AppProviders>
      ),
    );
  }
}

/** Registers the screens, and starts the app when navigation has launched. */
export function registerApp(services: Services): RunningApp {
  const store = createStore(services);
  const {dispatch, getState} = store;
  registerScreens(services, store);

  let markRehydrated = (): void => {};
  const rehydration = new Promise<void>(resolve => (markRehydrated = resolve));
  const persistor = persistStore(store, null, markRehydrated);

  // Launches and changes of root run one at a time, in order.
  const runSerially = pLimit(1);
  const subscriptions: Unsubscribe[] = [];
  let stopBackgroundTasks: Unsubscribe | null = null;
  let hasLaunched = false;

  async function updateBackgroundTasks(): Promise<void> {
    stopBackgroundTasks?.();
    const isStorageOpen = selectStorageStatus(getState()) === 'open';
    stopBackgroundTasks = isStorageOpen
      ? await dispatch(startBackgroundTasks())
      : null;
  }

  async function showFirstScreen(): Promise<void> {
    await dispatch(showRoot());
    await dispatch(showLockIfLocked());
  }

  async function launchApp(): Promise<void> {
    hasLaunched = true;
    subscriptions.push(
      dispatch(startClock()),
      dispatch(watchStoredRecords()),
      dispatch(startAppLock()),
    );
    await Promise.all([rehydration, dispatch(openStorage())]);
    subscriptions.push(
      dispatch(startNavigationColors()),
      dispatch(
        watchState(selectRoot, () => runSerially(() => dispatch(showRoot()))),
      ),
      dispatch(
        watchState(selectStorageStatus, () =>
          runSerially(updateBackgroundTasks),
        ),
      ),
      dispatch(watchState(selectIsLocked, () => dispatch(showLockIfLocked()))),
    );
    await showFirstScreen();
    subscriptions.push(
      services.notifications.addOpenListener(documentId =>
        dispatch(showReminderDocument(documentId)),
      ),
    );
    await services.fileSystem.clearTemporaryFiles().catch(() => {
      // The next launch tries again.
    });
    await updateBackgroundTasks();
  }

  subscriptions.push(
    services.navigation.addLaunchListener(() =>
      runSerially(() => (hasLaunched ? showFirstScreen() : launchApp())),
    ),
  );

  return {
    store,
    stop: () =>
      runSerially(async () => {
        combineSubscriptions(subscriptions)();
        stopBackgroundTasks?.();
        await persistor.flush();
        persistor.pause();
      }),
  };
}
