import { createSlice, original } from '@reduxjs/toolkit';

import { addRevocations } from './revocations';

/** The index and its cursor are stored as one value, so they never disagree. */
export const revocationsSlice = createSlice({
  name: 'revocations',
  initialState: { index: {}, cursor: null },
  reducers: {
    revocationPageReceived(state, { payload: { page, serverTime } }) {
      // `original` avoids a draft proxy over tens of thousands of entries.
      state.index = addRevocations(original(state).index, page.results, serverTime);
      state.cursor = page.next ?? page.resumeCursor;
    },
  },
  selectors: {
    selectRevocationIndex: (state) => state.index,
    selectRevocationCursor: (state) => state.cursor,
  },
});

export const { revocationPageReceived } = revocationsSlice.actions;
export const { selectRevocationIndex, selectRevocationCursor } = revocationsSlice.selectors;
