import * as Network from 'expo-network';

/** Reports the link only: a phone with an exhausted data bundle is still connected. */
export const network = {
  async getIsConnected() {
    const state = await Network.getNetworkStateAsync();
    return Boolean(state.isConnected);
  },

  /** Calls `listener(isConnected)` on each change and returns the function that unsubscribes. */
  subscribe(listener) {
    const subscription = Network.addNetworkStateListener((state) =>
      listener(Boolean(state.isConnected)),
    );
    return () => subscription.remove();
  },
};
