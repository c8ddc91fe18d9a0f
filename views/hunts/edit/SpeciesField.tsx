import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {PickerField} from '../../../components/forms/PickerField';
import {useFormField} from '../../../components/forms/useFormField';
import {useNavigation} from '../../../helpers/navigation';
import {formatSpeciesList} from '../../../i18n/species';
import {messages} from '../messages';
import {speciesSheet} from '../screens';

export function SpeciesField(): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {value, setValue} = useFormField<string[]>('species');
  return (
    <PickerField
      label={formatMessage(messages.species)}
      valueText={formatSpeciesList(value) || null}
      placeholder={formatMessage(messages.choose)}
      icon="down"
      onPress={() =>
        navigation.open(speciesSheet, {
          initialSelection: value,
          onChange: setValue,
        })
      }
    />
  );
}
