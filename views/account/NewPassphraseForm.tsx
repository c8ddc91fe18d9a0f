import {useFormik} from 'formik';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {object, string} from 'yup';
import {Banner} from '../../components/Banner';
import {intl} from '../../i18n/intl';
import {
  isPassphraseLongEnough,
  MIN_PASSPHRASE_LENGTH,
  normalizePassphrase,
} from '../../sync/passphrase';
import type {FailureCause} from '../../sync/syncState';
import {passphraseMessages} from './messages';
import {PassphraseForm} from './PassphraseForm';

const validationSchema = object({
  passphrase: string().test(
    'length',
    intl.formatMessage(passphraseMessages.tooShort, {
      minLength: MIN_PASSPHRASE_LENGTH,
    }),
    (passphrase = '') => isPassphraseLongEnough(passphrase),
  ),
  confirmation: string().test(
    'match',
    intl.formatMessage(passphraseMessages.mismatch),
    (confirmation = '', {parent}) =>
      normalizePassphrase(confirmation) ===
      normalizePassphrase(parent.passphrase ?? ''),
  ),
});

interface Props {
  heading: string;
  explanation: string;
  onSubmit(
    passphrase: string,
  ): Promise<'done' | 'tooShort' | 'keyExists' | FailureCause>;
}

export function NewPassphraseForm({
  heading,
  explanation,
  onSubmit,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const form = useFormik({
    initialValues: {passphrase: '', confirmation: ''},
    validationSchema,
    async onSubmit({passphrase}, {setStatus}) {
      setStatus(undefined);
      const outcome = await onSubmit(passphrase);
      // The schema rules out `tooShort`, and `keyExists` leads to another step.
      if (
        outcome !== 'done' &&
        outcome !== 'tooShort' &&
        outcome !== 'keyExists'
      ) {
        setStatus(outcome);
      }
    },
  });
  return (
    <PassphraseForm
      form={form}
      heading={heading}
      explanation={explanation}
      submitLabel={formatMessage(passphraseMessages.save)}
      notice={
        <Banner
          tone="warning"
          icon="key"
          title={formatMessage(passphraseMessages.warningTitle)}
          message={formatMessage(passphraseMessages.warning)}
        />
      }
      fields={[
        {
          name: 'passphrase',
          label: formatMessage(passphraseMessages.passphrase),
          hint: formatMessage(passphraseMessages.minLength, {
            minLength: MIN_PASSPHRASE_LENGTH,
          }),
        },
        {
          name: 'confirmation',
          label: formatMessage(passphraseMessages.confirmation),
        },
      ]}
    />
  );
}
