import { STATION_LINK } from '../api/attendantHandlers';
import { buildUser, FIXED_TIME } from '../api/fixtures';
import { buildClaims, signToken } from '../api/offlineTokens';

export const CLAIMS = buildClaims();
export const TOKEN = signToken(CLAIMS);
export const SHORT_CODE = '7K4M9Q2XH1';

/** The database of a linked attendant and of a customer whose 20 L pass has TOKEN and SHORT_CODE. */
export function buildStationData({ pass, ...overrides } = {}) {
  const { passId: id, grade } = CLAIMS;
  return {
    user: buildUser(STATION_LINK),
    customerPasses: [{ id, grade, shortCode: SHORT_CODE, remainingLitres: '20.0', ...pass }],
    ...overrides,
  };
}

/** A queued offline redemption on the pass of CLAIMS. */
export function buildRecord(overrides) {
  const { passId, ownerHash, grade } = CLAIMS;
  return {
    id: crypto.randomUUID(),
    attendantId: crypto.randomUUID(),
    stationId: STATION_LINK.stationId,
    passCode: TOKEN,
    passId,
    ownerHash,
    grade,
    decilitres: 50,
    mode: 'offline',
    status: 'queued',
    redeemedAt: FIXED_TIME,
    ...overrides,
  };
}
