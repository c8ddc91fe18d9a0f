import {setUpServer} from '../support/server';
import {buildImages} from '../support/storage';
import {
  launchPhone,
  launchPhonePair,
  launchSignedInPhone,
} from './support/phone';
import {interceptRequests, loseRequest, respondWith} from './support/transport';

const server = setUpServer();

describe('signIn', () => {
  it.each([
    ['cancel', 'cancelled'],
    ['failure', 'failed'],
  ] as const)("maps Apple's %s to %s", async (outcome, expectedOutcome) => {
    const phone = await launchPhone(server);
    phone.services.appleSignIn.outcome = outcome;

    expect(await phone.beginSignIn()).toBe(expectedOutcome);
  });

  it('reports that the phone is offline', async () => {
    const phone = await launchPhone(server);
    phone.disconnect();

    expect(await phone.beginSignIn()).toBe('offline');
  });

  it.each([
    ['no response', loseRequest],
    ['a refused token', respondWith(401, 'identity_token_invalid')],
  ])('stays signed out after %s', async (_, interceptor) => {
    const phone = await launchPhone(server);
    interceptRequests(phone, 'POST /auth/apple', interceptor);

    await phone.beginSignIn();

    expect(phone.state.accountStep).toBe('signedOut');
  });

  it('merges data made without an account into the account', async () => {
    const {first} = await launchPhonePair(server);
    const phone = await launchPhone(server);
    await phone.addDocument({title: 'local', photos: buildImages('scan')});

    await phone.signIn();
    await first.sync();

    expect(await first.getPhotosByTitle()).toEqual({
      local: ['scan'],
      original: ['original photo'],
    });
  });
});

describe('a 401', () => {
  async function editWithExpiredSession() {
    const pair = await launchPhonePair(server);
    await server.query('DELETE FROM sessions');
    await pair.first.addDocument({title: 'added'});
    return pair;
  }

  it('asks to sign in again, also after a restart offline', async () => {
    const {first} = await editWithExpiredSession();
    first.disconnect();

    await first.restart();

    expect(first.state).toMatchObject({
      accountStep: 'sessionExpired',
      status: 'actionRequired',
      pendingCount: 1,
    });
  });

  it('loses no queued record, and needs no passphrase afterwards', async () => {
    const {first} = await editWithExpiredSession();

    await first.beginSignIn();
    await first.waitForSyncEnd();

    const newPhone = await launchSignedInPhone(server);
    expect(await newPhone.getTitles()).toEqual(['added', 'original']);
  });
});

describe('switching accounts', () => {
  async function beginSwitch() {
    await launchSignedInPhone(server, 'second-account');
    const {first: phone, document} = await launchPhonePair(server);
    await phone.engine.signOut();
    await phone.editDocument(document, {title: 'edited'});
    await phone.beginSignIn('second-account');
    return phone;
  }

  it('asks again after a restart', async () => {
    const phone = await beginSwitch();

    await phone.restart();

    expect(phone.state.accountStep).toBe('confirmAccountSwitch');
  });

  it('makes no request before the user confirms', async () => {
    const phone = await beginSwitch();
    phone.takeRoutes();

    await phone.restart();

    expect(phone.takeRoutes()).toEqual([]);
  });

  it('signs out when the user declines', async () => {
    const phone = await beginSwitch();

    await phone.engine.signOut();

    expect(phone.state.accountStep).toBe('signedOut');
  });

  describe('from A to B to A', () => {
    beforeEach(async () => {
      const phone = await beginSwitch();
      await phone.engine.signOut();
      await phone.signIn();
    });

    it('loses nothing', async () => {
      const phoneOfA = await launchSignedInPhone(server);

      expect(await phoneOfA.getPhotosByTitle()).toEqual({
        edited: ['original photo'],
      });
    });

    it('uploads nothing to B', async () => {
      const phoneOfB = await launchSignedInPhone(server, 'second-account');

      expect(await phoneOfB.getTitles()).toEqual([]);
    });
  });

  it('uploads records and photos once the user confirms', async () => {
    const phone = await beginSwitch();

    await phone.completeAccountSteps();

    const phoneOfB = await launchSignedInPhone(server, 'second-account');
    expect(await phoneOfB.getPhotosByTitle()).toEqual({
      edited: ['original photo'],
    });
  });
});

describe('signOut', () => {
  it('works offline', async () => {
    const phone = await launchSignedInPhone(server);
    phone.disconnect();

    await phone.engine.signOut();

    expect(phone.state.accountStep).toBe('signedOut');
  });

  it("keeps the phone's data", async () => {
    const {first} = await launchPhonePair(server);

    await first.engine.signOut();

    expect(await first.getPhotosByTitle()).toEqual({
      original: ['original photo'],
    });
  });

  it('ends the session on the server', async () => {
    const phone = await launchSignedInPhone(server);

    await phone.engine.signOut();

    expect(await server.query('SELECT FROM sessions')).toEqual([]);
  });
});

describe('account settings', () => {
  async function signInWithHour(reminderHour: number) {
    const phone = await launchPhone(server);
    const listener = jest.fn();
    phone.engine.addReminderHourListener(listener);
    await phone.engine.updateAccountSettings({reminderHour});
    await phone.signIn();
    return {phone, listener};
  }

  it("keeps the phone's hour in a new account", async () => {
    const {listener} = await signInWithHour(7);

    expect(listener).not.toHaveBeenCalled();
  });

  it("gives a new phone the account's hour once", async () => {
    await signInWithHour(7);

    const {listener} = await signInWithHour(9);

    expect(listener.mock.calls).toEqual([[7]]);
  });

  it("gives the account's hour to a phone that signs in before start", async () => {
    await signInWithHour(7);
    const phone = await launchPhone(server);
    await phone.engine.stop();
    await phone.beginSignIn();
    const listener = jest.fn();
    phone.engine.addReminderHourListener(listener);

    phone.engine.start();
    await phone.sync();

    expect(listener.mock.calls).toEqual([[7]]);
  });

  it('sends a failed update again after a restart', async () => {
    const phone = await launchSignedInPhone(server);
    interceptRequests(phone, 'PATCH /account', loseRequest, 1);
    await phone.engine.updateAccountSettings({plan: 'trial', appLock: true});
    await phone.waitForSyncEnd();

    await phone.restart();

    expect(await server.query('SELECT plan, app_lock FROM users')).toEqual([
      {plan: 'trial', app_lock: true},
    ]);
  });

  it('does not send an unchanged value', async () => {
    const {phone} = await signInWithHour(7);
    phone.takeRoutes();

    await phone.engine.updateAccountSettings({reminderHour: 7});
    await phone.sync();

    expect(phone.takeRoutes()).toEqual(['GET /sync/pull']);
  });
});
