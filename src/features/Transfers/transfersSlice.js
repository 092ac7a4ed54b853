import { createSlice } from '@reduxjs/toolkit';

import { signedOut } from '../../state/sessionSlice';

export const transfersSlice = createSlice({
  name: 'transfers',
  initialState: { openClaimToken: null, outcomesDismissedAt: 0 },
  reducers: {
    claimOpened(state, { payload: token }) {
      state.openClaimToken = token;
    },
    claimClosed(state) {
      state.openClaimToken = null;
    },
    /** The payload is the newest dismissed outcome's `closedAt`, in epoch milliseconds. */
    outcomesDismissed(state, { payload: closedAt }) {
      state.outcomesDismissedAt = closedAt;
    },
  },
  // An open claim outlasts the session: its recipient may have to sign in with another number.
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state) => {
      state.outcomesDismissedAt = 0;
    }),
  selectors: {
    selectOpenClaimToken: (state) => state.openClaimToken,
    selectOutcomesDismissedAt: (state) => state.outcomesDismissedAt,
  },
});

export const { claimClosed, claimOpened, outcomesDismissed } = transfersSlice.actions;
export const { selectOpenClaimToken, selectOutcomesDismissedAt } = transfersSlice.selectors;
