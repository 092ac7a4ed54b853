import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  token: null,
  userId: null,
  // Why the previous session ended, unless the user signed out by choice.
  endReason: null,
  // After a restricted session signed this phone out, its token can still freeze the account.
  revokedToken: null,
};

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
    /** `payload.endReason` is the `reason` of the server's 401, 'expired' or 'lock_fallback'. */
    signedOut: (state, { payload }) => ({
      ...initialState,
      ...payload,
      revokedToken: payload?.endReason === 'revoked_by_new_phone' ? state.token : null,
    }),
    tokenRenewed(state, { payload }) {
      state.token = payload;
    },
  },
  selectors: {
    selectToken: (state) => state.token,
    selectUserId: (state) => state.userId,
    selectIsSignedIn: (state) => state.token !== null,
    selectEndReason: (state) => state.endReason,
    selectRevokedToken: (state) => state.revokedToken,
  },
});

export const { signedIn, signedOut, tokenRenewed } = sessionSlice.actions;
export const { selectToken, selectUserId, selectIsSignedIn, selectEndReason, selectRevokedToken } =
  sessionSlice.selectors;
