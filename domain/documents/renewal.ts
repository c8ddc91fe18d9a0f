import {type CalendarDate, countDaysBetween} from '../calendarDate';
import type {Document} from './document';
import {getDocumentStatus} from './status';

/** A term that starts further from the previous one is a separate document. */
const MAX_RENEWAL_GAP_DAYS = 31;

type Validity = Pick<Document, 'issueDate' | 'expiryDate'>;

/** True when replacing `current` would leave the hunter with nothing valid to show. */
export function mustKeepBoth(
  current: Validity,
  renewal: Validity,
  today: CalendarDate,
): boolean {
  return (
    renewal.issueDate !== null &&
    renewal.issueDate > today &&
    getDocumentStatus(current, today) !== 'expired'
  );
}

function isNextTerm(current: Validity, other: Validity): boolean {
  return (
    current.expiryDate !== null &&
    other.issueDate !== null &&
    other.expiryDate !== null &&
    other.expiryDate > current.expiryDate &&
    Math.abs(countDaysBetween(current.expiryDate, other.issueDate)) <=
      MAX_RENEWAL_GAP_DAYS
  );
}

/** Finds the renewal that was saved beside `current` instead of replacing it. */
export function findRenewal(
  current: Document,
  documents: Document[],
): Document | undefined {
  return documents.find(
    other =>
      other.type === current.type &&
      other.title === current.title &&
      other.region === current.region &&
      other.holderName === current.holderName &&
      isNextTerm(current, other),
  );
}
