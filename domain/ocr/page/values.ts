import type {Label, LabelKind} from './labels';
import {
  getCaptionRun,
  getColumnNeighbors,
  getRowNeighbor,
  type Block,
  type Page,
} from './page';
import {countWords} from './words';

export interface LabelOccurrence {
  page: Page;
  block: Block;
  label: Label;
}

export function findOccurrences(
  pages: Page[],
  kind: LabelKind,
): LabelOccurrence[] {
  return pages.flatMap(page =>
    page.flatMap(block =>
      block.labels
        .filter(label => label.kind === kind)
        .map(label => ({page, block, label})),
    ),
  );
}

/** True when the label heads a field, rather than being a word of a sentence. */
export function isFieldLabel({block, label}: LabelOccurrence): boolean {
  const prefix = block.text.slice(0, label.start);
  return (
    block.isCaption ||
    /^(?:\W|\d|datos del?|dades del?)*$|\d[A-Z]?\W*$|\/ ?$/i.test(prefix) ||
    /^[^\w,]{0,3}:/.test(block.text.slice(label.end))
  );
}

function getSequentialValueBlocks(page: Page, block: Block): Block[] {
  const index = page.indexOf(block);
  if (!block.isCaption) {
    return page.slice(index + 1, index + 2);
  }
  const {captions, values} = getCaptionRun(page, block);
  // Surplus captions are headings, and those precede the table.
  const surplus = Math.max(0, captions.length - values.length);
  const aligned = values[captions.indexOf(block) - surplus];
  const others = values
    .slice(0, captions.length)
    .filter(value => value !== aligned);
  // On a tilted photo, a value can be recognized just before its label.
  const unclaimed = page
    .slice(Math.max(0, index - 1), index)
    .filter(
      previous =>
        previous.labels.length === 0 && index > 1 && !page[index - 2].isCaption,
    );
  return [...(aligned ? [aligned, ...others] : []), ...unclaimed];
}

/** Returns the blocks that may hold the value of the label that ends `block`. */
export function getValueBlocks(page: Page, block: Block): Block[] {
  if (!block.box) {
    return getSequentialValueBlocks(page, block);
  }
  const right = getRowNeighbor(page, block, 1);
  // A value beside another caption belongs to that caption.
  const below = getColumnNeighbors(page, block, 1).filter(
    value => !getRowNeighbor(page, value, -1)?.isCaption,
  );
  return right && !right.isCaption ? [right, ...below] : below;
}

/** Returns the texts that may start with the label's value, likeliest first. */
export function getValueTexts({page, block, label}: LabelOccurrence): string[] {
  const suffix = block.text.slice(label.end).replace(/^ ?\(.*?\)/, '');
  const hasInlineValue = !block.isCaption && countWords(suffix) > 0;
  return hasInlineValue
    ? [suffix]
    : getValueBlocks(page, block).map(value => value.text);
}
