import { isAnyOf } from '@reduxjs/toolkit';

import { appBackgrounded, appForegrounded } from '../../state/lifecycleActions';
import { signedIn } from '../../state/sessionSlice';
import { backgroundTimeoutElapsed, lockSettingChanged, selectIsLockEnabled } from './lockSlice';
import { saveLock } from './lockStorage';

export const LOCK_TIMEOUT_MS = 60_000;
// Longer than a purchase's 10 minutes, but a phone left on a share sheet still locks.
export const SYSTEM_UI_TIMEOUT_MS = 15 * 60_000;

async function lockAfterTimeout(_action, { dispatch, extra, take }) {
  const timeoutMs = extra.device.systemUi.isOpen() ? SYSTEM_UI_TIMEOUT_MS : LOCK_TIMEOUT_MS;
  const startTime = Date.now();
  await take(appForegrounded.match);
  const elapsedMs = Date.now() - startTime;
  // A negative duration means that the phone's clock was set back.
  if (elapsedMs >= timeoutMs || elapsedMs < 0) {
    dispatch(backgroundTimeoutElapsed());
  }
}

export const lockListeners = [
  {
    predicate: (action, state) => appBackgrounded.match(action) && selectIsLockEnabled(state),
    effect: lockAfterTimeout,
  },
  {
    matcher: isAnyOf(lockSettingChanged, signedIn),
    effect: (_action, { extra, getState }) =>
      saveLock(extra.device.secureStore, selectIsLockEnabled(getState())),
  },
];
