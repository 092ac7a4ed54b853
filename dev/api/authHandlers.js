import { http, HttpResponse } from 'msw';

import { API_URL, respondWithError } from './responses';

export const OTP_CODE = '482913';

export function createAuthHandlers(database) {
  return [
    http.post(`${API_URL}/auth/otp/request`, () => HttpResponse.json({ resendAfterSeconds: 30 })),

    http.post(`${API_URL}/auth/otp/verify`, async ({ request }) => {
      const { code } = await request.json();
      if (code !== OTP_CODE) {
        return respondWithError(400, 'otp_incorrect', { details: { attemptsLeft: 4 } });
      }
      const { creditBalance, debts, ...user } = database.user;
      return HttpResponse.json({ token: database.token, user });
    }),

    http.post(`${API_URL}/auth/sign-out`, () => new HttpResponse(null, { status: 204 })),

    http.get(`${API_URL}/me`, () => HttpResponse.json(database.user)),

    http.patch(`${API_URL}/me`, async ({ request }) => {
      Object.assign(database.user, await request.json());
      return HttpResponse.json(database.user);
    }),
  ];
}
