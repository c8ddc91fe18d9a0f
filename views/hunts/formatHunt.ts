import {formatStandName} from '../../components/map/standNames';
import {
  type CalendarDate,
  countDaysBetween,
  toCalendarDate,
} from '../../domain/calendarDate';
import type {Hunt} from '../../domain/hunts/hunt';
import {hasOwnStand, type OwnStand} from '../../domain/hunts/ownStand';
import {formatInstant, formatLongDate, formatTime} from '../../i18n/dates';
import {intl} from '../../i18n/intl';
import {capitalize, joinDetails} from '../../i18n/text';
import {messages} from './messages';

/** Beyond it, the day and month on the date tile leave the year unclear. */
const MAX_DAYS_WITHOUT_YEAR = 180;
const MAX_RELATIVE_DAYS = 60;

const ADJACENT_DAY_MESSAGES = new Map([
  [-1, messages.yesterday],
  [0, messages.today],
  [1, messages.tomorrow],
]);

function countDaysUntil({startsAt}: Hunt, today: CalendarDate): number {
  return countDaysBetween(today, toCalendarDate(startsAt));
}

function getAdjacentDayName(dayCount: number): string | undefined {
  const message = ADJACENT_DAY_MESSAGES.get(dayCount);
  return message && intl.formatMessage(message);
}

/** "Sábado 16 de enero" */
export function formatHuntDate({startsAt}: Hunt, today: CalendarDate): string {
  const weekday = capitalize(formatInstant(startsAt, 'EEEE'));
  return `${weekday} ${formatLongDate(toCalendarDate(startsAt), today)}`;
}

/** "Sábado 16 de enero, 8:30" */
export function formatFullStart(hunt: Hunt, today: CalendarDate): string {
  return `${formatHuntDate(hunt, today)}, ${formatTime(hunt.startsAt)}`;
}

/** "Mañana, 8:30" or "Sábado, 8:30", to go beside the date tile. */
export function formatShortStart(hunt: Hunt, today: CalendarDate): string {
  const dayCount = countDaysUntil(hunt, today);
  if (dayCount > MAX_DAYS_WITHOUT_YEAR) {
    return formatFullStart(hunt, today);
  }
  const day =
    getAdjacentDayName(dayCount) ??
    capitalize(formatInstant(hunt.startsAt, 'EEEE'));
  return `${day}, ${formatTime(hunt.startsAt)}`;
}

/** "Sábado 16 de enero, 8:30 · dentro de 6 días" */
export function formatLongStart(hunt: Hunt, today: CalendarDate): string {
  const dayCount = countDaysUntil(hunt, today);
  const count = Math.abs(dayCount);
  const relativeDay =
    getAdjacentDayName(dayCount)?.toLowerCase() ??
    intl.formatMessage(dayCount > 0 ? messages.inDays : messages.daysAgo, {
      count,
    });
  return joinDetails([
    formatFullStart(hunt, today),
    count <= MAX_RELATIVE_DAYS && relativeDay,
  ]);
}

/** Null when the hunter has no stand yet. */
export function formatOwnStand(stand: OwnStand): string | null {
  if (stand.standLabel) {
    return formatStandName(stand.standLabel);
  }
  return hasOwnStand(stand) ? intl.formatMessage(messages.unnamedStand) : null;
}
