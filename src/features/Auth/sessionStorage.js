import { sessionSlice } from '../../state/sessionSlice';

const SESSION_KEY = 'session';

/** Returns the session slice's state. An unreadable keystore entry counts as signed out. */
export async function loadSession(secureStore) {
  const storedSession = await secureStore
    .getItem(SESSION_KEY)
    .then(JSON.parse)
    .catch(() => null);
  return { ...sessionSlice.getInitialState(), ...storedSession };
}

/** Stores the session slice's state if it has a token of either kind, and otherwise erases it. */
export function saveSession(secureStore, session) {
  return session.token || session.revokedToken
    ? secureStore.setItem(SESSION_KEY, JSON.stringify(session))
    : secureStore.deleteItem(SESSION_KEY);
}
