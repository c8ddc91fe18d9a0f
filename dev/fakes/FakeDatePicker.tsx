import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {DatePickerProps} from '../../services/views';

/** Choose a value with `fireEvent(picker, 'change', date)`. */
export function FakeDatePicker(props: DatePickerProps): ReactElement {
  return <View testID="date-picker" {...props} />;
}
