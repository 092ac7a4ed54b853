import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { purchasesApi } from '../../services/Purchases/purchasesApi';
import { signedOut } from '../Auth/sessionSlice';

const { createPurchase, getPendingPurchases, retryPurchase } = purchasesApi.endpoints;

const initialState = { trackedIds: [] };

function trackPurchases(state, purchases) {
  const newIds = purchases.map(({ id }) => id).filter((id) => !state.trackedIds.includes(id));
  state.trackedIds.unshift(...newIds);
}

/** The purchases whose outcome the user has not seen yet. It is persisted across restarts. */
export const purchasesSlice = createSlice({
  name: 'purchases',
  initialState,
  reducers: {
    outcomeSeen(state, { payload: purchaseId }) {
      state.trackedIds = state.trackedIds.filter((id) => id !== purchaseId);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(getPendingPurchases.matchFulfilled, (state, { payload }) =>
        trackPurchases(state, payload),
      )
      .addMatcher(
        isAnyOf(createPurchase.matchFulfilled, retryPurchase.matchFulfilled),
        (state, { payload }) => trackPurchases(state, [payload]),
      ),
  selectors: { selectTrackedPurchaseIds: (state) => state.trackedIds },
});

export const { outcomeSeen } = purchasesSlice.actions;
export const { selectTrackedPurchaseIds } = purchasesSlice.selectors;
