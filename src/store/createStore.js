import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { loadSession } from '../features/Auth/sessionStorage';
import { loadLock } from '../features/Lock/lockStorage';
import { api } from '../services/api';
import { createHttpClient } from '../services/httpClient';
import { persistedQueryListeners, restorePersistedQueries } from './persistedQueries';
import { loadPersistedSlices, persistedSliceListeners } from './persistedSlices';
import { listeners, persistedSlices, slices } from './registry';

function createListeners(extra) {
  const { middleware, startListening } = createListenerMiddleware({ extra });
  for (const listener of [...persistedSliceListeners, ...persistedQueryListeners, ...listeners]) {
    startListening(listener);
  }
  return middleware;
}

/** Creates the store from the device's stored state. It makes no network request. */
export async function createStore({ device, apiUrl }) {
  const extra = {
    device,
    apiUrl,
    httpClient: createHttpClient(apiUrl),
  };
  const [session, persistedState] = await Promise.all([
    loadSession(device.secureStore),
    loadPersistedSlices(),
  ]);
  const lock = await loadLock(device.secureStore, session);

  const store = configureStore({
    reducer: combineSlices(api, ...slices, ...persistedSlices.map(({ slice }) => slice)),
    preloadedState: { ...persistedState, session, lock },
    middleware: (getDefaultMiddleware) =>
      // The two development checks traverse the whole query cache on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListeners(extra))
        .concat(api.middleware),
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  await store.dispatch(restorePersistedQueries());
  return store;
}
