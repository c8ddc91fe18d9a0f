import {describe, expect, it} from 'vitest';
import {formatCursor, parseCursor} from './cursor.js';

const state = {epoch: 'epoch', userId: 'user', lastSequence: 10};

describe('parseCursor', () => {
  it.each([0, 10])('returns the formatted sequence %i', sequence => {
    expect(parseCursor(state, formatCursor(state, sequence))).toBe(sequence);
  });

  it.each([
    'other.user.5',
    'epoch.other.5',
    'epoch.user.11',
    'epoch.user.-1',
    'epoch.user.1.5',
    'epoch.user.NaN',
    'epoch.user.',
  ])('throws cursor_invalid for %s', cursor => {
    expect(() => parseCursor(state, cursor)).toThrow(
      expect.objectContaining({code: 'cursor_invalid'}),
    );
  });
});
