import {Platform} from 'react-native';
import {createScreenService} from './screen';

let mockLevel;

jest.mock('@adrianso/react-native-device-brightness', () => ({
  getBrightnessLevel: async () => mockLevel,
  setBrightnessLevel: async level => (mockLevel = level),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));

it.each([
  ['sets full brightness', 'ios', [true], 1],
  ['restores the previous level', 'ios', [true, false], 0.3],
  ['restores after repeated calls', 'ios', [true, true, false], 0.3],
  ['changes nothing without an earlier call', 'android', [false], 0.3],
  ["returns to the system's level", 'android', [true, false], -1],
])('%s on %s', async (_, platform, calls, expectedLevel) => {
  jest.replaceProperty(Platform, 'OS', platform);
  mockLevel = 0.3;
  const screen = createScreenService();

  await Promise.all(calls.map(screen.setFullBrightness));

  expect(mockLevel).toBe(expectedLevel);
});
