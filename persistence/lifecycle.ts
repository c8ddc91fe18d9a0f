import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {AppError, hasErrorCode} from '../domain/errors';
import {createKey} from './encryption';
import type {StorageServices} from './storageContext';
import {isRecordKey, KEYSTORE_KEYS, METADATA_KEYS} from './storageKeys';

/** A full disk must not prevent opening or wiping: both are safe without a flag. */
async function setFlag(
  {keyValueStorage}: StorageServices,
  key: string,
): Promise<void> {
  try {
    await keyValueStorage.setItem(key, 'true');
  } catch (error) {
    if (!hasErrorCode(error, 'storageFull')) {
      throw error;
    }
  }
}

/** Each step leaves whole records or none: photos and the key go last. */
export async function wipeStorage(services: StorageServices): Promise<void> {
  const {fileSystem, keyValueStorage, secureStorage} = services;
  await setFlag(services, METADATA_KEYS.isWiping);
  await secureStorage.removeItem(KEYSTORE_KEYS.session);
  await secureStorage.removeItem(KEYSTORE_KEYS.accountKey);
  const keys = await keyValueStorage.getAllKeys();
  await keyValueStorage.removeMany(
    keys.filter(key => key !== METADATA_KEYS.isWiping),
  );
  for (const name of await fileSystem.files.list('')) {
    await fileSystem.files.remove(name);
  }
  await fileSystem.clearTemporaryFiles();
  await secureStorage.removeItem(KEYSTORE_KEYS.deviceKey);
  await keyValueStorage.removeItem(METADATA_KEYS.isWiping);
}

async function createDeviceKey(services: StorageServices): Promise<Uint8Array> {
  const {crypto, secureStorage} = services;
  // On iOS, keystore items outlive an uninstall.
  for (const key of Object.values(KEYSTORE_KEYS)) {
    await secureStorage.removeItem(key);
  }
  const deviceKey = createKey(crypto);
  await secureStorage.setItem(KEYSTORE_KEYS.deviceKey, toBase64(deviceKey));
  await setFlag(services, METADATA_KEYS.isInitialized);
  return deviceKey;
}

/** Finishes an interrupted wipe, then reads or creates the device key. */
export async function loadDeviceKey(
  services: StorageServices,
): Promise<Uint8Array> {
  const {keyValueStorage, secureStorage} = services;
  const flags = await keyValueStorage.getMany([
    METADATA_KEYS.isInitialized,
    METADATA_KEYS.isWiping,
  ]);
  if (flags[METADATA_KEYS.isWiping]) {
    await wipeStorage(services);
    return createDeviceKey(services);
  }
  const hasCiphertext = async (): Promise<boolean> =>
    (await keyValueStorage.getAllKeys()).some(isRecordKey);
  if (!flags[METADATA_KEYS.isInitialized] && !(await hasCiphertext())) {
    return createDeviceKey(services);
  }
  const storedKey = await secureStorage.getItem(KEYSTORE_KEYS.deviceKey);
  if (storedKey !== null) {
    return fromBase64(storedKey);
  }
  if (await hasCiphertext()) {
    throw new AppError(
      'deviceKeyMissing',
      'deviceKey is not in the keystore, but encrypted records exist',
    );
  }
  return createDeviceKey(services);
}
