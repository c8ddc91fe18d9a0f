import {zipSync} from 'fflate';
import {
  buildGpx,
  buildKml,
  buildWaypoint,
  TRIANGLE,
} from '../../../domain/geo/ground-file/testFixtures';
import {buildSquare, toGeoJson} from '../../../test/support/geometry';
import {
  editGround,
  importFile,
  saveGround,
} from '../../../test/support/groundForm';

const OVERSIZED_BYTES = new Uint8Array(20 * 1024 * 1024 + 1);
const KML_WITHOUT_COORDINATES = buildKml(
  '<Placemark><name>A</name></Placemark>',
);

const withCrs = name =>
  JSON.stringify({...TRIANGLE, crs: {type: 'name', properties: {name}}});

it.each([
  ['no coordinates', KML_WITHOUT_COORDINATES, /no trae coordenadas/],
  ['emptyFile', '', /está vacío/],
  ['unknownFormat', '%PDF-1.7', /no es GPX, KML, KMZ ni GeoJSON/],
  ['damaged', '{"type": "Poly', /dañado o incompleto/],
  ['fileTooLarge', OVERSIZED_BYTES, /^El archivo pesa más de 20 MB/],
  [
    'tooLargeUnzipped',
    zipSync({'doc.kml': OVERSIZED_BYTES}),
    /^Descomprimido, el archivo pesa más de 20 MB/,
  ],
  ['archiveWithoutKml', zipSync({'a.shp': new Uint8Array(4)}), /ningún KML/],
  ['tooManyStands', buildGpx(buildWaypoint('1').repeat(2001)), /2000 puestos/],
  [
    'invalidEncoding',
    Buffer.from(buildGpx(buildWaypoint('Peña')), 'latin1'),
    /las tildes y las eñes/,
  ],
  [
    'invalidCoordinates',
    buildGpx('<wpt lat="norte" lon="-4"/>'),
    /coordenadas que no son válidas/,
  ],
  [
    'projectedWithoutCrs',
    toGeoJson([buildSquare(420_000, 4_370_000, 900)]),
    /están en metros/,
  ],
  ['unsupportedCrs', withCrs('EPSG:2154'), /que Morral no conoce/],
  ['crsMismatch', withCrs('EPSG:25830'), /no cuadran con el sistema/],
])('names the cause for %s', async (_cause, file, expectedMessage) => {
  const app = await editGround();

  await importFile(app, file);

  expect(app.getByText(expectedMessage)).toBeVisible();
});

it('names the cause when the chosen boundaries have too many rings', async () => {
  const squares = Array.from({length: 1251}, (_, index) =>
    buildSquare(-4 + index * 0.002, 39, 0.001),
  );
  const app = await editGround({boundary: null});
  await importFile(app, toGeoJson(squares));
  await app.press('Elegir todas');

  await app.press('Importar');

  expect((await app.findDialog()).message).toMatch(/demasiadas zonas/);
});

it('keeps the boundary after a KML without coordinates', async () => {
  const app = await editGround({boundary: TRIANGLE});
  await importFile(app, KML_WITHOUT_COORDINATES);
  await app.press('Cerrar');

  const {boundary} = await saveGround(app);

  expect(boundary).toEqual(TRIANGLE);
});

it('removes the picked copy of an unreadable file', async () => {
  const app = await editGround();

  await importFile(app, '%PDF-1.7');

  expect(await app.services.fileSystem.temporaryFiles.list('')).toEqual([]);
});

it('shows no failure when the picker is cancelled', async () => {
  const app = await editGround();
  await app.press(/^Importar un archivo/);

  await app.press('Elegir un archivo');

  expect(app.getByText('Trae el coto de un archivo')).toBeVisible();
});
