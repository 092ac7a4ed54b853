import { isAnyOf } from '@reduxjs/toolkit';

import { i18n } from '../../locales/i18n';
import { authApi } from '../../services/Auth/authApi';
import { connectionRestored, selectIsOnline } from '../../state/connectivitySlice';
import {
  appBackgrounded,
  appForegrounded,
  appStarted,
  appStopped,
} from '../../state/lifecycleActions';
import { showToast } from '../../utils/toast';
import { offlineAccessDenied, selectIsModeOpen, selectOfflineSettings } from './attendantSlice';
import { readDeviceTime } from './deviceTime';
import { refreshOfflineData } from './offlineData';
import { loadRecords } from './redemptionLog';
import { syncFinished, syncStarted } from './redemptionLogSlice';
import { redemptionQueued, syncQueue } from './syncQueue';

const SYNC_RETRY_DELAY_MS = 30_000;

// The user is fetched at launch, sign-in, foreground and reconnection, and after linking.
const isUserFetched = authApi.endpoints.getMe.matchFulfilled;

function syncIfOnline(_action, { dispatch, getState }) {
  if (selectIsOnline(getState())) {
    dispatch(syncQueue());
  }
}

async function loadAndSync(action, listenerApi) {
  await listenerApi.dispatch(loadRecords());
  syncIfOnline(action, listenerApi);
}

async function retrySync(action, listenerApi) {
  if (!(await listenerApi.condition(isAnyOf(syncStarted, appStopped), SYNC_RETRY_DELAY_MS))) {
    syncIfOnline(action, listenerApi);
  }
}

export const attendantListeners = [
  { actionCreator: appStarted, effect: loadAndSync },
  {
    matcher: isAnyOf(redemptionQueued, connectionRestored, appForegrounded, isUserFetched),
    effect: syncIfOnline,
  },
  { predicate: (action) => syncFinished.match(action) && action.payload.error, effect: retrySync },
  {
    // Attendant mode shows conflicts in its own banner.
    predicate: (action, state) =>
      syncFinished.match(action) && action.payload.conflictCount > 0 && !selectIsModeOpen(state),
    effect: ({ payload: { conflictCount } }) =>
      showToast({
        type: 'error',
        title: i18n.t('attendant:queue.conflicts', { count: conflictCount }),
      }),
  },
  {
    matcher: isUserFetched,
    effect: ({ payload: user }, { dispatch }) =>
      dispatch(user.stationId ? refreshOfflineData() : offlineAccessDenied()),
  },
  {
    predicate: (action, state) =>
      isAnyOf(appStarted, appForegrounded, appBackgrounded)(action) &&
      selectOfflineSettings(state) !== null,
    effect: (_action, { dispatch }) => dispatch(readDeviceTime()),
  },
];
