// Signs tokens and live codes for the in-memory API server, with keys that exist only in tests.
import { base32nopad, hex } from '@scure/base';
import nacl from 'tweetnacl';

import { GRADES } from '../../src/constants/grades';
import { encodeLiveCode } from '../../src/features/PassCodes/liveCodeFormat';
import { FIXED_TIME, HOUR_MS } from './fixtures';

const KEY_ID = 1;
const keyPair = nacl.sign.keyPair.fromSeed(new Uint8Array(32).fill(7));
const deviceKeyPair = nacl.sign.keyPair.fromSeed(new Uint8Array(32).fill(9));

/** The registered key of every phone in the tests. */
export const DEVICE_KEY = {
  publicKey: hex.encode(deviceKeyPair.publicKey),
  secretKey: hex.encode(deviceKeyPair.secretKey),
  shortCodeSecret: '5e'.repeat(32),
};
export const PUBLIC_KEY = { id: KEY_ID, publicKey: hex.encode(keyPair.publicKey) };
export const ATTENDANT_HASH = 'a77e0da077e0da07';
export const OWNER_HASH = '0123456789abcdef';

/** The claims of a 20 L Unleaded pass, issued an hour before the fixed clock. */
export function buildClaims({ issuedAt = FIXED_TIME - HOUR_MS, ...overrides } = {}) {
  return {
    keyId: KEY_ID,
    passId: '5b1f0c1e-8d4a-4c57-9a3e-2f6d7c8b9a01',
    codeVersion: 1,
    grade: 'unleaded',
    passCap: 200,
    ownerHash: OWNER_HASH,
    ownerCap: 200,
    issuedAt,
    expiresAt: issuedAt + 72 * HOUR_MS,
    deviceKey: DEVICE_KEY.publicKey,
    ...overrides,
  };
}

const toHex = (value, byteCount) => value.toString(16).padStart(byteCount * 2, '0');

/** Claims with no `deviceKey` give a version 1 token. */
export function signToken(claims, secretKey = keyPair.secretKey) {
  const fields = [
    toHex(claims.deviceKey ? 2 : 1, 1),
    toHex(claims.keyId, 2),
    claims.passId.replaceAll('-', ''),
    toHex(claims.codeVersion, 4),
    toHex(GRADES.indexOf(claims.grade), 1),
    toHex(claims.passCap, 2),
    claims.ownerHash,
    toHex(claims.ownerCap, 2),
    toHex(claims.issuedAt, 6),
    toHex(Math.floor(claims.expiresAt / 1000), 4),
    claims.deviceKey ?? '',
  ];
  const payload = hex.decode(fields.join(''));
  const signature = nacl.sign.detached(payload, secretKey);
  return `ZD${base32nopad.encode(Uint8Array.of(...payload, ...signature))}`;
}

/** The QR text that the owner's phone shows for `token`. */
export function buildLiveCode(token, options) {
  const { secretKey } = DEVICE_KEY;
  return encodeLiveCode(token, { shownAt: FIXED_TIME, limit: null, secretKey, ...options });
}
