import {createEmitter} from '../services/emitter';
import {INITIAL_SYNC_STATE, type SyncState, type SyncStatus} from './syncState';

interface Facts extends Omit<SyncState, 'status'> {
  isConnected: boolean;
  /** A sync is running or queued. */
  isSyncing: boolean;
}

const INITIAL_FACTS: Facts = {
  ...INITIAL_SYNC_STATE,
  isConnected: true,
  isSyncing: false,
};

function getStatus(facts: Facts): SyncStatus {
  const {accountStep} = facts;
  if (accountStep === 'loading') {
    return facts.failure === null ? 'off' : 'failed';
  }
  if (accountStep === 'signedOut') {
    return 'off';
  }
  if (accountStep !== 'ready' && accountStep !== 'checkingKey') {
    return 'actionRequired';
  }
  if (!facts.isConnected) {
    return 'offline';
  }
  if (facts.isSyncing) {
    return 'syncing';
  }
  if (facts.failure !== null) {
    return 'failed';
  }
  const isComplete =
    accountStep === 'ready' &&
    facts.pendingCount === 0 &&
    facts.restore === null;
  return isComplete ? 'upToDate' : 'syncing';
}

/** Derives the public state, and emits it when it changes. */
export class SyncStateStore {
  readonly changes = createEmitter<SyncState>();
  private facts = INITIAL_FACTS;
  private state = INITIAL_SYNC_STATE;

  get(): SyncState {
    return this.state;
  }

  update(update: Partial<Facts>): void {
    this.facts = {...this.facts, ...update};
    const {facts} = this;
    const state: SyncState = {
      accountStep: facts.accountStep,
      status: getStatus(facts),
      failure: facts.failure,
      pendingCount: facts.pendingCount,
      restore: facts.restore,
      lostPhotoCount: facts.lostPhotoCount,
      unreadableCount: facts.unreadableCount,
      lastSyncedAt: facts.lastSyncedAt,
    };
    if (JSON.stringify(state) !== JSON.stringify(this.state)) {
      this.state = state;
      this.changes.emit(state);
    }
  }

  /** Clears everything that describes the previous account. */
  reset(accountStep: SyncState['accountStep']): void {
    this.update({...INITIAL_SYNC_STATE, accountStep});
  }
}
