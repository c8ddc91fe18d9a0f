import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {useIntl} from 'react-intl';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {
  type Boundary,
  type BoundingBox,
  isSameLatLng,
  type LatLng,
} from '../../domain/geo/coordinates';
import type {OwnStandPoint} from '../../domain/geo/mapPoints';
import {getBoundingBox} from '../../domain/geo/measurements';
import {getVisibleStands} from '../../domain/geo/visibleStands';
import type {Stand} from '../../domain/grounds/ground';
import {joinDetails} from '../../i18n/text';
import {useServices} from '../../services/context';
import type {Position} from '../../services/location';
import type {
  MapLine,
  MapMarker,
  MapPadding,
  MapPolygon,
  MapViewProps,
} from '../../services/map';
import {AppText} from '../AppText';
import {mapColors} from './mapColors';
import {messages} from './messages';
import {
  getBoundaryPolygons,
  getOwnStandMarker,
  getPointMarker,
  getStandMarker,
} from './overlays';
import {type MapController, useMapCamera, type Viewport} from './useMapCamera';
import {useStoredTiles} from './useStoredTiles';

const NO_PADDING: MapPadding = {top: 0, bottom: 0};
const NO_STANDS: Stand[] = [];

interface Props {
  ref?: Ref<MapController>;
  /** A stored ground or a draft. The `id` selects its stored tiles. */
  ground?: {id?: string; boundary: Boundary | null; stands: Stand[]} | null;
  /** Defaults to everything drawn for the ground, or else to Spain. */
  initialBounds?: BoundingBox | null;
  padding?: MapPadding;
  isInteractive?: boolean;
  /** Replaces a stand of the ground at the same position. */
  ownStand?: OwnStandPoint | null;
  meetingPoint?: LatLng | null;
  position?: Position | null;
  selectedStandIndex?: number | null;
  polygons?: MapPolygon[];
  lines?: MapLine[];
  markers?: MapMarker[];
  onPress?(position: LatLng): void;
  onStandPress?(index: number): void;
  onStandDragEnd?(index: number, position: LatLng): void;
  onOwnStandPress?(): void;
  onMeetingPointPress?(): void;
  onViewportChange?(viewport: Viewport): void;
  style?: StyleProp<ViewStyle>;
  /** Drawn above the map. */
  children?: ReactNode;
}

function useMapView(): ComponentType<MapViewProps> | null {
  const {loadMapView} = useServices();
  const [view, setView] = useState<ComponentType<MapViewProps> | null>(null);
  useEffect(() => {
    loadMapView().then(loadedView => setView(() => loadedView));
  }, [loadMapView]);
  return view;
}

export function GroundMapView({
  ref,
  ground,
  initialBounds,
  padding = NO_PADDING,
  isInteractive = true,
  ownStand,
  meetingPoint,
  position,
  selectedStandIndex = null,
  polygons = [],
  lines = [],
  markers = [],
  onPress,
  onStandPress,
  onStandDragEnd,
  onOwnStandPress,
  onMeetingPointPress,
  onViewportChange,
  style,
  children,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const {tileAttribution} = useServices().buildSettings;
  const MapView = useMapView();
  const boundary = ground?.boundary ?? null;
  const stands = ground?.stands ?? NO_STANDS;

  const groundBounds = useMemo(
    () => getBoundingBox(boundary, stands),
    [boundary, stands],
  );
  const {update, current, size, handleLayout, handleCameraChange} =
    useMapCamera({
      ref,
      initialBounds: initialBounds ?? groundBounds,
      padding,
      onViewportChange,
    });
  const storedTiles = useStoredTiles(ground?.id, current);
  const boundaryPolygons = useMemo(
    () => getBoundaryPolygons(boundary),
    [boundary],
  );
  const priorityIndex =
    selectedStandIndex ??
    stands.findIndex(stand => isSameLatLng(stand, ownStand));
  const {indexes, hiddenCount} = useMemo(
    () => getVisibleStands(stands, current, size, priorityIndex),
    [stands, current, size, priorityIndex],
  );

  const standMarkers = indexes
    .filter(index => !isSameLatLng(stands[index], ownStand))
    .map(index => ({
      ...getStandMarker(stands[index], index, index === selectedStandIndex),
      onPress: onStandPress && (() => onStandPress(index)),
      onDragEnd:
        onStandDragEnd &&
        ((destination: LatLng) => onStandDragEnd(index, destination)),
    }));
  const pointMarkers = [
    meetingPoint && {
      ...getPointMarker('meetingPoint', meetingPoint),
      onPress: onMeetingPointPress,
    },
    ownStand && {...getOwnStandMarker(ownStand), onPress: onOwnStandPress},
    position && getPointMarker('position', position),
  ].filter(marker => !!marker);
  const note = joinDetails([
    onStandPress && hiddenCount > 0 && formatMessage(messages.hiddenStands),
    storedTiles && tileAttribution,
  ]);

  return (
    <View style={[styles.container, style]} onLayout={handleLayout}>
      {MapView && (
        <MapView
          camera={update}
          padding={padding}
          isInteractive={isInteractive}
          storedTiles={storedTiles}
          polygons={[...boundaryPolygons, ...polygons]}
          lines={lines}
          circle={
            position
              ? {
                  center: position,
                  radiusMeters: position.accuracyMeters,
                  fillColor: mapColors.accuracyFill,
                }
              : null
          }
          markers={[...standMarkers, ...pointMarkers, ...markers]}
          onPress={onPress}
          onCameraChange={handleCameraChange}
        />
      )}
      <View
        style={[
          styles.notes,
          isInteractive && styles.besideButtons,
          {bottom: padding.bottom + 4},
        ]}>
        {note !== '' && (
          <AppText
            variant="caption"
            color="black"
            allowFontScaling={false}
            style={styles.note}>
            {note}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: mapColors.background,
  },
  // The provider's logo occupies the bottom left corner.
  notes: {
    position: 'absolute',
    left: 76,
    right: 4,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  besideButtons: {right: 72, alignItems: 'center'},
  note: {
    paddingHorizontal: 6,
    borderRadius: 6,
    overflow: 'hidden',
    fontSize: 11,
    lineHeight: 15,
    textAlign: 'center',
    backgroundColor: mapColors.labelBackground,
  },
});
