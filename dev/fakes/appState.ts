import type {AppStateService, AppStateStatus} from '../../services/device';
import {createEmitter} from '../../services/emitter';

export interface FakeAppStateService extends AppStateService {
  setStatus(status: AppStateStatus): void;
}

export function createFakeAppStateService(): FakeAppStateService {
  const {addListener, emit} = createEmitter<AppStateStatus>();
  return {addListener, setStatus: emit};
}
