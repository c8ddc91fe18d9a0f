import {
  argon2,
  Buffer,
  createCipheriv,
  createDecipheriv,
  createHash,
  randomBytes,
} from 'react-native-quick-crypto';
import type {CryptoService} from '../services/crypto';

const CIPHER = 'aes-256-gcm';
const TAG_BYTES = 16;
const KEY_BYTES = 32;

/** Drops the Buffer subclass, whose `slice` and `toString` behave differently. */
function toUint8Array({buffer, byteOffset, length}: Uint8Array): Uint8Array {
  return new Uint8Array(buffer, byteOffset, length);
}

function toBuffer({buffer, byteOffset, length}: Uint8Array): Buffer {
  return Buffer.from(buffer as ArrayBuffer, byteOffset, length);
}

export const cryptoService: CryptoService = {
  getRandomBytes: length => toUint8Array(randomBytes(length)),

  async encrypt(plaintext, {key, nonce, associatedData}) {
    const cipher = createCipheriv(CIPHER, key, nonce);
    cipher.setAAD(toBuffer(associatedData));
    const ciphertext = new Uint8Array(plaintext.length + TAG_BYTES);
    // GCM is a stream mode: update returns every byte, and final returns none.
    ciphertext.set(cipher.update(plaintext));
    cipher.final();
    ciphertext.set(cipher.getAuthTag(), plaintext.length);
    return ciphertext;
  },

  async decrypt(ciphertext, {key, nonce, associatedData}) {
    // OpenSSL would accept a shorter tag, which is easier to forge.
    if (ciphertext.length < TAG_BYTES) {
      throw new RangeError(
        `ciphertext length ${ciphertext.length} is below TAG_BYTES ${TAG_BYTES}`,
      );
    }
    const decipher = createDecipheriv(CIPHER, key, nonce);
    decipher.setAAD(toBuffer(associatedData));
    decipher.setAuthTag(toBuffer(ciphertext.subarray(-TAG_BYTES)));
    const plaintext = decipher.update(ciphertext.subarray(0, -TAG_BYTES));
    decipher.final();
    return toUint8Array(plaintext);
  },

  hashSha256: async bytes =>
    toUint8Array(createHash('sha256').update(bytes).digest()),

  deriveKey: (passphrase, {salt, memoryKib, passes, parallelism}) =>
    new Promise((resolve, reject) => {
      argon2(
        'argon2id',
        {
          message: passphrase,
          nonce: salt,
          memory: memoryKib,
          passes,
          parallelism,
          tagLength: KEY_BYTES,
        },
        (error, key) => (error ? reject(error) : resolve(toUint8Array(key))),
      );
    }),
};
