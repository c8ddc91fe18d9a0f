import type {LatLng} from '../domain/geo/coordinates';
import type {Unsubscribe} from './subscription';

export interface Position extends LatLng {
  accuracyMeters: number;
}

export type LocationFailure = 'permissionDenied' | 'locationOff';

export interface LocationService {
  /** Prompts only if the user has not decided. Resolves true when granted. */
  requestPermission(): Promise<boolean>;
  watchPosition(
    onPosition: (position: Position) => void,
    onFailure: (failure: LocationFailure) => void,
  ): Unsubscribe;
}
