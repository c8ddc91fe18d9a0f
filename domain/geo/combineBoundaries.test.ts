import {combineBoundaries} from './combineBoundaries';
import {getHectares} from './measurements';

const toPolygon = (...rings) => ({type: 'Polygon', coordinates: rings});

function buildCircle(centerLng, radius, vertexCount) {
  return Array.from({length: vertexCount + 1}, (_, index) => {
    const angle = (2 * Math.PI * (index % vertexCount)) / vertexCount;
    return [
      centerLng + radius * Math.cos(angle),
      40 + radius * Math.sin(angle),
    ];
  });
}

const WEST_RING = [
  [-4, 40],
  [-3.9, 40],
  [-3.9, 40.1],
  [-4, 40],
];
const EAST_RING = [
  [1, 41],
  [1.1, 41],
  [1.1, 41.1],
  [1, 41],
];

describe('combineBoundaries', () => {
  it('returns one polygon unchanged', () => {
    expect(combineBoundaries([toPolygon(WEST_RING)])).toEqual({
      type: 'Polygon',
      coordinates: [WEST_RING],
    });
  });

  it('returns several polygons as a MultiPolygon', () => {
    const boundary = combineBoundaries([
      toPolygon(WEST_RING),
      toPolygon(EAST_RING),
    ]);

    expect(boundary).toEqual({
      type: 'MultiPolygon',
      coordinates: [[WEST_RING], [EAST_RING]],
    });
  });

  it('keeps a repeated polygon once', () => {
    const boundary = combineBoundaries([
      toPolygon(WEST_RING),
      toPolygon(WEST_RING),
    ]);

    expect(boundary).toEqual({type: 'Polygon', coordinates: [WEST_RING]});
  });

  it('rounds to six decimals and omits the resulting duplicates', () => {
    const ring = [
      [1.00000049, 41],
      [1.0000001, 41],
      [1.1234567, 41],
      [1.1, 41.1],
      [1.00000049, 41],
    ];

    const boundary = combineBoundaries([toPolygon(ring)]);

    expect(boundary.coordinates).toEqual([
      [
        [1, 41],
        [1.123457, 41],
        [1.1, 41.1],
        [1, 41],
      ],
    ]);
  });

  it.each([
    ['no polygon', []],
    ['a polygon that rounds to a point', [toPolygon(buildCircle(-4, 1e-8, 8))]],
  ])('returns null for %s', (_title, polygons) => {
    expect(combineBoundaries(polygons)).toBeNull();
  });

  it('refuses more rings than fit in 5,000 points', () => {
    const polygons = Array.from({length: 1251}, (_, index) =>
      toPolygon(buildCircle(index / 100, 0.001, 3)),
    );

    expect(() => combineBoundaries(polygons)).toThrow(
      expect.objectContaining({code: 'tooManyRings'}),
    );
  });

  describe('above 5,000 points', () => {
    const polygons = [
      toPolygon(buildCircle(-4, 0.05, 20_000), buildCircle(-4, 0.001, 500)),
      toPolygon(buildCircle(-3, 0.02, 8000)),
    ];
    let boundary;

    beforeAll(() => {
      boundary = combineBoundaries(polygons);
    });

    it('keeps 5,000 points in total', () => {
      expect(boundary.coordinates.flat(2)).toHaveLength(5000);
    });

    it('keeps each part and hole', () => {
      expect(boundary.coordinates.map(rings => rings.length)).toEqual([2, 1]);
    });

    it('closes each ring', () => {
      const rings = boundary.coordinates.flat();

      expect(rings.map(ring => ring.at(-1))).toEqual(
        rings.map(ring => ring[0]),
      );
    });

    it('preserves the area', () => {
      // π × (0.05² − 0.001² + 0.02²) square degrees at latitude 40.
      expect(getHectares(boundary)).toBeCloseTo(8626, 0);
    });
  });
});
