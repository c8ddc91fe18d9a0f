import type {Photo} from '../photos/photo';

export interface Take {
  species: string;
  count: number;
  /** The precinto number. */
  tagNumber: string | null;
}

export interface DayReport {
  recordKind: 'dayReport';
  id: string;
  updatedAt: number;
  /** May refer to a hunt that another phone deleted. */
  huntId: string;
  notes: string;
  takes: Take[];
  weather: string | null;
  photos: Photo[];
}

export const MAX_REPORT_PHOTO_COUNT = 20;

/** A hunt has several reports when two phones wrote one before syncing. */
export function groupReportsByHuntId(
  reports: DayReport[],
): Map<string, DayReport[]> {
  const reportsByHuntId = new Map<string, DayReport[]>();
  for (const report of reports) {
    const siblings = reportsByHuntId.get(report.huntId) ?? [];
    reportsByHuntId.set(report.huntId, [...siblings, report]);
  }
  return reportsByHuntId;
}
