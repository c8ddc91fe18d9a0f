import type {Polygon, Position} from 'geojson';
import {combineBoundaries} from '../geo/combineBoundaries';
import type {LatLng} from '../geo/coordinates';
import type {
  GroundFile,
  ImportedStand,
} from '../geo/ground-file/GroundFileBuilder';
import {assertStandCount} from '../geo/GroundFileError';
import {getGrossHectares, isInsideBoundary} from '../geo/measurements';
import {getCoveredAreaRatio} from '../geo/overlap';
import {getParts} from '../geo/polygon';
import type {GroundGeometry, Stand} from './ground';
import {mergeStands} from './stands';

// A file can hold a million points, which no map draws at an interactive rate.
const PREVIEW_POINT_BUDGET = 10_000;
const MIN_PREVIEW_RING_POINTS = 24;
const MAX_PREVIEW_RINGS = 50;

export interface BoundaryCandidate {
  polygon: Polygon;
  /** A coarse copy, for drawing, hit testing and measuring overlap. */
  outline: Polygon;
  grossHectares: number;
}

export interface ImportPreview {
  /** Largest first. */
  candidates: BoundaryCandidate[];
  stands: ImportedStand[];
}

export interface ImportChoice {
  candidateIndexes: ReadonlySet<number>;
  includesStands: boolean;
  keepsBoundary: boolean;
  keepsStands: boolean;
}

function sampleRing(ring: Position[], maxStride: number): Position[] {
  const stride = Math.min(
    maxStride,
    Math.ceil(ring.length / MIN_PREVIEW_RING_POINTS),
  );
  return ring.filter(
    (_position, index) => index % stride === 0 || index === ring.length - 1,
  );
}

export function createImportPreview({
  boundaries,
  stands,
}: GroundFile): ImportPreview {
  const pointCount = boundaries
    .flatMap(polygon => polygon.coordinates)
    .reduce((count, ring) => count + ring.length, 0);
  const maxStride = Math.ceil(pointCount / PREVIEW_POINT_BUDGET);
  const candidates = boundaries.map(polygon => ({
    polygon,
    outline: {
      ...polygon,
      coordinates: polygon.coordinates
        .slice(0, MAX_PREVIEW_RINGS)
        .map(ring => sampleRing(ring, maxStride)),
    },
    grossHectares: getGrossHectares(polygon),
  }));
  candidates.sort(
    (first, second) => second.grossHectares - first.grossHectares,
  );
  return {candidates, stands};
}

export function getDefaultChoice({
  candidates,
  stands,
}: ImportPreview): ImportChoice {
  return {
    candidateIndexes: new Set(candidates.length > 0 ? [0] : []),
    includesStands: stands.length > 0,
    keepsBoundary: false,
    keepsStands: true,
  };
}

/** Land that several candidates share counts once. */
export function getCandidateHectares(
  candidates: readonly BoundaryCandidate[],
): number {
  const grossHectares = candidates.reduce(
    (sum, candidate) => sum + candidate.grossHectares,
    0,
  );
  return (
    grossHectares *
    getCoveredAreaRatio(candidates.map(({outline}) => outline.coordinates))
  );
}

/** The index of the smallest candidate that contains `position`. */
export function findCandidateAt(
  candidates: readonly BoundaryCandidate[],
  position: LatLng,
): number | null {
  for (let index = candidates.length - 1; index >= 0; index--) {
    if (isInsideBoundary(position, candidates[index].outline)) {
      return index;
    }
  }
  return null;
}

/** The result can exceed MAX_STAND_COUNT, which `applyImport` refuses. */
export function getResultingStands(
  current: Stand[],
  imported: ImportedStand[],
  choice: Pick<ImportChoice, 'includesStands' | 'keepsStands'>,
): Stand[] {
  return choice.includesStands
    ? mergeStands(choice.keepsStands ? current : [], imported)
    : current;
}

/** @throws GroundFileError when the resulting ground would exceed a limit. */
export function applyImport(
  current: GroundGeometry,
  preview: ImportPreview,
  choice: ImportChoice,
): GroundGeometry {
  const stands = getResultingStands(current.stands, preview.stands, choice);
  assertStandCount(stands.length);
  const chosen = preview.candidates
    .filter((_candidate, index) => choice.candidateIndexes.has(index))
    .map(candidate => candidate.polygon);
  const kept = getParts(choice.keepsBoundary ? current.boundary : null).map(
    (coordinates): Polygon => ({type: 'Polygon', coordinates}),
  );
  const combined =
    chosen.length > 0 ? combineBoundaries([...kept, ...chosen]) : null;
  return {boundary: combined ?? current.boundary, stands};
}
