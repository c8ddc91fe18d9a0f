import {buildHunt} from '../support/builders';
import {setUpServer} from '../support/server';
import {buildImages} from '../support/storage';
import {
  launchPhone,
  launchPhonePair,
  launchSignedInPhone,
} from './support/phone';
import {interceptRequests} from './support/transport';

const server = setUpServer();

describe('request counts', () => {
  it('are zero without an account', async () => {
    const phone = await launchPhone(server);

    await phone.addDocument({photos: buildImages('scan')});
    await phone.engine.updateAccountSettings({reminderHour: 7});
    phone.services.appState.setStatus('active');
    await phone.sync();

    expect(phone.takeRoutes()).toEqual([]);
  });

  it('are one for a sync with no change', async () => {
    const {first} = await launchPhonePair(server);
    first.takeRoutes();

    await first.sync();

    expect(first.takeRoutes()).toEqual(['GET /sync/pull']);
  });

  it('are one for a launch with no change', async () => {
    const {second} = await launchPhonePair(server);
    second.takeRoutes();

    await second.restart();

    expect(second.takeRoutes()).toEqual(['GET /sync/pull']);
  });

  it('are two for one edited record', async () => {
    const {first, document} = await launchPhonePair(server);
    first.takeRoutes();

    await first.editDocument(document, {title: 'edited'});

    expect(first.takeRoutes()).toEqual(['GET /sync/pull', 'POST /sync/push']);
  });

  it('are ten to pull 5,000 small records', async () => {
    const {first, second} = await launchPhonePair(server);
    await first.storage.records.merge(
      Array.from({length: 5000}, () => buildHunt()),
    );
    await first.sync();
    second.takeRoutes();

    await second.sync();

    const {records} = await second.storage.records.load('hunt');
    expect([records.length, second.takeRoutes().length]).toEqual([5000, 10]);
  });

  it("follow the server's page size for large records", async () => {
    const phone = await launchSignedInPhone(server);
    const rules = 'x'.repeat(700_000);
    phone.takeRoutes();

    await phone.storage.records.merge([1, 2, 3].map(() => buildHunt({rules})));
    await phone.waitForSyncEnd();

    expect(phone.takeRoutes()).toEqual([
      'GET /sync/pull',
      'POST /sync/push',
      'POST /sync/push',
    ]);
  });
});

describe('triggers', () => {
  it('include the foreground', async () => {
    const {first, second} = await launchPhonePair(server);
    await first.addDocument({title: 'added'});

    second.services.appState.setStatus('active');
    await second.waitForSyncEnd();

    expect(await second.getTitles()).toEqual(['added', 'original']);
  });

  it('include reconnection', async () => {
    const phone = await launchSignedInPhone(server);
    phone.disconnect();
    await phone.addDocument();

    phone.services.network.setAirplaneMode(false);
    await phone.waitForSyncEnd();

    expect(phone.state).toMatchObject({status: 'upToDate', pendingCount: 0});
  });

  it('end with stop', async () => {
    const phone = await launchSignedInPhone(server);
    await phone.engine.stop();
    phone.takeRoutes();

    await phone.addDocument();
    phone.services.appState.setStatus('active');
    await phone.reconnect();

    expect(phone.takeRoutes()).toEqual([]);
  });
});

describe('a request that never answers', () => {
  async function launchPhoneWithHangingPull() {
    const phone = await launchSignedInPhone(server);
    await new Promise<void>(resolve => {
      interceptRequests(phone, 'GET /sync/pull', ({signal}) => {
        resolve();
        return new Promise((_, reject) =>
          signal!.addEventListener!('abort', reject),
        );
      });
      phone.sync();
    });
    return phone;
  }

  it('does not delay stop', async () => {
    const phone = await launchPhoneWithHangingPull();

    await expect(phone.engine.stop()).resolves.toBeUndefined();
  });

  it('does not delay signOut', async () => {
    const phone = await launchPhoneWithHangingPull();

    expect(await phone.engine.signOut()).toBe('done');
  });

  it('times out after 10 s, or 2 minutes for a transfer', async () => {
    const phone = await launchPhone(server);
    await phone.addDocument({photos: buildImages('scan')});
    const timeouts: Record<string, number | undefined> = {};
    interceptRequests(phone, '', ({url, timeout}, send) => {
      timeouts[url!.split('/')[1]] = timeout;
      return send();
    });

    await phone.signIn();

    expect(timeouts).toMatchObject({
      auth: 10_000,
      keys: 10_000,
      sync: 120_000,
      files: 120_000,
    });
  });
});

describe('the state', () => {
  it('counts pending records while offline, and keeps the last sync time', async () => {
    const phone = await launchSignedInPhone(server);
    phone.disconnect();
    await phone.addDocument();
    phone.services.clock.advance(1000);

    await phone.restart();

    expect(phone.state).toMatchObject({
      status: 'offline',
      pendingCount: 1,
      lastSyncedAt: Date.parse('2027-01-15T09:00:00Z'),
    });
  });

  it('is failed, not off, while the session cannot be read', async () => {
    const phone = await launchSignedInPhone(server);
    phone.services.storageFaults.isKeystoreUnavailable = true;

    phone.engine.start();
    await phone.sync();

    expect(phone.state.status).toBe('failed');
  });

  it('is no longer up to date when a save resolves', async () => {
    const phone = await launchSignedInPhone(server);

    await phone.storage.records.save(buildHunt());

    expect(phone.state.status).toBe('syncing');
  });

  it('leaves no file after a wipe during a download', async () => {
    const {first, second} = await launchPhonePair(server);
    await first.addDocument({photos: buildImages('scan')});
    let wipe: Promise<void> | undefined;
    interceptRequests(second, 'GET /files', async (_config, send) => {
      const response = await send();
      wipe = second.engine.stop().then(second.storage.wipe);
      return response;
    });

    await second.sync();
    await wipe;

    expect(second.services.fileSystem.files.dump()).toEqual({});
  });

  it('is signed out after a wipe and a new start', async () => {
    const {first} = await launchPhonePair(server);
    await first.engine.stop();
    await first.storage.wipe();
    await first.storage.open();

    first.engine.start();
    await first.sync();

    expect(first.state).toMatchObject({
      accountStep: 'signedOut',
      lastSyncedAt: null,
    });
  });
});
