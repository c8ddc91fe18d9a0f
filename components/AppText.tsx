import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';
import {useTheme} from '../helpers/styles';
import {type ColorName, typography} from '../helpers/theme';

/** Titles are already large; at 200% one word would not fit a line. */
const MAX_DISPLAY_FONT_SCALE = 1.4;

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: Props): ReactElement {
  const {colors} = useTheme();
  const textAlign = isCentered ? 'center' : undefined;
  return (
    <Text
      maxFontSizeMultiplier={
        variant === 'display' ? MAX_DISPLAY_FONT_SCALE : undefined
      }
      style={[typography[variant], {color: colors[color], textAlign}, style]}
      {...textProps}
    />
  );
}
