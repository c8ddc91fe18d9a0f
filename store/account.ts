import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {combineSubscriptions, type Unsubscribe} from '../services/subscription';
import type {AccountCommands} from '../sync/accountCommands';
import {INITIAL_SYNC_STATE, type SyncState} from '../sync/syncState';
import {selectEntitlement} from './plan';
import {completeWelcome, selectSettings, setReminderHour} from './settings';
import type {RootState} from './store';
import {type AppThunk, watchState} from './thunk';

const accountSlice = createSlice({
  name: 'account',
  initialState: INITIAL_SYNC_STATE,
  reducers: {
    setSyncState: (_state, action: PayloadAction<SyncState>) => action.payload,
  },
});

export const accountReducer = accountSlice.reducer;

export function selectSyncState(state: RootState): SyncState {
  return state.account;
}

/** Also true while the session has expired or the passphrase is missing. */
export function selectHasAccount({account}: RootState): boolean {
  return (
    account.accountStep !== 'signedOut' && account.accountStep !== 'loading'
  );
}

/** For example, `runAccountCommand(commands => commands.signIn())`. */
export function runAccountCommand<Outcome>(
  command: (commands: AccountCommands) => Promise<Outcome>,
): AppThunk<Promise<Outcome>> {
  return (_dispatch, _getState, {syncEngine}) => command(syncEngine);
}

export function syncNow(): AppThunk {
  return (_dispatch, _getState, {syncEngine}) => syncEngine.syncNow();
}

export function startSync(): AppThunk<Unsubscribe> {
  return (dispatch, getState, {syncEngine}) => {
    const sendAccountSettings = (): Promise<void> => {
      const {reminderHour, isAppLockEnabled} = selectSettings(getState());
      const {plan, expiresAt} = selectEntitlement(getState());
      return syncEngine.updateAccountSettings({
        reminderHour,
        appLock: isAppLockEnabled,
        plan,
        planExpiresAt: expiresAt,
      });
    };
    const unsubscribe = combineSubscriptions([
      syncEngine.addListener(syncState =>
        dispatch(accountSlice.actions.setSyncState(syncState)),
      ),
      syncEngine.addReminderHourListener(hour =>
        dispatch(setReminderHour(hour)),
      ),
      dispatch(watchState(selectSettings, sendAccountSettings)),
      dispatch(watchState(selectEntitlement, sendAccountSettings)),
      () => syncEngine.stop(),
    ]);
    syncEngine.start();
    sendAccountSettings();
    return unsubscribe;
  };
}

export function completeWelcomeIfSignedIn(): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectHasAccount(getState())) {
      dispatch(completeWelcome());
    }
  };
}
