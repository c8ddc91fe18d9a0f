import '../../test/native/mockDisk';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {keyValueStorage} from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () => {
  const rejectAsFull = () =>
    Promise.reject(new Error('database or disk is full (code 13)'));
  const storage = {
    setItem: rejectAsFull,
    setMany: rejectAsFull,
    getMany: async keys => {
      if (keys.length > 999) {
        throw new Error('too many SQL variables');
      }
      return Object.fromEntries(keys.map(key => [key, 'value']));
    },
    removeMany: async () => undefined,
  };
  return {createAsyncStorage: () => storage};
});

const KEYS = Array.from({length: 2000}, (_, index) => `hunt:${index}`);

it.each([
  ['setItem', () => keyValueStorage.setItem('key', 'value')],
  ['setMany', () => keyValueStorage.setMany({key: 'value'})],
])('maps a full disk in %s to storageFull', async (_, operation) => {
  await expect(operation()).rejects.toMatchObject({code: 'storageFull'});
});

it('reads more keys than one SQLite statement accepts', async () => {
  const entries = await keyValueStorage.getMany(KEYS);

  expect(Object.keys(entries)).toHaveLength(2000);
});

it('removes keys in batches that SQLite accepts', async () => {
  const removeMany = jest.spyOn(createAsyncStorage('morral'), 'removeMany');

  await keyValueStorage.removeMany(KEYS);

  expect(removeMany.mock.calls.map(([keys]) => keys.length)).toEqual([
    999, 999, 2,
  ]);
});
