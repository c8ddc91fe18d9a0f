export const TILES_DIRECTORY = 'tiles';

export function getAreaDirectory(areaId: string): string {
  return `${TILES_DIRECTORY}/${areaId}`;
}
