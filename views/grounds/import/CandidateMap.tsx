import {type ReactElement, type Ref, useMemo} from 'react';
import {useIntl} from 'react-intl';
import {GroundMapView} from '../../../components/map/GroundMapView';
import {mapColors} from '../../../components/map/mapColors';
import {getBoundaryPolygons} from '../../../components/map/overlays';
import type {MapController} from '../../../components/map/useMapCamera';
import {getBoundingBox} from '../../../domain/geo/measurements';
import {joinParts} from '../../../domain/geo/polygon';
import {
  findCandidateAt,
  type ImportPreview,
} from '../../../domain/grounds/groundImport';
import {MapHint} from '../../map/MapHint';
import type {GeometryEditorProps} from '../GeometryCard';
import {importMessages as messages} from '../messages';

const MAX_DRAWN_CANDIDATES = 300;

const SELECTED_COLORS = {fillColor: 'rgba(242, 107, 29, 0.35)'};
const UNSELECTED_COLORS = {
  strokeColor: 'rgba(31, 61, 43, 0.5)',
  fillColor: mapColors.selectionFill,
};

interface Props extends Pick<GeometryEditorProps, 'ground'> {
  mapRef: Ref<MapController>;
  preview: ImportPreview;
  selectedIndexes: ReadonlySet<number>;
  onCandidatePress(index: number): void;
}

export function CandidateMap({
  mapRef,
  ground,
  preview: {candidates, stands},
  selectedIndexes,
  onCandidatePress,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const fileBounds = useMemo(
    () =>
      getBoundingBox(
        joinParts(candidates.map(({outline}) => outline.coordinates)),
        stands,
      ),
    [candidates, stands],
  );
  const polygons = useMemo(
    () =>
      [...new Set([...selectedIndexes, ...candidates.keys()])]
        .slice(0, MAX_DRAWN_CANDIDATES)
        // Later polygons cover earlier ones, and the selected ones come first.
        .reverse()
        .map(index => {
          const isSelected = selectedIndexes.has(index);
          return {
            ...getBoundaryPolygons(candidates[index].outline)[0],
            ...(isSelected ? SELECTED_COLORS : UNSELECTED_COLORS),
            id: `candidate-${index}-${isSelected}`,
          };
        }),
    [candidates, selectedIndexes],
  );
  const hint =
    polygons.length < candidates.length
      ? messages.partialMapHint
      : messages.mapHint;

  return (
    <GroundMapView
      ref={mapRef}
      ground={ground}
      initialBounds={fileBounds}
      polygons={polygons}
      onPress={position => {
        const index = findCandidateAt(candidates, position);
        if (index !== null) {
          onCandidatePress(index);
        }
      }}>
      {candidates.length > 1 && (
        <MapHint
          text={formatMessage(hint, {
            shown: polygons.length,
            count: candidates.length,
          })}
        />
      )}
    </GroundMapView>
  );
}
