import type {ReactElement, ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A pressable with the button role, which dims while pressed. */
export function Touchable({
  onPress,
  style,
  ...pressableProps
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({pressed}) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.65}});
