import {AppState, Platform} from 'react-native';
import Biometrics from 'react-native-biometrics';
import type {BiometricsService} from '../../services/device';

/** Android 11. Below it the library ignores `allowDeviceCredentials`. */
const MIN_ANDROID_API_LEVEL = 30;

const authenticator = new Biometrics({allowDeviceCredentials: true});

export const biometrics: BiometricsService = {
  async getAvailability() {
    if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) {
      return 'unsupported';
    }
    const {available} = await authenticator.isSensorAvailable();
    return available ? 'available' : 'noPasscode';
  },

  async authenticate(promptMessage) {
    // Android ignores a prompt from a stopped activity, and never settles it.
    if (AppState.currentState === 'background') {
      return false;
    }
    // A lockout, or a cancellation by the system, rejects.
    return authenticator
      .simplePrompt({promptMessage, fallbackPromptMessage: 'Usar el código'})
      .then(
        result => result.success,
        () => false,
      );
  },
};
