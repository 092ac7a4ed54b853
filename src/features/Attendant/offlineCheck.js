import { MIN_DECILITRES } from '../../utils/litres';
import { decodeLiveCode, isProofFresh } from '../PassCodes/liveCodeFormat';
import { hasValidSignature } from '../PassCodes/signatures';
import { decodeToken } from '../PassCodes/tokenFormat';
import { calculateOfflineLimit } from './offlineLimit';
import { isReversed } from './redemptionRecords';
import { isCodeRevoked, isDeviceKeyRevoked, isOwnerRevoked } from './revocations';

/**
 * A voucher, or a code from before version 2, has no `proof`.
 * @typedef {object} ScannedCode
 * @property {import('../PassCodes/tokenFormat').Token} token
 * @property {import('../PassCodes/liveCodeFormat').DeviceProof} [proof]
 */

/** @returns {ScannedCode | null} Null for other text, and for a version 2 token with no proof. */
export function decodeScannedCode(text) {
  const token = decodeToken(text);
  return token && !token.claims.deviceKey ? { token } : decodeLiveCode(text);
}

function findSignatureRefusal({ token, proof }, { settings }) {
  const publicKey = settings?.publicKeysById[token.claims.keyId];
  if (!publicKey) {
    return 'offline_key_unknown';
  }
  const isSigned =
    hasValidSignature(token, publicKey) &&
    (!proof || hasValidSignature(proof, token.claims.deviceKey));
  return isSigned ? undefined : 'pass_code_bad_signature';
}

function findProofRefusal({ token: { claims }, proof }, { revocations, records, now }) {
  if (isDeviceKeyRevoked(revocations, claims)) {
    return 'pass_code_signed_out';
  }
  if (!isProofFresh(proof, Math.max(now, claims.issuedAt))) {
    return 'pass_code_stale';
  }
  const isUsed = records.some(
    (record) =>
      record.passId === claims.passId && record.shownAt === proof.shownAt && !isReversed(record),
  );
  return isUsed ? 'pass_code_used' : undefined;
}

function findTokenRefusal({ claims }, { settings, revocations, now }) {
  if (isCodeRevoked(revocations, claims)) {
    return 'offline_code_replaced';
  }
  if (claims.ownerHash === settings.attendantHash) {
    return 'own_pass';
  }
  // This precedes the expiry, because a voucher has a cap of 0 and outlives its expiry time.
  if (claims.passCap === 0 || isOwnerRevoked(revocations, claims)) {
    return 'offline_not_allowed';
  }
  return Math.max(now, claims.issuedAt) >= claims.expiresAt ? 'offline_code_expired' : undefined;
}

function checkLimits({ token: { claims }, proof }, { settings, records }) {
  const { maxUnsyncedDecilitres } = settings;
  const limit = calculateOfflineLimit({ claims, records, maxUnsyncedDecilitres });
  if (limit.decilitres < MIN_DECILITRES) {
    const code = limit.limitedBy === 'device' ? 'offline_queue_full' : 'offline_limit_reached';
    return { refusal: { code } };
  }
  const offlineDecilitres = limit.decilitres;
  return proof?.limit && proof.limit < offlineDecilitres
    ? { pass: { offlineDecilitres, availableDecilitres: proof.limit, limitedBy: 'owner_cap' } }
    : { pass: { offlineDecilitres, availableDecilitres: offlineDecilitres, limitedBy: 'offline' } };
}

/**
 * The device's whole check of a code, as a pure function. `isAuthentic` says that its signatures
 * are valid. `pass` holds the limit of a code that has no `refusal`.
 * @param {ScannedCode} code
 * @param {{settings: object | null, revocations: object, records: object[], now: number}} context
 * @returns {{isAuthentic: boolean, refusal?: {code: string}, pass?: object}}
 */
export function checkCodeOffline(code, context) {
  const signatureRefusal = findSignatureRefusal(code, context);
  if (signatureRefusal) {
    return { isAuthentic: false, refusal: { code: signatureRefusal } };
  }
  const refusal =
    (code.proof && findProofRefusal(code, context)) ?? findTokenRefusal(code.token, context);
  return refusal
    ? { isAuthentic: true, refusal: { code: refusal } }
    : { isAuthentic: true, ...checkLimits(code, context) };
}
