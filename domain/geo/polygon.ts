import type {Polygon, Position} from 'geojson';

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
