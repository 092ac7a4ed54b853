// A user action gets its id when the user confirms it, and is stored and repeated under that id
// until the server answers. The server applies an id once, and starts none after its deadline.
import { addListener, isAnyOf } from '@reduxjs/toolkit';

import { selectClockOffsetMs } from '../state/clockSlice';
import { updatesResumed } from '../state/connectivitySlice';
import { lateAnswerDismissed } from '../state/lateAnswersSlice';
import { appStopped } from '../state/lifecycleActions';
import { selectUserId } from '../state/sessionSlice';
import {
  actionAnswered,
  actionStarted,
  responseLost,
  selectPendingActions,
} from '../state/userActionsSlice';
import { createVersionedStorage } from '../utils/versionedStorage';
import { isNetworkError, NETWORK_ERROR } from './apiError';
import { sendRequest } from './sendRequest';

const START_WINDOW_MS = 60_000;
const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
const UNCONFIRMED_ERROR = { ...NETWORK_ERROR, code: 'action_unconfirmed' };

export const actionStorage = createVersionedStorage('userActions', 1);

const getServerTime = (state) => Date.now() + selectClockOffsetMs(state);
const isPending = (state, action) => selectPendingActions(state).some(({ id }) => id === action.id);

// With full storage, an action is still resolved unless the app stops.
const savePendingActions = (state) =>
  actionStorage.save(selectPendingActions(state)).catch(() => null);

/** Returns null when `result` leaves open whether this attempt, or an earlier one, was applied. */
function findAnswer(result, { isRepeat, isPastDeadline }) {
  const { error } = result;
  if (isNetworkError(error) || error?.code === 'unavailable') {
    return null;
  }
  if (error?.code === 'server_error') {
    // A route that fails at every attempt must not block the app for ever.
    return isPastDeadline && isRepeat ? { error: { ...error, code: 'action_unconfirmed' } } : null;
  }
  if (error?.code === 'action_too_old' && !isRepeat) {
    // The phone's clock was set back after the last response, and no earlier attempt exists.
    return { error: { ...error, code: 'action_expired' } };
  }
  // The request limit precedes the look-up of the id.
  return isRepeat && error?.status === 429 ? null : result;
}

/** Resolves after `delayMs`, or earlier when the connection returns or the app stops. */
function waitForRetry(dispatch, delayMs) {
  return new Promise((resolve) => {
    const timeout = setTimeout(finishWaiting, delayMs);
    const removeListener = dispatch(
      addListener({ matcher: isAnyOf(updatesResumed, appStopped), effect: finishWaiting }),
    );
    function finishWaiting() {
      clearTimeout(timeout);
      removeListener();
      resolve();
    }
  });
}

async function resolveAction(action, storeApi, { isRestored }) {
  const { dispatch, getState } = storeApi;
  const { id, request, deadline } = action;
  const headers = { 'Idempotency-Key': id, 'Action-Deadline': String(deadline) };

  for (let repeatCount = 0; isPending(getState(), action); repeatCount += 1) {
    const result = await sendRequest({ ...request, headers }, storeApi);
    const isRepeat = isRestored || repeatCount > 0;
    if (result.error?.status === 401 && !isRepeat) {
      // The sign-out reported the action as unconfirmed, but its only attempt was refused.
      dispatch(lateAnswerDismissed(id));
    }
    if (!isPending(getState(), action)) {
      return result;
    }
    const isPastDeadline = getServerTime(getState()) > deadline;
    const answer = findAnswer(result, { isRepeat, isPastDeadline });
    if (answer) {
      // The user can leave the screen once a response is lost, and must not miss a refusal.
      const isLate = isRestored || repeatCount > (answer.error ? 0 : 1);
      dispatch(actionAnswered({ ...action, ...answer, isLate }));
      await savePendingActions(getState());
      return answer;
    }
    dispatch(responseLost(id));
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** repeatCount, MAX_RETRY_DELAY_MS);
    await waitForRetry(dispatch, delayMs);
  }
  // The session ended or the app stopped.
  return { error: NETWORK_ERROR };
}

/** Sends `request` as a new action. Resolves to the server's answer, however long that takes. */
export async function sendUserAction(request, queryApi) {
  const { dispatch, endpoint, extra, getState } = queryApi;
  const action = {
    id: extra.device.system.createUuid(),
    userId: selectUserId(getState()),
    endpointName: endpoint,
    request,
    deadline: getServerTime(getState()) + START_WINDOW_MS,
  };
  dispatch(actionStarted(action));
  await savePendingActions(getState());
  return resolveAction(action, queryApi, { isRestored: false });
}

/** The `actionAnswered` of an action whose session ended first, so that it cannot be repeated. */
export const actionInterrupted = (action) =>
  actionAnswered({ ...action, error: UNCONFIRMED_ERROR, isLate: true });

async function resolveStoredAction(storedAction, storeApi) {
  const userId = selectUserId(storeApi.getState());
  // An earlier release stored no `userId`.
  const action = { userId, ...storedAction, isUnanswered: true };
  if (action.userId === userId) {
    storeApi.dispatch(actionStarted(action));
    return resolveAction(action, storeApi, { isRestored: true });
  }
  // The keystore can lose the session without a sign-out.
  if (!userId) {
    storeApi.dispatch(actionInterrupted(action));
  }
  return savePendingActions(storeApi.getState());
}

/** Resolves the actions that were unanswered when the app last stopped. Returns their count. */
export async function resolveStoredActions(storeApi) {
  const actions = (await actionStorage.load().catch(() => null)) ?? [];
  await Promise.all(actions.map((action) => resolveStoredAction(action, storeApi)));
  return actions.length;
}
