import type {Ground} from '../grounds/ground';
import type {BoundingBox, LatLng} from './coordinates';
import {getBoundingBox} from './measurements';
import {
  estimateRegionBytes,
  findHighestFittingZoom,
  MAX_TILE_AREA_BYTES,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  type TileRegion,
} from './tiles';

// Left free, so that a download never prevents saving a document.
const RESERVED_BYTES = 50_000_000;

// About 500 m: access tracks and neighbouring stands lie outside the boundary.
const MARGIN_DEGREES = 0.005;

export const CORNERS = [
  'northwest',
  'northeast',
  'southeast',
  'southwest',
] as const;

export type Corner = (typeof CORNERS)[number];

export interface DownloadPlan {
  /** The estimate at MAX_TILE_ZOOM. */
  fullBytes: number;
  /** What `fullBytes` exceeds, if anything. */
  exceededLimit: 'areaSize' | 'freeSpace' | null;
  /** At the highest zoom that fits. Null when none does. */
  region: TileRegion | null;
}

export function getUsableBytes(freeBytes: number): number {
  return freeBytes - RESERVED_BYTES;
}

export function getDownloadPlan(
  bbox: BoundingBox,
  freeBytes: number,
): DownloadPlan {
  const minZoom = MIN_TILE_ZOOM;
  const maxBytes = Math.min(MAX_TILE_AREA_BYTES, getUsableBytes(freeBytes));
  const maxZoom = findHighestFittingZoom(bbox, minZoom, maxBytes);
  const limit = maxBytes < MAX_TILE_AREA_BYTES ? 'freeSpace' : 'areaSize';
  return {
    fullBytes: estimateRegionBytes({bbox, minZoom, maxZoom: MAX_TILE_ZOOM}),
    exceededLimit: maxZoom === MAX_TILE_ZOOM ? null : limit,
    region: maxZoom === null ? null : {bbox, minZoom, maxZoom},
  };
}

/** Null for a ground with neither a boundary nor a stand. */
export function getPresetBounds({
  boundary,
  stands,
}: Ground): BoundingBox | null {
  const bounds = getBoundingBox(boundary, stands);
  return (
    bounds && [
      bounds[0] - MARGIN_DEGREES,
      bounds[1] - MARGIN_DEGREES,
      bounds[2] + MARGIN_DEGREES,
      bounds[3] + MARGIN_DEGREES,
    ]
  );
}

export function getCornerPosition(
  [west, south, east, north]: BoundingBox,
  corner: Corner,
): LatLng {
  return {
    lat: corner.startsWith('north') ? north : south,
    lng: corner.endsWith('west') ? west : east,
  };
}

/** The opposite corner stays fixed, even when `position` crosses it. */
export function moveCorner(
  bounds: BoundingBox,
  corner: Corner,
  position: LatLng,
): BoundingBox {
  const opposite = CORNERS[(CORNERS.indexOf(corner) + 2) % CORNERS.length];
  const {lat, lng} = getCornerPosition(bounds, opposite);
  return [
    Math.min(lng, position.lng),
    Math.min(lat, position.lat),
    Math.max(lng, position.lng),
    Math.max(lat, position.lat),
  ];
}
