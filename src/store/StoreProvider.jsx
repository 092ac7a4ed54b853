import { useEffect, useState } from 'react';
import { Provider, useStore } from 'react-redux';

import { useWalletSubscription } from '../features/Passes/useWalletSubscription';
import { createStore, startStore } from './store';

/**
 * Subscribes to the wallet, and only then starts the store. The event socket's first refetch would
 * otherwise drop the restored passes, and the code would have to wait for the network.
 */
function StoreLifecycle({ device }) {
  const store = useStore();

  useWalletSubscription();
  useEffect(() => startStore(store, device), [store, device]);

  return null;
}

/** Renders `children` once the stored state is loaded. */
export function StoreProvider({ device, apiUrl, children }) {
  const [store, setStore] = useState(null);

  useEffect(() => {
    createStore({ device, apiUrl }).then(setStore);
  }, [device, apiUrl]);

  return (
    store && (
      <Provider store={store}>
        <StoreLifecycle device={device} />
        {children}
      </Provider>
    )
  );
}
