import type {CalendarDate} from '../calendarDate';
import {type Document, DOCUMENT_TYPES} from './document';
import {isValidOn} from './status';

const titleCollator = new Intl.Collator('es');

/** For ids, codes and dates. `localeCompare` is slow on Hermes. */
export function compareCodes(
  first: string | null,
  second: string | null,
): number {
  if (first === second) {
    return 0;
  }
  return (first ?? '') < (second ?? '') ? -1 : 1;
}

/** By type; within a type, the documents that are valid today come first. */
export function sortDocuments(
  documents: Document[],
  today: CalendarDate,
): Document[] {
  return [...documents].sort(
    (first, second) =>
      DOCUMENT_TYPES.indexOf(first.type) -
        DOCUMENT_TYPES.indexOf(second.type) ||
      Number(isValidOn(second, today)) - Number(isValidOn(first, today)) ||
      titleCollator.compare(first.title, second.title) ||
      compareCodes(first.region, second.region) ||
      compareCodes(first.id, second.id),
  );
}
