import { buildPasskey, buildSession } from '../../../dev/api/profileHandlers';
import { apiServer } from '../../../dev/testing/apiServer';
import { startTestStore } from '../../../dev/testing/startTestStore';
import { selectEndReason } from '../../state/sessionSlice';
import { api } from '../api';

const PASSKEY = buildPasskey();
const ID = PASSKEY.id;

async function runWithLostResponse(endpointName, argument, route) {
  Object.assign(apiServer.database, {
    passkeys: [{ ...PASSKEY }],
    sessions: [buildSession({ id: ID })],
    ticketProvider: 'google',
  });
  const { store } = await startTestStore();
  apiServer.dropNextResponse(...route.split(' '));
  const { error } = await store.dispatch(api.endpoints[endpointName].initiate(argument));
  const requests = apiServer.listRequests(...route.split(' '));
  return { store, error, keys: requests.map(({ headers }) => headers['idempotency-key']) };
}

test.each([
  ['updateMe', { displayName: 'Rudo' }, 'PATCH /me'],
  ['linkIdentity', { provider: 'google', idToken: 'token' }, 'POST /me/identities'],
  ['redeemIdentityTicket', { identityTicket: 'ticket' }, 'POST /me/identity-tickets'],
  ['unlinkIdentity', 'google', 'DELETE /me/identities/google'],
  ['registerPasskey', { credential: {}, label: 'Phone' }, 'POST /me/passkeys'],
  ['renamePasskey', { id: ID, label: 'Work' }, `PATCH /me/passkeys/${ID}`],
  ['removePasskey', ID, `DELETE /me/passkeys/${ID}`],
  ['reportLostPhone', { sessionIds: [ID] }, 'POST /me/lost-phone'],
  ['objectToChange', ID, `POST /me/scheduled-changes/${ID}/object`],
])('%s is repeated under its key until it succeeds', async (endpointName, argument, route) => {
  const { error, keys } = await runWithLostResponse(endpointName, argument, route);

  expect(error).toBeUndefined();
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('a freeze whose response was lost ends the session', async () => {
  const { store } = await runWithLostResponse('freezeAccount', undefined, 'POST /me/freeze');

  expect(selectEndReason(store.getState())).toBe('account_frozen');
});
