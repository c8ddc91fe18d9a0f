import type {Services} from '../services/services';

export type StorageServices = Pick<
  Services,
  | 'clock'
  | 'crypto'
  | 'fileSystem'
  | 'images'
  | 'keyValueStorage'
  | 'secureStorage'
>;

export interface StorageContext extends StorageServices {
  /** Throws while the storage is not open. */
  getDeviceKey(): Uint8Array;
  /**
   * Runs `task` after every earlier task, and rejects if the storage is not
   * open by then. The lock is not reentrant.
   */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
}
