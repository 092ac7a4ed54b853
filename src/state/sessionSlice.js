import { createSlice } from '@reduxjs/toolkit';

const initialState = { token: null, userId: null, hasExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** The payload is the `{token, user}` response of any sign-in route. */
    signedIn: (_state, { payload: { token, user } }) => ({
      ...initialState,
      token,
      userId: user.id,
    }),
    /** `payload.hasExpired` is true when the server rejected the token. */
    signedOut: (_state, { payload }) => ({ ...initialState, ...payload }),
    tokenRenewed(state, { payload }) {
      state.token = payload;
    },
  },
  selectors: {
    selectToken: (state) => state.token,
    selectUserId: (state) => state.userId,
    selectIsSignedIn: (state) => state.token !== null,
    selectHasSessionExpired: (state) => state.hasExpired,
  },
});

export const { signedIn, signedOut, tokenRenewed } = sessionSlice.actions;
export const { selectToken, selectUserId, selectIsSignedIn, selectHasSessionExpired } =
  sessionSlice.selectors;
