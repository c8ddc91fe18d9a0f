import {setImmediate} from 'node:timers/promises';
import {createDeferred, launchStore} from '../test/faults/support/store';
import {
  authorizeInspectionEntry,
  changeAppLock,
  selectIsLocked,
  startAppLock,
} from './lock';
import {selectIsAppLockEnabled} from './settings';

const HOUR_MS = 3_600_000;

/** Opens Inspection's prompt, and then spends an hour in the background. */
async function leaveDuringPrompt() {
  const {dispatch, getState, services} = await launchStore();
  const {appState, biometrics, clock} = services;
  dispatch(startAppLock());
  await dispatch(changeAppLock(true));
  const answer = createDeferred<boolean>();
  biometrics.authenticate = () => answer.promise;
  const authorization = dispatch(authorizeInspectionEntry());
  await setImmediate();
  appState.setStatus('background');
  clock.advance(HOUR_MS);
  return {
    async answerPrompt(isVerified: boolean) {
      answer.resolve(isVerified);
      await authorization;
    },
    returnToApp: () => appState.setStatus('active'),
    getIsLocked: () => selectIsLocked(getState()),
  };
}

describe('after an hour in the background with a prompt open', () => {
  it('is locked if the prompt was cancelled', async () => {
    const {answerPrompt, getIsLocked, returnToApp} = await leaveDuringPrompt();
    await answerPrompt(false);

    returnToApp();

    expect(getIsLocked()).toBe(true);
  });

  it('is unlocked if the prompt succeeds before the app returns', async () => {
    const {answerPrompt, getIsLocked, returnToApp} = await leaveDuringPrompt();
    await answerPrompt(true);

    returnToApp();

    expect(getIsLocked()).toBe(false);
  });

  it('is unlocked if the prompt succeeds after the app returns', async () => {
    const {answerPrompt, getIsLocked, returnToApp} = await leaveDuringPrompt();
    returnToApp();

    await answerPrompt(true);

    expect(getIsLocked()).toBe(false);
  });
});

describe('turning the lock on with a full disk', () => {
  async function enableOnFullDisk() {
    const {dispatch, flushPreferences, getState, services} =
      await launchStore();
    await flushPreferences();
    services.storageFaults.isDiskFull = true;
    const error = await dispatch(changeAppLock(true)).catch(reason => reason);
    return {error, getState};
  }

  it('rejects with storageFull', async () => {
    const {error} = await enableOnFullDisk();

    expect(error.code).toBe('storageFull');
  });

  it('leaves the lock off', async () => {
    const {getState} = await enableOnFullDisk();

    expect(selectIsAppLockEnabled(getState())).toBe(false);
  });
});
