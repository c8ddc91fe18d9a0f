import {
  getBearingDegrees,
  getBoundingBox,
  getCompassDirection,
  getDistanceMeters,
  getHectares,
  isInsideBoundary,
} from './measurements';

const buildSquare = (west, south, size) => [
  [west, south],
  [west + size, south],
  [west + size, south + size],
  [west, south + size],
  [west, south],
];

const OUTER_RING = buildSquare(-4, 40, 0.01);
const HOLE = buildSquare(-3.9975, 40.0025, 0.005);
const BOUNDARY = {
  type: 'MultiPolygon',
  coordinates: [[OUTER_RING, HOLE], [buildSquare(-3, 40, 0.01)]],
};
const ORIGIN = {lat: 40, lng: -4};

describe('getHectares', () => {
  it('measures a polygon', () => {
    expect(
      getHectares({type: 'Polygon', coordinates: [OUTER_RING]}),
    ).toBeCloseTo(94.7, 1);
  });

  it('adds parts and subtracts holes', () => {
    expect(getHectares(BOUNDARY)).toBeCloseTo(165.7, 1);
  });

  it.each([
    ['a repeated part', [[OUTER_RING], [OUTER_RING]], 94.7],
    ['a reversed copy', [[OUTER_RING], [[...OUTER_RING].reverse()]], 94.7],
    ['a part inside another', [[OUTER_RING], [HOLE]], 94.7],
    ['a part that fills a hole', [[OUTER_RING, HOLE], [HOLE]], 94.7],
    ['a track of two laps', [[[...OUTER_RING, ...OUTER_RING]]], 94.7],
    [
      'overlapping parts',
      [[OUTER_RING], [buildSquare(-3.995, 40, 0.01)]],
      142.1,
    ],
    ['adjacent parts', [[OUTER_RING], [buildSquare(-3.99, 40, 0.01)]], 189.4],
  ])('counts the land of %s once', (_title, coordinates, expected) => {
    expect(getHectares({type: 'MultiPolygon', coordinates})).toBeCloseTo(
      expected,
      1,
    );
  });
});

describe('getBoundingBox', () => {
  it.each([
    ['a boundary', BOUNDARY, [], [-4, 40, -2.99, 40.01]],
    [
      'a boundary and a point',
      BOUNDARY,
      [{lat: 41, lng: -5}],
      [-5, 40, -2.99, 41],
    ],
    ['one point', null, [ORIGIN], [-4, 40, -4, 40]],
  ])('encloses %s', (_title, boundary, points, expectedBox) => {
    expect(getBoundingBox(boundary, points)).toEqual(expectedBox);
  });

  it('returns null without a boundary or points', () => {
    expect(getBoundingBox(null, [])).toBeNull();
  });
});

describe('isInsideBoundary', () => {
  it.each([
    ['in the first part', 40.001, -3.999, true],
    ['in the second part', 40.005, -2.995, true],
    ['on an edge', 40, -3.995, true],
    ['in a hole', 40.005, -3.995, false],
    ['between the parts', 40.005, -3.5, false],
  ])('classifies a point %s', (_title, lat, lng, expected) => {
    expect(isInsideBoundary({lat, lng}, BOUNDARY)).toBe(expected);
  });
});

describe('getDistanceMeters', () => {
  it('shortens a degree of longitude by the latitude', () => {
    expect(getDistanceMeters(ORIGIN, {lat: 40, lng: -3.99})).toBeCloseTo(
      852,
      0,
    );
  });
});

describe('getBearingDegrees', () => {
  it.each([
    [40.01, -4, 0],
    [40, -3.99, 90],
    [39.99, -4, 180],
    [40, -4.01, 270],
  ])('points to %d, %d at %d degrees', (lat, lng, expectedDegrees) => {
    expect(getBearingDegrees(ORIGIN, {lat, lng})).toBeCloseTo(
      expectedDegrees,
      1,
    );
  });
});

describe('getCompassDirection', () => {
  it.each([
    [22.4, 'north'],
    [22.5, 'northeast'],
    [90, 'east'],
    [135, 'southeast'],
    [180, 'south'],
    [225, 'southwest'],
    [-90, 'west'],
    [337.4, 'northwest'],
    [337.5, 'north'],
  ])('names %d degrees %s', (degrees, expectedDirection) => {
    expect(getCompassDirection(degrees)).toBe(expectedDirection);
  });
});
