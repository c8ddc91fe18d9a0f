import {isSameLatLng, type LatLng} from '../geo/coordinates';
import {getHuntStandPosition} from '../geo/huntStand';
import type {Ground, Stand} from '../grounds/ground';
import type {Hunt} from './hunt';

export type OwnStand = Pick<Hunt, 'standLabel' | 'standLat' | 'standLng'>;

export const NO_STAND: OwnStand = {
  standLabel: null,
  standLat: null,
  standLng: null,
};

export function hasOwnStand({standLabel, standLat}: OwnStand): boolean {
  return standLabel !== null || standLat !== null;
}

/**
 * Refers to `stand` by name, so that the hunt follows a later correction of its
 * position. A name that `ground` repeats also needs the pin.
 */
export function chooseGroundStand(
  stand: Stand,
  ground: Ground | undefined,
): OwnStand {
  const byName = {...NO_STAND, standLabel: stand.name};
  return isSameLatLng(stand, getHuntStandPosition(byName, ground))
    ? byName
    : setStandPin(byName, stand);
}

/**
 * Keeps the pin when `label` is unchanged, or names an unlabelled pin and none
 * of the ground's stands. Otherwise the pin may belong to another stand.
 */
export function setStandLabel(
  {standLabel, standLat, standLng}: OwnStand,
  label: string,
  ground: Ground | undefined,
): OwnStand {
  const byName = {...NO_STAND, standLabel: label.trim()};
  const namesPin =
    standLabel === byName.standLabel ||
    (standLabel === null && getHuntStandPosition(byName, ground) === null);
  return namesPin ? {...byName, standLat, standLng} : byName;
}

export function setStandPin(
  {standLabel}: OwnStand,
  {lat, lng}: LatLng,
): OwnStand {
  return {standLabel, standLat: lat, standLng: lng};
}
