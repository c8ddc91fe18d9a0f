import type {Draft} from '../records';
import type {Document} from './document';

/** The dates go together, so that an expiry date never precedes its issue date. */
const FIELD_GROUPS: (keyof Draft<Document>)[][] = [
  ['type'],
  ['title'],
  ['holderName'],
  ['number'],
  ['authority'],
  ['issueDate', 'expiryDate'],
  ['region'],
  ['notes'],
  ['photos'],
];

interface Versions {
  /** What the form opened with. */
  original: Document;
  /** What is stored now, which sync may have changed since. */
  current: Document;
  /** It holds the `photos` array of `original` unless the photos changed. */
  edited: Draft<Document>;
}

/** Takes the fields that the user changed from `edited`, and the rest from `current`. */
export function mergeEdits({
  original,
  current,
  edited,
}: Versions): Draft<Document> {
  const uneditedFields = FIELD_GROUPS.filter(fields =>
    fields.every(field => edited[field] === original[field]),
  ).flat();
  return {
    ...edited,
    ...Object.fromEntries(uneditedFields.map(field => [field, current[field]])),
  };
}
