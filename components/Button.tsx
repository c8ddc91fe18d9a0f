import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {useTheme} from '../helpers/styles';
import {CARD_RADIUS, type ColorName} from '../helpers/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface VariantColors {
  content: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: {content: 'onPrimary', background: 'primary'},
  secondary: {content: 'primary', border: 'primary'},
  tonal: {content: 'primary', background: 'primaryContainer'},
  text: {content: 'primary'},
  destructive: {content: 'error', background: 'errorContainer'},
  accent: {content: 'onAccent', background: 'accent'},
  onBrand: {content: 'black', background: 'white'},
  black: {content: 'white', background: 'black'},
  onBrandSecondary: {content: 'onBrand', border: 'onBrandSecondary'},
} satisfies Record<string, VariantColors>;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: Props): ReactElement {
  const {colors} = useTheme();
  const {content, background, border}: VariantColors = VARIANTS[variant];
  const variantStyle: ViewStyle = {
    backgroundColor: background && colors[background],
    borderColor: border ? colors[border] : 'transparent',
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        variantStyle,
        isDisabled && styles.disabled,
        style,
      ]}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={22} color={content} />}
      <AppText
        variant="bodyBold"
        color={content}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
  },
  label: {flexShrink: 1},
  disabled: {opacity: 0.45},
});
