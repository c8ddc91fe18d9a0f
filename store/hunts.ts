import {createSelector} from '@reduxjs/toolkit';
import {hasHuntStarted, type Hunt} from '../domain/hunts/hunt';
import type {OwnStand} from '../domain/hunts/ownStand';
import {getHuntSchedule} from '../domain/hunts/schedule';
import {getSeasons} from '../domain/hunts/seasons';
import {selectHuntReports, selectReportsByHuntId} from './dayReports';
import {createRecordsReducer, deleteRecord, saveRecord} from './records';
import type {RootState} from './store';
import type {AppThunk} from './thunk';
import {selectNow, selectToday} from './time';

export const huntsReducer = createRecordsReducer('hunt');

export const selectHunts = createSelector(
  [(state: RootState) => state.hunts.entities],
  (entities): Hunt[] => Object.values(entities),
);

export function selectHunt(state: RootState, id: string): Hunt | undefined {
  return state.hunts.entities[id];
}

export function selectAreHuntsLoaded(state: RootState): boolean {
  return state.hunts.status === 'loaded';
}

export const selectHuntSchedule = createSelector(
  [selectHunts, selectToday],
  getHuntSchedule,
);

/** A count, so that what depends on it is not recomputed every minute. */
export function selectStartedTodayCount(state: RootState): number {
  return selectHuntSchedule(state).today.filter(hunt =>
    hasHuntStarted(hunt, selectNow(state)),
  ).length;
}

/** Most recent first. Today's hunts count from their start time. */
export const selectSeasons = createSelector(
  [selectHuntSchedule, selectStartedTodayCount, selectReportsByHuntId],
  ({today, past}, startedTodayCount, reportsByHuntId) =>
    getSeasons(
      [...today.slice(0, startedTodayCount), ...past],
      reportsByHuntId,
    ),
);

/** Changes only the stand, since sync may have edited the hunt meanwhile. */
export function saveOwnStand(huntId: string, stand: OwnStand): AppThunk {
  return async (dispatch, getState) => {
    const hunt = selectHunt(getState(), huntId);
    if (hunt) {
      await dispatch(saveRecord({...hunt, ...stand}));
    }
  };
}

/** Reports go first, so an interruption leaves a hunt that can be deleted again. */
export function deleteHunt(hunt: Hunt): AppThunk {
  return async (dispatch, getState) => {
    for (const report of selectHuntReports(getState(), hunt.id)) {
      await dispatch(deleteRecord(report));
    }
    await dispatch(deleteRecord(hunt));
  };
}
