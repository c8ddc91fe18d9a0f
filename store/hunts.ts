import {createSelector} from '@reduxjs/toolkit';
import type {Hunt} from '../domain/hunts/hunt';
import {createRecordsReducer} from './records';
import type {RootState} from './store';

export const huntsReducer = createRecordsReducer('hunt');

export const selectHunts = createSelector(
  [(state: RootState) => state.hunts.entities],
  (entities): Hunt[] => Object.values(entities),
);

export function selectHunt(state: RootState, id: string): Hunt | undefined {
  return state.hunts.entities[id];
}
