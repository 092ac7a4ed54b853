import { createSlice } from '@reduxjs/toolkit';

import { purchasesApi } from '../../services/Purchases/purchasesApi';
import { signedOut } from '../../state/sessionSlice';
import { matchAppliedAction } from '../../state/userActionsSlice';

const { createPurchase, getPendingPurchases, retryPurchase } = purchasesApi.endpoints;

const SEEN_ID_COUNT = 10;

const initialState = { trackedIds: [], seenIds: [] };

function trackPurchases(state, purchases) {
  const knownIds = [...state.trackedIds, ...state.seenIds];
  const newIds = purchases.map(({ id }) => id).filter((id) => !knownIds.includes(id));
  state.trackedIds.unshift(...newIds);
}

/** The purchases whose outcome the user has not seen yet. It is persisted across restarts. */
export const purchasesSlice = createSlice({
  name: 'purchases',
  initialState,
  reducers: {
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
      .addMatcher(retryPurchase.matchFulfilled, (state, { payload }) =>
        trackPurchases(state, [payload]),
      ),
  selectors: {
    selectTrackedPurchaseIds: (state) => state.trackedIds,
  },
});

export const { outcomeSeen } = purchasesSlice.actions;
export const { selectTrackedPurchaseIds } = purchasesSlice.selectors;
