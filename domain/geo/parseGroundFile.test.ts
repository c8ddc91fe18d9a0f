import {latin1fromString} from '@exodus/bytes/single-byte.js';
import {utf16fromString} from '@exodus/bytes/utf16.js';
import {utf8fromString} from '@exodus/bytes/utf8.js';
import fc from 'fast-check';
import {zipSync} from 'fflate';
import {
  buildGpx,
  buildKml,
  buildPointPlacemark,
  buildWaypoint,
  getErrorCode,
  parseText,
  TRIANGLE,
} from './ground-file/testFixtures';
import {parseGroundFile} from './parseGroundFile';

const TWENTY_MEGABYTES = 20 * 1024 * 1024;
const EXPECTED_STANDS = [{name: 'Peña', lat: 39.52, lng: -4.15}];

const GPX = buildGpx(buildWaypoint('Peña'));
const KML = buildKml(buildPointPlacemark('Peña'));
const GEOJSON =
  '{"type":"Feature","properties":{"name":"Peña"},"geometry":{"type":"Point","coordinates":[-4.15,39.52]}}';

const declareEncoding = encoding =>
  `<?xml version="1.0" encoding="${encoding}"?>${GPX}`;

function buildZip(textsByName) {
  const entries = Object.entries(textsByName).map(([name, text]) => [
    name,
    utf8fromString(text),
  ]);
  return zipSync(Object.fromEntries(entries), {mtime: '2027-01-01'});
}

function setDeclaredSize(zip, size) {
  const view = new DataView(zip.buffer);
  const directoryOffset = view.getUint32(zip.length - 6, true);
  view.setUint32(directoryOffset + 24, size, true);
  return zip;
}

describe('encodings', () => {
  it.each([
    ['GPX with a byte order mark', utf8fromString(`\ufeff${GPX}`)],
    ['KML with a byte order mark', utf8fromString(`\ufeff${KML}`)],
    ['GeoJSON with a byte order mark', utf8fromString(`\ufeff${GEOJSON}`)],
    ['UTF-16LE', utf16fromString(`\ufeff${GEOJSON}`, 'uint8-le')],
    ['UTF-16BE', utf16fromString(`\ufeff${KML}`, 'uint8-be')],
    ['declared ISO-8859-1', latin1fromString(declareEncoding('ISO-8859-1'))],
    ['UTF-8 declared as UTF-16', utf8fromString(declareEncoding('utf-16'))],
    [
      'invalid bytes outside names',
      latin1fromString(buildGpx(`<desc>ñ</desc>${buildWaypoint('Pe&#241;a')}`)),
    ],
  ])('reads %s', (_title, bytes) => {
    const {stands} = parseGroundFile(bytes);

    expect(stands).toEqual(EXPECTED_STANDS);
  });

  it('keeps a replacement character that the file itself contains', () => {
    const {stands} = parseText(buildGpx(buildWaypoint('Pe\ufffda')));

    expect(stands[0].name).toBe('Pe\ufffda');
  });

  it.each([
    ['a name in an undeclared encoding', latin1fromString(GEOJSON)],
    ['an unknown encoding', utf8fromString(declareEncoding('EBCDIC-ES'))],
  ])('refuses %s', (_title, bytes) => {
    const code = getErrorCode(bytes);

    expect(code).toBe('invalidEncoding');
  });
});

describe('KMZ', () => {
  it.each([
    ['doc.kml after an icon', {'icon.png': 'x', 'doc.kml': KML}],
    ['an entry of any name', {'coto/LINDE.KML': KML}],
    ['a linked entry', {'doc.kml': buildKml('<NetworkLink/>'), 'a.kml': KML}],
    ['beside macOS metadata', {'__MACOSX/._a.kml': 'x', 'a.kml': KML}],
  ])('reads %s', (_title, entries) => {
    const {stands} = parseGroundFile(buildZip(entries));

    expect(stands).toEqual(EXPECTED_STANDS);
  });
});

describe('unreadable files', () => {
  it.each([
    ['an empty file', '', 'emptyFile'],
    ['a PDF', '%PDF-1.7', 'unknownFormat'],
    [
      'a web page',
      '<!DOCTYPE html><html><body><br></body></html>',
      'unknownFormat',
    ],
    ['a zipped shapefile', buildZip({'coto.shp': 'x'}), 'archiveWithoutKml'],
    ['a truncated KMZ', buildZip({'doc.kml': KML}).slice(0, 90), 'damaged'],
    ['XML cut inside a tag', GPX.slice(0, -3), 'damaged'],
    ['XML cut between tags', GPX.replace('</gpx>', ''), 'damaged'],
    [
      'an extra closing tag',
      buildGpx(`</trk>${buildWaypoint('1')}`),
      'damaged',
    ],
    ['deep XML nesting', buildKml('<Folder>'.repeat(50_000)), 'damaged'],
  ])('refuses %s', (_title, content, expectedCode) => {
    const code = getErrorCode(content);

    expect(code).toBe(expectedCode);
  });
});

