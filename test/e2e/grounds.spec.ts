import {buildSquare} from '../support/geometry';
import {expect, test} from './support/fixtures';
import {
  buildGeoJsonFile,
  drawVertices,
  openGroundForm,
  pickGroundFile,
  pressButton,
} from './support/groundSteps';
import type {PreviewApp} from './support/PreviewApp';

const GROUND_NAME = 'Coto Los Ejemplos';

async function saveAndReopen(app: PreviewApp) {
  await app.screen.getByLabel('Nombre', {exact: true}).fill(GROUND_NAME);
  await pressButton(app, 'Guardar');
  await expect(app.screen.getByText(GROUND_NAME)).toBeVisible();
  await app.restart();
  await openGroundForm(app, GROUND_NAME);
}

async function dragVertex(app: PreviewApp, label: string, [x, y]: number[]) {
  await app.screen.getByLabel(label).hover();
  await app.page.mouse.down();
  await app.screen
    .getByTestId('map-view')
    .hover({position: {x, y}, force: true});
  await app.page.mouse.up();
}

test('a drawn ground with a stand survives a restart', async ({openApp}) => {
  const app = await openApp();
  await openGroundForm(app);
  await pressButton(app, /^Límite/);
  await pressButton(app, 'Ver mi posición');
  await drawVertices(app, [
    [80, 120],
    [280, 120],
    [280, 320],
    [180, 400],
  ]);
  await pressButton(app, 'Deshacer');
  await dragVertex(app, 'Punto 3', [280, 420]);
  await pressButton(app, 'Listo');
  await pressButton(app, /^Puestos/);
  await pressButton(app, 'Añadir un puesto');
  await pressButton(app, 'Marcar aquí');
  await pressButton(app, 'Añadir');
  await pressButton(app, 'Listo');

  await saveAndReopen(app);

  // A right triangle of 200 by 300 points, at 3.7 m per point.
  await expect(app.screen.getByText(/^4[01](,\d)? ha$/)).toBeVisible();
  await expect(app.screen.getByText('1 puesto')).toBeVisible();
});

test('an imported ground survives a restart', async ({openApp}) => {
  const app = await openApp();
  await openGroundForm(app);
  await pressButton(app, /^Importar un archivo/);
  await pickGroundFile(
    app,
    buildGeoJsonFile([
      buildSquare(-4.32, 39.4, 0.02),
      buildSquare(-4.29, 39.4, 0.01),
      {type: 'Point', coordinates: [-4.31, 39.41]},
    ]),
  );
  await app.screen.getByRole('checkbox', {name: /Zona 2/}).click();
  await pressButton(app, 'Importar');

  await saveAndReopen(app);

  await expect(app.screen.getByText('478 ha · 2 zonas')).toBeVisible();
  await expect(app.screen.getByText('1 puesto')).toBeVisible();
});
