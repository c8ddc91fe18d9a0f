import {fromHex, toHex} from '@exodus/bytes/hex.js';
import {argon2} from 'react-native-quick-crypto';
import {cryptoService} from './crypto';

// The library implements Node's API on the same OpenSSL.
jest.mock('react-native-quick-crypto', () => ({
  ...require('node:crypto'),
  Buffer: require('node:buffer').Buffer,
  argon2: jest.fn(),
}));

// Test case 14 of the GCM specification (McGrew and Viega).
const PARAMETERS = {
  key: new Uint8Array(32),
  nonce: new Uint8Array(12),
  associatedData: new Uint8Array(0),
};
const CIPHERTEXT_HEX =
  'cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919';

it('encrypts to the ciphertext followed by its tag', async () => {
  const ciphertext = await cryptoService.encrypt(
    new Uint8Array(16),
    PARAMETERS,
  );

  expect(toHex(ciphertext)).toBe(CIPHERTEXT_HEX);
});

it('decrypts a view into a larger buffer to a plain Uint8Array', async () => {
  const ciphertext = fromHex(`ffff${CIPHERTEXT_HEX}`).subarray(2);

  const plaintext = await cryptoService.decrypt(ciphertext, PARAMETERS);

  expect(plaintext).toStrictEqual(new Uint8Array(16));
});

it('rejects other associated data', async () => {
  const parameters = {...PARAMETERS, associatedData: Uint8Array.of(1)};

  await expect(
    cryptoService.decrypt(fromHex(CIPHERTEXT_HEX), parameters),
  ).rejects.toThrow('unable to authenticate');
});

it('rejects a truncated tag', async () => {
  const tag = await cryptoService.encrypt(new Uint8Array(0), PARAMETERS);

  await expect(
    cryptoService.decrypt(tag.subarray(0, 4), PARAMETERS),
  ).rejects.toThrow('below TAG_BYTES');
});

it('derives a 32-byte key with Argon2id', async () => {
  const passphrase = Uint8Array.of(1);
  const salt = new Uint8Array(16);
  jest
    .mocked(argon2)
    .mockImplementation((_, __, callback) => callback(null, Buffer.alloc(32)));

  await cryptoService.deriveKey(passphrase, {
    salt,
    memoryKib: 131072,
    passes: 4,
    parallelism: 1,
  });

  expect(jest.mocked(argon2).mock.calls[0].slice(0, 2)).toEqual([
    'argon2id',
    {
      message: passphrase,
      nonce: salt,
      memory: 131072,
      passes: 4,
      parallelism: 1,
      tagLength: 32,
    },
  ]);
});
