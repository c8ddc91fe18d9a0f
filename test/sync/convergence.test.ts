import {setUpServer} from '../support/server';
import {generateOperations} from './support/operations';
import {Simulation} from './support/simulation';

/** In these, a restore ends the session of a phone at a passphrase step. */
const REGRESSION_SEEDS = [635, 841];

const firstSeed = Number(process.env.SYNC_FIRST_SEED ?? 1);
const seedCount = Number(process.env.SYNC_SEED_COUNT ?? 12);
const seeds = Array.from({length: seedCount}, (_, index) => firstSeed + index);

const server = setUpServer();

it.each([...new Set([...seeds, ...REGRESSION_SEEDS])])(
  "converges on the last writer's versions and photos with seed %i",
  async seed => {
    const simulation = new Simulation(server);
    await simulation.start();
    for (const operation of generateOperations(seed)) {
      await simulation.apply(operation);
    }

    await simulation.settle();

    const expected = await simulation.getExpectedState();
    expect({
      phones: await simulation.getPhoneStates(),
      discardedTitles: simulation.discardedTitles,
    }).toEqual({phones: [expected, expected, expected], discardedTitles: []});
  },
);
