import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {MapFocus} from '../domain/geo/mapSubject';
import type {RootState} from './store';

interface MapFocusState {
  focus: MapFocus | null;
  /** Distinguishes a repeated request, which aims the map again. */
  requestCount: number;
}

const initialState: MapFocusState = {focus: null, requestCount: 0};

const mapFocusSlice = createSlice({
  name: 'mapFocus',
  initialState,
  reducers: {
    setMapFocus(state, action: PayloadAction<MapFocus | null>) {
      state.focus = action.payload;
      state.requestCount += 1;
    },
  },
});

export const mapFocusReducer = mapFocusSlice.reducer;
export const {setMapFocus} = mapFocusSlice.actions;

export function selectMapFocus(state: RootState): MapFocusState {
  return state.mapFocus;
}
