import type {MessageDescriptor} from 'react-intl';
import type {IconName} from '../../components/Icon';
import {
  type CalendarDate,
  countDaysBetween,
  toCalendarDate,
} from '../../domain/calendarDate';
import type {Tone} from '../../helpers/theme';
import {formatLongDate, formatTime} from '../../i18n/dates';
import {intl} from '../../i18n/intl';
import type {SyncState} from '../../sync/syncState';
import {failureMessages, messages, statusMessages} from './messages';

interface SyncDescription {
  tone: Tone;
  icon: IconName;
  /** Short enough for a badge. */
  label: string;
  detail: string;
}

const {formatMessage} = intl;

function describeFailure({failure, pendingCount}: SyncState): SyncDescription {
  const detail = formatMessage(failureMessages[failure ?? 'failed']);
  if (failure === 'serverStorageFull' || failure === 'phoneStorageFull') {
    return {
      tone: 'error',
      icon: 'warning',
      label: formatMessage(statusMessages.storageFull),
      detail,
    };
  }
  const label = formatMessage(
    pendingCount > 0 ? statusMessages.pending : statusMessages.failed,
    {count: pendingCount},
  );
  return {tone: 'warning', icon: 'clock-circle', label, detail};
}

export function describeSyncState(state: SyncState): SyncDescription {
  const describe = (
    tone: Tone,
    icon: IconName,
    label: keyof typeof statusMessages,
    detail: MessageDescriptor,
  ): SyncDescription => ({
    tone,
    icon,
    label: formatMessage(statusMessages[label]),
    detail: formatMessage(detail),
  });
  switch (state.status) {
    case 'off':
      return describe('primary', 'cloud', 'off', messages.noAccountDetail);
    case 'upToDate':
      return describe(
        'success',
        'cloud-sync',
        'upToDate',
        statusMessages.upToDateDetail,
      );
    case 'syncing':
      return describe(
        'primary',
        'sync',
        'syncing',
        statusMessages.syncingDetail,
      );
    case 'offline':
      return describe(
        'warning',
        'disconnect',
        'offline',
        statusMessages.offlineDetail,
      );
    case 'actionRequired':
      return state.accountStep === 'sessionExpired'
        ? describe(
            'error',
            'login',
            'sessionExpired',
            failureMessages.sessionExpired,
          )
        : describe(
            'warning',
            'key',
            'setupIncomplete',
            statusMessages.setupIncompleteDetail,
          );
    case 'failed':
      return describeFailure(state);
  }
}

/** "Hoy a las 7:40" */
export function describeLastSync(
  lastSyncedAt: number | null,
  today: CalendarDate,
): string {
  if (lastSyncedAt === null) {
    return formatMessage(statusMessages.neverSynced);
  }
  const date = toCalendarDate(lastSyncedAt);
  return formatMessage(statusMessages.lastSyncedAt, {
    daysAgo: countDaysBetween(date, today),
    date: formatLongDate(date, today),
    hour: new Date(lastSyncedAt).getHours(),
    time: formatTime(lastSyncedAt),
  });
}
