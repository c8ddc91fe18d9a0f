import type {Position} from 'geojson';
import {getCrossProduct} from './polygon';

// Sampling takes bounded time, where a polygon union is quadratic on a GPS
// track that crosses itself.
const MAX_SCANLINE_COUNT = 1000;
const MAX_CROSSING_COUNT = 50_000;

interface Crossing {
  lng: number;
  /** What the edge adds to the winding number, going east. */
  windingChange: number;
}

/** 1 for an anticlockwise ring, and -1 for a clockwise one. */
function getOrientation(ring: Position[]): number {
  const signedArea = ring
    .slice(1)
    .reduce(
      (sum, end, index) => sum + getCrossProduct(ring[0], ring[index], end),
      0,
    );
  return Math.sign(signedArea);
}

/** Fewer when the rings go north and south many times within `heightDegrees`. */
function getScanlineCount(
  parts: Position[][][],
  heightDegrees: number,
): number {
  const travelDegrees = parts
    .flat()
    .flatMap(ring =>
      ring.slice(1).map((end, index) => Math.abs(end[1] - ring[index][1])),
    )
    .reduce((sum, degrees) => sum + degrees, 0);
  const affordableCount =
    travelDegrees > 0
      ? Math.ceil((MAX_CROSSING_COUNT * heightDegrees) / travelDegrees)
      : 0;
  return Math.min(MAX_SCANLINE_COUNT, affordableCount);
}

/** Where the edges cross evenly spaced parallels, one list for each parallel. */
function getScanlines(parts: Position[][][]): Crossing[][] {
  const latitudes = parts.flat(2).map(position => position[1]);
  const south = latitudes.reduce((min, lat) => Math.min(min, lat), Infinity);
  const north = latitudes.reduce((max, lat) => Math.max(max, lat), -Infinity);
  const scanlineCount = getScanlineCount(parts, north - south);
  const toScanlineIndex = (lat: number): number =>
    ((lat - south) / (north - south)) * scanlineCount - 0.5;
  const scanlines = Array.from({length: scanlineCount}, (): Crossing[] => []);

  function addEdge(start: Position, end: Position, direction: number): void {
    const startIndex = toScanlineIndex(start[1]);
    const endIndex = toScanlineIndex(end[1]);
    const windingChange = direction * Math.sign(startIndex - endIndex);
    const firstIndex = Math.ceil(Math.min(startIndex, endIndex));
    const indexLimit = Math.max(startIndex, endIndex);
    for (let index = firstIndex; index < indexLimit; index++) {
      const fraction = (index - startIndex) / (endIndex - startIndex);
      const lng = start[0] + fraction * (end[0] - start[0]);
      scanlines[index].push({lng, windingChange});
    }
  }

  for (const rings of parts) {
    rings.forEach((ring, ringIndex) => {
      const isHole = ringIndex > 0;
      const direction = getOrientation(ring) * (isHole ? -1 : 1);
      for (let index = 1; index < ring.length; index++) {
        addEdge(ring[index - 1], ring[index], direction);
      }
    });
  }
  return scanlines;
}

/**
 * The area that `parts` cover, divided by the sum of their areas: exactly 1
 * without overlap, and 0.5 for a repeated polygon or a track of two laps.
 */
export function getCoveredAreaRatio(parts: Position[][][]): number {
  let coveredLength = 0;
  let summedLength = 0;
  for (const crossings of getScanlines(parts)) {
    crossings.sort((first, second) => first.lng - second.lng);
    let winding = 0;
    for (let index = 1; index < crossings.length; index++) {
      winding += crossings[index - 1].windingChange;
      const length = crossings[index].lng - crossings[index - 1].lng;
      coveredLength += winding === 0 ? 0 : length;
      summedLength += Math.abs(winding) * length;
    }
  }
  return summedLength > 0 ? coveredLength / summedLength : 1;
}
