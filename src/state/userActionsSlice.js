import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { appStopped } from './lifecycleActions';
import { signedIn, signedOut } from './sessionSlice';

/**
 * A change that the user confirmed.
 * @typedef {object} UserAction
 * @property {string} id Its Idempotency-Key.
 * @property {string | null} userId Who confirmed it, or null before sign-in.
 * @property {string} endpointName The mutation that sent it.
 * @property {object} request
 * @property {number} deadline The server time after which the server no longer starts it.
 * @property {boolean} [isUnanswered] True once a response was lost.
 */

const initialState = {
  /** @type {UserAction[]} */
  pending: [],
};

export const userActionsSlice = createSlice({
  name: 'userActions',
  initialState,
  reducers: {
    actionStarted(state, { payload: action }) {
      state.pending.push(action);
    },
    responseLost(state, { payload: id }) {
      state.pending.find((action) => action.id === id).isUnanswered = true;
    },
    /** The payload is a UserAction with `{data, error, isLate}`. It also follows a restart. */
    actionAnswered(state, { payload: { id } }) {
      state.pending = state.pending.filter((action) => action.id !== id);
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(signedIn, signedOut, appStopped), () => initialState),
  selectors: {
    selectPendingActions: (state) => state.pending,
    selectHasUnansweredAction: (state) => state.pending.some((action) => action.isUnanswered),
  },
});

export const { actionStarted, responseLost, actionAnswered } = userActionsSlice.actions;
export const { selectPendingActions, selectHasUnansweredAction } = userActionsSlice.selectors;

/** A matcher for the `actionAnswered` of a successful action of `endpoint`. */
export const matchAppliedAction = (endpoint) => (action) =>
  actionAnswered.match(action) &&
  action.payload.endpointName === endpoint.name &&
  !action.payload.error;
