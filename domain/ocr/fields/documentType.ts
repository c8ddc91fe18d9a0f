import type {DocumentType} from '../../documents/document';
import type {Block, Page} from '../page/page';
import {createPhraseFinder, createPhraseMatcher} from '../page/phrases';
import {splitWords} from '../page/words';
import {
  INTERREGIONAL_TERMS,
  NON_HEADING_WORDS,
  SUBJECT_LABELS,
  TYPE_HINTS,
  TYPE_LETTERHEADS,
  TYPE_TITLES,
} from '../vocabulary/documentTypes';

export const findTitles = createPhraseFinder(TYPE_TITLES);
const findLetterheadTerms = createPhraseFinder(TYPE_LETTERHEADS);
const findHints = createPhraseFinder(TYPE_HINTS, {isExact: true});
const findInterregionalTerms = createPhraseFinder(INTERREGIONAL_TERMS);
const hasSubjectLabel = createPhraseMatcher(SUBJECT_LABELS);
const nonHeadingWords = new Set(NON_HEADING_WORDS.join(' ').split(' '));

const FIRST_HEADING_SCORE = 10;
const HEADING_SCORE = 5;
const MENTION_SCORE = 2;
const LETTERHEAD_BLOCK_COUNT = 2;
const MAX_HINT_SCORE = 4;

const MAX_HEADING_WORD_COUNT = 10;
/** With less text than this, an unmatched document is unknown, not "other". */
const MIN_FULL_TEXT_BLOCK_COUNT = 5;

function isHeading({text}: Block): boolean {
  const words = splitWords(text);
  return (
    words.length <= MAX_HEADING_WORD_COUNT &&
    !nonHeadingWords.has(words[0]?.text)
  );
}

function scoreTypes(blocks: Block[]): Map<DocumentType, number> {
  const scores = new Map<DocumentType, number>();
  let headingScore = FIRST_HEADING_SCORE;
  for (const block of blocks) {
    findTitles(block.text).forEach(({kind, start}, index) => {
      const prefix = block.text.slice(0, start);
      const isOtherField = prefix.includes(':') && !hasSubjectLabel(prefix);
      const isTitle = index === 0 && isHeading(block) && !isOtherField;
      const score = isTitle ? headingScore : MENTION_SCORE;
      scores.set(kind, Math.max(score, scores.get(kind) ?? 0));
      headingScore = isTitle ? HEADING_SCORE : headingScore;
    });
  }
  const hints = blocks.flatMap(block => findHints(block.text));
  const letterhead = blocks
    .slice(0, LETTERHEAD_BLOCK_COUNT)
    .map(block => block.text);
  for (const {kind} of findLetterheadTerms(letterhead.join(' '))) {
    scores.set(kind, Math.max(MENTION_SCORE, scores.get(kind) ?? 0));
  }
  for (const type of new Set(hints.map(hint => hint.kind))) {
    const hintCount = hints.filter(hint => hint.kind === type).length;
    scores.set(
      type,
      (scores.get(type) ?? 0) + Math.min(hintCount, MAX_HINT_SCORE),
    );
  }
  return scores;
}

/** Documents mention one another, so the first heading outweighs the rest. */
export function extractDocumentType(pages: Page[]): DocumentType | null {
  const blocks = pages.flat();
  const [best] = [...scoreTypes(blocks)].sort((a, b) => b[1] - a[1]);
  const textBlocks = blocks.filter(block => /[a-z]{4}/i.test(block.text));
  const isFullText = textBlocks.length >= MIN_FULL_TEXT_BLOCK_COUNT;
  if (best && best[1] >= (isFullText ? MENTION_SCORE + 1 : MENTION_SCORE)) {
    return best[0];
  }
  return isFullText ? 'other' : null;
}

/** Only a heading counts: a regional licence may mention the other in a note. */
export function isInterregionalLicence(pages: Page[]): boolean {
  return pages
    .flat()
    .filter(isHeading)
    .flatMap(block => findInterregionalTerms(block.text))
    .some(term => term.kind === 'interregional');
}
