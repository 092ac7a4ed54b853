import { createAction } from '@reduxjs/toolkit';

import { HOUR_MS } from '../../constants/durations';
import { api } from '../../services/api';
import { openEventSocket } from '../../services/LiveUpdates/eventSocket';
import { selectAreUpdatesPaused } from '../../state/connectivitySlice';
import { appForegrounded } from '../../state/lifecycleActions';
import { selectToken, selectUserId } from '../../state/sessionSlice';
import { ALL_LIVE_TAGS, getEventTags, liveEventReceived } from './liveEvents';
import { selectIsInForeground } from './liveUpdatesSlice';

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;
// A socket that closes sooner counts as a failure, so the delay keeps growing.
const STABLE_CONNECTION_MS = 30_000;
// The app sends nothing, so it cannot detect a socket that a proxy has dropped silently.
const MAX_CONNECTION_MS = 12 * HOUR_MS;
const SESSION_ENDED_CLOSE_CODE = 4401;
const FOREGROUND_SOCKET_TIMEOUT_MS = 2_000;

const socketOpened = createAction('liveUpdates/socketOpened');

/** The user whose events the app should receive now, or null. */
function selectSubscribedUserId(state) {
  return selectIsInForeground(state) && !selectAreUpdatesPaused(state) ? selectUserId(state) : null;
}

/** Holds one socket until it closes, reaches its maximum age or the listener is cancelled. */
async function runConnection({ dispatch, extra, getState, pause }) {
  let closeSocket;
  let timeout;
  const closure = new Promise((resolve) => {
    timeout = setTimeout(resolve, MAX_CONNECTION_MS);
    closeSocket = openEventSocket({
      webSocket: extra.device.webSocket,
      apiUrl: extra.apiUrl,
      token: selectToken(getState()),
      onOpen: () => {
        dispatch(api.util.invalidateTags(ALL_LIVE_TAGS));
        dispatch(socketOpened());
      },
      onEvent: (event) => dispatch(liveEventReceived(event)),
      onClose: resolve,
    });
  });
  try {
    if ((await pause(closure)) === SESSION_ENDED_CLOSE_CODE) {
      // The request's 401 signs the user out.
      dispatch(api.util.invalidateTags(['Me']));
    }
  } finally {
    clearTimeout(timeout);
    closeSocket();
  }
}

async function maintainConnection(_action, listenerApi) {
  listenerApi.cancelActiveListeners();
  let delayMs = INITIAL_RETRY_DELAY_MS;
  while (selectSubscribedUserId(listenerApi.getState())) {
    const startTime = Date.now();
    await runConnection(listenerApi);
    if (Date.now() - startTime >= STABLE_CONNECTION_MS) {
      delayMs = INITIAL_RETRY_DELAY_MS;
    }
    // The jitter spreads the reconnections after a server restart.
    await listenerApi.delay(delayMs * (0.5 + Math.random() / 2));
    delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS);
  }
}

/** The new socket refetches the wallet too. Waiting for it lets both share the same requests. */
async function refetchOnForeground(_action, { condition, dispatch, getState }) {
  if (selectSubscribedUserId(getState())) {
    await condition(socketOpened.match, FOREGROUND_SOCKET_TIMEOUT_MS);
  }
  dispatch(api.internalActions.onFocus());
}

export const liveUpdatesListeners = [
  { actionCreator: appForegrounded, effect: refetchOnForeground },
  {
    predicate: (_action, state, previousState) =>
      selectSubscribedUserId(state) !== selectSubscribedUserId(previousState),
    effect: maintainConnection,
  },
  {
    actionCreator: liveEventReceived,
    effect: ({ payload }, { dispatch }) => dispatch(api.util.invalidateTags(getEventTags(payload))),
  },
];
