import {type ReactElement, useEffect, useState} from 'react';
import {Marker} from 'react-native-maps';
import {getMarkerZIndex, MarkerSymbol} from '../../components/map/MarkerSymbol';
import type {MapMarker} from '../../services/map';
import {toCoordinate, toLatLng} from './coordinates';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
const RASTERIZE_DURATION_MS = 500;

/** The symbol is rasterised once, so a new `kind` or `text` needs a new `key`. */
export function MapMarkerView({marker}: {marker: MapMarker}): ReactElement {
  const {kind, text, label, position, onPress, onDrag, onDragEnd} = marker;

  // A tracked marker is rasterised on every frame, and one that is never
  // tracked can stay blank.
  const [isTracked, setIsTracked] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracked(false), RASTERIZE_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toCoordinate(position)}
      anchor={CENTER_ANCHOR}
      zIndex={getMarkerZIndex(kind)}
      accessibilityLabel={label}
      tracksViewChanges={isTracked}
      tappable={onPress !== undefined || onDragEnd !== undefined}
      draggable={onDragEnd !== undefined}
      stopPropagation
      onPress={() => onPress?.()}
      onDrag={event => onDrag?.(toLatLng(event.nativeEvent.coordinate))}
      onDragEnd={event => onDragEnd?.(toLatLng(event.nativeEvent.coordinate))}>
      <MarkerSymbol kind={kind} text={text} />
    </Marker>
  );
}
