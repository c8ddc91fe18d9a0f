import {type ReactElement, type Ref, useMemo} from 'react';
import {useIntl} from 'react-intl';
import {GroundMapView} from '../../../components/map/GroundMapView';
import {mapColors} from '../../../components/map/mapColors';
import {getBoundaryPolygons} from '../../../components/map/overlays';
import type {MapController} from '../../../components/map/useMapCamera';
import {getBoundingBox} from '../../../domain/geo/measurements';
import {joinParts} from '../../../domain/geo/polygon';
import {
  type BoundaryCandidate,
  findCandidateAt,
  type ImportPreview,
} from '../../../domain/grounds/groundImport';
import type {MapPadding, MapPolygon} from '../../../services/map';
import {MapHint} from '../../map/MapHint';
import type {GeometryEditorProps} from '../GeometryCard';
import {importMessages as messages} from '../messages';

const MAX_DRAWN_CANDIDATES = 300;

const HINT_PADDING: MapPadding = {top: 24, bottom: 0};
const HIGHLIGHT_FILL = 'rgba(242, 107, 29, 0.4)';
const OUTLINE_COLORS = {
  strokeColor: 'rgba(31, 61, 43, 0.5)',
  fillColor: mapColors.selectionFill,
};

interface Props extends Pick<GeometryEditorProps, 'ground'> {
  mapRef: Ref<MapController>;
  preview: ImportPreview;
  selectedIndexes: ReadonlySet<number>;
  onCandidatePress(index: number): void;
}

function toMapPolygon(
  {outline}: BoundaryCandidate,
  overrides: Partial<MapPolygon>,
): MapPolygon {
  return {...getBoundaryPolygons(outline)[0], ...overrides};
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
  // Stable, so that a change of selection redraws only the highlights.
  const outlines = useMemo(
    () =>
      candidates
        .slice(0, MAX_DRAWN_CANDIDATES)
        .map((candidate, index) =>
          toMapPolygon(candidate, {...OUTLINE_COLORS, id: `outline-${index}`}),
        ),
    [candidates],
  );
  const highlights = useMemo(
    () =>
      [...selectedIndexes].slice(0, MAX_DRAWN_CANDIDATES).map(index =>
        toMapPolygon(candidates[index], {
          fillColor: HIGHLIGHT_FILL,
          id: `highlight-${index}`,
        }),
      ),
    [candidates, selectedIndexes],
  );
  const hasChoices = candidates.length > 1;
  const hint =
    outlines.length < candidates.length
      ? messages.partialMapHint
      : messages.mapHint;

  return (
    <GroundMapView
      ref={mapRef}
      ground={ground}
      initialBounds={fileBounds}
      padding={hasChoices ? HINT_PADDING : undefined}
      polygons={[...outlines, ...highlights]}
      onPress={position => {
        const index = findCandidateAt(candidates, position);
        if (index !== null) {
          onCandidatePress(index);
        }
      }}>
      {hasChoices && (
        <MapHint
          text={formatMessage(hint, {
            shown: outlines.length,
            count: candidates.length,
          })}
        />
      )}
    </GroundMapView>
  );
}
