import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {PreferenceStorage} from '../persistence/PreferenceStorage';
import {createStorage} from '../persistence/storage';
import type {Services} from '../services/services';
import {createSyncEngine} from '../sync/syncEngine';
import {accountReducer} from './account';
import {dayReportsReducer} from './dayReports';
import {documentsReducer} from './documents';
import {groundsReducer} from './grounds';
import {huntsReducer} from './hunts';
import {launchReducer} from './launch';
import {lockReducer} from './lock';
import {mapFocusReducer} from './mapFocus';
import {planReducer} from './plan';
import {persistSlice} from './preferences';
import {remindersReducer} from './reminders';
import {settingsReducer} from './settings';
import type {Dependencies} from './thunk';
import {tileAreasReducer} from './tileAreas';
import {timeReducer} from './time';

const reducers = {
  account: accountReducer,
  dayReports: dayReportsReducer,
  documents: documentsReducer,
  grounds: groundsReducer,
  hunts: huntsReducer,
  launch: launchReducer,
  lock: lockReducer,
  mapFocus: mapFocusReducer,
  plan: planReducer,
  reminders: remindersReducer,
  settings: settingsReducer,
  tileAreas: tileAreasReducer,
  time: timeReducer,
};

export type RootState = {
  [Key in keyof typeof reducers]: ReturnType<(typeof reducers)[Key]>;
};
export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createStore(services: Services): AppStore {
  const storage = createStorage(services);
  const preferenceStorage = new PreferenceStorage(services.keyValueStorage);
  const dependencies: Dependencies = {
    ...services,
    preferenceStorage,
    storage,
    syncEngine: createSyncEngine(services, storage),
  };

  return configureStore({
    reducer: combineReducers({
      ...reducers,
      plan: persistSlice('plan', planReducer, preferenceStorage),
      settings: persistSlice('settings', settingsReducer, preferenceStorage),
    }),
    // The development checks walk every record on every action, and the
    // DevTools connection would receive decrypted records.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware().middleware),
  });
}
