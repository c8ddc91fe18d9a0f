import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../helpers/styles';
import {FIELD_RADIUS, type Tone} from '../helpers/theme';
import {Icon, type IconName} from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({icon, tone = 'primary'}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.tile, {backgroundColor: colors[`${tone}Container`]}]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: FIELD_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
