import { http, HttpResponse } from 'msw';

import { getTimeAfter } from './fixtures';
import { DEVICE_KEY } from './offlineTokens';
import { API_URL, respondWithError } from './responses';

export const PUMP_CODE_ID = '3d0c5a1e-7b2f-4c68-9e41-8f6a2b7c9d05';

export function createPassCodeHandlers(database) {
  database.offeredPassCode = null;
  const pumpCode = { id: PUMP_CODE_ID, expiresAt: getTimeAfter(10 * 60_000) };
  const describeToAttendant = () => ({ ...pumpCode, passCode: database.offeredPassCode });
  const describeToCustomer = () => ({ ...pumpCode, stationName: 'Avondale Service Station' });

  return [
    http.put(`${API_URL}/auth/device-key`, () =>
      HttpResponse.json({ shortCodeSecret: DEVICE_KEY.shortCodeSecret }),
    ),

    http.post(`${API_URL}/attendant/pump-codes`, () =>
      HttpResponse.json(describeToAttendant(), { status: 201 }),
    ),

    http.get(`${API_URL}/attendant/pump-codes/:id`, () => HttpResponse.json(describeToAttendant())),

    http.get(`${API_URL}/pump-codes/:id`, ({ params }) =>
      params.id === PUMP_CODE_ID
        ? HttpResponse.json(describeToCustomer())
        : respondWithError(404, 'pump_code_unknown'),
    ),

    http.post(`${API_URL}/pump-codes/:id/offer`, async ({ request }) => {
      database.offeredPassCode = (await request.json()).passCode;
      return HttpResponse.json(describeToCustomer());
    }),
  ];
}
