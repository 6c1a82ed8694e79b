import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/context';

export function createNetworkMonitor(): NetworkMonitor {
  // The library's reachability check requests a Google address, which is blocked in mainland China.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as connected, and the next request shows whether it is.
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
