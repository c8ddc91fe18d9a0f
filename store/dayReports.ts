import {createSelector} from '@reduxjs/toolkit';
import {type DayReport, groupReportsByHuntId} from '../domain/hunts/dayReport';
import {hasHuntStarted, type Hunt} from '../domain/hunts/hunt';
import {createRecordsReducer} from './records';
import type {RootState} from './store';
import {selectNow} from './time';

const NO_REPORTS: DayReport[] = [];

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

export const selectReportsByHuntId = createSelector(
  [selectDayReports],
  groupReportsByHuntId,
);

export function selectHuntReports(
  state: RootState,
  huntId: string,
): DayReport[] {
  return selectReportsByHuntId(state).get(huntId) ?? NO_REPORTS;
}

/** Reports whose hunt another phone deleted. */
export const selectOrphanReports = createSelector(
  [selectDayReports, (state: RootState) => state.hunts.entities],
  (reports, huntsById): DayReport[] =>
    reports.filter(report => huntsById[report.huntId] === undefined),
);

/** False until the reports are loaded, so that no second one is offered. */
export function selectCanWriteReport(state: RootState, hunt: Hunt): boolean {
  return (
    state.dayReports.status === 'loaded' &&
    hasHuntStarted(hunt, selectNow(state)) &&
    selectHuntReports(state, hunt.id).length === 0
  );
}
