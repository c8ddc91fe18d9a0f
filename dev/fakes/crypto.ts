import type {AesGcmParameters, CryptoService} from '../../services/crypto';

const KEY_BYTES = 32;

export interface FakeCryptoService extends CryptoService {
  /** AES-GCM calls in progress. They finish on another thread. */
  pendingCount: number;
}

async function runAesGcm(
  operation: 'encrypt' | 'decrypt',
  input: Uint8Array,
  {key, nonce, associatedData}: AesGcmParameters,
): Promise<Uint8Array> {
  if (key.length !== KEY_BYTES) {
    throw new RangeError(`key has ${key.length} bytes, expected ${KEY_BYTES}`);
  }
  const cryptoKey = await crypto.subtle.importKey(
    'raw',
    key as BufferSource,
    'AES-GCM',
    false,
    [operation],
  );
  const algorithm = {
    name: 'AES-GCM',
    iv: nonce as BufferSource,
    additionalData: associatedData as BufferSource,
  };
  return new Uint8Array(
    await crypto.subtle[operation](algorithm, cryptoKey, input as BufferSource),
  );
}

/** The real algorithms, on WebCrypto and WebAssembly. */
export function createFakeCryptoService(): FakeCryptoService {
  function countPending(result: Promise<Uint8Array>): Promise<Uint8Array> {
    service.pendingCount += 1;
    return result.finally(() => {
      service.pendingCount -= 1;
    });
  }

  const service: FakeCryptoService = {
    pendingCount: 0,
    getRandomBytes: length => crypto.getRandomValues(new Uint8Array(length)),
    encrypt: (plaintext, parameters) =>
      countPending(runAesGcm('encrypt', plaintext, parameters)),
    decrypt: (ciphertext, parameters) =>
      countPending(runAesGcm('decrypt', ciphertext, parameters)),
    hashSha256: async bytes =>
      new Uint8Array(
        await crypto.subtle.digest('SHA-256', bytes as BufferSource),
      ),
    async deriveKey(passphrase, {salt, memoryKib, passes, parallelism}) {
      const {argon2id} = await import('hash-wasm');
      return argon2id({
        password: passphrase,
        salt,
        memorySize: memoryKib,
        iterations: passes,
        parallelism,
        hashLength: KEY_BYTES,
        outputType: 'binary',
      });
    },
  };
  return service;
}
