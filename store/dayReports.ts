import {createSelector} from '@reduxjs/toolkit';
import type {DayReport} from '../domain/hunts/dayReport';
import {createRecordsReducer} from './records';
import type {RootState} from './store';

export const dayReportsReducer = createRecordsReducer('dayReport');

export const selectDayReports = createSelector(
  [(state: RootState) => state.dayReports.entities],
  (entities): DayReport[] => Object.values(entities),
);

export function selectDayReport(
  state: RootState,
  id: string,
): DayReport | undefined {
  return state.dayReports.entities[id];
}
