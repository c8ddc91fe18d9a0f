import type {Server} from 'node:http';
import {Injectable, type BeforeApplicationShutdown} from '@nestjs/common';
import {HttpAdapterHost} from '@nestjs/core';

/** Below the 30 s after which orchestrators commonly send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Without it, a phone that loses coverage mid-upload blocks the shutdown. */
@Injectable()
export class ShutdownDeadline implements BeforeApplicationShutdown {
  constructor(private readonly adapterHost: HttpAdapterHost) {}

  beforeApplicationShutdown(): void {
    const server: Server = this.adapterHost.httpAdapter.getHttpServer();
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  }
}
