import {
  getGuide,
  mapGuideToFrame,
  moveCrop,
  moveCropCorner,
  rotateCrop,
  snapToPixels,
} from './crop';

const IMAGE_SIZE = {width: 1000, height: 2000};
const CROP = {left: 100, top: 200, width: 600, height: 400};

describe('getGuide', () => {
  it.each([
    ['card', {left: 28, top: 236, width: 344, height: 216}],
    ['sheet', {left: 39, top: 116, width: 322, height: 456}],
  ])('centres a %s in the upper part of the view', (shape, expected) => {
    const viewSize = {width: 400, height: 800};

    const guide = getGuide(viewSize, shape);

    expect(snapToPixels(guide, viewSize)).toEqual(expected);
  });
});

describe('mapGuideToFrame', () => {
  const viewSize = {width: 400, height: 800};
  const guide = {left: 50, top: 200, width: 300, height: 100};

  it('skips the sides that a narrower view hides', () => {
    const crop = mapGuideToFrame(guide, viewSize, {width: 3000, height: 4000});

    expect(crop).toEqual({left: 730, top: 980, width: 1540, height: 540});
  });

  it('skips the top and bottom that a shorter view hides', () => {
    const crop = mapGuideToFrame(guide, viewSize, {width: 800, height: 2000});

    expect(crop).toEqual({left: 92, top: 592, width: 616, height: 216});
  });

  it('keeps the margin inside the frame', () => {
    const fullGuide = {left: 0, top: 0, ...viewSize};

    const crop = mapGuideToFrame(fullGuide, viewSize, IMAGE_SIZE);

    expect(crop).toEqual({left: 0, top: 0, width: 1000, height: 2000});
  });
});

describe('rotateCrop', () => {
  it('moves an area at the top left to the top right', () => {
    expect(rotateCrop(CROP, IMAGE_SIZE)).toEqual({
      left: 1400,
      top: 100,
      width: 400,
      height: 600,
    });
  });
});

describe('moveCrop', () => {
  it('keeps its size at the edges of the image', () => {
    const crop = moveCrop(CROP, {x: 900, y: -900}, IMAGE_SIZE);

    expect(crop).toEqual({left: 400, top: 0, width: 600, height: 400});
  });
});

describe('moveCropCorner', () => {
  const topRight = {horizontal: 'right', vertical: 'top'};

  it.each([
    ['moves only the two edges of the corner', 50, 30, [230, 650, 370]],
    ['stops at the edges of the image', 900, -900, [0, 900, 600]],
    ['stops short of the opposite corner', -900, 900, [450, 150, 150]],
  ])('%s', (_name, x, y, [top, width, height]) => {
    const crop = moveCropCorner(CROP, topRight, {x, y}, IMAGE_SIZE);

    expect(crop).toEqual({left: 100, top, width, height});
  });
});
