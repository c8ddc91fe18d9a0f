import type {LatLng} from '../../domain/geo/coordinates';
import {
  getBearingDegrees,
  getCompassDirection,
  getDistanceMeters,
} from '../../domain/geo/measurements';
import {intl} from '../../i18n/intl';
import {messages} from './messages';

function roundTo(value: number, step: number): number {
  return Math.round(value / step) * step;
}

/** "6 m", "420 m", "1,2 km" or "85 km" */
export function formatDistance(distanceMeters: number): string {
  const meters = roundTo(distanceMeters, distanceMeters < 100 ? 1 : 10);
  if (meters < 1000) {
    return intl.formatMessage(messages.meters, {meters});
  }
  const kilometers = roundTo(meters, meters < 10_000 ? 100 : 1000) / 1000;
  return intl.formatMessage(messages.kilometers, {kilometers});
}

/** "420 m al noreste" */
export function formatCourse(origin: LatLng, destination: LatLng): string {
  const direction = getCompassDirection(getBearingDegrees(origin, destination));
  return intl.formatMessage(messages.course, {
    distance: formatDistance(getDistanceMeters(origin, destination)),
    direction: intl.formatMessage(messages[direction]),
  });
}
