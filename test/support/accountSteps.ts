import type {RenderedApp} from './renderApp';

const PASSPHRASE = 'el jabalí cruza la traviesa';

/** Key derivation and the real server take longer than a render. */
export const SYNC_WAIT = {timeout: 60_000};

/** Signs in from Home. */
export async function signIn(app: RenderedApp) {
  await app.press('Sin copia');
  await app.press('Iniciar sesión con Apple');
}

export async function createPassphrase(
  app: RenderedApp,
  passphrase = PASSPHRASE,
) {
  await app.findByLabelText('Repite la frase', {}, SYNC_WAIT);
  await app.fillField('Tu frase', passphrase);
  await app.fillField('Repite la frase', passphrase);
  await app.press('Guardar la frase');
}

export async function enterPassphrase(
  app: RenderedApp,
  passphrase = PASSPHRASE,
) {
  await app.findByText('Escribe tu frase de recuperación', {}, SYNC_WAIT);
  await app.fillField('Tu frase', passphrase);
  await app.press('Abrir mi copia');
}

/** Waits for the first sync, and returns to Home. */
export async function finishSetup(app: RenderedApp) {
  await app.findByText('Al día', {}, SYNC_WAIT);
  await app.press('Continuar');
}

export async function createAccount(app: RenderedApp) {
  await signIn(app);
  await createPassphrase(app);
  await finishSetup(app);
}
