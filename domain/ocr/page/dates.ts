import {isExists} from 'date-fns/isExists';
import {MONTH_NAMES} from '../vocabulary/months';
import {foldText, type Span} from './words';

export interface PrintedDate extends Span {
  /** YYYY-MM-DD */
  value: string;
}

const MIN_YEAR = 1900;
const MAX_YEAR = 2069;
const TWO_DIGIT_YEAR_PIVOT = 50;

const MONTHS_BY_NAME = new Map(
  MONTH_NAMES.flatMap((names, index) =>
    names.split(' ').map(name => [name, index + 1] as const),
  ),
);
const ROMAN_MONTHS = 'i ii iii iv v vi vii viii ix x xi xii'.split(' ');
const DIGITS_BY_MISREAD: Record<string, string> = {
  o: '0',
  i: '1',
  l: '1',
  s: '5',
};

const DIGIT = '[\\doils]';
const DAY = `(${DIGIT}{2}|\\d)`;
const YEAR = `([12il]${DIGIT}{3}|[12]\\.\\d{3})`;
const MONTH = `(${[...MONTHS_BY_NAME.keys()].join('|').replace(/o/g, '[o0]')})`;
const SEPARATOR = '(?: ?,?[/.,-] ?| )';
const OF = "[ ./,-]{0,2}(?:del? ?|d['’ ] ?)?";
// A lone digit before the day is the first half of a day that was split.
const START = '(?<![a-z\\d])(?<!(?:^|[ :/])\\d (?=\\d\\D))';
// More digits after a short year mean that a four-digit year was split or misread.
const SHORT_YEAR = '(\\d\\d)(?![\\w?]|[/.,:]\\d| \\d\\d?(?![\\d:./-]))';
const END = '(?!\\d)';

/** Each pattern captures day, month and year, in the given order. */
const FORMATS = [
  // 2027-05-12
  ['ymd', `${START}(\\d{4})[/.-] ?${DAY}[/.-] ?${DAY}(?![/.]?\\d)`],
  // 12/05/2027, 12 05 2027
  [
    'dmy',
    `${START}(${DIGIT}{2})${SEPARATOR}(${DIGIT}{2})${SEPARATOR}${YEAR}${END}`,
  ],
  // 2.5.2027
  ['dmy', `${START}${DAY} ?[/.-] ?${DAY} ?[/.-] ?${YEAR}${END}`],
  // hasta12/05/2027, 12/0 5/20 27
  ['dmy', `(?<!\\d)(\\d ?\\d) ?/ ?(\\d ?\\d) ?/ ?(2 ?0 ?\\d ?\\d)${END}`],
  // 12 de mayo de 2027, 12 MAY 2027
  ['dmy', `${START}${DAY}°?${OF}${MONTH}${OF}(?:ano )?${YEAR}${END}`],
  // 2027ko maiatzaren 12a
  ['ymd', `(\\d{4}) ?\\(?e?\\)?ko ${MONTH}(?:ren|k)? ${DAY}${END}`],
  // 12-V-2027
  ['dmy', `${START}${DAY}[/.-]([ivx]{1,4})[/.-]${YEAR}${END}`],
  // 12-may-27
  ['dmy', `${START}${DAY}[ /.-]${MONTH}\\.?[ /.-]${SHORT_YEAR}`],
  // 12/05/27
  ['dmy', `${START}(?<!\\w[/.]|[a-z]-)${DAY}[/.-]${DAY}[/.-]${SHORT_YEAR}`],
  // 12 05 27, unless it is part of a longer group such as a phone number
  ['dmy', '(?<![\\w/.-]|\\d )(\\d\\d) (\\d\\d) (\\d\\d)(?![ /.-]?\\d|\\w)'],
].map(([order, source]) => ({order, pattern: new RegExp(source, 'g')}));

/** The start of "del 1 al 15 de marzo de 2027" or "del 1 de marzo al 2 de…". */
const ABBREVIATED_RANGE_START = new RegExp(
  `(?<=\\b(?:del?|el|dias|do) |[l1]['’])(\\d\\d?)(?:${OF}${MONTH})?(?=(?:, \\d\\d?)* (?:al?|ao|y|y el|hasta el) $)`,
);

function parseDigits(text: string): number {
  return Number(
    text.replace(/\D/g, character => DIGITS_BY_MISREAD[character] ?? ''),
  );
}

function parseMonth(text: string): number {
  const romanMonth = ROMAN_MONTHS.indexOf(text) + 1;
  return (
    MONTHS_BY_NAME.get(text.replace(/0/g, 'o')) ??
    (romanMonth || parseDigits(text))
  );
}

function parseYear(text: string): number {
  const year = parseDigits(text);
  if (text.length > 2) {
    return year;
  }
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

function formatDate(year: number, month: number, day: number): string | null {
  return year >= MIN_YEAR && year <= MAX_YEAR && isExists(year, month - 1, day)
    ? [year, month, day].map(part => String(part).padStart(2, '0')).join('-')
    : null;
}

function findRangeStart(folded: string, end: PrintedDate): PrintedDate[] {
  const match = ABBREVIATED_RANGE_START.exec(folded.slice(0, end.start));
  if (!match) {
    return [];
  }
  const [endYear, endMonth] = end.value.split('-').map(Number);
  const month = match[2] ? parseMonth(match[2]) : endMonth;
  const year = month > endMonth ? endYear - 1 : endYear;
  const value = formatDate(year, month, Number(match[1]));
  return value
    ? [{value, start: match.index, end: match.index + match[0].length}]
    : [];
}

function findMatches(folded: string): PrintedDate[] {
  return FORMATS.flatMap(({order, pattern}) =>
    [...folded.matchAll(pattern)].flatMap(match => {
      const getPart = (part: string): string => match[order.indexOf(part) + 1];
      const value = formatDate(
        parseYear(getPart('y')),
        parseMonth(getPart('m')),
        parseDigits(getPart('d')),
      );
      const start = match.index;
      return value ? [{value, start, end: start + match[0].length}] : [];
    }),
  );
}

/** Finds the calendar dates printed in `text`, in order of appearance. */
export function findDates(text: string): PrintedDate[] {
  const folded = foldText(text);
  const dates: PrintedDate[] = [];
  // Of overlapping matches the leftmost wins: another one spans two dates.
  for (const date of findMatches(folded).sort((a, b) => a.start - b.start)) {
    if (date.start >= (dates[dates.length - 1]?.end ?? 0)) {
      dates.push(...findRangeStart(folded, date), date);
    }
  }
  return dates;
}
