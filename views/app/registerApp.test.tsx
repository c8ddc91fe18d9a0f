import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {buildDocument, buildHunt} from '../../test/support/builders';
import {renderApp} from '../../test/support/renderApp';
import {settingsScreen} from '../settings/screens';

describe('without an account', () => {
  it('makes no network request', async () => {
    const app = await renderApp({skipWelcome: false});

    await app.press('Continuar sin cuenta');

    expect(app.getScreenName()).toBe('Home');
    expect(app.services.httpClient.requests).toEqual([]);
  });

  it('shows Welcome only once', async () => {
    const app = await renderApp({skipWelcome: false});
    await app.press('Continuar sin cuenta');

    await app.restartApp();

    expect(app.getScreenName()).toBe('Home');
  });
});

it('removes the temporary files that a crash left', async () => {
  const app = await renderApp();
  const {temporaryFiles} = app.services.fileSystem;
  await temporaryFiles.write('licence.pdf', Uint8Array.of(1));

  await app.restartApp();

  expect(await temporaryFiles.list('')).toEqual([]);
});

it('opens Inspection when the other records cannot be loaded', async () => {
  const app = await renderApp({records: [buildDocument(), buildHunt()]});
  const {keyValueStorage} = app.services;
  const {getMany} = keyValueStorage;
  keyValueStorage.getMany = keys =>
    keys.some(key => key.startsWith('hunt:'))
      ? Promise.reject(new Error('read failed'))
      : getMany(keys);
  await app.restartApp();

  await app.press(/Inspección/);

  expect(app.getByText('CM-000123')).toBeVisible();
});

describe('a tapped reminder', () => {
  it('opens its document', async () => {
    const app = await renderApp({records: [buildDocument({number: 'EX-42'})]});

    await app.run(() =>
      app.services.notifications.pressNotification(app.records[0].id),
    );

    expect(app.getScreenName()).toBe('DocumentDetail');
    expect(app.getByText('EX-42')).toBeVisible();
  });

  it('opens its document when it launches the app', async () => {
    const services = createFakeServices();
    const document = buildDocument();
    services.notifications.pressNotification(document.id);

    const app = await renderApp({services, records: [document]});

    expect(app.getScreenName()).toBe('DocumentDetail');
  });
});

describe('a screen that throws', () => {
  async function renderFailedSettings() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    settingsScreen.component = () => {
      throw new Error('render failed');
    };
    const app = await renderApp({records: [buildDocument()]});
    await app.pressTab('Ajustes');
    return app;
  }

  afterEach(() => {
    jest.restoreAllMocks();
    settingsScreen.component = null;
  });

  it('says so', async () => {
    const app = await renderFailedSettings();

    expect(app.getByText('Esta pantalla ha fallado')).toBeVisible();
  });

  it('still leads to Inspection', async () => {
    const app = await renderFailedSettings();

    await app.press('Abrir Inspección');

    expect(app.getByText('CM-000123')).toBeVisible();
  });
});