describe('limits', () => {
  it('reads a file of exactly 20 MB', () => {
    const bytes = new Uint8Array(TWENTY_MEGABYTES).fill(0x20);
    bytes.set(utf8fromString(GEOJSON));

    const {stands} = parseGroundFile(bytes);

    expect(stands).toEqual(EXPECTED_STANDS);
  });

  it('refuses a file above 20 MB', () => {
    const code = getErrorCode(new Uint8Array(TWENTY_MEGABYTES + 1));

    expect(code).toBe('tooLarge');
  });

  it('refuses KMZ entries that exceed 20 MB together', () => {
    const half = KML.padEnd(TWENTY_MEGABYTES / 2);

    const code = getErrorCode(buildZip({'a.kml': half, 'b.kml': half}));

    expect(code).toBe('tooLargeUnzipped');
  });

  it('refuses a KMZ entry that understates its size', () => {
    const zip = setDeclaredSize(
      buildZip({'doc.kml': buildKml(' '.repeat(100_000))}),
      1000,
    );

    const code = getErrorCode(zip);

    expect(code).toBe('damaged');
  });

  it('refuses KMZ entries that exceed 600,000 XML elements together', () => {
    const half = buildKml('<a/>'.repeat(300_000));

    const code = getErrorCode(buildZip({'a.kml': half, 'b.kml': half}));

    expect(code).toBe('tooManyElements');
  });

  it('reads 2,000 stands', () => {
    const {stands} = parseText(
      buildGpx(buildWaypoint('A &amp; B').repeat(2000)),
    );

    expect(stands).toHaveLength(2000);
  });

  it.each([
    ['GPX', buildGpx(buildWaypoint('1').repeat(2001))],
    ['KML', buildKml(buildPointPlacemark('1').repeat(2001))],
    ['GeoJSON', `[${Array(2001).fill(GEOJSON)}]`],
  ])('refuses 2,001 stands in %s', (_format, text) => {
    const code = getErrorCode(text);

    expect(code).toBe('tooManyStands');
  });
});

describe('XML entities', () => {
  const buildDocument = (declarations, name) =>
    `<!DOCTYPE gpx [${declarations}]>${buildGpx(buildWaypoint(name))}`;

  it('does not expand entities recursively', () => {
    const declarations = `<!ENTITY a "x"><!ENTITY b "${'&a;'.repeat(
      100,
    )}"><!ENTITY c "${'&b;'.repeat(100)}">`;

    const {stands} = parseText(buildDocument(declarations, '&c;'));

    expect(stands[0].name).toBe('&c;');
  });

  it.each([
    ['a large entity repeated', `<!ENTITY a "${'x'.repeat(9000)}">`],
    ['an external entity', '<!ENTITY a SYSTEM "names.txt">'],
  ])('refuses %s', (_title, declarations) => {
    const code = getErrorCode(buildDocument(declarations, '&a;'.repeat(1000)));

    expect(code).toBe('damaged');
  });
});

describe('corrupted input', () => {
  const RUN_OPTIONS = {seed: 25830, numRuns: 2000};
  const samples = [
    GPX,
    KML,
    GEOJSON,
    JSON.stringify({type: 'GeometryCollection', geometries: [TRIANGLE]}),
    '{"crs":{"properties":{"name":"EPSG:25830"}},"type":"MultiPoint","coordinates":[[396000,4372000]]}',
    buildGpx(
      '<trk><trkseg><trkpt lat="1" lon="2"/><trkpt lat="2" lon="3"></trkpt></trkseg></trk>',
    ),
  ].map(text => utf8fromString(text));

  const mutatedSample = fc
    .tuple(
      fc.constantFrom(...samples, buildZip({'doc.kml': KML})),
      fc.array(
        fc.tuple(fc.nat(400), fc.nat(3), fc.array(fc.nat(255), {maxLength: 3})),
        {minLength: 1, maxLength: 4},
      ),
    )
    .map(([sample, mutations]) => {
      const bytes = [...sample];
      for (const [offset, deleteCount, insertedBytes] of mutations) {
        bytes.splice(offset % bytes.length, deleteCount, ...insertedBytes);
      }
      return Uint8Array.from(bytes);
    });

  const arbitraryGeometry = fc
    .record({
      type: fc.constantFrom(
        'Point',
        'MultiPoint',
        'MultiLineString',
        'MultiPolygon',
        'Feature',
      ),
      coordinates: fc.jsonValue(),
      geometry: fc.jsonValue(),
      crs: fc.option(fc.jsonValue(), {freq: 2}),
    })
    .map(object => utf8fromString(JSON.stringify(object)));

  it.each([
    ['arbitrary bytes', fc.uint8Array({maxLength: 200})],
    ['mutated files', mutatedSample],
    ['arbitrary GeoJSON members', arbitraryGeometry],
  ])('throws only GroundFileError for %s', (_title, arbitrary) => {
    fc.assert(
      fc.property(arbitrary, bytes => {
        expect(() => getErrorCode(bytes)).not.toThrow();
      }),
      RUN_OPTIONS,
    );
  });
});
