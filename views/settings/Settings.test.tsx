import {
  buildDocument,
  buildHunt,
  buildJpegImage,
} from '../../test/support/builders';
import {renderApp} from '../../test/support/renderApp';

async function openSettings(records = []) {
  const app = await renderApp({records});
  await app.pressTab('Ajustes');
  return app;
}

it('reschedules the reminders at the chosen hour', async () => {
  const app = await openSettings([buildDocument()]);

  await app.press(/Hora de los avisos/);
  await app.press('7:00');

  const reminders = app.services.notifications.getScheduled();
  expect(reminders.map(({fireAt}) => new Date(fireAt).getHours())).toEqual([
    7, 7, 7,
  ]);
});

it('keeps the chosen theme after a restart', async () => {
  const app = await openSettings();
  await app.press(/Tema/);
  await app.press('Oscuro');

  await app.restartApp();
  await app.pressTab('Ajustes');

  expect(app.getByText('Oscuro')).toBeVisible();
});

it("names the build's operator in the privacy policy", async () => {
  const app = await renderApp({
    services: {buildSettings: {operatorName: 'Operador de Prueba, S.L.'}},
  });
  await app.pressTab('Ajustes');

  await app.press('Política de privacidad');

  expect(app.getByText(/^Operador de Prueba, S\.L\./)).toBeVisible();
});

describe('deleting all data without an account', () => {
  async function deleteAllData() {
    const app = await openSettings([
      buildDocument({photos: [buildJpegImage()]}),
      buildHunt(),
    ]);
    const {fileSystem, secureStorage} = app.services;
    await fileSystem.files.write('tiles/area/1/2/3', Uint8Array.of(1));
    await fileSystem.temporaryFiles.write('export.zip', Uint8Array.of(1));
    const previousKey = await secureStorage.getItem('deviceKey');
    await app.press('Borrar todos los datos');
    await app.press('Borrar todos los datos');
    await app.answerDialog('Borrar');
    return {app, previousKey, ...app.services};
  }

  it('leaves no record or tombstone', async () => {
    const {keyValueStorage} = await deleteAllData();

    const keys = await keyValueStorage.getAllKeys();
    expect(keys.filter(key => /^(document|hunt):/.test(key))).toEqual([]);
  });

  it('leaves no photo, tile or temporary file', async () => {
    const {fileSystem} = await deleteAllData();

    expect(await fileSystem.files.list('')).toEqual([]);
    expect(await fileSystem.temporaryFiles.list('')).toEqual([]);
  });

  it('removes the key', async () => {
    const {secureStorage, previousKey} = await deleteAllData();

    expect(await secureStorage.getItem('deviceKey')).not.toBe(previousKey);
  });

  it('cancels the reminders', async () => {
    const {notifications} = await deleteAllData();

    expect(notifications.getScheduled()).toEqual([]);
  });

  it('starts again from Welcome with an empty store', async () => {
    const {app} = await deleteAllData();

    await app.press('Continuar sin cuenta');

    expect(app.getByText('0/6 documentos')).toBeVisible();
    expect(app.store.getState().hunts.ids).toEqual([]);
  });
});
