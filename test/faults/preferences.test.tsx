import {setTimeout} from 'node:timers/promises';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {wipeLocalData} from '../../store/launch';
import {selectIsLocked} from '../../store/lock';
import {selectPlan} from '../../store/plan';
import {selectReminderHour, setReminderHour} from '../../store/settings';
import {lockScreen} from '../../views/lock/screens';
import {renderApp} from '../support/renderApp';

/** redux-persist writes one key per timer tick. */
const PREFERENCE_WRITE_MS = 100;

describe('with the app lock on', () => {
  function launchWithFailingReads(failureCount: number) {
    const services = createFakeServices();
    services.biometrics.outcome = 'failure';
    const {getItem} = services.keyValueStorage;
    let readCount = 0;
    services.keyValueStorage.getItem = key =>
      key === 'persist:settings' && ++readCount <= failureCount
        ? Promise.reject(new Error('Injected read failure'))
        : getItem(key);
    return renderApp({services, settings: {isAppLockEnabled: true}});
  }

  it('is locked when the first read of the preferences fails', async () => {
    const app = await launchWithFailingReads(1);

    expect(selectIsLocked(app.store.getState())).toBe(true);
  });

  it('shows no document while the preferences are unreadable', async () => {
    const app = await launchWithFailingReads(Infinity);

    expect(app.getByText('No podemos abrir tus datos')).toBeVisible();
  });

  it('is locked after a retry reads the preferences', async () => {
    const app = await launchWithFailingReads(2);
    await setTimeout(PREFERENCE_WRITE_MS);

    await app.press('Reintentar');

    expect(app.getScreenName()).toBe(lockScreen.name);
  });
});

it('stores a preference that met a full disk once there is space', async () => {
  const app = await renderApp();
  const {appState, storageFaults} = app.services;
  storageFaults.isDiskFull = true;
  app.store.dispatch(setReminderHour(20));
  await setTimeout(PREFERENCE_WRITE_MS);
  storageFaults.reset();

  await app.run(() => appState.setStatus('background'));
  await app.restartApp();

  expect(selectReminderHour(app.store.getState())).toBe(20);
});

it('keeps the cached plan across a wipe while the store is unreachable', async () => {
  const services = createFakeServices();
  services.billing.activatePlan();
  const app = await renderApp({services});
  await setTimeout(PREFERENCE_WRITE_MS);
  services.billing.setState({outcome: 'unavailable'});

  await app.run(() => app.store.dispatch(wipeLocalData()));
  await app.restartApp();

  expect(selectPlan(app.store.getState())).toBe('plus');
});
