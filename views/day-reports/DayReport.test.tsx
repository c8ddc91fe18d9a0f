import {selectDayReports} from '../../store/dayReports';
import {saveRecord} from '../../store/records';
import {
  buildDayReport,
  buildHunt,
  buildJpegImage,
} from '../../test/support/builders';
import {renderApp} from '../../test/support/renderApp';

const hunt = buildHunt({
  title: 'El Ejemplo',
  startsAt: Date.parse('2027-01-14T09:00'),
  species: ['Jabalí'],
});

function buildReport(overrides = {}, photoCount = 0) {
  const photos = Array.from({length: photoCount}, () => buildJpegImage());
  return buildDayReport({huntId: hunt.id, photos, ...overrides});
}

async function renderList(records) {
  const app = await renderApp({records});
  await app.pressTab('Cacerías');
  return app;
}

async function renderDetail(...reports) {
  const app = await renderList([hunt, ...reports]);
  await app.press(/El Ejemplo/);
  return app;
}

async function renderForm(report = buildReport()) {
  const app = await renderDetail(report);
  await app.press('Editar parte');
  return app;
}

async function saveReports(app) {
  await app.press('Guardar');
  return selectDayReports(app.store.getState());
}

describe('the form', () => {
  it('replaces the notes and weather of the same report', async () => {
    const app = await renderForm(buildReport({notes: 'Antes'}));
    await app.fillField('Notas', 'Dos lances ');
    await app.fillField('Tiempo', 'Niebla');

    expect(await saveReports(app)).toMatchObject([
      {notes: 'Dos lances', weather: 'Niebla'},
    ]);
  });

  it('starts a new row after one that has a precinto', async () => {
    const app = await renderForm();
    await app.press('Añadir jabalí');
    await app.fillField('Nº de precinto de jabalí', 'CM-1');
    await app.press('Añadir jabalí');
    await app.press('Añadir jabalí');

    expect((await saveReports(app))[0].takes).toEqual([
      {species: 'Jabalí', count: 1, tagNumber: 'CM-1'},
      {species: 'Jabalí', count: 2, tagNumber: null},
    ]);
  });

  it('removes a row with its last animal', async () => {
    const takes = [{species: 'Zorro', count: 2, tagNumber: null}];
    const app = await renderForm(buildReport({takes}));
    await app.press('Restar una pieza de zorro');
    await app.press('Quitar zorro');

    expect((await saveReports(app))[0].takes).toEqual([]);
  });

  it.each(['', '0', '1,5', '-2', '1000'])(
    'rejects the count %j',
    async text => {
      const app = await renderForm();
      await app.press('Añadir jabalí');
      await app.fillField('Piezas de jabalí', text);

      await app.press('Guardar');

      expect(
        app.getByText('Escribe un número de piezas entre 1 y 999.'),
      ).toBeOnTheScreen();
    },
  );

  it('keeps the text when the save fails', async () => {
    const app = await renderForm();
    await app.fillField('Notas', 'Dos lances');
    app.services.storageFaults.isDiskFull = true;

    await app.press('Guardar');

    expect(app.getByDisplayValue('Dos lances')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('refuses the 21st with a message', async () => {
    const app = await renderForm(buildReport({}, 20));

    await app.press('Añadir fotos');

    expect((await app.findDialog()).message).toBe(
      'Un parte admite hasta 20 fotos. Quita alguna para añadir otra.',
    );
  });

  it('takes from the library only as many as fit', async () => {
    const app = await renderForm(buildReport({}, 19));
    app.services.pickers.queueImages([buildJpegImage(), buildJpegImage()]);

    await app.press('Añadir fotos');
    await app.press(/galería/);

    expect(await app.findByText('Fotos · 20 de 20')).toBeOnTheScreen();
  });

  it('removes the chosen one', async () => {
    const app = await renderForm(buildReport({}, 2));
    await app.press('Quitar la foto 1');

    expect((await saveReports(app))[0].photos).toEqual([
      app.records[1].photos[1],
    ]);
  });

  it('keeps the one that sync adds while the form is open', async () => {
    const report = buildReport();
    const app = await renderForm(report);
    await app.fillField('Notas', 'Dos lances');
    await app.run(() =>
      app.store.dispatch(saveRecord({...report, photos: [buildJpegImage()]})),
    );

    expect((await saveReports(app))[0].photos).toHaveLength(1);
  });

  it('reads only thumbnails for the grid', async () => {
    const app = await renderList([hunt, buildReport({}, 2)]);
    const read = jest.spyOn(app.services.fileSystem.files, 'read');

    await app.press(/El Ejemplo/);

    expect(read.mock.calls.map(([path]) => path.split('/')[0])).toEqual([
      'thumbnails',
      'thumbnails',
    ]);
  });

  it('opens the viewer at the chosen one', async () => {
    const app = await renderDetail(buildReport({}, 3));

    await app.press('Ver la foto 2 de 3');

    expect(app.getByText('Foto 2 de 3')).toBeOnTheScreen();
  });
});

it('offers a new report after deleting one', async () => {
  const app = await renderDetail(buildReport());

  await app.press('Borrar parte');
  await app.answerDialog('Borrar');

  expect(app.getByText('Escribir parte')).toBeOnTheScreen();
});

describe('reports from another phone', () => {
  it('shows both reports of one hunt, and says why', async () => {
    const app = await renderDetail(
      buildReport({notes: 'Primero'}),
      buildReport({notes: 'Segundo'}),
    );

    expect(
      app.getAllByText(/^(Primero|Segundo|Esta cacería tiene 2 partes)$/),
    ).toHaveLength(3);
  });

  it('opens the report of a deleted hunt from the list', async () => {
    const app = await renderList([buildReport({notes: 'Dos lances'})]);

    await app.press(/Guardado el 15 de enero/);

    expect(app.getByText('Dos lances')).toBeOnTheScreen();
  });

  it('deletes the report of a deleted hunt', async () => {
    const app = await renderList([buildReport()]);
    await app.press(/Guardado el/);

    await app.press('Borrar parte');
    await app.answerDialog('Borrar');

    expect(app.getByText('Tu temporada empieza aquí')).toBeOnTheScreen();
  });
});
