import { MIN_DECILITRES } from '../../utils/litres';
import { calculateOfflineLimit } from './offlineLimit';
import { isRevoked } from './revocations';
import { decodeToken, hasValidSignature } from './tokenFormat';

function findRefusal(claims, limit, { settings, revocationIndex, now }) {
  if (Math.max(now, claims.issuedAt) >= claims.expiresAt) {
    return 'offline_code_expired';
  }
  if (isRevoked(revocationIndex, claims)) {
    return 'offline_code_replaced';
  }
  if (claims.ownerHash === settings.attendantHash) {
    return 'own_pass';
  }
  if (claims.passCap === 0) {
    return 'offline_not_allowed';
  }
  if (limit.decilitres < MIN_DECILITRES) {
    return limit.limitedBy === 'device' ? 'offline_queue_full' : 'offline_limit_reached';
  }
  return undefined;
}

/**
 * The whole offline check of a scanned `text`, as a pure function. `claims` is returned only when
 * the signature is valid. `refusal` is an error code, or undefined for a usable pass.
 * @param {string} text
 * @param {{settings: object | null, revocationIndex: object, records: object[], now: number}} context
 * @returns {{refusal?: string, claims?: object, availableDecilitres?: number}}
 */
export function checkTokenOffline(text, context) {
  const { settings, records } = context;
  const token = decodeToken(text);
  if (!token) {
    return { refusal: 'pass_code_invalid' };
  }
  const { claims } = token;
  const publicKey = settings?.publicKeysById[claims.keyId];
  if (!publicKey) {
    return { refusal: 'offline_key_unknown' };
  }
  if (!hasValidSignature(token, publicKey)) {
    return { refusal: 'pass_code_bad_signature' };
  }
  const { maxUnsyncedDecilitres } = settings;
  const limit = calculateOfflineLimit({ claims, records, maxUnsyncedDecilitres });
  const refusal = findRefusal(claims, limit, context);
  return { refusal, claims, availableDecilitres: limit.decilitres };
}
