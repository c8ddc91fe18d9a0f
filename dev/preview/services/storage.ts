import {AppError} from '../../../domain/errors';
import type {Services} from '../../../services/services';
import type {SecureStorage} from '../../../services/storage';
import {createKeystoreError} from '../../fakes/storageFaults';
import type {Observable} from '../observable';
import type {PreviewSettings} from '../settings';
import {createFileStore} from './fileStore';
import {createKeyValueStorage} from './keyValueStorage';

type StorageServices = Pick<
  Services,
  'fileSystem' | 'keyValueStorage' | 'secureStorage'
>;

export function createStorageServices(
  settings: Observable<PreviewSettings>,
): StorageServices {
  const isDiskFull = (): boolean => settings.get().storageFault === 'diskFull';

  function assertWritable(): void {
    if (isDiskFull()) {
      throw new AppError('storageFull', 'storageFault is diskFull');
    }
  }

  const keystore = createKeyValueStorage('keystore', () => {});

  function getKeystore(): SecureStorage {
    if (settings.get().storageFault === 'keystoreUnavailable') {
      throw createKeystoreError();
    }
    return keystore;
  }

  const temporaryFiles = createFileStore('temporary-files', assertWritable);

  return {
    keyValueStorage: createKeyValueStorage('key-value', assertWritable),
    secureStorage: {
      getItem: async key => getKeystore().getItem(key),
      setItem: async (key, value) => getKeystore().setItem(key, value),
      removeItem: async key => getKeystore().removeItem(key),
    },
    fileSystem: {
      files: createFileStore('files', assertWritable),
      temporaryFiles,
      clearTemporaryFiles: () => temporaryFiles.remove(''),
      async getFreeBytes() {
        const {quota = 0, usage = 0} = await navigator.storage.estimate();
        return isDiskFull() ? 0 : quota - usage;
      },
    },
  };
}
