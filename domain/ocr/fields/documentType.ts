import type {DocumentType} from '../../documents/document';
import type {Block, Page} from '../page/page';
import {createPhraseFinder} from '../page/phrases';
import {countWords, foldText} from '../page/words';
import {
  INTERREGIONAL_TERMS,
  TYPE_HINTS,
  TYPE_TITLES,
} from '../vocabulary/documentTypes';

export const findTitles = createPhraseFinder(TYPE_TITLES);
const findHints = createPhraseFinder(TYPE_HINTS, {isExact: true});
const findInterregionalTerms = createPhraseFinder(INTERREGIONAL_TERMS);

const FIRST_HEADING_SCORE = 10;
const HEADING_SCORE = 5;
const MENTION_SCORE = 2;
const MAX_HINT_SCORE = 4;
const MIN_SCORE = 2;
const MAX_HEADING_WORD_COUNT = 10;
/** With less text than this, an unmatched document is unknown, not "other". */
const MIN_OTHER_BLOCK_COUNT = 5;
const NON_HEADING =
  /^(?:servicio|seccion|negociado|unidad|oficina|incluye|debe|requiere)\b/;

function isHeading({text}: Block): boolean {
  return (
    countWords(text) <= MAX_HEADING_WORD_COUNT &&
    !NON_HEADING.test(foldText(text))
  );
}

function scoreTypes(blocks: Block[]): Map<DocumentType, number> {
  const scores = new Map<DocumentType, number>();
  let headingScore = FIRST_HEADING_SCORE;
  for (const block of blocks) {
    findTitles(block.text).forEach(({kind}, index) => {
      const isTitle = index === 0 && isHeading(block);
      const score = isTitle ? headingScore : MENTION_SCORE;
      scores.set(kind, Math.max(score, scores.get(kind) ?? 0));
      headingScore = isTitle ? HEADING_SCORE : headingScore;
    });
  }
  const hints = blocks.flatMap(block => findHints(block.text));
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
  if (best && best[1] >= MIN_SCORE) {
    return best[0];
  }
  const textBlocks = blocks.filter(block => /[a-z]{4}/i.test(block.text));
  return textBlocks.length >= MIN_OTHER_BLOCK_COUNT ? 'other' : null;
}

/** Only a heading counts: a regional licence may mention the other in a note. */
export function isInterregionalLicence(pages: Page[]): boolean {
  return pages
    .flat()
    .filter(isHeading)
    .flatMap(block => findInterregionalTerms(block.text))
    .some(term => term.kind === 'interregional');
}
