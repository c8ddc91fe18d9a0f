import type {CalendarDate} from '../calendarDate';
import type {ParsedDocument} from '../ocr/parseDocumentPages';
import {INTERREGIONAL} from '../regions';
import {
  type DocumentFormValues,
  EMPTY_FORM_VALUES,
  type SuggestibleFields,
  type Suggestions,
} from './formValues';

const SUGGESTIBLE_FIELDS: (keyof SuggestibleFields)[] = [
  'type',
  'holderName',
  'number',
  'authority',
  'issueDate',
  'expiryDate',
  'region',
];

/** Has a key only for what recognition found. */
export function toSuggestions(
  parsed: ParsedDocument,
  today: CalendarDate,
): Suggestions {
  const {startDate, issueDate} = parsed;
  const fields = {
    ...parsed,
    // A document counts as valid from `issueDate`, so a future start replaces it.
    issueDate: startDate && startDate > today ? startDate : issueDate,
    region: parsed.isInterregional ? INTERREGIONAL : parsed.region,
  };
  return Object.fromEntries(
    [...SUGGESTIBLE_FIELDS, 'isPermanent' as const]
      .filter(field => fields[field])
      .map(field => [field, fields[field]]),
  );
}

function isEditedByUser(
  values: DocumentFormValues,
  field: keyof SuggestibleFields,
): boolean {
  return (
    values[field] !== (values.suggestions[field] ?? EMPTY_FORM_VALUES[field])
  );
}

/**
 * Replaces the earlier suggestions, which may come from a photo that is gone.
 * A field that the user has filled, changed or cleared stays as it is.
 */
export function applySuggestions(
  values: DocumentFormValues,
  suggestions: Suggestions,
): DocumentFormValues {
  let result: DocumentFormValues = {
    ...values,
    suggestions: {...values.suggestions, isPermanent: suggestions.isPermanent},
  };
  for (const field of SUGGESTIBLE_FIELDS) {
    if (!isEditedByUser(values, field)) {
      result = {
        ...result,
        [field]: suggestions[field] ?? EMPTY_FORM_VALUES[field],
        suggestions: {...result.suggestions, [field]: suggestions[field]},
      };
    }
  }
  return result;
}
