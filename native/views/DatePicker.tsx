import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import NativeDatePicker from 'react-native-date-picker';
import type {DatePickerProps} from '../../services/views';

export function DatePicker({
  mode,
  value,
  colorScheme,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <NativeDatePicker
      style={styles.picker}
      mode={mode}
      date={value}
      theme={colorScheme}
      locale="es-ES"
      is24hourSource="locale"
      accessibilityLabel={accessibilityLabel}
      onDateChange={onChange}
    />
  );
}

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});
