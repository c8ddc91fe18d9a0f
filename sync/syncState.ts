/**
 * What the account needs next.
 *
 * - `loading`: `start()` has not read the keystore yet.
 * - `signedOut`: no account; the engine makes no request.
 * - `sessionExpired`: after a 401. Call `signIn`. No data is lost.
 * - `confirmAccountSwitch`: this phone's data was synced to another user. Call
 *   `confirmAccountSwitch` or `signOut`.
 * - `checkingKey`: the server has not yet said whether it holds a key. `failure`
 *   says why. The engine retries, and so does `syncNow`.
 * - `createPassphrase`: the account has no key. Call `createPassphrase`.
 * - `enterPassphrase`: the account has a key that this phone lacks. Call
 *   `enterPassphrase`, or `resetServerCopy` when it is forgotten.
 * - `ready`: the phone has the key and syncs.
 */
export type AccountStep =
  | 'loading'
  | 'signedOut'
  | 'sessionExpired'
  | 'confirmAccountSwitch'
  | 'checkingKey'
  | 'createPassphrase'
  | 'enterPassphrase'
  | 'ready';

/**
 * - `off`: no account.
 * - `actionRequired`: sync waits for the user; see `accountStep`.
 * - `offline`: the phone has no connection; sync resumes when it returns.
 * - `syncing`: a sync is running or about to.
 * - `failed`: the last sync left work undone, and is retried; see `failure`.
 * - `upToDate`: every record and photo is on the server and on this phone.
 */
export type SyncStatus =
  | 'off'
  | 'actionRequired'
  | 'offline'
  | 'syncing'
  | 'failed'
  | 'upToDate';

/**
 * - `offline`: the phone has no connection.
 * - `unreachable`: a request got no response, or timed out.
 * - `sessionExpired`: the server answered 401.
 * - `serverStorageFull`: the account's file quota is used up.
 * - `phoneStorageFull`: this phone's disk is full.
 * - `rejected`: the server refuses a record or a photo; the others synced.
 * - `failed`: an unreadable server record, or any other error.
 */
export type FailureCause =
  | 'offline'
  | 'unreachable'
  | 'sessionExpired'
  | 'serverStorageFull'
  | 'phoneStorageFull'
  | 'rejected'
  | 'failed';

/** Records arrive first, in pages of unknown number, and then photos. */
export type RestoreProgress =
  | {stage: 'records'; recordCount: number}
  | {stage: 'photos'; downloadedCount: number; photoCount: number};

/** Serializable, and replaced by a new object on each change. */
export interface SyncState {
  accountStep: AccountStep;
  status: SyncStatus;
  /** Why the last sync left work undone. */
  failure: FailureCause | null;
  /** Records of which the server lacks the latest version or a photo. */
  pendingCount: number;
  /**
   * Set from a successful `enterPassphrase` until everything has arrived, also
   * while `status` is `failed` or `offline`, and whenever photos download.
   */
  restore: RestoreProgress | null;
  /** Photos that exist neither on this phone nor on the server. */
  lostPhotoCount: number;
  /** Server records that fail authentication or validation, or need a newer app. */
  unreadableCount: number;
  /** Epoch milliseconds of the last sync that left nothing undone. */
  lastSyncedAt: number | null;
}

export const INITIAL_SYNC_STATE: SyncState = {
  accountStep: 'loading',
  status: 'off',
  failure: null,
  pendingCount: 0,
  restore: null,
  lostPhotoCount: 0,
  unreadableCount: 0,
  lastSyncedAt: null,
};
