import { isAnyOf } from '@reduxjs/toolkit';

import { appBackgrounded, appForegrounded, appStarted } from '../../state/lifecycleActions';
import { selectIsSignedIn, signedIn, signedOut } from '../../state/sessionSlice';
import { backgroundTimeoutElapsed, lockSettingChanged, selectIsLockEnabled } from './lockSlice';
import { saveLock } from './lockStorage';

export const LOCK_TIMEOUT_MS = 60_000;
// Longer than a purchase's 10 minutes, but a phone left on a share sheet still locks.
export const SYSTEM_UI_TIMEOUT_MS = 15 * 60_000;

async function lockAfterTimeout(_action, { dispatch, extra, getState, take }) {
  const timeoutMs = extra.device.systemUi.isOpen() ? SYSTEM_UI_TIMEOUT_MS : LOCK_TIMEOUT_MS;
  const startTime = Date.now();
  await take(appForegrounded.match);
  const elapsedMs = Date.now() - startTime;
  // A negative duration means that the phone's clock was set back.
  const hasTimedOut = elapsedMs >= timeoutMs || elapsedMs < 0;
  if (hasTimedOut && selectIsSignedIn(getState())) {
    dispatch(backgroundTimeoutElapsed());
  }
}

export const lockListeners = [
  {
    predicate: (action, state) => appBackgrounded.match(action) && selectIsLockEnabled(state),
    effect: lockAfterTimeout,
  },
  {
    matcher: isAnyOf(lockSettingChanged, signedIn, signedOut),
    effect: (_action, { extra, getState }) =>
      saveLock(extra.device.secureStore, selectIsLockEnabled(getState())),
  },
  {
    matcher: isAnyOf(appStarted, lockSettingChanged, signedOut),
    effect: (_action, { extra, getState }) =>
      extra.device.screenCapture.setIsHiddenInAppSwitcher(selectIsLockEnabled(getState())),
  },
];
