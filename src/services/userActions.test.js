import { waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { buildUser, HOUR_MS } from '../../dev/api/fixtures';
import { buildPurchase } from '../../dev/api/purchasesHandlers';
import { respondWithError } from '../../dev/api/responses';
import { apiServer } from '../../dev/testing/apiServer';
import { startTestStore } from '../../dev/testing/startTestStore';
import { signOut } from '../features/Auth/signOut';
import { selectTrackedPurchaseIds } from '../features/Purchases/purchasesSlice';
import { selectLateAnswers } from '../state/lateAnswersSlice';
import { appStopped } from '../state/lifecycleActions';
import { selectEndReason, signedIn, signedOut } from '../state/sessionSlice';
import { selectHasUnansweredAction } from '../state/userActionsSlice';
import { authApi } from './Auth/authApi';
import { securityApi } from './Profile/securityApi';
import { purchasesApi } from './Purchases/purchasesApi';
import { actionStorage } from './userActions';

const ORDER = { grade: 'diesel', litres: 20 };

const placeOrder = (store) => store.dispatch(purchasesApi.endpoints.createPurchase.initiate(ORDER));
const listLateErrorCodes = (store) =>
  selectLateAnswers(store.getState()).map(({ error }) => error.code);
const respondOnce = (resolver) =>
  apiServer.override('POST', '/purchases', resolver, { once: true });

beforeEach(() =>
  apiServer.override('POST', '/purchases', () => {
    apiServer.database.purchases.push(buildPurchase());
    return HttpResponse.json(apiServer.database.purchases.at(-1), { status: 201 });
  }),
);

async function startStoreWithServerTime() {
  const { store } = await startTestStore();
  await store.dispatch(authApi.endpoints.getMe.initiate());
  return store;
}

async function placeUnansweredOrder(store) {
  placeOrder(store);
  await waitFor(() => expect(selectHasUnansweredAction(store.getState())).toBe(true));
}

/** Stops `store`, and returns a new one once it has resolved the stored action. */
async function restartOnline(store) {
  store.dispatch(appStopped());
  apiServer.isReachable = true;
  const { store: newStore } = await startTestStore();
  await waitFor(async () => expect(await actionStorage.load()).toEqual([]));
  return newStore;
}

test('an action whose response was lost resolves to its result, and is applied once', async () => {
  const store = await startStoreWithServerTime();
  apiServer.dropNextResponse('POST', '/purchases');

  const { data } = await placeOrder(store);

  expect(apiServer.database.purchases).toEqual([data]);
});

test('the same order after a lost response is a second purchase', async () => {
  const store = await startStoreWithServerTime();
  apiServer.dropNextResponse('POST', '/purchases');
  await placeOrder(store);

  await placeOrder(store);

  expect(apiServer.database.purchases).toHaveLength(2);
});

test.each([
  ['a 500', () => respondWithError(500, 'server_error')],
  ['a database failure', () => respondWithError(503, 'unavailable')],
  ["a proxy's 504", () => new HttpResponse(null, { status: 504 })],
])('%s is not an answer', async (_title, resolver) => {
  const store = await startStoreWithServerTime();
  respondOnce(resolver);

  expect(await placeOrder(store)).toHaveProperty('data.id');
});

test.each([
  [409, 'price_changed'],
  [429, 'payment_limit'],
])('a %i is an answer to the first attempt', async (status, code) => {
  const store = await startStoreWithServerTime();
  respondOnce(() => respondWithError(status, code));

  expect(await placeOrder(store)).toHaveProperty('error.code', code);
});

test('a 429 is not an answer to a repeat', async () => {
  const store = await startStoreWithServerTime();
  respondOnce(() => respondWithError(429, 'rate_limited'));
  respondOnce(() => HttpResponse.error());

  expect(await placeOrder(store)).toHaveProperty('data.id');
});

test('an applied action is resolved by its id after a restart', async () => {
  const store = await startStoreWithServerTime();
  apiServer.dropNextResponse('POST', '/purchases', { staysUnreachable: true });
  await placeUnansweredOrder(store);
  apiServer.database.now += HOUR_MS;

  const newStore = await restartOnline(store);

  const purchaseIds = apiServer.database.purchases.map(({ id }) => id);
  expect(purchaseIds).toHaveLength(1);
  expect(selectTrackedPurchaseIds(newStore.getState())).toEqual(purchaseIds);
});

test('the late answer to an order does not say that its payment went through', async () => {
  const store = await startStoreWithServerTime();
  apiServer.dropNextResponse('POST', '/purchases', { staysUnreachable: true });
  await placeUnansweredOrder(store);

  const newStore = await restartOnline(store);

  expect(selectLateAnswers(newStore.getState())).toEqual([]);
});

test('a refusal of the first repeat is kept for a user who has left the screen', async () => {
  const store = await startStoreWithServerTime();
  respondOnce(() => respondWithError(409, 'price_changed'));
  respondOnce(() => HttpResponse.error());

  await placeOrder(store);

  expect(selectLateAnswers(store.getState())).toMatchObject([{ error: { code: 'price_changed' } }]);
});

test('a late refusal survives a restart', async () => {
  const store = await startStoreWithServerTime();
  respondOnce(() => respondWithError(409, 'price_changed'));
  respondOnce(() => HttpResponse.error());
  await placeOrder(store);

  const newStore = await restartOnline(store);

  expect(listLateErrorCodes(newStore)).toEqual(['price_changed']);
});

test('a late refusal is removed when the user tries again', async () => {
  const store = await startStoreWithServerTime();
  respondOnce(() => respondWithError(409, 'action_expired'));
  respondOnce(() => HttpResponse.error());
  await placeOrder(store);

  await placeOrder(store);

  expect(listLateErrorCodes(store)).toEqual([]);
});

test('a 500 that outlasts the deadline is reported as unconfirmed, not as a failure', async () => {
  const store = await startStoreWithServerTime();
  apiServer.override('POST', '/purchases', () => {
    apiServer.database.now += apiServer.listRequests('POST', '/purchases').length > 1 ? HOUR_MS : 0;
    return respondWithError(500, 'server_error');
  });

  expect(await placeOrder(store)).toHaveProperty('error.code', 'action_unconfirmed');
});

test('an action that never arrived is not applied an hour later', async () => {
  const store = await startStoreWithServerTime();
  apiServer.isReachable = false;
  await placeUnansweredOrder(store);
  apiServer.database.now += HOUR_MS;

  const newStore = await restartOnline(store);

  expect(selectLateAnswers(newStore.getState())[0].error.code).toBe('action_expired');
});

test('a first attempt whose deadline the server finds too old is reported as not applied', async () => {
  const store = await startStoreWithServerTime();
  respondOnce(() => respondWithError(409, 'action_too_old'));

  expect(await placeOrder(store)).toHaveProperty('error.code', 'action_expired');
});

test('an answered action is no longer stored', async () => {
  await placeOrder(await startStoreWithServerTime());

  expect(await actionStorage.load()).toEqual([]);
});

test('a freeze whose response was lost ends the session', async () => {
  const store = await startStoreWithServerTime();
  apiServer.dropNextResponse('POST', '/me/freeze');

  await store.dispatch(securityApi.endpoints.freezeAccount.initiate());

  expect(selectEndReason(store.getState())).toBe('account_frozen');
});

test('a 401 ends an action with its session', async () => {
  const store = await startStoreWithServerTime();
  respondOnce(() => respondWithError(401, 'session_expired'));

  await placeOrder(store);

  expect(await actionStorage.load()).toBeUndefined();
});

test('a 401 to the first attempt is not reported as unconfirmed', async () => {
  const store = await startStoreWithServerTime();
  respondOnce(() => respondWithError(401, 'session_expired'));

  await placeOrder(store);

  expect(listLateErrorCodes(store)).toEqual([]);
});

test('signing out erases an unanswered action', async () => {
  const store = await startStoreWithServerTime();
  apiServer.isReachable = false;
  await placeUnansweredOrder(store);

  await store.dispatch(signOut());

  expect(await actionStorage.load()).toBeUndefined();
});

describe('when the session ends before the answer', () => {
  async function interruptOrder() {
    const store = await startStoreWithServerTime();
    respondOnce(() => respondWithError(401, 'session_expired'));
    respondOnce(() => HttpResponse.error());
    await placeOrder(store);
    return store;
  }

  test('the action is reported as unconfirmed when its user signs in again', async () => {
    const store = await interruptOrder();

    store.dispatch(signedIn({ token: 'next-token', user: apiServer.database.user }));

    expect(listLateErrorCodes(store)).toEqual(['action_unconfirmed']);
  });

  test('another user is told nothing about it', async () => {
    const store = await interruptOrder();

    store.dispatch(signedIn({ token: 'next-token', user: buildUser() }));

    expect(listLateErrorCodes(store)).toEqual([]);
  });

  test('a freeze that ended the session is not reported as unconfirmed', async () => {
    const store = await startStoreWithServerTime();
    apiServer.isReachable = false;
    store.dispatch(securityApi.endpoints.freezeAccount.initiate());
    await waitFor(() => expect(selectHasUnansweredAction(store.getState())).toBe(true));

    store.dispatch(signedOut({ endReason: 'account_frozen' }));

    expect(listLateErrorCodes(store)).toEqual([]);
  });

  test("a stored action is not repeated under another user's session", async () => {
    const store = await startStoreWithServerTime();
    apiServer.isReachable = false;
    await placeUnansweredOrder(store);
    apiServer.database.user = buildUser();

    await restartOnline(store);

    expect(apiServer.database.purchases).toEqual([]);
  });
});

test('an action that an earlier release stored without its user is resolved', async () => {
  const request = { url: '/purchases', method: 'POST', body: ORDER };
  const deadline = apiServer.database.now + HOUR_MS;
  await actionStorage.save([{ id: 'id', endpointName: 'createPurchase', request, deadline }]);

  await startTestStore();

  await waitFor(() => expect(apiServer.database.purchases).toHaveLength(1));
});
