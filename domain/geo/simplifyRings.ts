import type {Position} from 'geojson';
import KDBush from 'kdbush';
import {getCrossProduct} from './polygon';

export const MIN_RING_VERTICES = 3;

// Dense self-crossing input, such as GPS noise, would make the crossing check
// quadratic or block most removals. These bounds suspend it for one pass.
const MAX_COMPARISONS_PER_VERTEX = 64;
const MIN_REMOVED_FRACTION = 0.1;

/** A vertex with the triangle that its removal cuts off or adds. */
interface Corner {
  ringIndex: number;
  index: number;
  previousIndex: number;
  nextIndex: number;
  area: number;
}

function getCorners(rings: Position[][], vertices: Position[]): Corner[] {
  const corners: Corner[] = [];
  rings.forEach(({length}, ringIndex) => {
    const firstIndex = corners.length;
    for (let offset = 0; offset < length; offset++) {
      const index = firstIndex + offset;
      const previousIndex = firstIndex + ((offset + length - 1) % length);
      const nextIndex = firstIndex + ((offset + 1) % length);
      const area = Math.abs(
        getCrossProduct(
          vertices[previousIndex],
          vertices[index],
          vertices[nextIndex],
        ),
      );
      corners.push({ringIndex, index, previousIndex, nextIndex, area});
    }
  });
  return corners;
}

/** A removal makes edges cross only if its triangle contains another vertex. */
function createCrossingCheck(
  vertices: Position[],
): (corner: Corner) => boolean {
  const spatialIndex = new KDBush(vertices.length, 16);
  vertices.forEach(vertex => spatialIndex.add(vertex[0], vertex[1]));
  spatialIndex.finish();
  let remainingComparisons = vertices.length * MAX_COMPARISONS_PER_VERTEX;

  return ({previousIndex, index, nextIndex, area}) => {
    if (area === 0 || remainingComparisons <= 0) {
      return false;
    }
    const a = vertices[previousIndex];
    const b = vertices[index];
    const c = vertices[nextIndex];
    const nearbyIndexes = spatialIndex.range(
      Math.min(a[0], b[0], c[0]),
      Math.min(a[1], b[1], c[1]),
      Math.max(a[0], b[0], c[0]),
      Math.max(a[1], b[1], c[1]),
    );
    remainingComparisons -= nearbyIndexes.length;
    const orientation = Math.sign(getCrossProduct(a, b, c));
    return nearbyIndexes.some(
      nearbyIndex =>
        orientation * getCrossProduct(a, b, vertices[nearbyIndex]) > 0 &&
        orientation * getCrossProduct(b, c, vertices[nearbyIndex]) > 0 &&
        orientation * getCrossProduct(c, a, vertices[nearbyIndex]) >= 0,
    );
  };
}

/** Removes up to excessCount vertices, smallest first, and no adjacent pair. */
function removeSmallestCorners(
  rings: Position[][],
  excessCount: number,
  preventsCrossings: boolean,
): Position[][] {
  const vertices = rings.flat();
  const corners = getCorners(rings, vertices).sort((a, b) => a.area - b.area);
  const causesCrossing = preventsCrossings && createCrossingCheck(vertices);
  const ringLengths = rings.map(ring => ring.length);
  const isRemoved = new Uint8Array(vertices.length);

  let remainingCount = excessCount;
  for (const corner of corners) {
    if (remainingCount === 0) {
      break;
    }
    if (ringLengths[corner.ringIndex] === MIN_RING_VERTICES) {
      continue;
    }
    if (isRemoved[corner.previousIndex] || isRemoved[corner.nextIndex]) {
      // Its area is stale. The next pass decides, so no larger corner goes now.
      remainingCount--;
    } else if (!causesCrossing || !causesCrossing(corner)) {
      isRemoved[corner.index] = 1;
      ringLengths[corner.ringIndex]--;
      remainingCount--;
    }
  }

  let vertexIndex = 0;
  return rings.map(ring => ring.filter(() => !isRemoved[vertexIndex++]));
}

function countVertices(rings: Position[][]): number {
  return rings.reduce((count, ring) => count + ring.length, 0);
}

/**
 * Visvalingam-Whyatt simplification of open rings (no repeated end position)
 * that share one budget. Requires
 * `maxVertexCount >= rings.length * MIN_RING_VERTICES`.
 */
export function simplifyRings(
  rings: Position[][],
  maxVertexCount: number,
): Position[][] {
  let result = rings;
  let excessCount = countVertices(result) - maxVertexCount;
  let preventsCrossings = true;
  while (excessCount > 0) {
    result = removeSmallestCorners(result, excessCount, preventsCrossings);
    const removedCount = excessCount - (countVertices(result) - maxVertexCount);
    preventsCrossings = removedCount >= excessCount * MIN_REMOVED_FRACTION;
    excessCount -= removedCount;
  }
  return result;
}
