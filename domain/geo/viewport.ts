import type {BoundingBox, LatLng} from './coordinates';

const TILE_SIZE = 256;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Web Mercator is undefined at the poles. */
export const MAX_LATITUDE = 85.0511;

/** At `zoom`, the world is 256 × 2^zoom points wide. */
export interface Camera {
  center: LatLng;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Points from the north-west corner of the world. */
export interface Point {
  x: number;
  y: number;
}

export function clampMagnitude(value: number, limit: number): number {
  return Math.max(-limit, Math.min(limit, value));
}

export function projectPosition({lat, lng}: LatLng, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const radians = clampMagnitude(lat, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return {
    x: worldSize * (0.5 + lng / 360),
    y: worldSize * (0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI)),
  };
}

function unprojectPoint({x, y}: Point, zoom: number): LatLng {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const radians = Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI));
  return {lat: radians / RADIANS_PER_DEGREE, lng: (x / worldSize - 0.5) * 360};
}

/** The closest camera, up to `maxZoom`, that shows `bounds` within `size`. */
export function getCameraForBounds(
  [west, south, east, north]: BoundingBox,
  {width, height}: Size,
  maxZoom: number,
): Camera {
  const topLeft = projectPosition({lat: north, lng: west}, 0);
  const bottomRight = projectPosition({lat: south, lng: east}, 0);
  const scale = Math.min(
    width / (bottomRight.x - topLeft.x),
    height / (bottomRight.y - topLeft.y),
  );
  return {
    center: unprojectPoint(
      {x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2},
      0,
    ),
    zoom: Math.min(maxZoom, Math.log2(scale)),
  };
}

export function getVisibleBounds(
  {center, zoom}: Camera,
  {width, height}: Size,
): BoundingBox {
  const {x, y} = projectPosition(center, zoom);
  const northWest = unprojectPoint({x: x - width / 2, y: y - height / 2}, zoom);
  const southEast = unprojectPoint({x: x + width / 2, y: y + height / 2}, zoom);
  return [northWest.lng, southEast.lat, southEast.lng, northWest.lat];
}

export function isInsideBounds(
  {lat, lng}: LatLng,
  [west, south, east, north]: BoundingBox,
): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}
