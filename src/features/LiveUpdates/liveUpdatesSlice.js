import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import {
  appBackgrounded,
  appForegrounded,
  appStarted,
  appStopped,
} from '../../state/lifecycleActions';

export const liveUpdatesSlice = createSlice({
  name: 'liveUpdates',
  initialState: { isInForeground: false },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(isAnyOf(appStarted, appForegrounded), () => ({ isInForeground: true }))
      .addMatcher(isAnyOf(appStopped, appBackgrounded), () => ({ isInForeground: false })),
  selectors: { selectIsInForeground: (state) => state.isInForeground },
});

export const { selectIsInForeground } = liveUpdatesSlice.selectors;
