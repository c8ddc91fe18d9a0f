import {useIntl} from 'react-intl';
import {useAction} from '../helpers/useAction';
import {useDialogs} from '../helpers/useDialogs';
import {commonMessages} from '../i18n/commonMessages';

interface DeletionOptions<Target> {
  /** Names what is about to be deleted. */
  describe(target: Target): {title: string; message: string};
  perform(target: Target): Promise<void>;
  errorTitle: string;
}

/** An action that asks for confirmation before it calls `perform`. */
export function useDeletion<Target>({
  describe,
  perform,
  errorTitle,
}: DeletionOptions<Target>): ReturnType<typeof useAction<[Target]>> {
  const {formatMessage} = useIntl();
  const dialogs = useDialogs();
  return useAction(async (target: Target) => {
    const isConfirmed = await dialogs.confirm({
      ...describe(target),
      confirmLabel: formatMessage(commonMessages.delete),
      isDestructive: true,
    });
    if (isConfirmed) {
      await perform(target);
    }
  }, errorTitle);
}
