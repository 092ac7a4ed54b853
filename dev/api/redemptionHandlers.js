import { http, HttpResponse } from 'msw';

import { decodeScannedCode } from '../../src/features/Attendant/offlineCheck';
import { buildRedemption, getTimeAfter } from './fixtures';
import { OWNER_HASH } from './offlineTokens';
import { API_URL, respondWithError, respondWithNoContent, respondWithPage } from './responses';

export const PRICE_PER_LITRE = '1.6000';

const RESERVATION_MS = 15 * 60_000;
const CONFLICTS = {
  online: { conflictReason: 'refused_online', resolution: '', payableLitres: '0.0' },
  offline: { conflictReason: 'litres_unavailable', resolution: 'charged' },
};

/** Returns the pass's new balance. */
function addLitres(pass, litres) {
  pass.remainingLitres = (Number(pass.remainingLitres) + Number(litres)).toFixed(1);
  return pass.remainingLitres;
}

/** A pass in `database.customerPasses` can override any field of its look-up in `lookup`. */
export function createRedemptionHandlers(database) {
  Object.assign(database, { customerPasses: [], shiftRedemptions: [] });

  const findRedemption = (id) => database.shiftRedemptions.find((row) => row.id === id);

  function findPass(passCode) {
    const passId = decodeScannedCode(passCode)?.token.claims.passId;
    return database.customerPasses.find(
      (pass) => pass.id === passId || pass.shortCode === passCode,
    );
  }

  function createRedemption({ id, attendantId, stationId, passCode, litres, mode, redeemedAt }) {
    const pass = findPass(passCode);
    const isCovered = Number(litres) <= Number(pass.remainingLitres);
    const redemption = buildRedemption({
      id,
      attendantId,
      stationId,
      passId: pass.id,
      grade: pass.grade,
      litres,
      remainingLitres: isCovered ? addLitres(pass, -litres) : null,
      mode,
      status: isCovered ? 'accepted' : 'rejected_conflict',
      ...(!isCovered && CONFLICTS[mode]),
      redeemedAt,
      syncedAt: new Date(database.now).toISOString(),
    });
    database.shiftRedemptions.unshift(redemption);
    return redemption;
  }

  function correctRedemption(redemption, litres) {
    const pass = database.customerPasses.find(({ id }) => id === redemption.passId);
    const remainingLitres = pass ? addLitres(pass, redemption.litres - litres) : null;
    return Object.assign(redemption, { litres, payableLitres: litres, remainingLitres });
  }

  function reverseRedemption(redemption) {
    const { litres, status } = redemption;
    if (status === 'accepted') {
      correctRedemption(redemption, '0.0');
    }
    return Object.assign(redemption, { litres, status: 'reversed' });
  }

  function syncItem(item) {
    const redemption = findRedemption(item.id) ?? createRedemption(item);
    if (item.reversedAt) {
      reverseRedemption(redemption);
    } else if (item.correctedAt) {
      correctRedemption(redemption, item.litres);
    }
    return { ...redemption, changeRefusal: '' };
  }

  return [
    http.get(`${API_URL}/attendant/redemptions`, ({ request }) =>
      respondWithPage(
        request,
        database.shiftRedemptions.filter(({ attendantId }) => attendantId === database.user.id),
      ),
    ),

    http.post(`${API_URL}/redemptions/lookup`, async ({ request }) => {
      const { passCode, queuedRedemptions } = await request.json();
      queuedRedemptions.forEach(syncItem);
      const pass = findPass(passCode);
      if (!pass) {
        return respondWithError(404, 'pass_code_unknown');
      }
      return HttpResponse.json({
        passId: pass.id,
        ownerHash: OWNER_HASH,
        grade: pass.grade,
        remainingLitres: pass.remainingLitres,
        availableLitres: pass.remainingLitres,
        limitedBy: 'balance',
        pricePerLitre: PRICE_PER_LITRE,
        reservedUntil: getTimeAfter(RESERVATION_MS),
        driverPlate: '',
        driverTerms: null,
        requiresOdometer: false,
        ...pass.lookup,
      });
    }),

    http.delete(`${API_URL}/reservations/:id`, respondWithNoContent),

    http.post(`${API_URL}/redemptions/sync`, async ({ request }) => {
      const { redemptions } = await request.json();
      return HttpResponse.json({ results: redemptions.map(syncItem) });
    }),

    http.post(`${API_URL}/redemptions/:id/correct`, async ({ params, request }) =>
      HttpResponse.json(
        correctRedemption(findRedemption(params.id), (await request.json()).litres),
      ),
    ),

    http.post(`${API_URL}/redemptions/:id/reverse`, ({ params }) =>
      HttpResponse.json(reverseRedemption(findRedemption(params.id))),
    ),
  ];
}
