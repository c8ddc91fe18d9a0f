import {fromBase64} from '@exodus/bytes/base64.js';
import {createFakeServices} from '../dev/fakes/createFakeServices';
import {RECORD_KINDS} from '../domain/records';
import {unwrapAccountKey} from '../sync/passphrase';
import {getPhotosByTitle, openStorage} from '../test/support/storage';
// Users hold data in this form, so the fixture is never regenerated.
import fixture from './fixtures/formatVersion1.json';
import {decryptRecord} from './recordCodec';

async function openFixture() {
  const services = createFakeServices();
  const {entries, files, keystore} = fixture.phone;
  await services.secureStorage.setItem('deviceKey', keystore.deviceKey);
  await services.keyValueStorage.setMany(entries);
  for (const [path, base64] of Object.entries(files)) {
    await services.fileSystem.files.write(path, fromBase64(base64));
  }
  return (await openStorage(services)).storage;
}

it('loads a stored record of each kind', async () => {
  const storage = await openFixture();

  const results = await Promise.all(
    RECORD_KINDS.map(kind => storage.records.load(kind)),
  );

  expect(results).toEqual(
    fixture.records.map(record => ({records: [record], unreadableCount: 0})),
  );
});

it('reads a stored photo', async () => {
  const storage = await openFixture();

  expect(await getPhotosByTitle(storage)).toEqual({original: ['front']});
});

it('decrypts a wire record with the passphrase', async () => {
  const {crypto} = createFakeServices();
  const {accountKey, change, passphrase} = fixture.server;
  const key = await unwrapAccountKey(crypto, accountKey, passphrase);

  const version = await decryptRecord(crypto, fromBase64(key!), change);

  expect(version).toMatchObject({record: fixture.records[0]});
});
