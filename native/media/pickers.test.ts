import '../../test/native/mockDisk';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {directories, listAllFiles, putFile} from '../../test/native/blobUtil';
import {pickers} from './pickers';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {allFiles: '*/*'},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
}));

const {CacheDir, TemporaryDir} = directories;

describe('pickImages', () => {
  function createAsset(name) {
    const path = putFile(`${CacheDir}/rn_image_picker_lib_temp_${name}.jpg`);
    return {uri: `file://${path}`};
  }

  it('resolves an empty list when cancelled', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});

    expect(await pickers.pickImages(1)).toEqual([]);
  });

  it('leaves only the files that it returns', async () => {
    createAsset('unreported');
    const assets = [createAsset('first'), createAsset('pastMaxCount')];
    jest.mocked(launchImageLibrary).mockResolvedValue({assets});

    const [file] = await pickers.pickImages(1);

    expect(listAllFiles()).toEqual([`Library/Caches/morral/${file.path}`]);
  });

  it('leaves no file when one of several cannot be moved', async () => {
    const assets = [createAsset('first'), {uri: `file://${CacheDir}/missing`}];
    jest.mocked(launchImageLibrary).mockResolvedValue({assets});

    await pickers.pickImages(2).catch(() => undefined);

    expect(listAllFiles()).toEqual([]);
  });

  it('maps an error response to invalidImage', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({errorCode: 'others'});

    await expect(pickers.pickImages(1)).rejects.toMatchObject({
      code: 'invalidImage',
    });
  });
});

describe('pickFile', () => {
  const COPY_PATH = `${CacheDir}/0f8fad5b-d9cb-469f-a165-70867728950e/a b.bin`;

  function selectFile(reportedSize) {
    putFile(`${TemporaryDir}/es.morral.app-Inbox/licencia.pdf`);
    jest.mocked(pick).mockResolvedValue([{uri: 'uri', size: reportedSize}]);
    jest.mocked(keepLocalCopy).mockImplementation(async () => [
      {
        status: 'success',
        localUri: encodeURI(`file://${putFile(COPY_PATH, '12345')}`),
      },
    ]);
  }

  it('resolves null when cancelled', async () => {
    jest.mocked(pick).mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await pickers.pickFile(5)).toBeNull();
  });

  it('leaves only the file that it returns', async () => {
    selectFile(5);

    const file = await pickers.pickFile(5);

    expect(listAllFiles()).toEqual([`Library/Caches/morral/${file.path}`]);
  });

  describe.each([5, null])('above maxBytes, with reported size %s', size => {
    beforeEach(() => selectFile(size));

    it('rejects with fileTooLarge', async () => {
      await expect(pickers.pickFile(4)).rejects.toMatchObject({
        code: 'fileTooLarge',
      });
    });

    it('leaves no copy', async () => {
      await pickers.pickFile(4).catch(() => undefined);

      expect(listAllFiles()).toEqual([]);
    });
  });

  it('rejects when keepLocalCopy resolves with an error', async () => {
    selectFile(5);
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);

    await expect(pickers.pickFile(5)).rejects.toMatchObject({
      code: 'storageFull',
    });
  });
});
