import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import type {StoredAccountKey} from '../persistence/AccountStore';
import {decryptBytes, encryptBytes} from '../persistence/encryption';
import type {CryptoService} from '../services/crypto';
import type {Schemas} from './apiClient';

export const MIN_PASSPHRASE_LENGTH = 10;

const SALT_BYTES = 16;
const KDF_COST = {memoryKib: 128 * 1024, passes: 4, parallelism: 1};
/** The server supplies the cost, and a greater one would crash or stall a phone. */
const MAX_KDF_COST = {memoryKib: 256 * 1024, passes: 16, parallelism: 4};

/** Keyboards differ in trailing spaces and in how they compose accents. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFKC').trim();
}

/** Counts the code points of the normalized passphrase. */
export function isPassphraseLongEnough(passphrase: string): boolean {
  return [...normalizePassphrase(passphrase)].length >= MIN_PASSPHRASE_LENGTH;
}

function assertWithinMaxCost(kdf: Schemas['KdfParameters']): void {
  for (const name of ['memoryKib', 'passes', 'parallelism'] as const) {
    if (kdf[name] > MAX_KDF_COST[name]) {
      throw new RangeError(
        `kdf.${name} ${kdf[name]} exceeds MAX_KDF_COST.${name} ${MAX_KDF_COST[name]}`,
      );
    }
  }
}

function deriveWrappingKey(
  crypto: CryptoService,
  passphrase: string,
  kdf: Schemas['KdfParameters'],
): Promise<Uint8Array> {
  return crypto.deriveKey(
    utf8fromStringLoose(normalizePassphrase(passphrase)),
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
  assertWithinMaxCost(kdf);
  const key = await decryptBytes(crypto, fromBase64(wrappedKey), {
    key: await deriveWrappingKey(crypto, passphrase, kdf),
    associatedData: keyId,
  });
  return key && toBase64(key);
}
