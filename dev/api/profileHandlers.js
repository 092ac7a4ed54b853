import { http, HttpResponse } from 'msw';

import { getTimeAfter } from './fixtures';
import { API_URL, respondWithPage } from './responses';

export const NONCE = 'nonce';
export const IDENTITY_TICKET = 'identity-ticket';

export function buildPasskey(overrides) {
  const id = crypto.randomUUID();
  return { id, label: 'Pixel 8', createdAt: getTimeAfter(0), lastUsedAt: null, ...overrides };
}

export function buildSession(overrides) {
  return {
    id: crypto.randomUUID(),
    deviceName: 'Pixel 8',
    isCurrent: false,
    createdAt: getTimeAfter(0),
    renewedAt: getTimeAfter(0),
    ...overrides,
  };
}

const respondWithNoContent = () => new HttpResponse(null, { status: 204 });
const respondWithOptions = () => HttpResponse.json({ options: { challenge: 'challenge' } });

function getSignInBody(database) {
  const { creditBalance, debts, ...user } = database.user;
  return { token: database.token, user };
}

function createSocialHandlers(database) {
  function linkProvider(provider) {
    database.user.authProviders.push(provider);
    return HttpResponse.json(getSignInBody(database).user);
  }

  return [
    http.get(`${API_URL}/auth/social/providers`, () =>
      HttpResponse.json({ providers: database.socialProviders }),
    ),

    http.post(`${API_URL}/auth/social/nonce`, () => HttpResponse.json({ nonce: NONCE })),

    http.post(`${API_URL}/auth/social/verify`, async ({ request }) => {
      const { provider } = await request.json();
      if (database.user.authProviders.includes(provider)) {
        return HttpResponse.json({ session: getSignInBody(database), identityTicket: null });
      }
      database.ticketProvider = provider;
      return HttpResponse.json({ session: null, identityTicket: IDENTITY_TICKET });
    }),

    http.post(`${API_URL}/me/identity-tickets`, () => linkProvider(database.ticketProvider)),

    http.post(`${API_URL}/me/identities`, async ({ request }) =>
      linkProvider((await request.json()).provider),
    ),

    http.delete(`${API_URL}/me/identities/:provider`, ({ params }) => {
      const { user } = database;
      user.authProviders = user.authProviders.filter((name) => name !== params.provider);
      return respondWithNoContent();
    }),
  ];
}

function createPasskeyHandlers(database) {
  return [
    http.post(`${API_URL}/auth/passkeys/options`, respondWithOptions),
    http.post(`${API_URL}/auth/passkeys/verify`, () => HttpResponse.json(getSignInBody(database))),
    http.post(`${API_URL}/me/passkeys/options`, respondWithOptions),
    http.get(`${API_URL}/me/passkeys`, ({ request }) =>
      respondWithPage(request, database.passkeys),
    ),

    http.post(`${API_URL}/me/passkeys`, async ({ request }) => {
      const passkey = buildPasskey({ label: (await request.json()).label });
      database.passkeys.unshift(passkey);
      return HttpResponse.json(passkey, { status: 201 });
    }),

    http.patch(`${API_URL}/me/passkeys/:id`, async ({ request, params }) => {
      const passkey = database.passkeys.find(({ id }) => id === params.id);
      return HttpResponse.json(Object.assign(passkey, await request.json()));
    }),

    http.delete(`${API_URL}/me/passkeys/:id`, ({ params }) => {
      database.passkeys = database.passkeys.filter(({ id }) => id !== params.id);
      return respondWithNoContent();
    }),
  ];
}

export function createProfileHandlers(database) {
  Object.assign(database, {
    socialProviders: ['google', 'apple', 'facebook'],
    passkeys: [],
    sessions: [buildSession({ isCurrent: true })],
    deletionBlockers: [],
    supportContacts: { phone: '+263770000000', email: 'help@zadza.example', privacyPolicyUrl: '' },
  });

  return [
    ...createSocialHandlers(database),
    ...createPasskeyHandlers(database),

    http.get(`${API_URL}/me/sessions`, ({ request }) =>
      respondWithPage(request, database.sessions),
    ),

    http.delete(`${API_URL}/me/sessions/:id`, ({ params }) => {
      database.sessions = database.sessions.filter(({ id }) => id !== params.id);
      return respondWithNoContent();
    }),

    http.get(`${API_URL}/me/deletion-check`, () =>
      HttpResponse.json({
        blockers: database.deletionBlockers,
        creditBalance: database.user.creditBalance,
      }),
    ),

    http.delete(`${API_URL}/me`, respondWithNoContent),
    http.get(`${API_URL}/support`, () => HttpResponse.json(database.supportContacts)),
  ];
}
