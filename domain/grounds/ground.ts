import type {Boundary, LatLng} from '../geo/coordinates';
import type {RegionCode} from '../regions';

export interface Stand extends LatLng {
  name: string;
}

export interface Ground {
  recordKind: 'ground';
  id: string;
  updatedAt: number;
  name: string;
  region: RegionCode | null;
  boundary: Boundary | null;
  stands: Stand[];
}

export type GroundGeometry = Pick<Ground, 'boundary' | 'stands'>;

/** Applies to the name of a ground and of a stand. */
export const MAX_NAME_LENGTH = 60;
