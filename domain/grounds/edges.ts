import type {Position} from 'geojson';
import {getCrossProduct} from '../geo/polygon';
import type {Point} from '../geo/viewport';

interface Edge {
  start: Position;
  end: Position;
  west: number;
  east: number;
}

export function getDistanceToEdge(
  point: Point,
  start: Point,
  end: Point,
): number {
  const width = end.x - start.x;
  const height = end.y - start.y;
  const offsetX = point.x - start.x;
  const offsetY = point.y - start.y;
  const projection =
    (offsetX * width + offsetY * height) / (width ** 2 + height ** 2 || 1);
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.hypot(offsetX - fraction * width, offsetY - fraction * height);
}

function separatesEnds({start, end}: Edge, other: Edge): boolean {
  return (
    getCrossProduct(start, end, other.start) *
      getCrossProduct(start, end, other.end) <
    0
  );
}

/** `ring` does not repeat its first position. Edges that only touch do not cross. */
export function hasCrossingEdges(ring: readonly Position[]): boolean {
  const edges = ring
    .map((start, index): Edge => {
      const end = ring[(index + 1) % ring.length];
      const west = Math.min(start[0], end[0]);
      return {start, end, west, east: Math.max(start[0], end[0])};
    })
    .sort((first, second) => first.west - second.west);

  return edges.some((edge, edgeIndex) => {
    for (let index = edgeIndex + 1; edges[index]?.west <= edge.east; index++) {
      const other = edges[index];
      if (separatesEnds(edge, other) && separatesEnds(other, edge)) {
        return true;
      }
    }
    return false;
  });
}
