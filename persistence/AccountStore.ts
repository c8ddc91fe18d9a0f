import type {Plan} from '../domain/plans/plan';
import {parseJson} from './json';
import {FORMAT_VERSION} from './recordCodec';
import type {StorageContext} from './storageContext';
import {KEYSTORE_KEYS, METADATA_KEYS} from './storageKeys';

export interface Session {
  userId: string;
  /** Null after a 401. */
  token: string | null;
  /** The account's value at sign-in, until the phone has applied it. */
  reminderHour: number | null;
}

export interface StoredAccountKey {
  userId: string;
  keyId: string;
  /** In base64. */
  key: string;
}

/** The position of the pull. Without one, the next sync is a full resync. */
export interface Checkpoint {
  /** Null until the first page is stored. */
  cursor: string | null;
  /** Corrupt local entries for which the server's copy has been requested. */
  corruptIds: string[];
  /** Records whose server copy is corrupt, invalid or of a newer format. */
  unreadableRemoteIds: string[];
}

export interface AccountSettings {
  plan: Plan;
  /** Epoch milliseconds. */
  planExpiresAt: number | null;
  reminderHour: number;
  appLock: boolean;
}

export interface SettingsState {
  /** This phone's values, and those of them that the server has not received. */
  current: Partial<AccountSettings>;
  pending: Partial<AccountSettings>;
}

interface JsonItem<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

export interface AccountStore {
  session: JsonItem<Session>;
  accountKey: JsonItem<StoredAccountKey>;
  /** The user to whom this phone's data was last synced. */
  ownerUserId: JsonItem<string>;
  checkpoint: JsonItem<Checkpoint>;
  lastSyncedAt: JsonItem<number>;
  settings: JsonItem<SettingsState>;
}

export function createAccountStore(context: StorageContext): AccountStore {
  function createItem<Value>(
    storeName: 'secureStorage' | 'keyValueStorage',
    key: string,
  ): JsonItem<Value> {
    const store = context[storeName];
    return {
      read: async () => parseJson<Value>(await store.getItem(key)),
      write: value =>
        context.runExclusive(() => store.setItem(key, JSON.stringify(value))),
      remove: () => store.removeItem(key),
    };
  }

  const checkpoint = createItem<Checkpoint & {formatVersion: number}>(
    'keyValueStorage',
    METADATA_KEYS.checkpoint,
  );

  return {
    session: createItem('secureStorage', KEYSTORE_KEYS.session),
    accountKey: createItem('secureStorage', KEYSTORE_KEYS.accountKey),
    ownerUserId: createItem('keyValueStorage', METADATA_KEYS.ownerUserId),
    checkpoint: {
      // Another release may have skipped records that this one can read.
      async read() {
        const stored = await checkpoint.read();
        return stored?.formatVersion === FORMAT_VERSION ? stored : null;
      },
      write: value =>
        checkpoint.write({...value, formatVersion: FORMAT_VERSION}),
      remove: checkpoint.remove,
    },
    lastSyncedAt: createItem('keyValueStorage', METADATA_KEYS.lastSyncedAt),
    settings: createItem('keyValueStorage', METADATA_KEYS.settings),
  };
}
