import type {LatLng as Coordinate} from 'react-native-maps';
import type {LatLng} from '../../domain/geo/coordinates';

export function toCoordinate({lat, lng}: LatLng): Coordinate {
  return {latitude: lat, longitude: lng};
}

export function toLatLng({latitude, longitude}: Coordinate): LatLng {
  return {lat: latitude, lng: longitude};
}
