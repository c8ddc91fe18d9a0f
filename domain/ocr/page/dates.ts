import {isExists} from 'date-fns';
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
const SEPARATOR = '(?: ?[/.,-] ?| )';
const OF = "[ ./,-]{0,2}(?:del? ?|d['’ ] ?)?";
// A lone digit before the day is the first half of a day that was split.
const START = '(?<![a-z\\d])(?<!(?:^|[ :])\\d (?=\\d\\D))';
const END = '(?!\\d)';

/** `order` gives the capture groups: day, month and year. */
const FORMATS = [
  {
    order: 'ymd',
    source: `${START}(\\d{4}) ?[/.-] ?${DAY} ?[/.-] ?${DAY}${END}`,
  },
  {
    order: 'dmy',
    source: `${START}${DAY}${SEPARATOR}${DAY}${SEPARATOR}${YEAR}${END}`,
  },
  {order: 'dmy', source: `(?<=[a-z]{2})(\\d\\d)/(\\d\\d)/(\\d{4})${END}`},
  {
    order: 'dmy',
    source: `${START}${DAY}°?${OF}${MONTH}${OF}(?:ano )?${YEAR}${END}`,
  },
  {
    order: 'ymd',
    source: `(\\d{4}) ?\\(?e?\\)?ko ${MONTH}(?:ren|k)? ${DAY}${END}`,
  },
  {
    order: 'dmy',
    source: `${START}${DAY}[ /.-]${MONTH}\\.?[ /.-](\\d\\d)${END}`,
  },
  {
    order: 'dmy',
    source: `${START}(?<!\\w[/.])${DAY}[/.-]${DAY}[/.-](\\d\\d)(?!\\w|[/.]\\d| \\d\\d?(?![\\d:./-]))`,
  },
  {
    order: 'dmy',
    source: '(?<![\\w/.-]|\\d )(\\d\\d) (\\d\\d) (\\d\\d)(?! ?\\d|\\w)',
  },
].map(({order, source}) => ({order, pattern: new RegExp(source, 'g')}));

/** The start of "del 1 al 15 de marzo de 2027" or "del 1 de marzo al 2 de…". */
const ABBREVIATED_RANGE_START = new RegExp(
  `(?<=\\b(?:del?|el|dias|do) )(\\d\\d?)(?:${OF}${MONTH})?(?= (?:al?|ao|y|y el|hasta el) $)`,
);

function parseDigits(text: string): number {
  return Number(
    text.replace(/\D/g, character => DIGITS_BY_MISREAD[character] ?? ''),
  );
}

function parseMonth(text: string): number {
  return MONTHS_BY_NAME.get(text.replace(/0/g, 'o')) ?? parseDigits(text);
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

/** Finds the calendar dates printed in `text`, in order of appearance. */
export function findDates(text: string): PrintedDate[] {
  const folded = foldText(text);
  const dates: PrintedDate[] = [];
  for (const {order, pattern} of FORMATS) {
    // Masking stops a later format from matching part of a date already found.
    const masked = dates.reduce(
      (result, {start, end}) =>
        result.slice(0, start) + '#'.repeat(end - start) + result.slice(end),
      folded,
    );
    for (const match of masked.matchAll(pattern)) {
      const getPart = (part: string): string => match[order.indexOf(part) + 1];
      const value = formatDate(
        parseYear(getPart('y')),
        parseMonth(getPart('m')),
        parseDigits(getPart('d')),
      );
      if (value) {
        const start = match.index;
        dates.push({value, start, end: start + match[0].length});
      }
    }
  }
  return dates
    .sort((first, second) => first.start - second.start)
    .flatMap(date => [...findRangeStart(folded, date), date]);
}
