import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { appearance: 'system', language: 'en', isBalanceHidden: false },
  reducers: {
    /** The payload is 'system', 'light' or 'dark'. */
    appearanceChanged(state, { payload }) {
      state.appearance = payload;
    },
    languageChanged(state, { payload }) {
      state.language = payload;
    },
    balanceVisibilityToggled(state) {
      state.isBalanceHidden = !state.isBalanceHidden;
    },
  },
  selectors: {
    selectAppearance: (state) => state.appearance,
    selectLanguage: (state) => state.language,
    selectIsBalanceHidden: (state) => state.isBalanceHidden,
  },
});

export const { appearanceChanged, languageChanged, balanceVisibilityToggled } =
  preferencesSlice.actions;
export const { selectAppearance, selectLanguage, selectIsBalanceHidden } =
  preferencesSlice.selectors;
