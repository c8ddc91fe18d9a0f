import {
  buildKml,
  buildPointPlacemark,
  getErrorCode,
  parseText,
  TRIANGLE,
  TRIANGLE_RING,
} from './testFixtures';

const COORDINATES = '-4.2,39.5 -4.1,39.5 -4.1,39.6';
const HOLE_COORDINATES = '-4.12,39.51 -4.11,39.51 -4.11,39.52';

const buildLine = (text, tag = 'LineString') =>
  `<${tag}><coordinates>${text}</coordinates></${tag}>`;
const buildRing = text => buildLine(text, 'LinearRing');
const buildGeometryKml = geometry =>
  buildKml(`<Placemark>${geometry}</Placemark>`);

const OUTER_BOUNDARY = `<outerBoundaryIs>${buildRing(
  COORDINATES,
)}</outerBoundaryIs>`;
const POLYGON = `<Polygon>${OUTER_BOUNDARY}</Polygon>`;

describe('KML geometries', () => {
  it.each([
    ['a polygon', POLYGON],
    ['an open line', buildLine(COORDINATES)],
    ['a bare ring', buildRing(COORDINATES)],
    [
      'the open lines of a MultiGeometry',
      `<MultiGeometry>${buildLine('-4.2,39.5 -4.1,39.5')}${buildLine(
        '-4.1,39.6',
      )}</MultiGeometry>`,
    ],
    [
      'the tracks of a gx:MultiTrack',
      `<gx:MultiTrack>
      <gx:Track><gx:coord>-4.2 39.5 610</gx:coord><gx:coord/></gx:Track>
      <gx:Track><gx:coord>-4.1 39.5</gx:coord><gx:coord>-4.1,39.6,0</gx:coord></gx:Track>
    </gx:MultiTrack>`,
    ],
  ])('reads %s as one boundary', (_title, geometry) => {
    const {boundaries} = parseText(buildGeometryKml(geometry));

    expect(boundaries).toEqual([TRIANGLE]);
  });

  it('keeps the holes of a polygon', () => {
    const hole = `<innerBoundaryIs>${buildRing(
      HOLE_COORDINATES,
    )}</innerBoundaryIs>`;

    const {boundaries} = parseText(
      buildGeometryKml(`<Polygon>${hole}${OUTER_BOUNDARY}</Polygon>`),
    );

    expect(boundaries[0].coordinates).toEqual([
      TRIANGLE_RING,
      [
        [-4.12, 39.51],
        [-4.11, 39.51],
        [-4.11, 39.52],
        [-4.12, 39.51],
      ],
    ]);
  });

  it('returns each polygon of a MultiGeometry', () => {
    const {boundaries} = parseText(
      buildGeometryKml(`<MultiGeometry>${POLYGON}${POLYGON}</MultiGeometry>`),
    );

    expect(boundaries).toEqual([TRIANGLE, TRIANGLE]);
  });

  it.each([
    ['no geometry', ''],
    ['empty coordinates', '<Point><coordinates> </coordinates></Point>'],
    ['a polygon without rings', '<Polygon/>'],
  ])('returns empty lists for a placemark with %s', (_title, geometry) => {
    const result = parseText(buildGeometryKml(geometry));

    expect(result).toEqual({boundaries: [], stands: []});
  });
});

describe('KML coordinates', () => {
  it.each([
    ['altitudes', '-4.2,39.5,610 -4.1,39.5,620.5 -4.1,39.6,0'],
    ['spaces in tuples', '-4.2, 39.5, 0 -4.1, 39.5, 0\n-4.1 , 39.6 , 0'],
    ['spaces in 2D tuples', '-4.2, 39.5 -4.1, 39.5 -4.1, 39.6'],
    ['tabs and CRLF', '\r\n\t-4.2,39.5\r\n\t-4.1,39.5\r\n\t-4.1,39.6\r\n'],
    ['a comma after each tuple', '-4.2,39.5, -4.1,39.5, -4.1,39.6,'],
    ['only commas', '-4.2,39.5,0,-4.1,39.5,0,-4.1,39.6,0'],
    ['a fourth value', '-4.2,39.5,0,9 -4.1,39.5,0,9 -4.1,39.6,0,9'],
    ['CDATA', `<![CDATA[${COORDINATES}]]>`],
    [
      'a comment and a reference',
      '-4.2,39.5 <!-- 1,2 -->-4.1,39.5&#10;-4.1,39.6',
    ],
  ])('reads a list with %s', (_title, text) => {
    const {boundaries} = parseText(buildGeometryKml(buildLine(text)));

    expect(boundaries).toEqual([TRIANGLE]);
  });

  it.each([
    ['-4,2,39,5 -4,1,39,5 -4,1,39,6', 'invalidCoordinates'],
    ['-4.2,39.5,-4.1,39.5,-4.1,39.6', 'invalidCoordinates'],
    ['-4.2 39.5', 'invalidCoordinates'],
    ['396000,4372000', 'projectedWithoutCrs'],
  ])('refuses %s as %s', (text, expectedCode) => {
    const code = getErrorCode(buildGeometryKml(buildLine(text)));

    expect(code).toBe(expectedCode);
  });
});

describe('KML structure', () => {
  const placemark = buildPointPlacemark('Umbría');

  it.each([
    [
      'nested folders',
      buildKml(`<Folder><name>A</name><Folder>${placemark}</Folder></Folder>`),
    ],
    [
      'an undeclared namespace prefix',
      buildKml(placemark).replace(/<(\/?)/g, '<$1ns2:'),
    ],
    ['no kml element', placemark],
    [
      'unescaped HTML in a description',
      buildKml(`<description>A<br>B</description>${placemark}`),
    ],
    [
      'a declaration after a blank line',
      `\n<?xml version="1.0"?><!-- note -->${buildKml(placemark)}`,
    ],
  ])('reads a document with %s', (_title, text) => {
    const {stands} = parseText(text);

    expect(stands).toEqual([{name: 'Umbría', lat: 39.52, lng: -4.15}]);
  });
});
