import {toCalendarDate} from '../domain/calendarDate';
import type {Reminder} from '../domain/reminders/reminders';
import type {LocalNotification} from '../services/notifications';
import {createMessages} from './createMessages';
import {formatLongDate} from './dates';
import {getDocumentTypeNoun} from './documents';
import {intl} from './intl';

const messages = createMessages('reminders', {
  title:
    'Tu {document} caduca {offsetDays, plural, =1 {mañana} =7 {en una semana} other {en # días}}',
  body: 'Vale hasta el {date}. Toca para abrir el documento y renovarlo.',
});

/** The text appears on the lock screen, so it holds nothing that the user typed. */
export function buildReminderNotification(
  reminder: Reminder,
): LocalNotification {
  const {id, documentId, documentType, expiryDate, fireAt, offsetDays} =
    reminder;
  return {
    id,
    documentId,
    fireAt,
    title: intl.formatMessage(messages.title, {
      document: getDocumentTypeNoun(documentType),
      offsetDays,
    }),
    body: intl.formatMessage(messages.body, {
      date: formatLongDate(expiryDate, toCalendarDate(fireAt)),
    }),
  };
}
