import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';

/** A day as `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type CalendarDate = string;

/** Returns the day that contains `instant` in the phone's time zone. */
export function toCalendarDate(instant: Date | number): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the phone's time zone. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(
  startDate: CalendarDate,
  endDate: CalendarDate,
): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}
