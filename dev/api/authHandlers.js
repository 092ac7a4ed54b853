import { http, HttpResponse } from 'msw';

import { API_URL, respondWithError, respondWithNoContent } from './responses';

export const OTP_CODE = '482913';

export const respondWithCodeSent = () =>
  HttpResponse.json({ codeId: crypto.randomUUID(), resendAfterSeconds: 30 });

export const respondWithWrongCode = (fields) =>
  respondWithError(400, 'otp_incorrect', { fields, details: { attemptsLeft: 4 } });

/** The body of a successful sign-in. Its user lacks the fields that only `/me` has. */
export function buildSignInBody(database) {
  const {
    companyName,
    companyAddress,
    taxNumber,
    creditBalance,
    debts,
    isManager,
    savings,
    security,
    ...user
  } = database.user;
  return { token: database.token, user };
}

export function createAuthHandlers(database) {
  database.codeDeliveryStatus = 'sent';

  return [
    http.post(`${API_URL}/auth/otp/request`, respondWithCodeSent),

    http.get(`${API_URL}/auth/otp/deliveries/:id`, () =>
      HttpResponse.json({ status: database.codeDeliveryStatus }),
    ),

    http.post(`${API_URL}/auth/otp/verify`, async ({ request }) => {
      const { code } = await request.json();
      return code === OTP_CODE
        ? HttpResponse.json(buildSignInBody(database))
        : respondWithWrongCode({});
    }),

    http.post(`${API_URL}/auth/sign-out`, respondWithNoContent),

    http.get(`${API_URL}/me`, () => HttpResponse.json(database.user)),

    http.patch(`${API_URL}/me`, async ({ request }) => {
      Object.assign(database.user, await request.json());
      return HttpResponse.json(database.user);
    }),
  ];
}
