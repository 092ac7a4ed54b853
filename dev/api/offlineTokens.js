// Signs offline tokens for the in-memory API server, with a key that exists only in tests.
import { base32nopad, hex } from '@scure/base';
import nacl from 'tweetnacl';

import { GRADES } from '../../src/constants/grades';
import { FIXED_TIME, HOUR_MS } from './fixtures';

const KEY_ID = 1;
const keyPair = nacl.sign.keyPair.fromSeed(new Uint8Array(32).fill(7));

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
    ...overrides,
  };
}

const toHex = (value, byteCount) => value.toString(16).padStart(byteCount * 2, '0');

export function signToken(claims, secretKey = keyPair.secretKey) {
  const fields = [
    toHex(1, 1),
    toHex(claims.keyId, 2),
    claims.passId.replaceAll('-', ''),
    toHex(claims.codeVersion, 4),
    toHex(GRADES.indexOf(claims.grade), 1),
    toHex(claims.passCap, 2),
    claims.ownerHash,
    toHex(claims.ownerCap, 2),
    toHex(claims.issuedAt, 6),
    toHex(Math.floor(claims.expiresAt / 1000), 4),
  ];
  const payload = hex.decode(fields.join(''));
  const signature = nacl.sign.detached(payload, secretKey);
  return `ZD${base32nopad.encode(Uint8Array.of(...payload, ...signature))}`;
}
