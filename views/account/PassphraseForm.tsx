import type {FormikContextType} from 'formik';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {FormScreen} from '../../components/forms/FormScreen';
import {TextField} from '../../components/forms/TextField';
import {SwitchRow} from '../../components/SwitchRow';
import type {FailureCause} from '../../sync/syncState';
import {failureMessages, passphraseMessages} from './messages';

interface Props<Values> {
  /** Its `status` is the FailureCause of the last submission. */
  form: FormikContextType<Values>;
  heading: string;
  explanation: string;
  submitLabel: string;
  fields: {name: keyof Values & string; label: string; hint?: string}[];
  notice?: ReactNode;
  children?: ReactNode;
}

/** The layout that creating, changing and entering a passphrase share. */
export function PassphraseForm<Values>({
  form,
  heading,
  explanation,
  submitLabel,
  fields,
  notice,
  children,
}: Props<Values>): ReactElement {
  const {formatMessage} = useIntl();
  const [isTextVisible, setIsTextVisible] = useState(false);
  const failure: FailureCause | undefined = form.status;
  return (
    <FormScreen
      title={formatMessage(passphraseMessages.title)}
      form={form}
      submitLabel={submitLabel}
      submitError={failure && formatMessage(failureMessages[failure])}>
      <AppText role="heading" aria-level={2} variant="title">
        {heading}
      </AppText>
      <AppText color="textSecondary">{explanation}</AppText>
      {notice}
      {fields.map(field => (
        <TextField
          key={field.name}
          {...field}
          secureTextEntry={!isTextVisible}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
        />
      ))}
      <Card>
        <SwitchRow
          title={formatMessage(passphraseMessages.show)}
          isOn={isTextVisible}
          onChange={setIsTextVisible}
        />
      </Card>
      {children}
    </FormScreen>
  );
}
