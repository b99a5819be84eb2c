import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from '@/lib/services';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a third party's URL. Without that, isInternetReachable is false on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // iOS sends no network event to a suspended app.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      void NetInfo.refresh();
    }
  });

  return {
    addListener(listener) {
      let wasOnline: boolean | undefined;
      let previousType: string | undefined;

      // NetInfo also emits when only a detail, such as the signal strength, has changed.
      return NetInfo.addEventListener(({ isConnected, type }) => {
        const isOnline = isConnected ?? true;

        if (isOnline !== wasOnline) {
          listener(isOnline);
        } else if (isOnline && type !== previousType) {
          // A switch between Wi-Fi and cellular breaks open connections with no offline event.
          listener(false);
          listener(true);
        }

        wasOnline = isOnline;
        previousType = type;
      });
    },
  };
}
