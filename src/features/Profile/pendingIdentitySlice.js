import { createSlice } from '@reduxjs/toolkit';

import { signedIn } from '../../state/sessionSlice';

const initialState = { identity: null };

/** A social identity that no account has yet: `{provider, identityTicket, expiresAt}` until sign-in. */
export const pendingIdentitySlice = createSlice({
  name: 'pendingIdentity',
  initialState,
  reducers: {
    identityVerified: (_state, { payload }) => ({ identity: payload }),
    identityDiscarded: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(signedIn, () => initialState),
  selectors: { selectPendingIdentity: (state) => state.identity },
});

export const { identityVerified, identityDiscarded } = pendingIdentitySlice.actions;
export const { selectPendingIdentity } = pendingIdentitySlice.selectors;
