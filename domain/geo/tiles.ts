import {pointToTile} from '@mapbox/tilebelt';
import type {BoundingBox} from './coordinates';
import {clampMagnitude, MAX_LATITUDE} from './viewport';

export const MIN_TILE_ZOOM = 10;
export const MAX_TILE_ZOOM = 17;
export const MAX_TILE_AREA_BYTES = 300_000_000;

// Slightly above the mean of JPEG orthophoto tiles (9 to 18 kB each).
const ESTIMATED_TILE_BYTES = 20 * 1024;

// Longitude 180 wraps to column 0.
const MAX_LONGITUDE = 179.999999;

/** XYZ scheme: row 0 is the northernmost. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** Both zoom levels are inclusive. */
export interface TileRegion {
  bbox: BoundingBox;
  minZoom: number;
  maxZoom: number;
}

interface TileRange {
  z: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

function getTileAt(lng: number, lat: number, z: number): Tile {
  const [x, y] = pointToTile(
    clampMagnitude(lng, MAX_LONGITUDE),
    clampMagnitude(lat, MAX_LATITUDE),
    z,
  );
  return {z, x, y};
}

function getTileRanges({bbox, minZoom, maxZoom}: TileRegion): TileRange[] {
  const [west, south, east, north] = bbox;
  const ranges: TileRange[] = [];
  for (let z = minZoom; z <= maxZoom; z++) {
    // A dragged rectangle can have its corners swapped.
    const first = getTileAt(Math.min(west, east), Math.max(south, north), z);
    const last = getTileAt(Math.max(west, east), Math.min(south, north), z);
    ranges.push({z, minX: first.x, maxX: last.x, minY: first.y, maxY: last.y});
  }
  return ranges;
}

export function countTiles(region: TileRegion): number {
  return getTileRanges(region).reduce(
    (count, {minX, maxX, minY, maxY}) =>
      count + (maxX - minX + 1) * (maxY - minY + 1),
    0,
  );
}

/** Yields the tiles by zoom, then column, then row. */
export function* iterateTiles(region: TileRegion): Generator<Tile, void> {
  for (const {z, minX, maxX, minY, maxY} of getTileRanges(region)) {
    for (let x = minX; x <= maxX; x++) {
      for (let y = minY; y <= maxY; y++) {
        yield {z, x, y};
      }
    }
  }
}

export function estimateRegionBytes(region: TileRegion): number {
  return countTiles(region) * ESTIMATED_TILE_BYTES;
}

/**
 * Returns the highest maxZoom, up to MAX_TILE_ZOOM, whose estimate is within
 * maxBytes, or null when minZoom alone exceeds it.
 */
export function findHighestFittingZoom(
  bbox: BoundingBox,
  minZoom: number,
  maxBytes: number = MAX_TILE_AREA_BYTES,
): number | null {
  for (let maxZoom = MAX_TILE_ZOOM; maxZoom >= minZoom; maxZoom--) {
    if (estimateRegionBytes({bbox, minZoom, maxZoom}) <= maxBytes) {
      return maxZoom;
    }
  }
  return null;
}

/** Fills `{z}`, `{x}`, `{y}` and `{-y}`, the TMS row counted from the south. */
export function buildTileUrl(template: string, {z, x, y}: Tile): string {
  const values: Record<string, number> = {z, x, y, '-y': 2 ** z - 1 - y};
  return template.replace(/\{(z|x|-?y)\}/g, (_placeholder, key: string) =>
    String(values[key]),
  );
}
