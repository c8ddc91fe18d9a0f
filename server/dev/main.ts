import {ConsoleLogger} from '@nestjs/common';
import {runCommand} from '../src/commands/run-command.js';
import {createApp, enableGracefulShutdown} from '../src/create-app.js';
import {DevModule} from './dev.module.js';
import {loadDevEnvironment} from './environment.js';
import {FakeApple} from './fake-apple.js';
import {DatabaseUnreachableError, prepareDatabase} from './prepare-database.js';

const LOCAL_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

async function startDevServer(): Promise<void> {
  const {DATABASE_URL, DEV_HOST, PORT} = loadDevEnvironment();
  const [fakeApple] = await Promise.all([
    FakeApple.create(),
    prepareDatabase(DATABASE_URL),
  ]);
  const app = await createApp(
    DevModule.register(DATABASE_URL, fakeApple),
    new ConsoleLogger({logLevels: ['warn', 'error', 'fatal']}),
  );
  app.enableCors({origin: LOCAL_ORIGIN, exposedHeaders: ['Retry-After']});
  enableGracefulShutdown(app);
  await app.listen(PORT, DEV_HOST);
  console.log(`Morral dev server listening on ${await app.getUrl()}`);
}

await runCommand(async () => {
  try {
    await startDevServer();
  } catch (error) {
    if (!(error instanceof DatabaseUnreachableError)) {
      throw error;
    }
    // The exit code stays 0, so that the app keeps running without sync.
    console.warn(
      `${error.message}. Sign-in and sync are off: start PostgreSQL or set DATABASE_URL.`,
    );
  }
});
