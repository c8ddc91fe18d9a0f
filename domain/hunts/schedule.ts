import {addDays} from 'date-fns/addDays';
import {type CalendarDate, toLocalDate} from '../calendarDate';
import type {Hunt} from './hunt';

export interface HuntSchedule {
  /** Today's hunts, started or not, by start time. */
  today: Hunt[];
  /** From tomorrow on, nearest first. */
  later: Hunt[];
  /** Before today, most recent first. */
  past: Hunt[];
}

export function getHuntSchedule(
  hunts: Hunt[],
  today: CalendarDate,
): HuntSchedule {
  const todayStart = toLocalDate(today).getTime();
  const tomorrowStart = addDays(todayStart, 1).getTime();
  const sorted = [...hunts].sort((a, b) => a.startsAt - b.startsAt);
  return {
    today: sorted.filter(
      ({startsAt}) => todayStart <= startsAt && startsAt < tomorrowStart,
    ),
    later: sorted.filter(({startsAt}) => startsAt >= tomorrowStart),
    past: sorted.filter(({startsAt}) => startsAt < todayStart).reverse(),
  };
}
