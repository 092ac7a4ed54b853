import { createSlice } from '@reduxjs/toolkit';

import { signedIn } from '../../state/sessionSlice';

/** A social identity that no account has yet: `{provider, identityTicket}` until sign-in, or null. */
export const pendingIdentitySlice = createSlice({
  name: 'pendingIdentity',
  initialState: null,
  reducers: {
    identityVerified: (_state, { payload }) => payload,
    identityDiscarded: () => null,
  },
  extraReducers: (builder) => builder.addCase(signedIn, () => null),
  selectors: { selectPendingIdentity: (state) => state },
});

export const { identityVerified, identityDiscarded } = pendingIdentitySlice.actions;
export const { selectPendingIdentity } = pendingIdentitySlice.selectors;
