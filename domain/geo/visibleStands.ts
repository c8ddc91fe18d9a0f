import type {LatLng} from './coordinates';
import {
  type Camera,
  getVisibleBounds,
  isInsideBounds,
  type Point,
  projectPosition,
  type Size,
} from './viewport';

// A phone rasterises each marker from a native view.
const MAX_MARKER_COUNT = 80;
// The diameter of a stand's marker, so that no two overlap.
const MIN_MARKER_SPACING = 34;
const SPACING_GROWTH = 1.25;

// Markers just outside the screen are ready when a pan reveals them.
const OVERSCAN_RATIO = 1.3;

interface VisibleStands {
  indexes: number[];
  /** Stands in view that were omitted for lack of room. */
  hiddenCount: number;
}

interface Candidate extends Point {
  index: number;
}

/** Stops once the result exceeds MAX_MARKER_COUNT. */
function pickSpaced(
  candidates: Candidate[],
  requiredCount: number,
  spacing: number,
): Candidate[] {
  const picked = candidates.slice(0, requiredCount);
  for (const candidate of candidates.slice(requiredCount)) {
    const hasRoom = picked.every(
      ({x, y}) =>
        (x - candidate.x) ** 2 + (y - candidate.y) ** 2 >= spacing ** 2,
    );
    if (hasRoom && picked.push(candidate) > MAX_MARKER_COUNT) {
      break;
    }
  }
  return picked;
}

/** Chooses the stands to draw: those in view, thinned so that each is legible. */
export function getVisibleStands(
  stands: readonly LatLng[],
  camera: Camera,
  {width, height}: Size,
  requiredIndex: number | null = null,
): VisibleStands {
  const bounds = getVisibleBounds(camera, {
    width: width * OVERSCAN_RATIO,
    height: height * OVERSCAN_RATIO,
  });
  const allIndexes = [...stands.keys()];
  const required = allIndexes.filter(index => index === requiredIndex);
  const optional = allIndexes.filter(
    index => index !== requiredIndex && isInsideBounds(stands[index], bounds),
  );
  const candidates = [...required, ...optional].map(index => ({
    index,
    ...projectPosition(stands[index], camera.zoom),
  }));

  let spacing = MIN_MARKER_SPACING;
  let picked = pickSpaced(candidates, required.length, spacing);
  while (picked.length > MAX_MARKER_COUNT) {
    spacing *= SPACING_GROWTH;
    picked = pickSpaced(candidates, required.length, spacing);
  }
  return {
    indexes: picked.map(({index}) => index),
    hiddenCount: candidates.length - picked.length,
  };
}
