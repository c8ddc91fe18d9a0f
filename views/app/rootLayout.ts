import {loadRoute} from '../../helpers/screenDefinition';
import {selectStorageStatus} from '../../store/launch';
import {authorizeInspectionExit, selectIsLocked} from '../../store/lock';
import {selectSettings} from '../../store/settings';
import type {RootState} from '../../store/store';
import type {AppThunk} from '../../store/thunk';
import {documentDetailScreen} from '../documents/screens';
import {homeScreen} from '../home/screens';
import {inspectionScreen} from '../inspection/screens';
import {lockScreen} from '../lock/screens';
import {recoveryScreen} from '../recovery/screens';
import {welcomeScreen} from '../welcome/screens';
import {TABS} from './tabs';

type Root = 'welcome' | 'tabs' | 'recovery';

/** Null while storage is opening or being wiped. */
export function selectRoot(state: RootState): Root | null {
  switch (selectStorageStatus(state)) {
    case 'closed':
      return null;
    case 'open':
      return selectSettings(state).hasSeenWelcome ? 'tabs' : 'welcome';
    default:
      return 'recovery';
  }
}

export function showRoot(): AppThunk {
  return async (_dispatch, getState, {navigation}) => {
    const root = selectRoot(getState());
    if (root === 'tabs') {
      await Promise.all([homeScreen.load(), inspectionScreen.load()]);
      await navigation.setTabs(TABS);
    } else if (root !== null) {
      const screen = root === 'welcome' ? welcomeScreen : recoveryScreen;
      await screen.load();
      await navigation.setRoot(screen.name);
    }
  };
}

/** The overlay closes itself once the app is unlocked. */
export function showLockIfLocked(): AppThunk {
  return async (_dispatch, getState, {navigation}) => {
    if (selectIsLocked(getState())) {
      await navigation.open(homeScreen.name, await loadRoute(lockScreen));
    }
  };
}

/** Opens it as a modal, so that a form underneath keeps its text. */
export function showReminderDocument(documentId: string): AppThunk {
  return async (dispatch, getState, {navigation}) => {
    if (
      selectRoot(getState()) === 'tabs' &&
      (await dispatch(authorizeInspectionExit()))
    ) {
      const route = await loadRoute(documentDetailScreen, {documentId});
      await navigation.open(homeScreen.name, {...route, presentation: 'modal'});
    }
  };
}
