import {fireEvent} from '@testing-library/react-native';
import {deleteRecord, saveRecord} from '../../store/records';
import {buildDocument, buildJpegImage} from '../../test/support/builders';
import {
  getDocuments,
  openManualForm,
  photographFront,
  renderDocumentDetail,
  scanDocument,
} from '../../test/support/documentSteps';
import {renderApp} from '../../test/support/renderApp';

const LICENCE_LINES = ['LICENCIA DE CAZA', 'Válida hasta 12/05/2027'];

async function renderEditForm(fields = {}) {
  const app = await renderDocumentDetail(buildDocument(fields));
  await app.press('Editar');
  return app;
}

async function renderScannedForm(lines = LICENCE_LINES, records = []) {
  const app = await renderApp({records});
  await scanDocument(app, lines);
  return app;
}

describe('fields', () => {
  it('saves every field that the user enters, trimmed', async () => {
    const app = await renderApp();
    await openManualForm(app);
    await app.selectOption('Tipo', 'Licencia de armas');
    await app.fillField('Titular', ' Antonio Ejemplo Ruiz ');
    await app.fillField('Número', 'D-123456');
    await app.pickDate('Expedición', '2026-03-01');
    await app.pickDate('Caducidad', '2031-03-01');
    await app.fillField('Expedido por', 'Guardia Civil');
    await app.selectOption('Comunidad', 'Interautonómica');
    await app.fillField('Nombre corto (opcional)', 'Tipo D');
    await app.fillField('Notas', 'Con {llaves} y <etiquetas>');

    await app.press('Guardar');

    expect(getDocuments(app)).toMatchObject([
      {
        type: 'weaponLicence',
        holderName: 'Antonio Ejemplo Ruiz',
        number: 'D-123456',
        issueDate: '2026-03-01',
        expiryDate: '2031-03-01',
        authority: 'Guardia Civil',
        region: 'interregional',
        title: 'Tipo D',
        notes: 'Con {llaves} y <etiquetas>',
      },
    ]);
  });

  it('saves a guía without an expiry date', async () => {
    const app = await renderApp();
    await openManualForm(app);
    await app.selectOption('Tipo', 'Guía de pertenencia');

    await app.press('Guardar');

    expect(getDocuments(app)).toMatchObject([{expiryDate: null}]);
  });

  it('saves any type as permanent after "No caduca"', async () => {
    const app = await renderEditForm();
    await app.press('No caduca');

    await app.press('Guardar');

    expect(getDocuments(app)).toMatchObject([{expiryDate: null}]);
  });
});

describe('validation', () => {
  it('refuses to save an expiry date that was not read', async () => {
    const app = await renderScannedForm(['LICENCIA DE CAZA']);

    await app.press('Guardar');

    expect(app.getByText('Elige la fecha o marca «No caduca».')).toBeVisible();
  });

  it('refuses an expiry date before the issue date', async () => {
    const app = await renderEditForm({issueDate: '2026-10-01'});
    await app.pickDate('Caducidad', '2026-09-30');

    await app.press('Guardar');

    expect(
      app.getByText('No puede ser anterior a la expedición.'),
    ).toBeVisible();
  });

  it.each([
    [40, 'DocumentDetail'],
    [41, 'DocumentEdit'],
  ])('with a number of %d characters ends on %s', async (length, expected) => {
    const app = await renderEditForm();
    await app.fillField('Número', '7'.repeat(length));

    await app.press('Guardar');

    expect(app.getScreenName()).toBe(expected);
  });

  it.each([
    ['12345678A', 1],
    ['X1234567A', 1],
    ['12345678Z', 0],
    ['X1234567L', 0],
  ])('for the ID number %s shows %d warnings', async (number, expected) => {
    const app = await renderEditForm({type: 'idCard'});

    await app.fillField('Número', number);

    expect(app.queryAllByText(/La letra no corresponde/)).toHaveLength(
      expected,
    );
  });

  it('saves an ID number despite the warning', async () => {
    const app = await renderEditForm({type: 'idCard'});
    await app.fillField('Número', '12345678A');

    await app.press('Guardar');

    expect(getDocuments(app)).toMatchObject([{number: '12345678A'}]);
  });
});

