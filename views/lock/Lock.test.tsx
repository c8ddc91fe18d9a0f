import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {buildDocument} from '../../test/support/builders';
import {leaveAppFor} from '../../test/support/lifecycle';
import {renderApp} from '../../test/support/renderApp';

function launchWithLock(biometrics = {}) {
  const services = createFakeServices();
  Object.assign(services.biometrics, biometrics);
  return renderApp({
    services,
    records: [buildDocument()],
    settings: {isAppLockEnabled: true},
  });
}

describe('at launch', () => {
  it('opens after one successful check', async () => {
    const app = await launchWithLock();

    expect(app.services.biometrics.prompts).toEqual(['Desbloquea Morral']);
    expect(app.getScreenName()).toBe('Home');
  });

  it('stays locked after a failed check, also on Back', async () => {
    const app = await launchWithLock({outcome: 'failure'});

    await app.pressBack();

    expect(app.getScreenName()).toBe('Lock');
  });

  it('opens on a second attempt', async () => {
    const app = await launchWithLock({outcome: 'failure'});
    app.services.biometrics.outcome = 'success';

    await app.press('Desbloquear');

    expect(app.getScreenName()).toBe('Home');
  });

  it('opens when the phone no longer has a passcode', async () => {
    const app = await launchWithLock({availability: 'noPasscode'});

    expect(app.getScreenName()).toBe('Home');
  });
});

describe('after the background', () => {
  it.each([
    [59_000, 'Home'],
    [60_000, 'Lock'],
    [-3_600_000, 'Lock'],
  ])('for %d ms, shows %s', async (durationMs, expectedScreen) => {
    const app = await launchWithLock();
    app.services.biometrics.outcome = 'failure';

    await leaveAppFor(app, durationMs);

    expect(app.getScreenName()).toBe(expectedScreen);
  });

  it('hides the screens before it is known whether the app will lock', async () => {
    const app = await launchWithLock();

    await app.run(() => app.services.appState.setStatus('background'));

    expect(
      app.getByText('Inspección', {includeHiddenElements: true}),
    ).not.toBeVisible();
  });

  it('does not lock again when a slow passcode prompt backgrounded the app', async () => {
    const app = await launchWithLock({outcome: 'failure'});
    const {appState, biometrics, clock} = app.services;
    biometrics.authenticate = jest.fn(async () => {
      appState.setStatus('background');
      clock.advance(120_000);
      return true;
    });

    await app.press('Desbloquear');
    await app.run(() => appState.setStatus('active'));

    expect(biometrics.authenticate).toHaveBeenCalledTimes(1);
    expect(app.getScreenName()).toBe('Home');
  });
});

describe('Inspection', () => {
  async function openInspectionThenFailChecks() {
    const app = await launchWithLock();
    await app.press(/Inspección/);
    app.services.biometrics.outcome = 'failure';
    return app;
  }

  it('needs no second prompt right after unlocking', async () => {
    const app = await launchWithLock();

    await app.press(/Inspección/);

    expect(app.services.biometrics.prompts).toHaveLength(1);
    expect(app.getScreenName()).toBe('Inspection');
  });

  it('needs a check later on', async () => {
    const app = await launchWithLock();
    app.services.clock.advance(30_000);
    app.services.biometrics.outcome = 'failure';

    await app.press(/Inspección/);

    expect(app.getScreenName()).toBe('Home');
  });

  it.each([
    ['the close button', app => app.press('Cerrar la inspección')],
    ['Back', app => app.pressBack()],
    [
      'a tapped reminder',
      app =>
        app.run(() =>
          app.services.notifications.pressNotification(app.records[0].id),
        ),
    ],
  ])('cannot be left through %s without a check', async (_name, leave) => {
    const app = await openInspectionThenFailChecks();

    await leave(app);

    expect(app.getScreenName()).toBe('Inspection');
  });
});

describe('in Settings', () => {
  async function toggleLock(app) {
    await app.pressTab('Ajustes');
    await app.press('Bloquear la app');
    return app.getByRole('switch', {name: 'Bloquear la app'});
  }

  it('turns on after a successful check', async () => {
    expect(await toggleLock(await renderApp())).toBeChecked();
  });

  it('stays on after a failed check', async () => {
    const app = await launchWithLock();
    app.services.biometrics.outcome = 'failure';

    expect(await toggleLock(app)).toBeChecked();
  });

  it.each([
    ['noPasscode', /código de desbloqueo/],
    ['unsupported', /Android 11/],
  ])(
    'explains why it cannot turn on with %s',
    async (availability, expectedMessage) => {
      const app = await renderApp();
      app.services.biometrics.availability = availability;

      await toggleLock(app);

      expect((await app.findDialog()).message).toMatch(expectedMessage);
    },
  );
});
