import {deleteItem, getItem, setItem} from 'react-native-sensitive-info';
import {secureStorage} from './secureStorage';

jest.mock('react-native-sensitive-info', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
  deleteItem: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it('stores an item without tying it to biometrics or the passcode', async () => {
  await secureStorage.setItem('deviceKey', 'secret');

  expect(setItem).toHaveBeenCalledWith('deviceKey', 'secret', {
    service: 'es.morral.app',
    accessControl: 'none',
  });
});

it.each([
  [{value: 'secret'}, 'secret'],
  [null, null],
])('reads the item %j as %j', async (item, expected) => {
  jest.mocked(getItem).mockResolvedValue(item);

  expect(await secureStorage.getItem('deviceKey')).toBe(expected);
});

it('never reports an item without a value as missing', async () => {
  jest.mocked(getItem).mockResolvedValue({key: 'deviceKey'});

  await expect(secureStorage.getItem('deviceKey')).rejects.toMatchObject({
    code: 'keystoreUnavailable',
  });
});

it.each([
  ['getItem', getItem],
  ['setItem', setItem],
  ['removeItem', deleteItem],
])('maps a failure of %s to keystoreUnavailable', async (method, call) => {
  jest.mocked(call).mockRejectedValue(new Error('E_INTEGRITY_VIOLATION'));

  await expect(secureStorage[method]('key', 'value')).rejects.toMatchObject({
    code: 'keystoreUnavailable',
  });
});
