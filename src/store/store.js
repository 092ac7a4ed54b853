import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { AppState } from 'react-native';

import { loadSession } from '../features/Auth/sessionStorage';
import { loadLock } from '../features/Lock/lockStorage';
import { loadDeviceKey } from '../features/PassCodes/deviceKey';
import { api } from '../services/api';
import { createHttpClient } from '../services/httpClient';
import { reportConnectivity } from '../state/connectivitySlice';
import {
  appBackgrounded,
  appForegrounded,
  appStarted,
  appStopped,
} from '../state/lifecycleActions';
import { loadPersistedSlices, persistenceListeners, restorePersistedQueries } from './persistence';
import { listeners, persistedSlices, slices } from './registry';

const APP_STATE_ACTIONS = { active: appForegrounded, background: appBackgrounded };

/** Creates the store from the device's stored state. It makes no network request. */
export async function createStore({ device, apiUrl }) {
  const extra = { device, apiUrl, httpClient: createHttpClient(apiUrl) };
  const listenerMiddleware = createListenerMiddleware({ extra });
  for (const listener of [...persistenceListeners, ...listeners]) {
    listenerMiddleware.startListening(listener);
  }
  const session = await loadSession(device.secureStore);
  const lock = await loadLock(device.secureStore, session);
  const deviceKey = await loadDeviceKey(device.secureStore);

  const store = configureStore({
    reducer: combineSlices(api, ...slices, ...persistedSlices.map(({ slice }) => slice)),
    preloadedState: { ...(await loadPersistedSlices()), session, lock, deviceKey },
    middleware: (getDefaultMiddleware) =>
      // The two development checks traverse the whole query cache on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(api.middleware),
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  await restorePersistedQueries(store);
  return store;
}

/** Sends the phone's network and app state events to the store. Returns the function that stops it. */
export function startStore({ dispatch }, { network }) {
  const handleNetworkChange = (isConnected) => dispatch(reportConnectivity(isConnected));
  const unsubscribeFromNetwork = network.subscribe(handleNetworkChange);
  network.getIsConnected().then(handleNetworkChange);

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState in APP_STATE_ACTIONS) {
      dispatch(APP_STATE_ACTIONS[appState]());
    }
  });
  dispatch(appStarted());

  return function stopStore() {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    dispatch(appStopped());
    dispatch(api.util.resetApiState());
  };
}
