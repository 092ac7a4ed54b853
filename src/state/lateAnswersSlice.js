import { createSlice } from '@reduxjs/toolkit';

import { signedIn, signedOut } from './sessionSlice';
import { actionAnswered, actionStarted } from './userActionsSlice';

/** The answers to user actions whose screen may have closed first, until the user closes each. */
export const lateAnswersSlice = createSlice({
  name: 'lateAnswers',
  initialState: { answers: [] },
  reducers: {
    lateAnswerDismissed(state, { payload: id }) {
      state.answers = state.answers.filter((answer) => answer.id !== id);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(actionAnswered, (state, { payload }) => {
        const { id, userId, endpointName, request, error, isLate } = payload;
        if (isLate) {
          state.answers.push({ id, userId, endpointName, url: request.url, error });
        }
      })
      // After a new attempt, an earlier "Try again" would invite a duplicate.
      .addCase(actionStarted, (state, { payload: { request } }) => {
        state.answers = state.answers.filter(({ url }) => url !== request.url);
      })
      // A user who did not choose to sign out may not have seen them yet.
      .addCase(signedOut, (state, { payload }) => {
        const mayReturn = payload?.endReason && payload.endReason !== 'account_deleted';
        state.answers = mayReturn ? state.answers : [];
      })
      .addCase(signedIn, (state, { payload: { user } }) => {
        state.answers = state.answers.filter(({ userId }) => userId === user.id);
      }),
  selectors: {
    selectLateAnswers: (state) => state.answers,
    selectHasUnconfirmedAction: (state) =>
      state.answers.some(({ userId, error }) => userId && error?.code === 'action_unconfirmed'),
  },
});

export const { lateAnswerDismissed } = lateAnswersSlice.actions;
export const { selectLateAnswers, selectHasUnconfirmedAction } = lateAnswersSlice.selectors;
