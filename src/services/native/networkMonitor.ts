import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../networkMonitor';

export function createNativeNetworkMonitor(apiBaseUrl: string): NetworkMonitor {
  // The default URL belongs to a third party.
  NetInfo.configure({reachabilityUrl: `${apiBaseUrl}/reachability`});

  return {
    addListener: listener =>
      // Both fields are null while unknown, which counts as online.
      NetInfo.addEventListener(state =>
        listener(
          state.isConnected !== false && state.isInternetReachable !== false,
        ),
      ),
  };
}
