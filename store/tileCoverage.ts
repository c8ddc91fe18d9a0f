import {createSelector} from '@reduxjs/toolkit';
import {getParts} from '../domain/geo/polygon';
import {isInsideBounds} from '../domain/geo/viewport';
import {selectGround} from './grounds';
import type {RootState} from './store';
import {
  type DownloadStatus,
  selectDownloadStatus,
  selectReadyArea,
} from './tileAreas';

/** `partial`: the ready area leaves out part of the boundary, or a stand. */
export type MapStatus = DownloadStatus | 'partial';

const selectIsPartlyCovered = createSelector(
  [selectGround, selectReadyArea],
  (ground, area): boolean => {
    if (!ground || !area) {
      return false;
    }
    const vertices = getParts(ground.boundary)
      .flat(2)
      .map(([lng, lat]) => ({lat, lng}));
    return [...vertices, ...ground.stands].some(
      point => !isInsideBounds(point, area.bbox),
    );
  },
);

export function selectMapStatus(state: RootState, groundId: string): MapStatus {
  return selectIsPartlyCovered(state, groundId)
    ? 'partial'
    : selectDownloadStatus(state, groundId);
}
