import type {FakeServices} from '../../dev/fakes/createFakeServices';
import {buildDocument} from '../support/builders';
import {setUpServer} from '../support/server';
import {
  buildImages,
  countFiles,
  getPhotosByTitle,
  openStorage,
  openStorageWithDocument,
} from '../support/storage';
import {
  launchPhone,
  launchPhonePair,
  launchSignedInPhone,
  type Phone,
} from '../sync/support/phone';

const ORIGINAL = {original: ['front']};

/**
 * Kills `act` at its first write, then at its second and so on, each time on a
 * new `arrange`, until it completes. Resolves the distinct results of `inspect`.
 */
async function interruptEachWrite<Fixture extends {services: FakeServices}>(
  arrange: () => Promise<Fixture>,
  act: (fixture: Fixture) => Promise<unknown>,
  inspect: (fixture: Fixture) => Promise<unknown>,
) {
  const results = new Set<string>();
  let isComplete = false;
  for (let writeNumber = 1; !isComplete; writeNumber += 1) {
    const fixture = await arrange();
    const {storageFaults} = fixture.services;
    isComplete = await Promise.race([
      storageFaults.interruptFromWrite(writeNumber).then(() => false),
      act(fixture).then(() => true),
    ]);
    storageFaults.reset();
    results.add(JSON.stringify(await inspect(fixture)));
  }
  return [...results].map(result => JSON.parse(result));
}

async function inspectAfterRestart({services}: {services: FakeServices}) {
  const {storage} = await openStorage(services);
  await storage.removeUnreferencedPhotos();
  return getPhotosByTitle(storage);
}

describe('an interruption leaves the old or the whole new version', () => {
  it('in a save', async () => {
    const photos = buildImages('first', 'second');

    const results = await interruptEachWrite(
      openStorageWithDocument,
      ({storage}) =>
        storage.records.save(buildDocument({title: 'new', photos})),
      inspectAfterRestart,
    );

    expect(results).toEqual([
      ORIGINAL,
      {...ORIGINAL, new: ['first', 'second']},
    ]);
  });

  it('in a photo replacement', async () => {
    const results = await interruptEachWrite(
      openStorageWithDocument,
      ({storage, document}) =>
        storage.records.save({...document, photos: buildImages('new')}),
      inspectAfterRestart,
    );

    expect(results).toEqual([ORIGINAL, {original: ['new']}]);
  });

  it('in a deletion', async () => {
    const results = await interruptEachWrite(
      openStorageWithDocument,
      ({storage, document}) => storage.records.remove(document),
      inspectAfterRestart,
    );

    expect(results).toEqual([ORIGINAL, {}]);
  });

  it('in a wipe', async () => {
    const results = await interruptEachWrite(
      openStorageWithDocument,
      ({storage}) => storage.wipe(),
      async fixture => [
        await inspectAfterRestart(fixture),
        countFiles(fixture.services),
      ],
    );

    expect(results).toEqual([
      [ORIGINAL, 2],
      [{}, 0],
    ]);
  });
});

it('leaves no stray file after an interrupted replacement and a restart', async () => {
  const results = await interruptEachWrite(
    openStorageWithDocument,
    ({storage, document}) =>
      storage.records.save({...document, photos: buildImages('new')}),
    async fixture => {
      await inspectAfterRestart(fixture);
      return countFiles(fixture.services);
    },
  );

  expect(results).toEqual([2]);
});

describe('an interrupted sync', () => {
  const server = setUpServer();

  /** An offline edit with a new photo that loses to another phone's edit. */
  async function arrangeConflict() {
    await server.clearDatabase();
    const {first, second, document} = await launchPhonePair(server);
    second.disconnect();
    await second.editDocument(document, {
      title: 'local',
      photos: buildImages('local photo'),
    });
    await first.editDocument(document, {
      title: 'remote',
      photos: buildImages('remote photo'),
    });
    return second;
  }

  async function inspectOnNewPhone(phone: Phone) {
    phone.kill();
    await phone.launch();
    await phone.completeAccountSteps();
    if (phone.state.accountStep === 'signedOut') {
      await phone.signIn();
    }
    return (await launchSignedInPhone(server)).getPhotosByTitle();
  }

  it('leaves whole records, whose photos are present or pending', async () => {
    const results = await interruptEachWrite(
      arrangeConflict,
      phone => phone.reconnect(),
      phone => {
        phone.kill();
        return inspectAfterRestart(phone);
      },
    );

    expect(results).toEqual([
      {local: ['local photo']},
      {local: ['local photo'], remote: ['photoPending']},
      {local: ['local photo'], remote: ['remote photo']},
    ]);
  });

  it('is completed after a restart, with one conflict copy', async () => {
    const results = await interruptEachWrite(
      arrangeConflict,
      phone => phone.reconnect(),
      inspectOnNewPhone,
    );

    expect(results).toEqual([
      {local: ['local photo'], remote: ['remote photo']},
    ]);
  });

  it('uploads everything when it was the first sign-in', async () => {
    const results = await interruptEachWrite(
      async () => {
        await server.clearDatabase();
        const phone = await launchPhone(server);
        await phone.addDocument({title: 'local', photos: buildImages('scan')});
        return phone;
      },
      phone => phone.signIn(),
      inspectOnNewPhone,
    );

    expect(results).toEqual([{local: ['scan']}]);
  });

  it('uploads everything when it followed a server restore', async () => {
    const results = await interruptEachWrite(
      async () => {
        await server.clearDatabase();
        const phone = await launchSignedInPhone(server);
        const restoreBackup = await server.createBackup();
        await phone.addDocument({title: 'local', photos: buildImages('scan')});
        await restoreBackup();
        return phone;
      },
      phone => phone.sync(),
      inspectOnNewPhone,
    );

    expect(results).toEqual([{local: ['scan']}]);
  });
});
