import type {Ground} from '../../domain/grounds/ground';
import {selectGround} from '../../store/grounds';
import {useAppSelector} from '../../store/hooks';

interface LinkedGround {
  ground: Ground | undefined;
  /** False while the grounds are still loading. */
  isDeleted: boolean;
}

export function useGround(groundId: string | null): LinkedGround {
  const ground = useAppSelector(state => selectGround(state, groundId));
  const isLoaded = useAppSelector(state => state.grounds.status === 'loaded');
  return {ground, isDeleted: isLoaded && groundId !== null && !ground};
}
