import type {DocumentType} from '../../documents/document';
import {hasValidCheckLetter} from '../../documents/idNumber';
import {findDates} from '../page/dates';
import {isNumberLabel, type LabelKind} from '../page/labels';
import {findFirst, type Page} from '../page/page';
import {
  findOccurrences,
  getValueTexts,
  isFieldLabel,
  type LabelOccurrence,
} from '../page/values';
import {countWords} from '../page/words';
import {findTitles} from './documentType';
import {findPersonalNumber} from './personalNumber';

/** The labels of each type's own number, in order of precedence. */
const LABELS_BY_TYPE: Record<Exclude<DocumentType, 'idCard'>, LabelKind[]> = {
  licence: ['licenceNumber', 'number', 'cardNumber'],
  insurance: ['policyNumber', 'certificateNumber', 'number', 'memberNumber'],
  federation: [
    'federationNumber',
    'licenceNumber',
    'cardNumber',
    'memberNumber',
    'number',
  ],
  groundPermit: ['permitNumber', 'cardNumber', 'number', 'memberNumber'],
  weaponGuide: ['guideNumber', 'number'],
  weaponLicence: ['weaponLicenceNumber', 'licenceNumber', 'number'],
  hunterExam: ['certificateNumber', 'number'],
  other: ['number', 'licenceNumber', 'cardNumber', 'policyNumber'],
};

const MAX_NUMBER_LENGTH = 40;
const MIN_UNLABELLED_LENGTH = 6;
/** A code with an optional series ("E 0826153") or digit groups ("074 5582"). */
const LEADING_IDENTIFIER =
  /^[^A-Za-z\d]*((?:[A-Z]{1,3} )?(?:\d{2,4} (?=\d{2,}(?![,:\d])))*[A-Za-z\d]+(?:(?:[./-]| ?[/-] ?(?=[A-Z]{0,3}\d))[A-Za-z\d]+)*)/;
const YEAR_OR_SEASON =
  /^(?:[A-Z]{1,3} )?20([1-4]\d)(?: ?[/-] ?(?:20)?(\d\d))?$/;
/** The participle in "Licencia asignada:". */
const LABEL_ADJECTIVE = /^ [a-z]+[ai]d[oa]:/i;
/** A DNI from the previous column, merged into the same line. */
const LEADING_DNI = /^\d{8}[A-Z] (?=\S*\d{3})/;
const DETACHED_CHECK_LETTER = /^\W*\d{8} [A-Z]\b/;
const STATUTE_NUMBER = /^\d{1,3}\/(?:19|20)\d\d$/;

function maskDates(text: string): string {
  return findDates(text).reduceRight(
    (result, {start, end}) => `${result.slice(0, start)};#${result.slice(end)}`,
    text,
  );
}

/** Codes are printed in capitals, so a lowercase letter is a misread. */
function repairIdentifier(identifier: string): string {
  return identifier
    .replace(/(?<=\d)l|l(?=\d+\b)/g, '1')
    .replace(/l/g, 'I')
    .replace(/OO(?=\d)|(?<=\d)O+(?=\d)/g, zeros => '0'.repeat(zeros.length))
    .toUpperCase();
}

function isYearOrSeason(text: string): boolean {
  const [, first, second] = YEAR_OR_SEASON.exec(text) ?? [];
  return !!first && (!second || Number(second) === Number(first) + 1);
}

function parseIdentifier(text: string): string | null {
  const value = maskDates(text).replace(/^\W*(?:[29o] (?=\w{4})|es )/, '');
  const identifier = LEADING_IDENTIFIER.exec(value.split(';#')[0])?.[1] ?? '';
  const isIdentifier =
    /\d.*\d/.test(identifier) &&
    !/^(?:DNI|NI[EF]|CIF) |[a-z]{4}/.test(identifier) &&
    !/^(?:,\d|\s?(?:€|eur|años))/i.test(value.split(identifier)[1]) &&
    !isYearOrSeason(identifier) &&
    identifier.length <= MAX_NUMBER_LENGTH;
  if (!isIdentifier) {
    return null;
  }
  const personalNumber = findPersonalNumber(
    DETACHED_CHECK_LETTER.exec(value)?.[0] ?? '',
  );
  return personalNumber && hasValidCheckLetter(personalNumber)
    ? personalNumber
    : repairIdentifier(identifier);
}

