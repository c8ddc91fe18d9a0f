import {useMemo} from 'react';
import {type Camera, isInsideBounds} from '../../domain/geo/viewport';
import {getAreaDirectory} from '../../persistence/tiles/tilePaths';
import type {StoredTiles} from '../../services/map';
import {useAppSelector} from '../../store/hooks';
import {selectReadyArea} from '../../store/tileAreas';
import {useIsConnected} from './useIsConnected';

/**
 * A phone reports a connection even when coverage is too weak to load a map,
 * so the online map is used only where the ground's area has no tiles.
 */
export function useStoredTiles(
  groundId: string | undefined,
  {center, zoom}: Camera,
): StoredTiles | null {
  const area = useAppSelector(state => selectReadyArea(state, groundId));
  const isConnected = useIsConnected();
  const isShown =
    area !== undefined &&
    (!isConnected ||
      (zoom >= area.minZoom && isInsideBounds(center, area.bbox)));

  return useMemo(
    () =>
      isShown
        ? {
            directory: getAreaDirectory(area.id),
            minZoom: area.minZoom,
            maxZoom: area.maxZoom,
          }
        : null,
    [isShown, area],
  );
}
