import {getErrorCode, parseText, TRIANGLE, TRIANGLE_RING} from './testFixtures';

const POINT = {type: 'Point', coordinates: [-4.15, 39.52]};
const HOLE = [
  [-4.12, 39.51],
  [-4.11, 39.51],
  [-4.11, 39.52],
  [-4.12, 39.51],
];

const parseObject = object => parseText(JSON.stringify(object));
const buildFeature = (geometry, properties = null) => ({
  type: 'Feature',
  properties,
  geometry,
});
const buildCollection = (...geometries) => ({
  type: 'FeatureCollection',
  features: geometries.map(geometry => buildFeature(geometry)),
});
const buildCrs = name => ({type: 'name', properties: {name}});
const buildPoint = (coordinates, crs) => ({type: 'Point', coordinates, crs});
const formatPosition = ({lng, lat}) => `${lng.toFixed(6)} ${lat.toFixed(6)}`;

describe('GeoJSON boundaries', () => {
  it.each([
    ['a bare geometry', TRIANGLE],
    ['a feature', buildFeature(TRIANGLE)],
    ['an array of features', [buildFeature(TRIANGLE)]],
    [
      'a collection with missing geometries',
      buildCollection(null, {}, TRIANGLE),
    ],
    [
      'a GeometryCollection',
      {type: 'GeometryCollection', geometries: [TRIANGLE]},
    ],
    [
      '3D positions',
      {
        type: 'Polygon',
        coordinates: [TRIANGLE_RING.map(position => [...position, 610])],
      },
    ],
    [
      'an unclosed ring',
      {type: 'Polygon', coordinates: [TRIANGLE_RING.slice(0, 3)]},
    ],
    [
      'a degenerate hole',
      {type: 'Polygon', coordinates: [TRIANGLE_RING, HOLE.slice(0, 2)]},
    ],
    [
      'an open line',
      {type: 'LineString', coordinates: TRIANGLE_RING.slice(0, 3)},
    ],
    [
      'track segments',
      {
        type: 'MultiLineString',
        coordinates: [TRIANGLE_RING.slice(0, 2), TRIANGLE_RING.slice(2)],
      },
    ],
  ])('reads %s as one boundary', (_title, object) => {
    const {boundaries} = parseObject(object);

    expect(boundaries).toEqual([TRIANGLE]);
  });

  it('returns each part of a MultiPolygon with its holes', () => {
    const {boundaries} = parseObject({
      type: 'MultiPolygon',
      coordinates: [[TRIANGLE_RING, HOLE], [TRIANGLE_RING]],
    });

    expect(boundaries).toEqual([
      {type: 'Polygon', coordinates: [TRIANGLE_RING, HOLE]},
      TRIANGLE,
    ]);
  });

  it('returns each closed part of a MultiLineString', () => {
    const {boundaries} = parseObject({
      type: 'MultiLineString',
      coordinates: [TRIANGLE_RING, TRIANGLE_RING],
    });

    expect(boundaries).toEqual([TRIANGLE, TRIANGLE]);
  });

  it('reads a ring longer than the argument limit of a call', () => {
    const coordinates = Array.from({length: 200_000}, (_, index) => [
      index / 1e5,
      index % 2,
    ]);

    const {boundaries} = parseObject({type: 'LineString', coordinates});

    expect(boundaries[0].coordinates[0]).toHaveLength(200_001);
  });
});

describe('GeoJSON stands', () => {
  it.each([
    [{name: ' La Solana '}, 'La Solana'],
    [{NAME: 'La Solana\0\0'}, 'La Solana'],
    [{name: '', Nombre: 'La Solana'}, 'La Solana'],
    [{name: 12}, '12'],
    [{name: {es: 'La Solana'}}, null],
    [null, null],
  ])('names a point with the properties %j as %j', (properties, name) => {
    const {stands} = parseObject(buildFeature(POINT, properties));

    expect(stands).toEqual([{name, lat: 39.52, lng: -4.15}]);
  });

  it('returns each position of a MultiPoint', () => {
    const {stands} = parseObject({
      type: 'MultiPoint',
      coordinates: [
        [1, 41],
        [2, 42],
      ],
    });

    expect(stands).toEqual([
      {name: null, lat: 41, lng: 1},
      {name: null, lat: 42, lng: 2},
    ]);
  });
});

