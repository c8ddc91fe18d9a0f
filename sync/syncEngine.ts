import type {AccountSettings} from '../persistence/AccountStore';
import type {AppStorage} from '../persistence/storage';
import type {Services} from '../services/services';
import type {Unsubscribe} from '../services/subscription';
import {Account} from './Account';
import {type AccountCommands, createAccountCommands} from './accountCommands';
import {AccountSettingsQueue} from './AccountSettingsQueue';
import {getFailureCause} from './failures';
import {runSync, type SyncDependencies} from './runSync';
import {updatePendingCount} from './syncRun';
import {SyncScheduler} from './SyncScheduler';
import type {FailureCause, SyncState} from './syncState';
import {SyncStateStore} from './SyncStateStore';

export interface SyncEngine extends AccountCommands {
  /**
   * Call it after `storage.open()`. It reads the account, and then syncs now,
   * on foreground, on reconnection and after each local write. Without an
   * account it makes no request.
   */
  start(): void;
  /** Ends timers, listeners and requests in flight. `start` may follow. */
  stop(): Promise<void>;
  getState(): SyncState;
  addListener(listener: (state: SyncState) => void): Unsubscribe;
  /** Resolves when the sync has ended; `getState()` says how. Never rejects. */
  syncNow(): Promise<void>;
  /**
   * Call it whenever one of these values changes, with or without an account.
   * Changed values are stored, and sent with the next sync that succeeds.
   * Never rejects.
   */
  updateAccountSettings(update: Partial<AccountSettings>): Promise<void>;
  /**
   * `listener` receives the account's reminder hour once after each sign-in to
   * an existing account. A new account takes this phone's hour instead.
   */
  addReminderHourListener(
    listener: (reminderHour: number) => void,
  ): Unsubscribe;
}

export function createSyncEngine(
  services: Services,
  storage: AppStorage,
): SyncEngine {
  const {appState, clock, network} = services;
  const state = new SyncStateStore();
  const settings = new AccountSettingsQueue(storage.account);
  const account = new Account(services, storage, state, settings);
  const dependencies: SyncDependencies = {
    services,
    storage,
    state,
    account,
    settings,
  };
  const scheduler = new SyncScheduler({
    sync,
    onBusyChange: isSyncing => state.update({isSyncing}),
  });
  let subscriptions: Unsubscribe[] = [];
  let shouldRetryLostPhotos = false;

  async function checkConnection(): Promise<boolean> {
    // When the system cannot tell, the request will.
    const isConnected = await network.isConnected().catch(() => true);
    state.update({isConnected});
    return isConnected;
  }

  async function handleError(error: unknown): Promise<FailureCause> {
    const cause = getFailureCause(error);
    if (cause === 'sessionExpired') {
      // If this is not stored, the next launch gets the 401 again.
      await account.expireSession().catch(() => undefined);
    }
    const isOffline = cause === 'unreachable' && !(await checkConnection());
    return isOffline ? 'offline' : cause;
  }

  async function refreshPendingCount(): Promise<void> {
    if (account.step !== 'loading' && account.step !== 'signedOut') {
      // A storage error also fails the sync, which reports it.
      await updatePendingCount(storage, state).catch(() => undefined);
    }
  }

  /** Resolves false when records are left, so that the scheduler retries. */
  async function attemptSync(signal: AbortSignal): Promise<boolean> {
    if (account.step === 'loading') {
      await account.load();
    }
    await refreshPendingCount();
    const canSync = account.step === 'ready' || account.step === 'checkingKey';
    if (!canSync || !(await checkConnection())) {
      return true;
    }
    const includeLost = shouldRetryLostPhotos;
    shouldRetryLostPhotos = false;
    await runSync(dependencies, account.createApi(signal), {
      includeLost,
      shouldYield: () => scheduler.hasQueuedSync,
    });
    await refreshPendingCount();
    if (account.step !== 'ready' || scheduler.hasQueuedSync) {
      state.update({failure: null});
      return true;
    }
    const {pendingCount, unreadableCount} = state.get();
    if (pendingCount > 0 || unreadableCount > 0) {
      state.update({failure: pendingCount > 0 ? 'rejected' : 'failed'});
      return false;
    }
    const lastSyncedAt = clock.now();
    await storage.account.lastSyncedAt.write(lastSyncedAt);
    state.update({failure: null, lastSyncedAt});
    return true;
  }

  async function sync(signal: AbortSignal): Promise<boolean> {
    try {
      return await attemptSync(signal);
    } catch (error) {
      if (!signal.aborted) {
        state.update({failure: await handleError(error)});
        await refreshPendingCount();
      }
      return false;
    }
  }

  function syncNow(): Promise<void> {
    shouldRetryLostPhotos = true;
    return scheduler.requestSync();
  }

  function unsubscribeAll(): void {
    subscriptions.forEach(unsubscribe => unsubscribe());
    subscriptions = [];
  }

  return {
    ...createAccountCommands(dependencies, scheduler, handleError),
    start() {
      unsubscribeAll();
      subscriptions = [
        appState.addListener(status => {
          if (status === 'active') {
            syncNow();
          }
        }),
        network.addListener(isConnected => {
          if (isConnected) {
            scheduler.requestSync();
          }
          state.update({isConnected});
        }),
        storage.records.addListener(({origin}) => {
          if (origin === 'local') {
            scheduler.requestSync();
            refreshPendingCount();
          }
        }),
      ];
      state.reset('loading');
      scheduler.start();
      syncNow();
    },
    stop() {
      unsubscribeAll();
      return scheduler.stop();
    },
    getState: () => state.get(),
    addListener: state.changes.addListener,
    syncNow,
    async updateAccountSettings(update) {
      // The server's copy is informative, so a full disk must not fail the setting.
      if (await settings.add(update).catch(() => false)) {
        scheduler.requestSync();
      }
    },
    addReminderHourListener: settings.reminderHours.addListener,
  };
}
