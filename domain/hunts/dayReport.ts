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
