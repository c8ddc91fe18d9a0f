import type {ScreenService} from '../../services/device';

export interface FakeScreenService extends ScreenService {
  isFullBrightness: boolean;
  isKeptAwake: boolean;
}

export function createFakeScreenService(): FakeScreenService {
  const service: FakeScreenService = {
    isFullBrightness: false,
    isKeptAwake: false,
    async setFullBrightness(isEnabled) {
      service.isFullBrightness = isEnabled;
    },
    setKeepAwake(isEnabled) {
      service.isKeptAwake = isEnabled;
    },
  };
  return service;
}
