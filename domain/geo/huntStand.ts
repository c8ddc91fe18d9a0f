import type {Ground, Stand} from '../grounds/ground';
import type {Hunt} from '../hunts/hunt';
import {normalizeName} from '../normalizeName';
import type {LatLng} from './coordinates';

const STAND_PREFIX_PATTERN = /^(el\s+)?(puesto\b\s*)?(n\.?[º°]\s*|#)?/i;

/** "14" for "Puesto 14", "el 14" or "nº 14". Null for any other name. */
export function getStandNumber(name: string): string | null {
  const remainder = name.trim().replace(STAND_PREFIX_PATTERN, '');
  return /^\d+[a-z]?$/i.test(remainder)
    ? remainder.replace(/^0+(?=\d)/, '').toUpperCase()
    : null;
}

/** Ignores case and accents. Failing that, "14" matches "Puesto 14". */
function findStandByName(stands: Stand[], name: string): Stand | undefined {
  const normalizedName = normalizeName(name);
  const standNumber = getStandNumber(name);
  return (
    stands.find(stand => normalizeName(stand.name) === normalizedName) ??
    stands.find(
      stand =>
        standNumber !== null && getStandNumber(stand.name) === standNumber,
    )
  );
}

function toLatLng(lat: number | null, lng: number | null): LatLng | null {
  return lat === null || lng === null ? null : {lat, lng};
}

/** The hunt's own pin, or else the ground's stand that `standLabel` names. */
export function getHuntStandPosition(
  {
    standLat,
    standLng,
    standLabel,
  }: Pick<Hunt, 'standLabel' | 'standLat' | 'standLng'>,
  ground: Ground | null | undefined,
): LatLng | null {
  const pin = toLatLng(standLat, standLng);
  if (pin || !ground || !standLabel?.trim()) {
    return pin;
  }
  const stand = findStandByName(ground.stands, standLabel);
  return stand ? {lat: stand.lat, lng: stand.lng} : null;
}

export function getMeetingPosition(
  hunt: Pick<Hunt, 'meetingLat' | 'meetingLng'>,
): LatLng | null {
  return toLatLng(hunt.meetingLat, hunt.meetingLng);
}
