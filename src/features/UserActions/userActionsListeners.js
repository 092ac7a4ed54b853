import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../services/api';
import { securityApi } from '../../services/Profile/securityApi';
import { purchasesApi } from '../../services/Purchases/purchasesApi';
import { actionInterrupted, actionStorage, resolveStoredActions } from '../../services/userActions';
import { lateAnswerDismissed } from '../../state/lateAnswersSlice';
import { appStarted } from '../../state/lifecycleActions';
import { signedIn, signedOut } from '../../state/sessionSlice';
import { matchAppliedAction, selectPendingActions } from '../../state/userActionsSlice';
import { ALL_LIVE_TAGS } from '../LiveUpdates/liveEvents';

const { cancelPurchase, createPurchase, retryPurchase } = purchasesApi.endpoints;

async function resumeActions(_action, listenerApi) {
  const actionCount = await resolveStoredActions(listenerApi);
  if (actionCount > 0) {
    listenerApi.dispatch(api.util.invalidateTags(ALL_LIVE_TAGS));
  }
}

/** True when the reason for the session's end says all there is to know about the action. */
function isAnsweredBy(endReason, { endpointName }) {
  const isFreeze = endpointName === securityApi.endpoints.freezeAccount.name;
  return endReason === 'account_deleted' || (endReason === 'account_frozen' && isFreeze);
}

function reportInterruptedActions({ payload }, { dispatch, getOriginalState }) {
  selectPendingActions(getOriginalState())
    .filter((action) => !isAnsweredBy(payload?.endReason, action))
    .forEach((action) => dispatch(actionInterrupted(action)));
}

export const userActionsListeners = [
  { actionCreator: appStarted, effect: resumeActions },
  { actionCreator: signedOut, effect: reportInterruptedActions },
  // An action must never be repeated under another session.
  { matcher: isAnyOf(signedIn, signedOut), effect: () => actionStorage.remove() },
  // An accepted order can still be unpaid, and a cancelled one paid. Its own banner says which.
  {
    matcher: isAnyOf(...[cancelPurchase, createPurchase, retryPurchase].map(matchAppliedAction)),
    effect: ({ payload }, { dispatch }) => dispatch(lateAnswerDismissed(payload.id)),
  },
];
