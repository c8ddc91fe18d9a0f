import type {Polygon, Position} from 'geojson';
import type {Boundary} from './coordinates';

// Six decimals are about 11 cm.
const COORDINATE_SCALE = 1e6;

export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
}

export function isSamePosition(first: Position, second: Position): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

export function isRing(line: Position[]): boolean {
  return line.length > 3 && isSamePosition(line[0], line[line.length - 1]);
}

function hasThreeDistinctPositions(line: Position[]): boolean {
  const first = line[0];
  const second = line.find(position => !isSamePosition(position, first));
  return (
    second !== undefined &&
    line.some(
      position =>
        !isSamePosition(position, first) && !isSamePosition(position, second),
    )
  );
}

/**
 * Closes each ring and omits holes with fewer than three distinct positions.
 * Returns null when the outer ring, `rings[0]`, has fewer than three.
 */
export function buildPolygon(rings: Position[][]): Polygon | null {
  if (rings.length === 0 || !hasThreeDistinctPositions(rings[0])) {
    return null;
  }
  return {
    type: 'Polygon',
    coordinates: rings
      .filter(hasThreeDistinctPositions)
      .map(ring => (isRing(ring) ? ring : [...ring, ring[0]])),
  };
}

/** Applies `buildPolygon` to each part, and omits those that enclose no area. */
export function buildParts(parts: Position[][][]): Position[][][] {
  return parts
    .map(rings => buildPolygon(rings)?.coordinates)
    .filter(rings => rings !== undefined);
}

/** Each part is an outer ring followed by its holes. */
export function getParts(boundary: Boundary | null): Position[][][] {
  if (!boundary) {
    return [];
  }
  return boundary.type === 'Polygon'
    ? [boundary.coordinates]
    : boundary.coordinates;
}

export function joinParts(parts: Position[][][]): Boundary | null {
  if (parts.length === 0) {
    return null;
  }
  return parts.length === 1
    ? {type: 'Polygon', coordinates: parts[0]}
    : {type: 'MultiPolygon', coordinates: parts};
}

/** Twice the signed area; positive when the vertices turn anticlockwise. */
export function getCrossProduct(a: Position, b: Position, c: Position): number {
  return (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]);
}
