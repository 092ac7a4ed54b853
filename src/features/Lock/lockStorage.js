import { lockSlice } from './lockSlice';

// The setting is stored beside the session: iOS keeps the keychain across a reinstall, and the
// session must not outlive its lock.
const LOCK_KEY = 'isLockEnabled';

/** Returns the lock slice's state at launch. An unreadable setting counts as on. */
export async function loadLock(secureStore, session) {
  const storedValue = await secureStore.getItem(LOCK_KEY).catch(() => 'true');
  const isEnabled = storedValue === 'true';
  return {
    ...lockSlice.getInitialState(),
    isEnabled,
    isLocked: isEnabled && session.token !== null,
  };
}

export function saveLock(secureStore, isEnabled) {
  return secureStore.setItem(LOCK_KEY, String(isEnabled));
}
