import { useEffect, useState } from 'react';

import { createStore } from './createStore';

/** The store, or null while the stored state is loading. */
export function useAppStore({ device, apiUrl }) {
  const [store, setStore] = useState(null);

  useEffect(() => {
    createStore({ device, apiUrl }).then(setStore);
  }, [device, apiUrl]);

  return store;
}
