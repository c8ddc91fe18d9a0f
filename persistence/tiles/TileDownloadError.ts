import {hasErrorCode} from '../../domain/errors';
import type {TileFailure} from '../../domain/geo/tileArea';

export class TileDownloadError extends Error {
  readonly failure: TileFailure;

  constructor(failure: TileFailure, message: string) {
    super(message);
    this.name = 'TileDownloadError';
    this.failure = failure;
  }
}

export function getTileFailure(error: unknown): TileFailure {
  if (error instanceof TileDownloadError) {
    return error.failure;
  }
  return hasErrorCode(error, 'storageFull') ? 'storageFull' : 'interrupted';
}
