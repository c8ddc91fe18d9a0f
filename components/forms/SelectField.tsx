import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {useNavigation} from '../../helpers/navigation';
import {messages} from '../messages';
import {menuSheet} from '../screens';
import type {FieldFrameProps} from './FieldFrame';
import {PickerField} from './PickerField';
import {useFormField} from './useFormField';

interface Props<Value> extends Omit<FieldFrameProps, 'error'> {
  name: string;
  options: {value: Value; label: string}[];
}

export function SelectField<Value>({
  name,
  options,
  ...frameProps
}: Props<Value>): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {value, error, setValue} = useFormField<Value>(name);
  const items = options.map(option => ({
    label: option.label,
    isSelected: option.value === value,
    onPress: () => setValue(option.value),
  }));
  return (
    <PickerField
      {...frameProps}
      error={error}
      valueText={items.find(item => item.isSelected)?.label ?? null}
      placeholder={formatMessage(messages.choose)}
      icon="down"
      onPress={() =>
        navigation.open(menuSheet, {title: frameProps.label, items})
      }
    />
  );
}
