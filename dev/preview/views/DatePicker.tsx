import {isValid} from 'date-fns/isValid';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import type {JSX} from 'react';
import type {DatePickerProps} from '../../../services/views';

export function DatePicker({
  mode,
  value,
  colorScheme,
  accessibilityLabel,
  onChange,
}: DatePickerProps): JSX.Element {
  const parts = {
    date: lightFormat(value, 'yyyy-MM-dd'),
    time: lightFormat(value, 'HH:mm'),
  };

  const handleChange = (text: string): void => {
    const {date, time} = {...parts, [mode]: text};
    const newValue = parseISO(`${date}T${time}`);
    if (text !== '' && isValid(newValue)) {
      onChange(newValue);
    }
  };

  // Uncontrolled, because a half-typed date has no value to render.
  return (
    <input
      className="date-picker"
      style={{colorScheme}}
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={parts[mode]}
      onChange={event => handleChange(event.target.value)}
    />
  );
}
