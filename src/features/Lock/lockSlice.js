import { createSlice } from '@reduxjs/toolkit';

import { signedIn, signedOut } from '../../state/sessionSlice';

const initialState = { isEnabled: false, isLocked: false, isOffered: false };

/** Biometric unlock. It belongs to the stored session, so every sign-in starts with it off. */
export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    /** The payload is true to turn biometric unlock on. Either value answers the offer. */
    lockSettingChanged: (_state, { payload }) => ({ ...initialState, isEnabled: payload }),
    backgroundTimeoutElapsed(state) {
      state.isLocked = state.isEnabled;
    },
    unlocked(state) {
      state.isLocked = false;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, () => ({ ...initialState, isOffered: true }))
      .addCase(signedOut, () => initialState),
  selectors: {
    selectIsLockEnabled: (state) => state.isEnabled,
    selectIsLocked: (state) => state.isLocked,
    selectIsLockOffered: (state) => state.isOffered,
  },
});

export const { lockSettingChanged, backgroundTimeoutElapsed, unlocked } = lockSlice.actions;
export const { selectIsLockEnabled, selectIsLocked, selectIsLockOffered } = lockSlice.selectors;
