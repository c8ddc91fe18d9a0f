import {createSlice} from '@reduxjs/toolkit';
import type {Unsubscribe} from '../services/subscription';
import type {RootState} from './store';
import type {AppThunk} from './thunk';

const tileAreasSlice = createSlice({
  name: 'tileAreas',
  initialState: {},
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
