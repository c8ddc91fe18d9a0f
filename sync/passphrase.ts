import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import type {StoredAccountKey} from '../persistence/AccountStore';
import {decryptBytes, encryptBytes} from '../persistence/encryption';
import type {CryptoService} from '../services/crypto';
import type {Schemas} from './apiClient';

export const MIN_PASSPHRASE_LENGTH = 10;

const SALT_BYTES = 16;
const KDF_COST = {memoryKib: 128 * 1024, passes: 4, parallelism: 1};

/** Keyboards differ in trailing spaces and in how they compose accents. */
export function normalisePassphrase(passphrase: string): string {
  return passphrase.normalize('NFKC').trim();
}

/** Counts the code points of the normalised passphrase. */
export function isPassphraseLongEnough(passphrase: string): boolean {
  return [...normalisePassphrase(passphrase)].length >= MIN_PASSPHRASE_LENGTH;
}

function deriveWrappingKey(
  crypto: CryptoService,
  passphrase: string,
  kdf: Schemas['KdfParameters'],
): Promise<Uint8Array> {
  return crypto.deriveKey(
    utf8fromStringLoose(normalisePassphrase(passphrase)),
    {...kdf, salt: fromBase64(kdf.salt)},
  );
}

export async function wrapAccountKey(
  crypto: CryptoService,
  {keyId, key}: StoredAccountKey,
  passphrase: string,
): Promise<Schemas['AccountKey']> {
  const kdf = {...KDF_COST, salt: toBase64(crypto.getRandomBytes(SALT_BYTES))};
  const wrappedKey = await encryptBytes(crypto, fromBase64(key), {
    key: await deriveWrappingKey(crypto, passphrase, kdf),
    associatedData: keyId,
  });
  return {keyId, wrappedKey: toBase64(wrappedKey), kdf};
}

/** Resolves the key in base64, or null for a wrong `passphrase`. */
export async function unwrapAccountKey(
  crypto: CryptoService,
  {keyId, wrappedKey, kdf}: Schemas['AccountKey'],
  passphrase: string,
): Promise<string | null> {
  const key = await decryptBytes(crypto, fromBase64(wrappedKey), {
    key: await deriveWrappingKey(crypto, passphrase, kdf),
    associatedData: keyId,
  });
  return key && toBase64(key);
}
