import {type Ref, useImperativeHandle, useState} from 'react';
import {type LayoutChangeEvent, useWindowDimensions} from 'react-native';
import type {BoundingBox, LatLng} from '../../domain/geo/coordinates';
import {
  type Camera,
  getCameraForBounds,
  getVisibleBounds,
  type Size,
} from '../../domain/geo/viewport';
import type {CameraUpdate, MapPadding} from '../../services/map';

const SPAIN_BOUNDS: BoundingBox = [-9.4, 35.9, 4.4, 43.8];
const MAX_FIT_ZOOM = 16;
const MIN_CENTERING_ZOOM = 15;
const FIT_MARGIN = 32;
const MIN_FIT_SIZE = 64;

export interface MapController {
  fitBounds(bounds: BoundingBox): void;
  /** Also zooms in, when the map is too far out to tell stands apart. */
  centerOn(position: LatLng): void;
}

export interface Viewport extends Camera {
  /** Without the padding. */
  bounds: BoundingBox;
}

interface Options {
  ref?: Ref<MapController>;
  initialBounds: BoundingBox | null;
  padding: MapPadding;
  onViewportChange?(viewport: Viewport): void;
}

interface MapCamera {
  update: CameraUpdate;
  current: Camera;
  size: Size;
  handleLayout(event: LayoutChangeEvent): void;
  handleCameraChange(camera: Camera): void;
}

export function useMapCamera({
  ref,
  initialBounds,
  padding,
  onViewportChange,
}: Options): MapCamera {
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  const size = measuredSize ?? windowSize;
  const paddingHeight = padding.top + padding.bottom;

  function getFittingCamera(bounds: BoundingBox | null, area: Size): Camera {
    return getCameraForBounds(
      bounds ?? SPAIN_BOUNDS,
      {
        width: Math.max(MIN_FIT_SIZE, area.width - 2 * FIT_MARGIN),
        height: Math.max(
          MIN_FIT_SIZE,
          area.height - paddingHeight - 2 * FIT_MARGIN,
        ),
      },
      MAX_FIT_ZOOM,
    );
  }

  const [update, setUpdate] = useState<CameraUpdate>(() => ({
    ...getFittingCamera(initialBounds, size),
    isAnimated: false,
  }));
  const [current, setCurrent] = useState<Camera>(update);

  function moveCamera(camera: Camera, isAnimated: boolean): void {
    setUpdate({...camera, isAnimated});
    setCurrent(camera);
  }

  useImperativeHandle(ref, () => ({
    fitBounds: bounds => moveCamera(getFittingCamera(bounds, size), true),
    centerOn: ({lat, lng}) =>
      moveCamera(
        {center: {lat, lng}, zoom: Math.max(current.zoom, MIN_CENTERING_ZOOM)},
        true,
      ),
  }));

  return {
    update,
    current,
    size,
    handleLayout({nativeEvent: {layout}}) {
      if (layout.width === 0 || layout.height === 0) {
        return;
      }
      if (!measuredSize && !update.isAnimated) {
        moveCamera(getFittingCamera(initialBounds, layout), false);
      }
      setMeasuredSize({width: layout.width, height: layout.height});
    },
    handleCameraChange(camera) {
      setCurrent(camera);
      onViewportChange?.({
        ...camera,
        bounds: getVisibleBounds(camera, {
          width: size.width,
          height: size.height - paddingHeight,
        }),
      });
    },
  };
}
