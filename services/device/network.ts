import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Network {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const nativeNetwork: Network = {
  subscribe(listener) {
    // `isInternetReachable` is false on a private network that still reaches the server.
    const reportState = (state: NetworkState) => listener(state.isConnected !== false);
    let hasChanged = false;
    // On iOS the first reading can take 5 seconds and then report offline, so a change outranks it.
    void getNetworkStateAsync().then((state) => hasChanged || reportState(state));
    const subscription = addNetworkStateListener((state) => {
      hasChanged = true;
      reportState(state);
    });
    return () => subscription.remove();
  },
};
