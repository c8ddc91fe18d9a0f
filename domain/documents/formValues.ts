import type {CalendarDate} from '../calendarDate';
import type {ParsedDocument} from '../ocr/parseDocumentPages';
import type {PhotoDraft} from '../photos/photo';
import type {Draft} from '../records';
import {type DocumentRegion, INTERREGIONAL} from '../regions';
import type {Document, DocumentType} from './document';

export const MAX_DOCUMENT_PHOTOS = 6;

export const MAX_TEXT_LENGTHS = {
  title: 60,
  holderName: 120,
  number: 40,
  authority: 160,
  notes: 2000,
};

const PERMANENT_TYPES: (DocumentType | null)[] = ['weaponGuide', 'hunterExam'];

const RECOGNIZED_FIELDS = [
  'type',
  'holderName',
  'number',
  'authority',
  'issueDate',
  'expiryDate',
  'region',
] as const;

export type RecognizedField = (typeof RECOGNIZED_FIELDS)[number];

interface FormFields {
  type: DocumentType | null;
  title: string;
  holderName: string;
  number: string;
  authority: string;
  issueDate: CalendarDate | null;
  /** Null means unknown. Only `isPermanent` saves a document without it. */
  expiryDate: CalendarDate | null;
  isPermanent: boolean;
  region: DocumentRegion | null;
  notes: string;
}

export interface DocumentFormValues extends FormFields {
  /** The values that the app filled in, rather than the user. */
  suggestions: Partial<FormFields>;
}

export const EMPTY_FORM_VALUES: DocumentFormValues = {
  type: null,
  title: '',
  holderName: '',
  number: '',
  authority: '',
  issueDate: null,
  expiryDate: null,
  isPermanent: false,
  region: null,
  notes: '',
  suggestions: {},
};

export function toFormValues(document: Document): DocumentFormValues {
  return {
    type: document.type,
    title: document.title,
    holderName: document.holderName,
    number: document.number,
    authority: document.authority,
    issueDate: document.issueDate,
    expiryDate: document.expiryDate,
    isPermanent: document.expiryDate === null,
    region: document.region,
    notes: document.notes,
    suggestions: {},
  };
}

/** Starts without dates, and marks the fields that a renewal may change. */
export function toRenewalValues(document: Document): DocumentFormValues {
  const {type, number, authority, region} = document;
  return {
    ...toFormValues(document),
    issueDate: null,
    expiryDate: null,
    isPermanent: PERMANENT_TYPES.includes(type),
    suggestions: {number, authority, region},
  };
}

/** True while the field holds a suggestion that the user has not changed. */
export function needsReview(
  values: DocumentFormValues,
  field: keyof FormFields,
): boolean {
  return Boolean(values[field]) && values[field] === values.suggestions[field];
}

/** Also presets `isPermanent`, or withdraws the previous type's preset. */
export function changeType(
  values: DocumentFormValues,
  type: DocumentType | null,
): DocumentFormValues {
  const isPermanentType = PERMANENT_TYPES.includes(type);
  const isPermanent =
    isPermanentType === PERMANENT_TYPES.includes(values.type)
      ? values.isPermanent
      : isPermanentType && values.expiryDate === null;
  return {...values, type, isPermanent};
}

export function hasRecognizedFields(parsed: ParsedDocument): boolean {
  return RECOGNIZED_FIELDS.some(field => parsed[field] !== null);
}

/** Fills the fields that are empty or still unreviewed, and marks them. */
export function applyRecognizedFields(
  values: DocumentFormValues,
  parsed: ParsedDocument,
  today: CalendarDate,
): DocumentFormValues {
  const {startDate, issueDate} = parsed;
  const recognized = {
    ...parsed,
    // A document counts as valid from `issueDate`, so a future start replaces it.
    issueDate: startDate && startDate > today ? startDate : issueDate,
    region: parsed.isInterregional ? INTERREGIONAL : parsed.region,
  };
  const suggestions: Partial<FormFields> = Object.fromEntries(
    RECOGNIZED_FIELDS.filter(
      field =>
        recognized[field] !== null &&
        (!values[field] || needsReview(values, field)),
    ).map(field => [field, recognized[field]]),
  );
  if (suggestions.expiryDate) {
    suggestions.isPermanent = false;
  } else if (parsed.isPermanent && values.expiryDate === null) {
    suggestions.isPermanent = true;
  }
  return {
    ...changeType(values, suggestions.type ?? values.type),
    ...suggestions,
    suggestions: {...values.suggestions, ...suggestions},
  };
}

/** Throws unless `values` has a type, and an expiry date or `isPermanent`. */
export function toDocumentDraft(
  id: string,
  values: DocumentFormValues,
  photos: PhotoDraft[],
): Draft<Document> {
  const {type, expiryDate, isPermanent} = values;
  if (type === null || (expiryDate === null && !isPermanent)) {
    throw new Error(
      `Incomplete values: type ${type}, expiryDate ${expiryDate}, isPermanent ${isPermanent}`,
    );
  }
  return {
    recordKind: 'document',
    id,
    type,
    title: values.title.trim(),
    holderName: values.holderName.trim(),
    number: values.number.trim(),
    authority: values.authority.trim(),
    issueDate: values.issueDate,
    expiryDate: isPermanent ? null : expiryDate,
    region: values.region,
    notes: values.notes.trim(),
    photos,
    ocrChecked: true,
  };
}
