import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from './services';

// Left on, netinfo probes a Google address. Configuring drops every listener, so it happens once.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceNetwork: NetworkMonitor = {
  // An unknown state counts as online, so that it never holds a fetch back.
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
