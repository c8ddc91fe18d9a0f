export interface AesGcmParameters {
  key: Uint8Array;
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

export interface Argon2Parameters {
  salt: Uint8Array;
  memoryKib: number;
  passes: number;
  parallelism: number;
}

export interface CryptoService {
  getRandomBytes(length: number): Uint8Array;
  /** AES-256-GCM. Resolves the ciphertext followed by its 16-byte tag. */
  encrypt(
    plaintext: Uint8Array,
    parameters: AesGcmParameters,
  ): Promise<Uint8Array>;
  /** Rejects when authentication fails. */
  decrypt(
    ciphertext: Uint8Array,
    parameters: AesGcmParameters,
  ): Promise<Uint8Array>;
  hashSha256(bytes: Uint8Array): Promise<Uint8Array>;
  /** Argon2id, with a 32-byte output. */
  deriveKey(
    passphrase: Uint8Array,
    parameters: Argon2Parameters,
  ): Promise<Uint8Array>;
}
