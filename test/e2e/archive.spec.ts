import {readFile} from 'node:fs/promises';
import {unzipSync} from 'fflate';
import {getButton, pressButtons} from './support/documentSteps';
import {expect, test} from './support/fixtures';
import type {PreviewApp} from './support/PreviewApp';

async function exportZip(app: PreviewApp) {
  await app.selectTab('Ajustes');
  await pressButtons(app, /^Exportar todo/);
  const download = app.page.waitForEvent('download');
  await pressButtons(app, 'Crear la copia');
  return readFile(await (await download).path());
}

function readRecords(app: PreviewApp) {
  return app.evaluate(({store}) => {
    const {documents, hunts, dayReports, grounds} = store.getState();
    return [documents, hunts, dayReports, grounds].map(
      ({entities}) => entities,
    );
  });
}

function listPhotos(zip: Buffer) {
  return Object.entries(unzipSync(zip))
    .filter(([path]) => path.endsWith('.jpg'))
    .map(([, bytes]) => Buffer.from(bytes).toString('base64'))
    .sort();
}

test('an export moves every record and photo to an empty phone', async ({
  openApp,
}) => {
  const source = await openApp({sampleData: true});
  const buffer = await exportZip(source);
  const target = await openApp();

  await target.selectTab('Ajustes');
  await pressButtons(target, /^Importar una copia/);
  await target.pickFiles(getButton(target, 'Elegir el archivo'), {
    name: 'morral.zip',
    mimeType: 'application/zip',
    buffer,
  });
  await expect(target.screen.getByText('Copia importada')).toBeVisible();
  await target.restart();

  const targetPhotos = listPhotos(await exportZip(target));
  expect(targetPhotos.length).toBeGreaterThan(10);
  expect(targetPhotos).toEqual(listPhotos(buffer));
  expect(await readRecords(target)).toEqual(await readRecords(source));
});

test('a double tap starts an export without cancelling it', async ({
  openApp,
}) => {
  const app = await openApp({sampleData: true});
  await app.selectTab('Ajustes');
  await pressButtons(app, /^Exportar todo/);

  await getButton(app, 'Crear la copia').dblclick();

  await expect(app.screen.getByText('Copia entregada')).toBeVisible();
});