describe('GeoJSON crs', () => {
  // The expected positions come from GDAL's gdaltransform.
  it.each([
    ['EPSG:25828', [400000, 3100000], '-16.017233 28.021490'],
    ['urn:ogc:def:crs:EPSG::25829', [600000, 4700000], '-7.784010 42.445881'],
    [
      'urn:ogc:def:crs:EPSG:6.3:25830',
      [396000, 4372000],
      '-4.209430 39.491326',
    ],
    [
      'http://www.opengis.net/def/crs/EPSG/0/25831',
      [400000, 4650000],
      '1.792619 41.995666',
    ],
    ['EPSG:4083', [400000, 3100000], '-16.017233 28.021490'],
    ['EPSG:23028', [400000, 3100000], '-16.018677 28.019627'],
    ['EPSG:23029', [600000, 4700000], '-7.785511 42.443978'],
    ['EPSG:23030', [396000, 4372000], '-4.210674 39.489449'],
    ['EPSG:23031', [400000, 4650000], '1.791519 41.993814'],
    ['EPSG:4230', [-4.15, 39.52], '-4.151309 39.518793'],
    ['EPSG:32630', [396000, 4372000], '-4.209430 39.491326'],
    ['EPSG:3857', [-460000, 4790000], '-4.132250 39.475406'],
    ['EPSG:4258', [-4.15, 39.52], '-4.150000 39.520000'],
    ['urn:ogc:def:crs:OGC:1.3:CRS84', [-4.15, 39.52], '-4.150000 39.520000'],
  ])('converts %s to WGS84', (name, coordinates, expectedPosition) => {
    const {stands} = parseObject({
      ...buildCollection(buildPoint(coordinates)),
      crs: buildCrs(name),
    });

    expect(formatPosition(stands[0])).toBe(expectedPosition);
  });

  it('reads an EPSG code on a geometry', () => {
    const crs = {type: 'EPSG', properties: {code: 25830}};

    const {stands} = parseObject(
      buildCollection(buildPoint([396000, 4372000], crs)),
    );

    expect(formatPosition(stands[0])).toBe('-4.209430 39.491326');
  });

  it.each([
    [null, [396000, 4372000], 'projectedWithoutCrs'],
    ['EPSG:27700', [396000, 4372000], 'unsupportedCrs'],
    ['local grid', [396000, 4372000], 'unsupportedCrs'],
    ['EPSG:4326', [396000, 4372000], 'crsMismatch'],
    ['EPSG:4230', [396000, 4372000], 'crsMismatch'],
    ['EPSG:25830', [-4.15, 39.52], 'crsMismatch'],
    ['EPSG:25830', [1e300, 1e300], 'crsMismatch'],
  ])('refuses %s with %j as %s', (name, coordinates, expectedCode) => {
    const point = buildPoint(coordinates, name && buildCrs(name));

    const code = getErrorCode(JSON.stringify(point));

    expect(code).toBe(expectedCode);
  });
});

describe('malformed GeoJSON', () => {
  it.each([
    ['truncated text', '{"type":"Point","coordinates":[-4.1', 'damaged'],
    [
      'features that are not an array',
      '{"type":"FeatureCollection","features":3}',
      'damaged',
    ],
    [
      'deep nesting',
      '{"type":"GeometryCollection","geometries":['.repeat(500) +
        ']}'.repeat(500),
      'damaged',
    ],
    [
      'a null coordinate',
      '{"type":"Point","coordinates":[null,39.5]}',
      'invalidCoordinates',
    ],
    ['TopoJSON', '{"type":"Topology","arcs":[]}', 'unknownFormat'],
    ['unrelated JSON', '{"version":1}', 'unknownFormat'],
  ])('refuses %s', (_title, text, expectedCode) => {
    const code = getErrorCode(text);

    expect(code).toBe(expectedCode);
  });
});
