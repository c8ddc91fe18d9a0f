import type {Rectangle, Size} from './photo';

export type GuideShape = 'card' | 'sheet';

/** An ID-1 card and an upright A4 sheet, in millimetres. */
const GUIDE_SIZES: Record<GuideShape, Size> = {
  card: {width: 85.6, height: 53.98},
  sheet: {width: 210, height: 297},
};

/** As fractions of the camera view. They leave room for its controls. */
const GUIDE_LAYOUT = {maxWidth: 0.86, maxHeight: 0.57, centerY: 0.43};

/** Kept around the guide, as a fraction of its short side. */
const CROP_MARGIN = 0.04;

/** As a fraction of the image's short side. */
const MIN_CROP_SIDE = 0.15;

export interface Offset {
  x: number;
  y: number;
}

export interface Corner {
  horizontal: 'left' | 'right';
  vertical: 'top' | 'bottom';
}

interface Edges {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function getEdges({left, top, width, height}: Rectangle): Edges {
  return {left, top, right: left + width, bottom: top + height};
}

function toRectangle({left, top, right, bottom}: Edges): Rectangle {
  return {left, top, width: right - left, height: bottom - top};
}

/** Scales `size`, up or down, until it just fits in `bounds`. */
export function fitInside({width, height}: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / width, bounds.height / height);
  return {width: width * scale, height: height * scale};
}

export function getFullCrop({width, height}: Size): Rectangle {
  return {left: 0, top: 0, width, height};
}

/** Returns the whole pixels of `crop` that lie inside `imageSize`. */
export function snapToPixels(crop: Rectangle, imageSize: Size): Rectangle {
  const {left, top, right, bottom} = getEdges(crop);
  return toRectangle({
    left: Math.max(Math.round(left), 0),
    top: Math.max(Math.round(top), 0),
    right: Math.min(Math.round(right), imageSize.width),
    bottom: Math.min(Math.round(bottom), imageSize.height),
  });
}

/** In the coordinates of the camera view. */
export function getGuide(viewSize: Size, shape: GuideShape): Rectangle {
  const {width, height} = fitInside(GUIDE_SIZES[shape], {
    width: viewSize.width * GUIDE_LAYOUT.maxWidth,
    height: viewSize.height * GUIDE_LAYOUT.maxHeight,
  });
  return {
    left: (viewSize.width - width) / 2,
    top: viewSize.height * GUIDE_LAYOUT.centerY - height / 2,
    width,
    height,
  };
}

/**
 * Returns the pixels of the frame under `guide`, with a margin. The view shows
 * the centre of the frame, scaled until it covers `viewSize`.
 */
export function mapGuideToFrame(
  guide: Rectangle,
  viewSize: Size,
  frameSize: Size,
): Rectangle {
  const pixelsPerPoint = Math.min(
    frameSize.width / viewSize.width,
    frameSize.height / viewSize.height,
  );
  const hiddenWidth = frameSize.width - viewSize.width * pixelsPerPoint;
  const hiddenHeight = frameSize.height - viewSize.height * pixelsPerPoint;
  const margin = Math.min(guide.width, guide.height) * CROP_MARGIN;
  return snapToPixels(
    {
      left: hiddenWidth / 2 + (guide.left - margin) * pixelsPerPoint,
      top: hiddenHeight / 2 + (guide.top - margin) * pixelsPerPoint,
      width: (guide.width + 2 * margin) * pixelsPerPoint,
      height: (guide.height + 2 * margin) * pixelsPerPoint,
    },
    frameSize,
  );
}

/** Returns the same area after the image of `imageSize` has turned clockwise. */
export function rotateCrop(crop: Rectangle, imageSize: Size): Rectangle {
  return {
    left: imageSize.height - crop.top - crop.height,
    top: crop.left,
    width: crop.height,
    height: crop.width,
  };
}

/** Stops at the edges of the image. */
export function moveCrop(
  crop: Rectangle,
  {x, y}: Offset,
  imageSize: Size,
): Rectangle {
  return {
    ...crop,
    left: clamp(crop.left + x, 0, imageSize.width - crop.width),
    top: clamp(crop.top + y, 0, imageSize.height - crop.height),
  };
}

/** Stops at the edges of the image, and short of the opposite corner. */
export function moveCropCorner(
  crop: Rectangle,
  {horizontal, vertical}: Corner,
  {x, y}: Offset,
  {width, height}: Size,
): Rectangle {
  const edges = getEdges(crop);
  const minSide = Math.min(width, height) * MIN_CROP_SIDE;
  const movedEdges: Edges = {
    left: clamp(edges.left + x, 0, edges.right - minSide),
    top: clamp(edges.top + y, 0, edges.bottom - minSide),
    right: clamp(edges.right + x, edges.left + minSide, width),
    bottom: clamp(edges.bottom + y, edges.top + minSide, height),
  };
  return toRectangle({
    ...edges,
    [horizontal]: movedEdges[horizontal],
    [vertical]: movedEdges[vertical],
  });
}
