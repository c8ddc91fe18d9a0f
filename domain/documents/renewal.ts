import type {CalendarDate} from '../calendarDate';
import type {Document} from './document';
import {getDocumentStatus} from './status';

type Validity = Pick<Document, 'issueDate' | 'expiryDate'>;

export function startsAfter(
  {issueDate}: Validity,
  date: CalendarDate,
): boolean {
  return issueDate !== null && issueDate > date;
}

/** True when replacing `current` would leave the hunter with nothing valid to show. */
export function mustKeepBoth(
  current: Validity,
  renewal: Validity,
  today: CalendarDate,
): boolean {
  return (
    startsAfter(renewal, today) &&
    getDocumentStatus(current, today) !== 'expired'
  );
}

/** Finds the renewal that was saved beside `current` instead of replacing it. */
export function findRenewal(
  current: Document,
  documents: Document[],
): Document | undefined {
  return documents.find(
    ({type, title, region, holderName, expiryDate}) =>
      type === current.type &&
      title === current.title &&
      region === current.region &&
      holderName === current.holderName &&
      expiryDate !== null &&
      current.expiryDate !== null &&
      expiryDate > current.expiryDate,
  );
}
