import type {DocumentType} from '../../documents/document';
import {
  getCaptionRun,
  getColumnNeighbors,
  getRowNeighbor,
  type Block,
  type Page,
} from '../page/page';
import {
  getCaptionRoles,
  getInlineRole,
  getRangeRoles,
  isExpiryRole,
  type DateRole,
} from './dateRoles';

export interface ClassifiedDate {
  value: string;
  role: DateRole;
  /** True when only line order links the date to its label. */
  isSequential: boolean;
}

/** Captions in two languages repeat a role. Any other surplus is ambiguous. */
function fitRoles(roles: DateRole[], {dates}: Block): DateRole[] {
  if (roles.length <= dates.length) {
    return roles;
  }
  const isRepeated =
    roles.every(role => role === roles[0]) || roles.every(isExpiryRole);
  return isRepeated ? roles.slice(-1) : ['unknown'];
}

/** Without frames, the nth date caption of a table labels its nth date. */
function getSequentialRoles(
  page: Page,
  block: Block,
  type: DocumentType | null,
): DateRole[] {
  const {captions, values} = getCaptionRun(page, block);
  const roles = captions.flatMap(caption =>
    getCaptionRoles(page, caption, type),
  );
  // A date with its own label is not one of the table's values.
  const dates = values.flatMap(value =>
    value.dates.filter(
      date => getInlineRole(page, value, date, type) !== 'ignoredDate',
    ),
  );
  if (captions.length > 1 && roles.length === dates.length) {
    const isAscending = dates[0]?.value < dates[1]?.value;
    const isSwapped =
      roles.length === 2 &&
      !roles.includes('ignoredDate') &&
      isExpiryRole(roles[0]) === isAscending;
    return (isSwapped ? roles.reverse() : roles).slice(
      dates.indexOf(block.dates[0]),
    );
  }
  const previous: Block | undefined = page[page.indexOf(block) - 1];
  if (!previous) {
    return [];
  }
  return fitRoles(
    previous.isCaption ? roles : getCaptionRoles(page, previous, type),
    block,
  );
}

/** Returns the roles that the caption to the left, or else above, gives. */
function getAdjacentRoles(
  page: Page,
  block: Block,
  type: DocumentType | null,
): DateRole[] {
  const left = getRowNeighbor(page, block, -1);
  const leftRoles = left ? getCaptionRoles(page, left, type) : [];
  if (leftRoles.length > 0) {
    return leftRoles.includes('ignoredDate')
      ? ['ignoredDate']
      : leftRoles.slice(-block.dates.length);
  }
  const aboveRoles = getColumnNeighbors(page, block, -1).flatMap(caption =>
    getCaptionRoles(page, caption, type),
  );
  if (aboveRoles.length > 0) {
    return fitRoles(aboveRoles, block);
  }
  return left && !/\d/.test(left.text) ? ['unknown'] : [];
}

function classifyBlockDates(
  page: Page,
  block: Block,
  type: DocumentType | null,
): ClassifiedDate[] {
  const {text, dates, box} = block;
  const inlineRoles = dates.map(date => getInlineRole(page, block, date, type));
  const getNeighborRoles = box ? getAdjacentRoles : getSequentialRoles;
  const neighborRoles = ['bare', 'from', 'until'].includes(inlineRoles[0])
    ? getNeighborRoles(page, block, type)
    : [];
  const roles = inlineRoles.map((role, index) =>
    role === 'bare' || neighborRoles[index] === 'ignoredDate'
      ? neighborRoles[index] ?? role
      : role,
  );
  for (let index = 1; index < dates.length; index++) {
    const separator = text.slice(dates[index - 1].end, dates[index].start);
    const rangeRoles = getRangeRoles(roles[index - 1], separator);
    if (rangeRoles && ['bare', 'unknown', 'until'].includes(roles[index])) {
      roles.splice(index - 1, 2, ...rangeRoles);
    }
  }
  return dates.map(({value}, index) => ({
    value,
    role: roles[index],
    isSequential: !box && inlineRoles[index] === 'bare' && dates.length === 1,
  }));
}

/** Finds every date on `page` and what its label says that it is. */
export function classifyDates(
  page: Page,
  type: DocumentType | null,
): ClassifiedDate[] {
  return page.flatMap(block => classifyBlockDates(page, block, type));
}
