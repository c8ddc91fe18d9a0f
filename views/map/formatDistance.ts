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
