import {AppState, Platform} from 'react-native';
import Biometrics from 'react-native-biometrics';
import {biometrics} from './biometrics';

jest.mock('react-native-biometrics', () =>
  jest.fn(function () {
    this.isSensorAvailable = jest.fn();
    this.simplePrompt = jest.fn();
  }),
);

const [authenticator] = jest.mocked(Biometrics).mock.instances;

beforeEach(() => {
  AppState.currentState = 'active';
});

it('allows the passcode as a fallback', () => {
  expect(Biometrics).toHaveBeenCalledWith({allowDeviceCredentials: true});
});

it.each([
  ['ios', '17.0', true, 'available'],
  ['ios', '17.0', false, 'noPasscode'],
  ['android', 30, true, 'available'],
  ['android', 29, true, 'unsupported'],
])(
  'reports %s %s with available %s as %s',
  async (platform, version, available, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    authenticator.isSensorAvailable.mockResolvedValue({available});

    expect(await biometrics.getAvailability()).toBe(expected);
  },
);

it.each([true, false])('resolves the success value %s', async success => {
  authenticator.simplePrompt.mockResolvedValue({success});

  expect(await biometrics.authenticate('Desbloquear')).toBe(success);
});

it('resolves false after a lockout', async () => {
  authenticator.simplePrompt.mockRejectedValue(new Error('Too many attempts'));

  expect(await biometrics.authenticate('Desbloquear')).toBe(false);
});

it('resolves false in the background, where a prompt never settles', async () => {
  AppState.currentState = 'background';
  authenticator.simplePrompt.mockReturnValue(new Promise(() => {}));

  expect(await biometrics.authenticate('Desbloquear')).toBe(false);
});
