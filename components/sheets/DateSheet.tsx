import {type ReactElement, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '../../helpers/navigation';
import {useTheme} from '../../helpers/styles';
import {SCREEN_MARGIN} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {useServices} from '../../services/context';
import {Button} from '../Button';
import {messages} from '../messages';
import {Sheet} from './Sheet';

interface Props {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  onConfirm(value: Date): void;
  /** Adds the button that empties the field. */
  onClear?(): void;
}

export function DateSheet({
  title,
  mode,
  initialValue,
  onConfirm,
  onClear,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const {DatePicker} = useServices();
  const {colorScheme} = useTheme();
  const navigation = useNavigation();
  const [value, setValue] = useState(initialValue);

  function closeAfter(applyChange: () => void): void {
    applyChange();
    navigation.close();
  }

  return (
    <Sheet title={title}>
      <View style={styles.picker}>
        <DatePicker
          mode={mode}
          value={value}
          colorScheme={colorScheme}
          accessibilityLabel={title}
          onChange={setValue}
        />
      </View>
      <View style={styles.actions}>
        <Button
          label={formatMessage(commonMessages.accept)}
          onPress={() => closeAfter(() => onConfirm(value))}
        />
        {onClear && (
          <Button
            variant="text"
            label={formatMessage(messages.clearDate)}
            onPress={() => closeAfter(onClear)}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: {alignItems: 'center', paddingVertical: 12},
  actions: {gap: 4, paddingHorizontal: SCREEN_MARGIN},
});
