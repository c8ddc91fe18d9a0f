import {createSlice} from '@reduxjs/toolkit';
import type {TileArea} from '../domain/geo/tileArea';
import type {Unsubscribe} from '../services/subscription';
import type {RootState} from './store';
import type {AppThunk} from './thunk';

const tileAreasSlice = createSlice({
  name: 'tileAreas',
  initialState: {areas: [] as TileArea[]},
  reducers: {},
});

export const tileAreasReducer = tileAreasSlice.reducer;

export function startTileAreas(): AppThunk<Unsubscribe> {
  return () => () => {};
}

/** Resolves once no download can write another tile. */
export function cancelTileDownloads(): AppThunk {
  return async () => {};
}

export function selectIsGroundDownloaded(
  _state: RootState,
  _groundId: string,
): boolean {
  return false;
}

export function selectDownloadedBytes(_state: RootState): number {
  return 0;
}

export function selectReadyArea(
  state: RootState,
  groundId: string | undefined,
): TileArea | undefined {
  return state.tileAreas.areas.find(
    area => area.groundId === groundId && area.state === 'ready',
  );
}
