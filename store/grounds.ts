import {createSelector} from '@reduxjs/toolkit';
import type {Ground} from '../domain/grounds/ground';
import {createRecordsReducer} from './records';
import type {RootState} from './store';

export const groundsReducer = createRecordsReducer('ground');

export const selectGrounds = createSelector(
  [(state: RootState) => state.grounds.entities],
  (entities): Ground[] => Object.values(entities),
);

export function selectGround(state: RootState, id: string): Ground | undefined {
  return state.grounds.entities[id];
}
