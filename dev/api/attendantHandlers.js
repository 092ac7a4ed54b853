import { http, HttpResponse } from 'msw';
import { buildSignInBody } from './authHandlers';

import { GRADES } from '../../src/constants/grades';
import { decodeToken } from '../../src/features/Attendant/tokenFormat';
import { buildRedemption } from './fixtures';
import { ATTENDANT_HASH, OWNER_HASH, PUBLIC_KEY } from './offlineTokens';
import { API_URL, respondWithError, respondWithPage } from './responses';

export const INVITE_CODE = '1NV1TEC0DE';
export const STATION_LINK = {
  role: 'attendant',
  stationId: '9c0e7a52-3b1d-4f68-8e24-6a5b4c3d2e1f',
  stationName: 'Avondale Service Station',
};

const REVOCATION_PAGE_SIZE = 2;

const CONFLICTS = {
  online: { conflictReason: 'refused_online', resolution: '' },
  offline: { conflictReason: 'litres_unavailable', resolution: 'charged' },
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
      }),
    ),

    http.get(`${API_URL}/attendant/revocations`, async ({ request }) => {
      const { revocations } = database;
      const page = await respondWithPage(request, revocations, REVOCATION_PAGE_SIZE).json();
      return HttpResponse.json({ ...page, resumeCursor: page.next ?? String(revocations.length) });
    }),
  ];
}

function createRedemptionHandlers(database) {
  const findRedemption = (id) => database.shiftRedemptions.find((row) => row.id === id);

  function findPass(passCode) {
    const passId = decodeToken(passCode)?.claims.passId;
    return database.customerPasses.find(
      (pass) => pass.id === passId || pass.shortCode === passCode,
    );
  }

  function createRedemption({ id, passCode, litres, mode = 'online', redeemedAt }) {
    const pass = findPass(passCode);
    const isCovered = Number(litres) <= Number(pass.remainingLitres);
    if (isCovered) {
      pass.remainingLitres = (pass.remainingLitres - litres).toFixed(1);
    }
    const syncedAt = new Date(database.now).toISOString();
    const redemption = buildRedemption({
      id,
      passId: pass.id,
      ownerHash: OWNER_HASH,
      attendantId: database.user.id,
      grade: pass.grade,
      litres,
      remainingLitres: isCovered ? pass.remainingLitres : null,
      mode,
      status: isCovered ? 'accepted' : 'rejected_conflict',
      ...(!isCovered && CONFLICTS[mode]),
      redeemedAt: redeemedAt ?? syncedAt,
      syncedAt,
    });
    database.shiftRedemptions.unshift(redemption);
    return redemption;
  }

  function syncItem(item) {
    const redemption = findRedemption(item.id) ?? createRedemption(item);
    if (item.reversedAt) {
      redemption.status = 'reversed';
    }
    const { id, status, syncedAt, conflictReason, resolution, passId, ownerHash } = redemption;
    return { id, status, syncedAt, conflictReason, resolution, passId, ownerHash };
  }

  return [
    http.get(`${API_URL}/attendant/redemptions`, ({ request }) =>
      respondWithPage(
        request,
        database.shiftRedemptions.filter(({ attendantId }) => attendantId === database.user.id),
      ),
    ),

    http.post(`${API_URL}/redemptions/lookup`, async ({ request }) => {
      const pass = findPass((await request.json()).passCode);
      if (!pass) {
        return respondWithError(404, 'pass_code_unknown');
      }
      const { id: passId, grade, remainingLitres, driverPlate = '' } = pass;
      const ownerHash = OWNER_HASH;
      return HttpResponse.json({ passId, ownerHash, grade, remainingLitres, driverPlate });
    }),

    http.post(`${API_URL}/redemptions`, async ({ request }) => {
      const body = await request.json();
      return HttpResponse.json(findRedemption(body.id) ?? createRedemption(body), { status: 201 });
    }),

    http.post(`${API_URL}/redemptions/sync`, async ({ request }) => {
      const { redemptions } = await request.json();
      return HttpResponse.json({ results: redemptions.map(syncItem) });
    }),

    http.post(`${API_URL}/redemptions/:id/reverse`, ({ params }) =>
      HttpResponse.json(Object.assign(findRedemption(params.id), { status: 'reversed' })),
    ),
  ];
}

export function createAttendantHandlers(database) {
  Object.assign(database, {
    customerPasses: [],
    gradesInStock: GRADES,
    maxUnsyncedLitres: '1000.0',
    publicKeys: [PUBLIC_KEY],
    revocations: [],
    shiftRedemptions: [],
  });
  return [...createStationHandlers(database), ...createRedemptionHandlers(database)];
}
