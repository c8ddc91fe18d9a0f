import {fireEvent} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {deleteRecord, saveRecord} from '../../../store/records';
import {buildGround} from '../../../test/support/builders';
import {buildSquare} from '../../../test/support/geometry';
import {renderApp} from '../../../test/support/renderApp';
import {serveTiles} from '../../../test/support/tileServer';
import {mapDownloadScreen, tileAreasScreen} from '../screens';

const GROUND = buildGround();

async function openDownload(services?) {
  const app = await renderApp({records: [GROUND], services});
  serveTiles(app.services.httpClient);
  await app.openScreen(mapDownloadScreen, {groundId: GROUND.id});
  return app;
}

function dragNortheastCorner(app, position) {
  return app.run(() =>
    fireEvent(app.getByLabelText('Esquina noreste'), 'dragEnd', position),
  );
}

describe('the download screen', () => {
  it('estimates the size of the boundary before any request', async () => {
    const app = await openDownload();

    expect(app.getByText('Unos 5,4 MB')).toBeOnTheScreen();
  });

  it('estimates again after a corner is dragged', async () => {
    const app = await openDownload();

    await dragNortheastCorner(app, {lat: 39.5, lng: -4.2});

    expect(app.getByText('Unos 65 MB')).toBeOnTheScreen();
  });

  it('downloads a lower zoom when the area exceeds 300 MB', async () => {
    const app = await openDownload();
    serveTiles(app.services.httpClient, () => 'pending');
    await dragNortheastCorner(app, {lat: 39.7, lng: -4});

    await app.press('Descargar con menos detalle');

    expect(app.store.getState().tileAreas.areas).toMatchObject([{maxZoom: 16}]);
  });

  it('says when the phone has no room for any zoom', async () => {
    const services = createFakeServices();
    services.fileSystem.freeBytes = 10_000_000;

    const app = await openDownload(services);

    expect(app.getByText(/^No queda espacio en el móvil/)).toBeOnTheScreen();
  });

  it('says that a build without a tile source cannot download', async () => {
    const app = await openDownload({buildSettings: {tileUrlTemplate: null}});

    expect(app.getByText('Descargas no disponibles')).toBeOnTheScreen();
  });

  it('returns to the estimate when cancelled', async () => {
    const app = await openDownload();
    serveTiles(app.services.httpClient, () => 'pending');
    await app.press('Descargar');

    await app.press('Cancelar la descarga');
    await app.answerDialog('Descartar');

    expect(await app.findByRole('button', {name: 'Descargar'})).toBeEnabled();
  });

  it('continues when the cancellation is not confirmed', async () => {
    const app = await openDownload();
    serveTiles(app.services.httpClient, () => 'pending');
    await app.press('Descargar');

    await app.press('Cancelar la descarga');
    await app.answerDialog('Conservarla');

    expect(app.getByText('Descargando… 0 %')).toBeOnTheScreen();
  });

  it('completes a failed download on retry', async () => {
    const app = await openDownload();
    serveTiles(app.services.httpClient, () => ({status: 404}));
    await app.press('Descargar');
    serveTiles(app.services.httpClient);

    await app.press('Reintentar');

    expect(await app.findByText('Mapa descargado')).toBeOnTheScreen();
  });

  it('says when its ground is deleted', async () => {
    const app = await openDownload();

    await app.run(() => app.store.dispatch(deleteRecord(GROUND)));

    expect(app.getByText('Este coto ya no existe')).toBeOnTheScreen();
  });
});

describe('the list of areas', () => {
  async function openListAfterDownload() {
    const app = await openDownload();
    await app.press('Descargar');
    await app.press('Listo');
    await app.openScreen(tileAreasScreen);
    return app;
  }

  it('shows the size and date of an area', async () => {
    const app = await openListAfterDownload();

    expect(app.getByText('2,7 MB · 15 de enero')).toBeOnTheScreen();
  });

  it.each([
    ['boundary', {boundary: buildSquare(-4.32, 39.4, 0.1)}],
    ['stands', {stands: [{name: '1', lat: 39.5, lng: -4.31}]}],
  ])(
    'says when the area does not cover the changed %s',
    async (_field, changes) => {
      const app = await openListAfterDownload();

      await app.run(() =>
        app.store.dispatch(saveRecord({...GROUND, ...changes})),
      );

      expect(
        app.getByText('El mapa descargado no cubre todo el coto.'),
      ).toBeOnTheScreen();
    },
  );

  it('lists the ground as not downloaded once its area is deleted', async () => {
    const app = await openListAfterDownload();

    await app.press('Borrar el mapa de Coto El Ejemplo');
    await app.answerDialog('Borrar');

    expect(await app.findByText('Falta descargar')).toBeOnTheScreen();
  });
});
