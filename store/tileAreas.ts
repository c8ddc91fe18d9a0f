import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import pLimit, {type LimitFunction} from 'p-limit';
import type {TileArea} from '../domain/geo/tileArea';
import {
  loadTileAreas,
  removeTileArea,
} from '../persistence/tiles/tileAreaStorage';
import type {Unsubscribe} from '../services/subscription';
import type {RootState} from './store';
import type {AppThunk, Dependencies} from './thunk';

// This module is on the launch path. Only screens import ./tileDownloads.

const MAX_CONCURRENT_REQUESTS = 6;

export type DownloadStatus = TileArea['state'] | 'missing';

interface TileAreasState {
  status: 'loading' | 'loaded' | 'failed';
  areas: TileArea[];
  percentByAreaId: Record<string, number>;
}

const initialState: TileAreasState = {
  status: 'loading',
  areas: [],
  percentByAreaId: {},
};

const tileAreasSlice = createSlice({
  name: 'tileAreas',
  initialState,
  reducers: {
    setAreas: (_state, {payload}: PayloadAction<TileArea[]>) => ({
      status: 'loaded' as const,
      areas: payload,
      percentByAreaId: {},
    }),
    setLoadFailed(state) {
      state.status = 'failed';
    },
    /** A ready area replaces its ground's previous one. */
    setArea(state, {payload}: PayloadAction<TileArea>) {
      const isReplaced = ({id, groundId}: TileArea): boolean =>
        id === payload.id ||
        (payload.state === 'ready' && groundId === payload.groundId);
      state.areas = [...state.areas.filter(area => !isReplaced(area)), payload];
    },
    setPercent(state, {payload}: PayloadAction<{id: string; percent: number}>) {
      state.percentByAreaId[payload.id] = payload.percent;
    },
    removeArea(state, {payload}: PayloadAction<string>) {
      state.areas = state.areas.filter(({id}) => id !== payload);
    },
  },
});

export const tileAreasReducer = tileAreasSlice.reducer;
export const {setArea, setPercent} = tileAreasSlice.actions;
const {removeArea, setAreas, setLoadFailed} = tileAreasSlice.actions;

export function selectTileAreas(state: RootState): TileArea[] {
  return state.tileAreas.areas;
}

export function selectTileAreasStatus(
  state: RootState,
): TileAreasState['status'] {
  return state.tileAreas.status;
}

export function selectReadyArea(
  state: RootState,
  groundId: string | undefined,
): TileArea | undefined {
  return selectTileAreas(state).find(
    area => area.groundId === groundId && area.state === 'ready',
  );
}

/** The ground's area that is downloading or has failed. */
export function selectUnfinishedArea(
  state: RootState,
  groundId: string,
): TileArea | undefined {
  return selectTileAreas(state).find(
    area => area.groundId === groundId && area.state !== 'ready',
  );
}

export function selectIsGroundDownloaded(
  state: RootState,
  groundId: string,
): boolean {
  return selectReadyArea(state, groundId) !== undefined;
}

/** A ground stays `ready` while an update runs or after it fails. */
export function selectDownloadStatus(
  state: RootState,
  groundId: string,
): DownloadStatus {
  const area =
    selectReadyArea(state, groundId) ?? selectUnfinishedArea(state, groundId);
  return area?.state ?? 'missing';
}

export function selectDownloadPercent(
  state: RootState,
  areaId: string,
): number {
  return state.tileAreas.percentByAreaId[areaId] ?? 0;
}

/** Includes the tiles that unfinished downloads have stored. */
export function selectDownloadedBytes(state: RootState): number {
  return selectTileAreas(state).reduce((sum, area) => sum + area.sizeBytes, 0);
}

interface TileRuntime {
  /** Serializes loading, starting and deleting. A running download is outside it. */
  runExclusive: LimitFunction;
  limitRequests: LimitFunction;
  /** By area id. Each aborts its download, and resolves after its last write. */
  stopFunctions: Map<string, () => Promise<void>>;
}

const runtimeByStore = new WeakMap<Dependencies, TileRuntime>();

export function getTileRuntime(dependencies: Dependencies): TileRuntime {
  const runtime = runtimeByStore.get(dependencies) ?? {
    runExclusive: pLimit(1),
    limitRequests: pLimit(MAX_CONCURRENT_REQUESTS),
    stopFunctions: new Map(),
  };
  runtimeByStore.set(dependencies, runtime);
  return runtime;
}

/** For a caller that is inside `runExclusive`. */
export function discardTileAreas(
  shouldDiscard: (area: TileArea) => boolean,
): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const {stopFunctions} = getTileRuntime(dependencies);
    const getAreas = (): TileArea[] =>
      selectTileAreas(getState()).filter(shouldDiscard);
    await Promise.all(getAreas().map(({id}) => stopFunctions.get(id)?.()));
    // Selected again, because a download may have finished while it stopped.
    for (const {id} of getAreas()) {
      await removeTileArea(dependencies, id);
      dispatch(removeArea(id));
    }
  };
}

export function deleteTileAreas(
  shouldDelete: (area: TileArea) => boolean,
): AppThunk {
  return (dispatch, _getState, dependencies) =>
    getTileRuntime(dependencies).runExclusive(() =>
      dispatch(discardTileAreas(shouldDelete)),
    );
}

/** Resolves once no download can write another tile. */
export function cancelTileDownloads(): AppThunk {
  return (_dispatch, _getState, dependencies) => {
    const {runExclusive, stopFunctions} = getTileRuntime(dependencies);
    return runExclusive(async () => {
      await Promise.all([...stopFunctions.values()].map(stop => stop()));
    });
  };
}

export function reloadTileAreas(): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    await Promise.all([
      dispatch(cancelTileDownloads()),
      getTileRuntime(dependencies).runExclusive(async () => {
        try {
          dispatch(setAreas(await loadTileAreas(dependencies)));
        } catch {
          dispatch(setLoadFailed());
        }
      }),
    ]);
  };
}

/** A ground that is absent may be unloaded or unreadable, and not deleted. */
function selectIsGroundDeleted(
  {grounds}: RootState,
  groundId: string,
): boolean {
  return (
    grounds.status === 'loaded' &&
    grounds.unreadableCount === 0 &&
    !(groundId in grounds.entities)
  );
}

/** Loads the areas, and deletes the area of each ground that is deleted. */
export function startTileAreas(): AppThunk<Unsubscribe> {
  return (dispatch, getState, {storage}) => {
    function deleteAreasOf(isDeleted: (groundId: string) => boolean): void {
      dispatch(deleteTileAreas(area => isDeleted(area.groundId))).catch(() => {
        // The next launch tries again.
      });
    }

    dispatch(reloadTileAreas());
    deleteAreasOf(groundId => selectIsGroundDeleted(getState(), groundId));
    const unsubscribe = storage.records.addListener(({removed}) => {
      const grounds = removed.filter(({recordKind}) => recordKind === 'ground');
      if (grounds.length > 0) {
        deleteAreasOf(groundId => grounds.some(({id}) => id === groundId));
      }
    });
    return () => {
      unsubscribe();
      dispatch(cancelTileDownloads());
    };
  };
}
