import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import {AuthService} from '../auth/auth.service.js';
import {FilesService} from '../files/files.service.js';
import {describeError} from '../http/describe-error.js';

const CLEANUP_INTERVAL_MS = 15 * 60 * 1000;

/** Runs on every instance: each step is idempotent and takes its own locks. */
@Injectable()
export class CleanupService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(CleanupService.name);
  private timer?: NodeJS.Timeout;
  private currentRun?: Promise<void>;
  private isShuttingDown = false;

  constructor(
    private readonly authService: AuthService,
    private readonly filesService: FilesService,
  ) {}

  onApplicationBootstrap(): void {
    this.timer = setInterval(() => {
      this.currentRun ??= this.runCleanup().finally(() => {
        this.currentRun = undefined;
      });
    }, CLEANUP_INTERVAL_MS);
  }

  async onModuleDestroy(): Promise<void> {
    this.isShuttingDown = true;
    clearInterval(this.timer);
    await this.currentRun;
  }

  /** Never rejects: the next run retries what this one could not do. */
  async runCleanup(): Promise<void> {
    try {
      const deletedSessions = await this.authService.deleteExpiredSessions();
      const deletedFiles = await this.deleteUnreferencedFiles();
      this.logger.log({deletedSessions, deletedFiles});
    } catch (error) {
      this.logger.error(`Clean-up failed: ${describeError(error)}`);
    }
  }

  private async deleteUnreferencedFiles(): Promise<number> {
    let fileCount = 0;
    for (const userId of await this.filesService.findUsersDueForCleanup()) {
      if (this.isShuttingDown) {
        break;
      }
      try {
        fileCount += await this.filesService.deleteUnreferencedFiles(userId);
      } catch (error) {
        // The account may have been deleted since it was listed.
        this.logger.warn(`Clean-up skipped a user: ${describeError(error)}`);
      }
    }
    return fileCount;
  }
}
