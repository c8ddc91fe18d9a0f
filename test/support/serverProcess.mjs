/* eslint-env es2022, node */
// The child process of startServer: the development server on a temporary
// database, with an operator's actions available through IPC.
import {DevModule} from '../../server/dev/dev.module.js';
import {FakeApple} from '../../server/dev/fake-apple.js';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../server/dev/prepare-database.js';
import {CleanupService} from '../../server/src/cleanup/cleanup.service.js';
import {createApp} from '../../server/src/create-app.js';
import {Database} from '../../server/src/database/database.js';
import {SyncStateRepository} from '../../server/src/sync/sync-state.repository.js';

const logger = {log() {}, warn: console.warn, error: console.error};

async function main() {
  const databaseUrl = await createTemporaryDatabase('app');
  const devModule = DevModule.register(databaseUrl, await FakeApple.create());
  const app = await createApp(devModule, logger);
  const database = app.get(Database);
  const actions = {
    query: async (text, values) => (await database.query(text, values)).rows,
    rotateEpoch: () => new SyncStateRepository().rotateEpoch(database),
    runCleanup: () => app.get(CleanupService).runCleanup(),
  };

  process.on('message', ({requestId, action, parameters}) => {
    actions[action](...parameters).then(
      result => process.send({requestId, result}),
      error => process.send({requestId, error: String(error)}),
    );
  });
  // The channel also closes when the test process is killed.
  process.on('disconnect', async () => {
    app.getHttpServer().closeAllConnections();
    await app.close();
    await dropDatabase(databaseUrl);
  });

  await app.listen(0, '127.0.0.1');
  process.send({url: await app.getUrl()});
}

main();
