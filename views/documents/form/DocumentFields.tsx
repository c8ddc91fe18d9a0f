import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Card} from '../../../components/Card';
import {DateField} from '../../../components/forms/DateField';
import {FieldRow} from '../../../components/forms/FieldRow';
import {SelectField} from '../../../components/forms/SelectField';
import {TextField} from '../../../components/forms/TextField';
import {SwitchRow} from '../../../components/SwitchRow';
import type {CalendarDate} from '../../../domain/calendarDate';
import {DOCUMENT_TYPES} from '../../../domain/documents/document';
import {
  type DocumentFormValues,
  isPermanent,
  needsPermanenceReview,
  needsReview,
  type SuggestibleFields,
} from '../../../domain/documents/formValues';
import {hasValidCheckLetter} from '../../../domain/documents/idNumber';
import {INTERREGIONAL, REGION_CODES} from '../../../domain/regions';
import {getDocumentTypeName} from '../../../i18n/documents';
import {getRegionName} from '../../../i18n/regions';
import {messages} from '../messages';

const ID_NUMBER_LENGTH = 9;

const TYPE_OPTIONS = DOCUMENT_TYPES.map(value => ({
  value,
  label: getDocumentTypeName(value),
}));

const REGION_OPTIONS = ([INTERREGIONAL, ...REGION_CODES] as const).map(
  value => ({value, label: getRegionName(value)}),
);

interface Props {
  /** The expiry date of the document that is being renewed. */
  previousExpiryDate?: CalendarDate | null;
}

export function DocumentFields({previousExpiryDate}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const {values, touched, setFieldValue} =
    useFormikContext<DocumentFormValues>();
  const {type, number, expiryDate} = values;

  const getFieldProps = (
    name: keyof SuggestibleFields,
  ): {name: string; label: string; needsReview: boolean} => ({
    name,
    label: formatMessage(messages[name]),
    needsReview: needsReview(values, name),
  });

  const isNumberComplete =
    number.length >= ID_NUMBER_LENGTH || (number !== '' && touched.number);
  const numberWarning =
    type === 'idCard' && isNumberComplete && !hasValidCheckLetter(number)
      ? formatMessage(messages.invalidCheckLetter)
      : undefined;
  const expiryWarning =
    previousExpiryDate && expiryDate && expiryDate <= previousExpiryDate
      ? formatMessage(messages.expiryNotExtended)
      : undefined;

  return (
    <>
      <SelectField {...getFieldProps('type')} options={TYPE_OPTIONS} />
      <TextField
        {...getFieldProps('holderName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        {...getFieldProps('number')}
        warning={numberWarning}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FieldRow>
        <DateField {...getFieldProps('issueDate')} isClearable />
        {!isPermanent(values) && (
          <DateField {...getFieldProps('expiryDate')} warning={expiryWarning} />
        )}
      </FieldRow>
      <Card>
        <SwitchRow
          title={formatMessage(messages.noExpiry)}
          subtitle={
            needsPermanenceReview(values)
              ? formatMessage(messages.permanenceRecognized)
              : undefined
          }
          isOn={isPermanent(values)}
          onChange={isOn => setFieldValue('permanenceOverride', isOn)}
        />
      </Card>
      <TextField {...getFieldProps('authority')} />
      <SelectField
        {...getFieldProps('region')}
        options={[
          {value: null, label: formatMessage(messages.noRegion)},
          ...REGION_OPTIONS,
        ]}
      />
      <TextField
        name="title"
        label={formatMessage(messages.title)}
        hint={formatMessage(messages.titleHint)}
      />
      <TextField name="notes" label={formatMessage(messages.notes)} multiline />
    </>
  );
}
