import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // The reachability check polls a Google URL, which says nothing about the app's own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls `listener(isOnline)` with the current state and on each change. */
    subscribeToConnectivity(listener) {
      // `isConnected` is null while unknown, and requests are attempted in that state.
      return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
    },
  };
}
