import { act, configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import App from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { API_URL } from '../api/responses';
import { createFakeDevice } from '../device';
import { apiServer } from './apiServer';
import { storeSignIn } from './storeSignIn';

export { apiServer };

// The default of one second is too short for a whole app on a busy CI machine.
configure({ asyncUtilTimeout: 10_000 });

async function mountApp(device) {
  render(<App device={device} apiUrl={API_URL} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Opens a route of the root stack, or a tab by its name. */
export function navigateTo(name, params) {
  return act(async () => {
    const isRootRoute = navigationRef.getRootState().routeNames.includes(name);
    navigationRef.navigate(...(isRootRoute ? [name, params] : ['Tabs', { screen: name, params }]));
  });
}

/**
 * Starts the whole app against the in-memory API, signed in as `apiServer.database.user` by default.
 * `data` is assigned to the database first; `route` is `[name, params]`.
 */
export async function renderApp({
  data,
  route,
  isSignedIn = true,
  device = createFakeDevice(),
} = {}) {
  const database = Object.assign(apiServer.database, data);
  if (isSignedIn) {
    await storeSignIn(device, database);
  }
  await mountApp(device);
  if (route) {
    await navigateTo(...route);
  }
  return { database, device, user: userEvent.setup() };
}

/** Simulates killing the app and starting it again with the same storage. */
export async function restartApp(device) {
  await screen.unmountAsync();
  await mountApp(device);
}

/** Turns airplane mode off or on: both the phone's network state and the server's reachability. */
export function setIsOnline(device, isOnline) {
  apiServer.isReachable = isOnline;
  return act(async () => device.network.setIsConnected(isOnline));
}

/** Sends 'active', 'inactive' or 'background' to the app's current AppState listeners. */
export function setAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter(
      ([eventName], index) =>
        eventName === 'change' && results[index].value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener);
  return act(async () => listeners.forEach((listener) => listener(appState)));
}
