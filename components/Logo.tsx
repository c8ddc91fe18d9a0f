import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {useTheme} from '../helpers/styles';

const BAG_COLOR = '#14281D';

/** The drawing of assets/logo.svg. */
export function Logo({size}: {size: number}): ReactElement {
  const {accent} = useTheme().colors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={accent} />
        <Path
          d="M26 38 41 17q7-8 14 0l15 21"
          fill="none"
          stroke={BAG_COLOR}
          strokeWidth={4.5}
          strokeLinecap="round"
        />
        <Path
          d="M21 39a5 5 0 0 1 5-5h44a5 5 0 0 1 5 5v20c0 15-11 24-27 24S21 74 21 59z"
          fill={BAG_COLOR}
        />
        <Path
          d="M45.5 44c-6 4-10 12-10 19 0 4 2 6 5.5 6s5-2 5-6zm5 0c6 4 10 12 10 19 0 4-2 6-5.5 6s-5-2-5-6z"
          fill={accent}
        />
        <Circle cx={40.5} cy={74} r={2.3} fill={accent} />
        <Circle cx={55.5} cy={74} r={2.3} fill={accent} />
      </Svg>
    </View>
  );
}
