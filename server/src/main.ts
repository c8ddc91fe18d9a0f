import {ConsoleLogger} from '@nestjs/common';
import {AppModule} from './app.module.js';
import {APPLE_ORIGIN, createAppleKeySet} from './auth/apple/apple-key-set.js';
import {HttpAppleTokenClient} from './auth/apple/apple-token-client.js';
import {runCommand} from './commands/run-command.js';
import {
  parseEnvironment,
  productionEnvironmentSchema,
} from './config/environment.js';
import {DEFAULT_RATE_LIMITS} from './config/limits.js';
import {createApp, enableGracefulShutdown} from './create-app.js';

await runCommand(async () => {
  const environment = parseEnvironment(
    productionEnvironmentSchema,
    process.env,
  );
  const appModule = AppModule.register({
    databaseUrl: environment.DATABASE_URL,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    rateLimits: DEFAULT_RATE_LIMITS,
    apple: {
      clientIds: [
        environment.APPLE_BUNDLE_ID,
        environment.APPLE_SERVICES_ID,
      ].filter(clientId => clientId !== undefined),
      keySet: createAppleKeySet(APPLE_ORIGIN),
      tokenClient: new HttpAppleTokenClient({
        origin: APPLE_ORIGIN,
        teamId: environment.APPLE_TEAM_ID,
        keyId: environment.APPLE_KEY_ID,
        privateKey: environment.APPLE_PRIVATE_KEY,
        servicesId: environment.APPLE_SERVICES_ID,
        redirectUri: environment.APPLE_REDIRECT_URI,
      }),
    },
  });
  const logger = new ConsoleLogger({json: true});
  const app = await createApp(appModule, logger);
  enableGracefulShutdown(app);
  await app.listen(environment.PORT);
  logger.log(`Listening on port ${environment.PORT}`);
});
