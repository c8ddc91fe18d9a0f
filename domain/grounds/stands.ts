import type {LatLng} from '../geo/coordinates';
import type {ImportedStand} from '../geo/ground-file/GroundFileBuilder';
import {getStandNumber} from '../geo/huntStand';
import {roundCoordinate} from '../geo/polygon';
import {normalizeName} from '../normalizeName';
import {MAX_NAME_LENGTH, type Stand} from './ground';

// A larger number is an identifier or a timestamp from a GPS unit.
const MAX_SEQUENCE_NUMBER = 9999;

export function createStand(name: string, {lat, lng}: LatLng): Stand {
  return {
    name: name.trim(),
    lat: roundCoordinate(lat),
    lng: roundCoordinate(lng),
  };
}

/** One more than the highest number that names a stand. */
export function getNextStandNumber(stands: readonly ImportedStand[]): number {
  const numbers = stands
    .map(({name}) => parseInt(getStandNumber(name ?? '') ?? '0', 10))
    .filter(number => number <= MAX_SEQUENCE_NUMBER);
  return Math.max(0, ...numbers) + 1;
}

/** "14" is shown as "Puesto 14", so both have the same key. */
function getNameKey(name: string): string {
  const number = getStandNumber(name);
  return normalizeName(number ? `puesto ${number}` : name);
}

export function hasStandNamed(stands: readonly Stand[], name: string): boolean {
  const key = getNameKey(name);
  return stands.some(stand => getNameKey(stand.name) === key);
}

export function searchStands(stands: readonly Stand[], query: string): Stand[] {
  const key = normalizeName(query);
  return stands.filter(({name}) => getNameKey(name).includes(key));
}

function cleanName(name: string): string {
  return (
    name
      .replace(/\s+/g, ' ')
      .slice(0, MAX_NAME_LENGTH)
      // The cut can split a surrogate pair.
      .replace(/[\ud800-\udbff]$/, '')
  );
}

function getPositionKey({lat, lng}: LatLng): string {
  return `${roundCoordinate(lat)},${roundCoordinate(lng)}`;
}

/**
 * Appends the imported stands, except those at the position of a current one,
 * so that importing a file twice adds nothing. Unnamed stands are numbered.
 */
export function mergeStands(
  current: readonly Stand[],
  imported: readonly ImportedStand[],
): Stand[] {
  const currentKeys = new Set(current.map(getPositionKey));
  let nextNumber = getNextStandNumber([...current, ...imported]);
  const added = imported
    .filter(stand => !currentKeys.has(getPositionKey(stand)))
    .map(stand =>
      createStand(cleanName(stand.name ?? String(nextNumber++)), stand),
    );
  return [...current, ...added];
}
