import {
  buildTileUrl,
  countTiles,
  estimateRegionBytes,
  findHighestFittingZoom,
  iterateTiles,
} from './tiles';

const WORLD = [-180, -90, 180, 90];
const GROUND = [-4.25, 39.5, -4.15, 39.58];
const PROVINCE = [-4.6, 39.3, -3.9, 39.8];

describe('countTiles', () => {
  it('counts the whole world without enumerating it', () => {
    expect(countTiles({bbox: WORLD, minZoom: 17, maxZoom: 17})).toBe(4 ** 17);
  });

  it('counts one tile per zoom for a point', () => {
    expect(countTiles({bbox: [-4, 40, -4, 40], minZoom: 10, maxZoom: 17})).toBe(
      8,
    );
  });

  it.each([
    ['ordered', GROUND],
    ['swapped', [-4.15, 39.58, -4.25, 39.5]],
  ])('counts a ground with %s corners', (_title, bbox) => {
    expect(countTiles({bbox, minZoom: 10, maxZoom: 17})).toBe(1965);
  });
});

describe('iterateTiles', () => {
  it('yields each tile of each zoom', () => {
    const tiles = [
      ...iterateTiles({bbox: [-9, 36, 3, 43], minZoom: 2, maxZoom: 3}),
    ];

    expect(tiles.map(({z, x, y}) => `${z}/${x}/${y}`)).toEqual([
      '2/1/1',
      '2/2/1',
      '3/3/2',
      '3/3/3',
      '3/4/2',
      '3/4/3',
    ]);
  });

  it('yields the first tile without building the rest', () => {
    const {value} = iterateTiles({
      bbox: WORLD,
      minZoom: 17,
      maxZoom: 17,
    }).next();

    expect(value).toEqual({z: 17, x: 0, y: 0});
  });
});

describe('estimateRegionBytes', () => {
  it('allows 20 kB for each tile', () => {
    expect(estimateRegionBytes({bbox: WORLD, minZoom: 0, maxZoom: 1})).toBe(
      102_400,
    );
  });
});

describe('findHighestFittingZoom', () => {
  it.each([
    ['stops at zoom 17', GROUND, 17],
    ['lowers the zoom to fit in 300 MB', PROVINCE, 15],
    ['returns null when minZoom does not fit', WORLD, null],
  ])('%s', (_title, bbox, expectedZoom) => {
    expect(findHighestFittingZoom(bbox, 10)).toBe(expectedZoom);
  });

  it('accepts an estimate equal to maxBytes', () => {
    expect(findHighestFittingZoom(WORLD, 0, 102_400)).toBe(1);
  });
});

describe('buildTileUrl', () => {
  it.each([
    ['/{z}/{x}/{y}.png', '/3/4/2.png'],
    ['/{z}/{x}/{-y}.jpeg', '/3/4/5.jpeg'],
    ['/{z}?matrix={z}&style={s}', '/3?matrix=3&style={s}'],
  ])('fills %s', (template, expectedUrl) => {
    expect(buildTileUrl(template, {z: 3, x: 4, y: 2})).toBe(expectedUrl);
  });
});
