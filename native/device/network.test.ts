import NetInfo from '@react-native-community/netinfo';
import {createNetworkService} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
}));

it('disables the reachability requests to Google', () => {
  createNetworkService();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reads isConnected %s as %s', async (isConnected, expected) => {
  jest
    .mocked(NetInfo.fetch)
    .mockResolvedValue({isConnected, isInternetReachable: false});

  expect(await createNetworkService().isConnected()).toBe(expected);
});
