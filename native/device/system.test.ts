import '../../test/native/mockDisk';
import Share from 'react-native-share';
import {directories} from '../../test/native/blobUtil';
import {system} from './system';

jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: {open: jest.fn()},
}));

beforeEach(() => jest.mocked(Share.open).mockResolvedValue({success: false}));

it('shares a file URL inside the cache directory', async () => {
  await system.shareFile('Morral 2027.zip', 'application/zip');

  expect(Share.open).toHaveBeenLastCalledWith({
    url: `file://${directories.CacheDir}/morral/Morral%202027.zip`,
    type: 'application/zip',
    failOnCancel: false,
  });
});

it('resolves false when the share sheet is cancelled', async () => {
  expect(await system.shareFile('a.zip', 'application/zip')).toBe(false);
});
