import {fromBase64} from '@exodus/bytes/base64.js';
import {toHex} from '@exodus/bytes/hex.js';
import {buildHunt} from '../support/builders';
import {setUpServer} from '../support/server';
import {buildImages} from '../support/storage';
import {
  launchPhone,
  launchPhonePair,
  launchSignedInPhone,
  PASSPHRASE,
} from './support/phone';
import {
  interceptRequests,
  loseRequest,
  loseResponse,
  respondWith,
} from './support/transport';

const OTHER_PASSPHRASE = 'otra frase de ejemplo';
const server = setUpServer();

async function launchPhoneAtPassphraseStep(options?: {useArgon2: boolean}) {
  const phone = await launchPhone(server, options);
  await phone.beginSignIn();
  return phone;
}

describe('createPassphrase', () => {
  it('is the step after the first sign-in', async () => {
    const phone = await launchPhoneAtPassphraseStep();

    expect(phone.state).toMatchObject({
      accountStep: 'createPassphrase',
      status: 'actionRequired',
    });
  });

  it('refuses nine characters padded with spaces', async () => {
    const phone = await launchPhoneAtPassphraseStep();

    expect(await phone.engine.createPassphrase(' 123456789 ')).toBe('tooShort');
  });

  it("asks the loser of a race for the winner's passphrase", async () => {
    const winner = await launchPhoneAtPassphraseStep();
    const loser = await launchPhoneAtPassphraseStep();
    await winner.engine.createPassphrase(PASSPHRASE);

    await loser.engine.createPassphrase(OTHER_PASSPHRASE);

    expect(loser.state.accountStep).toBe('enterPassphrase');
  });

  it('resolves keyExists for the loser of a race', async () => {
    const loser = await launchPhoneAtPassphraseStep();
    await launchSignedInPhone(server);

    const outcome = await loser.engine.createPassphrase(OTHER_PASSPHRASE);

    expect(outcome).toBe('keyExists');
  });

  it('succeeds when repeated after a lost response', async () => {
    const phone = await launchPhoneAtPassphraseStep();
    interceptRequests(phone, 'PUT /keys', loseResponse, 1);
    await phone.engine.createPassphrase(PASSPHRASE);

    expect(await phone.engine.createPassphrase(PASSPHRASE)).toBe('done');
  });
});

describe('a failed GET /keys', () => {
  it.each([
    ['no response', loseRequest],
    ['a 500', respondWith(500, 'internal_error')],
    ["a proxy's 404", respondWith(404)],
    ["a proxy's 200", respondWith(200)],
  ])('with %s never means a new account', async (_, interceptor) => {
    await launchSignedInPhone(server);
    const phone = await launchPhone(server);
    interceptRequests(phone, 'GET /keys', interceptor);

    await phone.beginSignIn();
    await phone.waitForSyncEnd();

    expect(phone.state).toMatchObject({
      accountStep: 'checkingKey',
      status: 'failed',
    });
  });

  it('is repeated by the next sync', async () => {
    await launchSignedInPhone(server);
    const phone = await launchPhone(server);
    interceptRequests(phone, 'GET /keys', loseRequest, 1);
    await phone.beginSignIn();

    await phone.sync();

    expect(phone.state.accountStep).toBe('enterPassphrase');
  });
});

