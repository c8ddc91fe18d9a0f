import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {hasErrorCode} from '../domain/errors';
import {RECORD_KINDS} from '../domain/records';
import {combineSubscriptions, type Unsubscribe} from '../services/subscription';
import {startSync} from './account';
import {startEntitlementRefresh} from './plan';
import {loadUnreadPreferences, startPreferenceWrites} from './preferences';
import {loadRecords} from './records';
import {startReminders} from './reminders';
import {resetSettings} from './settings';
import type {RootState} from './store';
import type {AppThunk} from './thunk';
import {cancelTileDownloads, startTileAreas} from './tileAreas';

export type StorageStatus =
  | 'closed'
  | 'open'
  | 'deviceKeyMissing'
  | 'storageFull'
  | 'unavailable';

const initialState: {storageStatus: StorageStatus} = {storageStatus: 'closed'};

const launchSlice = createSlice({
  name: 'launch',
  initialState,
  reducers: {
    setStorageStatus(state, action: PayloadAction<StorageStatus>) {
      state.storageStatus = action.payload;
    },
  },
});

export const launchReducer = launchSlice.reducer;

const {setStorageStatus} = launchSlice.actions;

export function selectStorageStatus(state: RootState): StorageStatus {
  return state.launch.storageStatus;
}

function getFailureStatus(error: unknown): StorageStatus {
  if (hasErrorCode(error, 'deviceKeyMissing')) {
    return 'deviceKeyMissing';
  }
  return hasErrorCode(error, 'storageFull') ? 'storageFull' : 'unavailable';
}

/** Loads the key and the documents, which is all that Inspection needs. */
export function openStorage(): AppThunk {
  return async (dispatch, _getState, {storage}) => {
    try {
      await storage.open();
      await dispatch(loadUnreadPreferences());
      const isLoaded = await dispatch(loadRecords('document'));
      dispatch(setStorageStatus(isLoaded ? 'open' : 'unavailable'));
    } catch (error) {
      dispatch(setStorageStatus(getFailureStatus(error)));
    }
  };
}

/** Runs after the first screen is shown, so that it never delays Inspection. */
export function startBackgroundTasks(): AppThunk<Promise<Unsubscribe>> {
  return async (dispatch, _getState, {storage}) => {
    for (const kind of RECORD_KINDS.filter(
      recordKind => recordKind !== 'document',
    )) {
      await dispatch(loadRecords(kind));
    }
    storage.removeUnreferencedPhotos().catch(() => {
      // The next launch tries again.
    });
    return combineSubscriptions([
      dispatch(startPreferenceWrites()),
      dispatch(startReminders()),
      dispatch(startEntitlementRefresh()),
      dispatch(startTileAreas()),
      dispatch(startSync()),
    ]);
  };
}

/** Removes everything from this phone, writes no tombstone, and returns to Welcome. */
export function wipeLocalData(): AppThunk {
  return async (dispatch, _getState, {notifications, storage, syncEngine}) => {
    dispatch(setStorageStatus('closed'));
    try {
      await Promise.all([syncEngine.stop(), dispatch(cancelTileDownloads())]);
      await storage.wipe();
      dispatch(resetSettings());
      await notifications.cancelAll();
    } finally {
      await dispatch(openStorage());
    }
  };
}
