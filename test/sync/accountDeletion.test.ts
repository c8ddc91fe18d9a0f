import {setUpServer} from '../support/server';
import {launchPhonePair, launchSignedInPhone} from './support/phone';
import {
  interceptRequests,
  loseRequest,
  loseResponse,
  respondWith,
} from './support/transport';

const server = setUpServer();

it('removes the user from the server', async () => {
  const {first} = await launchPhonePair(server);

  await first.engine.deleteAccount();

  expect(await server.query('SELECT FROM users')).toEqual([]);
});

it.each([
  ['unreachable', 'no response', loseRequest],
  ['failed', 'a 204', respondWith(204)],
  ['failed', "a proxy's 200", respondWith(200)],
  ['failed', 'a 503', respondWith(503, 'database_unavailable')],
  ['sessionExpired', 'a 401', respondWith(401, 'session_invalid')],
])('resolves %s after %s', async (expectedOutcome, _, interceptor) => {
  const phone = await launchSignedInPhone(server);
  interceptRequests(phone, 'DELETE /account', interceptor);

  expect(await phone.engine.deleteAccount()).toBe(expectedOutcome);
});

it('is done when a proxy labels the empty 200 as HTML', async () => {
  const phone = await launchSignedInPhone(server);
  interceptRequests(phone, 'DELETE /account', async (_config, send) => ({
    ...(await send()),
    headers: {'content-type': 'text/html'},
  }));

  expect(await phone.engine.deleteAccount()).toBe('done');
});

it('stays signed in when the request is lost', async () => {
  const phone = await launchSignedInPhone(server);
  interceptRequests(phone, 'DELETE /account', loseRequest);

  await phone.engine.deleteAccount();

  expect(phone.state.accountStep).toBe('ready');
});

it('is done after a 200, even if the keystore then fails', async () => {
  const phone = await launchSignedInPhone(server);
  phone.services.storageFaults.isKeystoreUnavailable = true;

  expect(await phone.engine.deleteAccount()).toBe('done');
});

describe('with a lost response', () => {
  async function deleteWithLostResponse() {
    const {first} = await launchPhonePair(server);
    interceptRequests(first, 'DELETE /account', loseResponse, 1);
    await first.engine.deleteAccount();
    await first.waitForSyncEnd();
    return first;
  }

  it('asks to sign in, and no longer claims to be up to date', async () => {
    const phone = await deleteWithLostResponse();

    expect(phone.state.accountStep).toBe('sessionExpired');
  });

  it('uploads nothing to the next account unasked', async () => {
    const phone = await deleteWithLostResponse();

    await phone.beginSignIn();

    expect(phone.state.accountStep).toBe('confirmAccountSwitch');
  });
});

describe("the account's other phone", () => {
  async function syncAfterDeletion() {
    const {first, second} = await launchPhonePair(server);
    await first.engine.deleteAccount();
    await second.sync();
    return second;
  }

  it('keeps its data', async () => {
    const phone = await syncAfterDeletion();

    expect(await phone.getTitles()).toEqual(['original']);
  });

  it('is asked to sign in', async () => {
    const phone = await syncAfterDeletion();

    expect(phone.state.accountStep).toBe('sessionExpired');
  });
});
