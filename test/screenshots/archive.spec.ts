import {readFile} from 'node:fs/promises';
import {getSampleDocuments} from '../../dev/samples/documents';
import {type PreviewApp, TODAY} from '../e2e/support/PreviewApp';
import {expect, test} from './support/fixtures';

const LONG_TITLE =
  'Rifle de cerrojo del calibre .30-06 con visor, el de monterías';

function getButton(app: PreviewApp, name: string) {
  return app.screen.getByRole('button', {name});
}

async function openFromSettings(app: PreviewApp, name: string) {
  await app.selectTab('Ajustes');
  await getButton(app, name).click();
}

async function createExport(app: PreviewApp) {
  const download = app.page.waitForEvent('download');
  await getButton(app, 'Crear la copia').click();
  const buffer = await readFile(await (await download).path());
  return {name: 'morral.zip', mimeType: 'application/zip', buffer};
}

test('export', async ({openApp, captureScreen}) => {
  const app = await openApp({sampleData: true});
  await openFromSettings(app, 'Exportar todo');
  await expect(getButton(app, 'Crear la copia')).toBeVisible();
  await captureScreen('archive-export');
  await createExport(app);
  await expect(app.screen.getByText('Copia entregada')).toBeVisible();
  await captureScreen('archive-export-shared');
});

test('import', async ({openApp, captureScreen}) => {
  const app = await openApp();
  const source = await openApp({sampleData: true});
  await openFromSettings(source, 'Exportar todo');
  const file = await createExport(source);

  await openFromSettings(app, 'Exportar todo');
  await expect(getButton(app, 'Entendido')).toBeVisible();
  await captureScreen('archive-export-empty');
  await getButton(app, 'Entendido').click();
  await getButton(app, 'Importar una copia').click();
  await captureScreen('archive-import');
  const pickButton = getButton(app, 'Elegir el archivo');
  const buffer = file.buffer.subarray(0, 5000);
  await app.pickFiles(pickButton, {...file, buffer});
  await expect(app.screen.getByText(/está dañado/)).toBeVisible();
  await captureScreen('archive-import-failed');
  await app.pickFiles(pickButton, file);
  await expect(app.screen.getByText('Copia importada')).toBeVisible();
  await captureScreen('archive-import-report');

  await getButton(app, 'Hecho').click();
  await getButton(app, 'Importar una copia').click();
  await app.pickFiles(pickButton, file);
  await expect(app.screen.getByText('Ya lo tenías todo')).toBeVisible();
  await captureScreen('archive-import-unchanged');
});

test('export problems and progress', async ({openApp, captureScreen}) => {
  const {licence, weaponGuide} = getSampleDocuments(TODAY);
  const app = await openApp({
    sampleData: [
      {...licence, photoCount: 2},
      {...weaponGuide, title: LONG_TITLE, photoCount: 1},
    ],
  });
  await app.evaluate(async ({services, store}, id) => {
    const [photo] = store.getState().documents.entities[id].photos;
    await services.fileSystem.files.remove(`photos/${photo.id}`);
    services.fileSystem.getFreeBytes = async () => 1_000_000;
    services.system.shareOutcome = 'cancel';
  }, weaponGuide.id);
  await openFromSettings(app, 'Exportar todo');
  await expect(app.screen.getByText('Hay 1 foto perdida')).toBeVisible();
  await captureScreen('archive-export-lost-photo');
  await getButton(app, 'Crear la copia').click();
  await expect(app.screen.getByText(/No hay sitio/)).toBeVisible();
  await captureScreen('archive-export-failed');

  await app.evaluate(({services}) => {
    services.fileSystem.getFreeBytes = async () => Infinity;
  });
  await getButton(app, 'Reintentar').click();
  await expect(app.screen.getByText('Copia lista')).toBeVisible();
  await captureScreen('archive-export-ready');

  await getButton(app, 'Cerrar').click();
  await app.evaluate(({services}) => {
    services.fileSystem.temporaryFiles.append = () => new Promise(() => {});
  });
  await getButton(app, 'Exportar todo').click();
  await getButton(app, 'Crear la copia').click();
  await expect(app.screen.getByText('Foto 2 de 2')).toBeVisible();
  await captureScreen('archive-export-progress');
});
