import {useIntl} from 'react-intl';
import type {DayReport} from '../../domain/hunts/dayReport';
import {useAction} from '../../helpers/useAction';
import {useDialogs} from '../../helpers/useDialogs';
import {commonMessages} from '../../i18n/commonMessages';
import {useAppDispatch} from '../../store/hooks';
import {deleteRecord} from '../../store/records';
import {summarizeReports} from './formatReport';
import {messages} from './messages';

/** Asks first. The action is still running during `onDeleted`. */
export function useDeleteReport(
  onDeleted?: () => Promise<void>,
): ReturnType<typeof useAction<[DayReport]>> {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  return useAction(async (report: DayReport) => {
    const isConfirmed = await dialogs.confirm({
      title: formatMessage(messages.deleteTitle),
      message: formatMessage(messages.deleteMessage, {
        summary: summarizeReports([report]),
      }),
      confirmLabel: formatMessage(commonMessages.delete),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteRecord(report));
      await onDeleted?.();
    }
  }, formatMessage(messages.deleteFailed));
}
