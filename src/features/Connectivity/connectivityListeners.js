import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../services/api';
import { authApi } from '../../services/Auth/authApi';
import { appForegrounded, appStopped } from '../../store/lifecycleActions';
import { connectionLost, connectionRestored, selectIsOnline } from './connectivitySlice';

const INITIAL_PROBE_DELAY_MS = 2_000;
const MAX_PROBE_DELAY_MS = 60_000;

// The phone reports no event when a data bundle is topped up or the server comes back.
async function probeUntilOnline(_action, { cancelActiveListeners, condition, dispatch }) {
  cancelActiveListeners();
  const isFinished = isAnyOf(connectionRestored, appStopped);
  let delayMs = INITIAL_PROBE_DELAY_MS;
  while (!(await condition(isFinished, delayMs))) {
    // Any response restores the online state, including a 401 while signed out.
    dispatch(authApi.endpoints.getMe.initiate(undefined, { forceRefetch: true, subscribe: false }));
    delayMs = Math.min(delayMs * 2, MAX_PROBE_DELAY_MS);
  }
}

export const connectivityListeners = [
  {
    predicate: (action, state) =>
      connectionLost.match(action) || (appForegrounded.match(action) && !selectIsOnline(state)),
    effect: probeUntilOnline,
  },
  {
    actionCreator: connectionRestored,
    effect: (_action, { dispatch }) => dispatch(api.internalActions.onOnline()),
  },
  {
    actionCreator: appForegrounded,
    effect: (_action, { dispatch }) => dispatch(api.internalActions.onFocus()),
  },
];
