import {
  DATE_LABELS,
  NAME_LABELS,
  NUMBER_LABELS,
  TEXT_LABELS,
} from '../vocabulary/labels';
import {createPhraseFinder, type Phrase} from './phrases';
import {countWords} from './words';

const LABELS = {
  ...DATE_LABELS,
  ...NAME_LABELS,
  ...NUMBER_LABELS,
  ...TEXT_LABELS,
};

export type LabelKind = keyof typeof LABELS;
export type Label = Phrase<LabelKind>;

const MIN_HEADER_LABEL_SHARE = 0.75;
/** In LIC-004417 or EXP-CZ-118, the abbreviation is part of the number. */
const CODE_WITH_PREFIX = /^(?:LIC|EXP|REF)-(?:[A-Z]+-)?\d/;

const findLabelPhrases = createPhraseFinder<LabelKind>(LABELS);

/** Adjacent labels that read as one: first kind, second kind, resulting kind. */
const COMPOUNDS: [LabelKind, LabelKind, LabelKind][] = [
  ['validity', 'until', 'expiry'],
  ['validity', 'expiry', 'expiry'],
  ['expiry', 'validity', 'expiry'],
  ['validity', 'from', 'start'],
  ['start', 'from', 'start'],
  ['start', 'validity', 'start'],
  ['grantee', 'givenName', 'grantee'],
  ['givenName', 'hunter', 'hunter'],
  ['givenName', 'holder', 'holder'],
  ['fullName', 'hunter', 'hunter'],
  ['fullName', 'holder', 'holder'],
  ['invertedName', 'holder', 'invertedName'],
  ['invertedName', 'hunter', 'invertedName'],
  ['policyholder', 'hunter', 'hunter'],
  ['hunter', 'number', 'memberNumber'],
  ['number', 'hunter', 'memberNumber'],
];

export function isDateLabel(label: Label): boolean {
  return label.kind in DATE_LABELS;
}

export function isNameLabel(label: Label): boolean {
  return label.kind in NAME_LABELS;
}

export function isNumberLabel(label: Label): boolean {
  return label.kind in NUMBER_LABELS;
}

function getCompoundKind(
  first: Label,
  second: Label,
  text: string,
): LabelKind | undefined {
  const separator = text.slice(first.end, second.start);
  const isGenitive = /\bd/i.test(separator);
  // After a colon comes the value, as in "Compañía: Aseguradora del Sur".
  if (separator.includes(':') && !isDateLabel(first) && !isNumberLabel(first)) {
    return undefined;
  }
  if (
    first.kind === second.kind ||
    (first.kind === 'date' && isDateLabel(second)) ||
    (first.kind === 'number' && isNumberLabel(second))
  ) {
    return second.kind;
  }
  // The field "Titular de la licencia" holds a name; in prose a number follows.
  const endsField = /^ ?(?::|$)/.test(text.slice(second.end));
  if (
    first.kind === 'holder' &&
    isGenitive &&
    isNumberLabel(second) &&
    second.kind !== 'otherNumber' &&
    endsField
  ) {
    return 'hunter';
  }
  // "Caducidad de la licencia" and "Licencia nº" keep their first meaning.
  if (isDateLabel(first) && isGenitive && isNumberLabel(second)) {
    return first.kind;
  }
  if (second.kind === 'number' && isNumberLabel(first)) {
    return first.kind;
  }
  return COMPOUNDS.find(
    ([firstKind, secondKind]) =>
      firstKind === first.kind && secondKind === second.kind,
  )?.[2];
}

/** Finds the labels of `text`. A compound or bilingual label counts as one. */
export function findLabels(text: string): Label[] {
  // Right to left, so that "Nº" joins the noun after it before the one before.
  return findLabelPhrases(text)
    .filter(label => !CODE_WITH_PREFIX.test(text.slice(label.start)))
    .reduceRight<Label[]>((labels, label) => {
      const next: Label | undefined = labels[0];
      const separator = text.slice(label.end, next?.start);
      const isAdjacent = next && countWords(separator) === 0;
      const kind = isAdjacent && getCompoundKind(label, next, text);
      return kind
        ? [{kind, start: label.start, end: next.end}, ...labels.slice(1)]
        : [label, ...labels];
    }, []);
}

/** True when `text` holds labels and no value. A header row may have unknown labels. */
export function isCaptionText(text: string, labels: Label[]): boolean {
  const labelWordCount = labels.reduce(
    (sum, label) => sum + countWords(text.slice(label.start, label.end)),
    0,
  );
  const isHeaderRow = labels.length > 2 && !/\d\d|[:,]/.test(text);
  const minLabelShare = isHeaderRow ? MIN_HEADER_LABEL_SHARE : 1;
  return (
    labels.length > 0 && labelWordCount >= minLabelShare * countWords(text)
  );
}
