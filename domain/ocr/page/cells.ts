import type {TextLine} from '../../textLine';
import {getBoxes, isBeneath, isSameRow, mergeBoxes, type Box} from './geometry';
import {findLabels, isCaptionText} from './labels';
import {countWords, foldText} from './words';

/** A run of text that reads continuously: a table cell, heading or paragraph. */
export interface Cell {
  text: string;
  box: Box | null;
}

type PositionedCell = Cell & {box: Box};

const MIN_WORD_GAP_IN_HEIGHTS = 0.2;
const MAX_WORD_GAP_IN_HEIGHTS = 1.3;
const MAX_WRAP_GAP_IN_HEIGHTS = 1;
const MAX_PARAGRAPH_LINE_COUNT = 10;
const MIN_PROSE_LINE_LENGTH = 50;
const OPEN_ENDING =
  /(?:\b(?:de|del|el|la|las|al|con|que|hasta|desde|dia|fins|ata|do|da|dna\.?|don|dona|san|santa)|\d ?-|,)$/;
const HYPHENATED_ENDING = /[A-Za-zÀ-ÿ]-$/;
const OPEN_START = /^(?:de|del|en|al|a|hasta|fins|ata|y) |^[/-] ?\d/;
const FIELD_START = /^[A-ZÁÉÍÓÚ][^:\d]{1,30}:/;

function groupRows(cells: PositionedCell[]): PositionedCell[][] {
  const rows: PositionedCell[][] = [];
  for (const cell of [...cells].sort((a, b) => a.box.centerY - b.box.centerY)) {
    const row = rows[rows.length - 1];
    if (row?.every(other => isSameRow(other.box, cell.box))) {
      row.push(cell);
    } else {
      rows.push([cell]);
    }
  }
  return rows.map(row => row.sort((a, b) => a.box.left - b.box.left));
}

/** Rejoins the pieces into which the recognizer split one printed line. */
function joinFragments(row: PositionedCell[]): PositionedCell[] {
  const cells: PositionedCell[] = [];
  for (const {text, box} of row) {
    const previous = cells[cells.length - 1];
    const gap = previous ? box.left - previous.box.right : Infinity;
    const height = Math.max(box.height, previous?.box.height ?? 0);
    if (Math.abs(gap) < MAX_WORD_GAP_IN_HEIGHTS * height) {
      const isSameWord = gap < MIN_WORD_GAP_IN_HEIGHTS * height;
      previous.text += isSameWord ? text : ` ${text}`;
      previous.box = {...previous.box, right: box.right};
    } else {
      cells.push({text, box});
    }
  }
  return cells;
}

/** True when the sentence or label in `line` continues in `nextLine`. */
function isWrapped(line: string, nextLine: string): boolean {
  const isNextCaption = isCaptionText(nextLine, findLabels(nextLine));
  const isNextLowercase = /^[a-záéíóú]{2}/.test(nextLine);
  if (isCaptionText(line, findLabels(line))) {
    return isNextCaption && (isNextLowercase || / del?$/i.test(line));
  }
  if (!isNextLowercase && (isNextCaption || FIELD_START.test(nextLine))) {
    return false;
  }
  if (
    OPEN_ENDING.test(foldText(line)) ||
    HYPHENATED_ENDING.test(line) ||
    / (?:a|y|D\.)$/.test(line)
  ) {
    return true;
  }
  if (OPEN_START.test(nextLine)) {
    return countWords(line) > 1;
  }
  const isProse =
    line.length >= MIN_PROSE_LINE_LENGTH &&
    (line.match(/ [a-záéíóú]{2,}/g) ?? []).length >= 3 &&
    (/[,.]/.test(line + nextLine) || /^[a-z\d]/.test(nextLine));
  return (
    !line.endsWith('.') &&
    (isProse || (isNextLowercase && countWords(line) > 2))
  );
}

/** Returns the paragraph that ends directly above `cell` in its column. */
function findParagraphAbove(
  paragraphs: Cell[][],
  {box}: Cell,
  isAloneInRow: boolean,
): Cell[] | undefined {
  if (!box) {
    return paragraphs[paragraphs.length - 1];
  }
  // Table rows are spaced more widely than the lines within one table cell.
  const maxGap = isAloneInRow ? undefined : MAX_WRAP_GAP_IN_HEIGHTS;
  return paragraphs
    .filter(lines => {
      const last = lines[lines.length - 1].box;
      return last && isBeneath(box, last, maxGap);
    })
    .pop();
}

/** A hyphen before a lowercase letter splits a word; any other is part of it. */
function joinWrappedLines(line: string, nextLine: string): string {
  if (!HYPHENATED_ENDING.test(line)) {
    return `${line} ${nextLine}`;
  }
  return (/^[a-zà-ÿ]/.test(nextLine) ? line.slice(0, -1) : line) + nextLine;
}

function joinParagraphs(rows: Cell[][]): Cell[] {
  const paragraphs: Cell[][] = [];
  for (const row of rows) {
    for (const cell of row) {
      const lines = findParagraphAbove(paragraphs, cell, row.length === 1);
      if (
        lines &&
        lines.length < MAX_PARAGRAPH_LINE_COUNT &&
        isWrapped(lines[lines.length - 1].text, cell.text)
      ) {
        lines.push(cell);
      } else {
        paragraphs.push([cell]);
      }
    }
  }
  return paragraphs.map(lines => ({
    text: lines.map(line => line.text).reduce(joinWrappedLines),
    box: mergeBoxes(lines.flatMap(line => line.box ?? [])),
  }));
}

/** Groups recognized lines into cells, in reading order. */
export function buildCells(lines: TextLine[]): Cell[] {
  const boxes = getBoxes(lines);
  if (!boxes) {
    return joinParagraphs(lines.map(({text}) => [{text, box: null}]));
  }
  const fragments = lines.map(({text}, index) => ({text, box: boxes[index]}));
  const cells = joinParagraphs(groupRows(fragments).map(joinFragments));
  return groupRows(
    cells.flatMap(({text, box}) => (box ? [{text, box}] : [])),
  ).flat();
}
