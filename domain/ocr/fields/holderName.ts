import type {DocumentType} from '../../documents/document';
import {isNameLabel, type LabelKind} from '../page/labels';
import {
  findFirst,
  getCaptionRun,
  getColumnNeighbors,
  getRowNeighbor,
  type Block,
  type Page,
} from '../page/page';
import {createPhraseMatcher} from '../page/phrases';
import {
  findOccurrences,
  getValueBlocks,
  getValueTexts,
  isFieldLabel,
  type LabelOccurrence,
} from '../page/values';
import {countWords} from '../page/words';
import {SIGNATORY_TERMS} from '../vocabulary/names';
import {formatProperName} from './capitalization';
import {
  HONORIFIC,
  isGivenName,
  parseFullName,
  parseNamePart,
} from './personName';

const mentionsSignatory = createPhraseMatcher(SIGNATORY_TERMS);

const NAME_WORD = '[A-ZÀ-Ý][A-Za-zÀ-ÿ-]+';
const LEADING_NAME_WORD = `(?:${NAME_WORD},? (?:(?:de|del|la|los|i|y) ){0,2})`;
const CAPITALIZED_RUN = new RegExp(
  `${LEADING_NAME_WORD}{2,6}${NAME_WORD}`,
  'g',
);
const NAME_BEFORE_ID_NUMBER = new RegExp(
  `(${LEADING_NAME_WORD}{2,6})\\W{0,3}(?:(?:con|amb|co|provist[oa] de) )?(?:D\\.?N\\.?I|N\\.?I\\.?[FE]|\\d{8}[A-Z]\\b)`,
);

const THREE_WORD_NAME = /^\S{4,} \S{3,} \S{3,}$/;

function findFields(pages: Page[], kind: LabelKind): LabelOccurrence[] {
  return findOccurrences(pages, kind).filter(isFieldLabel);
}

/** Returns the name on the line beneath the value, where a long name continues. */
function readSecondLine(
  {page, block}: LabelOccurrence,
  firstLine: string,
): string | null {
  const first = getValueBlocks(page, block).find(
    ({text}) => text === firstLine,
  );
  const isAmbiguous =
    !block.box &&
    getCaptionRun(page, block).captions.filter(caption =>
      caption.labels.some(isNameLabel),
    ).length > 1;
  if (!first || isAmbiguous) {
    return null;
  }
  const next: Block | undefined = first.box
    ? getColumnNeighbors(page, first, 1)[0]
    : page[page.indexOf(first) + 1];
  const isName =
    next &&
    !getRowNeighbor(page, next, -1)?.isCaption &&
    parseNamePart(next.text) === next.text;
  return isName ? next.text : null;
}

/** A long name beside its label can wrap within its table cell. */
function readWrappedName(occurrence: LabelOccurrence, text: string): string {
  const isBeside =
    getRowNeighbor(occurrence.page, occurrence.block, 1)?.text === text;
  const secondLine = isBeside ? readSecondLine(occurrence, text) : null;
  return secondLine && countWords(secondLine) <= 2
    ? `${text} ${secondLine}`
    : text;
}

