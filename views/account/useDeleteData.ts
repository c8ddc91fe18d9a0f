import {useState} from 'react';
import {useIntl} from 'react-intl';
import {useAction} from '../../helpers/useAction';
import {useDialogs} from '../../helpers/useDialogs';
import {commonMessages} from '../../i18n/commonMessages';
import {
  runAccountCommand,
  selectHasAccount,
  selectSyncState,
} from '../../store/account';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {wipeLocalData} from '../../store/launch';
import {deletionMessages, failureMessages} from './messages';

type Scope = 'phone' | 'everywhere';

interface DataDeletion {
  deleteData(scope: Scope): Promise<void>;
  isDeleting: boolean;
}

export function useDeleteData(): DataDeletion {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const hasAccount = useAppSelector(selectHasAccount);
  const {status, pendingCount} = useAppSelector(selectSyncState);
  const [isDeleting, setIsDeleting] = useState(false);
  const failureTitle = formatMessage(deletionMessages.failed);

  function getPhoneWarning(): string {
    if (!hasAccount) {
      return formatMessage(deletionMessages.noAccountMessage);
    }
    return status === 'upToDate'
      ? formatMessage(deletionMessages.syncedMessage)
      : formatMessage(deletionMessages.unsyncedMessage, {count: pendingCount});
  }

  async function deleteConfirmedData(scope: Scope): Promise<void> {
    const outcome = await dispatch(
      runAccountCommand(commands =>
        scope === 'phone' ? commands.signOut() : commands.deleteAccount(),
      ),
    );
    // The wipe removes the session too, so only a failed account deletion stops it.
    if (outcome === 'done' || scope === 'phone') {
      await dispatch(wipeLocalData());
    } else {
      const cause = formatMessage(failureMessages[outcome]);
      dialogs.alert({
        title: failureTitle,
        message: formatMessage(deletionMessages.nothingDeleted, {cause}),
      });
    }
  }

  const deletion = useAction(async (scope: Scope) => {
    const isConfirmed = await dialogs.confirm({
      title: formatMessage(
        scope === 'phone'
          ? deletionMessages.phoneTitle
          : deletionMessages.everywhereTitle,
      ),
      message:
        scope === 'phone'
          ? getPhoneWarning()
          : formatMessage(deletionMessages.everywhereMessage),
      confirmLabel: formatMessage(commonMessages.delete),
      isDestructive: true,
    });
    if (isConfirmed) {
      setIsDeleting(true);
      await deleteConfirmedData(scope).finally(() => setIsDeleting(false));
    }
  }, failureTitle);

  return {deleteData: deletion.run, isDeleting};
}
