import {map as createMap, type Map as LeafletMap} from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useIsConnected} from '../../../components/map/useIsConnected';
import type {LatLng} from '../../../domain/geo/coordinates';
import {useServices} from '../../../services/context';
import type {MapViewProps} from '../../../services/map';
import {Marker} from './Marker';
import {Circle, Line, Polygon, useLayer} from './shapes';
import {createOnlineLayer, createStoredLayer, MAX_ZOOM} from './tileLayers';

const CONTAINER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  background: 'none',
};

const STATIC_STYLE: CSSProperties = {...CONTAINER_STYLE, pointerEvents: 'none'};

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
  const {files} = useServices().fileSystem;
  const isConnected = useIsConnected();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap | null>(null);

  // Leaflet has no padding, so its centre is offset from the camera's.
  const centerOffset = (padding.bottom - padding.top) / 2;

  const moveCamera = useEffectEvent((target: LeafletMap) => {
    const {center, zoom} = camera;
    const point = target.project(center, zoom).add([0, centerOffset]);
    target.setView(target.unproject(point, zoom), zoom, {animate: false});
  });
  const reportCamera = useEffectEvent((target: LeafletMap) => {
    const point = target.project(target.getCenter(), target.getZoom());
    const {lat, lng} = target.unproject(point.subtract([0, centerOffset]));
    onCameraChange({center: {lat, lng}, zoom: target.getZoom()});
  });
  const reportPress = useEffectEvent(({lat, lng}: LatLng) =>
    onPress?.({lat, lng}),
  );

  useEffect(() => {
    const container = containerRef.current as HTMLDivElement;
    const created = createMap(container, {
      attributionControl: false,
      zoomControl: false,
      doubleClickZoom: false,
      fadeAnimation: false,
      zoomAnimation: false,
      keyboard: false,
      trackResize: false,
      zoomSnap: 0,
      minZoom: 3,
      maxZoom: MAX_ZOOM,
    });
    moveCamera(created);
    created.on({
      moveend: () => reportCamera(created),
      click: event => reportPress(event.latlng),
    });
    const observer = new ResizeObserver(([{contentRect}]) => {
      if (contentRect.height > 0) {
        created.invalidateSize();
      }
    });
    observer.observe(container);
    setMap(created);
    return () => {
      observer.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => {
    if (map) {
      map.invalidateSize();
      moveCamera(map);
    }
  }, [map, camera]);

  const storedLayer = useMemo(
    () => storedTiles && createStoredLayer(files, storedTiles),
    [files, storedTiles],
  );
  const onlineLayer = useMemo(createOnlineLayer, []);
  useLayer(map, storedLayer ?? (isConnected ? onlineLayer : null));

  return (
    <>
      <div
        ref={containerRef}
        data-testid="map-view"
        style={isInteractive ? CONTAINER_STYLE : STATIC_STYLE}
      />
      {map && (
        <>
          {polygons.map(shape => (
            <Polygon key={shape.id} map={map} shape={shape} />
          ))}
          {circle && <Circle map={map} shape={circle} />}
          {lines.map(shape => (
            <Line key={shape.id} map={map} shape={shape} />
          ))}
          {markers.map(marker => (
            <Marker key={marker.id} map={map} marker={marker} />
          ))}
        </>
      )}
    </>
  );
}
