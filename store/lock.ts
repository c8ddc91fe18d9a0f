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
}

const initialState: LockState = {
  isLocked: true,
  isPromptOpen: false,
  isInspectionOpen: false,
  unlockedAt: null,
};

const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    markLocked(state) {
      state.isLocked = true;
      state.unlockedAt = null;
    },
    markUnlocked(state, action: PayloadAction<number | null>) {
      state.isLocked = false;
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
const {markLocked, markUnlocked, setPromptOpen} = lockSlice.actions;

export function selectIsLocked(state: RootState): boolean {
  return selectIsAppLockEnabled(state) && state.lock.isLocked;
}

/** Passes without a prompt once the phone has no passcode to ask for. */
function verifyUser(prompt: keyof typeof prompts): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {biometrics}) => {
    if (getState().lock.isPromptOpen) {
      return false;
    }
    dispatch(setPromptOpen(true));
    try {
      const isAvailable = (await biometrics.getAvailability()) === 'available';
      return (
        !isAvailable ||
        (await biometrics.authenticate(intl.formatMessage(prompts[prompt])))
      );
    } finally {
      dispatch(setPromptOpen(false));
    }
  };
}

export function unlockApp(): AppThunk {
  return async (dispatch, _getState, {clock}) => {
    if (await dispatch(verifyUser('unlock'))) {
      dispatch(markUnlocked(clock.now()));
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

export function changeAppLock(
  isEnabled: boolean,
): AppThunk<Promise<AppLockOutcome>> {
  return async (dispatch, _getState, {biometrics}) => {
    const availability = await biometrics.getAvailability();
    if (isEnabled && availability !== 'available') {
      return availability;
    }
    if (!(await dispatch(verifyUser('changeLock')))) {
      return 'notVerified';
    }
    dispatch(markUnlocked(null));
    dispatch(setAppLockEnabled(isEnabled));
    return 'changed';
  };
}

/** Locks the app when it returns from a minute in the background. */
export function startAppLock(): AppThunk<Unsubscribe> {
  return (dispatch, getState, {appState, clock}) => {
    let backgroundedAt: number | null = null;
    return appState.addListener(status => {
      // Android's passcode prompt sends the app to the background itself.
      if (status === 'background' && !getState().lock.isPromptOpen) {
        backgroundedAt ??= clock.now();
      } else if (status === 'active' && backgroundedAt !== null) {
        // The absolute value also locks after the clock was set back.
        if (
          Math.abs(clock.now() - backgroundedAt) >= LOCK_AFTER_BACKGROUND_MS
        ) {
          dispatch(markLocked());
        }
        backgroundedAt = null;
      }
    });
  };
}
