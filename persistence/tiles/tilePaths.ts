import type {Tile} from '../../domain/geo/tiles';

export const TILES_DIRECTORY = 'tiles';

export function getAreaDirectory(areaId: string): string {
  return `${TILES_DIRECTORY}/${areaId}`;
}

/** It has no extension, because the tile source decides the image format. */
export function getTilePath(areaId: string, {z, x, y}: Tile): string {
  return `${getAreaDirectory(areaId)}/${z}/${x}/${y}`;
}
