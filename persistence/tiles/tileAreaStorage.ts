import type {TileArea} from '../../domain/geo/tileArea';
import type {Services} from '../../services/services';
import {parseJson} from '../json';
import {getAreaDirectory, TILES_DIRECTORY} from './tilePaths';

const KEY_PREFIX = 'tileArea:';

type StorageServices = Pick<Services, 'fileSystem' | 'keyValueStorage'>;

export function saveTileArea(
  {keyValueStorage}: StorageServices,
  area: TileArea,
): Promise<void> {
  return keyValueStorage.setItem(KEY_PREFIX + area.id, JSON.stringify(area));
}

/** The entry goes first, so that no `ready` area ever lacks a tile. */
export async function removeTileArea(
  {fileSystem, keyValueStorage}: StorageServices,
  areaId: string,
): Promise<void> {
  await keyValueStorage.removeItem(KEY_PREFIX + areaId);
  await fileSystem.files.remove(getAreaDirectory(areaId)).catch(() => {
    // The next loadTileAreas removes a directory that has no entry.
  });
}

/** An update that was killed after its last write leaves two ready areas. */
function dropSupersededAreas(areas: TileArea[]): TileArea[] {
  const oldestFirst = [...areas].sort(
    (first, second) => (first.downloadedAt ?? 0) - (second.downloadedAt ?? 0),
  );
  const latestAreas = new Map(
    oldestFirst.map(area => [
      `${area.groundId}:${area.state === 'ready'}`,
      area,
    ]),
  );
  return [...latestAreas.values()];
}

/**
 * Marks unfinished downloads as failed, and removes the entries and tiles
 * that belong to no area. No download may be running.
 */
export async function loadTileAreas(
  services: StorageServices,
): Promise<TileArea[]> {
  const {fileSystem, keyValueStorage} = services;
  const keys = (await keyValueStorage.getAllKeys()).filter(key =>
    key.startsWith(KEY_PREFIX),
  );
  const values = Object.values(await keyValueStorage.getMany(keys));
  const areas = dropSupersededAreas(
    values.flatMap(value => parseJson<TileArea>(value) ?? []),
  );

  const storedIds = new Set([
    ...keys.map(key => key.slice(KEY_PREFIX.length)),
    ...(await fileSystem.files.list(TILES_DIRECTORY)),
  ]);
  areas.forEach(({id}) => storedIds.delete(id));
  // A full disk can refuse a removal, which must not hide the stored areas.
  await Promise.allSettled(
    [...storedIds].map(id => removeTileArea(services, id)),
  );

  return areas.map(area =>
    area.state === 'downloading'
      ? {...area, state: 'failed', failure: 'interrupted'}
      : area,
  );
}
