import {addDays} from 'date-fns/addDays';
import {
  type CalendarDate,
  toCalendarDate,
  toLocalDate,
} from '../../domain/calendarDate';
import type {Draft} from '../../domain/records';

/** A record as plain JSON. `saveSampleRecords` draws its `photoCount` photos. */
export type SampleRecord<
  Kind extends Draft['recordKind'] = Draft['recordKind'],
> = Extract<Draft, {recordKind: Kind}> & {photoCount?: number};

/** Ids are fixed, so loading the samples again overwrites them. */
export function getSampleId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function shiftDate(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}
