import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import contours from '../assets/images/contours.png';
import {useTheme} from '../helpers/styles';
import type {ColorName} from '../helpers/theme';

interface Props {
  /** Defaults to white, for the brand background. */
  color?: ColorName;
  opacity?: number;
}

/** Fills its parent, which clips it. */
export function ContourPattern({color, opacity = 0.13}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Image
        source={contours}
        resizeMode="cover"
        tintColor={color && colors[color]}
        style={[styles.image, {opacity}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  image: {width: '100%', height: '100%', minWidth: 320, minHeight: 320},
});
