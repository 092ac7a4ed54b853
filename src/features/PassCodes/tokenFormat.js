// Reads a pass's token. docs/formats.md describes the format.
import { hex } from '@scure/base';

import { HOUR_MS } from '../../constants/durations';
import { decodeBase32, decodeInteger, decodeUuid } from './bytes';

export const TOKEN_LIFETIME_MS = 72 * HOUR_MS;

const TOKEN_PATTERN = /^ZD([A-Z2-7]{176}|[A-Z2-7]{228})$/;
const PAYLOAD_LENGTHS_BY_VERSION = { 1: 46, 2: 78 };
const SIGNATURE_LENGTH = 64;
const GRADES_BY_INDEX = ['diesel', 'blend', 'unleaded'];

/**
 * Caps are decilitres and times are epoch milliseconds.
 * @typedef {object} TokenClaims
 * @property {number} keyId
 * @property {string} passId
 * @property {number} codeVersion
 * @property {string} grade
 * @property {number} passCap
 * @property {string} ownerHash
 * @property {number} ownerCap
 * @property {number} issuedAt
 * @property {number} expiresAt
 * @property {string} [deviceKey] The public key of the owner's phone. Version 1 has none.
 */

/** @typedef {{claims: TokenClaims, message: Uint8Array, signature: Uint8Array}} Token */

/** @returns {TokenClaims} */
function readClaims(payload) {
  const readInteger = (start, end) => decodeInteger(payload.slice(start, end));
  return {
    keyId: readInteger(1, 3),
    passId: decodeUuid(payload.slice(3, 19)),
    codeVersion: readInteger(19, 23),
    grade: GRADES_BY_INDEX[payload[23]],
    passCap: readInteger(24, 26),
    ownerHash: hex.encode(payload.slice(26, 34)),
    ownerCap: readInteger(34, 36),
    issuedAt: readInteger(36, 42),
    expiresAt: readInteger(42, 46) * 1000,
    deviceKey: hex.encode(payload.slice(46)) || undefined,
  };
}

/**
 * Parses a token without checking its signature.
 * @returns {Token | null} Null for any other text.
 */
export function decodeToken(text) {
  const [, base32Text = ''] = TOKEN_PATTERN.exec(text.trim()) ?? [];
  const bytes = decodeBase32(base32Text);
  const payload = bytes.slice(0, -SIGNATURE_LENGTH);
  if (payload.length !== PAYLOAD_LENGTHS_BY_VERSION[payload[0]]) {
    return null;
  }
  const claims = readClaims(payload);
  const signature = bytes.slice(-SIGNATURE_LENGTH);
  return claims.grade ? { claims, message: payload, signature } : null;
}
