import {buildJpegImage} from '../support/builders';
import {leaveAppFor} from '../support/lifecycle';
import {renderApp} from '../support/renderApp';

async function scanWithCameraDenied() {
  const app = await renderApp();
  app.services.camera.permission.promptResult = 'denied';
  await app.pressTab('Documentos');
  await app.press('Escanear documento');
  return app;
}

it('explains that the camera is denied', async () => {
  const app = await scanWithCameraDenied();

  expect(app.getByText('Morral no puede usar la cámara')).toBeOnTheScreen();
});

it('recognises a photo chosen from the library', async () => {
  const app = await scanWithCameraDenied();
  const image = buildJpegImage();
  app.services.textRecognition.setLines(image, ['Válida hasta 12/05/2027']);
  app.services.pickers.queueImages([image]);

  await app.press('Elegir de la galería');

  expect(await app.findByLabelText('Caducidad: 12/05/2027')).toBeOnTheScreen();
});

it('opens an empty form for manual entry', async () => {
  const app = await scanWithCameraDenied();

  await app.press('Escribir los datos a mano');

  expect(app.getByLabelText('Tipo: Elegir')).toBeOnTheScreen();
});

it('links to the system settings', async () => {
  const app = await scanWithCameraDenied();

  await app.press('Abrir los ajustes del móvil');

  expect(app.services.system.openSettingsCount).toBe(1);
});

it('starts the camera on returning with the permission granted', async () => {
  const app = await scanWithCameraDenied();
  app.services.camera.permission.status = 'granted';

  await leaveAppFor(app, 5000);

  expect(app.services.camera.isActive).toBe(true);
});
