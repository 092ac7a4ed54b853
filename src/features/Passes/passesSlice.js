import { createSlice } from '@reduxjs/toolkit';

import { signedOut } from '../../state/sessionSlice';

const initialState = { lastShownPassId: null };

export const passesSlice = createSlice({
  name: 'passes',
  initialState,
  reducers: {
    passCodeShown(state, { payload: passId }) {
      state.lastShownPassId = passId;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: { selectLastShownPassId: (state) => state.lastShownPassId },
});

export const { passCodeShown } = passesSlice.actions;
export const { selectLastShownPassId } = passesSlice.selectors;
