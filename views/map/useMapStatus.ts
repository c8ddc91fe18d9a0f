import {useAppSelector} from '../../store/hooks';
import {selectTileAreasStatus} from '../../store/tileAreas';
import {type MapStatus, selectMapStatus} from '../../store/tileCoverage';

/** Null without a ground, and while the stored areas are loading. */
export function useMapStatus(groundId: string | undefined): MapStatus | null {
  return useAppSelector(state =>
    groundId === undefined || selectTileAreasStatus(state) === 'loading'
      ? null
      : selectMapStatus(state, groundId),
  );
}
