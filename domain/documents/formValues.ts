import type {CalendarDate} from '../calendarDate';
import type {PhotoDraft} from '../photos/photo';
import type {Draft} from '../records';
import type {DocumentRegion} from '../regions';
import type {Document, DocumentType} from './document';

export const MAX_DOCUMENT_PHOTOS = 6;

export const MAX_TEXT_LENGTHS = {
  title: 60,
  holderName: 120,
  number: 40,
  authority: 160,
  notes: 2000,
};

/** The fields that the app may fill in. */
export interface SuggestibleFields {
  type: DocumentType | null;
  holderName: string;
  number: string;
  authority: string;
  issueDate: CalendarDate | null;
  /** Null means unknown. Only a permanent document is saved without it. */
  expiryDate: CalendarDate | null;
  region: DocumentRegion | null;
}

export interface Suggestions extends Partial<SuggestibleFields> {
  /** The photo says that the document never expires. */
  isPermanent?: boolean;
}

export interface DocumentFormValues extends SuggestibleFields {
  title: string;
  notes: string;
  /** The user's setting of "No caduca". Null leaves it to `isPermanent`. */
  permanenceOverride: boolean | null;
  /** The values that the app filled in, rather than the user. */
  suggestions: Suggestions;
}

export const EMPTY_FORM_VALUES: DocumentFormValues = {
  type: null,
  title: '',
  holderName: '',
  number: '',
  authority: '',
  issueDate: null,
  expiryDate: null,
  permanenceOverride: null,
  region: null,
  notes: '',
  suggestions: {},
};

function isPermanentType(type: DocumentType | null | undefined): boolean {
  return type === 'weaponGuide' || type === 'hunterExam';
}

export function toFormValues(document: Document): DocumentFormValues {
  const {type, expiryDate} = document;
  return {
    type,
    title: document.title,
    holderName: document.holderName,
    number: document.number,
    authority: document.authority,
    issueDate: document.issueDate,
    expiryDate,
    permanenceOverride:
      expiryDate === null && !isPermanentType(type) ? true : null,
    region: document.region,
    notes: document.notes,
    suggestions: {},
  };
}

/** Starts without dates, and marks the fields that a renewal may change. */
export function toRenewalValues(document: Document): DocumentFormValues {
  const {number, authority, region} = document;
  return {
    ...toFormValues(document),
    issueDate: null,
    expiryDate: null,
    permanenceOverride: null,
    suggestions: {number, authority, region},
  };
}

/** True while the field holds a suggestion that the user has not changed. */
export function needsReview(
  values: DocumentFormValues,
  field: keyof SuggestibleFields,
): boolean {
  return Boolean(values[field]) && values[field] === values.suggestions[field];
}

/** True while "No caduca" is on only because the photo says so. */
export function needsPermanenceReview({
  type,
  expiryDate,
  permanenceOverride,
  suggestions,
}: DocumentFormValues): boolean {
  const wasMisreadAsPermanentType =
    isPermanentType(suggestions.type) && !isPermanentType(type);
  return (
    suggestions.isPermanent === true &&
    permanenceOverride === null &&
    expiryDate === null &&
    !wasMisreadAsPermanentType
  );
}

/** The state of "No caduca": the user's setting, the photo's, or the type's preset. */
export function isPermanent(values: DocumentFormValues): boolean {
  const {type, expiryDate, permanenceOverride, suggestions} = values;
  if (permanenceOverride !== null) {
    return permanenceOverride;
  }
  if (!isPermanentType(type)) {
    return needsPermanenceReview(values);
  }
  // A date that was read for another type would make a guía expire.
  const isMisreadDate =
    needsReview(values, 'expiryDate') && suggestions.type !== type;
  return expiryDate === null || isMisreadDate;
}

/** Throws unless `values` has a type, and an expiry date or is permanent. */
export function toDocumentDraft(
  id: string,
  values: DocumentFormValues,
  photos: PhotoDraft[],
): Draft<Document> {
  const {type, expiryDate} = values;
  if (type === null || (expiryDate === null && !isPermanent(values))) {
    throw new Error(
      `Incomplete values: type ${type}, expiryDate ${expiryDate}`,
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
    expiryDate: isPermanent(values) ? null : expiryDate,
    region: values.region,
    notes: values.notes.trim(),
    photos,
    ocrChecked: true,
  };
}
