import {area} from '@turf/area';
import {bbox} from '@turf/bbox';
import {bearing} from '@turf/bearing';
import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import {distance} from '@turf/distance';
import type {Geometry, Position} from 'geojson';
import type {Boundary, BoundingBox, LatLng} from './coordinates';
import {getCoveredAreaRatio} from './overlap';
import {getParts} from './polygon';

const SQUARE_METERS_PER_HECTARE = 10_000;

const COMPASS_DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;

export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

function toPosition({lat, lng}: LatLng): Position {
  return [lng, lat];
}

function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Holes are subtracted, and overlapping land counts once for each part. */
export function getGrossHectares(boundary: Boundary): number {
  return area(boundary) / SQUARE_METERS_PER_HECTARE;
}

/** Holes are subtracted, and overlapping land counts once. */
export function getHectares(boundary: Boundary): number {
  return getGrossHectares(boundary) * getCoveredAreaRatio(getParts(boundary));
}

/** Returns null when there is neither a boundary nor a point. */
export function getBoundingBox(
  boundary: Boundary | null,
  points: readonly LatLng[] = [],
): BoundingBox | null {
  const geometries: Geometry[] = [
    {type: 'MultiPoint', coordinates: points.map(toPosition)},
    ...(boundary ? [boundary] : []),
  ];
  const [west, south, east, north] = bbox({
    type: 'GeometryCollection',
    geometries,
  });
  return Number.isFinite(west) ? [west, south, east, north] : null;
}

/** A point on an edge is inside, and a point in a hole is outside. */
export function isInsideBoundary(point: LatLng, boundary: Boundary): boolean {
  return booleanPointInPolygon(toPosition(point), boundary);
}

export function getDistanceMeters(origin: LatLng, destination: LatLng): number {
  return distance(toPosition(origin), toPosition(destination), {
    units: 'meters',
  });
}

/** Initial bearing, clockwise from true north, in the range [0, 360). */
export function getBearingDegrees(origin: LatLng, destination: LatLng): number {
  return normalizeDegrees(bearing(toPosition(origin), toPosition(destination)));
}

export function getCompassDirection(bearingDegrees: number): CompassDirection {
  const sectorCount = COMPASS_DIRECTIONS.length;
  const sectorIndex = Math.round(
    (normalizeDegrees(bearingDegrees) / 360) * sectorCount,
  );
  return COMPASS_DIRECTIONS[sectorIndex % sectorCount];
}
