import {Module, type DynamicModule} from '@nestjs/common';
import {APP_FILTER, APP_GUARD, APP_PIPE} from '@nestjs/core';
import {ThrottlerModule} from '@nestjs/throttler';
import {AccountModule} from './account/account.module.js';
import {AuthModule} from './auth/auth.module.js';
import {SessionGuard} from './auth/session.guard.js';
import {CleanupModule} from './cleanup/cleanup.module.js';
import {SERVER_OPTIONS, type ServerOptions} from './config/server-options.js';
import {DatabaseModule} from './database/database.module.js';
import {FilesModule} from './files/files.module.js';
import {HealthModule} from './health/health.module.js';
import {ApiErrorFilter} from './http/api-error.filter.js';
import {
  createThrottlerOptions,
  RateLimitGuard,
} from './http/rate-limit.guard.js';
import {ShutdownDeadline} from './http/shutdown-deadline.js';
import {validationPipe} from './http/validation.js';
import {KeysModule} from './keys/keys.module.js';
import {SyncModule} from './sync/sync.module.js';

@Module({
  imports: [
    DatabaseModule,
    ThrottlerModule.forRootAsync({
      inject: [SERVER_OPTIONS],
      useFactory: (options: ServerOptions) =>
        createThrottlerOptions(options.rateLimits),
    }),
    AuthModule,
    AccountModule,
    KeysModule,
    SyncModule,
    FilesModule,
    HealthModule,
    CleanupModule,
  ],
  providers: [
    ShutdownDeadline,
    {provide: APP_FILTER, useClass: ApiErrorFilter},
    {provide: APP_PIPE, useValue: validationPipe},
    // Guards run in this order, and the rate limit reads the session.
    {provide: APP_GUARD, useClass: SessionGuard},
    {provide: APP_GUARD, useClass: RateLimitGuard},
  ],
})
export class AppModule {
  static register(options: ServerOptions): DynamicModule {
    return {
      module: AppModule,
      global: true,
      providers: [{provide: SERVER_OPTIONS, useValue: options}],
      exports: [SERVER_OPTIONS],
    };
  }
}
