import {buildDocument} from '../../test/support/builders';
import {renderApp} from '../../test/support/renderApp';

async function restartAfter(breakStorage) {
  const app = await renderApp({records: [buildDocument(), buildDocument()]});
  await app.stopApp();
  await breakStorage(app);
  await app.restartApp();
  return app;
}

const removeDeviceKey = ({services}) =>
  services.secureStorage.removeItem('deviceKey');

function disableKeystore({services}) {
  services.storageFaults.isKeystoreUnavailable = true;
}

it('says that nothing was deleted after a keystore error', async () => {
  const app = await restartAfter(disableKeystore);

  expect(app.getByText(/No se ha borrado nada/)).toBeVisible();
});

it('opens every document once the keystore recovers', async () => {
  const app = await restartAfter(disableKeystore);
  app.services.storageFaults.reset();

  await app.press('Reintentar');

  expect(app.getByText('2/6 documentos')).toBeVisible();
});

it('creates no key when the key of existing records is missing', async () => {
  const app = await restartAfter(removeDeviceKey);

  expect(app.getScreenName()).toBe('Recovery');
  expect(await app.services.secureStorage.getItem('deviceKey')).toBeNull();
});

it('keeps the records when the wipe is cancelled', async () => {
  const app = await restartAfter(removeDeviceKey);

  await app.press('Empezar de nuevo');
  await app.answerDialog('Cancelar');

  expect(await app.services.keyValueStorage.getAllKeys()).toContain(
    `document:${app.records[0].id}`,
  );
});

it('returns to Welcome after a confirmed wipe', async () => {
  const app = await restartAfter(removeDeviceKey);

  await app.press('Empezar de nuevo');
  await app.answerDialog('Borrar y empezar');

  expect(app.getScreenName()).toBe('Welcome');
});

it('reports a corrupt record on Home and loads the others', async () => {
  const app = await restartAfter(({services, records}) =>
    services.keyValueStorage.setItem(`document:${records[0].id}`, 'corrupt'),
  );

  expect(app.getByText('Un dato guardado no se puede abrir')).toBeVisible();
  expect(app.getByText('1/6 documentos')).toBeVisible();
});
