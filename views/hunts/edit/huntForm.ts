import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {object, type Schema, string} from 'yup';
import {createTextSchema} from '../../../components/forms/createTextSchema';
import {type CalendarDate, toCalendarDate} from '../../../domain/calendarDate';
import type {Hunt} from '../../../domain/hunts/hunt';
import {NO_STAND} from '../../../domain/hunts/ownStand';
import type {Draft} from '../../../domain/records';
import {intl} from '../../../i18n/intl';
import {messages} from '../messages';

export interface HuntFormValues extends Omit<Draft<Hunt>, 'startsAt'> {
  date: CalendarDate | null;
  /** `HH:mm` in the phone's time zone. */
  time: string;
}

export const LINKED_FIELDS: (keyof HuntFormValues)[][] = [
  ['groundId', 'standLabel', 'standLat', 'standLng'],
  ['meetingLat', 'meetingLng'],
];

/** `latestStart` is the present for a hunt with a report, in epoch milliseconds. */
export function createHuntSchema(latestStart: number): Schema {
  return object({
    title: createTextSchema(100).required(
      intl.formatMessage(messages.titleRequired),
    ),
    date: string()
      .required(intl.formatMessage(messages.dateRequired))
      .test(
        'latestStart',
        intl.formatMessage(messages.dateAfterReport),
        (date, {parent}) =>
          !date || toInstant(date, parent.time).getTime() <= latestStart,
      ),
    organiser: createTextSchema(100),
    organiserContact: createTextSchema(200),
    meetingText: createTextSchema(200),
    rules: createTextSchema(10_000),
  });
}

export function toTimeValue(instant: Date | number): string {
  return lightFormat(instant, 'HH:mm');
}

export function toInstant(date: CalendarDate, time: string): Date {
  return parseISO(`${date}T${time}`);
}

export function createEmptyValues(id: string): HuntFormValues {
  return {
    recordKind: 'hunt',
    id,
    title: '',
    kind: 'driven',
    date: null,
    time: '09:00',
    organiser: '',
    organiserContact: '',
    meetingText: '',
    meetingLat: null,
    meetingLng: null,
    species: [],
    rules: '',
    groundId: null,
    ...NO_STAND,
  };
}

export function toFormValues({startsAt, ...fields}: Hunt): HuntFormValues {
  return {
    ...fields,
    date: toCalendarDate(startsAt),
    time: toTimeValue(startsAt),
  };
}

/** `values` must have passed the schema of `createHuntSchema`. */
export function toHuntDraft({
  date,
  time,
  ...fields
}: HuntFormValues): Draft<Hunt> {
  return {
    ...fields,
    startsAt: toInstant(date!, time).getTime(),
    title: fields.title.trim(),
    organiser: fields.organiser.trim(),
    organiserContact: fields.organiserContact.trim(),
    meetingText: fields.meetingText.trim(),
    rules: fields.rules.trim(),
  };
}
