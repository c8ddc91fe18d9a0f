import type {AppStorage} from '../persistence/storage';
import type {CryptoService} from '../services/crypto';
import type {ApiClient} from './apiClient';
import type {SyncStateStore} from './SyncStateStore';

/** What the steps of one sync share. */
export interface SyncRun {
  api: ApiClient;
  crypto: CryptoService;
  storage: AppStorage;
  state: SyncStateStore;
  keyId: string;
  accountKey: Uint8Array;
  /**
   * Notes an error that concerns one record or file, so that the others
   * continue. Rethrows an error that ends the whole sync.
   */
  reportError(error: unknown): void;
}

export async function updatePendingCount(
  storage: AppStorage,
  state: SyncStateStore,
): Promise<void> {
  const summaries = await storage.syncQueue.getSummaries();
  state.update({pendingCount: summaries.filter(item => item.isPending).length});
}
