import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Calls `listener` with the current state and on every change. Returns the unsubscriber. */
  subscribeToConnection(listener: (isConnected: boolean) => void): () => void;
}

export function createDeviceConnectivity(): Connectivity {
  // By default NetInfo polls a Google host to test reachability. The app contacts only its server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribeToConnection: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
