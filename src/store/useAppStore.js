import { useEffect, useState } from 'react';

import { createStore } from './createStore';
import { startStore } from './startStore';

/** The running store, or null while the stored state is loading. */
export function useAppStore({ device, apiUrl }) {
  const [store, setStore] = useState(null);

  useEffect(() => {
    const startup = createStore({ device, apiUrl }).then((createdStore) => {
      const stopStore = startStore(createdStore, device);
      setStore(createdStore);
      return stopStore;
    });
    return () => {
      startup.then((stopStore) => stopStore());
    };
  }, [device, apiUrl]);

  return store;
}
