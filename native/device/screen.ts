import {
  getBrightnessLevel,
  setBrightnessLevel,
} from '@adrianso/react-native-device-brightness';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import pLimit from 'p-limit';
import {Platform} from 'react-native';
import type {ScreenService} from '../../services/device';

const FULL_LEVEL = 1;
/** Makes an Android window follow the system's brightness again. */
const ANDROID_SYSTEM_LEVEL = -1;

export function createScreenService(): ScreenService {
  // A restore must not overtake the read of the level that it restores.
  const runExclusively = pLimit(1);
  let previousLevel: number | null = null;

  async function applyFullBrightness(isEnabled: boolean): Promise<void> {
    if (isEnabled) {
      previousLevel ??=
        Platform.OS === 'ios'
          ? await getBrightnessLevel()
          : ANDROID_SYSTEM_LEVEL;
      await setBrightnessLevel(FULL_LEVEL);
    } else if (previousLevel !== null) {
      await setBrightnessLevel(previousLevel);
      previousLevel = null;
    }
  }

  return {
    setFullBrightness: isEnabled =>
      runExclusively(applyFullBrightness, isEnabled),
    setKeepAwake: isEnabled =>
      isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  };
}
