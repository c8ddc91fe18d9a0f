import {getStandNumber} from '../../domain/geo/huntStand';
import {intl} from '../../i18n/intl';
import {messages} from './messages';

const MAX_MARKER_TEXT_LENGTH = 3;

/** "Puesto 14" for a number, and the name itself otherwise. */
export function formatStandName(name: string): string {
  const number = getStandNumber(name);
  return number ? intl.formatMessage(messages.numberedStand, {number}) : name;
}

export function formatOwnStandName(name: string | null): string {
  if (!name) {
    return intl.formatMessage(messages.ownStand);
  }
  const number = getStandNumber(name);
  return number
    ? intl.formatMessage(messages.ownNumberedStand, {number})
    : intl.formatMessage(messages.ownNamedStand, {name});
}

/** The last number in the name, or else the initials of its last two words. */
export function getStandMarkerText(name: string): string {
  const number = getStandNumber(name) ?? name.match(/\d+/g)?.at(-1);
  if (number && number.length <= MAX_MARKER_TEXT_LENGTH) {
    return number;
  }
  const words = name.match(/[a-záéíóúüñç]+/gi) ?? [];
  const longWords = words.filter(word => word.length > 3);
  return (longWords.length > 0 ? longWords : words)
    .slice(-2)
    .map(word => word[0].toUpperCase())
    .join('');
}
