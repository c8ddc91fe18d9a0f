import {countDaysBetween} from '../../calendarDate';
import type {DocumentType} from '../../documents/document';
import {findFirst, type Page} from '../page/page';
import {createPhraseFinder} from '../page/phrases';
import {PERMANENCE_TERMS} from '../vocabulary/documentTypes';
import {classifyDates, type ClassifiedDate} from './classifyDates';
import type {DateRole} from './dateRoles';

interface Validity {
  issueDate: string | null;
  startDate: string | null;
  expiryDate: string | null;
  isPermanent: boolean;
}

// In order of precedence.
const ISSUE_ROLES: DateRole[] = ['issue', 'start', 'from', 'date', 'huntDay'];
const START_ROLES: DateRole[] = ['start', 'from', 'huntDay'];
const EXPIRY_ROLES: DateRole[] = ['expiry', 'until', 'huntDay', 'validity'];

const NON_EXPIRING_TYPES: (DocumentType | null)[] = [
  'weaponGuide',
  'hunterExam',
];
const DAYS_PER_YEAR = 365.25;
const MIN_UNLABELLED_TERM_DAYS = 28;
/** Longer than a ten-year DNI, and shorter than the minimum age of a hunter. */
const MAX_TERM_DAYS = 11 * DAYS_PER_YEAR;
/** An earlier date with no label and no companion may be a birth date. */
const MIN_LONE_ISSUE_DATE = '2015-01-01';
const MIN_EXPIRY_DATE = '2010-01-01';

const findPermanenceTerms = createPhraseFinder(PERMANENCE_TERMS);

function getValues(dates: ClassifiedDate[], ...roles: DateRole[]): string[] {
  const matches = dates.filter(date => roles.includes(date.role));
  return [...new Set(matches.map(date => date.value))];
}

function getLabelledIssueDate(dates: ClassifiedDate[]): string | null {
  return findFirst(ISSUE_ROLES, role => {
    const values = getValues(dates, role);
    // A renewed policy also prints the start of its first term.
    return role === 'start' ? values.sort().pop() : values[0];
  });
}

function getStartDate(
  dates: ClassifiedDate[],
  expiryDate: string | null,
): string | null {
  return findFirst(START_ROLES, role =>
    getValues(dates, role)
      .filter(value => !expiryDate || value <= expiryDate)
      .sort()
      .pop(),
  );
}

/** Returns the candidates of the best role; several mean a contradiction. */
function getExpiryCandidates(dates: ClassifiedDate[]): string[] | null {
  // Line order can pair a label with its neighbor's value, and "Vigencia" can
  // label either end of a term. Both count only for the latest date.
  const latest = dates
    .filter(date => date.role !== 'ignoredDate')
    .map(date => date.value)
    .sort()
    .pop();
  const reliableDates = dates.filter(
    ({value, role, isSequential}) =>
      value === latest || !(isSequential || role === 'validity'),
  );
  return findFirst(EXPIRY_ROLES, role => {
    const values = getValues(reliableDates, role);
    // "Vence el…, queda renovada hasta…": a later "hasta" is a contradiction.
    const extensions = getValues(reliableDates, 'until').filter(
      value => value > values[0],
    );
    return values.length > 0 ? [...new Set([...values, ...extensions])] : null;
  });
}

function isWholeYearTerm(start: string, end: string): boolean {
  const days = countDaysBetween(start, end);
  const years = Math.round(days / DAYS_PER_YEAR);
  return years > 0 && Math.abs(days - years * DAYS_PER_YEAR) <= 2;
}

/** A date whole years before an unlabelled one was paired with the wrong label. */
function isTermStart(value: string, dates: ClassifiedDate[]): boolean {
  return getValues(dates, 'bare').some(end => isWholeYearTerm(value, end));
}

/**
 * Without a label, the latest date is the expiry date, provided that an
 * earlier date makes a plausible term with it.
 */
function inferExpiryDate(dates: ClassifiedDate[]): string | null {
  const latest = getValues(dates, 'bare', 'unknown').sort().pop();
  if (!latest) {
    return null;
  }
  const bareValues = getValues(dates, 'bare');
  const hasTerm = getValues(dates, 'bare', 'unknown', ...ISSUE_ROLES).some(
    start =>
      countDaysBetween(start, latest) <= MAX_TERM_DAYS &&
      (isWholeYearTerm(start, latest) ||
        (bareValues.includes(start) &&
          bareValues.includes(latest) &&
          countDaysBetween(start, latest) >= MIN_UNLABELLED_TERM_DAYS)),
  );
  return hasTerm ? latest : null;
}

/** Without a label, the earliest date that is not a birth date is the issue date. */
function inferIssueDate(
  dates: ClassifiedDate[],
  expiryDate: string | null,
): string | null {
  const bareValues = getValues(dates, 'bare').sort();
  if (!expiryDate) {
    const isUnambiguous = dates.every(date => date.role === 'bare');
    return (
      (isUnambiguous &&
        bareValues.find(value => value >= MIN_LONE_ISSUE_DATE)) ||
      null
    );
  }
  const candidates = getValues(dates, 'bare', 'unknown')
    .filter(value => value < expiryDate)
    .filter(value => countDaysBetween(value, expiryDate) <= MAX_TERM_DAYS)
    .sort();
  return (
    candidates.find(value => isWholeYearTerm(value, expiryDate)) ??
    candidates.find(value => bareValues.includes(value)) ??
    null
  );
}

function isPlausibleExpiry(
  expiryDate: string,
  issueDate: string | null,
  type: DocumentType | null,
): boolean {
  const days = issueDate ? countDaysBetween(issueDate, expiryDate) : 0;
  return (
    expiryDate >= MIN_EXPIRY_DATE &&
    // Only a permit or a policy can last a single day.
    days >=
      (issueDate && type !== 'groundPermit' && type !== 'insurance' ? 1 : 0) &&
    (days <= MAX_TERM_DAYS || type === 'idCard')
  );
}

function saysPermanent(pages: Page[]): boolean {
  return pages
    .flat()
    .flatMap(block => findPermanenceTerms(block.text))
    .some(term => term.kind === 'permanent');
}

export function extractValidity(
  pages: Page[],
  type: DocumentType | null,
): Validity {
  // In an unknown kind of document, "hasta" alone can introduce any deadline.
  const datesByPage = pages.map(page =>
    classifyDates(page, type).filter(
      date => type !== 'other' || date.role !== 'until',
    ),
  );
  const dates = datesByPage.flat();
  const issueDate = getLabelledIssueDate(dates);
  const canExpire = !NON_EXPIRING_TYPES.includes(type);
  const candidates = canExpire
    ? findFirst(datesByPage, getExpiryCandidates)
    : [];
  const isPermanent = !candidates?.length && saysPermanent(pages);
  const canInfer = !candidates && !isPermanent && type !== 'other';
  const labelledExpiry =
    candidates?.length === 1 && !isTermStart(candidates[0], dates)
      ? candidates[0]
      : null;
  const expiry = canInfer ? inferExpiryDate(dates) : labelledExpiry;
  const expiryDate =
    expiry && isPlausibleExpiry(expiry, issueDate, type) ? expiry : null;
  return {
    issueDate: issueDate ?? inferIssueDate(dates, expiryDate),
    startDate: getStartDate(dates, expiryDate),
    expiryDate,
    isPermanent,
  };
}
