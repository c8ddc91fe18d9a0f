import {buildJpegImage} from '../../test/support/builders';
import {
  getDocuments,
  photographFront,
  scanDocument,
} from '../../test/support/documentSteps';
import {renderApp} from '../../test/support/renderApp';

const LICENCE_LINES = ['LICENCIA DE CAZA', 'Válida hasta 12/05/2027'];

async function renderScannedForm(lines) {
  const app = await renderApp();
  await scanDocument(app, lines);
  return app;
}

async function replaceFront(app, lines) {
  await app.press('Anverso: ver o cambiar');
  await app.press('Sustituir foto');
  await photographFront(app, lines);
}

describe('without a result', () => {
  it.each([
    ['success', /No hemos encontrado datos/],
    ['failure', /No hemos podido leer la foto/],
  ])('explains a %s without text', async (outcome, notice) => {
    const app = await renderApp();
    app.services.textRecognition.outcome = outcome;

    await scanDocument(app, []);

    expect(app.getByText(notice)).toBeVisible();
  });

  it.each(['success', 'failure'])(
    'keeps the photo after a %s',
    async outcome => {
      const app = await renderApp();
      app.services.textRecognition.outcome = outcome;

      await scanDocument(app, []);

      expect(app.getByLabelText('Anverso: ver o cambiar')).toBeVisible();
    },
  );

  it('drops a result that arrives after being skipped', async () => {
    const app = await renderApp();
    let resolveLines;
    app.services.textRecognition.recognizeLines = () =>
      new Promise(resolve => (resolveLines = resolve));
    await scanDocument(app, []);
    await app.press('Omitir y escribir a mano');

    await app.run(() => resolveLines([{text: 'Válida hasta 12/05/2027'}]));

    expect(app.getByLabelText('Caducidad: Elegir fecha')).toBeVisible();
  });
});

describe('corrections', () => {
  it('removes the review mark from a corrected field', async () => {
    const app = await renderScannedForm(LICENCE_LINES);

    await app.pickDate('Caducidad', '2027-05-13');

    expect(app.getByLabelText('Caducidad: 13/05/2027')).not.toHaveProp(
      'accessibilityHint',
    );
  });

  it('saves no expiry date once the type is corrected to a guía', async () => {
    const app = await renderScannedForm(LICENCE_LINES);
    await app.selectOption('Tipo', 'Guía de pertenencia');

    await app.press('Guardar');

    expect(getDocuments(app)).toMatchObject([{expiryDate: null}]);
  });

  it('keeps "No caduca" when a back is added', async () => {
    const app = await renderScannedForm(LICENCE_LINES);
    await app.press('No caduca');
    app.services.camera.nextImage = buildJpegImage();
    await app.press('Añadir reverso');
    await photographFront(app, []);

    await app.press('Guardar');

    expect(getDocuments(app)).toMatchObject([{expiryDate: null}]);
  });
});

describe('a replacement photo', () => {
  it('fills the fields', async () => {
    const app = await renderScannedForm([]);

    await replaceFront(app, LICENCE_LINES);

    expect(app.getByLabelText('Caducidad: 12/05/2027')).toBeVisible();
  });

  it('does not inherit the expiry date of the previous photo', async () => {
    const app = await renderScannedForm(LICENCE_LINES);

    await replaceFront(app, ['SEGURO DE CAZA']);

    expect(app.getByLabelText('Caducidad: Elegir fecha')).toBeVisible();
  });
});
