import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {
  type CalendarDate,
  toCalendarDate,
  toLocalDate,
} from '../../domain/calendarDate';
import {useNavigation} from '../../helpers/navigation';
import {formatNumericDate} from '../../i18n/dates';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/time';
import {messages} from '../messages';
import {dateSheet} from '../screens';
import type {FieldFrameProps} from './FieldFrame';
import {PickerField} from './PickerField';
import {useFormField} from './useFormField';

interface Props extends Omit<FieldFrameProps, 'error'> {
  /** The form's value is a CalendarDate or null. */
  name: string;
  isClearable?: boolean;
}

export function DateField({
  name,
  isClearable = false,
  ...frameProps
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const {value, error, setValue} = useFormField<CalendarDate | null>(name);

  function openPicker(): void {
    navigation.open(dateSheet, {
      title: frameProps.label,
      mode: 'date',
      initialValue: toLocalDate(value ?? today),
      onConfirm: date => setValue(toCalendarDate(date)),
      onClear: isClearable && value !== null ? () => setValue(null) : undefined,
    });
  }

  return (
    <PickerField
      {...frameProps}
      error={error}
      valueText={value && formatNumericDate(value)}
      placeholder={formatMessage(messages.chooseDate)}
      icon="calendar"
      onPress={openPicker}
    />
  );
}
