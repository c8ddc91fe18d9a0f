import {INITIAL_SYNC_STATE} from '../../sync/syncState';
import {expect, test} from './support/fixtures';

const UP_TO_DATE = {
  accountStep: 'ready',
  status: 'upToDate',
  lastSyncedAt: Date.parse('2027-01-10T07:40:00+01:00'),
};

function setSyncState(app, changes) {
  return app.evaluate(
    ({store}, payload) => {
      store.dispatch({type: 'account/setSyncState', payload});
    },
    {...INITIAL_SYNC_STATE, ...changes},
  );
}

test('account setup', async ({openApp, captureScreen}) => {
  const app = await openApp();
  await app.screen.getByRole('button', {name: 'Sin copia'}).click();
  await captureScreen('setup-sign-in');
  for (const [name, changes] of Object.entries({
    'setup-session-expired': {accountStep: 'sessionExpired'},
    'setup-switch': {accountStep: 'confirmAccountSwitch'},
    'setup-checking': {accountStep: 'checkingKey', status: 'syncing'},
    'setup-check-failed': {
      accountStep: 'checkingKey',
      status: 'failed',
      failure: 'unreachable',
    },
    'setup-enter-passphrase': {accountStep: 'enterPassphrase'},
    'setup-restoring': {
      accountStep: 'ready',
      status: 'syncing',
      restore: {stage: 'photos', downloadedCount: 84, photoCount: 212},
    },
    'setup-ready': UP_TO_DATE,
    'setup-create-passphrase': {accountStep: 'createPassphrase'},
  })) {
    await setSyncState(app, changes);
    await captureScreen(name);
  }
  await app.screen.getByRole('button', {name: 'Guardar la frase'}).click();
  await captureScreen('setup-invalid-passphrase');
});

test('account', async ({openApp, captureScreen}) => {
  const app = await openApp();
  await expect(app.screen.getByText('Sin copia')).toBeVisible();
  await setSyncState(app, UP_TO_DATE);
  await app.selectTab('Ajustes');
  await captureScreen('account-settings');
  await app.screen.getByRole('button', {name: /Copia cifrada/}).click();
  await expect(app.screen.getByText('Tu cuenta')).toBeVisible();
  await captureScreen('account');
  await app.screen.getByRole('button', {name: /Cambiar la frase/}).click();
  await expect(app.screen.getByText('Elige una frase nueva')).toBeVisible();
  await captureScreen('account-change-passphrase');
  await app.pressBack();
  await setSyncState(app, {...UP_TO_DATE, status: 'offline', pendingCount: 3});
  await captureScreen('account-offline');
  await setSyncState(app, {
    ...UP_TO_DATE,
    status: 'failed',
    failure: 'serverStorageFull',
    pendingCount: 1,
    lostPhotoCount: 2,
  });
  await captureScreen('account-storage-full');
  await app.screen.getByRole('button', {name: 'Borrar la cuenta'}).click();
  await captureScreen('account-delete');
});
