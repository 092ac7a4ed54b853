import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../services/api';
import { actionStorage, resolveStoredActions } from '../../services/userActions';
import { appStarted } from '../../state/lifecycleActions';
import { signedIn, signedOut } from '../../state/sessionSlice';
import { ALL_LIVE_TAGS } from '../LiveUpdates/liveEvents';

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
];
