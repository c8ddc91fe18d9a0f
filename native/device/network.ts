import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import type {NetworkService} from '../../services/device';

/** An unknown state counts as connected, so that a request is attempted. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetworkService(): NetworkService {
  // By default iOS requests a Google URL every minute. This call must come
  // first, because it discards existing listeners.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    isConnected: () => NetInfo.fetch().then(isConnected),
    addListener: listener =>
      NetInfo.addEventListener(state => listener(isConnected(state))),
  };
}
