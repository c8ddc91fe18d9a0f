import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createUseStyles} from '../helpers/styles';
import type {IconName} from './Icon';
import {ListRow} from './ListRow';

const THUMB_TRAVEL = 20;

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so that a gloved thumb cannot miss it. */
export function SwitchRow({isOn, onChange, ...rowProps}: Props): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: 150})},
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createUseStyles(({colors}) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: 15,
    backgroundColor: colors.controlBorder,
  },
  trackOn: {backgroundColor: colors.primary},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.white,
  },
}));
