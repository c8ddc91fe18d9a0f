import {
  addListener,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {PreferenceStorage} from '../persistence/PreferenceStorage';
import type {AppStorage} from '../persistence/storage';
import type {Services} from '../services/services';
import type {Unsubscribe} from '../services/subscription';
import type {SyncEngine} from '../sync/syncEngine';
import type {RootState} from './store';

/** The extra argument of every thunk. */
export interface Dependencies extends Services {
  preferenceStorage: PreferenceStorage;
  storage: AppStorage;
  syncEngine: SyncEngine;
}

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Dependencies,
  UnknownAction
>;

/** Calls `listener` after each action that changes the selected value. */
export function watchState<Value>(
  select: (state: RootState) => Value,
  listener: (value: Value) => void | Promise<void>,
): AppThunk<Unsubscribe> {
  return dispatch => {
    const action = addListener.withTypes<RootState>()({
      predicate: (_action, state, previousState) =>
        select(state) !== select(previousState),
      effect: (_action, {getState}) => listener(select(getState())),
    });
    // The listener middleware returns the unsubscribe function for this action.
    return dispatch(action) as unknown as Unsubscribe;
  };
}

/** Calls `listener` each time that the app returns to the foreground. */
export function watchForeground(listener: () => void): AppThunk<Unsubscribe> {
  return (_dispatch, _getState, {appState}) =>
    appState.addListener(status => {
      if (status === 'active') {
        listener();
      }
    });
}
