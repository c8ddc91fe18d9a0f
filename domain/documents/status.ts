import {type CalendarDate, countDaysBetween} from '../calendarDate';
import type {Document} from './document';

const EXPIRING_WITHIN_DAYS = 30;

export type DocumentStatus = 'valid' | 'expiring' | 'expired' | 'noExpiry';

export function getDocumentStatus(
  {expiryDate}: Pick<Document, 'expiryDate'>,
  today: CalendarDate,
): DocumentStatus {
  if (expiryDate === null) {
    return 'noExpiry';
  }
  const daysLeft = countDaysBetween(today, expiryDate);
  if (daysLeft < 0) {
    return 'expired';
  }
  return daysLeft <= EXPIRING_WITHIN_DAYS ? 'expiring' : 'valid';
}

/** True from the issue date to the expiry date, both included. */
export function isValidOn(
  {issueDate, expiryDate}: Pick<Document, 'issueDate' | 'expiryDate'>,
  date: CalendarDate,
): boolean {
  return (
    (issueDate === null || issueDate <= date) &&
    (expiryDate === null || date <= expiryDate)
  );
}
