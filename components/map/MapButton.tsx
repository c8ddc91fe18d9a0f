import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../IconButton';
import {MAP_SHADOW} from './mapColors';

type Props = Pick<
  ComponentProps<typeof IconButton>,
  'icon' | 'label' | 'onPress' | 'isDisabled'
>;

/** A round button that floats over a map. */
export function MapButton(props: Props): ReactElement {
  return <IconButton background="surface" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({button: {boxShadow: MAP_SHADOW}});
