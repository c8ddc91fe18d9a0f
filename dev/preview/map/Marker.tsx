import {divIcon, type Map as LeafletMap, marker as createMarker} from 'leaflet';
import {type ReactElement, useEffect, useEffectEvent, useMemo} from 'react';
import {createPortal} from 'react-dom';
import {
  getMarkerZIndex,
  MarkerSymbol,
} from '../../../components/map/MarkerSymbol';
import {MIN_TOUCH_SIZE} from '../../../helpers/theme';
import type {MapMarker} from '../../../services/map';

const Z_INDEX_STEP = 10_000;

interface Props {
  map: LeafletMap;
  marker: MapMarker;
}

export function Marker({map, marker}: Props): ReactElement {
  const {kind, label, text, position} = marker;
  const isDraggable = marker.onDragEnd !== undefined;
  const isInteractive = isDraggable || marker.onPress !== undefined;
  const content = useMemo(() => document.createElement('div'), []);
  const layer = useMemo(
    () =>
      createMarker([0, 0], {
        icon: divIcon({
          html: content,
          className: '',
          iconSize: [MIN_TOUCH_SIZE, MIN_TOUCH_SIZE],
        }),
        interactive: isInteractive,
        keyboard: isInteractive,
        draggable: isDraggable,
        autoPanOnFocus: false,
      }),
    [content, isInteractive, isDraggable],
  );
  const handleEvent = useEffectEvent(
    (name: 'onPress' | 'onDrag' | 'onDragEnd') => {
      const {lat, lng} = layer.getLatLng();
      marker[name]?.({lat, lng});
    },
  );

  useEffect(() => {
    layer.addTo(map).on({
      click: () => handleEvent('onPress'),
      drag: () => handleEvent('onDrag'),
      dragend: () => handleEvent('onDragEnd'),
    });
    return () => {
      layer.remove().off('click drag dragend');
    };
  }, [map, layer]);

  useEffect(() => {
    layer.setLatLng([position.lat, position.lng]);
  }, [layer, position.lat, position.lng]);

  useEffect(() => {
    layer.setZIndexOffset(getMarkerZIndex(kind) * Z_INDEX_STEP);
    const element = layer.getElement();
    element?.setAttribute('role', isInteractive ? 'button' : 'img');
    element?.setAttribute('aria-label', label);
  }, [layer, kind, label, isInteractive]);

  return createPortal(<MarkerSymbol kind={kind} text={text} />, content);
}
