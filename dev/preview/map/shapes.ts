import {
  circle,
  type Layer,
  type Map as LeafletMap,
  polygon,
  polyline,
} from 'leaflet';
import {useEffect, useMemo} from 'react';
import {MAP_STROKE_WIDTH} from '../../../components/map/mapColors';
import type {MapCircle, MapLine, MapPolygon} from '../../../services/map';

const PATH_OPTIONS = {
  interactive: false,
  weight: MAP_STROKE_WIDTH,
  fillOpacity: 1,
};

interface Props<Shape> {
  map: LeafletMap;
  shape: Shape;
}

export function useLayer(map: LeafletMap | null, layer: Layer | null): void {
  useEffect(() => {
    if (map && layer) {
      layer.addTo(map);
      return () => {
        layer.remove();
      };
    }
  }, [map, layer]);
}

export function Polygon({map, shape}: Props<MapPolygon>): null {
  const layer = useMemo(
    () =>
      polygon([shape.outerRing, ...shape.holes], {
        ...PATH_OPTIONS,
        color: shape.strokeColor,
        fillColor: shape.fillColor,
      }),
    [shape],
  );
  useLayer(map, layer);
  return null;
}

export function Line({map, shape}: Props<MapLine>): null {
  const layer = useMemo(
    () =>
      polyline(shape.points, {
        ...PATH_OPTIONS,
        color: shape.color,
        dashArray: shape.isDotted ? '2 7' : undefined,
      }),
    [shape],
  );
  useLayer(map, layer);
  return null;
}

export function Circle({map, shape}: Props<MapCircle>): null {
  const layer = useMemo(
    () =>
      circle(shape.center, {
        ...PATH_OPTIONS,
        stroke: false,
        radius: shape.radiusMeters,
        fillColor: shape.fillColor,
      }),
    [shape],
  );
  useLayer(map, layer);
  return null;
}
