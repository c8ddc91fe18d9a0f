import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {commonMessages} from '../i18n/commonMessages';
import {useServices} from '../services/context';
import type {AlertOptions, ConfirmOptions} from '../services/dialogs';

interface Dialogs {
  alert(options: Omit<AlertOptions, 'confirmLabel'>): Promise<void>;
  confirm(
    options: Omit<ConfirmOptions, 'cancelLabel'> & {cancelLabel?: string},
  ): Promise<boolean>;
}

/** The system's dialogs, with the usual button labels filled in. */
export function useDialogs(): Dialogs {
  const {dialogs} = useServices();
  const {formatMessage} = useIntl();
  return useMemo<Dialogs>(
    () => ({
      alert: options =>
        dialogs.alert({
          confirmLabel: formatMessage(commonMessages.understood),
          ...options,
        }),
      confirm: options =>
        dialogs.confirm({
          cancelLabel: formatMessage(commonMessages.cancel),
          ...options,
        }),
    }),
    [dialogs, formatMessage],
  );
}
