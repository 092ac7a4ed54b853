import { STATION_LINK } from '../api/attendantHandlers';
import { buildUser, FIXED_TIME } from '../api/fixtures';
import { buildClaims, buildLiveCode, signToken } from '../api/offlineTokens';

export const CLAIMS = buildClaims();
export const TOKEN = signToken(CLAIMS);
export const PASS_CODE = buildLiveCode(TOKEN);
export const SHORT_CODE = '7K4M9Q2XH1';

let shownAt = FIXED_TIME;

/** A QR text that no other call returns, for CLAIMS with `claimOverrides`. */
export function buildUnusedCode(claimOverrides) {
  shownAt += 1;
  const token = claimOverrides ? signToken(buildClaims(claimOverrides)) : TOKEN;
  return buildLiveCode(token, { shownAt });
}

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
    passCode: PASS_CODE,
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
