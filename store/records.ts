import {
  createAction,
  createEntityAdapter,
  createReducer,
  type EntityState,
  type Reducer,
} from '@reduxjs/toolkit';
import type {
  AppRecord,
  Draft,
  RecordKind,
  RecordOfKind,
  RecordReference,
} from '../domain/records';
import {createId} from '../persistence/ids';
import type {Unsubscribe} from '../services/subscription';
import type {RootState} from './store';
import type {AppThunk} from './thunk';

export interface RecordsState<Stored extends AppRecord>
  extends EntityState<Stored, string> {
  status: 'loading' | 'loaded' | 'failed';
  /** Records that are corrupt, or that a newer release wrote. */
  unreadableCount: number;
}

const recordsLoaded = createAction<{
  kind: RecordKind;
  records: AppRecord[];
  unreadableCount: number;
}>('records/loaded');
const recordsLoadFailed = createAction<RecordKind>('records/loadFailed');
const recordsChanged = createAction<{
  saved: AppRecord[];
  removed: RecordReference[];
}>('records/changed');

/** Mirrors the stored records of one kind. Only storage changes it. */
export function createRecordsReducer<Kind extends RecordKind>(
  kind: Kind,
): Reducer<RecordsState<RecordOfKind<Kind>>> {
  const adapter = createEntityAdapter<AppRecord>();
  const initialState: RecordsState<AppRecord> = adapter.getInitialState({
    status: 'loading',
    unreadableCount: 0,
  });
  const hasKind = (record: RecordReference): boolean =>
    record.recordKind === kind;

  return createReducer(initialState, builder =>
    builder
      .addCase(recordsLoaded, (state, {payload}) => {
        if (payload.kind === kind) {
          adapter.setAll(state, payload.records);
          state.status = 'loaded';
          state.unreadableCount = payload.unreadableCount;
        }
      })
      .addCase(recordsLoadFailed, (state, {payload}) => {
        if (payload === kind) {
          state.status = 'failed';
        }
      })
      .addCase(recordsChanged, (state, {payload}) => {
        adapter.setMany(state, payload.saved.filter(hasKind));
        adapter.removeMany(
          state,
          payload.removed.filter(hasKind).map(({id}) => id),
        );
      }),
  ) as unknown as Reducer<RecordsState<RecordOfKind<Kind>>>;
}

/** Resolves false, and sets the status to `failed`, when storage fails. */
export function loadRecords(kind: RecordKind): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {storage}) => {
    try {
      dispatch(recordsLoaded({kind, ...(await storage.records.load(kind))}));
      return true;
    } catch {
      dispatch(recordsLoadFailed(kind));
      return false;
    }
  };
}

export function watchStoredRecords(): AppThunk<Unsubscribe> {
  return (dispatch, getState, {storage}) =>
    storage.records.addListener(({saved, removed}) => {
      dispatch(recordsChanged({saved, removed}));
      // Sync or an import may have replaced an unreadable record.
      if (selectUnreadableCount(getState()) > 0) {
        const changed = [...saved, ...removed];
        new Set(changed.map(({recordKind}) => recordKind)).forEach(kind =>
          dispatch(loadRecords(kind)),
        );
      }
    });
}

export function createRecordId(): AppThunk<string> {
  return (_dispatch, _getState, {crypto}) => createId(crypto);
}

/** Resolves once the record is on disk and in the store. */
export function saveRecord(draft: Draft): AppThunk {
  return async (_dispatch, _getState, {storage}) => {
    await storage.records.save(draft);
  };
}

export function deleteRecord({recordKind, id}: RecordReference): AppThunk {
  return (_dispatch, _getState, {storage}) =>
    storage.records.remove({recordKind, id});
}

export function selectUnreadableCount({
  documents,
  hunts,
  dayReports,
  grounds,
}: RootState): number {
  return [documents, hunts, dayReports, grounds].reduce(
    (count, records) => count + records.unreadableCount,
    0,
  );
}
