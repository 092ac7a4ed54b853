import { waitFor } from '@testing-library/react-native';

import { respondWithError } from '../../../dev/api/responses';
import { apiServer } from '../../../dev/testing/apiServer';
import { startTestStore } from '../../../dev/testing/startTestStore';
import { api } from '../../services/api';
import { authApi } from '../../services/Auth/authApi';
import { appBackgrounded, appForegrounded } from '../../state/lifecycleActions';
import { selectIsSignedIn, signedOut } from '../../state/sessionSlice';
import { getEventTags } from './liveEvents';

async function startWithSockets() {
  const { store, device } = await startTestStore();
  return { store, sockets: device.webSocket.sockets };
}

afterEach(() => jest.useRealTimers());

test('the token is a subprotocol and not part of the URL', async () => {
  const { sockets } = await startWithSockets();

  expect(sockets).toMatchObject([
    { url: 'wss://api.zadza.test/events', subprotocols: ['zadza.events', 'session-token'] },
  ]);
});

test.each([appBackgrounded, signedOut])('%s closes the socket', async (createAction) => {
  const { store, sockets } = await startWithSockets();

  store.dispatch(createAction());

  await waitFor(() => expect(sockets).toMatchObject([{ isClosed: true }]));
});

test('returning to the foreground opens a new socket', async () => {
  const { store, sockets } = await startWithSockets();

  store.dispatch(appBackgrounded());
  store.dispatch(appForegrounded());

  await waitFor(() => expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]));
});

test('returning to the foreground fetches each query once', async () => {
  const { store, sockets } = await startWithSockets();
  await store.dispatch(authApi.endpoints.getMe.initiate());
  const countRequests = () => apiServer.listRequests('GET', '/me').length;
  const initialCount = countRequests();
  store.dispatch(appBackgrounded());

  store.dispatch(appForegrounded());
  await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
  sockets.at(-1).accept();
  await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));

  expect(countRequests()).toBe(initialCount + 1);
});

test('the delay before reconnecting grows with each failure', async () => {
  const { sockets } = await startWithSockets();
  jest.useFakeTimers();
  for (const maxDelayMs of [1000, 2000, 4000]) {
    sockets.at(-1).close();
    await jest.advanceTimersByTimeAsync(maxDelayMs);
  }

  sockets.at(-1).close();
  await jest.advanceTimersByTimeAsync(3999);
  expect(sockets).toHaveLength(4);
  await jest.advanceTimersByTimeAsync(4001);
  expect(sockets).toHaveLength(5);
});

test('an idle socket causes no request', async () => {
  const { store, sockets } = await startWithSockets();
  sockets[0].accept();
  await store.dispatch(authApi.endpoints.getMe.initiate());
  const requestCount = apiServer.requests.length;
  jest.useFakeTimers();

  await jest.advanceTimersByTimeAsync(60 * 60 * 1000);

  expect(apiServer.requests).toHaveLength(requestCount);
});

test('a socket that the server closes for a revoked session signs the user out', async () => {
  const { store, sockets } = await startWithSockets();
  await store.dispatch(authApi.endpoints.getMe.initiate());
  apiServer.override('GET', '/me', () => respondWithError(401, 'session_expired'));

  sockets[0].close(4401);

  await waitFor(() => expect(selectIsSignedIn(store.getState())).toBe(false));
});

test.each([
  ['conflict', 'Redemption'],
  ['purchase', 'Purchase'],
  ['transfer', 'Transfer'],
])('a %s event refetches the wallet and %s', (type, tag) => {
  expect(getEventTags({ type })).toEqual(expect.arrayContaining(['Activity', 'Pass', tag]));
});
