import {useIntl} from 'react-intl';
import {useAction} from '../../helpers/useAction';
import {useDialogs} from '../../helpers/useDialogs';
import {runAccountCommand} from '../../store/account';
import {useAppDispatch} from '../../store/hooks';
import type {AccountCommands} from '../../sync/accountCommands';
import type {FailureCause} from '../../sync/syncState';
import {failureMessages, messages} from './messages';

/** Like `useAction`, for a command that resolves its failure as an outcome. */
export function useAccountAction(
  command: (
    commands: AccountCommands,
  ) => Promise<'done' | 'cancelled' | FailureCause>,
): ReturnType<typeof useAction<[]>> {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const title = formatMessage(messages.commandFailed);
  return useAction(async () => {
    const outcome = await dispatch(runAccountCommand(command));
    if (outcome !== 'done' && outcome !== 'cancelled') {
      dialogs.alert({title, message: formatMessage(failureMessages[outcome])});
    }
  }, title);
}
