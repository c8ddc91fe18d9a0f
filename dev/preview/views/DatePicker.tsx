import {isValid} from 'date-fns/isValid';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import type {JSX} from 'react';
import type {DatePickerProps} from '../../../services/views';

/** The input follows the browser's language, so the value is also shown in Spanish. */
const FORMATS = {
  date: new Intl.DateTimeFormat('es-ES', {dateStyle: 'long'}),
  time: new Intl.DateTimeFormat('es-ES', {timeStyle: 'short'}),
};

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
    const newParts = {...parts, [mode]: text};
    const newValue = parseISO(`${newParts.date}T${newParts.time}`);
    if (text !== '' && isValid(newValue)) {
      onChange(newValue);
    }
  };

  // The input is uncontrolled, because a half-typed date has no value to render.
  return (
    <div className="date-picker" data-scheme={colorScheme}>
      <span aria-hidden>{FORMATS[mode].format(value)}</span>
      <input
        type={mode}
        aria-label={accessibilityLabel}
        defaultValue={parts[mode]}
        onClick={event => event.currentTarget.showPicker()}
        onChange={event => handleChange(event.target.value)}
      />
    </div>
  );
}
