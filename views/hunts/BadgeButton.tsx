import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Badge} from '../../components/Badge';
import {Touchable} from '../../components/Touchable';

/** Brings the badge's height up to the minimum touch size. */
const HIT_SLOP = {top: 8, bottom: 8};

interface Props extends ComponentProps<typeof Badge> {
  onPress(): void;
}

export function BadgeButton({onPress, ...badgeProps}: Props): ReactElement {
  return (
    <Touchable hitSlop={HIT_SLOP} onPress={onPress} style={styles.button}>
      <Badge {...badgeProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {flexShrink: 1, flexDirection: 'row', paddingVertical: 4},
});
