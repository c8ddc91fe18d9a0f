import type {TextLine} from '../../textLine';

type Frame = NonNullable<TextLine['frame']>;

/** A line's position after the rotation of the photo is removed. */
export interface Box {
  left: number;
  right: number;
  centerY: number;
  height: number;
}

const SLOPE_STEP = 0.004;
/** 25 steps are about 5.7 degrees. */
const MAX_SLOPE_STEPS = 25;
const MAX_LINE_GAP_IN_HEIGHTS = 2.4;

function rotateFrame(frame: Frame, slope: number): Box {
  const centerY = frame.top + frame.height / 2;
  const left = frame.left + slope * centerY;
  return {
    left,
    right: left + frame.width,
    centerY: centerY - slope * (frame.left + frame.width / 2),
    // A frame is axis-aligned, so rotation adds `slope * width` to its height.
    height: Math.max(
      frame.height - Math.abs(slope) * frame.width,
      frame.height / 3,
    ),
  };
}

function getMedian(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
}

function scoreClustering(positions: number[], tolerance: number): number {
  const sorted = [...positions].sort((first, second) => first - second);
  return sorted
    .slice(1)
    .map((position, index) => (position - sorted[index]) / tolerance)
    .reduce((sum, distance) => sum + Math.max(0, 1 - distance), 0);
}

/** Returns the slope at which rows and left margins align best. */
function estimateSlope(frames: Frame[]): number {
  const lineHeight = getMedian(frames.map(frame => frame.height));
  // Rotation cannot account for more than most of a frame's height.
  const maxSlope = Math.min(
    ...frames.map(frame => (0.8 * frame.height) / frame.width),
  );
  let best = {slope: 0, score: -Infinity};
  for (let step = -MAX_SLOPE_STEPS; step <= MAX_SLOPE_STEPS; step++) {
    const slope = step * SLOPE_STEP;
    const boxes = frames.map(frame => rotateFrame(frame, slope));
    const centers = boxes.map(box => box.centerY);
    const margins = boxes.map(box => box.left);
    const score =
      scoreClustering(centers, lineHeight / 2) +
      scoreClustering(margins, lineHeight / 6) -
      Math.abs(slope);
    if (Math.abs(slope) <= maxSlope && score > best.score) {
      best = {slope, score};
    }
  }
  return best.slope;
}

function isValidFrame(frame: Frame | undefined): frame is Frame {
  return (
    !!frame &&
    Number.isFinite(frame.left + frame.top + frame.width + frame.height) &&
    frame.width > 0 &&
    frame.height > 0
  );
}

/**
 * Returns one box for each line, or null when a frame is missing or the text
 * runs vertically. Line order is then the only layout information.
 */
export function getBoxes(lines: TextLine[]): Box[] | null {
  const frames = lines.map(line => line.frame);
  if (!frames.every(isValidFrame)) {
    return null;
  }
  const verticalFrames = frames.filter(frame => frame.height > frame.width);
  if (verticalFrames.length >= frames.length / 2) {
    return null;
  }
  const slope = estimateSlope(frames);
  const boxes = frames.map(frame => rotateFrame(frame, slope));
  // A frame hugs its glyphs, so a line without descenders measures too low.
  const minHeight = 0.8 * getMedian(boxes.map(box => box.height));
  return boxes.map(box => ({...box, height: Math.max(box.height, minHeight)}));
}

export function mergeBoxes(boxes: Box[]): Box | null {
  if (boxes.length === 0) {
    return null;
  }
  const top = Math.min(...boxes.map(box => box.centerY - box.height / 2));
  const bottom = Math.max(...boxes.map(box => box.centerY + box.height / 2));
  return {
    left: Math.min(...boxes.map(box => box.left)),
    right: Math.max(...boxes.map(box => box.right)),
    centerY: (top + bottom) / 2,
    height: bottom - top,
  };
}

export function isSameRow(first: Box, second: Box): boolean {
  return (
    Math.abs(first.centerY - second.centerY) <
    0.3 * (first.height + second.height)
  );
}

/** True when `lower` is in the same column as `upper` and close beneath it. */
export function isBeneath(
  lower: Box,
  upper: Box,
  maxGapInHeights = MAX_LINE_GAP_IN_HEIGHTS,
): boolean {
  const gap = lower.centerY - upper.centerY - (lower.height + upper.height) / 2;
  return (
    lower.centerY > upper.centerY &&
    !isSameRow(lower, upper) &&
    gap < maxGapInHeights * Math.min(lower.height, upper.height) &&
    lower.left < upper.right &&
    upper.left < lower.right
  );
}
