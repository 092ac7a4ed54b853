import { createSlice } from '@reduxjs/toolkit';

export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offsetMs: 0, lastContactAt: null },
  reducers: {
    /** `serverTime` and `deviceTime` are epoch milliseconds. */
    serverTimeReceived(state, { payload: { serverTime, deviceTime } }) {
      state.offsetMs = serverTime - deviceTime;
      state.lastContactAt = serverTime;
    },
  },
  selectors: {
    selectClockOffsetMs: (state) => state.offsetMs,
    selectLastContactAt: (state) => state.lastContactAt,
  },
});

export const { serverTimeReceived } = clockSlice.actions;
export const { selectClockOffsetMs, selectLastContactAt } = clockSlice.selectors;