function readFullName(occurrence: LabelOccurrence): string | null {
  const {kind} = occurrence.label;
  return findFirst(getValueTexts(occurrence), text => {
    if (kind === 'grantee') {
      return parseFullName(text.replace(/^ (?:de |d['’])/, ''));
    }
    if (kind !== 'invertedName') {
      return parseFullName(readWrappedName(occurrence, text));
    }
    // A TIE prints the surnames on one line and the given names on the next.
    const hasOnlySurnames =
      !text.includes(',') && !text.split(' ').some(isGivenName);
    const givenName = hasOnlySurnames && readSecondLine(occurrence, text);
    return parseFullName(givenName ? `${text}, ${givenName}` : text, true);
  });
}

/** Reads "Nombre: …" under a section heading such as "Datos del asegurado". */
function readSectionName({page, block}: LabelOccurrence): string | null {
  const next: Block | undefined = page[page.indexOf(block) + 1];
  const label = block.isCaption ? next?.labels[0] : undefined;
  const isNameField =
    label?.kind === 'fullName' || label?.kind === 'invertedName';
  return isNameField ? readFullName({page, block: next, label}) : null;
}

function findLabelledName(pages: Page[], kind: LabelKind): string | null {
  const occurrences =
    kind === 'grantee' ? findOccurrences(pages, kind) : findFields(pages, kind);
  return findFirst(
    occurrences,
    occurrence => readSectionName(occurrence) ?? readFullName(occurrence),
  );
}

function readNamePart(occurrence: LabelOccurrence): string | null {
  return findFirst(getValueTexts(occurrence), parseNamePart);
}

/** A DNI prints each surname on its own line under one label. */
function readSurnames(occurrence: LabelOccurrence): string | null {
  const first = readNamePart(occurrence);
  const second = first && readSecondLine(occurrence, first);
  return second ? `${first} ${second}` : first;
}

function findSplitName(page: Page): string | null {
  const givenName = findFirst(findFields([page], 'givenName'), readNamePart);
  const secondSurname = findFirst(
    findFields([page], 'secondSurname'),
    readNamePart,
  );
  const surnames = findFirst(
    findFields([page], 'surname'),
    secondSurname ? readNamePart : readSurnames,
  );
  if (!givenName || !surnames || givenName === surnames) {
    return null;
  }
  // Line order alone can swap the two values.
  const isSwapped =
    !page[0].box && isGivenName(surnames) && !isGivenName(givenName);
  const parts = isSwapped ? [surnames, givenName] : [givenName, surnames];
  return formatProperName([...parts, secondSurname ?? ''].join(' ').trim());
}

/** Finds a name after "D." or "Doña" that is not the name of the signatory. */
function findNameAfterHonorific({text}: Block): string | null {
  const parts = text.split(HONORIFIC);
  return findFirst([...parts.keys()].slice(1), index => {
    const context = parts[index - 1].slice(-25) + parts[index].slice(0, 90);
    return mentionsSignatory(context) ? null : parseFullName(parts[index]);
  });
}

function findNameBeforeIdNumber({text}: Block): string | null {
  const match = NAME_BEFORE_ID_NUMBER.exec(text);
  return match && parseFullName(match[1]);
}

/** A card may print the name with no label, next to the holder's DNI. */
function findUnlabelledName(page: Page): string | null {
  const index = page.findIndex(block =>
    /\b(?:\d{8}|[XYZ]\d{7})-?[A-Z]\b/.test(block.text),
  );
  const neighbors = index < 0 ? [] : [page[index - 1], page[index + 1]];
  return findFirst(neighbors, block =>
    block?.labels.length === 0 && !/\d/.test(block.text)
      ? parseFullName(block.text)
      : null,
  );
}

/** The last resort: a name with a common given name or on a line of its own. */
function findKnownName(page: Page): string | null {
  return findFirst([...page.keys()], index => {
    const context = page
      .slice(Math.max(0, index - 1), index + 2)
      .map(block => block.text);
    if (mentionsSignatory(context.join(' '))) {
      return null;
    }
    return findFirst(page[index].text.match(CAPITALIZED_RUN) ?? [], run => {
      const name = parseFullName(run);
      const isOwnLine =
        index > 0 &&
        run === page[index].text &&
        page[index].labels.length === 0 &&
        THREE_WORD_NAME.test(run);
      return name && (isOwnLine || isGivenName(name.split(' ')[0]))
        ? name
        : null;
    });
  });
}

export function extractHolderName(
  pages: Page[],
  type: DocumentType | null,
): string | null {
  const blocks = pages.flat();
  const findByLabel = (...kinds: LabelKind[]): string | null =>
    findFirst(kinds, kind => findLabelledName(pages, kind));
  // "Nombre" labels the full name only where the surnames have no field.
  const hasSurnameField = findFields(pages, 'surname').length > 0;
  return (
    findByLabel('hunter', 'fullName', 'invertedName') ??
    findFirst(pages, findSplitName) ??
    findByLabel('grantee', 'holder') ??
    (hasSurnameField ? null : findByLabel('givenName')) ??
    findFirst(blocks, findNameAfterHonorific) ??
    findByLabel('policyholder') ??
    findFirst(blocks, findNameBeforeIdNumber) ??
    findFirst(pages, findUnlabelledName) ??
    (type === 'other' ? null : findFirst(pages, findKnownName))
  );
}
