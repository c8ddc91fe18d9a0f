import type {LatLng} from '../domain/geo/coordinates';
import type {Camera} from '../domain/geo/viewport';

export interface MapPolygon {
  id: string;
  outerRing: LatLng[];
  holes: LatLng[][];
  strokeColor: string;
  fillColor: string;
}

export interface MapLine {
  id: string;
  points: LatLng[];
  color: string;
  isDotted?: boolean;
}

export interface MapCircle {
  center: LatLng;
  radiusMeters: number;
  fillColor: string;
}

export type MarkerKind =
  | 'stand'
  | 'selectedStand'
  | 'ownStand'
  | 'meetingPoint'
  | 'position'
  | 'handle'
  | 'selectedHandle';

export interface MapMarker {
  id: string;
  kind: MarkerKind;
  position: LatLng;
  /** Read by screen readers. */
  label: string;
  /** At most three characters, drawn inside a stand. */
  text?: string;
  onPress?(): void;
  onDrag?(position: LatLng): void;
  /** Makes the marker draggable. On a phone, a drag starts with a long press. */
  onDragEnd?(position: LatLng): void;
}

export interface StoredTiles {
  /** In `fileSystem.files`. It holds one file per tile, at `{z}/{x}/{y}`. */
  directory: string;
  minZoom: number;
  maxZoom: number;
}

/** The heights that other views cover. The camera centres on the remainder. */
export interface MapPadding {
  top: number;
  bottom: number;
}

export interface CameraUpdate extends Camera {
  isAnimated: boolean;
}

/** A north-up map that fills its parent. */
export interface MapViewProps {
  /** The map moves whenever this is a new object. Gestures do not change it. */
  camera: CameraUpdate;
  padding: MapPadding;
  isInteractive: boolean;
  /** Replaces the provider's online map. */
  storedTiles: StoredTiles | null;
  polygons: MapPolygon[];
  lines: MapLine[];
  circle: MapCircle | null;
  markers: MapMarker[];
  /** Not called for a press on a marker that has `onPress`. */
  onPress?(position: LatLng): void;
  /** Called when a gesture or a camera update ends. */
  onCameraChange(camera: Camera): void;
}
