import type {TextLine} from '../../textLine';
import {getBoxes, isBeneath, isSameRow, type Box} from './geometry';
import {findLabels, hasOnlyLabels} from './labels';
import {countWords, foldText} from './words';

/** A run of text that reads continuously: a table cell, heading or paragraph. */
export interface Cell {
  text: string;
  /** The box of the last line, when the cell has several. */
  box: Box | null;
}

type PositionedCell = Cell & {box: Box};

const MAX_WORD_GAP_IN_HEIGHTS = 1.3;
const MAX_PARAGRAPH_LENGTH = 1000;
const MIN_PROSE_LINE_LENGTH = 50;
const OPEN_ENDING =
  /(?:\b(?:de|del|el|la|las|al|con|que|hasta|desde|dia|fins|ata|do|da|dna\.?|don|dona)|\d ?-|,)$/;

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
      previous.text += ` ${text}`;
      previous.box = {...previous.box, right: box.right};
    } else {
      cells.push({text, box});
    }
  }
  return cells;
}

/** True when the sentence in `line` continues in `nextLine`. */
function isWrapped(line: string, nextLine: string): boolean {
  const nextLabels = findLabels(nextLine);
  const isNextLineField =
    /^[A-ZÁÉÍÓÚ]/.test(nextLine) &&
    (/^[^:\d]{1,30}:/.test(nextLine) || hasOnlyLabels(nextLine, nextLabels));
  if (isNextLineField || hasOnlyLabels(line, findLabels(line))) {
    return false;
  }
  if (OPEN_ENDING.test(foldText(line)) || / (?:a|y|D\.)$/.test(line)) {
    return true;
  }
  if (/^(?:de|del|al|a|hasta|fins|ata|y) |^- ?\d/.test(nextLine)) {
    return countWords(line) > 1;
  }
  const isProse =
    line.length >= MIN_PROSE_LINE_LENGTH &&
    (line.match(/ [a-záéíóú]{2,}/g) ?? []).length >= 3 &&
    (/[,.]/.test(line + nextLine) || /^[a-z\d]/.test(nextLine));
  return (
    !line.endsWith('.') &&
    (isProse || (/^[a-záéíóú]{3}/.test(nextLine) && countWords(line) > 2))
  );
}

/** Appends each wrapped line to the cell that it continues. */
function joinParagraphs(rows: Cell[][]): Cell[] {
  const cells: Cell[] = [];
  let lastLine = '';
  for (const row of rows) {
    const previous = cells[cells.length - 1];
    const [{text, box}] = row;
    const isContinuation =
      row.length === 1 &&
      previous?.text.length < MAX_PARAGRAPH_LENGTH &&
      (!box || !previous.box || isBeneath(box, previous.box)) &&
      isWrapped(lastLine, text);
    if (isContinuation) {
      previous.text += ` ${text}`;
      // A table value keeps the box that is level with its label.
      const neighbor = cells[cells.length - 2]?.box;
      if (!neighbor || !previous.box || !isSameRow(neighbor, previous.box)) {
        previous.box = box;
      }
    } else {
      cells.push(...row);
    }
    lastLine = row[row.length - 1].text;
  }
  return cells;
}

/** Groups recognized lines into cells, in reading order. */
export function buildCells(lines: TextLine[]): Cell[] {
  const boxes = getBoxes(lines);
  const rows = boxes
    ? groupRows(lines.map(({text}, index) => ({text, box: boxes[index]}))).map(
        joinFragments,
      )
    : lines.map(({text}) => [{text, box: null}]);
  return joinParagraphs(rows);
}
