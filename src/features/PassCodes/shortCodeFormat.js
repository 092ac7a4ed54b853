// The code that an owner reads aloud. docs/formats.md describes the format.
import { hex } from '@scure/base';
import nacl from 'tweetnacl';

import { concatBytes, encodeInteger, encodeUuid } from './bytes';

/** The limits, in decilitres, that an owner can put on one fill. The server tries each of them. */
export const FILL_LIMITS = [50, 100, 150, 200, 250, 300, 400, 500, 600, 1000, 2000];

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const PREFIX_LENGTH = 5;
const SUFFIX_LENGTH = 5;
const SHA512_BLOCK_LENGTH = 128;

/** HMAC-SHA-512 (RFC 2104), which neither tweetnacl nor expo-crypto has. `key` fits one block. */
function computeHmac(key, message) {
  const padKey = (pad) =>
    Uint8Array.from({ length: SHA512_BLOCK_LENGTH }, (_, index) => (key[index] ?? 0) ^ pad);
  const innerDigest = nacl.hash(concatBytes(padKey(0x36), message));
  return nacl.hash(concatBytes(padKey(0x5c), innerDigest));
}

/**
 * @param {string} passShortCode Any short code of the pass. Its first half identifies the pass.
 * @param {{secret: string, passId: string, minute: number, limit: number | null}} options
 */
export function buildShortCode(passShortCode, { secret, passId, minute, limit }) {
  const message = concatBytes(
    encodeUuid(passId),
    encodeInteger(minute, 4),
    encodeInteger(limit ?? 0, 2),
  );
  const suffixBytes = computeHmac(hex.decode(secret), message).slice(0, SUFFIX_LENGTH);
  const suffix = Array.from(suffixBytes, (byte) => CROCKFORD_ALPHABET[byte % 32]).join('');
  return passShortCode.slice(0, PREFIX_LENGTH) + suffix;
}
