import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '@lib/system';

export function createDeviceNetwork(): NetworkService {
  // The default reachability probe calls a Google host. Without it, `isInternetReachable` stays
  // false on iOS, so `isConnected === false` is the only offline signal.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribeToStatus: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
