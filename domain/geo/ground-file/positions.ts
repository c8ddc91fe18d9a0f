import type {Position} from 'geojson';
import {GroundFileError} from '../GroundFileError';

// Exports of world maps overshoot ±180 and ±90 by a rounding error.
const DEGREES_TOLERANCE = 1e-6;
const MAX_ANGLE_DEGREES = 360;

/** Programs that format numbers in a Spanish locale write a decimal comma. */
function parseDecimal(text: string): number {
  if (text.trim() === '') {
    return NaN;
  }
  return Number(text.includes(',') ? text.replace(',', '.') : text);
}

export function parseCoordinate(value: unknown): number {
  const coordinate = typeof value === 'string' ? parseDecimal(value) : value;
  if (typeof coordinate !== 'number' || !Number.isFinite(coordinate)) {
    throw new GroundFileError(
      'invalidCoordinates',
      `coordinate of type ${typeof value} is not a finite number`,
    );
  }
  return coordinate;
}

export function isProjectedPosition(x: number, y: number): boolean {
  return Math.abs(x) > MAX_ANGLE_DEGREES && Math.abs(y) > MAX_ANGLE_DEGREES;
}

export function toGeographicPosition(lng: number, lat: number): Position {
  if (
    Math.abs(lng) <= 180 + DEGREES_TOLERANCE &&
    Math.abs(lat) <= 90 + DEGREES_TOLERANCE
  ) {
    return [lng, lat];
  }
  throw new GroundFileError(
    isProjectedPosition(lng, lat)
      ? 'projectedWithoutCrs'
      : 'invalidCoordinates',
    `position [${lng}, ${lat}] is not a longitude and latitude in degrees`,
  );
}

export function parsePosition(lng: unknown, lat: unknown): Position {
  return toGeographicPosition(parseCoordinate(lng), parseCoordinate(lat));
}
