import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import GoogleMapView, {PROVIDER_GOOGLE} from 'react-native-maps';
import type {MapViewProps} from '../../services/map';

export function MapView({initialBounds}: MapViewProps): ReactElement {
  const [west, south, east, north] = initialBounds;
  return (
    <GoogleMapView
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      rotateEnabled={false}
      pitchEnabled={false}
      initialRegion={{
        latitude: (south + north) / 2,
        longitude: (west + east) / 2,
        latitudeDelta: north - south,
        longitudeDelta: east - west,
      }}
    />
  );
}
