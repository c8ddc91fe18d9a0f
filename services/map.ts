import type {BoundingBox} from '../domain/geo/coordinates';

/** A north-up map that fills its parent. */
export interface MapViewProps {
  initialBounds: BoundingBox;
}
