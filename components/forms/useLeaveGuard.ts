import {useIntl} from 'react-intl';
import {useBackHandler, useNavigation} from '../../helpers/navigation';
import {useDialogs} from '../../helpers/useDialogs';
import {messages} from '../messages';

/**
 * Returns the function that closes the screen, after asking if there are
 * unsaved changes. Android's Back does the same.
 */
export function useLeaveGuard(hasUnsavedChanges: boolean): () => Promise<void> {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const dialogs = useDialogs();

  async function leaveScreen(): Promise<void> {
    const mayLeave =
      !hasUnsavedChanges ||
      (await dialogs.confirm({
        title: formatMessage(messages.discardTitle),
        message: formatMessage(messages.discardMessage),
        confirmLabel: formatMessage(messages.discard),
        cancelLabel: formatMessage(messages.keepEditing),
        isDestructive: true,
      }));
    if (mayLeave) {
      await navigation.close();
    }
  }

  useBackHandler(leaveScreen);
  return leaveScreen;
}
