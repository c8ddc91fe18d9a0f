import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {useServices} from '../../services/context';
import {useAppSelector} from '../../store/hooks';
import {selectUnreadableCount} from '../../store/records';
import {selectReminderStatus} from '../../store/reminders';
import {messages} from './messages';

export function HomeBanners(): ReactElement {
  const {formatMessage} = useIntl();
  const {system} = useServices();
  const reminderStatus = useAppSelector(selectReminderStatus);
  const unreadableCount = useAppSelector(selectUnreadableCount);
  return (
    <>
      {unreadableCount > 0 && (
        <Banner
          tone="error"
          title={formatMessage(messages.unreadableTitle, {
            count: unreadableCount,
          })}
          message={formatMessage(messages.unreadableMessage)}
        />
      )}
      {reminderStatus === 'permissionDenied' && (
        <Banner
          tone="warning"
          icon="bell"
          title={formatMessage(messages.remindersOffTitle)}
          message={formatMessage(messages.remindersOffMessage)}
          onPress={() => system.openSettings()}
        />
      )}
      {reminderStatus === 'failed' && (
        <Banner
          tone="warning"
          icon="bell"
          title={formatMessage(messages.remindersFailedTitle)}
          message={formatMessage(messages.remindersFailedMessage)}
        />
      )}
    </>
  );
}
