import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {type CalendarDate, toCalendarDate} from '../domain/calendarDate';
import type {Unsubscribe} from '../services/subscription';
import type {RootState} from './store';
import {type AppThunk, watchForeground} from './thunk';

const MINUTE_MS = 60_000;

const timeSlice = createSlice({
  name: 'time',
  initialState: {now: 0},
  reducers: {
    setNow(state, action: PayloadAction<number>) {
      state.now = action.payload;
    },
  },
});

export const timeReducer = timeSlice.reducer;

/** Epoch milliseconds, at most a minute old. */
export function selectNow(state: RootState): number {
  return state.time.now;
}

export const selectToday = createSelector(
  [selectNow],
  (now): CalendarDate => toCalendarDate(now),
);

/** Updates `now` at the start of each minute, and on foreground. */
export function startClock(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, {clock}) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const updateNow = (): void => {
      const now = clock.now();
      dispatch(timeSlice.actions.setNow(now));
      clearTimeout(timer);
      timer = setTimeout(updateNow, MINUTE_MS - (now % MINUTE_MS));
    };
    updateNow();
    const unsubscribe = dispatch(watchForeground(updateNow));
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  };
}
