import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {useTheme} from '../helpers/styles';
import {type ColorName, MIN_TOUCH_SIZE} from '../helpers/theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primary',
  background,
  isDisabled = false,
  style,
}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        background && {backgroundColor: colors[background]},
        isDisabled && styles.disabled,
        style,
      ]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: 0.4},
});
