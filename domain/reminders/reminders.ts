import {setHours} from 'date-fns/setHours';
import {subDays} from 'date-fns/subDays';
import {type CalendarDate, toLocalDate} from '../calendarDate';
import type {Document, DocumentType} from '../documents/document';

const REMINDER_OFFSET_DAYS = [30, 7, 1];

/** iOS keeps 64 pending notifications, and Android documents 50. */
const MAX_SCHEDULED_REMINDERS = 48;

export const DEFAULT_REMINDER_HOUR = 9;

export interface Reminder {
  /** Changes with the document or `fireAt`, so an id is never rescheduled. */
  id: string;
  documentId: string;
  documentType: DocumentType;
  expiryDate: CalendarDate;
  offsetDays: number;
  /** Epoch milliseconds. */
  fireAt: number;
}

interface ReconciliationOptions {
  now: number;
  reminderHour: number;
  scheduledIds: string[];
}

interface ReminderChanges {
  remindersToSchedule: Reminder[];
  idsToCancel: string[];
}

function getReminders(
  {id, updatedAt, type, expiryDate}: Document,
  reminderHour: number,
): Reminder[] {
  if (expiryDate === null) {
    return [];
  }
  return REMINDER_OFFSET_DAYS.map(offsetDays => {
    const fireAt = setHours(
      subDays(toLocalDate(expiryDate), offsetDays),
      reminderHour,
    ).getTime();
    return {
      id: `${id}:${updatedAt}:${fireAt}`,
      documentId: id,
      documentType: type,
      expiryDate,
      offsetDays,
      fireAt,
    };
  });
}

/** Compares the soonest reminders of `documents` with `scheduledIds`. */
export function getReminderChanges(
  documents: Document[],
  {now, reminderHour, scheduledIds}: ReconciliationOptions,
): ReminderChanges {
  const reminders = documents.flatMap(document =>
    getReminders(document, reminderHour),
  );
  const upcomingReminders = reminders
    .filter(reminder => reminder.fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_SCHEDULED_REMINDERS);
  // Android delivers inexact alarms late, so an overdue one is left to fire.
  const overdueReminders = reminders.filter(reminder => reminder.fireAt <= now);
  const retainedIds = new Set(
    [...upcomingReminders, ...overdueReminders].map(reminder => reminder.id),
  );
  return {
    remindersToSchedule: upcomingReminders.filter(
      reminder => !scheduledIds.includes(reminder.id),
    ),
    idsToCancel: scheduledIds.filter(id => !retainedIds.has(id)),
  };
}
