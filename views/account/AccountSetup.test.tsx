import {
  createAccount,
  createPassphrase,
  enterPassphrase,
  finishSetup,
  signIn,
  SYNC_WAIT,
} from '../../test/support/accountSteps';
import {buildDocument} from '../../test/support/builders';
import {renderApp} from '../../test/support/renderApp';
import {setUpServer} from '../../test/support/server';

const server = setUpServer();

function renderPhone(options = {}) {
  return renderApp({
    services: {buildSettings: {apiBaseUrl: server.url}},
    ...options,
  });
}

describe('signing in from Welcome', () => {
  it.each([
    [
      'cancelled',
      ({appleSignIn}) => (appleSignIn.outcome = 'cancel'),
      /No has terminado/,
    ],
    [
      'failed',
      ({appleSignIn}) => (appleSignIn.outcome = 'failure'),
      /Algo ha fallado/,
    ],
    [
      'offline',
      ({network}) => network.setAirplaneMode(true),
      /No hay cobertura/,
    ],
  ])('says when it is %s', async (_name, arrange, expectedMessage) => {
    const app = await renderPhone({skipWelcome: false});
    arrange(app.services);

    await app.press('Iniciar sesión con Apple');

    expect(await app.findByText(expectedMessage)).toBeVisible();
  });

  it('leads to Home, which says that a step is missing, when the passphrase is postponed', async () => {
    const app = await renderPhone({skipWelcome: false});
    await app.press('Iniciar sesión con Apple');
    await app.findByLabelText('Tu frase', {}, SYNC_WAIT);

    await app.press('Cerrar');

    expect(await app.findByText('Falta un paso')).toBeVisible();
  });
});

describe('creating the passphrase', () => {
  it.each([
    ['corta    ', 'corta    ', 'Escribe al menos 10 caracteres.'],
    ['una frase larga', 'otra frase larga', 'Las dos frases no coinciden.'],
  ])(
    'refuses "%s" with "%s"',
    async (passphrase, confirmation, expectedError) => {
      const app = await renderPhone();
      await signIn(app);
      await app.findByLabelText('Tu frase', {}, SYNC_WAIT);
      await app.fillField('Tu frase', passphrase);
      await app.fillField('Repite la frase', confirmation);

      await app.press('Guardar la frase');

      expect(app.getByText(expectedError)).toBeVisible();
    },
  );
});

describe('on a second phone', () => {
  async function signInOnSecondPhone(options = {}) {
    await createAccount(
      await renderPhone({
        records: [buildDocument()],
        settings: {reminderHour: 20},
      }),
    );
    const phone = await renderPhone(options);
    await signIn(phone);
    return phone;
  }

  it('says when the passphrase is wrong', async () => {
    const phone = await signInOnSecondPhone();

    await enterPassphrase(phone, 'una frase equivocada');

    expect(
      await phone.findByText(/Esa no es la frase/, {}, SYNC_WAIT),
    ).toBeVisible();
  });

  it('merges the documents made without an account', async () => {
    const phone = await signInOnSecondPhone({records: [buildDocument()]});

    await enterPassphrase(phone);
    await finishSetup(phone);

    expect(phone.getByText('2/6 documentos')).toBeVisible();
  });

  it("takes the account's reminder hour", async () => {
    const phone = await signInOnSecondPhone();

    await enterPassphrase(phone);
    await finishSetup(phone);

    expect(phone.store.getState().settings.reminderHour).toBe(20);
  });

  it("replaces the server's copy with this phone's when the passphrase is forgotten", async () => {
    const phone = await signInOnSecondPhone({records: [buildDocument()]});
    await phone.findByText('He olvidado la frase', {}, SYNC_WAIT);

    await phone.press('He olvidado la frase');
    await phone.answerDialog('Borrar la copia');
    await createPassphrase(phone, 'una frase completamente nueva');
    await finishSetup(phone);

    expect(await server.query('SELECT id FROM records')).toEqual([
      {id: phone.records[0].id},
    ]);
  });
});

it('uploads nothing to another account when the switch is declined', async () => {
  const app = await renderPhone({records: [buildDocument()]});
  await createAccount(app);
  await app.press('Copia al día');
  await app.press('Cerrar sesión');
  await app.answerDialog('Cerrar sesión');
  await app.findByText('Sin copia', {}, SYNC_WAIT);
  app.services.appleSignIn.subject = 'another-hunter';
  await signIn(app);
  await app.findByText('Estos datos son de otra cuenta', {}, SYNC_WAIT);

  await app.press('No, cerrar sesión');

  expect(
    await app.findByText('Iniciar sesión con Apple', {}, SYNC_WAIT),
  ).toBeVisible();
  expect(await server.query('SELECT id FROM records')).toHaveLength(1);
});
