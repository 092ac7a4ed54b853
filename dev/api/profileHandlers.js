import { http, HttpResponse } from 'msw';

import {
  buildSignInBody,
  OTP_CODE,
  respondWithCodeSent,
  respondWithWrongCode,
} from './authHandlers';
import { getTimeAfter } from './fixtures';
import { API_URL, respondWithNoContent, respondWithPage } from './responses';

export const NONCE = 'nonce';
export const IDENTITY_TICKET = 'identity-ticket';

export function buildPasskey(overrides) {
  const id = crypto.randomUUID();
  return {
    id,
    label: 'Pixel 8',
    isBlocked: false,
    createdAt: getTimeAfter(0),
    lastUsedAt: null,
    ...overrides,
  };
}

export function buildSession(overrides) {
  return {
    id: crypto.randomUUID(),
    deviceName: 'Pixel 8',
    signInMethod: 'phone',
    isCurrent: false,
    restrictedUntil: null,
    createdAt: getTimeAfter(0),
    renewedAt: getTimeAfter(0),
    ...overrides,
  };
}

export function buildSignInAlert(overrides) {
  const { id, deviceName, signInMethod, createdAt, restrictedUntil } = buildSession();
  return {
    id,
    deviceName,
    signInMethod,
    createdAt,
    restrictedUntil,
    hasEnded: false,
    ...overrides,
  };
}

const respondWithOptions = () => HttpResponse.json({ options: { challenge: 'challenge' } });

function createSocialHandlers(database) {
  function linkProvider(provider) {
    database.user.authProviders.push(provider);
    return HttpResponse.json(buildSignInBody(database).user);
  }

  return [
    http.get(`${API_URL}/auth/social/providers`, () =>
      HttpResponse.json({ providers: database.socialProviders }),
    ),

    http.post(`${API_URL}/auth/social/nonce`, () => HttpResponse.json({ nonce: NONCE })),

    http.post(`${API_URL}/auth/social/verify`, async ({ request }) => {
      const { provider } = await request.json();
      if (database.user.authProviders.includes(provider)) {
        return HttpResponse.json({ session: buildSignInBody(database), identityTicket: null });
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
    http.post(`${API_URL}/auth/passkeys/verify`, () =>
      HttpResponse.json(buildSignInBody(database)),
    ),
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

function createSecurityHandlers(database) {
  function closeAlerts(sessionIds) {
    const { security } = database.user;
    security.unreviewedSessions = security.unreviewedSessions.filter(
      ({ id }) => !sessionIds.includes(id),
    );
    return respondWithNoContent();
  }

  function revokeSessions(sessionIds) {
    database.sessions = database.sessions.filter(({ id }) => !sessionIds.includes(id));
    return closeAlerts(sessionIds);
  }

  return [
    http.delete(`${API_URL}/me/sessions/:id`, ({ params }) => revokeSessions([params.id])),
    http.post(`${API_URL}/me/sessions/:id/approve`, ({ params }) => closeAlerts([params.id])),
    http.post(`${API_URL}/me/freeze`, respondWithNoContent),
    http.post(`${API_URL}/auth/freeze`, respondWithNoContent),
    http.post(`${API_URL}/me/number/codes`, respondWithCodeSent),

    http.post(`${API_URL}/me/lost-phone`, async ({ request }) =>
      revokeSessions((await request.json()).sessionIds),
    ),

    http.post(`${API_URL}/me/passkey-approval`, () => {
      database.user.security.restriction = null;
      return respondWithNoContent();
    }),

    http.post(`${API_URL}/me/scheduled-changes/:id/object`, () => {
      database.user.security.scheduledChanges = [];
      return respondWithNoContent();
    }),

    http.post(`${API_URL}/me/number`, async ({ request }) => {
      const body = await request.json();
      const wrongField = ['newNumberCode', 'oldNumberCode'].find(
        (field) => field in body && body[field] !== OTP_CODE,
      );
      if (wrongField) {
        return respondWithWrongCode({ [wrongField]: 'That code isn’t right.' });
      }
      database.user.phone = body.phone;
      return HttpResponse.json(buildSignInBody(database).user);
    }),
  ];
}

export function createProfileHandlers(database) {
  Object.assign(database, {
    socialProviders: ['google', 'apple', 'facebook'],
    passkeys: [],
    sessions: [buildSession({ isCurrent: true })],
    deletionBlockers: [],
    deletionWarnings: { incomingTransfers: [], unsettledPurchases: [] },
    supportContacts: {
      phone: '+263770000000',
      email: 'help@zadza.example',
      privacyPolicyUrl: 'https://zadza.example/privacy',
      termsUrl: 'https://zadza.example/terms',
    },
  });

  return [
    ...createSocialHandlers(database),
    ...createPasskeyHandlers(database),
    ...createSecurityHandlers(database),

    http.get(`${API_URL}/me/sessions`, ({ request }) =>
      respondWithPage(request, database.sessions),
    ),

    http.get(`${API_URL}/me/deletion-check`, () =>
      HttpResponse.json({
        blockers: database.deletionBlockers,
        ...database.deletionWarnings,
        creditBalance: database.user.creditBalance,
      }),
    ),

    http.delete(`${API_URL}/me`, respondWithNoContent),
    http.get(`${API_URL}/support`, () => HttpResponse.json(database.supportContacts)),
  ];
}
