import {getSampleDocuments} from '../../dev/samples/documents';
import {getSampleId} from '../../dev/samples/sampleRecord';
import {getButton, pressButtons} from '../e2e/support/documentSteps';
import {type PreviewApp, TODAY} from '../e2e/support/PreviewApp';
import {expect, test} from './support/fixtures';

const DOCUMENTS = getSampleDocuments(TODAY);
const LONG_NAME =
  'María de los Ángeles Ejemplo de la Muestra y Ruiz Ficticia I';

async function pickDate(app: PreviewApp, label: string, date: string) {
  await pressButtons(app, new RegExp(`^${label}: `));
  await app.screen.getByLabel(label, {exact: true}).fill(date);
  await pressButtons(app, 'Aceptar');
}

test('first document', async ({openApp, captureScreen}) => {
  const app = await openApp();
  await app.selectTab('Documentos');
  await expect(getButton(app, 'Escanear documento')).toBeVisible();
  await captureScreen('documents-empty');
  await pressButtons(app, 'Escanear documento', 'Hacer la foto', 'Continuar');
  await expect(getButton(app, 'Guardar')).toBeVisible({timeout: 60_000});
  await captureScreen('documents-form-recognized');
  await app.screen.getByLabel('Notas').scrollIntoViewIfNeeded();
  await captureScreen('documents-form-end');
  await pressButtons(app, 'Anverso: ver o cambiar');
  await expect(getButton(app, 'Girar')).toBeVisible();
  await captureScreen('documents-photo-menu');
  await app.pressBack();
  await app.updateSettings({storageFault: 'diskFull'});
  await pressButtons(app, 'Guardar');
  await expect(app.screen.getByText('No se ha guardado')).toBeVisible();
  await captureScreen('documents-form-disk-full');
});

test('list and detail', async ({openApp, captureScreen}) => {
  const app = await openApp({sampleData: Object.values(DOCUMENTS)});
  await pressButtons(app, 'Por caducar: 1');
  await expect(getButton(app, /Quedan 12 días/)).toBeVisible();
  await captureScreen('documents-by-status');
  await pressButtons(app, /^Seguro de caza/);
  await expect(getButton(app, 'Renovar')).toBeVisible();
  await captureScreen('documents-detail-expiring');
  await app.pressBack();
  await app.pressBack();
  await app.selectTab('Documentos');
  await expect(getButton(app, /^Extremadura/)).toBeVisible();
  await captureScreen('documents-list');
  await pressButtons(app, /^Castilla-La Mancha/);
  await captureScreen('documents-detail');
  await pressButtons(app, 'Borrar documento');
  await captureScreen('documents-delete');
  await app.dialog.getByRole('button', {name: 'Borrar'}).click();
  await pressButtons(app, 'Añadir documento');
  await captureScreen('documents-sources');
  await pressButtons(app, 'Escribir los datos a mano', 'Guardar');
  await captureScreen('documents-form-invalid');
});

test('long text and missing parts', async ({openApp, captureScreen}) => {
  const idCard = {
    ...DOCUMENTS.idCard,
    holderName: LONG_NAME,
    number: '11111111A',
    notes: 'Renovarlo en la comisaría con cita previa y una foto reciente.',
  };
  const guide = {...DOCUMENTS.weaponGuide, title: LONG_NAME, photoCount: 0};
  const app = await openApp({sampleData: [idCard, guide]});
  await pressButtons(app, /^Caducados: 0/);
  await expect(app.screen.getByText('Ninguno caducado')).toBeVisible();
  await captureScreen('documents-by-status-empty');
  await pressButtons(app, 'Ver todos los documentos');
  await expect(getButton(app, /No caduca/)).toBeVisible();
  await captureScreen('documents-list-long');
  await pressButtons(app, /No caduca/);
  await expect(getButton(app, 'Editar')).toBeVisible();
  await captureScreen('documents-detail-no-photos');
  await app.pressBack();
  await app.evaluate(async ({services}) => {
    const {files} = services.fileSystem;
    await Promise.all(['photos', 'thumbnails'].map(path => files.remove(path)));
  });
  await pressButtons(app, /En vigor/);
  await captureScreen('documents-detail-lost-photos');
  await pressButtons(app, 'Editar');
  await expect(getButton(app, 'Guardar')).toBeVisible();
  await captureScreen('documents-form-id-warning');
  await app.evaluate(
    ({services}, id) => services.notifications.pressNotification(id),
    getSampleId(99),
  );
  await expect(app.screen.getByText('Este documento ya no está')).toBeVisible();
  await captureScreen('documents-missing');
});

test('early renewal at the limit', async ({openApp, captureScreen}) => {
  const sixthDocument = {...DOCUMENTS.weaponGuide, id: getSampleId(6)};
  const app = await openApp({
    sampleData: [...Object.values(DOCUMENTS), sixthDocument],
  });
  await pressButtons(app, /^Seguro de caza/, 'Renovar');
  await pressButtons(app, 'Escribir los datos a mano');
  await expect(getButton(app, 'Guardar')).toBeVisible();
  await captureScreen('documents-renewal-form');
  await pickDate(app, 'Expedición', '2027-01-23');
  await pickDate(app, 'Caducidad', '2028-01-22');
  await pressButtons(app, 'Guardar');
  await expect(getButton(app, 'Renovar más tarde')).toBeVisible();
  await captureScreen('documents-renewal-limit');
});
