import { http, HttpResponse } from 'msw';
import { buildSignInBody } from './authHandlers';

import { GRADES } from '../../src/constants/grades';
import { ATTENDANT_HASH, PUBLIC_KEY } from './offlineTokens';
import { createPassCodeHandlers } from './passCodeHandlers';
import { createRedemptionHandlers, PRICE_PER_LITRE } from './redemptionHandlers';
import { API_URL, respondWithError, respondWithPage } from './responses';

const INVITE_CODE = '1NV1TEC0DE';
export const STATION_LINK = {
  role: 'attendant',
  stationId: '9c0e7a52-3b1d-4f68-8e24-6a5b4c3d2e1f',
  stationName: 'Avondale Service Station',
};

function createStationHandlers(database) {
  const respondWithStock = () => HttpResponse.json({ grades: database.gradesInStock });

  function updateUser(changes) {
    Object.assign(database.user, changes);
    return HttpResponse.json(buildSignInBody(database).user);
  }

  return [
    http.post(`${API_URL}/attendant/link`, async ({ request }) => {
      const { inviteCode } = await request.json();
      return inviteCode === INVITE_CODE
        ? updateUser(STATION_LINK)
        : respondWithError(400, 'invite_not_found');
    }),

    http.post(`${API_URL}/attendant/leave`, () =>
      updateUser({ role: 'motorist', stationId: null, stationName: null }),
    ),

    http.get(`${API_URL}/attendant/stock`, respondWithStock),

    http.put(`${API_URL}/attendant/stock`, async ({ request }) => {
      const { grade, inStock } = await request.json();
      database.gradesInStock = GRADES.filter((candidate) =>
        candidate === grade ? inStock : database.gradesInStock.includes(candidate),
      );
      return respondWithStock();
    }),

    http.get(`${API_URL}/attendant/offline-settings`, () =>
      HttpResponse.json({
        publicKeys: database.publicKeys,
        maxUnsyncedLitres: database.maxUnsyncedLitres,
        attendantHash: ATTENDANT_HASH,
        prices: GRADES.map((grade) => ({ grade, pricePerLitre: PRICE_PER_LITRE })),
      }),
    ),

    http.get(`${API_URL}/attendant/revocations`, async ({ request }) => {
      const { revocationPages } = database;
      const { results, next } = await respondWithPage(request, revocationPages, 1).json();
      const resumeCursor = next ?? String(revocationPages.length);
      return HttpResponse.json({ hours: [], owners: [], ...results[0], next, resumeCursor });
    }),
  ];
}

function createShiftHandlers(database) {
  return [
    http.post(`${API_URL}/attendant/shifts/sync`, async ({ request }) => {
      const { shifts } = await request.json();
      const isReported = ({ id }) => shifts.some((shift) => shift.id === id);
      database.shifts = [...database.shifts.filter((shift) => !isReported(shift)), ...shifts];
      return HttpResponse.json({ shifts: database.shifts });
    }),
  ];
}

export function createAttendantHandlers(database) {
  Object.assign(database, {
    gradesInStock: GRADES,
    maxUnsyncedLitres: '1000.0',
    publicKeys: [PUBLIC_KEY],
    // Each is one page's `{hours}` or `{owners}`.
    revocationPages: [],
    shifts: [],
  });
  return [
    ...createStationHandlers(database),
    ...createShiftHandlers(database),
    ...createRedemptionHandlers(database),
    ...createPassCodeHandlers(database),
  ];
}
