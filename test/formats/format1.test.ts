import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {
  decryptRecord,
  type EncryptedRecord,
  getVersionPhotos,
  type RecordVersion,
} from '../../persistence/recordCodec';
import {selectSettings} from '../../store/settings';
import {unwrapAccountKey} from '../../sync/passphrase';
import {renderApp} from '../support/renderApp';
import {importZip, openPhone, readContent} from './support/archive';

// The fixtures stand for what users have stored. Never regenerate them: a new
// format version gets a directory of its own.

const DELETED_DOCUMENT_ID = '00000000-0000-4000-8000-000000000005';

function readFixture(name: string) {
  return readFileSync(join(__dirname, '../fixtures/format-1', name));
}

function readJsonFixture(name: string) {
  return JSON.parse(readFixture(name).toString());
}

function decodeBase64(text: string) {
  return new Uint8Array(Buffer.from(text, 'base64'));
}

function restoreLocalStorage() {
  const {keystore, keyValue, files} = readJsonFixture('localStorage.json');
  const services = createFakeServices();
  for (const [key, value] of Object.entries<string>(keystore)) {
    services.secureStorage.entries.set(key, value);
  }
  for (const [key, value] of Object.entries<string>(keyValue)) {
    services.keyValueStorage.entries.set(key, value);
  }
  for (const [path, base64] of Object.entries<string>(files)) {
    services.fileSystem.files.entries.set(path, decodeBase64(base64));
  }
  return services;
}

/** Unwraps the account key, and stores the records and files as a pull does. */
async function restoreFromWire() {
  const {passphrase, accountKey, changes, files} = readJsonFixture('wire.json');
  const phone = await openPhone();
  const {crypto, storage} = phone;
  const key = await unwrapAccountKey(crypto, accountKey, passphrase);
  const versions: RecordVersion[] = await Promise.all(
    changes.map((change: EncryptedRecord) =>
      decryptRecord(crypto, decodeBase64(key!), change),
    ),
  );
  await storage.syncQueue.applyRemote(versions);
  for (const photo of versions.flatMap(getVersionPhotos)) {
    const encrypted = decodeBase64(files[photo.remoteKey]);
    await storage.photos.writeEncrypted(photo, encrypted);
  }
  return phone;
}

describe('format version 1', () => {
  const expected = readJsonFixture('expected.json');

  it('opens the local records and photos', async () => {
    const phone = await openPhone([], restoreLocalStorage());

    expect(await readContent(phone)).toEqual(expected);
  });

  it('opens a local tombstone', async () => {
    const {storage} = await openPhone([], restoreLocalStorage());

    const entries = await storage.syncQueue.readEntries([
      {recordKind: 'document', id: DELETED_DOCUMENT_ID},
    ]);

    expect(entries).toMatchObject([{record: null, isQueued: true}]);
  });

  it('opens the local preferences', async () => {
    const app = await renderApp({services: restoreLocalStorage()});

    expect(selectSettings(app.store.getState())).toMatchObject({
      reminderHour: 20,
      theme: 'dark',
    });
  });

  it('opens the export archive', async () => {
    const phone = await openPhone();

    await importZip(phone, new Uint8Array(readFixture('export.zip')));

    expect(await readContent(phone)).toEqual(expected);
  });

  it('opens the wrapped key, the wire records and their files', async () => {
    const phone = await restoreFromWire();

    expect(await readContent(phone)).toEqual(expected);
  });
});
