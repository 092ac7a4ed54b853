import { waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { buildUser, FIXED_TIME, HOUR_MS } from '../../dev/api/fixtures';
import { respondWithError } from '../../dev/api/responses';
import { apiServer } from '../../dev/testing/apiServer';
import { startTestStore } from '../../dev/testing/startTestStore';
import { loadSession } from '../features/Auth/sessionStorage';
import { selectClockOffsetMs } from '../state/clockSlice';
import { selectIsOnline } from '../state/connectivitySlice';
import { selectToken, signedIn } from '../state/sessionSlice';
import { authApi } from './Auth/authApi';
import { passesApi } from './Passes/passesApi';

const POST_PATH = '/auth/otp/request';

const fetchMe = (store) => store.dispatch(authApi.endpoints.getMe.initiate());
const sendPost = (store) =>
  store.dispatch(authApi.endpoints.requestOtp.initiate({ phone: '+263771000001' }));
const respondOnce = (resolver) => apiServer.override('POST', POST_PATH, resolver, { once: true });

const readRealTime = Date.now;

afterEach(() => {
  Date.now = readRealTime;
});

describe('session', () => {
  test('a request carries the bearer token', async () => {
    const { store } = await startTestStore();

    await fetchMe(store);

    expect(apiServer.requests[0].headers.authorization).toBe('Bearer session-token');
  });

  test('Renewed-Token replaces the token in secure storage', async () => {
    const { store, device } = await startTestStore();
    apiServer.override('GET', '/me', () =>
      HttpResponse.json(buildUser(), { headers: { 'Renewed-Token': 'renewed-token' } }),
    );

    await fetchMe(store);

    expect(await loadSession(device.secureStore)).toMatchObject({ token: 'renewed-token' });
  });

  test('a late 401 for an earlier session keeps the current one', async () => {
    const { store } = await startTestStore();
    apiServer.override('GET', '/me', () => {
      store.dispatch(signedIn({ token: 'next-token', user: buildUser() }));
      return respondWithError(401, 'not_authenticated');
    });

    await fetchMe(store);
    await sendPost(store);

    expect(selectToken(store.getState())).toBe('next-token');
  });
});

describe('connectivity', () => {
  test('a route with no response is not refetched each time another responds', async () => {
    const { store } = await startTestStore();
    const countRequests = () => apiServer.listRequests('GET', '/passes/changes').length;
    const waitUntilOffline = () =>
      waitFor(() => expect(selectIsOnline(store.getState())).toBe(false));
    apiServer.override('GET', '/passes/changes', () => HttpResponse.error());
    await store.dispatch(passesApi.endpoints.getCurrentPasses.initiate());
    await sendPost(store);
    await waitUntilOffline();

    await sendPost(store);
    await sendPost(store);

    expect(countRequests()).toBe(2);
  });

  test.each([
    ['no response', () => HttpResponse.error(), false],
    ["a proxy's 502 page", () => HttpResponse.html('<h1>Bad Gateway</h1>', { status: 502 }), false],
    ["the API's own 503", () => respondWithError(503, 'sms_unavailable'), true],
  ])('after %s', async (_outcome, resolver, expectedIsOnline) => {
    const { store } = await startTestStore();
    respondOnce(resolver);

    await sendPost(store);

    expect(selectIsOnline(store.getState())).toBe(expectedIsOnline);
  });
});

test("Server-Time sets the clock's offset", async () => {
  const { store } = await startTestStore();
  Date.now = () => FIXED_TIME - 2 * HOUR_MS;

  await fetchMe(store);

  expect(selectClockOffsetMs(store.getState())).toBe(2 * HOUR_MS);
});
