export const HUNT_KINDS = ['driven', 'beat', 'other'] as const;

export type HuntKind = (typeof HUNT_KINDS)[number];

export interface Hunt {
  recordKind: 'hunt';
  id: string;
  updatedAt: number;
  title: string;
  kind: HuntKind;
  /** Epoch milliseconds. */
  startsAt: number;
  organiser: string;
  organiserContact: string;
  meetingText: string;
  meetingLat: number | null;
  meetingLng: number | null;
  species: string[];
  rules: string;
  /** May refer to a deleted ground. */
  groundId: string | null;
  standLabel: string | null;
  standLat: number | null;
  standLng: number | null;
}

/** A day report is allowed from then on. */
export function hasHuntStarted({startsAt}: Hunt, now: number): boolean {
  return startsAt <= now;
}
