import type {CalendarDate} from '../calendarDate';
import type {Document, DocumentType} from '../documents/document';
import {isValidOn} from '../documents/status';
import {
  INTERREGIONAL,
  INTERREGIONAL_SIGNATORIES,
  type RegionCode,
} from '../regions';

const CHECKED_TYPES: DocumentType[] = [
  'licence',
  'insurance',
  'weaponLicence',
  'groundPermit',
  'idCard',
];

export type DocumentWarning =
  | {cause: 'expired' | 'notYetValid'; document: Document; date: CalendarDate}
  | {cause: 'regionMissing'; document: Document; region: RegionCode}
  | {cause: 'regionNotCovered'; region: RegionCode; hasInterregional: boolean};

/**
 * Null when `documents` is empty or one is valid on `huntDate`. Otherwise it
 * names the next to come into force, or else the last to expire.
 */
function getValidityWarning(
  documents: Document[],
  huntDate: CalendarDate,
): DocumentWarning | null {
  if (documents.some(document => isValidOn(document, huntDate))) {
    return null;
  }
  let next: {document: Document; date: CalendarDate} | undefined;
  let last: typeof next;
  for (const document of documents) {
    const {issueDate, expiryDate} = document;
    if (issueDate && issueDate > huntDate) {
      if (!next || issueDate < next.date) {
        next = {document, date: issueDate};
      }
    } else if (expiryDate && (!last || expiryDate > last.date)) {
      last = {document, date: expiryDate};
    }
  }
  if (next) {
    return {cause: 'notYetValid', ...next};
  }
  return last ? {cause: 'expired', ...last} : null;
}

function coversRegion(licence: Document, region: RegionCode): boolean {
  return (
    licence.region === region ||
    (licence.region === INTERREGIONAL &&
      INTERREGIONAL_SIGNATORIES.includes(region))
  );
}

function getLicenceWarning(
  licences: Document[],
  huntDate: CalendarDate,
  region: RegionCode,
): DocumentWarning | null {
  const covering = licences.filter(licence => coversRegion(licence, region));
  if (covering.some(licence => isValidOn(licence, huntDate))) {
    return null;
  }
  const regionless = licences.filter(licence => licence.region === null);
  const document = regionless.find(licence => isValidOn(licence, huntDate));
  if (document) {
    return {cause: 'regionMissing', document, region};
  }
  return (
    getValidityWarning(covering, huntDate) ??
    getValidityWarning(regionless, huntDate) ?? {
      cause: 'regionNotCovered',
      region,
      hasInterregional: licences.some(
        licence => licence.region === INTERREGIONAL,
      ),
    }
  );
}

/**
 * At most one warning for each type that the hunter holds. An empty result
 * does not mean that the hunter has every document that the law requires.
 */
export function getDocumentWarnings(
  documents: Document[],
  huntDate: CalendarDate,
  groundRegion: RegionCode | null,
): DocumentWarning[] {
  return CHECKED_TYPES.flatMap(type => {
    const held = documents.filter(document => document.type === type);
    const warning =
      type === 'licence' && groundRegion && held.length > 0
        ? getLicenceWarning(held, huntDate, groundRegion)
        : getValidityWarning(held, huntDate);
    return warning ?? [];
  });
}
