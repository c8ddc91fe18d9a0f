import {useAppSelector} from '../../store/hooks';
import {selectIsGroundDownloaded} from '../../store/tileAreas';
import {useIsConnected} from './useIsConnected';

/** False when the map has neither online nor stored tiles to draw. */
export function useHasTerrain(groundId: string | null): boolean {
  const isDownloaded = useAppSelector(
    state => groundId !== null && selectIsGroundDownloaded(state, groundId),
  );
  return useIsConnected() || isDownloaded;
}
