import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {getEdges} from '../../domain/photos/crop';
import type {Rectangle, Size} from '../../domain/photos/photo';
import {useTheme} from '../../helpers/styles';

/** Matches the inside of a corner mark. */
const RADIUS = 10;

interface Props {
  size: Size;
  opening: Rectangle;
}

/** Dims its parent, of `size`, everywhere except `opening`. */
export function OutsideScrim({size, opening}: Props): ReactElement {
  const {colors} = useTheme();
  const {left, top, right, bottom} = getEdges(opening);
  const path = [
    `M0 0 H${size.width} V${size.height} H0 Z`,
    `M${left + RADIUS} ${top}`,
    `H${right - RADIUS} Q${right} ${top} ${right} ${top + RADIUS}`,
    `V${bottom - RADIUS} Q${right} ${bottom} ${right - RADIUS} ${bottom}`,
    `H${left + RADIUS} Q${left} ${bottom} ${left} ${bottom - RADIUS}`,
    `V${top + RADIUS} Q${left} ${top} ${left + RADIUS} ${top} Z`,
  ].join(' ');
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width={size.width} height={size.height}>
        <Path d={path} fill={colors.scrim} fillRule="evenodd" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {position: 'absolute', pointerEvents: 'none'},
});
