import type {CalendarDate} from '../calendarDate';
import type {Document} from './document';
import {compareCodes} from './order';
import {findRenewal} from './renewal';
import {type DocumentStatus, getDocumentStatus} from './status';

/** The statuses that Home counts. A document with no expiry counts as valid. */
export type StatusGroup = Exclude<DocumentStatus, 'noExpiry'>;

export function filterByStatusGroup(
  documents: Document[],
  group: StatusGroup,
  today: CalendarDate,
): Document[] {
  return documents.filter(document => {
    const status = getDocumentStatus(document, today);
    return (status === 'noExpiry' ? 'valid' : status) === group;
  });
}

/**
 * The document that needs attention first: the next to expire within 30 days,
 * or else the last one that expired, or else the next to expire. One whose
 * renewal is already saved needs none.
 */
export function getMostUrgentDocument(
  documents: Document[],
  today: CalendarDate,
): Document | undefined {
  const datedDocuments = documents
    .filter(
      document =>
        document.expiryDate !== null && !findRenewal(document, documents),
    )
    .sort((first, second) => compareCodes(first.expiryDate, second.expiryDate));
  return (
    filterByStatusGroup(datedDocuments, 'expiring', today).at(0) ??
    filterByStatusGroup(datedDocuments, 'expired', today).at(-1) ??
    datedDocuments.at(0)
  );
}
