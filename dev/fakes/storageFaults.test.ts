import {createFakeServices} from './createFakeServices';

const BYTES = new Uint8Array([1, 2, 3]);

it('fails from the Nth write, counted across the three stores', async () => {
  const {storageFaults, keyValueStorage, secureStorage, fileSystem} =
    createFakeServices();
  storageFaults.failFromWrite(2);

  const results = await Promise.allSettled([
    keyValueStorage.setItem('key', 'value'),
    secureStorage.setItem('key', 'value'),
    fileSystem.files.write('photo', BYTES),
  ]);

  expect(results.map(result => result.reason?.code)).toEqual([
    undefined,
    'keystoreUnavailable',
    'storageFull',
  ]);
});

it('stores nothing from an interrupted write', async () => {
  const {storageFaults, keyValueStorage} = createFakeServices();
  const interruption = storageFaults.interruptFromWrite(1);

  keyValueStorage.setItem('key', 'value');
  await interruption;

  expect(keyValueStorage.dump()).toEqual({});
});

it('allows a removal when the disk is full', async () => {
  const {storageFaults, fileSystem} = createFakeServices();
  await fileSystem.files.write('photos/first', BYTES);
  storageFaults.isDiskFull = true;

  await fileSystem.files.remove('photos');

  expect(fileSystem.files.dump()).toEqual({});
});

it('controls the storage that a restart hands over', async () => {
  const {keyValueStorage} = createFakeServices();

  createFakeServices({keyValueStorage}).storageFaults.isDiskFull = true;

  await expect(keyValueStorage.setItem('key', 'value')).rejects.toMatchObject({
    code: 'storageFull',
  });
});
