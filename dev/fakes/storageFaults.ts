import {AppError} from '../../domain/errors';

type WriteKind = 'store' | 'remove' | 'keystore';

/** Failure injection, shared by the key-value, keystore and file fakes. */
export interface StorageFaults {
  /** Writes that store data reject with `storageFull`. Removals succeed. */
  isDiskFull: boolean;
  /** Every keystore call rejects with `keystoreUnavailable`. */
  isKeystoreUnavailable: boolean;
  /** Attempted writes and removals, across all three stores. */
  writeCount: number;
  /** Rejects the `writeNumber`th write from now (1 is the next) and all later ones. */
  failFromWrite(writeNumber: number): void;
  /**
   * Like `failFromWrite`, but the writes never settle, as when the process is
   * killed. Resolves when the first of them is attempted.
   */
  interruptFromWrite(writeNumber: number): Promise<void>;
  /** Removes every injected failure. */
  reset(): void;
  /** The fakes await this before each write. */
  checkWrite(kind: WriteKind): Promise<void>;
}

export function createKeystoreError(): AppError {
  return new AppError('keystoreUnavailable', 'Injected keystore failure');
}

export function createStorageFaults(): StorageFaults {
  let firstFailingWrite = Infinity;
  let onInterrupt: (() => void) | null = null;

  const faults: StorageFaults = {
    isDiskFull: false,
    isKeystoreUnavailable: false,
    writeCount: 0,
    failFromWrite(writeNumber) {
      firstFailingWrite = faults.writeCount + writeNumber;
      onInterrupt = null;
    },
    interruptFromWrite(writeNumber) {
      faults.failFromWrite(writeNumber);
      return new Promise(resolve => {
        onInterrupt = resolve;
      });
    },
    reset() {
      faults.isDiskFull = false;
      faults.isKeystoreUnavailable = false;
      faults.failFromWrite(Infinity);
    },
    async checkWrite(kind) {
      faults.writeCount += 1;
      const isFailing = faults.writeCount >= firstFailingWrite;
      if (isFailing && onInterrupt) {
        onInterrupt();
        await new Promise(() => {});
      }
      if (kind === 'keystore' && (isFailing || faults.isKeystoreUnavailable)) {
        throw createKeystoreError();
      }
      if (isFailing || (kind === 'store' && faults.isDiskFull)) {
        throw new AppError(
          'storageFull',
          `Injected failure of write ${faults.writeCount}`,
        );
      }
    },
  };
  return faults;
}
