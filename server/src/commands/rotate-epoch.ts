import {
  databaseEnvironmentSchema,
  parseEnvironment,
} from '../config/environment.js';
import {Database} from '../database/database.js';
import {SyncStateRepository} from '../sync/sync-state.repository.js';
import {runCommand} from './run-command.js';

await runCommand(async () => {
  const environment = parseEnvironment(databaseEnvironmentSchema, process.env);
  const database = new Database({databaseUrl: environment.DATABASE_URL});
  const epoch = await new SyncStateRepository().rotateEpoch(database);
  await database.onApplicationShutdown();
  console.log(`New sync epoch ${epoch}: every phone will do a full resync.`);
});
