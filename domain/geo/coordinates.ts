import type {MultiPolygon, Polygon} from 'geojson';

/** WGS84 degrees. */
export interface LatLng {
  lat: number;
  lng: number;
}

export type BoundingBox = [
  west: number,
  south: number,
  east: number,
  north: number,
];

export type Boundary = Polygon | MultiPolygon;

export function isSameLatLng(first: LatLng, second?: LatLng | null): boolean {
  return first.lat === second?.lat && first.lng === second.lng;
}
