import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkService } from '@lib/system';

export function createDeviceNetwork(): NetworkService {
  // The default reachability probe calls a Google host. Without it, `isInternetReachable` stays
  // false on iOS, so `isConnected === false` is the only offline signal.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // iOS reports no change that happens while the app is in the background.
  AppState.addEventListener('change', (status) => {
    if (status === 'active') void NetInfo.refresh();
  });

  return {
    subscribeToStatus: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
