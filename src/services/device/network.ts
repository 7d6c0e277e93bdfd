import NetInfo from '@react-native-community/netinfo';

import type { Network } from '..';

/** Call once: `configure` drops the existing listeners. */
export function createDeviceNetwork(): Network {
  // By default the library polls a Google URL on iOS to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null until the platform has answered.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected === false)),
  };
}
