// Reads the text of a pass's QR code. docs/offline.md describes the format.
import { base32nopad, hex } from '@scure/base';
import nacl from 'tweetnacl';

export const TOKEN_LIFETIME_MS = 72 * 60 * 60 * 1000;

const TOKEN_PATTERN = /^ZD([A-Z2-7]{176})$/;
const FORMAT_VERSION = 1;
const PAYLOAD_LENGTH = 46;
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
 */

function formatUuid(bytes) {
  return hex.encode(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** @returns {TokenClaims} */
function readClaims(payload) {
  const view = new DataView(payload.buffer);
  return {
    keyId: view.getUint16(1),
    passId: formatUuid(payload.subarray(3, 19)),
    codeVersion: view.getUint32(19),
    grade: GRADES_BY_INDEX[view.getUint8(23)],
    passCap: view.getUint16(24),
    ownerHash: hex.encode(payload.subarray(26, 34)),
    ownerCap: view.getUint16(34),
    issuedAt: view.getUint16(36) * 2 ** 32 + view.getUint32(38),
    expiresAt: view.getUint32(42) * 1000,
  };
}

/** Parses a token without checking its signature. Returns null for any other text. */
export function decodeToken(text) {
  const match = TOKEN_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const bytes = base32nopad.decode(match[1]);
  const payload = bytes.slice(0, PAYLOAD_LENGTH);
  const claims = readClaims(payload);
  const isReadable = payload[0] === FORMAT_VERSION && claims.grade !== undefined;
  return isReadable ? { claims, payload, signature: bytes.slice(PAYLOAD_LENGTH) } : null;
}

/** `publicKey` is an Ed25519 key in hexadecimal. */
export function hasValidSignature({ payload, signature }, publicKey) {
  return nacl.sign.detached.verify(payload, signature, hex.decode(publicKey));
}
