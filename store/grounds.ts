import {createSelector} from '@reduxjs/toolkit';
import type {Ground} from '../domain/grounds/ground';
import {sortByName} from '../domain/grounds/sortByName';
import {createRecordsReducer} from './records';
import type {RootState} from './store';

export const groundsReducer = createRecordsReducer('ground');

/** By name. */
export const selectGrounds = createSelector(
  [(state: RootState) => state.grounds.entities],
  (entities): Ground[] => sortByName(Object.values(entities)),
);

export function selectGround(
  state: RootState,
  id: string | null | undefined,
): Ground | undefined {
  return id ? state.grounds.entities[id] : undefined;
}
