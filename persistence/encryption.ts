import {utf8fromString} from '@exodus/bytes/utf8.js';
import type {CryptoService} from '../services/crypto';

const KEY_BYTES = 32;
const NONCE_BYTES = 12;

interface EncryptionParameters {
  key: Uint8Array;
  associatedData: string;
}

export function createKey(crypto: CryptoService): Uint8Array {
  return crypto.getRandomBytes(KEY_BYTES);
}

/** Resolves a random nonce, followed by the AES-256-GCM ciphertext and tag. */
export async function encryptBytes(
  crypto: CryptoService,
  plaintext: Uint8Array,
  {key, associatedData}: EncryptionParameters,
): Promise<Uint8Array> {
  const nonce = crypto.getRandomBytes(NONCE_BYTES);
  const ciphertext = await crypto.encrypt(plaintext, {
    key,
    nonce,
    associatedData: utf8fromString(associatedData),
  });
  const encrypted = new Uint8Array(NONCE_BYTES + ciphertext.length);
  encrypted.set(nonce);
  encrypted.set(ciphertext, NONCE_BYTES);
  return encrypted;
}

/** Resolves null when authentication fails. */
export async function decryptBytes(
  crypto: CryptoService,
  encrypted: Uint8Array,
  {key, associatedData}: EncryptionParameters,
): Promise<Uint8Array | null> {
  try {
    return await crypto.decrypt(encrypted.subarray(NONCE_BYTES), {
      key,
      nonce: encrypted.subarray(0, NONCE_BYTES),
      associatedData: utf8fromString(associatedData),
    });
  } catch {
    return null;
  }
}
