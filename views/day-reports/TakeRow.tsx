import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {TextInput, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {TextField} from '../../components/forms/TextField';
import {useFormField} from '../../components/forms/useFormField';
import {IconButton} from '../../components/IconButton';
import {createUseStyles, useTheme} from '../../helpers/styles';
import {MIN_TOUCH_SIZE, typography} from '../../helpers/theme';
import {changeCount, parseCount, type TakeValues} from './dayReportForm';
import {messages} from './messages';

interface Props {
  /** The path of a TakeValues in the form. */
  name: string;
  onRemove(): void;
}

export function TakeRow({name, onRemove}: Props): ReactElement {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const {colorScheme} = useTheme();
  const {value: take, setValue: setTake} = useFormField<TakeValues>(name);
  const countField = useFormField<string>(`${name}.count`);
  const labelValues = {species: take.species.toLowerCase()};
  const isLastAnimal = parseCount(take.count) <= 1;

  return (
    <View style={styles.take}>
      <View style={styles.heading}>
        <AppText variant="title" style={styles.species}>
          {take.species}
        </AppText>
        <View style={styles.stepper}>
          <IconButton
            icon={isLastAnimal ? 'delete' : 'minus'}
            label={formatMessage(
              isLastAnimal ? messages.removeTake : messages.decreaseCount,
              labelValues,
            )}
            background="primaryContainer"
            onPress={
              isLastAnimal ? onRemove : () => setTake(changeCount(take, -1))
            }
          />
          <TextInput
            aria-label={formatMessage(messages.count, labelValues)}
            value={take.count}
            inputMode="numeric"
            keyboardAppearance={colorScheme}
            maxFontSizeMultiplier={1.3}
            selectTextOnFocus
            onChangeText={countField.setValue}
            onBlur={countField.markTouched}
            style={styles.count}
          />
          <IconButton
            icon="plus"
            label={formatMessage(messages.increaseCount, labelValues)}
            background="primaryContainer"
            onPress={() => setTake(changeCount(take, 1))}
          />
        </View>
      </View>
      {countField.error && (
        <AppText aria-live="polite" variant="detail" color="error">
          {countField.error}
        </AppText>
      )}
      <TextField
        name={`${name}.tagNumber`}
        label={formatMessage(messages.tagNumberLabel)}
        aria-label={formatMessage(messages.speciesTagNumberLabel, labelValues)}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  take: {gap: 4, padding: 14},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  species: {flexShrink: 1},
  stepper: {flexDirection: 'row'},
  count: {
    width: 54,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    textAlign: 'center',
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    color: colors.text,
  },
}));
