import type {DocumentType} from '../../documents/document';
import {findLabels, isNameLabel, type LabelKind} from '../page/labels';
import {findFirst, type Block, type Page} from '../page/page';
import {createPhraseFinder} from '../page/phrases';
import {findOccurrences, getValueTexts} from '../page/values';
import {countWords, foldText, type Span} from '../page/words';
import {AUTHORITY_TERMS} from '../vocabulary/authorities';
import {REGION_TERMS} from '../vocabulary/regions';
import {formatProperName} from './capitalization';
import {findTitles} from './documentType';

type AuthorityKind = keyof typeof AUTHORITY_TERMS;

export const findAuthorityTerms = createPhraseFinder(AUTHORITY_TERMS, {
  isExact: true,
});
export const findRegionTerms = createPhraseFinder(REGION_TERMS, {
  isExact: true,
});

/** The bodies that issue each type, in order of precedence. */
const KINDS_BY_TYPE: Record<DocumentType, AuthorityKind[]> = {
  licence: ['government', 'basqueGovernment', 'department'],
  insurance: ['insurer'],
  federation: ['federation', 'basqueFederation', 'nationalFederation'],
  groundPermit: [
    'groundHolder',
    'government',
    'basqueGovernment',
    'department',
  ],
  weaponGuide: ['civilGuard', 'ministry'],
  weaponLicence: ['civilGuard', 'ministry'],
  hunterExam: ['government', 'basqueGovernment', 'department', 'federation'],
  idCard: ['police'],
  other: ['government', 'federation', 'insurer', 'civilGuard'],
};
/** These issuers have arbitrary names, which they print as a letterhead. */
const LETTERHEAD_TYPES: (DocumentType | null)[] = ['insurance', 'groundPermit'];

const MAX_NAME_WORD_COUNT = 9;
const LETTERHEAD_BLOCK_COUNT = 3;
const STREET_ADDRESS = /^(?:c\/|calle|avda|avenida|plaza|pza)/;
const NAME_WORD = "[A-ZÀ-Ý][A-Za-zÀ-ÿ.'’-]*";
const NAME_LINK =
  "(?:,? (?=S\\.)| (?:(?:de|del|la|las|les|los|y|i|e|da|do) )*(?:d['’])?)";
const PROPER_NAME = new RegExp(
  `${NAME_WORD}(?:${NAME_LINK}${NAME_WORD})*`,
  'g',
);

function cleanName(text: string): string | null {
  const [name] = text
    .replace(/^[^A-Za-zÀ-ÿ]+/, '')
    .replace(/ ¡ /g, ' i ')
    .replace(/(, S\.[AL]\.(?:U\.)?) (?!de ).*/, '$1')
    .split(/ [·|•] |\W+(?:C\.?I\.?F|N\.?I\.?F|Tel)\b/);
  const trimmed = name.replace(/[\s,;:/-]+$|(?<=[a-z]{2})\.$/, '');
  return /[A-Za-z]{3}/.test(trimmed) ? formatProperName(trimmed) : null;
}

/** Returns the whole of a short line, or the proper name within a sentence. */
function readName({text}: Block, term: Span): string | null {
  const isNameOnly =
    countWords(text) <= MAX_NAME_WORD_COUNT &&
    !/[:\d]/.test(text) &&
    findTitles(text).length === 0 &&
    (text.match(/ [a-z]{4,}/g) ?? []).length <= 3;
  if (isNameOnly) {
    return cleanName(text);
  }
  const title = findTitles(text).find(({start}) => start >= term.end);
  const name = [...text.slice(0, title?.start).matchAll(PROPER_NAME)].find(
    match =>
      match.index <= term.start && term.end <= match.index + match[0].length,
  )?.[0];
  return name?.includes(' ') ? cleanName(name) : null;
}

function findByTerm(blocks: Block[], kind: AuthorityKind): string | null {
  return findFirst(blocks, block => {
    const term = findAuthorityTerms(block.text).find(
      candidate => candidate.kind === kind,
    );
    const isOtherField =
      block.isCaption ||
      STREET_ADDRESS.test(foldText(block.text)) ||
      (block.labels[0]?.start === 0 &&
        isNameLabel(block.labels[0]) &&
        /:/.test(block.text));
    return term && !isOtherField ? readName(block, term) : null;
  });
}

function findByLabel(pages: Page[], kind: LabelKind): string | null {
  const fields = findOccurrences(pages, kind).filter(
    ({block, label}) =>
      block.isCaption ||
      /^ ?:/.test(block.text.slice(label.end)) ||
      /por$/i.test(block.text.slice(label.start, label.end)),
  );
  return findFirst(fields.flatMap(getValueTexts), text => {
    const nextField = findLabels(text).find(
      label =>
        text[label.end] === ':' || label.end - label.start === text.length,
    );
    const value = text.slice(0, nextField?.start);
    return /\d{3}/.test(value)
      ? null
      : cleanName(value.replace(/^ (?:el|la) /, ''));
  });
}

function findLetterhead([first]: Block[]): string | null {
  const isLetterhead =
    first &&
    !first.isCaption &&
    !/:|\d{3}/.test(first.text) &&
    /[A-Za-z]{4}/.test(first.text) &&
    countWords(first.text) <= MAX_NAME_WORD_COUNT &&
    findTitles(first.text).length === 0 &&
    findAuthorityTerms(first.text).every(term => term.kind !== 'unrelated');
  return isLetterhead ? cleanName(first.text) : null;
}

/** A government's logo may print only the name of its region. */
function findRegionLetterhead(blocks: Block[]): string | null {
  const letterhead = findLetterhead(blocks) ?? '';
  const [term] = findRegionTerms(letterhead);
  return term?.start === 0 && term.end === letterhead.length
    ? letterhead
    : null;
}

export function extractAuthority(
  pages: Page[],
  type: DocumentType | null,
): string | null {
  const blocks = pages.flat();
  const findIn = (scope: Block[]): string | null =>
    findFirst(KINDS_BY_TYPE[type ?? 'other'], kind => findByTerm(scope, kind));
  const hasInsurerField = type === 'insurance' || type === null;
  return (
    (hasInsurerField ? findByLabel(pages, 'insurer') : null) ??
    findByLabel(pages, 'authority') ??
    (LETTERHEAD_TYPES.includes(type)
      ? findIn(blocks.slice(0, LETTERHEAD_BLOCK_COUNT)) ??
        findByLabel(pages, 'groundHolder') ??
        findLetterhead(blocks)
      : null) ??
    findIn(blocks) ??
    (type === 'licence' ? findRegionLetterhead(blocks) : null)
  );
}
