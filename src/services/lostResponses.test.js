// Runs every mutation with its first response lost. The server's side of each route is tested in
// server/tests/api/test_repeated_actions.py.
import { readdirSync } from 'node:fs';

import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { i18n, NAMESPACES } from '../locales/i18n';
import { clockSlice } from '../state/clockSlice';
import { connectivitySlice, updatesResumed } from '../state/connectivitySlice';
import { sessionSlice } from '../state/sessionSlice';
import { responseLost, userActionsSlice } from '../state/userActionsSlice';
import { api } from './api';

readdirSync(__dirname, { recursive: true })
  .filter((filePath) => filePath.endsWith('Api.js'))
  .forEach((filePath) => require(`./${filePath}`));

// A new mutation is either a user action or listed here.
const PLAIN_MUTATIONS = [
  // These change nothing that the user owns.
  'checkPurchase',
  'createNonce',
  'createPasskeyOptions',
  'createPasskeySignInOptions',
  'createPumpCode',
  'downloadDriverPass',
  'downloadDriverStatement',
  'downloadStatement',
  'previewImport',
  'renewPassToken',
  // The app repeats these in the background, and each repeat gives the same result.
  'cancelReservation',
  'registerDeviceKey',
  'saveLanguage',
  'syncRedemptions',
  'syncShifts',
  // The fill's own id is in the body.
  'lookUpPass',
  // A second request is answered with the code that was just sent.
  'requestNumberCode',
  'requestOtp',
  // The wallet's code must not be stored, and the purchase is polled for the outcome.
  'submitPaymentCode',
];
// Their answer ends the screens of a signed-out user, so no banner names them.
const SIGN_IN_ACTIONS = ['verifyPasskey', 'verifySocialCredential'];
const ARGUMENT = { id: 'id', pass: { id: 'id' } };
const ANSWER = { status: 409, headers: {}, data: { code: 'answer' } };

const mutationNames = Object.keys(api.endpoints).filter((name) => api.endpoints[name].useMutation);
const actionNames = mutationNames.filter((name) => !PLAIN_MUTATIONS.includes(name));

/** Returns a store that repeats an action as soon as its response is lost. */
function createActionStore(httpClient) {
  const extra = { httpClient, device: { system: { createUuid: () => crypto.randomUUID() } } };
  const { middleware, startListening } = createListenerMiddleware();
  startListening({
    actionCreator: responseLost,
    effect: (_action, { dispatch }) => setTimeout(() => dispatch(updatesResumed())),
  });
  return configureStore({
    reducer: combineSlices(api, clockSlice, connectivitySlice, sessionSlice, userActionsSlice),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: extra } })
        .prepend(middleware)
        .concat(api.middleware),
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: false }),
  });
}

test.each(actionNames)('%s is repeated under its id until it is answered', async (name) => {
  const request = jest.fn().mockRejectedValueOnce(new Error('timeout')).mockResolvedValue(ANSWER);
  const store = createActionStore({ request });

  const { error } = await store.dispatch(api.endpoints[name].initiate(ARGUMENT));

  const [[firstRequest], [secondRequest]] = request.mock.calls;
  expect(firstRequest.headers).toHaveProperty('Idempotency-Key');
  expect(secondRequest).toEqual(firstRequest);
  expect(error.code).toBe('answer');
});

test('every action has a name for its banner', () => {
  const unnamedActions = actionNames.filter(
    (name) => !i18n.exists(`actionNames.${name}`, { ns: NAMESPACES }),
  );

  expect(unnamedActions.sort()).toEqual(SIGN_IN_ACTIONS);
});

test('every listed mutation exists', () => {
  expect(mutationNames).toEqual(expect.arrayContaining(PLAIN_MUTATIONS));
});
