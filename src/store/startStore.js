import { AppState } from 'react-native';

import { api } from '../services/api';
import { reportConnectivity } from '../state/connectivitySlice';
import {
  appBackgrounded,
  appForegrounded,
  appStarted,
  appStopped,
} from '../state/lifecycleActions';

const APP_STATE_ACTIONS = { active: appForegrounded, background: appBackgrounded };

/** Sends the phone's network and app state events to `store`. Returns the function that stops it. */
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
