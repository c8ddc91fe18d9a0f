import type {DocumentType} from '../../documents/document';
import type {PrintedDate} from '../page/dates';
import {isDateLabel, type Label, type LabelKind} from '../page/labels';
import type {Block, Page} from '../page/page';
import type {LabelOccurrence} from '../page/values';
import {countWords, foldText, splitWords} from '../page/words';
import {DATE_FILLER_WORDS} from '../vocabulary/labels';
import {followsOwnSubject, isForeignLabel, SENTENCE_BREAK} from './dateSubject';

/** `bare` has no text beside it; `unknown` has text that is not a date label. */
export type DateRole = LabelKind | 'bare' | 'unknown';

const MAX_LABEL_DISTANCE_IN_WORDS = 7;
const MAX_CAPTION_WORD_COUNT = 10;
const TIME =
  /\b(?:a las |las |a les |les )?\d\d?(?:[:.]\d\d(?::\d\d)?|(?= ?h))|\bh(?:oras|ores|rs)?\b/g;
const RANGE_SEPARATOR =
  /^\W*(?:-|\b(?:al?|ao|hasta|fins|ata)\b)[a-z\d' ]{0,12}$/;
const RANGE_CONTINUATION =
  /^ *(?:- ?\d|(?:al|a|hasta|fins|ata)(?: el| al)?(?: \d|$))/;
const LIST_SEPARATOR = /^(?:, \d\d?)* (?:y|i|e)(?: el| o)? $|^ ?\/? ?$/;
/** "En Soria, a" or "Lugo,", as printed before the date of a signature. */
const SIGNATURE_PLACE =
  /(?:(?:^A|\b[Ee]n) [A-ZÁÉÍÓÚ][^\d,:.]{1,40}(?:,| a|, a|, el) |(?:^|\. )[A-ZÁÉÍÓÚ][^\d,:.]{1,30}, ?(?:a |el )?)$/;

const fillerWords = new Set(DATE_FILLER_WORDS.join(' ').split(' '));

function removeTimes(text: string): string {
  return foldText(text).replace(TIME, '').replace(/ +/g, ' ');
}

function getContentWords(text: string): string[] {
  return splitWords(removeTimes(text))
    .map(word => word.text)
    .filter(word => word.length > 2 && !fillerWords.has(word));
}

export function isExpiryRole(role: DateRole): boolean {
  return ['expiry', 'until', 'validity', 'huntDay'].includes(role);
}

/**
 * True for the second label of "pago hasta" or "el plazo finaliza". A
 * capitalized label starts a new field instead.
 */
function isIgnoredDeadline({text, labels}: Block, label: Label): boolean {
  const previous = labels
    .filter(other => isDateLabel(other) && other.end <= label.start)
    .pop();
  const isDependent =
    label.kind === 'until' ||
    label.kind === 'from' ||
    (isExpiryRole(label.kind) && /^[a-z]/.test(text.slice(label.start)));
  return (
    isDependent &&
    previous?.kind === 'ignoredDate' &&
    /^[^\d.]{0,30}$/.test(text.slice(previous.end, label.start))
  );
}

/**
 * True for "la caza del conejo termina": an expiry label in the middle of a
 * sentence whose subject is unknown. No table can list all that can expire.
 */
function hasUnknownSubject(
  {block, label}: LabelOccurrence,
  type: DocumentType,
): boolean {
  const {text, labels, dates} = block;
  if (
    !/^[a-z]/.test(text.slice(label.start)) ||
    followsOwnSubject(block, label, type)
  ) {
    return false;
  }
  const previousEnds = [
    ...dates,
    ...labels.filter(isDateLabel).filter(({kind}) => kind !== 'date'),
  ]
    .map(({end}) => end)
    .filter(end => end <= label.start);
  const leadIn = text
    .slice(Math.max(0, ...previousEnds), label.start)
    .split(SENTENCE_BREAK)
    .pop();
  const words = getContentWords(leadIn ?? '').filter(word => !/\d/.test(word));
  // A field's label may have an unknown adjective: "Próxima caducidad:".
  const isField = /^ ?(?::|$)/.test(text.slice(label.end));
  return words.length > (isField ? 1 : 0);
}

function getLabelRole(
  occurrence: LabelOccurrence,
  type: DocumentType | null,
): DateRole {
  const {block, label} = occurrence;
  // "Hasta" follows the sentence's verb, and a signature has no subject.
  const hasSubject = !['until', 'from', 'issue', 'date'].includes(label.kind);
  if (
    isIgnoredDeadline(block, label) ||
    (hasSubject && isForeignLabel(occurrence, type))
  ) {
    return 'ignoredDate';
  }
  if (type && isExpiryRole(label.kind) && hasUnknownSubject(occurrence, type)) {
    return 'unknown';
  }
  // On any other document, a day of hunting is not the term of validity.
  if (label.kind === 'huntDay' && type !== 'groundPermit' && type !== null) {
    return 'unknown';
  }
  const isQualified = /^ d\w{1,2} [a-z]/i.test(block.text.slice(label.end));
  return label.kind === 'date' && isQualified ? 'unknown' : label.kind;
}

/** An expiry label tolerates one stray word before its date; others, a clause. */
function isWithinReach(label: Label, gap: string): boolean {
  const words = getContentWords(gap);
  if (/[a-z]{3}\. [A-Z]|indefinid|permanent/.test(gap + foldText(gap))) {
    return false;
  }
  return (
    words.length <= (isExpiryRole(label.kind) ? 1 : MAX_LABEL_DISTANCE_IN_WORDS)
  );
}

/** Returns the role that the text since the previous date gives to `date`. */
export function getInlineRole(
  page: Page,
  block: Block,
  date: PrintedDate,
  type: DocumentType | null,
): DateRole {
  const start = block.dates[block.dates.indexOf(date) - 1]?.end ?? 0;
  const prefix = block.text.slice(start, date.start);
  const suffix = removeTimes(block.text.slice(date.end, date.end + 40));
  // Basque marks "from" and "until" after the date.
  if (/^[ae]{0,2}tik\b/.test(suffix)) {
    return 'from';
  }
  if (/^[ae]{0,2}ra\b|^\w{0,4} arte\b/.test(suffix)) {
    return 'until';
  }
  const labels = block.labels.filter(
    label =>
      isDateLabel(label) && label.start >= start && label.end <= date.start,
  );
  // In "Firmado con fecha", the generic word does not replace the specific one.
  const label =
    labels.filter(({kind}) => kind !== 'date').pop() ?? labels.pop();
  const gap = block.text.slice(label?.end, date.start);
  if (label && isWithinReach(label, gap) && !SIGNATURE_PLACE.test(gap)) {
    const role = getLabelRole({page, block, label}, type);
    // The end of a range may be unreadable; its start is still not the expiry.
    const isRangeStart =
      /\bd(?:el?|o) $/i.test(gap) || RANGE_CONTINUATION.test(suffix);
    return role === 'validity' && isRangeStart ? 'start' : role;
  }
  if (/^d(?:el|o) $/i.test(prefix)) {
    return 'from';
  }
  // An unknown label can still name its subject: "Temporada general: …".
  if (
    prefix.includes(':') &&
    isForeignLabel({page, block, label: date}, type)
  ) {
    return 'ignoredDate';
  }
  if (SIGNATURE_PLACE.test(prefix) && getContentWords(prefix).length > 0) {
    return 'issue';
  }
  return getContentWords(prefix).some(word => /^[a-z]{4}/.test(word))
    ? 'unknown'
    : 'bare';
}

/** Returns the roles of the date labels that have no value in `block`. */
export function getCaptionRoles(
  page: Page,
  block: Block,
  type: DocumentType | null,
): DateRole[] {
  const isCaption =
    block.isCaption ||
    (countWords(block.text) <= MAX_CAPTION_WORD_COUNT &&
      !/[a-z]{4}\.$/.test(block.text));
  return block.labels
    .filter(label => isCaption && isDateLabel(label))
    .filter(label => !/\d\d|: ?\w/.test(block.text.slice(label.end)))
    .map(label => getLabelRole({page, block, label}, type));
}

/**
 * Returns the roles of two dates that `separator` joins into a range, given
 * the role of the first. Null when they are not a range.
 */
export function getRangeRoles(
  role: DateRole,
  separator: string,
): DateRole[] | null {
  const text = removeTimes(separator);
  const isPeriod = isExpiryRole(role) || role === 'start' || role === 'from';
  // After "desde", a single word between two dates is a misread "hasta".
  const isRange =
    RANGE_SEPARATOR.test(text) ||
    (isPeriod && LIST_SEPARATOR.test(text)) ||
    (role === 'from' && countWords(text) === 1);
  if (!isRange) {
    return null;
  }
  if (role === 'ignoredDate') {
    return [role, role];
  }
  if (role === 'issue') {
    return [role, 'until'];
  }
  return isPeriod ? ['start', 'expiry'] : ['from', 'until'];
}
