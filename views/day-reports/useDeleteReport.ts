import {useIntl} from 'react-intl';
import {useDeletion} from '../../components/useDeletion';
import type {DayReport} from '../../domain/hunts/dayReport';
import {useAppDispatch} from '../../store/hooks';
import {deleteRecord} from '../../store/records';
import {summarizeReports} from './formatReport';
import {messages} from './messages';

/** The action is still running during `onDeleted`. */
export function useDeleteReport(
  onDeleted?: () => Promise<void>,
): ReturnType<typeof useDeletion<DayReport>> {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  return useDeletion<DayReport>({
    describe: report => ({
      title: formatMessage(messages.deleteTitle),
      message: formatMessage(messages.deleteMessage, {
        summary: summarizeReports([report]),
      }),
    }),
    async perform(report) {
      await dispatch(deleteRecord(report));
      await onDeleted?.();
    },
    errorTitle: formatMessage(messages.deleteFailed),
  });
}