describe('enterPassphrase', () => {
  it('unwraps with Argon2id whatever the spacing and accent composition', async () => {
    const first = await launchPhoneAtPassphraseStep({useArgon2: true});
    await first.engine.createPassphrase('monter\u00eda de ejemplo');
    const second = await launchPhoneAtPassphraseStep({useArgon2: true});

    const outcome = await second.engine.enterPassphrase(
      ' monteri\u0301a de ejemplo ',
    );

    expect(outcome).toBe('done');
  });

  it('reports a wrong passphrase', async () => {
    await launchSignedInPhone(server);
    const phone = await launchPhoneAtPassphraseStep();

    const outcome = await phone.engine.enterPassphrase(OTHER_PASSPHRASE);

    expect(outcome).toBe('wrongPassphrase');
  });

  it.each([
    ['memoryKib', 4 * 1024 * 1024],
    ['passes', 1000],
    ['parallelism', 1000],
  ])('derives no key when the server asks for %s %i', async (name, value) => {
    await launchSignedInPhone(server);
    await server.query('UPDATE account_keys SET kdf = kdf || $1', [
      {[name]: value},
    ]);
    const phone = await launchPhoneAtPassphraseStep();
    const deriveKey = jest.spyOn(phone.services.crypto, 'deriveKey');

    await phone.engine.enterPassphrase(PASSPHRASE);

    expect(deriveKey).not.toHaveBeenCalled();
  });

  it('leads to sign-in when the session ended meanwhile', async () => {
    await launchSignedInPhone(server);
    const phone = await launchPhoneAtPassphraseStep();
    await server.query('DELETE FROM sessions');

    await phone.engine.enterPassphrase(PASSPHRASE);

    expect(phone.state.accountStep).toBe('sessionExpired');
  });

  it('is asked again after a restart', async () => {
    await launchSignedInPhone(server);
    const phone = await launchPhoneAtPassphraseStep();

    await phone.restart();

    expect(phone.state.accountStep).toBe('enterPassphrase');
  });

  it('is asked when a push meets another key', async () => {
    const {first} = await launchPhonePair(server);
    await server.query('UPDATE account_keys SET key_id = gen_random_uuid()');

    await first.addDocument();

    expect(first.state.accountStep).toBe('enterPassphrase');
  });
});

describe('changePassphrase', () => {
  it.each([
    ['new', OTHER_PASSPHRASE, 'done'],
    ['old', PASSPHRASE, 'wrongPassphrase'],
  ])('decides what the %s one does', async (_, passphrase, expectedOutcome) => {
    const first = await launchSignedInPhone(server);
    await first.engine.changePassphrase(OTHER_PASSPHRASE);
    const second = await launchPhoneAtPassphraseStep();

    expect(await second.engine.enterPassphrase(passphrase)).toBe(
      expectedOutcome,
    );
  });

  it('leaves other phones syncing', async () => {
    const {first, second} = await launchPhonePair(server);
    await first.engine.changePassphrase(OTHER_PASSPHRASE);

    await second.addDocument();

    expect(second.state.status).toBe('upToDate');
  });
});

describe('resetServerCopy', () => {
  it("replaces the server's copy with this phone's data", async () => {
    await launchPhonePair(server);
    const phone = await launchPhoneAtPassphraseStep();
    await phone.addDocument({title: 'local', photos: buildImages('scan')});

    await phone.engine.resetServerCopy();
    await phone.completeAccountSteps();

    const newPhone = await launchSignedInPhone(server);
    expect(await newPhone.getPhotosByTitle()).toEqual({local: ['scan']});
  });
});

describe('the database', () => {
  it('holds the wrapped key with the stated Argon2id cost', async () => {
    await launchSignedInPhone(server);

    const [{kdf}] = await server.query('SELECT kdf FROM account_keys');

    expect(kdf).toMatchObject({memoryKib: 131072, passes: 4, parallelism: 1});
  });

  it('holds no field, JPEG header or key', async () => {
    const {first, document} = await launchPhonePair(server);
    await first.storage.records.save(buildHunt({meetingLat: 39.412345}));
    await first.sync();
    const keys = [
      document.photos[0].key,
      (await first.storage.account.accountKey.read())!.key,
      first.services.secureStorage.entries.get('deviceKey')!,
    ];
    const secrets = [
      ...keys.flatMap(key => [key, toHex(fromBase64(key))]),
      ...[document.holderName, document.number, '39.412345', 'recordKind'],
      'ffd8ffe0',
    ];

    const decodedRecords = await server.query(
      "SELECT encode(decode(ciphertext, 'base64'), 'escape') AS text FROM records",
    );
    const dump = (await server.dumpDatabase()) + JSON.stringify(decodedRecords);

    expect(secrets.filter(secret => dump.includes(secret))).toEqual([]);
  });
});
