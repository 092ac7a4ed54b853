import { createSlice, original } from '@reduxjs/toolkit';

import { addRevocations, convertRevocationIndex, NO_REVOCATIONS } from './revocations';

/** The list and its cursor are stored as one value, so they never disagree. */
export const revocationsSlice = createSlice({
  name: 'revocations',
  initialState: { list: NO_REVOCATIONS, cursor: null },
  reducers: {
    revocationPageReceived(state, { payload: { page, serverTime } }) {
      state.list = addRevocations(original(state).list, page, serverTime);
      state.cursor = page.next ?? page.resumeCursor;
    },
  },
  selectors: {
    selectRevocations: (state) => state.list,
    selectRevocationCursor: (state) => state.cursor,
  },
});

/** By stored version. The null cursor downloads the entries that version 1 did not have. */
export const revocationsMigrations = {
  1: ({ index }) => ({ list: convertRevocationIndex(index), cursor: null }),
};

export const { revocationPageReceived } = revocationsSlice.actions;
export const { selectRevocations, selectRevocationCursor } = revocationsSlice.selectors;
