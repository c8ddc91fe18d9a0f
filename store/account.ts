import {createSlice} from '@reduxjs/toolkit';
import type {Unsubscribe} from '../services/subscription';
import type {AppThunk} from './thunk';

const accountSlice = createSlice({
  name: 'account',
  initialState: {},
  reducers: {},
});

export const accountReducer = accountSlice.reducer;

export function startSync(): AppThunk<Unsubscribe> {
  return (_dispatch, _getState, {syncEngine}) => {
    syncEngine.start();
    return () => syncEngine.stop();
  };
}
