import {Module, type DynamicModule} from '@nestjs/common';
import {AppModule} from '../src/app.module.js';
import {DEFAULT_RATE_LIMITS} from '../src/config/limits.js';
import {DevController} from './dev.controller.js';
import {FakeApple} from './fake-apple.js';

/** The app's tests sign in many times a minute from one address. */
const ANONYMOUS_RATE_LIMIT = 10_000;

@Module({controllers: [DevController]})
export class DevModule {
  static register(databaseUrl: string, fakeApple: FakeApple): DynamicModule {
    const appModule = AppModule.register({
      databaseUrl,
      trustedProxyCount: 0,
      rateLimits: {...DEFAULT_RATE_LIMITS, anonymous: ANONYMOUS_RATE_LIMIT},
      apple: fakeApple,
    });
    return {
      module: DevModule,
      imports: [appModule],
      providers: [{provide: FakeApple, useValue: fakeApple}],
    };
  }
}
