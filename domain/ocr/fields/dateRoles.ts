import type {DocumentType} from '../../documents/document';
import {findDates, type PrintedDate} from '../page/dates';
import {isDateLabel, type Label, type LabelKind} from '../page/labels';
import {
  getCaptionRun,
  getColumnNeighbors,
  getRowNeighbor,
  type Block,
  type Page,
} from '../page/page';
import {countWords, foldText} from '../page/words';
import {findTitles} from './documentType';

/** `bare` has no text beside it; `unknown` has text that is not a date label. */
export type DateRole = LabelKind | 'bare' | 'unknown';

export interface ClassifiedDate {
  value: string;
  role: DateRole;
  /** True when only line order links the date to its label. */
  isSequential: boolean;
}

const MAX_LABEL_DISTANCE_IN_WORDS = 7;
const MAX_CAPTION_WORD_COUNT = 10;
const TIME =
  /\b(?:a las |las |a les |les )?\d\d?[:.]\d\d(?::\d\d)?|\bh(?:oras|ores|rs)?\b/g;
const WEEKDAY =
  /\b(?:lunes|martes|miercoles|jueves|viernes|sabado|domingo|dissabte|diumenge)\b/;
const RANGE_SEPARATOR =
  /^(?:tik)?\W*(?:-|\b(?:al?|ao|hasta|fins|ata)\b)[a-z\d ]{0,12}$/;
const RANGE_CONTINUATION =
  /^ *(?:- ?\d|(?:al|a|hasta|fins|ata)(?: el| al)?(?: \d|$))/;
const LIST_SEPARATOR = /^ (?:y|i|e)(?: el| o)? $|^ ?\/? ?$/;
/** "En Soria, a" or "Lugo,", as printed before the date of a signature. */
const SIGNATURE_PLACE =
  /(?:^|\. )(?:(?:En|A) [A-ZÁÉÍÓÚ][^\d,:.]{1,40}(?:,| a|, a|, el) |[A-ZÁÉÍÓÚ][^\d,:.]{1,30}, ?(?:a |el )?)$/;

function countWordsWithoutTimes(text: string): number {
  return countWords(foldText(text).replace(TIME, ''));
}

/** True when the label is about another document, such as a required policy. */
function isForeignLabel(
  block: Block,
  label: Label,
  type: DocumentType | null,
): boolean {
  const prefix = block.text
    .slice(0, label.start)
    .split(/[a-z]{3}\. |;/)
    .pop();
  const clause = (prefix ?? '') + block.text.slice(label.start, label.end);
  const subject = findTitles(clause).pop();
  if (subject?.kind === type) {
    return false;
  }
  const isForeignTitle =
    !!subject &&
    subject.kind !== 'idCard' &&
    countWords(clause.slice(subject.end)) <= MAX_LABEL_DISTANCE_IN_WORDS + 2;
  const isForeignPolicy =
    type !== 'insurance' && /\b(?:poliza|seguro)\b/.test(foldText(clause));
  return type !== null && (isForeignTitle || isForeignPolicy);
}

function getLabelRole(
  block: Block,
  label: Label,
  type: DocumentType | null,
): DateRole {
  const dateLabels = block.labels.filter(isDateLabel);
  const previous = dateLabels[dateLabels.indexOf(label) - 1];
  const isPreposition = label.kind === 'until' || label.kind === 'from';
  const isIgnoredDeadline =
    isPreposition &&
    previous?.kind === 'ignoredDate' &&
    /^[^\d.]{0,30}$/.test(block.text.slice(previous.end, label.start));
  if (
    isIgnoredDeadline ||
    (!isPreposition && isForeignLabel(block, label, type))
  ) {
    return 'ignoredDate';
  }
  const isQualified = /^ d\w{1,2} [a-z]/i.test(block.text.slice(label.end));
  return label.kind === 'date' && isQualified ? 'unknown' : label.kind;
}

/** Returns the role given by the text between `start` and the date. */
function getInlineRole(
  block: Block,
  start: number,
  date: PrintedDate,
  type: DocumentType | null,
): DateRole {
  const prefix = block.text.slice(start, date.start);
  const labels = block.labels.filter(
    label =>
      isDateLabel(label) && label.start >= start && label.end <= date.start,
  );
  // In "Firmado con fecha", the generic word does not replace the specific one.
  const label =
    labels.filter(({kind}) => kind !== 'date').pop() ?? labels.pop();
  const gap = block.text.slice(label?.end, date.start);
  if (
    label &&
    countWordsWithoutTimes(gap) <= MAX_LABEL_DISTANCE_IN_WORDS &&
    !/[a-z]{3}\. [A-Z]/.test(gap)
  ) {
    const role = getLabelRole(block, label, type);
    const suffix = foldText(block.text.slice(date.end)).replace(TIME, '');
    // The end of the range may be unreadable; its start is still not the expiry.
    const isRangeStart =
      /\bdel? $/i.test(gap) || RANGE_CONTINUATION.test(suffix);
    return role === 'validity' && isRangeStart ? 'start' : role;
  }
  if (SIGNATURE_PLACE.test(prefix)) {
    return 'issue';
  }
  return /[a-z]{4}/.test(
    foldText(prefix).replace(TIME, '').replace(WEEKDAY, ''),
  )
    ? 'unknown'
    : 'bare';
}

