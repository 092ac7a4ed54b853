import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { useDevice } from '../device/DeviceContext';
import { useWalletSubscription } from '../features/Passes/useWalletSubscription';
import { startStore } from './startStore';

/**
 * Subscribes to the wallet, and only then starts the store. The event socket's first refetch would
 * otherwise drop the restored passes, and the code would have to wait for the network.
 */
export function StoreLifecycle() {
  const store = useStore();
  const device = useDevice();

  useWalletSubscription();
  useEffect(() => startStore(store, device), [store, device]);

  return null;
}
