import {setUpServer} from '../support/server';
import {generateOperations} from './support/operations';
import {Simulation} from './support/simulation';

const firstSeed = Number(process.env.SYNC_FIRST_SEED ?? 1);
const seedCount = Number(process.env.SYNC_SEED_COUNT ?? 12);
const seeds = Array.from({length: seedCount}, (_, index) => firstSeed + index);

const server = setUpServer();

it.each(seeds)(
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
