import {
  getButton,
  pressButtons,
  printPolicyPdf,
} from '../e2e/support/documentSteps';
import {expect, test} from './support/fixtures';

test('camera, review and crop', async ({openApp, captureScreen}) => {
  const app = await openApp();
  await app.selectTab('Documentos');
  await pressButtons(app, 'Escanear documento');
  await expect(getButton(app, 'Hacer la foto')).toBeVisible();
  await captureScreen('scan-card');
  await app.screen.getByRole('radio', {name: 'Folio'}).click();
  await pressButtons(app, 'Encender la linterna');
  await captureScreen('scan-sheet');
  await app.screen.getByRole('radio', {name: 'Tarjeta'}).click();
  await pressButtons(app, 'Hacer la foto');
  await expect(getButton(app, 'Recortar')).toBeVisible();
  await captureScreen('scan-review');
  await pressButtons(app, 'Recortar');
  await expect(getButton(app, 'Foto entera')).toBeVisible();
  await captureScreen('scan-crop');
  await app.updateSettings({cameraSubject: 'back'});
  await pressButtons(app, 'Aceptar', 'Añadir reverso');
  await captureScreen('scan-back');
  await app.evaluate(({services}) => {
    services.textRecognition.recognizeLines = () => new Promise(() => {});
  });
  await pressButtons(app, 'Hacer la foto', 'Continuar');
  await expect(getButton(app, 'Omitir y escribir a mano')).toBeVisible();
  await captureScreen('scan-recognizing');
});

test('no camera', async ({openApp, captureScreen}) => {
  const app = await openApp({cameraPermission: 'denied'});
  await app.selectTab('Documentos');
  await pressButtons(app, 'Escanear documento');
  await expect(getButton(app, 'Abrir los ajustes del móvil')).toBeVisible();
  await captureScreen('scan-denied');
  await pressButtons(app, 'Cerrar');
  await app.updateSettings({
    cameraPermission: 'granted',
    cameraSubject: 'unavailable',
  });
  await pressButtons(app, 'Escanear documento');
  await expect(getButton(app, 'Reintentar')).toBeVisible();
  await captureScreen('scan-unavailable');
});

test('file import', async ({browser, openApp, captureScreen}) => {
  const app = await openApp();
  const fileButton = getButton(app, /^Elegir un archivo/);
  await app.selectTab('Documentos');
  await pressButtons(app, 'Elegir un PDF o una foto');
  await app.pickFiles(fileButton, {
    name: 'licencia.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('texto'),
  });
  await expect(app.dialog).toBeVisible();
  await captureScreen('scan-unsupported-file');
  await app.dialog.getByRole('button').click();

  await pressButtons(app, 'Elegir un PDF o una foto');
  await app.pickFiles(fileButton, await printPolicyPdf(browser, 8));
  await app.screen.getByRole('checkbox', {name: 'Página 2'}).click();
  await expect(app.screen.locator('img').nth(3)).toBeAttached();
  await captureScreen('scan-pdf-pages');
  await pressButtons(app, 'Usar 2 páginas');
  await expect(getButton(app, 'Guardar')).toBeVisible({timeout: 60_000});
  await expect(app.screen.locator('img')).toHaveCount(2);
  await captureScreen('scan-pdf-form');
});

test('library import', async ({openApp, captureScreen}) => {
  const app = await openApp();
  await app.evaluate(({services}) => {
    services.images.importFile = () => new Promise(() => {});
  });
  await app.selectTab('Documentos');
  await pressButtons(app, 'Elegir un PDF o una foto');
  await app.pickFiles(getButton(app, 'Elegir de la galería'), [
    await app.getSampleFile('licence'),
    await app.getSampleFile('back'),
  ]);
  await expect(app.screen.getByText('Preparando las fotos')).toBeVisible();
  await captureScreen('scan-importing');
});

test('day report camera', async ({openApp, captureScreen}) => {
  const app = await openApp({sampleData: true, cameraSubject: 'landscape'});
  await app.selectTab('Cacerías');
  await pressButtons(app, 'Escribir parte');
  await pressButtons(app, 'Añadir fotos', 'Hacer una foto', 'Hacer la foto');
  await expect(getButton(app, 'Listo')).toBeVisible();
  await captureScreen('scan-photo-camera');
});
