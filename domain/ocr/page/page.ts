import type {TextLine} from '../../textLine';
import {buildCells, type Cell} from './cells';
import {findDates, type PrintedDate} from './dates';
import {isBeneath, isSameRow} from './geometry';
import {findLabels, isCaptionText, type Label} from './labels';
import {countWords} from './words';

export interface Block extends Cell {
  labels: Label[];
  dates: PrintedDate[];
  /** True when the block holds labels and no value. */
  isCaption: boolean;
}

/** The blocks of one photo or PDF page, in reading order. */
export type Page = Block[];

// These bound the running time. A dense A4 page has about 150 lines and 8,000
// characters.
const MAX_PAGE_LENGTH = 15_000;
const MAX_LINE_COUNT = 400;
const MAX_LINE_LENGTH = 400;

const MISREAD_CAPITAL_I =
  /(^| )(?:¡(?=[A-Z]{2})|l(?=[A-Z]{2}|ll)|\|(?=[A-Z]-\d))/g;

function truncateLines(lines: TextLine[]): TextLine[] {
  let pageLength = 0;
  return lines
    .slice(0, MAX_LINE_COUNT)
    .map(line => ({...line, text: line.text.slice(0, MAX_LINE_LENGTH)}))
    .filter(line => (pageLength += line.text.length) <= MAX_PAGE_LENGTH);
}

export function buildPage(lines: TextLine[]): Page {
  const cleanLines = truncateLines(lines)
    .map(({text, frame}) => ({
      text: text
        .normalize('NFC')
        .replace(MISREAD_CAPITAL_I, '$1I')
        .replace(/[\s_]+|\.{3,}/g, ' ')
        .replace(/^[ |]+|[ |]+$/g, ''),
      frame,
    }))
    .filter(line => /[a-z\d]/i.test(line.text));
  return buildCells(cleanLines).map(cell => {
    const labels = findLabels(cell.text);
    return {
      ...cell,
      labels,
      dates: findDates(cell.text),
      isCaption: isCaptionText(cell.text, labels),
    };
  });
}

/** Returns the next block to the left (-1) or right (1) in the same row. */
export function getRowNeighbor(
  page: Page,
  block: Block,
  direction: -1 | 1,
): Block | undefined {
  const neighbor: Block | undefined = page[page.indexOf(block) + direction];
  return block.box && neighbor?.box && isSameRow(block.box, neighbor.box)
    ? neighbor
    : undefined;
}

/** Returns the blocks of the nearest row above (-1) or below (1) `block`. */
export function getColumnNeighbors(
  page: Page,
  {box}: Block,
  direction: -1 | 1,
): Block[] {
  const column = page.filter(
    other =>
      box &&
      other.box &&
      (direction === 1 ? isBeneath(other.box, box) : isBeneath(box, other.box)),
  );
  const nearest = column[direction === 1 ? 0 : column.length - 1]?.box;
  return column.filter(
    other => nearest && other.box && isSameRow(other.box, nearest),
  );
}

function startsWithLabel({text, labels}: Block): boolean {
  return labels.length > 0 && countWords(text.slice(0, labels[0].start)) === 0;
}

function isField(block: Block): boolean {
  return block.isCaption || (startsWithLabel(block) && /:/.test(block.text));
}

/**
 * Without frames, a table arrives as consecutive captions followed by their
 * values. Returns the run that contains `block`, as a caption or as a value.
 */
export function getCaptionRun(
  page: Page,
  block: Block,
): {captions: Block[]; values: Block[]} {
  let firstValue = page.indexOf(block);
  while (page[firstValue]?.isCaption) {
    firstValue++;
  }
  while (firstValue > 0 && !isField(page[firstValue - 1])) {
    firstValue--;
  }
  let start = firstValue;
  while (page[start - 1]?.isCaption) {
    start--;
  }
  let end = firstValue;
  while (end < page.length && !isField(page[end])) {
    end++;
  }
  return {
    captions: page.slice(start, firstValue),
    values: page.slice(firstValue, end),
  };
}

/** Returns the first non-null result of `getResult` over `items`. */
export function findFirst<Item, Result>(
  items: readonly Item[],
  getResult: (item: Item) => Result | null | undefined,
): Result | null {
  for (const item of items) {
    const result = getResult(item);
    if (result !== null && result !== undefined) {
      return result;
    }
  }
  return null;
}
