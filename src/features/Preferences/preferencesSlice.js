import { createSlice } from '@reduxjs/toolkit';

import { signedIn } from '../../state/sessionSlice';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    appearance: 'system',
    language: 'en',
    // True from the user's choice of a language until the account has it.
    isLanguageUnsaved: false,
    isBalanceHidden: false,
    isNameOffered: false,
  },
  reducers: {
    /** The payload is 'system', 'light' or 'dark'. */
    appearanceChanged(state, { payload }) {
      state.appearance = payload;
    },
    languageChanged(state, { payload }) {
      state.language = payload;
      state.isLanguageUnsaved = true;
    },
    languageSaved(state, { payload }) {
      state.isLanguageUnsaved = state.language !== payload;
    },
    nameOfferDeclined(state) {
      state.isNameOffered = false;
    },
    balanceVisibilityToggled(state) {
      state.isBalanceHidden = !state.isBalanceHidden;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedIn, (state, { payload: { user } }) => {
      state.language = state.isLanguageUnsaved ? state.language : user.language;
      state.isNameOffered = !user.displayName;
    }),
  selectors: {
    selectIsLanguageUnsaved: (state) => state.isLanguageUnsaved,
    selectIsNameOffered: (state) => state.isNameOffered,
    selectAppearance: (state) => state.appearance,
    selectLanguage: (state) => state.language,
    selectIsBalanceHidden: (state) => state.isBalanceHidden,
  },
});

export const {
  appearanceChanged,
  languageChanged,
  languageSaved,
  nameOfferDeclined,
  balanceVisibilityToggled,
} = preferencesSlice.actions;
export const {
  selectAppearance,
  selectLanguage,
  selectIsLanguageUnsaved,
  selectIsNameOffered,
  selectIsBalanceHidden,
} = preferencesSlice.selectors;
