import type {Reducer} from '@reduxjs/toolkit';
import {
  getStoredState,
  KEY_PREFIX,
  persistReducer,
  REHYDRATE,
} from 'redux-persist';
import type {PreferenceStorage} from '../persistence/PreferenceStorage';
import type {Unsubscribe} from '../services/subscription';
import type {AppThunk} from './thunk';

const PERSISTED_SLICES = ['plan', 'settings'] as const;

export function persistSlice<State>(
  key: (typeof PERSISTED_SLICES)[number],
  reducer: Reducer<State>,
  storage: PreferenceStorage,
): Reducer<State> {
  // A timeout of 0 makes redux-persist wait for a slow read.
  return persistReducer({key, storage, timeout: 0}, reducer) as Reducer<State>;
}

/**
 * Repeats each read that redux-persist has not completed, and rejects if it
 * fails. With the default settings, the app would open without its lock.
 */
export function loadUnreadPreferences(): AppThunk {
  return async (dispatch, _getState, {preferenceStorage: storage}) => {
    for (const key of PERSISTED_SLICES) {
      if (!storage.hasRead(KEY_PREFIX + key)) {
        const payload = await getStoredState({key, storage});
        dispatch({type: REHYDRATE, key, payload});
      }
    }
  };
}

/**
 * Restores the preferences that a wipe removed or a full disk refused: now, and
 * each time that the app goes to the background.
 */
export function startPreferenceWrites(): AppThunk<Unsubscribe> {
  return (_dispatch, _getState, {appState, preferenceStorage}) => {
    const writePreferences = (): void => {
      preferenceStorage.writeAll().catch(() => {
        // The next call tries again.
      });
    };
    writePreferences();
    return appState.addListener(status => {
      if (status === 'background') {
        writePreferences();
      }
    });
  };
}
