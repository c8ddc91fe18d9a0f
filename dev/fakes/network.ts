import type {NetworkService} from '../../services/device';
import {createEmitter} from '../../services/emitter';

export interface FakeNetworkService extends NetworkService {
  readonly isAirplaneMode: boolean;
  setAirplaneMode(isEnabled: boolean): void;
}

export function createFakeNetworkService(): FakeNetworkService {
  const {addListener, emit} = createEmitter<boolean>();
  let isAirplaneMode = false;
  return {
    addListener,
    isConnected: async () => !isAirplaneMode,
    get isAirplaneMode() {
      return isAirplaneMode;
    },
    setAirplaneMode(isEnabled) {
      isAirplaneMode = isEnabled;
      emit(!isEnabled);
    },
  };
}