describe('photos', () => {
  const photos = [buildJpegImage(), buildJpegImage({width: 900})];

  it.each([
    ['Girar', [1000, 900]],
    ['Quitar foto', [900]],
  ])('saves the result of "%s"', async (action, expectedWidths) => {
    const app = await renderEditForm({photos});
    await app.press('Anverso: ver o cambiar');
    await app.press(action);

    await app.press('Guardar');

    expect(getDocuments(app)[0].photos.map(({width}) => width)).toEqual(
      expectedWidths,
    );
  });

  it('adds a back to a saved document', async () => {
    const app = await renderEditForm({photos: [buildJpegImage()]});
    await app.press('Añadir reverso');
    await photographFront(app, []);

    await app.press('Guardar');

    expect(getDocuments(app)[0].photos).toHaveLength(2);
  });

  it('offers no seventh photo', async () => {
    const app = await renderEditForm({
      photos: Array.from({length: 6}, () => buildJpegImage()),
    });

    expect(app.queryByText('Añadir página')).toBeNull();
  });

  it('asks before discarding a change of photos', async () => {
    const app = await renderEditForm({photos});
    await app.press('Reverso: ver o cambiar');
    await app.press('Quitar foto');

    await app.pressBack();

    expect(await app.findDialog()).toMatchObject({
      title: '¿Salir sin guardar?',
    });
  });
});

describe('saving', () => {
  it('says that the disk is full', async () => {
    const app = await renderScannedForm();
    app.services.storageFaults.isDiskFull = true;

    await app.press('Guardar');

    expect(app.getByText(/No queda espacio en el móvil/)).toBeVisible();
  });

  it('saves the same fields and photo once the disk has room', async () => {
    const app = await renderScannedForm();
    app.services.storageFaults.isDiskFull = true;
    await app.press('Guardar');
    app.services.storageFaults.reset();

    await app.press('Guardar');

    expect(getDocuments(app)).toMatchObject([
      {expiryDate: '2027-05-12', photos: [{id: expect.any(String)}]},
    ]);
  });

  it('saves once after a double tap', async () => {
    const app = await renderScannedForm();
    const saveButton = app.getByRole('button', {name: 'Guardar'});

    await app.run(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(getDocuments(app)).toHaveLength(1);
  });
});

describe('a change made elsewhere while the form is open', () => {
  async function saveSeventhDocument() {
    const records = Array.from({length: 5}, () => buildDocument());
    const app = await renderScannedForm(LICENCE_LINES, records);
    await app.run(() => app.store.dispatch(saveRecord(buildDocument())));
    await app.press('Guardar');
    return app;
  }

  it('opens the Paywall when it has reached the limit', async () => {
    const app = await saveSeventhDocument();

    expect(app.getScreenName()).toBe('Paywall');
  });

  it('leaves the form filled behind the Paywall', async () => {
    const app = await saveSeventhDocument();

    await app.pressBack();

    expect(app.getByLabelText('Caducidad: 12/05/2027')).toBeVisible();
  });

  it('survives saving another field', async () => {
    const app = await renderEditForm({photos: [buildJpegImage()]});
    await app.fillField('Notas', 'Escrito a medias');
    const renewal = {
      ...app.records[0],
      expiryDate: '2029-01-31',
      photos: [buildJpegImage({width: 900})],
    };
    await app.run(() => app.store.dispatch(saveRecord(renewal)));

    await app.press('Guardar');

    expect(getDocuments(app)).toMatchObject([
      {
        notes: 'Escrito a medias',
        expiryDate: '2029-01-31',
        photos: [{width: 900}],
      },
    ]);
  });

  it('is undone by saving when it is a deletion', async () => {
    const app = await renderEditForm();
    await app.fillField('Notas', 'Escrito a medias');
    await app.run(() => app.store.dispatch(deleteRecord(app.records[0])));

    await app.press('Guardar');

    expect(getDocuments(app)).toMatchObject([{notes: 'Escrito a medias'}]);
  });
});
