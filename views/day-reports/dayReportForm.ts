import {array, object, string} from 'yup';
import {createTextSchema} from '../../components/forms/createTextSchema';
import type {DayReport} from '../../domain/hunts/dayReport';
import {normalizeName} from '../../domain/normalizeName';
import type {PhotoDraft} from '../../domain/photos/photo';
import type {Draft} from '../../domain/records';
import {intl} from '../../i18n/intl';
import {messages} from './messages';

const MAX_TAKE_COUNT = 999;

export interface TakeValues {
  species: string;
  /** As typed, so it may be empty or not a number. */
  count: string;
  tagNumber: string;
}

interface DayReportFormValues {
  takes: TakeValues[];
  weather: string;
  notes: string;
  photos: PhotoDraft[];
}

export const EMPTY_VALUES: DayReportFormValues = {
  takes: [],
  weather: '',
  notes: '',
  photos: [],
};

/** Zero for text that is not a whole number. */
export function parseCount(text: string | undefined): number {
  return /^\s*\d+\s*$/.test(text ?? '') ? Number(text) : 0;
}

export const dayReportSchema = object({
  takes: array(
    object({
      count: string().test(
        'count',
        intl.formatMessage(messages.invalidCount, {max: MAX_TAKE_COUNT}),
        text => parseCount(text) >= 1 && parseCount(text) <= MAX_TAKE_COUNT,
      ),
      tagNumber: createTextSchema(40),
    }),
  ),
  weather: createTextSchema(100),
  notes: createTextSchema(10_000),
});

export function changeCount(take: TakeValues, difference: number): TakeValues {
  const count = Math.min(parseCount(take.count) + difference, MAX_TAKE_COUNT);
  return {...take, count: String(count)};
}

/** A precinto belongs to one animal, so a row that has one is never increased. */
export function addTake(takes: TakeValues[], species: string): TakeValues[] {
  const untagged = takes.find(
    take =>
      take.tagNumber.trim() === '' &&
      normalizeName(take.species) === normalizeName(species),
  );
  return untagged
    ? takes.map(take => (take === untagged ? changeCount(take, 1) : take))
    : [...takes, {species, count: '1', tagNumber: ''}];
}

export function toFormValues(report: DayReport): DayReportFormValues {
  return {
    takes: report.takes.map(({species, count, tagNumber}) => ({
      species,
      count: String(count),
      tagNumber: tagNumber ?? '',
    })),
    weather: report.weather ?? '',
    notes: report.notes,
    photos: report.photos,
  };
}

export function toDayReportDraft(
  {takes, weather, notes, photos}: DayReportFormValues,
  ids: Pick<DayReport, 'id' | 'huntId'>,
): Draft<DayReport> {
  return {
    recordKind: 'dayReport',
    ...ids,
    takes: takes.map(({species, count, tagNumber}) => ({
      species,
      count: parseCount(count),
      tagNumber: tagNumber.trim() || null,
    })),
    weather: weather.trim() || null,
    notes: notes.trim(),
    photos,
  };
}
