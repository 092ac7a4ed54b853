import { isAnyOf } from '@reduxjs/toolkit';

import { i18n } from '../../locales/i18n';
import { attendantApi } from '../../services/Attendant/attendantApi';
import { authApi } from '../../services/Auth/authApi';
import { connectionRestored, selectIsOnline } from '../../state/connectivitySlice';
import {
  appBackgrounded,
  appForegrounded,
  appStarted,
  appStopped,
} from '../../state/lifecycleActions';
import { showToast } from '../../utils/toast';
import { closeFinishedFill } from './activeFill';
import {
  accessRefused,
  isAccessRefusal,
  selectIsModeOpen,
  selectOfflineSettings,
  selectStationId,
} from './attendantSlice';
import { readDeviceTime } from './deviceTime';
import { resendCancellations } from './lookUpPass';
import { refreshOfflineData } from './offlineData';
import { loadRecords, updateRecords } from './redemptionLog';
import {
  selectIsSyncing,
  selectUnseenProblemCount,
  syncFinished,
  syncStarted,
} from './redemptionLogSlice';
import { mergeServerRecords } from './serverRecords';
import { syncShifts } from './shifts';
import { shiftClosed, shiftOpened } from './shiftsSlice';
import { redemptionQueued, syncQueue } from './syncQueue';

const SYNC_RETRY_DELAY_MS = 30_000;

const { getRecentRedemptions } = attendantApi.endpoints;
const { getMe } = authApi.endpoints;
// The user is fetched at launch, sign-in, foreground and reconnection, and after linking.
const isUserFetched = getMe.matchFulfilled;

function syncIfOnline(_action, { dispatch, getState }) {
  if (selectIsOnline(getState())) {
    dispatch(syncQueue());
  }
}

async function resumeAfterLaunch(action, listenerApi) {
  await listenerApi.dispatch(loadRecords());
  listenerApi.dispatch(closeFinishedFill());
  syncIfOnline(action, listenerApi);
}

async function retrySync(action, listenerApi) {
  if (!(await listenerApi.condition(isAnyOf(syncStarted, appStopped), SYNC_RETRY_DELAY_MS))) {
    syncIfOnline(action, listenerApi);
  }
}

function refreshStationData({ payload: user }, { dispatch, getState }) {
  if (user.stationId) {
    dispatch(refreshOfflineData());
    dispatch(syncShifts());
    dispatch(resendCancellations());
  } else if (selectOfflineSettings(getState())) {
    dispatch(accessRefused('not_attendant'));
  }
}

async function storeServerRecords({ meta: { requestId } }, { dispatch, take }) {
  const response = take((action) => action.meta?.requestId === requestId);
  const { records: recordsAtRequest = [] } = await dispatch(loadRecords());
  const [action] = await response;
  if (getRecentRedemptions.matchFulfilled(action)) {
    const download = { redemptions: action.payload, recordsAtRequest };
    dispatch(updateRecords((records) => mergeServerRecords(records, download)));
  }
}

export const attendantListeners = [
  { actionCreator: appStarted, effect: resumeAfterLaunch },
  {
    matcher: isAnyOf(redemptionQueued, connectionRestored, appForegrounded, isUserFetched),
    effect: syncIfOnline,
  },
  { predicate: (action) => syncFinished.match(action) && action.payload.error, effect: retrySync },
  {
    // The cached station is stale. Until it is refetched, each batch has the colleagues' fills too.
    predicate: (action, state) =>
      syncFinished.match(action) &&
      isAccessRefusal(action.payload.error) &&
      Boolean(selectStationId(state)),
    effect: (_action, { dispatch }) =>
      dispatch(getMe.initiate(undefined, { forceRefetch: true, subscribe: false })),
  },
  {
    // Attendant mode shows problems in its own banner.
    predicate: (_action, state, previousState) =>
      selectIsSyncing(state) &&
      !selectIsModeOpen(state) &&
      selectUnseenProblemCount(state) > selectUnseenProblemCount(previousState),
    effect: (_action, { getState }) =>
      showToast({
        type: 'error',
        title: i18n.t('attendant:queue.conflicts', { count: selectUnseenProblemCount(getState()) }),
      }),
  },
  { matcher: isUserFetched, effect: refreshStationData },
  { matcher: getRecentRedemptions.matchPending, effect: storeServerRecords },
  {
    predicate: (action, state) =>
      isAnyOf(shiftOpened, shiftClosed)(action) && selectIsOnline(state),
    effect: (_action, { dispatch }) => dispatch(syncShifts()),
  },
  {
    predicate: (action, state) =>
      isAnyOf(appStarted, appForegrounded, appBackgrounded)(action) &&
      selectOfflineSettings(state) !== null,
    effect: (_action, { dispatch }) => dispatch(readDeviceTime()),
  },
];
