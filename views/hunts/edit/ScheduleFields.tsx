import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {DateField} from '../../../components/forms/DateField';
import {FieldRow} from '../../../components/forms/FieldRow';
import {PickerField} from '../../../components/forms/PickerField';
import {dateSheet} from '../../../components/screens';
import {useNavigation} from '../../../helpers/navigation';
import {formatTime} from '../../../i18n/dates';
import {useAppSelector} from '../../../store/hooks';
import {selectToday} from '../../../store/time';
import {messages} from '../messages';
import {type HuntFormValues, toInstant, toTimeValue} from './huntForm';

export function ScheduleFields(): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const {values, setFieldValue} = useFormikContext<HuntFormValues>();
  const start = toInstant(values.date ?? today, values.time);
  const timeLabel = formatMessage(messages.time);
  return (
    <FieldRow>
      <DateField name="date" label={formatMessage(messages.date)} />
      <PickerField
        label={timeLabel}
        valueText={formatTime(start)}
        placeholder={formatMessage(messages.choose)}
        icon="clock-circle"
        onPress={() =>
          navigation.open(dateSheet, {
            title: timeLabel,
            mode: 'time',
            initialValue: start,
            onConfirm: time => setFieldValue('time', toTimeValue(time)),
          })
        }
      />
    </FieldRow>
  );
}
