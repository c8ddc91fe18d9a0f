import {fireEvent} from '@testing-library/react-native';
import {buildJpegImage} from '../../test/support/builders';
import {
  getDocuments,
  photographFront,
  startAddingDocument,
} from '../../test/support/documentSteps';
import {renderApp} from '../../test/support/renderApp';

const LICENCE_LINES = ['LICENCIA DE CAZA', 'Válida hasta 12/05/2027'];

/** A 400 × 800 view over the fake camera's 3000 × 4000 frame. */
async function renderScanner() {
  const app = await renderApp();
  app.services.textRecognition.setLines(
    app.services.camera.nextImage,
    LICENCE_LINES,
  );
  await startAddingDocument(app, /^Escanear documento/);
  await app.run(() =>
    fireEvent(app.getByTestId('camera-view'), 'layout', {
      nativeEvent: {layout: {width: 400, height: 800}},
    }),
  );
  return app;
}

async function savePhotoSizes(app) {
  await app.press('Continuar');
  await app.press('Guardar');
  return getDocuments(app)[0].photos.map(
    ({width, height}) => `${width}x${height}`,
  );
}

describe('camera', () => {
  it.each([
    ['Tarjeta', '1806x1172'],
    ['Folio', '1447x2000'],
  ])('crops to the guide of "%s" within 2000 px', async (shape, expected) => {
    const app = await renderScanner();
    await app.press(shape);

    await app.press('Hacer la foto');

    expect(await savePhotoSizes(app)).toEqual([expected]);
  });

  it('encodes the photo at quality 80', async () => {
    const app = await renderScanner();

    await app.press('Hacer la foto');

    expect(app.services.images.transforms).toMatchObject([{quality: 80}]);
  });

  it('turns the torch on', async () => {
    const app = await renderScanner();

    await app.press('Encender la linterna');

    expect(app.services.camera.isTorchOn).toBe(true);
  });

  it('stops in the background', async () => {
    const app = await renderScanner();

    await app.run(() => app.services.appState.setStatus('background'));

    expect(app.services.camera.isActive).toBe(false);
  });

  it('reports a failed capture', async () => {
    const app = await renderScanner();
    app.services.camera.outcome = 'failure';

    await app.press('Hacer la foto');

    expect(await app.findDialog()).toMatchObject({
      title: 'No se ha podido hacer la foto',
    });
  });

  it('starts on retry after being unavailable', async () => {
    const app = await renderApp();
    app.services.camera.outcome = 'unavailable';
    await startAddingDocument(app, /^Escanear documento/);
    app.services.camera.outcome = 'success';

    await app.press('Reintentar');

    expect(app.services.camera.isActive).toBe(true);
  });
});

describe('review', () => {
  it.each([
    [['Girar'], '1172x1806'],
    [['Recortar', 'Foto entera', 'Aceptar'], '1500x2000'],
    [['Repetir', 'Folio', 'Hacer la foto'], '1447x2000'],
  ])('after %j saves one photo of %s', async (buttons, expected) => {
    const app = await renderScanner();
    await app.press('Hacer la foto');

    for (const button of buttons) {
      await app.press(button);
    }

    expect(await savePhotoSizes(app)).toEqual([expected]);
  });

  it('asks before discarding the photo', async () => {
    const app = await renderScanner();
    await app.press('Hacer la foto');

    await app.pressBack();

    expect(await app.findDialog()).toMatchObject({
      title: '¿Salir sin guardar?',
    });
  });
});

describe('back', () => {
  async function startBack() {
    const app = await renderScanner();
    await app.press('Hacer la foto');
    await app.press('Añadir reverso');
    app.services.camera.nextImage = buildJpegImage();
    return app;
  }

  it('merges its fields with those of the front', async () => {
    const app = await startBack();
    await photographFront(app, ['Titular: Antonio Ejemplo Ruiz']);

    await app.press('Guardar');

    expect(getDocuments(app)).toMatchObject([
      {holderName: 'Antonio Ejemplo Ruiz', expiryDate: '2027-05-12'},
    ]);
  });

  it('can be skipped', async () => {
    const app = await startBack();
    await app.press('Sin reverso');

    await app.press('Guardar');

    expect(getDocuments(app)[0].photos).toHaveLength(1);
  });
});
