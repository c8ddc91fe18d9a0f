import {fireEvent} from '@testing-library/react-native';
import {selectHunts} from '../../../store/hunts';
import {deleteRecord} from '../../../store/records';
import {
  buildDayReport,
  buildGround,
  buildHunt,
  buildJpegImage,
} from '../../../test/support/builders';
import {renderApp} from '../../../test/support/renderApp';
import {huntDetailScreen} from '../screens';

const ground = buildGround({
  stands: [
    {name: '13', lat: 39.41, lng: -4.31},
    {name: '14', lat: 39.411, lng: -4.311},
  ],
});

async function renderDetail(overrides = {}, otherRecords = []) {
  const hunt = buildHunt({id: 'hunt-1', ...overrides});
  const app = await renderApp({records: [hunt, ...otherRecords]});
  await app.openScreen(huntDetailScreen, {huntId: hunt.id});
  return app;
}

function getStoredHunt(app) {
  return selectHunts(app.store.getState())[0];
}

describe('the stand', () => {
  it("is set with two taps from the ground's stands", async () => {
    const app = await renderDetail({groundId: ground.id}, [ground]);

    await app.press(/Mi puesto/);
    await app.press('Puesto 14');

    expect(getStoredHunt(app).standLabel).toBe('14');
  });

  it('can be typed without a ground', async () => {
    const app = await renderDetail();

    await app.press(/Mi puesto/);
    await app.fillField('Número o nombre del puesto', 'Traviesa 3');
    await app.press('Guardar «Traviesa 3»');

    expect(app.getByText('Traviesa 3')).toBeOnTheScreen();
  });

  it('can be pinned on the map', async () => {
    const app = await renderDetail({groundId: ground.id}, [ground]);
    await app.press(/Mi puesto/);
    await app.press('Marcar en el mapa');
    const map = await app.findByTestId('map-view');
    const camera = {center: {lat: 39.405, lng: -4.305}, zoom: 16};
    await app.run(() => fireEvent(map, 'cameraChange', camera));

    await app.press('Usar este punto');

    expect(getStoredHunt(app)).toMatchObject({
      standLat: 39.405,
      standLng: -4.305,
    });
  });

  it('can be removed, with its pin', async () => {
    const app = await renderDetail({standLabel: '7', standLat: 1, standLng: 2});

    await app.press(/Mi puesto/);
    await app.press('Quitar el puesto');

    expect(getStoredHunt(app)).toMatchObject({
      standLabel: null,
      standLat: null,
      standLng: null,
    });
  });

  it('reports a failed save', async () => {
    const app = await renderDetail({groundId: ground.id}, [ground]);
    app.services.storageFaults.isDiskFull = true;

    await app.press(/Mi puesto/);
    await app.press('Puesto 14');

    expect((await app.findDialog()).title).toBe('No se ha guardado el puesto');
  });

  it('stays when the ground is deleted', async () => {
    const app = await renderDetail({groundId: ground.id, standLabel: '14'}, [
      ground,
    ]);

    await app.run(() => app.store.dispatch(deleteRecord(ground)));

    expect(app.getAllByText(/^(Puesto 14|Coto borrado)$/)).toHaveLength(2);
  });
});

describe("the organiser's contact", () => {
  it('dials only the digits of the number', async () => {
    const app = await renderDetail({organiserContact: 'Paco 600 00 00 00;*1#'});

    await app.press(/^Llamar/);

    expect(app.services.system.openedUrls).toEqual(['tel:600000000']);
  });

  it('offers each of several numbers', async () => {
    const app = await renderDetail({organiserContact: '600000000 o 926000000'});

    await app.press(/^Llamar/);
    await app.press(/926000000/);

    expect(app.services.system.openedUrls).toEqual(['tel:926000000']);
  });

  it('offers no call without a number', async () => {
    const app = await renderDetail({organiserContact: 'coto@example.org'});

    expect(app.queryByLabelText(/^Llamar/)).toBeNull();
  });
});

describe('deleting the hunt', () => {
  async function renderDeleteDialog() {
    const app = await renderDetail({title: 'El Ejemplo', startsAt: 1e12}, [
      buildDayReport({huntId: 'hunt-1', photos: [buildJpegImage()]}),
    ]);
    await app.press('Borrar cacería');
    return app;
  }

  function countStoredData(app) {
    const {hunts, dayReports} = app.store.getState();
    return {huntCount: hunts.ids.length, reportCount: dayReports.ids.length};
  }

  it('says that its report goes too', async () => {
    const app = await renderDeleteDialog();

    expect(await app.findDialog()).toMatchObject({
      title: '¿Borrar «El Ejemplo»?',
      message:
        'También se borrará su parte, con sus fotos. No se puede deshacer.',
    });
  });

  it('removes the hunt, its report and its photo files', async () => {
    const app = await renderDeleteDialog();

    await app.answerDialog('Borrar');

    expect({
      ...countStoredData(app),
      fileCount: app.services.fileSystem.files.entries.size,
    }).toEqual({huntCount: 0, reportCount: 0, fileCount: 0});
  });

  it('keeps everything when cancelled', async () => {
    const app = await renderDeleteDialog();

    await app.answerDialog('Cancelar');

    expect(countStoredData(app)).toEqual({huntCount: 1, reportCount: 1});
  });

  it('leaves no report without its hunt when it stops midway', async () => {
    const app = await renderDeleteDialog();
    app.services.storageFaults.failFromWrite(2);

    await app.answerDialog('Borrar');
    app.services.storageFaults.reset();
    await app.restartApp();

    expect(countStoredData(app)).toEqual({huntCount: 1, reportCount: 0});
  });

  it('explains a deletion by another phone', async () => {
    const app = await renderDetail();

    await app.run(() => app.store.dispatch(deleteRecord(app.records[0])));

    expect(app.getByText('Esta cacería ya no está')).toBeOnTheScreen();
  });
});
