import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { DeviceEvents } from '@/types/services';

// NetInfo would otherwise probe a third party's server; only the app's own API matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceEvents: DeviceEvents = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  // An unknown state (null) counts as connected, so that a request is at least tried.
  subscribeToConnectivity: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
