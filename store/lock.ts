import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {createMessages} from '../i18n/createMessages';
import {intl} from '../i18n/intl';
import type {Unsubscribe} from '../services/subscription';
import {selectIsAppLockEnabled, setAppLockEnabled} from './settings';
import type {RootState} from './store';
import type {AppThunk} from './thunk';

const LOCK_AFTER_BACKGROUND_MS = 60_000;

/** An unlock this recent also covers entering Inspection. */
const RECENT_UNLOCK_MS = 15_000;

const prompts = createMessages('lockPrompts', {
  unlock: 'Desbloquea Morral',
  enterInspection: 'Abre la inspección',
  leaveInspection: 'Sal de la inspección',
  changeLock: 'Confirma que eres tú',
});

interface LockState {
  /** Ignored while the app lock is disabled. */
  isLocked: boolean;
  isPromptOpen: boolean;
  isInspectionOpen: boolean;
  unlockedAt: number | null;
  /** In the background: the later of leaving and the last successful check. */
  absentSince: number | null;
}

const initialState: LockState = {
  isLocked: true,
  isPromptOpen: false,
  isInspectionOpen: false,
  unlockedAt: null,
  absentSince: null,
};

const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    markBackground(state, {payload: now}: PayloadAction<number>) {
      state.absentSince ??= now;
    },
    markForeground(state, {payload: now}: PayloadAction<number>) {
      // The absolute value also locks after the clock was set back.
      const absenceMs = Math.abs(now - (state.absentSince ?? now));
      if (absenceMs >= LOCK_AFTER_BACKGROUND_MS) {
        state.isLocked = true;
        state.unlockedAt = null;
      }
      state.absentSince = null;
    },
    // Android's passcode prompt keeps the app in the background while it is open.
    markVerified(state, {payload: now}: PayloadAction<number>) {
      state.isLocked = false;
      state.absentSince = state.absentSince === null ? null : now;
    },
    setUnlockedAt(state, action: PayloadAction<number>) {
      state.unlockedAt = action.payload;
    },
    setInspectionOpen(state, action: PayloadAction<boolean>) {
      state.isInspectionOpen = action.payload;
    },
    setPromptOpen(state, action: PayloadAction<boolean>) {
      state.isPromptOpen = action.payload;
    },
  },
});

export const lockReducer = lockSlice.reducer;

export const {setInspectionOpen} = lockSlice.actions;
const {
  markBackground,
  markForeground,
  markVerified,
  setPromptOpen,
  setUnlockedAt,
} = lockSlice.actions;

export function selectIsLocked(state: RootState): boolean {
  return selectIsAppLockEnabled(state) && state.lock.isLocked;
}

/** Passes without a prompt once the phone has no passcode to ask for. */
function verifyUser(prompt: keyof typeof prompts): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {biometrics, clock}) => {
    if (getState().lock.isPromptOpen) {
      return false;
    }
    dispatch(setPromptOpen(true));
    try {
      const isAvailable = (await biometrics.getAvailability()) === 'available';
      const isVerified =
        !isAvailable ||
        (await biometrics.authenticate(intl.formatMessage(prompts[prompt])));
      if (isVerified) {
        dispatch(markVerified(clock.now()));
      }
      return isVerified;
    } finally {
      dispatch(setPromptOpen(false));
    }
  };
}

export function unlockApp(): AppThunk {
  return async (dispatch, _getState, {clock}) => {
    if (await dispatch(verifyUser('unlock'))) {
      dispatch(setUnlockedAt(clock.now()));
    }
  };
}

export function authorizeInspectionEntry(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {clock}) => {
    const {unlockedAt} = getState().lock;
    const isUnlockRecent =
      unlockedAt !== null &&
      Math.abs(clock.now() - unlockedAt) < RECENT_UNLOCK_MS;
    return (
      !selectIsAppLockEnabled(getState()) ||
      isUnlockRecent ||
      dispatch(verifyUser('enterInspection'))
    );
  };
}

/** Guards every way out of Inspection. The lock screen has its own prompt. */
export function authorizeInspectionExit(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const {isInspectionOpen, isLocked} = getState().lock;
    const needsCheck =
      selectIsAppLockEnabled(getState()) && isInspectionOpen && !isLocked;
    return !needsCheck || dispatch(verifyUser('leaveInspection'));
  };
}

type AppLockOutcome = 'changed' | 'notVerified' | 'noPasscode' | 'unsupported';

/** Rejects with AppError `storageFull`, and then changes nothing. */
export function changeAppLock(
  isEnabled: boolean,
): AppThunk<Promise<AppLockOutcome>> {
  return async (dispatch, _getState, {biometrics, preferenceStorage}) => {
    const availability = await biometrics.getAvailability();
    if (isEnabled && availability !== 'available') {
      return availability;
    }
    if (!(await dispatch(verifyUser('changeLock')))) {
      return 'notVerified';
    }
    // A lock that cannot be stored would be off again at the next launch.
    await preferenceStorage.writeAll();
    dispatch(setAppLockEnabled(isEnabled));
    return 'changed';
  };
}

/** Locks the app when it returns from a minute in the background. */
export function startAppLock(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, {appState, clock}) =>
    appState.addListener(status => {
      if (status === 'background') {
        dispatch(markBackground(clock.now()));
      } else if (status === 'active') {
        dispatch(markForeground(clock.now()));
      }
    });
}
