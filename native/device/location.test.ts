import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {location} from './location';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  watchPosition: jest.fn(),
}));

const {requestAuthorization, watchPosition} = jest.mocked(Geolocation);

it('uses GPS directly, and reports every movement', () => {
  location.watchPosition(jest.fn(), jest.fn());

  expect(watchPosition.mock.lastCall[2]).toMatchObject({
    forceLocationManager: true,
    enableHighAccuracy: true,
    distanceFilter: 0,
  });
});

it.each([
  ['ios', 1, 'Location permission denied', ['permissionDenied']],
  ['ios', 2, 'Location service is turned off', ['locationOff']],
  ['ios', 2, 'Unable to retrieve location due to a network failure', []],
  ['android', 2, 'No location provider available.', ['locationOff']],
  ['android', 3, 'Location request timed out.', []],
])('maps %s error %i "%s" to %j', (platform, code, message, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const failures = [];
  location.watchPosition(jest.fn(), failure => failures.push(failure));

  watchPosition.mock.lastCall[1]({code, message});

  expect(failures).toEqual(expected);
});

it.each([
  ['granted', true],
  ['disabled', true],
  ['denied', false],
])('reads the iOS authorization %s as %s', async (status, expected) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  requestAuthorization.mockResolvedValue(status);

  expect(await location.requestPermission()).toBe(expected);
});
