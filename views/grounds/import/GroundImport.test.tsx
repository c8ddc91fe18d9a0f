import {fireEvent} from '@testing-library/react-native';
import {
  buildGpx,
  buildKml,
  buildPointPlacemark,
  buildWaypoint,
  TRIANGLE,
} from '../../../domain/geo/ground-file/testFixtures';
import {
  buildCircle,
  buildSquare,
  buildStandGrid,
  toGeoJson,
} from '../../../test/support/geometry';
import {
  editGround,
  importFile,
  saveGround,
} from '../../../test/support/groundForm';

const LARGE = buildSquare(-4, 39, 0.5);
const SMALL = buildSquare(-3, 39, 0.25);
const STAND = {name: 'El Collado', lat: 39.41, lng: -4.31};
const RING = '-4.2,39.5 -4.1,39.5 -4.1,39.6 -4.2,39.5';
const HOLE = '-4.12,39.51 -4.11,39.51 -4.11,39.52 -4.12,39.51';

const buildRing = (tag, coordinates) =>
  `<${tag}><LinearRing><coordinates>${coordinates}</coordinates></LinearRing></${tag}>`;
const buildPolygonPlacemark = (ring, holes = '') =>
  `<Placemark><Polygon>${buildRing(
    'outerBoundaryIs',
    ring,
  )}${holes}</Polygon></Placemark>`;

async function previewFile(file, ground = {boundary: null}) {
  const app = await editGround(ground);
  await importFile(app, file);
  return app;
}

async function saveImport(app) {
  await app.press('Importar');
  return saveGround(app);
}

it.each([
  ['a byte order mark', `\ufeff${toGeoJson([TRIANGLE])}`],
  [
    'an undeclared namespace prefix',
    buildKml(buildPolygonPlacemark(RING)).replace(/<(\/?)(?=\w)/g, '<$1kml:'),
  ],
  [
    'spaces inside "lon, lat, alt"',
    buildKml(
      buildPolygonPlacemark('-4.2, 39.5, 0 -4.1, 39.5, 0 -4.1, 39.6, 0'),
    ),
  ],
])('imports a file with %s', async (_description, file) => {
  const app = await previewFile(file);

  const {boundary} = await saveImport(app);

  expect(boundary).toEqual(TRIANGLE);
});

it('imports a polygon with its hole', async () => {
  const app = await previewFile(
    buildKml(buildPolygonPlacemark(RING, buildRing('innerBoundaryIs', HOLE))),
  );

  const {boundary} = await saveImport(app);

  expect(boundary.coordinates.map(ring => ring.join(' '))).toEqual([
    RING,
    HOLE,
  ]);
});

it('shows progress before it reads the file', async () => {
  const app = await editGround();
  const progressCounts = [];
  const {temporaryFiles} = app.services.fileSystem;
  const {read} = temporaryFiles;
  temporaryFiles.read = path => {
    progressCounts.push(app.queryAllByText('Leyendo el archivo…').length);
    return read(path);
  };

  await importFile(app, toGeoJson([TRIANGLE]));

  expect(progressCounts).toEqual([1]);
});

it('removes the picked copy', async () => {
  const app = await previewFile(toGeoJson([TRIANGLE]));

  expect(await app.services.fileSystem.temporaryFiles.list('')).toEqual([]);
});

it('takes the largest boundary by default', async () => {
  const app = await previewFile(toGeoJson([SMALL, LARGE]));

  const {boundary} = await saveImport(app);

  expect(boundary).toEqual(LARGE);
});

it('adds the boundary that is pressed on the map', async () => {
  const app = await previewFile(toGeoJson([SMALL, LARGE]));
  const map = await app.findByTestId('map-view');

  await app.run(() => fireEvent(map, 'mapPress', {lat: 39.1, lng: -2.9}));

  expect((await saveImport(app)).boundary).toEqual({
    type: 'MultiPolygon',
    coordinates: [LARGE.coordinates, SMALL.coordinates],
  });
});

it('counts the land of overlapping boundaries once', async () => {
  const app = await previewFile(
    toGeoJson([buildSquare(-4, 40, 0.01), buildSquare(-3.995, 40, 0.01)]),
  );

  await app.press('Elegir todas');

  expect(app.getByText('142 ha · 2 zonas')).toBeVisible();
});

it('cannot import with nothing chosen', async () => {
  const app = await previewFile(toGeoJson([LARGE]));

  await app.press(/^Zona 1/);

  expect(app.getByRole('button', {name: 'Importar'})).toBeDisabled();
});

it('simplifies the chosen boundaries to 5,000 points', async () => {
  const app = await previewFile(
    toGeoJson([buildCircle(6000), buildCircle(6000, -4.5)]),
  );
  await app.press('Elegir todas');

  const {boundary} = await saveImport(app);

  expect(boundary.coordinates.flat(2)).toHaveLength(5000);
});

it('leaves out the stands when their switch is off', async () => {
  const app = await previewFile(
    buildKml(buildPolygonPlacemark(RING) + buildPointPlacemark('7')),
  );
  await app.press('Importar el puesto');

  const {stands} = await saveImport(app);

  expect(stands).toEqual([]);
});

it('keeps the boundary and the stands when a file has only stands', async () => {
  const app = await previewFile(buildGpx(buildWaypoint('7')), {
    boundary: LARGE,
    stands: [STAND],
  });

  const ground = await saveImport(app);

  expect(ground).toMatchObject({
    boundary: LARGE,
    stands: [STAND, {name: '7', lat: 39.52, lng: -4.15}],
  });
});

it('asks before it replaces the boundary', async () => {
  const app = await previewFile(toGeoJson([SMALL]), {boundary: LARGE});

  await app.press('Importar');

  expect((await app.findDialog()).message).toBe(
    'El límite actual se cambia por el del archivo.',
  );
});

it('adds to the current boundary when it is kept', async () => {
  const app = await previewFile(toGeoJson([SMALL]), {boundary: LARGE});
  await app.press('Conservar mi límite');

  const {boundary} = await saveImport(app);

  expect(boundary.coordinates).toEqual([LARGE.coordinates, SMALL.coordinates]);
});

it('replaces the stands when they are not kept', async () => {
  const app = await previewFile(buildGpx(buildWaypoint('7')), {
    stands: [STAND],
  });
  await app.press('Conservar mis puestos');
  await app.press('Importar');

  await app.answerDialog('Sustituir');

  expect((await saveGround(app)).stands).toMatchObject([{name: '7'}]);
});

describe('a resulting ground of 2,001 stands', () => {
  const previewExtraStand = () =>
    previewFile(buildGpx(buildWaypoint('7')), {stands: buildStandGrid(2000)});

  it('is explained', async () => {
    const app = await previewExtraStand();

    expect(app.getByText(/serían 2001 puestos/)).toBeVisible();
  });

  it('cannot be imported', async () => {
    const app = await previewExtraStand();

    expect(app.getByRole('button', {name: 'Importar'})).toBeDisabled();
  });
});
