import pLimit from 'p-limit';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

/** Doubles with each failure. `random`, from 0 to 1, takes off up to half. */
function getRetryDelayMs(failureCount: number, random: number): number {
  const delayMs = FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1);
  return Math.min(delayMs, MAX_RETRY_DELAY_MS) * (1 - random / 2);
}

interface SchedulerCallbacks {
  /** Never rejects. Resolves false to be retried. */
  sync(signal: AbortSignal): Promise<boolean>;
  onBusyChange(isBusy: boolean): void;
}

/** Runs one sync or command at a time, and retries a failed sync. */
export class SyncScheduler {
  private readonly lock = pLimit(1);
  private hasStarted = false;
  private queuedSync: Promise<void> | null = null;
  private commandCount = 0;
  private syncController: AbortController | null = null;
  private commandController = new AbortController();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly callbacks: SchedulerCallbacks) {}

  get isStarted(): boolean {
    return this.hasStarted;
  }

  get hasQueuedSync(): boolean {
    return this.queuedSync !== null;
  }

  /** Aborted by the next `stop`. */
  get commandSignal(): AbortSignal {
    return this.commandController.signal;
  }

  start(): void {
    this.hasStarted = true;
    this.failureCount = 0;
  }

  /** Aborts the requests in flight, and resolves when nothing runs. */
  async stop(): Promise<void> {
    this.hasStarted = false;
    clearTimeout(this.retryTimer);
    this.syncController?.abort();
    this.commandController.abort();
    this.commandController = new AbortController();
    await this.lock(() => this.callbacks.onBusyChange(this.hasQueuedSync));
  }

  /** Resolves at the end of a sync that starts after this call. */
  requestSync(): Promise<void> {
    if (!this.hasStarted) {
      return Promise.resolve();
    }
    this.queuedSync ??= this.lock(() => this.runSync());
    this.callbacks.onBusyChange(true);
    return this.queuedSync;
  }

  /** Aborts a running sync, so that the user never waits for a transfer. */
  async runCommand<Result>(command: () => Promise<Result>): Promise<Result> {
    this.commandCount += 1;
    this.syncController?.abort();
    this.callbacks.onBusyChange(this.hasStarted);
    try {
      return await this.lock(command);
    } finally {
      this.commandCount -= 1;
      this.requestSync();
    }
  }

  private async runSync(): Promise<void> {
    this.queuedSync = null;
    clearTimeout(this.retryTimer);
    if (!this.hasStarted || this.commandCount > 0) {
      return;
    }
    const controller = new AbortController();
    this.syncController = controller;
    const isComplete = await this.callbacks.sync(controller.signal);
    this.syncController = null;
    if (controller.signal.aborted) {
      return;
    }
    this.failureCount = isComplete ? 0 : this.failureCount + 1;
    if (!isComplete) {
      this.retryTimer = setTimeout(
        () => this.requestSync(),
        getRetryDelayMs(this.failureCount, Math.random()),
      );
    }
    this.callbacks.onBusyChange(this.hasQueuedSync);
  }
}
