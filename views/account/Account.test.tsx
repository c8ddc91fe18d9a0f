import {waitFor} from '@testing-library/react-native';
import {saveRecord} from '../../store/records';
import {
  createAccount,
  createPassphrase,
  enterPassphrase,
  finishSetup,
  signIn,
  SYNC_WAIT,
} from '../../test/support/accountSteps';
import {buildDocument, buildHunt} from '../../test/support/builders';
import {renderApp} from '../../test/support/renderApp';
import {setUpServer} from '../../test/support/server';

const server = setUpServer();

function renderPhone(records = []) {
  return renderApp({
    services: {buildSettings: {apiBaseUrl: server.url}},
    records,
  });
}

async function openAccount() {
  const app = await renderPhone([buildDocument()]);
  await createAccount(app);
  await app.press('Copia al día');
  return app;
}

async function saveHuntOffline(app) {
  await app.run(() => app.services.network.setAirplaneMode(true));
  await app.run(() => app.store.dispatch(saveRecord(buildHunt())));
}

it('shows the time of the last sync', async () => {
  const app = await openAccount();

  expect(app.getByText('Hoy a las 10:00')).toBeVisible();
});

it('shows the pending count while offline', async () => {
  const app = await openAccount();

  await saveHuntOffline(app);

  expect(await app.findByText(/Falta 1 cambio/)).toBeVisible();
});

it('asks to sign in again after a 401', async () => {
  const app = await openAccount();
  await server.query('DELETE FROM sessions');

  await app.press('Sincronizar ahora');

  expect(await app.findByText('Inicia sesión', {}, SYNC_WAIT)).toBeVisible();
});

it('keeps the documents after signing out', async () => {
  const app = await openAccount();

  await app.press('Cerrar sesión');
  await app.answerDialog('Cerrar sesión');

  expect(await app.findByText('1/6 documentos', {}, SYNC_WAIT)).toBeVisible();
});

it('restores on another phone with a changed passphrase', async () => {
  const app = await openAccount();
  await app.press('Cambiar la frase de recuperación');
  await createPassphrase(app, 'una frase completamente nueva');
  await waitFor(
    () =>
      expect(app.services.dialogs.getPending()?.title).toBe('Frase cambiada'),
    SYNC_WAIT,
  );

  const phone = await renderPhone();
  await signIn(phone);
  await enterPassphrase(phone, 'una frase completamente nueva');
  await finishSetup(phone);

  expect(phone.getByText('1/6 documentos')).toBeVisible();
});

describe('deleting data', () => {
  async function chooseDeletion(app, scopeLabel) {
    await app.press('Borrar la cuenta');
    await app.press(scopeLabel);
    return app.answerDialog('Borrar');
  }

  const waitForWelcome = app =>
    app.findByText('Continuar sin cuenta', {}, SYNC_WAIT);

  it('everywhere removes the account', async () => {
    const app = await openAccount();

    await chooseDeletion(app, /Borrar de todas partes/);
    await waitForWelcome(app);

    expect(await server.query('SELECT id FROM users')).toEqual([]);
  });

  it("everywhere removes the phone's documents", async () => {
    const app = await openAccount();

    await chooseDeletion(app, /Borrar de todas partes/);
    await waitForWelcome(app);

    expect(app.store.getState().documents.ids).toEqual([]);
  });

  it.each([
    ['without a connection', saveHuntOffline],
    ['after a 401', () => server.query('DELETE FROM sessions')],
  ])('everywhere wipes nothing %s', async (_, preventDeletion) => {
    const app = await openAccount();
    await preventDeletion(app);

    await chooseDeletion(app, /Borrar de todas partes/);
    await app.findDialog();

    expect(app.store.getState().documents.ids).toHaveLength(1);
  });

  it('everywhere says that the data is still here when it fails', async () => {
    const app = await openAccount();
    await saveHuntOffline(app);

    await chooseDeletion(app, /Borrar de todas partes/);

    expect((await app.findDialog()).message).toMatch(
      /Los datos de este móvil siguen aquí/,
    );
  });

  it("from this phone keeps the server's records", async () => {
    const app = await openAccount();

    await chooseDeletion(app, /Borrar solo de este móvil/);
    await waitForWelcome(app);

    expect(await server.query('SELECT deleted FROM records')).toEqual([
      {deleted: false},
    ]);
  });

  it('from this phone warns of changes that are not synced', async () => {
    const app = await openAccount();
    await saveHuntOffline(app);

    const dialog = await chooseDeletion(app, /Borrar solo de este móvil/);

    expect(dialog.message).toMatch(/Hay 1 cambio que aún no está en tu copia/);
  });
});
