import {getButton, pressButtons, printPolicyPdf} from './support/documentSteps';
import {expect, test} from './support/fixtures';
import type {PreviewApp} from './support/PreviewApp';

const RECOGNITION_TIMEOUT_MS = 60_000;

async function waitForForm(app: PreviewApp) {
  await getButton(app, 'Guardar').waitFor({timeout: RECOGNITION_TIMEOUT_MS});
}

function getPhotoSizes(app: PreviewApp) {
  return app.evaluate(({store}) =>
    Object.values(store.getState().documents.entities)
      .flatMap(({photos}) => photos)
      .map(({width, height}) => `${width}x${height}`),
  );
}

test('a scanned licence is shown at an inspection, offline and after a restart', async ({
  openApp,
}) => {
  const app = await openApp();
  await app.setCameraFile((await app.getSampleFile('licence')).buffer);
  await app.selectTab('Documentos');
  await pressButtons(app, 'Escanear documento', 'Hacer la foto', 'Continuar');
  await waitForForm(app);
  await expect(getButton(app, 'Caducidad: 12/05/2027')).toBeVisible();
  await expect(app.screen.getByLabel('Número')).toHaveValue('CM-0458213');
  await pressButtons(app, 'Guardar');
  await expect(getButton(app, /^Castilla-La Mancha/)).toBeVisible();

  await app.updateSettings({isAirplaneMode: true});
  await app.restart();
  await pressButtons(app, /Inspección/);

  await expect(
    app.screen.getByText('En vigor hasta el 12/05/2027'),
  ).toBeVisible();
  await expect(app.screen.getByText('CM-0458213')).toBeVisible();
  await expect(
    app.screen.locator('img[src^="data:image/jpeg"]'),
  ).toHaveJSProperty('naturalWidth', 1168);
});

test('the chosen pages of a PDF become a document', async ({
  browser,
  openApp,
}) => {
  const app = await openApp();
  await app.selectTab('Documentos');
  await pressButtons(app, 'Añadir documento');
  await app.pickFiles(getButton(app, /^Elegir un archivo/), {
    ...(await printPolicyPdf(browser, 200)),
    name: 'descarga',
    mimeType: 'application/octet-stream',
  });
  await app.screen
    .getByRole('checkbox', {name: 'Página 3', exact: true})
    .click();
  await pressButtons(app, 'Usar 2 páginas');
  await waitForForm(app);
  await expect(app.screen.getByLabel('Número')).toHaveValue('RC-7710452');

  await pressButtons(app, 'Guardar');

  await expect(getButton(app, /^Seguro de caza Quedan 355 días/)).toBeVisible();
  expect(await getPhotoSizes(app)).toEqual(['1414x2000', '1414x2000']);
  expect(
    await app.evaluate(({services}) =>
      services.fileSystem.temporaryFiles.list('picked'),
    ),
  ).toEqual([]);
});

test('dragging a corner crops the photo', async ({openApp}) => {
  const app = await openApp();
  await app.selectTab('Documentos');
  await pressButtons(app, 'Escanear documento', 'Hacer la foto', 'Recortar');
  await pressButtons(app, 'Foto entera');

  await app.screen.getByTestId('crop-bottom-right').hover();
  await app.page.mouse.down();
  await app.page.mouse.move(0, 0, {steps: 20});
  await app.page.mouse.up();
  await pressButtons(app, 'Aceptar');

  // The smallest crop is 15% of the frame's short side.
  await expect(app.screen.getByAltText('Anverso · 1 de 2')).toHaveJSProperty(
    'naturalWidth',
    315,
  );
});
