import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../services/api';
import { purchasesApi } from '../../services/Purchases/purchasesApi';
import { actionStorage, resolveStoredActions } from '../../services/userActions';
import { appStarted } from '../../state/lifecycleActions';
import { signedIn, signedOut } from '../../state/sessionSlice';
import { lateAnswerDismissed, matchAppliedAction } from '../../state/userActionsSlice';
import { ALL_LIVE_TAGS } from '../LiveUpdates/liveEvents';

const { cancelPurchase, createPurchase, retryPurchase } = purchasesApi.endpoints;

async function resumeActions(_action, listenerApi) {
  const results = await resolveStoredActions(listenerApi);
  if (results.length > 0) {
    listenerApi.dispatch(api.util.invalidateTags(ALL_LIVE_TAGS));
  }
}

export const userActionsListeners = [
  { actionCreator: appStarted, effect: resumeActions },
  // An action must never be repeated under another session.
  { matcher: isAnyOf(signedIn, signedOut), effect: () => actionStorage.remove() },
  // An accepted order can still be unpaid, and a cancelled one paid. Its own banner says which.
  {
    matcher: isAnyOf(...[cancelPurchase, createPurchase, retryPurchase].map(matchAppliedAction)),
    effect: ({ payload }, { dispatch }) => dispatch(lateAnswerDismissed(payload.id)),
  },
];
