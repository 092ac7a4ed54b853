import { createSlice } from '@reduxjs/toolkit';

import { purchasesApi } from '../../services/Purchases/purchasesApi';
import { signedOut } from '../../state/sessionSlice';
import { matchAppliedAction } from '../../state/userActionsSlice';

const { createPurchase, getPendingPurchases, retryPurchase } = purchasesApi.endpoints;

const SEEN_ID_COUNT = 10;

const initialState = { trackedIds: [], seenIds: [], lastOrder: null };

function trackPurchases(state, purchases) {
  const knownIds = [...state.trackedIds, ...state.seenIds];
  const newIds = purchases.map(({ id }) => id).filter((id) => !knownIds.includes(id));
  state.trackedIds.unshift(...newIds);
}

/** The purchases whose outcome the user has not seen, and the choices of the last order. */
export const purchasesSlice = createSlice({
  name: 'purchases',
  initialState,
  reducers: {
    orderPlaced(state, { payload: { amount, litres, useCredit } }) {
      state.lastOrder = { amount, litres, useCredit };
    },
    outcomeSeen(state, { payload: purchaseId }) {
      state.trackedIds = state.trackedIds.filter((id) => id !== purchaseId);
      state.seenIds = [...new Set([purchaseId, ...state.seenIds])].slice(0, SEEN_ID_COUNT);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(getPendingPurchases.matchFulfilled, (state, { payload }) =>
        trackPurchases(state, payload),
      )
      .addMatcher(matchAppliedAction(createPurchase), (state, { payload }) =>
        trackPurchases(state, [payload.data]),
      )
      .addMatcher(matchAppliedAction(retryPurchase), (state, { payload }) =>
        trackPurchases(state, [payload.data]),
      ),
  selectors: {
    selectLastOrder: (state) => state.lastOrder,
    selectTrackedPurchaseIds: (state) => state.trackedIds,
  },
});

export const { orderPlaced, outcomeSeen } = purchasesSlice.actions;
export const { selectLastOrder, selectTrackedPurchaseIds } = purchasesSlice.selectors;
