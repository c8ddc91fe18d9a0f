import {
  buildGpx,
  buildWaypoint,
  getErrorCode,
  parseText,
  TRIANGLE,
} from './testFixtures';

const FIRST_POINTS =
  '<trkpt lat="39.5" lon="-4.2"><ele>610</ele></trkpt><trkpt lon="-4.1" lat="39.5"/>';
const LAST_POINT = '<trkpt lat="39.6" lon="-4.1"/>';

function buildTrack(...segments) {
  return `<trk>${segments
    .map(points => `<trkseg>${points}</trkseg>`)
    .join('')}</trk>`;
}

describe('GPX boundaries', () => {
  it.each([
    ['closes an open track', buildTrack(FIRST_POINTS + LAST_POINT)],
    ['joins the segments of a track', buildTrack(FIRST_POINTS, LAST_POINT)],
    [
      'reads a route',
      `<rte>${(FIRST_POINTS + LAST_POINT).replaceAll('trkpt', 'rtept')}</rte>`,
    ],
    [
      'omits a sample without a position',
      buildTrack(`${FIRST_POINTS}<trkpt><ele>1</ele></trkpt>${LAST_POINT}`),
    ],
    [
      'reads decimal commas',
      buildTrack((FIRST_POINTS + LAST_POINT).replaceAll('.', ',')),
    ],
  ])('%s', (_title, body) => {
    const {boundaries} = parseText(buildGpx(body));

    expect(boundaries).toEqual([TRIANGLE]);
  });

  it('reads every point of a long segment with commented-out points', () => {
    const points = Array.from(
      {length: 2500},
      (_, index) =>
        `<trkpt lat="${39 + index / 1e4}" lon="${
          -4 + (index % 2) / 1e4
        }"/><!-- <trkpt lat="0" lon="0"/> -->`,
    );

    const {boundaries} = parseText(buildGpx(buildTrack(points.join(''))));

    expect(boundaries[0].coordinates[0]).toHaveLength(2501);
  });

  it('returns one boundary for each track', () => {
    const {boundaries} = parseText(
      buildGpx(buildTrack(FIRST_POINTS + LAST_POINT).repeat(2)),
    );

    expect(boundaries).toEqual([TRIANGLE, TRIANGLE]);
  });

  it('omits a track with two distinct points', () => {
    const {boundaries} = parseText(
      buildGpx(buildTrack(FIRST_POINTS.repeat(3))),
    );

    expect(boundaries).toEqual([]);
  });
});

describe('GPX stands', () => {
  it('reads a waypoint', () => {
    const {stands} = parseText(buildGpx(buildWaypoint('La Solana')));

    expect(stands).toEqual([{name: 'La Solana', lat: 39.52, lng: -4.15}]);
  });

  it.each([
    ['\n  La Solana ', 'La Solana'],
    ['  ', null],
    ['007', '007'],
    ['Pe&#241;a &amp; R&#xED;o', 'Peña & Río'],
    ['Jara & Sedal', 'Jara & Sedal'],
    ['Puesto <![CDATA[<3> &amp;]]> bajo', 'Puesto <3> &amp; bajo'],
  ])('reads the name %j as %j', (source, expectedName) => {
    const {stands} = parseText(buildGpx(buildWaypoint(source)));

    expect(stands[0].name).toBe(expectedName);
  });

  it('ignores points inside extensions', () => {
    const {stands} = parseText(
      buildGpx(`<extensions>${buildWaypoint('1')}</extensions>`),
    );

    expect(stands).toEqual([]);
  });

  it.each([
    ['lon="-4.1"', 'invalidCoordinates'],
    ['lat="" lon="-4.1"', 'invalidCoordinates'],
    ['lat="39.5N" lon="-4.1"', 'invalidCoordinates'],
    ['lat="95" lon="-4.1"', 'invalidCoordinates'],
    ['lat="4372000" lon="396000"', 'projectedWithoutCrs'],
  ])('refuses a waypoint with %s as %s', (attributes, expectedCode) => {
    const code = getErrorCode(buildGpx(`<wpt ${attributes}/>`));

    expect(code).toBe(expectedCode);
  });
});
