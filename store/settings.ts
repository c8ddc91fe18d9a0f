import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_REMINDER_HOUR} from '../domain/reminders/reminders';
import type {RootState} from './store';

export type ThemePreference = 'system' | 'light' | 'dark';

interface Settings {
  hasSeenWelcome: boolean;
  hasRequestedNotifications: boolean;
  isAppLockEnabled: boolean;
  reminderHour: number;
  theme: ThemePreference;
}

const initialState: Settings = {
  hasSeenWelcome: false,
  hasRequestedNotifications: false,
  isAppLockEnabled: false,
  reminderHour: DEFAULT_REMINDER_HOUR,
  theme: 'system',
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    completeWelcome(state) {
      state.hasSeenWelcome = true;
    },
    markNotificationsRequested(state) {
      state.hasRequestedNotifications = true;
    },
    setAppLockEnabled(state, action: PayloadAction<boolean>) {
      state.isAppLockEnabled = action.payload;
    },
    setReminderHour(state, action: PayloadAction<number>) {
      state.reminderHour = action.payload;
    },
    setTheme(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
    resetSettings: () => initialState,
  },
});

export const settingsReducer = settingsSlice.reducer;

export const {
  completeWelcome,
  markNotificationsRequested,
  resetSettings,
  setAppLockEnabled,
  setReminderHour,
  setTheme,
} = settingsSlice.actions;

export function selectSettings(state: RootState): Settings {
  return state.settings;
}

export function selectIsAppLockEnabled(state: RootState): boolean {
  return state.settings.isAppLockEnabled;
}

export function selectReminderHour(state: RootState): number {
  return state.settings.reminderHour;
}

export function selectThemePreference(state: RootState): ThemePreference {
  return state.settings.theme;
}
