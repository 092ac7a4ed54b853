import nacl from 'tweetnacl';

import vectors from '../../../server/tests/passes/token_vectors.json';
import { FIXED_TIME, HOUR_MS } from '../../../dev/api/fixtures';
import {
  ATTENDANT_HASH,
  buildClaims,
  buildLiveCode,
  PUBLIC_KEY,
  signToken,
} from '../../../dev/api/offlineTokens';
import { buildRecord, CLAIMS, PASS_CODE, TOKEN } from '../../../dev/testing/attendant';
import { fingerprintCode, fingerprintDeviceKey } from '../PassCodes/revocationFormat';
import { checkCodeOffline, decodeScannedCode } from './offlineCheck';
import { NO_REVOCATIONS } from './revocations';

const OTHER_SECRET_KEY = nacl.sign.keyPair.fromSeed(new Uint8Array(32).fill(8)).secretKey;
const SETTINGS = {
  publicKeysById: { [PUBLIC_KEY.id]: PUBLIC_KEY.publicKey },
  maxUnsyncedDecilitres: 10_000,
  attendantHash: ATTENDANT_HASH,
};

const buildCode = (overrides) => buildLiveCode(signToken(buildClaims(overrides)));
const listFingerprint = (fingerprint) => ({
  revocations: { ...NO_REVOCATIONS, fingerprintsByHour: { 0: fingerprint } },
});

function checkCode(text, context) {
  const defaults = { settings: SETTINGS, revocations: NO_REVOCATIONS, records: [] };
  return checkCodeOffline(decodeScannedCode(text), { ...defaults, now: FIXED_TIME, ...context });
}

test.each([
  ['a forged token', 'pass_code_bad_signature', buildLiveCode(signToken(CLAIMS, OTHER_SECRET_KEY))],
  [
    "a copied token that another phone's key signed",
    'pass_code_bad_signature',
    buildLiveCode(TOKEN, { secretKey: Buffer.from(OTHER_SECRET_KEY).toString('hex') }),
  ],
  ['the group order added to S', 'pass_code_bad_signature', vectors.badSignature.at(-1).text],
  ['an unknown signing key', 'offline_key_unknown', buildCode({ keyId: 2 })],
  ['a screenshot', 'pass_code_stale', buildLiveCode(TOKEN, { shownAt: FIXED_TIME - 600_001 })],
  ['an old token', 'offline_code_expired', buildCode({ issuedAt: FIXED_TIME - 72 * HOUR_MS })],
  ['a cap of 0', 'offline_not_allowed', buildCode({ passCap: 0 })],
  [
    'an old voucher',
    'offline_not_allowed',
    signToken(
      buildClaims({ deviceKey: undefined, passCap: 0, issuedAt: FIXED_TIME - 72 * HOUR_MS }),
    ),
  ],
  ["the attendant's pass", 'own_pass', buildCode({ ownerHash: ATTENDANT_HASH })],
])('%s is refused as %s', (_name, code, text) => {
  expect(checkCode(text).refusal).toEqual({ code });
});

test.each([
  ['a signed-out phone', 'pass_code_signed_out', listFingerprint(fingerprintDeviceKey(CLAIMS))],
  ['a replaced code', 'offline_code_replaced', listFingerprint(fingerprintCode(CLAIMS))],
  [
    'an indebted owner',
    'offline_not_allowed',
    { revocations: { ...NO_REVOCATIONS, timesByOwnerHash: { [CLAIMS.ownerHash]: FIXED_TIME } } },
  ],
  [
    'a fill on the same code',
    'pass_code_used',
    { records: [buildRecord({ shownAt: FIXED_TIME })] },
  ],
  [
    'under 1 L of the cap',
    'offline_limit_reached',
    { records: [buildRecord({ decilitres: 195 })] },
  ],
  [
    "the station's limit",
    'offline_queue_full',
    { settings: { ...SETTINGS, maxUnsyncedDecilitres: 50 }, records: [buildRecord()] },
  ],
])('with %s, a valid code is refused as %s', (_name, code, context) => {
  expect(checkCode(PASS_CODE, context).refusal).toEqual({ code });
});

test('a reversed fill frees its code and its litres', () => {
  const record = buildRecord({ shownAt: FIXED_TIME, decilitres: 200, reversedAt: FIXED_TIME });

  expect(checkCode(PASS_CODE, { records: [record] }).pass.availableDecilitres).toBe(200);
});

test("the owner's limit applies below the offline cap", () => {
  const { pass } = checkCode(buildLiveCode(TOKEN, { limit: 100 }));

  expect(pass).toEqual({
    offlineDecilitres: 200,
    availableDecilitres: 100,
    limitedBy: 'owner_cap',
  });
});

test('a version 1 token is accepted until it expires', () => {
  const token = signToken(buildClaims({ deviceKey: undefined }));

  expect(checkCode(token).pass.availableDecilitres).toBe(200);
});

test('a version 2 token without its proof is not a code', () => {
  expect(decodeScannedCode(TOKEN)).toBeNull();
});
