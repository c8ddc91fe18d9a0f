import {AppState} from 'react-native';
import type {AppStateService} from '../../services/device';

export const appState: AppStateService = {
  addListener(listener) {
    const subscription = AppState.addEventListener('change', status => {
      if (status !== 'unknown' && status !== 'extension') {
        listener(status);
      }
    });
    return () => subscription.remove();
  },
};
