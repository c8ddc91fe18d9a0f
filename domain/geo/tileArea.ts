import type {TileRegion} from './tiles';

export type TileFailure =
  | 'interrupted'
  | 'network'
  | 'server'
  | 'storageFull'
  | 'tooLarge';

/** A ground has at most one `ready` area, and one that is not ready. */
export interface TileArea extends TileRegion {
  id: string;
  groundId: string;
  state: 'downloading' | 'ready' | 'failed';
  /** Null unless `state` is `failed`. */
  failure: TileFailure | null;
  sizeBytes: number;
  /** Epoch milliseconds. Null until the area is ready. */
  downloadedAt: number | null;
}
