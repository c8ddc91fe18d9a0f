import {memo, type ReactElement, useEffect, useRef, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import GoogleMapView, {
  type Camera,
  Circle,
  type MapPressEvent,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  UrlTile,
} from 'react-native-maps';
import {MAP_STROKE_WIDTH} from '../../components/map/mapColors';
import type {CameraUpdate, MapPolygon, MapViewProps} from '../../services/map';
import {getStoredFileUrl} from '../files/fileSystem';
import {toCoordinate, toLatLng} from './coordinates';
import {MapMarkerView} from './MapMarkerView';

const MAX_ZOOM = 19;
const ANIMATION_DURATION_MS = 350;
const DOTTED_PATTERN = [6, 10];

function toNativeCamera({center, zoom}: CameraUpdate): Camera {
  return {center: toCoordinate(center), zoom, heading: 0, pitch: 0};
}

// Memoised, because a boundary has up to 5,000 points and the GPS updates each second.
const PolygonView = memo(function PolygonOverlay({
  polygon,
}: {
  polygon: MapPolygon;
}): ReactElement {
  return (
    <Polygon
      coordinates={polygon.outerRing.map(toCoordinate)}
      holes={polygon.holes.map(hole => hole.map(toCoordinate))}
      strokeColor={polygon.strokeColor}
      strokeWidth={MAP_STROKE_WIDTH}
      fillColor={polygon.fillColor}
      zIndex={1}
    />
  );
});

export function MapView({
  camera,
  padding,
  isInteractive,
  storedTiles,
  polygons,
  lines,
  circle,
  markers,
  onPress,
  onCameraChange,
}: MapViewProps): ReactElement {
  const mapRef = useRef<GoogleMapView>(null);
  const [initialCamera] = useState(() => toNativeCamera(camera));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && camera.isAnimated) {
      mapRef.current?.animateCamera(toNativeCamera(camera), {
        duration: ANIMATION_DURATION_MS,
      });
    } else if (isReady) {
      mapRef.current?.setCamera(toNativeCamera(camera));
    }
  }, [isReady, camera]);

  function reportCamera(): void {
    mapRef.current?.getCamera().then(
      ({center, zoom = camera.zoom}) =>
        onCameraChange({center: toLatLng(center), zoom}),
      () => {
        // The map was unmounted while the call was pending.
      },
    );
  }

  function reportPress({nativeEvent}: MapPressEvent): void {
    // Android also reports a marker's press to the map.
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(toLatLng(nativeEvent.coordinate));
    }
  }

  return (
    <GoogleMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      provider={PROVIDER_GOOGLE}
      mapType={storedTiles ? 'none' : 'terrain'}
      userInterfaceStyle="light"
      initialCamera={initialCamera}
      // Android throws when padding is set before the map is ready.
      mapPadding={isReady ? {...padding, left: 0, right: 0} : undefined}
      // iOS does not scale tiles past their highest zoom.
      maxZoomLevel={
        storedTiles && Platform.OS === 'ios' ? storedTiles.maxZoom : MAX_ZOOM
      }
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      onMapReady={() => {
        setIsReady(true);
        reportCamera();
      }}
      onRegionChangeComplete={reportCamera}
      onPress={reportPress}>
      {storedTiles && (
        <UrlTile
          // The native layer ignores a change of template.
          key={storedTiles.directory}
          urlTemplate={`${getStoredFileUrl(storedTiles.directory)}/{z}/{x}/{y}`}
          minimumZ={storedTiles.minZoom}
          maximumNativeZ={storedTiles.maxZoom}
          maximumZ={MAX_ZOOM}
          zIndex={0}
        />
      )}
      {polygons.map(polygon => (
        <PolygonView key={polygon.id} polygon={polygon} />
      ))}
      {circle && (
        <Circle
          center={toCoordinate(circle.center)}
          radius={circle.radiusMeters}
          fillColor={circle.fillColor}
          strokeColor="transparent"
          zIndex={2}
        />
      )}
      {lines.map(line => (
        <Polyline
          key={line.id}
          coordinates={line.points.map(toCoordinate)}
          strokeColor={line.color}
          strokeWidth={MAP_STROKE_WIDTH}
          lineDashPattern={line.isDotted ? DOTTED_PATTERN : undefined}
          zIndex={3}
        />
      ))}
      {markers.map(marker => (
        <MapMarkerView
          key={`${marker.id}:${marker.kind}:${marker.text}`}
          marker={marker}
        />
      ))}
    </GoogleMapView>
  );
}
