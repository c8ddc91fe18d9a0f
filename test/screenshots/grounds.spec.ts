import {SAMPLE_GROUND} from '../../dev/samples/ground';
import {
  buildGeoJsonFile,
  drawVertices,
  openGroundForm,
  pickGroundFile,
  pressButton,
} from '../e2e/support/groundSteps';
import {buildSquare} from '../support/geometry';
import {expect, test} from './support/fixtures';

const LONG_NAME =
  'Coto Social de la Sierra de San Vicente y Valle del Alberche';

test('new ground', async ({openApp, captureScreen}) => {
  const app = await openApp();
  await openGroundForm(app);
  await pressButton(app, 'Guardar');
  await captureScreen('grounds-form-invalid');
  await pressButton(app, /^Límite/);
  await expect(app.screen.getByText(/Acerca el mapa/)).toBeVisible();
  await captureScreen('grounds-boundary-empty');
  await pressButton(app, 'Ver mi posición');
  await drawVertices(app, [
    [70, 90],
    [220, 100],
  ]);
  await captureScreen('grounds-boundary-incomplete');
  await drawVertices(app, [
    [90, 210],
    [210, 220],
  ]);
  await captureScreen('grounds-boundary-crossing');
  await pressButton(app, 'Deshacer');
  await pressButton(app, 'Listo');
  await pressButton(app, /^Puestos/);
  await captureScreen('grounds-stands-empty');
  await pressButton(app, 'Añadir un puesto');
  await pressButton(app, 'Marcar aquí');
  await expect(app.screen.getByLabel('Número o nombre')).toHaveValue('1');
  await captureScreen('grounds-stand-new');
});

test('stored ground', async ({openApp, captureScreen}) => {
  const [firstStand, ...otherStands] = SAMPLE_GROUND.stands;
  const stands = [{...firstStand, name: LONG_NAME}, ...otherStands];
  const app = await openApp({
    sampleData: [{...SAMPLE_GROUND, name: LONG_NAME, stands}],
  });
  await openGroundForm(app, LONG_NAME);
  await expect(app.screen.getByText('Editar coto')).toBeVisible();
  await expect(app.screen.getByTestId('map-view')).toBeVisible();
  await captureScreen('grounds-form');
  await pressButton(app, /^Límite/);
  await expect(app.screen.getByLabel('Punto 1')).toBeVisible();
  await captureScreen('grounds-boundary');
  await pressButton(app, 'Punto 1');
  await captureScreen('grounds-boundary-selected');
  await pressButton(app, 'Más opciones');
  await captureScreen('grounds-boundary-menu');
  await app.pressBack();
  await pressButton(app, 'Cerrar');
  await pressButton(app, /^Puestos/);
  await captureScreen('grounds-stands');
  await app.screen.getByLabel('Buscar un puesto').fill('14');
  await captureScreen('grounds-stands-search');
  await pressButton(app, 'Puesto 14');
  await captureScreen('grounds-stand');
  await app.pressBack();
  await pressButton(app, 'Listo');
  await pressButton(app, 'Borrar el coto');
  await captureScreen('grounds-delete');
});

test('import', async ({openApp, captureScreen}) => {
  const app = await openApp({sampleData: [SAMPLE_GROUND]});
  await openGroundForm(app, SAMPLE_GROUND.name);
  await pressButton(app, /^Importar un archivo/);
  await expect(app.screen.getByText('Elegir un archivo')).toBeVisible();
  await captureScreen('grounds-import');
  await pickGroundFile(
    app,
    buildGeoJsonFile([buildSquare(420_000, 4_370_000, 900)]),
  );
  await expect(app.screen.getByText(/en metros/)).toBeVisible();
  await captureScreen('grounds-import-failed');
  await pickGroundFile(
    app,
    buildGeoJsonFile([
      buildSquare(-4.4, 39.4, 0.03),
      buildSquare(-4.36, 39.41, 0.02),
      buildSquare(-4.36, 39.39, 0.01),
      {type: 'Point', coordinates: [-4.39, 39.41]},
      {type: 'Point', coordinates: [-4.378, 39.422]},
    ]),
  );
  await expect(app.screen.getByText('Elegir todas')).toBeVisible();
  await captureScreen('grounds-import-preview');
});

test('import progress', async ({openApp, captureScreen}) => {
  const app = await openApp();
  await openGroundForm(app);
  await pressButton(app, /^Importar un archivo/);
  await app.evaluate(({services}) => {
    services.fileSystem.temporaryFiles.read = () => new Promise(() => {});
  });
  await pickGroundFile(app, buildGeoJsonFile([]));
  await captureScreen('grounds-import-progress');
});
