import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import {getReminderChanges} from '../domain/reminders/reminders';
import {buildReminderNotification} from '../i18n/reminders';
import {combineSubscriptions, type Unsubscribe} from '../services/subscription';
import {selectDocuments} from './documents';
import {
  markNotificationsRequested,
  selectReminderHour,
  selectSettings,
} from './settings';
import type {RootState} from './store';
import {type AppThunk, watchForeground, watchState} from './thunk';

type ReminderStatus = 'ok' | 'permissionDenied' | 'failed';

const initialState: {status: ReminderStatus} = {status: 'ok'};

const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    setStatus(state, action: PayloadAction<ReminderStatus>) {
      state.status = action.payload;
    },
  },
});

export const remindersReducer = remindersSlice.reducer;

export function selectReminderStatus(state: RootState): ReminderStatus {
  return state.reminders.status;
}

/** Prompts at most once, and only when there is a reminder to schedule. */
function checkPermission(
  hasRemindersToSchedule: boolean,
): AppThunk<Promise<ReminderStatus>> {
  return async (dispatch, getState, {notifications}) => {
    if (await notifications.hasPermission()) {
      return 'ok';
    }
    if (selectSettings(getState()).hasRequestedNotifications) {
      return 'permissionDenied';
    }
    if (!hasRemindersToSchedule) {
      return 'ok';
    }
    const isGranted = await notifications.requestPermission();
    dispatch(markNotificationsRequested());
    return isGranted ? 'ok' : 'permissionDenied';
  };
}

/** Omits those of unreadable documents, which expire all the same. */
function getReconcilableIds(): AppThunk<Promise<string[]>> {
  return async (_dispatch, getState, {notifications, storage}) => {
    const unreadableIds =
      getState().documents.unreadableCount > 0
        ? await storage.records.getUnreadableIds('document')
        : [];
    // A reminder's id starts with its document's.
    return (await notifications.getScheduledIds()).filter(
      id => !unreadableIds.some(documentId => id.startsWith(documentId)),
    );
  };
}

function reconcileReminders(): AppThunk<Promise<ReminderStatus>> {
  return async (dispatch, getState, {clock, notifications}) => {
    const scheduledIds = await dispatch(getReconcilableIds());
    const {remindersToSchedule, idsToCancel} = getReminderChanges(
      selectDocuments(getState()),
      {
        now: clock.now(),
        reminderHour: selectReminderHour(getState()),
        scheduledIds,
      },
    );
    if (idsToCancel.length > 0) {
      await notifications.cancel(idsToCancel);
    }
    const status = await dispatch(
      checkPermission(remindersToSchedule.length > 0),
    );
    if (status === 'ok') {
      await Promise.all(
        remindersToSchedule.map(reminder =>
          notifications.schedule(buildReminderNotification(reminder)),
        ),
      );
    }
    return status;
  };
}

/** Keeps the system's scheduled notifications equal to the documents' reminders. */
export function startReminders(): AppThunk<Unsubscribe> {
  return dispatch => {
    const runSerially = pLimit(1);
    const requestReconciliation = (): void => {
      // A queued run reads the latest state, so a second one would add nothing.
      runSerially.clearQueue();
      runSerially(async () => {
        const status = await dispatch(reconcileReminders()).catch(
          (): ReminderStatus => 'failed',
        );
        dispatch(remindersSlice.actions.setStatus(status));
      });
    };
    requestReconciliation();
    return combineSubscriptions([
      dispatch(watchState(selectDocuments, requestReconciliation)),
      dispatch(watchState(selectReminderHour, requestReconciliation)),
      dispatch(watchForeground(requestReconciliation)),
      runSerially.clearQueue,
    ]);
  };
}
