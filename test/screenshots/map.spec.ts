import {SAMPLE_GROUND, SAMPLE_POSITIONS} from '../../dev/samples/ground';
import {getSampleId} from '../../dev/samples/sampleRecord';
import type {PreviewApp} from '../e2e/support/PreviewApp';
import {expect, test} from './support/fixtures';

const LONG_NAME =
  'Coto Social de Nuestra Señora de los Ejemplos de Valdelacasa';

const CROWDED_GROUND = {
  ...SAMPLE_GROUND,
  id: getSampleId(101),
  name: LONG_NAME,
  stands: Array.from({length: 2000}, (_, index) => ({
    name: index === 0 ? LONG_NAME : String(index),
    lat: 39.503 + (Math.floor(index / 40) + Math.sin(index * 7) / 2) * 0.0007,
    lng: -4.196 + ((index % 40) + Math.cos(index * 13) / 2) * 0.0008,
  })),
};

function press(app: PreviewApp, name: string | RegExp) {
  return app.screen.getByRole('button', {name, exact: true}).click();
}

async function openDownload(app: PreviewApp) {
  await press(app, 'Descargar el mapa');
  await expect(app.screen.getByText(/libres en el móvil/)).toBeVisible();
  await waitForTiles(app);
}

async function openAreas(app: PreviewApp) {
  await app.selectTab('Ajustes');
  await press(app, /Mapas/);
  await expect(
    app.screen.getByRole('heading', {name: 'Mapas descargados'}),
  ).toBeVisible();
}

/** A tile that is still loading leaves the DOM quiet. */
async function waitForTiles(app: PreviewApp) {
  await expect(
    app.screen.locator('.leaflet-tile-loaded').first(),
  ).toBeAttached();
  await expect(
    app.screen.locator('.leaflet-tile[src]:not(.leaflet-tile-loaded)'),
  ).toHaveCount(0, {timeout: 30_000});
}

test('map states', async ({openApp, captureScreen}) => {
  const app = await openApp({
    sampleData: true,
    position: SAMPLE_POSITIONS.inside,
  });
  await app.selectTab('Mapa');
  await waitForTiles(app);
  await captureScreen('map-online');
  await press(app, /Tu puesto: el 14.+420 m/);
  await captureScreen('map-targets');
  await app.pressBack();
  await press(app, /Coto El Robledo/);
  await captureScreen('map-ground-picker');
  await app.pressBack();
  await app.updateSettings({
    isAirplaneMode: true,
    position: SAMPLE_POSITIONS.outside,
  });
  await captureScreen('map-not-downloaded');
  await app.updateSettings({isAirplaneMode: false, isLocationEnabled: false});
  await waitForTiles(app);
  await captureScreen('map-location-off');
  await app.updateSettings({
    locationPermission: 'denied',
    isLocationEnabled: true,
  });
  await captureScreen('map-permission-denied');
});

test('map download', async ({openApp, captureScreen}) => {
  test.slow();
  const app = await openApp({
    sampleData: true,
    position: SAMPLE_POSITIONS.inside,
  });
  await app.selectTab('Mapa');
  await openDownload(app);
  await captureScreen('map-download-estimate');

  await app.page.route('**/tiles/17/**', () => {});
  await press(app, 'Descargar');
  await expect(app.screen.getByText(/Descargando… 2\d/)).toBeVisible({
    timeout: 60_000,
  });
  await captureScreen('map-download-progress');

  await app.page.unrouteAll({behavior: 'ignoreErrors'});
  await app.restart();
  await openAreas(app);
  await captureScreen('map-areas-failed');
  await press(app, 'Reintentar');
  await expect(
    app.screen.getByRole('button', {name: /Borrar el mapa/}),
  ).toBeVisible({timeout: 120_000});
  await captureScreen('map-areas');

  await app.pressBack();
  await app.updateSettings({isAirplaneMode: true});
  await app.selectTab('Mapa');
  await waitForTiles(app);
  await captureScreen('map-offline');
  await press(app, 'Ver mi posición');
  await waitForTiles(app);
  await captureScreen('map-offline-close');
  await openDownload(app);
  await captureScreen('map-download-offline');

  await app.pressBack();
  await press(app, /Coto El Robledo/);
  await press(app, 'Editar este coto');
  await press(app, /^Puestos/);
  await app.updateSettings({position: SAMPLE_POSITIONS.outside});
  await press(app, 'Añadir un puesto');
  await press(app, 'Marcar aquí');
  await press(app, 'Añadir');
  await press(app, 'Listo');
  await press(app, 'Guardar');
  await expect(app.screen.getByText('Falta una parte')).toBeVisible();
  await captureScreen('map-partial');
  await openAreas(app);
  await captureScreen('map-areas-partial');
});

test('2,000 stands and a long name', async ({openApp, captureScreen}) => {
  const app = await openApp({sampleData: [CROWDED_GROUND], position: null});
  await app.selectTab('Mapa');
  await waitForTiles(app);
  await captureScreen('map-searching-crowded');
  await app.updateSettings({position: SAMPLE_POSITIONS.inside});
  await press(app, /Elige un puesto/);
  await app.screen.getByRole('radio', {name: LONG_NAME}).click();
  await waitForTiles(app);
  await captureScreen('map-long-name');
  await openAreas(app);
  await captureScreen('map-areas-missing');
});

test('an area above the limit', async ({openApp, captureScreen}) => {
  const stands = [
    {name: '1', lat: 39.3, lng: -4.4},
    {name: '2', lat: 39.7, lng: -4},
  ];
  const app = await openApp({sampleData: [{...SAMPLE_GROUND, stands}]});
  await app.selectTab('Mapa');
  await openDownload(app);
  await captureScreen('map-download-too-large');
});

test('hunt preview and pin picker', async ({openApp, captureScreen}) => {
  const app = await openApp({
    sampleData: true,
    position: SAMPLE_POSITIONS.inside,
  });
  await app.selectTab('Cacerías');
  await press(app, /Montería El Robledo/);
  await waitForTiles(app);
  await app.screen.getByTestId('map-view').scrollIntoViewIfNeeded();
  await captureScreen('map-hunt-preview');
  await press(app, 'Editar');
  await press(app, /Marcado en el mapa/);
  await press(app, 'Cambiar el punto');
  await waitForTiles(app);
  await captureScreen('map-pin-picker');
  await app.updateSettings({isAirplaneMode: true, isLocationEnabled: false});
  await captureScreen('map-pin-picker-offline');
});

test('no ground', async ({openApp, captureScreen}) => {
  const app = await openApp();
  await app.selectTab('Mapa');
  await expect(app.screen.getByText('Aún no tienes ningún coto')).toBeVisible();
  await captureScreen('map-empty');
  await openAreas(app);
  await captureScreen('map-areas-empty');
});