/** Returns the roles of the date labels that have no value in `block`. */
function getCaptionRoles(block: Block, type: DocumentType | null): DateRole[] {
  const isCaption =
    block.isCaption ||
    (countWords(block.text) <= MAX_CAPTION_WORD_COUNT &&
      !/[a-z]{4}\.$/.test(block.text));
  return block.labels
    .filter(label => isCaption && isDateLabel(label))
    .filter(label => !/\d\d|: ?\w/.test(block.text.slice(label.end)))
    .map(label => getLabelRole(block, label, type));
}

function isExpiryRole(role: DateRole): boolean {
  return role === 'expiry' || role === 'until' || role === 'validity';
}

/** Captions in two languages repeat a role. Otherwise a surplus is ambiguous. */
function fitRoles(roles: DateRole[], dateCount: number): DateRole[] {
  const isRepeated =
    roles.every(role => role === roles[0]) || roles.every(isExpiryRole);
  if (roles.length > dateCount) {
    return isRepeated ? roles.slice(-1) : [];
  }
  return roles;
}

/** Without frames, the nth date caption of a table labels its nth date. */
function getSequentialRoles(
  page: Page,
  block: Block,
  type: DocumentType | null,
): DateRole[] {
  const {captions, values} = getCaptionRun(page, block);
  const getDates = (blocks: Block[]): string[] =>
    blocks.flatMap(({text}) => findDates(text).map(date => date.value));
  const roles = captions.flatMap(caption => getCaptionRoles(caption, type));
  const dates = getDates(values);
  const offset = getDates(values.slice(0, values.indexOf(block))).length;
  if (captions.length > 1 && roles.length === dates.length) {
    const isSwapped =
      roles.length === 2 &&
      !roles.includes('ignoredDate') &&
      isExpiryRole(roles[0]) === dates[0] < dates[1];
    return (isSwapped ? roles.reverse() : roles).slice(offset);
  }
  const previous: Block | undefined = page[page.indexOf(block) - 1];
  const ownRoles = previous ? getCaptionRoles(previous, type) : [];
  return fitRoles(
    roles.length > 0 && previous?.isCaption ? roles : ownRoles,
    getDates([block]).length,
  );
}

/** Returns the roles that the caption to the left, or else above, gives. */
function getAdjacentRoles(
  page: Page,
  block: Block,
  type: DocumentType | null,
): DateRole[] {
  const dateCount = findDates(block.text).length;
  const left = getRowNeighbor(page, block, -1);
  const leftRoles = left ? getCaptionRoles(left, type) : [];
  if (leftRoles.length > 0) {
    return leftRoles.includes('ignoredDate')
      ? ['ignoredDate']
      : leftRoles.slice(-dateCount);
  }
  const aboveRoles = getColumnNeighbors(page, block, -1).flatMap(caption =>
    getCaptionRoles(caption, type),
  );
  if (aboveRoles.length > 0) {
    return fitRoles(aboveRoles, dateCount);
  }
  return left && !/\d/.test(left.text) ? ['unknown'] : [];
}

function getRangeRoles(role: DateRole, separator: string): DateRole[] | null {
  const text = foldText(separator).replace(TIME, '').replace(/ +/g, ' ');
  const isPeriod =
    isExpiryRole(role) || ['start', 'from', 'huntDay'].includes(role);
  if (!RANGE_SEPARATOR.test(text) && !(isPeriod && LIST_SEPARATOR.test(text))) {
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

function classifyBlockDates(
  page: Page,
  block: Block,
  type: DocumentType | null,
): ClassifiedDate[] {
  const dates = findDates(block.text);
  const inlineRoles = dates.map((date, index) =>
    // Basque puts "until" after the date.
    /^\w{0,4} arte\b/.test(block.text.slice(date.end))
      ? 'until'
      : getInlineRole(block, dates[index - 1]?.end ?? 0, date, type),
  );
  const getNeighborRoles = block.box ? getAdjacentRoles : getSequentialRoles;
  const neighborRoles = ['bare', 'from', 'until'].includes(inlineRoles[0])
    ? getNeighborRoles(page, block, type)
    : [];
  const roles = inlineRoles.map((role, index) =>
    role === 'bare' || neighborRoles[index] === 'ignoredDate'
      ? neighborRoles[index] ?? role
      : role,
  );
  for (let index = 1; index < dates.length; index++) {
    const separator = block.text.slice(
      dates[index - 1].end,
      dates[index].start,
    );
    const isOpen = ['bare', 'unknown', 'until'].includes(roles[index]);
    const rangeRoles = isOpen
      ? getRangeRoles(roles[index - 1], separator)
      : null;
    if (rangeRoles) {
      roles.splice(index - 1, 2, ...rangeRoles);
    }
  }
  return dates.map(({value}, index) => ({
    value,
    role: roles[index],
    isSequential:
      !block.box && inlineRoles[index] === 'bare' && dates.length === 1,
  }));
}

/** Finds every date on `page` and what its label says that it is. */
export function classifyDates(
  page: Page,
  type: DocumentType | null,
): ClassifiedDate[] {
  return page.flatMap(block => classifyBlockDates(page, block, type));
}
