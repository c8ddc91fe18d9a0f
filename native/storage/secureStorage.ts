import {
  deleteItem,
  getItem,
  setItem,
  type SensitiveInfoOptions,
} from 'react-native-sensitive-info';
import {AppError} from '../../domain/errors';
import type {SecureStorage} from '../../services/storage';

const OPTIONS: SensitiveInfoOptions = {
  service: 'es.morral.app',
  // Any other value destroys the item when the passcode or a finger changes.
  accessControl: 'none',
};

async function callKeystore<Result>(
  key: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw new AppError('keystoreUnavailable', `Keystore failed for ${key}`, {
      cause: error,
    });
  }
}

async function readValue(key: string): Promise<string | null> {
  const item = await getItem(key, OPTIONS);
  if (!item) {
    return null;
  }
  if (typeof item.value !== 'string') {
    throw new Error(`Item ${key} exists but has no value`);
  }
  return item.value;
}

export const secureStorage: SecureStorage = {
  getItem: key => callKeystore(key, () => readValue(key)),
  async setItem(key, value) {
    await callKeystore(key, () => setItem(key, value, OPTIONS));
  },
  async removeItem(key) {
    await callKeystore(key, () => deleteItem(key, OPTIONS));
  },
};
