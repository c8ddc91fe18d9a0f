import type {CalendarDate} from '../calendarDate';
import {type Document, DOCUMENT_TYPES} from './document';
import {isValidOn} from './status';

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
      first.title.localeCompare(second.title) ||
      (first.region ?? '').localeCompare(second.region ?? '') ||
      first.id.localeCompare(second.id),
  );
}
