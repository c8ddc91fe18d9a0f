import fc from 'fast-check';

const OPERATION_COUNT = 50;
const HOUR_MS = 60 * 60 * 1000;

const OPERATION_WEIGHTS = {
  add: 3,
  edit: 4,
  replacePhoto: 4,
  addPhoto: 2,
  remove: 2,
  openForm: 2,
  saveForm: 2,
  skewClock: 3,
  restart: 2,
  sync: 16,
  switchAccount: 2,
  backUpServer: 2,
  restoreServer: 2,
  cleanUpServer: 2,
};

const FAULT_WEIGHTS = {
  none: 3,
  loseRequest: 1,
  loseResponse: 1,
  loseConnection: 1,
  editMeanwhile: 1,
  syncOtherMeanwhile: 1,
};

export interface Operation {
  type: keyof typeof OPERATION_WEIGHTS;
  phoneIndex: number;
  /** Selects the document or the account. */
  choice: number;
  skewMs: number;
  /** Applies to the request at `requestIndex`, in operations that go online. */
  fault: keyof typeof FAULT_WEIGHTS;
  requestIndex: number;
}

function chooseByWeight<Name extends string>(weights: Record<Name, number>) {
  return fc.oneof(
    ...Object.entries<number>(weights).map(([name, weight]) => ({
      arbitrary: fc.constant(name as Name),
      weight,
    })),
  );
}

const operationArbitrary = fc.record({
  type: chooseByWeight(OPERATION_WEIGHTS),
  phoneIndex: fc.nat(2),
  choice: fc.nat(11),
  skewMs: fc.constantFrom(
    1,
    HOUR_MS,
    -HOUR_MS,
    8760 * HOUR_MS,
    -8760 * HOUR_MS,
  ),
  fault: chooseByWeight(FAULT_WEIGHTS),
  requestIndex: fc.nat(5),
});

export function generateOperations(seed: number): Operation[] {
  return fc.sample(operationArbitrary, {
    seed,
    numRuns: OPERATION_COUNT,
    unbiased: true,
  });
}