function isPersonalNumber(identifier: string): boolean {
  return /^(?:[\d.]{8,10}|[XYZ]-?\d{7})-?[A-Z]$/.test(identifier);
}

/** "Nº" after an unknown noun numbers that noun, unless the noun is the title. */
function isOwnLabel(occurrence: LabelOccurrence): boolean {
  const {block, label} = occurrence;
  const prefix = block.text.slice(0, label.start);
  return (
    label.kind !== 'number' ||
    /^\W*$|\d\w?\W*$/.test(prefix) ||
    findTitles(prefix).length > 0 ||
    (isFieldLabel(occurrence) && block.isCaption)
  );
}

function readLabelledNumber(occurrence: LabelOccurrence): string | null {
  const isNoun = occurrence.label.kind !== 'number';
  const identifiers = getValueTexts(occurrence)
    .map(text => (isNoun ? text.replace(LABEL_ADJECTIVE, '') : text))
    .map(text => parseIdentifier(text.replace(LEADING_DNI, '')));
  // Some licences are numbered with the holder's DNI.
  return (
    identifiers.find(value => value && !isPersonalNumber(value)) ??
    identifiers[0] ??
    null
  );
}

/** Returns the longest code that follows "Nº", "número" or "licencia". */
function findNearbyNumber(pages: Page[]): string | null {
  const tokens = (['number', 'licenceNumber'] as const)
    .flatMap(kind => findOccurrences(pages, kind))
    .filter(isOwnLabel)
    .flatMap(occurrence => {
      const {block, label} = occurrence;
      const next = block.labels.find(
        other =>
          other.start >= label.end &&
          isNumberLabel(other) &&
          other.kind !== 'number',
      );
      const suffix = block.text.slice(label.end, next?.start).slice(0, 60);
      const isOpenLabel = label.start === 0 && !next && !/\d/.test(suffix);
      const wholeLabel = {...label, end: block.text.length};
      return isOpenLabel
        ? getValueTexts({...occurrence, label: wholeLabel}).map(
            text => parseIdentifier(text) ?? '',
          )
        : maskDates(suffix).match(/[A-Z\d][A-Z\d./-]*[A-Z\d]/gi) ?? [];
    })
    .filter(
      token =>
        token.length >= MIN_UNLABELLED_LENGTH &&
        parseIdentifier(token) !== null &&
        !isPersonalNumber(token) &&
        !STATUTE_NUMBER.test(token),
    );
  return tokens.sort((a, b) => b.length - a.length)[0] ?? null;
}

/** Reads a field that ends in "Nº" and has no other known noun: "Asiento nº". */
function findUnknownFieldNumber(pages: Page[]): string | null {
  return findFirst(findOccurrences(pages, 'number'), occurrence => {
    const {block, label} = occurrence;
    const isField =
      block.labels[0] === label &&
      countWords(block.text.slice(0, label.start)) <= 2;
    const number = isField ? readLabelledNumber(occurrence) : null;
    return number &&
      number.length >= MIN_UNLABELLED_LENGTH &&
      !isPersonalNumber(number)
      ? number
      : null;
  });
}

export function extractDocumentNumber(
  pages: Page[],
  type: DocumentType | null,
): string | null {
  const personalNumber = findPersonalNumber(
    pages.flatMap(page => page.map(block => block.text)).join('\n'),
  );
  if (type === 'idCard') {
    return personalNumber;
  }
  const findByLabel = (kind: LabelKind): string | null => {
    const number = findFirst(
      findOccurrences(pages, kind).filter(isOwnLabel),
      readLabelledNumber,
    );
    // A bare "Nº" before a short value may number a house or a list item.
    const isWeak =
      kind === 'number' && number && number.length < MIN_UNLABELLED_LENGTH;
    return (isWeak ? findNearbyNumber(pages) : null) ?? number;
  };
  const canUseReference = type === 'groundPermit' || type === 'hunterExam';
  return (
    findFirst(LABELS_BY_TYPE[type ?? 'other'], findByLabel) ??
    findNearbyNumber(pages) ??
    findUnknownFieldNumber(pages) ??
    (canUseReference ? findByLabel('referenceNumber') : null) ??
    (type === 'weaponLicence' || type === null ? personalNumber : null)
  );
}
