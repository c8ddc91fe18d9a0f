import type {Polygon, Position} from 'geojson';
import type {Boundary} from './coordinates';
import {GroundFileError} from './GroundFileError';
import {
  buildParts,
  isSamePosition,
  joinParts,
  roundCoordinate,
} from './polygon';
import {MIN_RING_VERTICES, simplifyRings} from './simplifyRings';

/** Counts the closing position of each ring. */
export const MAX_BOUNDARY_POINTS = 5000;

function roundRing(ring: Position[]): Position[] {
  return ring
    .map(position => [
      roundCoordinate(position[0]),
      roundCoordinate(position[1]),
    ])
    .filter(
      (position, index, rounded) =>
        index === 0 || !isSamePosition(position, rounded[index - 1]),
    );
}

function removeRepeatedParts(parts: Position[][][]): Position[][][] {
  const partsByKey = new Map(
    parts.map(rings => [JSON.stringify(rings), rings]),
  );
  return [...partsByKey.values()];
}

function simplifyParts(parts: Position[][][]): Position[][][] {
  const openRings = parts.flat().map(ring => ring.slice(0, -1));
  const maxVertexCount = MAX_BOUNDARY_POINTS - openRings.length;
  if (maxVertexCount < openRings.length * MIN_RING_VERTICES) {
    throw new GroundFileError(
      'tooManyRings',
      `ringCount ${openRings.length} cannot fit in MAX_BOUNDARY_POINTS ${MAX_BOUNDARY_POINTS}`,
    );
  }
  const simplifiedRings = simplifyRings(openRings, maxVertexCount);
  let ringIndex = 0;
  return buildParts(
    parts.map(rings => rings.map(() => simplifiedRings[ringIndex++])),
  );
}

/**
 * Returns one boundary of at most MAX_BOUNDARY_POINTS rounded positions, or
 * null when no polygon encloses an area. A repeated polygon is kept once.
 *
 * @throws GroundFileError with the code `tooManyRings`.
 */
export function combineBoundaries(
  polygons: readonly Polygon[],
): Boundary | null {
  const parts = buildParts(
    polygons.map(polygon => polygon.coordinates.map(roundRing)),
  );
  return joinParts(simplifyParts(removeRepeatedParts(parts)));
}
