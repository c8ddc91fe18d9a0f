import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {MapViewProps} from '../../services/map';

/** Exposes its props on the element with the test ID `map-view`. */
export function FakeMapView(props: MapViewProps): ReactElement {
  return <View testID="map-view" {...props} />;
}
