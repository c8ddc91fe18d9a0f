import {differenceInYears} from 'date-fns/differenceInYears';
import {DOCUMENT_STATUS_TONES} from '../../components/documentAppearance';
import {
  type CalendarDate,
  countDaysBetween,
  toLocalDate,
} from '../../domain/calendarDate';
import type {Document} from '../../domain/documents/document';
import {getDocumentStatus} from '../../domain/documents/status';
import type {Tone} from '../../helpers/theme';
import {formatLongDate} from '../../i18n/dates';
import {intl} from '../../i18n/intl';
import {messages} from './messages';

/** A shorter time is counted in days. */
const MIN_YEAR_COUNT = 2;

interface ValidityText {
  tone: Tone;
  label: string;
  /** The time to or since the expiry date. Null without one. */
  detail: string | null;
}

function describeExpiry(expiryDate: CalendarDate, today: CalendarDate): string {
  const isExpired = expiryDate < today;
  const yearCount = Math.abs(
    differenceInYears(toLocalDate(expiryDate), toLocalDate(today)),
  );
  return yearCount >= MIN_YEAR_COUNT
    ? intl.formatMessage(
        isExpired ? messages.yearsExpired : messages.yearsLeft,
        {count: yearCount},
      )
    : intl.formatMessage(isExpired ? messages.daysExpired : messages.daysLeft, {
        count: Math.abs(countDaysBetween(today, expiryDate)),
      });
}

export function describeValidity(
  document: Document,
  today: CalendarDate,
): ValidityText {
  const {issueDate, expiryDate} = document;
  if (issueDate && issueDate > today) {
    return {
      tone: 'primary',
      label: intl.formatMessage(messages.notStarted),
      detail: intl.formatMessage(messages.startsOn, {
        date: formatLongDate(issueDate, today),
      }),
    };
  }
  const status = getDocumentStatus(document, today);
  return {
    tone: DOCUMENT_STATUS_TONES[status],
    label: intl.formatMessage(messages[status]),
    detail: expiryDate && describeExpiry(expiryDate, today),
  };
}
