import {type ReactElement, useMemo, useRef, useState} from 'react';
import {type MessageDescriptor, useIntl} from 'react-intl';
import {useWindowDimensions} from 'react-native';
import {GroundMapView} from '../../../components/map/GroundMapView';
import {mapColors} from '../../../components/map/mapColors';
import {PositionButton} from '../../../components/map/PositionButton';
import {useHasTerrain} from '../../../components/map/useHasTerrain';
import type {MapController} from '../../../components/map/useMapCamera';
import {usePosition} from '../../../components/map/usePosition';
import {useHasLargeText} from '../../../helpers/useHasLargeText';
import {MAX_BOUNDARY_POINTS} from '../../../domain/geo/combineBoundaries';
import type {LatLng} from '../../../domain/geo/coordinates';
import {type Camera, getVisibleBounds} from '../../../domain/geo/viewport';
import {getVisibleStands} from '../../../domain/geo/visibleStands';
import {
  addVertex,
  hasRoomForVertex,
  moveVertex,
} from '../../../domain/grounds/boundaryDraft';
import {useDialogs} from '../../../helpers/useDialogs';
import type {MapMarker, MapPadding} from '../../../services/map';
import {MapHint} from '../../map/MapHint';
import type {GeometryEditorProps} from '../GeometryCard';
import {boundaryMessages as messages} from '../messages';
import type {BoundaryEditor} from './useBoundaryDraft';

// Below this zoom a finger covers kilometres, so a first press zooms in.
const MIN_DRAWING_ZOOM = 10;
const ZOOM_STEP = 3;

const HINT_PADDING: MapPadding = {top: 48, bottom: 0};
const LARGE_HINT_PADDING: MapPadding = {top: 88, bottom: 0};

interface Props extends Pick<GeometryEditorProps, 'ground'> {
  editor: BoundaryEditor;
}

export function BoundaryMap({ground, editor}: Props): ReactElement {
  const {draft, boundary, vertices, selectedIndex, applyDraft} = editor;
  const {formatMessage} = useIntl();
  const dialogs = useDialogs();
  const windowSize = useWindowDimensions();
  const padding = useHasLargeText() ? LARGE_HINT_PADDING : HINT_PADDING;
  const mapRef = useRef<MapController>(null);
  const [camera, setCamera] = useState<Camera | null>(null);
  const {position} = usePosition();
  const hasTerrain = useHasTerrain(ground.id);
  const visible = useMemo(
    () =>
      camera
        ? getVisibleStands(vertices, camera, windowSize, selectedIndex)
        : {indexes: [], hiddenCount: 0},
    [vertices, camera, windowSize, selectedIndex],
  );
  const zoom = camera?.zoom ?? MIN_DRAWING_ZOOM;
  const needsZoom = vertices.length === 0 && zoom < MIN_DRAWING_ZOOM;

  function handlePress(point: LatLng): void {
    if (needsZoom) {
      mapRef.current?.fitBounds(
        getVisibleBounds({center: point, zoom: zoom + ZOOM_STEP}, windowSize),
      );
    } else if (editor.selectedVertex) {
      applyDraft(moveVertex(draft, editor.selectedVertex, point));
    } else if (hasRoomForVertex(draft)) {
      applyDraft(addVertex(draft, point, zoom));
    } else {
      dialogs.alert({
        title: formatMessage(messages.vertexLimitTitle),
        message: formatMessage(messages.vertexLimitMessage, {
          max: MAX_BOUNDARY_POINTS,
        }),
      });
    }
  }

  function getHint(): MessageDescriptor {
    if (selectedIndex !== null) {
      return messages.moveHint;
    }
    if (!hasTerrain && vertices.length === 0) {
      return messages.offlineHint;
    }
    if (needsZoom) {
      return messages.zoomHint;
    }
    if (!boundary || draft.some(ring => ring.isTraced)) {
      return messages.traceHint;
    }
    return visible.hiddenCount > 0
      ? messages.hiddenVerticesHint
      : messages.editHint;
  }

  const handles = visible.indexes.map((index): MapMarker => {
    const vertex = vertices[index];
    const isSelected = index === selectedIndex;
    return {
      id: `vertex-${index}`,
      kind: isSelected ? 'selectedHandle' : 'handle',
      position: vertex,
      label: formatMessage(messages.vertex, {number: index + 1}),
      onPress: () => editor.selectVertex(isSelected ? null : index),
      onDragEnd: point => applyDraft(moveVertex(draft, vertex, point)),
    };
  });

  return (
    <GroundMapView
      ref={mapRef}
      ground={{...ground, boundary}}
      padding={padding}
      position={position}
      lines={editor.incompleteRings
        .filter(points => points.length > 1)
        .map((points, index) => ({
          id: `incomplete-${index}`,
          points,
          color: mapColors.boundary,
        }))}
      markers={handles}
      onPress={handlePress}
      onViewportChange={setCamera}>
      <MapHint text={formatMessage(getHint())} />
      {position && (
        <PositionButton onPress={() => mapRef.current?.centerOn(position)} />
      )}
    </GroundMapView>
  );
}
