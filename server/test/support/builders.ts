import {randomBytes, randomUUID} from 'node:crypto';
import type {AccountKey} from '../../src/keys/keys.schemas.js';
import type {Change} from '../../src/sync/sync.schemas.js';

export const KEY_ID = '11111111-1111-4111-8111-111111111111';
export const OTHER_KEY_ID = '22222222-2222-4222-8222-222222222222';
export const RECORD_ID = 'aaaaaaaa-aaaa-4aaa-8aaa-aaaaaaaaaaaa';
export const REMOTE_KEY = 'ffffffff-ffff-4fff-8fff-ffffffffffff';

export function buildKey(overrides: Partial<AccountKey> = {}): AccountKey {
  return {
    keyId: KEY_ID,
    wrappedKey: 'd3JhcHBlZA==',
    kdf: {salt: 'c2FsdA==', memoryKib: 131_072, passes: 4, parallelism: 1},
    ...overrides,
  };
}

export function buildChange(overrides: Partial<Change> = {}): Change {
  return {
    id: RECORD_ID,
    updatedAt: 1000,
    deleted: false,
    ciphertext: 'AAAA',
    remoteKeys: [],
    ...overrides,
  };
}

/** Changes with distinct ids and random ciphertext. */
export function buildChanges(count: number, ciphertextBytes = 3): Change[] {
  return Array.from({length: count}, () =>
    buildChange({
      id: randomUUID(),
      ciphertext: randomBytes(ciphertextBytes).toString('base64'),
    }),
  );
}
