import type {DocumentType} from '../../documents/document';
import {findFirst, getRowNeighbor, type Block, type Page} from '../page/page';
import {createPhraseFinder} from '../page/phrases';
import {countWords, type Span} from '../page/words';
import {
  DATE_SUBJECTS,
  OWN_SUBJECTS,
  type DateSubject,
} from '../vocabulary/dateSubjects';

const findSubjects = createPhraseFinder(DATE_SUBJECTS);

const MAX_SUBJECT_DISTANCE_IN_WORDS = 9;
const MAX_HEADING_WORD_COUNT = 5;
/** A section's end is not marked, so a heading covers a caption row and a value row. */
const SECTION_ROW_COUNT = 2;
export const SENTENCE_BREAK = /[a-z]{3}\. |;/;
/** "del seguro" or "ASSEGURANÇA", after a label and before its value. */
const QUALIFIER = /^\.? [^\d:,]{1,30}/;
const HEADING_PREFIX = /^(?:datos|dades)?(?: del?| d[ao])?(?: la)?\W*$/i;

/** Beside a number, "DNI" identifies the holder and is not being dated. */
function isHolderReference(kind: DateSubject, suffix: string): boolean {
  return ['identity', 'idCard', 'passport'].includes(kind) && /\d/.test(suffix);
}

function isOwnSubject(subject: DateSubject, type: DocumentType): boolean {
  return subject === type || OWN_SUBJECTS[type].includes(subject);
}

/** Returns the part of the label's sentence that precedes it. */
function getSentencePrefix(text: string, label: Span): string {
  return text.slice(0, label.start).split(SENTENCE_BREAK).pop() ?? '';
}

/** Returns the last subject in the label's own clause. */
function findClauseSubject({text}: Block, label: Span): DateSubject | null {
  const prefix = getSentencePrefix(text, label);
  const qualifier = QUALIFIER.exec(text.slice(label.end))?.[0] ?? '';
  const clause = prefix + text.slice(label.start, label.end) + qualifier;
  const subject = findSubjects(clause)
    .filter(({kind, end}) => !isHolderReference(kind, clause.slice(end)))
    .pop();
  return subject &&
    countWords(clause.slice(subject.end)) <= MAX_SUBJECT_DISTANCE_IN_WORDS
    ? subject.kind
    : null;
}

/** Returns the subject with which a field or a heading starts. */
function findLeadingSubject({text}: Block): DateSubject | null {
  const [subject] = findSubjects(text);
  return subject &&
    subject.kind !== 'identity' &&
    HEADING_PREFIX.test(text.slice(0, subject.start))
    ? subject.kind
    : null;
}

/** In "Seguro: 551092 | Vence: …", the field on the left gives the subject. */
function findRowSubject(page: Page, block: Block): DateSubject | null {
  const left = getRowNeighbor(page, block, -1);
  return left && /\d{3}/.test(left.text) && left.dates.length === 0
    ? findLeadingSubject(left)
    : null;
}

function isHeading(page: Page, block: Block): boolean {
  return (
    !!block.box &&
    !getRowNeighbor(page, block, 1) &&
    !/\d|: ./.test(block.text) &&
    countWords(block.text) <= MAX_HEADING_WORD_COUNT
  );
}

/** Returns the subject of a heading such as "Datos del seguro" just above. */
function findSectionSubject(page: Page, block: Block): DateSubject | null {
  const rowStarts: Block[] = [];
  // The first row start found is that of the block's own row.
  for (
    let index = page.indexOf(block);
    index >= 0 && rowStarts.length <= SECTION_ROW_COUNT;
    index--
  ) {
    if (!getRowNeighbor(page, page[index], -1)) {
      rowStarts.push(page[index]);
    }
  }
  const headings = rowStarts.slice(1).filter(other => isHeading(page, other));
  return findFirst(headings, findLeadingSubject);
}

/** True when the text at `label` dates something else, such as a required policy. */
export function isForeignLabel(
  {page, block, label}: {page: Page; block: Block; label: Span},
  type: DocumentType | null,
): boolean {
  const subject =
    findClauseSubject(block, label) ??
    findRowSubject(page, block) ??
    findSectionSubject(page, block);
  return !!type && !!subject && !isOwnSubject(subject, type);
}

/** True when the label's sentence has named the document itself. */
export function followsOwnSubject(
  {text}: Block,
  label: Span,
  type: DocumentType,
): boolean {
  return findSubjects(getSentencePrefix(text, label)).some(({kind}) =>
    isOwnSubject(kind, type),
  );
}
