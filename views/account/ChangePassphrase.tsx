import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {useNavigation} from '../../helpers/navigation';
import {useDialogs} from '../../helpers/useDialogs';
import {runAccountCommand} from '../../store/account';
import {useAppDispatch} from '../../store/hooks';
import {passphraseMessages} from './messages';
import {NewPassphraseForm} from './NewPassphraseForm';

export function ChangePassphrase(): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  return (
    <NewPassphraseForm
      heading={formatMessage(passphraseMessages.changeHeading)}
      explanation={formatMessage(passphraseMessages.changeExplanation)}
      onSubmit={async passphrase => {
        const outcome = await dispatch(
          runAccountCommand(commands => commands.changePassphrase(passphrase)),
        );
        if (outcome === 'done') {
          await dialogs.alert({
            title: formatMessage(passphraseMessages.changed),
            message: formatMessage(passphraseMessages.changedMessage),
          });
          await navigation.close();
        }
        return outcome;
      }}
    />
  );
}
