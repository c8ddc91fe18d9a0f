import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {Pressable, View} from 'react-native';
import type {MapViewProps} from '../../services/map';

/**
 * The element with the test ID `map-view` exposes the props, and takes the
 * events `mapPress` and `cameraChange`. Each marker is an element with its
 * label, and takes `press`, `drag` and `dragEnd`.
 */
export function FakeMapView({onPress, ...props}: MapViewProps): ReactElement {
  const {camera, markers, onCameraChange} = props;
  const reportCamera = useEffectEvent(onCameraChange);
  useEffect(
    () => reportCamera({center: camera.center, zoom: camera.zoom}),
    [camera],
  );

  return (
    <View testID="map-view" {...props} {...{onMapPress: onPress}}>
      {markers.map(({id, label, onPress: onMarkerPress, ...marker}) => (
        <Pressable
          key={id}
          role={onMarkerPress ? 'button' : 'img'}
          aria-label={label}
          onPress={() => onMarkerPress?.()}
          {...marker}
        />
      ))}
    </View>
  );
}
