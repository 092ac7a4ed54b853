// The QR text that an owner's phone shows. docs/formats.md describes the format.
import { base32nopad, hex } from '@scure/base';
import nacl from 'tweetnacl';

import { concatBytes, decodeBase32, decodeInteger, encodeInteger, encodeText } from './bytes';
import { decodeToken } from './tokenFormat';

const CODE_LIFETIME_MS = 10 * 60 * 1000;
const CLOCK_TOLERANCE_MS = 5 * 60 * 1000;

const CODE_PATTERN = /^(ZD[A-Z2-7]{228}):([A-Z2-7]{116})$/;
const TIME_LENGTH = 6;
const LIMIT_LENGTH = 2;

/**
 * What the owner's phone signed.
 * @typedef {object} DeviceProof
 * @property {number} shownAt Epoch milliseconds.
 * @property {number | null} limit The most decilitres that the owner allows for this fill.
 * @property {Uint8Array} message
 * @property {Uint8Array} signature
 */

/**
 * @param {string} tokenText A version 2 token.
 * @param {{shownAt: number, limit: number | null, secretKey: string}} options
 */
export function encodeLiveCode(tokenText, { shownAt, limit, secretKey }) {
  const fields = concatBytes(
    encodeInteger(shownAt, TIME_LENGTH),
    encodeInteger(limit ?? 0, LIMIT_LENGTH),
  );
  const message = concatBytes(encodeText(tokenText), fields);
  const signature = nacl.sign.detached(message, hex.decode(secretKey));
  return `${tokenText}:${base32nopad.encode(concatBytes(fields, signature))}`;
}

/**
 * Parses a code without checking its two signatures.
 * @returns {{token: import('./tokenFormat').Token, proof: DeviceProof} | null} Null for other text.
 */
export function decodeLiveCode(text) {
  const [, tokenText = '', proofText = ''] = CODE_PATTERN.exec(text.trim()) ?? [];
  const token = decodeToken(tokenText);
  const bytes = decodeBase32(proofText);
  if (!token || bytes.length === 0) {
    return null;
  }
  const fields = bytes.slice(0, TIME_LENGTH + LIMIT_LENGTH);
  const proof = {
    shownAt: decodeInteger(fields.slice(0, TIME_LENGTH)),
    limit: decodeInteger(fields.slice(TIME_LENGTH)) || null,
    message: concatBytes(encodeText(tokenText), fields),
    signature: bytes.slice(fields.length),
  };
  return { token, proof };
}

export function isProofFresh({ shownAt }, scannedAt) {
  const ageMs = scannedAt - shownAt;
  return ageMs >= -CLOCK_TOLERANCE_MS && ageMs <= CODE_LIFETIME_MS;
}
