import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createUseStyles} from '../helpers/styles';
import {MIN_TOUCH_SIZE} from '../helpers/theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface Props<Value> {
  /** Read by screen readers. */
  label: string;
  options: {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'onPrimary' : 'text'}
              isCentered
              maxFontSizeMultiplier={1.3}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  group: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 24,
  },
  selected: {backgroundColor: colors.primary},
}));
