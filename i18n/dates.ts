import {format} from 'date-fns/format';
import {es} from 'date-fns/locale/es';
import {type CalendarDate, toLocalDate} from '../domain/calendarDate';

/** Formats an instant in the phone's time zone, with a date-fns pattern. */
export function formatInstant(instant: Date | number, pattern: string): string {
  return format(instant, pattern, {locale: es});
}

/** "12/05/2027" */
export function formatNumericDate(date: CalendarDate): string {
  return formatInstant(toLocalDate(date), 'dd/MM/yyyy');
}

/** "12 de mayo", followed by the year when it is not the year of `today`. */
export function formatLongDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatInstant(
    toLocalDate(date),
    isSameYear ? "d 'de' MMMM" : "d 'de' MMMM 'de' yyyy",
  );
}

/** "8:30" */
export function formatTime(instant: Date | number): string {
  return formatInstant(instant, 'H:mm');
}
