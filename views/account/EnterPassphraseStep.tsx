import {useFormik} from 'formik';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {object, string} from 'yup';
import {Button} from '../../components/Button';
import {useDialogs} from '../../helpers/useDialogs';
import {intl} from '../../i18n/intl';
import {runAccountCommand} from '../../store/account';
import {useAppDispatch} from '../../store/hooks';
import {passphraseMessages} from './messages';
import {PassphraseForm} from './PassphraseForm';
import {useAccountAction} from './useAccountAction';

const validationSchema = object({
  passphrase: string()
    .trim()
    .required(intl.formatMessage(passphraseMessages.required)),
});

export function EnterPassphraseStep(): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();

  const form = useFormik({
    initialValues: {passphrase: ''},
    validationSchema,
    // Validating on blur would erase the wrong-passphrase error.
    validateOnBlur: false,
    async onSubmit({passphrase}, {setFieldError, setStatus}) {
      setStatus(undefined);
      const outcome = await dispatch(
        runAccountCommand(commands => commands.enterPassphrase(passphrase)),
      );
      if (outcome === 'wrongPassphrase') {
        setFieldError(
          'passphrase',
          formatMessage(passphraseMessages.wrongPassphrase),
        );
      } else if (outcome !== 'done') {
        setStatus(outcome);
      }
    },
  });

  const reset = useAccountAction(async commands => {
    const isConfirmed = await dialogs.confirm({
      title: formatMessage(passphraseMessages.forgottenTitle),
      message: formatMessage(passphraseMessages.forgottenMessage),
      confirmLabel: formatMessage(passphraseMessages.reset),
      isDestructive: true,
    });
    return isConfirmed ? commands.resetServerCopy() : 'cancelled';
  });

  return (
    <PassphraseForm
      form={form}
      heading={formatMessage(passphraseMessages.enterHeading)}
      explanation={formatMessage(passphraseMessages.enterExplanation)}
      submitLabel={formatMessage(passphraseMessages.open)}
      fields={[
        {
          name: 'passphrase',
          label: formatMessage(passphraseMessages.passphrase),
        },
      ]}>
      <Button
        variant="text"
        label={formatMessage(passphraseMessages.forgotten)}
        isLoading={reset.isRunning}
        onPress={reset.run}
      />
    </PassphraseForm>
  );
}
