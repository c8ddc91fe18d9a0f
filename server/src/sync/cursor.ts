import {ApiError} from '../http/api-error.js';

/** What a cursor is valid against. */
export interface SyncState {
  epoch: string;
  userId: string;
  lastSequence: number;
}

export function formatCursor(state: SyncState, sequence: number): string {
  return `${state.epoch}.${state.userId}.${sequence}`;
}

/** Returns the cursor's sequence number, or throws `cursor_invalid`. */
export function parseCursor(state: SyncState, cursor: string): number {
  const sequence = Number(cursor.match(/\.(\d+)$/)?.[1]);
  const isValid =
    sequence <= state.lastSequence && cursor === formatCursor(state, sequence);
  if (!isValid) {
    throw new ApiError(
      'cursor_invalid',
      'since is not a cursor of this account in the current epoch',
    );
  }
  return sequence;
}
