import type {Clock} from '../../services/device';

/** Friday 15 January 2027, 10:00 in Madrid. */
export const DEFAULT_NOW = Date.parse('2027-01-15T10:00:00+01:00');

/** Time changes only through `set` and `advance`. */
export interface FakeClock extends Clock {
  /** Takes anything that `new Date` accepts. */
  set(instant: number | string | Date): void;
  advance(durationMs: number): void;
}

export function createFakeClock(initialNow: number = DEFAULT_NOW): FakeClock {
  let now = initialNow;
  return {
    now: () => now,
    set(instant) {
      now = new Date(instant).getTime();
    },
    advance(durationMs) {
      now += durationMs;
    },
  };
}
