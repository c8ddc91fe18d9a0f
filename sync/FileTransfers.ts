import pLimit from 'p-limit';
import {getFailureCause, isOutage} from './failures';

const CONCURRENCY = 4;
/** After this many in a row, the fault does not lie with one file. */
const MAX_OUTAGE_COUNT = 2 * CONCURRENCY;

/** Transfers a few files at a time, and skips the rest when none can succeed. */
export class FileTransfers {
  private outageCount = 0;
  private isStorageFull = false;

  constructor(private readonly reportError: (error: unknown) => void) {}

  /** Settles only when no transfer is in flight. */
  async run<Item>(
    items: Item[],
    transfer: (item: Item) => Promise<void>,
  ): Promise<void> {
    const fatalErrors: unknown[] = [];
    await pLimit(CONCURRENCY).map(items, async item => {
      if (fatalErrors.length === 0 && this.canContinue()) {
        await this.attempt(() => transfer(item)).catch(error =>
          fatalErrors.push(error),
        );
      }
    });
    if (fatalErrors.length > 0) {
      throw fatalErrors[0];
    }
  }

  private canContinue(): boolean {
    return !this.isStorageFull && this.outageCount < MAX_OUTAGE_COUNT;
  }

  private async attempt(transfer: () => Promise<void>): Promise<void> {
    try {
      await transfer();
      this.outageCount = 0;
    } catch (error) {
      const cause = getFailureCause(error);
      this.outageCount += isOutage(error) ? 1 : 0;
      this.isStorageFull ||=
        cause === 'serverStorageFull' || cause === 'phoneStorageFull';
      this.reportError(error);
    }
  }
}
