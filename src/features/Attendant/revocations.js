import { HOUR_MS } from '../../constants/durations';
import {
  fingerprintCode,
  fingerprintDeviceKey,
  hasFingerprint,
  mergeFingerprints,
} from '../PassCodes/revocationFormat';
import { TOKEN_LIFETIME_MS } from '../PassCodes/tokenFormat';

/**
 * Times are epoch milliseconds.
 * @typedef {object} Revocations
 * @property {Record<number, string>} fingerprintsByHour Replaced codes and signed-out device keys.
 * @property {Record<string, number>} timesByOwnerHash When an owner was suspended or got a debt.
 */

/** @type {Revocations} */
export const NO_REVOCATIONS = { fingerprintsByHour: {}, timesByOwnerHash: {} };

const isListed = ({ fingerprintsByHour }, fingerprint) =>
  Object.values(fingerprintsByHour).some((list) => hasFingerprint(list, fingerprint));

export const isCodeRevoked = (revocations, claims) =>
  isListed(revocations, fingerprintCode(claims));

export const isDeviceKeyRevoked = (revocations, claims) =>
  isListed(revocations, fingerprintDeviceKey(claims));

/** A later token has caps that already reflect the suspension or the debt. */
export const isOwnerRevoked = ({ timesByOwnerHash }, { ownerHash, issuedAt }) =>
  issuedAt <= (timesByOwnerHash[ownerHash] ?? 0);

const filterEntries = (object, predicate) =>
  Object.fromEntries(Object.entries(object).filter(predicate));

/** Adds a page of the API's list, and drops what no token that is valid at `serverTime` needs. */
export function addRevocations(revocations, { hours, owners }, serverTime) {
  const fingerprintsByHour = { ...revocations.fingerprintsByHour };
  for (const { startsAt, fingerprints } of hours) {
    const hour = Date.parse(startsAt);
    fingerprintsByHour[hour] = mergeFingerprints(fingerprintsByHour[hour] ?? '', fingerprints);
  }
  const timesByOwnerHash = { ...revocations.timesByOwnerHash };
  for (const { ownerHash, revokedAt } of owners) {
    timesByOwnerHash[ownerHash] = Math.max(timesByOwnerHash[ownerHash] ?? 0, Date.parse(revokedAt));
  }
  const oldestTime = serverTime - TOKEN_LIFETIME_MS;
  return {
    fingerprintsByHour: filterEntries(fingerprintsByHour, ([hour]) => hour > oldestTime - HOUR_MS),
    timesByOwnerHash: filterEntries(timesByOwnerHash, ([, time]) => time >= oldestTime),
  };
}

/** Converts version 1 of the stored list, which mapped `<passId>:<codeVersion>` to a time. */
export function convertRevocationIndex(index) {
  const fingerprintsByHour = {};
  for (const [key, revokedAt] of Object.entries(index)) {
    const [passId, codeVersion] = key.split(':');
    const hour = revokedAt - (revokedAt % HOUR_MS);
    fingerprintsByHour[hour] =
      (fingerprintsByHour[hour] ?? '') + fingerprintCode({ passId, codeVersion });
  }
  return { ...NO_REVOCATIONS, fingerprintsByHour };
}
