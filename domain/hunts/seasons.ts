import {startOfDay} from 'date-fns/startOfDay';
import {normalizeName} from '../normalizeName';
import type {DayReport, Take} from './dayReport';
import type {Hunt} from './hunt';

const APRIL_MONTH_INDEX = 3;

export type SpeciesTotal = Pick<Take, 'species' | 'count'>;

export interface Season {
  /** 2026 for the season from 1 April 2026 to 31 March 2027. */
  startYear: number;
  hunts: Hunt[];
  /** Two hunts on one day count once. */
  dayCount: number;
  totals: SpeciesTotal[];
}

function getSeasonStartYear(instant: number): number {
  const date = new Date(instant);
  return date.getFullYear() - (date.getMonth() < APRIL_MONTH_INDEX ? 1 : 0);
}

/** Largest first. Names that differ only in case or accents are one species. */
export function sumTakes(reports: DayReport[]): SpeciesTotal[] {
  const totalsByKey = new Map<string, SpeciesTotal>();
  for (const {species, count} of reports.flatMap(report => report.takes)) {
    const key = normalizeName(species);
    const total = totalsByKey.get(key) ?? {species, count: 0};
    totalsByKey.set(key, {...total, count: total.count + count});
  }
  return [...totalsByKey.values()].sort((a, b) => b.count - a.count);
}

/** Seasons, and the hunts in each, keep the order of `startedHunts`. */
export function getSeasons(
  startedHunts: Hunt[],
  reportsByHuntId: Map<string, DayReport[]>,
): Season[] {
  const huntsByStartYear = new Map<number, Hunt[]>();
  for (const hunt of startedHunts) {
    const startYear = getSeasonStartYear(hunt.startsAt);
    const hunts = huntsByStartYear.get(startYear) ?? [];
    hunts.push(hunt);
    huntsByStartYear.set(startYear, hunts);
  }
  return [...huntsByStartYear].map(([startYear, hunts]) => ({
    startYear,
    hunts,
    dayCount: new Set(hunts.map(hunt => startOfDay(hunt.startsAt).getTime()))
      .size,
    totals: sumTakes(hunts.flatMap(hunt => reportsByHuntId.get(hunt.id) ?? [])),
  }));
}
