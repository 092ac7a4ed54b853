import { sessionSlice } from '../../state/sessionSlice';

const SESSION_KEY = 'session';

/** Returns the session slice's state. An unreadable keystore entry counts as signed out. */
export async function loadSession(secureStore) {
  const storedSession = await secureStore.getItem(SESSION_KEY).catch(() => null);
  return { ...sessionSlice.getInitialState(), ...JSON.parse(storedSession) };
}

export function saveSession(secureStore, { token, userId }) {
  return secureStore.setItem(SESSION_KEY, JSON.stringify({ token, userId }));
}

export function deleteSession(secureStore) {
  return secureStore.deleteItem(SESSION_KEY);
}
