import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import type {MapViewProps} from '../../../services/map';

export function MapView(_props: MapViewProps): JSX.Element {
  return <View style={styles.map} />;
}

const styles = StyleSheet.create({
  map: {flex: 1, backgroundColor: '#D5DFBD'},
});
