import {messages} from '../../components/map/messages';
import {
  formatOwnStandName,
  formatStandName,
} from '../../components/map/standNames';
import {isSameLatLng, type LatLng} from '../../domain/geo/coordinates';
import type {HuntPoints} from '../../domain/geo/mapPoints';
import type {HuntTarget} from '../../domain/geo/mapSubject';
import type {Stand} from '../../domain/grounds/ground';
import {compareNames} from '../../domain/grounds/sortByName';
import {intl} from '../../i18n/intl';

/** A point of the hunt, or the index of one of the ground's stands. */
export type TargetId = HuntTarget | number;

/** A point that the map can guide the hunter to. */
export interface Target extends LatLng {
  id: TargetId;
  label: string;
}

/** The hunt's points come first, and then the other stands by name. */
export function getTargets(
  stands: Stand[],
  {ownStand, meetingPoint}: HuntPoints,
): Target[] {
  const huntTargets: (Target | null)[] = [
    ownStand && {
      ...ownStand,
      id: 'stand',
      label: formatOwnStandName(ownStand.name),
    },
    meetingPoint && {
      ...meetingPoint,
      id: 'meetingPoint',
      label: intl.formatMessage(messages.meetingPoint),
    },
  ];
  const standTargets = stands
    .map((stand, id) => ({...stand, id, label: formatStandName(stand.name)}))
    .filter(stand => !isSameLatLng(stand, ownStand))
    .sort((first, second) => compareNames(first.label, second.label));
  return [...huntTargets.filter(target => target !== null), ...standTargets];
}
