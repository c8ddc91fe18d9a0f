import '../../test/native/mockDisk';
import blobUtil, {
  directories,
  listAllFiles,
  putFile,
} from '../../test/native/blobUtil';
import {fileSystem, getStoredFileUrl} from './fileSystem';

const {files, temporaryFiles} = fileSystem;
const {CacheDir, LibraryDir, TemporaryDir} = directories;
const BYTES = Uint8Array.of(0, 255, 128, 10, 7);
const UUID = '0F8FAD5B-D9CB-469F-A165-70867728950E';

function failWriteHalfway(message) {
  jest.spyOn(blobUtil.fs, 'writeFile').mockImplementation(async filePath => {
    putFile(filePath, 'partial');
    throw new Error(message);
  });
}

describe('write', () => {
  it('stores binary content under new parent directories', async () => {
    await files.write('photos/a/1', BYTES);

    expect(await files.read('photos/a/1')).toEqual(BYTES);
  });

  it('stores files outside the directories that the system purges', async () => {
    await files.write('photo', BYTES);

    expect(listAllFiles()).toEqual([
      'Library/Application Support/morral/photo',
    ]);
  });

  it('replaces an existing file', async () => {
    await files.write('photo', BYTES);

    await files.write('photo', Uint8Array.of(9));

    expect(await files.read('photo')).toEqual(Uint8Array.of(9));
  });

  it.each([
    ['Android', 'write failed: ENOSPC (No space left on device)'],
    ['iOS', 'error: Error Domain=NSCocoaErrorDomain Code=640'],
  ])('maps the full disk message of %s to storageFull', async (_, message) => {
    failWriteHalfway(message);

    await expect(files.write('photo', BYTES)).rejects.toMatchObject({
      code: 'storageFull',
    });
  });

  it('maps any failure to storageFull when free space is low', async () => {
    failWriteHalfway('could not be created');
    jest.spyOn(blobUtil.fs, 'df').mockResolvedValue({free: 4096});

    await expect(files.write('photo', BYTES)).rejects.toMatchObject({
      code: 'storageFull',
    });
  });

  it('passes on a failure with another cause', async () => {
    failWriteHalfway('EACCES');

    await expect(files.write('photo', BYTES)).rejects.toThrow(/^EACCES$/);
  });

  it('leaves no partial file after a failure', async () => {
    failWriteHalfway('ENOSPC');

    await files.write('photo', BYTES).catch(() => undefined);

    expect(listAllFiles()).toEqual([]);
  });

  it('keeps the previous content after a failure', async () => {
    await files.write('photo', BYTES);
    failWriteHalfway('ENOSPC');

    await files.write('photo', Uint8Array.of(9)).catch(() => undefined);

    expect(await files.read('photo')).toEqual(BYTES);
  });

  it('refuses a path that leaves the store', async () => {
    await expect(files.write('photos/../../a', BYTES)).rejects.toThrow('".."');
  });
});

describe('readRange', () => {
  beforeEach(() => temporaryFiles.write('archive', BYTES));

  it.each([
    [1, 2, [255, 128]],
    [3, 100, [10, 7]],
    [5, 1, []],
  ])('reads offset %i and length %i', async (offset, length, expected) => {
    const bytes = await temporaryFiles.readRange('archive', offset, length);

    expect([...bytes]).toEqual(expected);
  });

  it('removes its copy', async () => {
    await temporaryFiles.readRange('archive', 1, 2);

    expect(listAllFiles()).toEqual(['Library/Caches/morral/archive']);
  });

  it('maps a silently truncated copy to storageFull', async () => {
    jest
      .spyOn(blobUtil.fs, 'slice')
      .mockImplementation(async (_, destination) => putFile(destination, 'a'));

    await expect(
      temporaryFiles.readRange('archive', 0, 4),
    ).rejects.toMatchObject({code: 'storageFull'});
  });
});

describe('a missing path', () => {
  it.each([
    ['read', () => files.read('missing')],
    ['readRange', () => files.readRange('missing', 0, 1)],
  ])('rejects %s with fileNotFound', async (_, operation) => {
    await expect(operation()).rejects.toMatchObject({code: 'fileNotFound'});
  });

  it('has no size', async () => {
    expect(await files.getSize('missing')).toBeNull();
  });

  it('has no children', async () => {
    expect(await files.list('missing')).toEqual([]);
  });

  it('can be removed', async () => {
    await expect(files.remove('missing')).resolves.toBeUndefined();
  });
});

describe('clearTemporaryFiles', () => {
  it('removes every unencrypted leftover and nothing else', async () => {
    await files.write('photo', BYTES);
    await temporaryFiles.write('export.zip', BYTES);
    putFile(`${CacheDir}/com.google.maps/cache.db`);
    putFile(`${CacheDir}/morral.staging/1-1.part`);
    putFile(`${CacheDir}/${UUID}.JPEG`);
    putFile(`${CacheDir}/${UUID.toLowerCase()}/picked.bin`);
    putFile(`${CacheDir}/rn_image_picker_lib_temp_1.jpg`);
    putFile(`${TemporaryDir}/${UUID}.jpg`);
    putFile(`${TemporaryDir}/es.morral.app-Inbox/licencia.pdf`);
    putFile(`${LibraryDir}/Application Support/morral.staging/1-1.part`);

    await fileSystem.clearTemporaryFiles();

    expect(listAllFiles()).toEqual([
      'Library/Application Support/morral/photo',
      'Library/Caches/com.google.maps/cache.db',
    ]);
  });

  it('does not break a write in progress', async () => {
    const {writeFile} = blobUtil.fs;
    jest.spyOn(blobUtil.fs, 'writeFile').mockImplementation(async (...args) => {
      await writeFile(...args);
      await fileSystem.clearTemporaryFiles();
    });

    await files.write('photo', BYTES);

    expect(await files.read('photo')).toEqual(BYTES);
  });
});

it('appends to a file', async () => {
  await temporaryFiles.write('export.zip', Uint8Array.of(1));

  await temporaryFiles.append('export.zip', Uint8Array.of(200));

  expect([...(await temporaryFiles.read('export.zip'))]).toEqual([1, 200]);
});

it('reads the free space that Android reports as a string', async () => {
  jest.spyOn(blobUtil.fs, 'df').mockResolvedValue({internal_free: '2048'});

  expect(await fileSystem.getFreeBytes()).toBe(2048);
});

it('percent-encodes the URL of a stored file', () => {
  expect(getStoredFileUrl('tiles')).toMatch(
    /^file:\/\/\/.+\/Application%20Support\/morral\/tiles$/,
  );
});
