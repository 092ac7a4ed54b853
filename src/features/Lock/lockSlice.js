import { createSlice } from '@reduxjs/toolkit';

import { signedIn, signedOut } from '../../state/sessionSlice';

const initialState = { isEnabled: false, isLocked: false, isOffered: false };

/** Biometric unlock. It stays on for the next session, unless the user signed out by choice. */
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
      .addCase(signedIn, ({ isEnabled }) => ({ isEnabled, isLocked: false, isOffered: !isEnabled }))
      .addCase(signedOut, ({ isEnabled }, { payload }) => ({
        ...initialState,
        isEnabled: isEnabled && Boolean(payload?.endReason),
      })),
  selectors: {
    selectIsLockEnabled: (state) => state.isEnabled,
    selectIsLocked: (state) => state.isLocked,
    selectIsLockOffered: (state) => state.isOffered,
  },
});

export const { lockSettingChanged, backgroundTimeoutElapsed, unlocked } = lockSlice.actions;
export const { selectIsLockEnabled, selectIsLocked, selectIsLockOffered } = lockSlice.selectors;
