import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../services/api';
import { authApi } from '../../services/Auth/authApi';
import {
  connectionLost,
  connectionRestored,
  connectionStabilized,
  selectIsOnline,
  selectResumptionCount,
  updatesResumed,
} from '../../state/connectivitySlice';
import { appForegrounded, appStopped } from '../../state/lifecycleActions';
import { selectIsInForeground } from '../LiveUpdates/liveUpdatesSlice';

const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 60_000;
// Longer than a request's timeout, so that the refetched queries have had time to fail.
const STABLE_CONNECTION_MS = 30_000;

// The phone reports no event when a data bundle is topped up or the server comes back.
async function probeUntilOnline(_action, { cancelActiveListeners, condition, dispatch }) {
  cancelActiveListeners();
  const isFinished = isAnyOf(connectionRestored, appStopped);
  let delayMs = INITIAL_DELAY_MS;
  while (!(await condition(isFinished, delayMs))) {
    // Any response restores the online state, including a 401 while signed out.
    dispatch(authApi.endpoints.getMe.initiate(undefined, { forceRefetch: true, subscribe: false }));
    delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
  }
}

// One route may get no response while the others do. Each refetch then loses and restores the
// connection, so without a growing delay it would start the next refetch at once.
async function resumeUpdates(_action, { condition, dispatch, getState }) {
  const isInterrupted = isAnyOf(connectionLost, appStopped);
  const resumptionCount = selectResumptionCount(getState());
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (resumptionCount - 1), MAX_DELAY_MS);
  if (resumptionCount > 0 && (await condition(isInterrupted, delayMs))) {
    return;
  }
  dispatch(updatesResumed());
  dispatch(api.internalActions.onOnline());
  if (!(await condition(isInterrupted, STABLE_CONNECTION_MS))) {
    dispatch(connectionStabilized());
  }
}

export const connectivityListeners = [
  {
    // A request can fail after the app has stopped, when nothing would end the probe.
    predicate: (action, state) =>
      isAnyOf(connectionLost, appForegrounded)(action) &&
      selectIsInForeground(state) &&
      !selectIsOnline(state),
    effect: probeUntilOnline,
  },
  { actionCreator: connectionRestored, effect: resumeUpdates },
];
