import { hex } from '@scure/base';
import fc from 'fast-check';
import nacl from 'tweetnacl';

// The server's test_token_vectors.py and test_code_formats.py run the same vectors.
import vectors from '../../../server/tests/passes/token_vectors.json';
import { decodeLiveCode, encodeLiveCode, isProofFresh } from './liveCodeFormat';
import { fingerprintCode, fingerprintDeviceKey, hasFingerprint } from './revocationFormat';
import { buildShortCode, FILL_LIMITS } from './shortCodeFormat';
import { hasValidSignature } from './signatures';
import { decodeToken } from './tokenFormat';

function isSignedByDevice(text) {
  const { token, proof } = decodeLiveCode(text);
  return hasValidSignature(proof, token.claims.deviceKey);
}

describe('token', () => {
  test.each(vectors.valid)('decodes the claims of $name', ({ text, claims }) => {
    expect(decodeToken(text).claims).toEqual(claims);
  });

  test.each(vectors.valid)('accepts the signature of $name', ({ text }) => {
    expect(hasValidSignature(decodeToken(text), vectors.publicKey)).toBe(true);
  });

  test.each(vectors.badSignature)('rejects the signature of $name', ({ text }) => {
    expect(hasValidSignature(decodeToken(text), vectors.publicKey)).toBe(false);
  });

  test.each(vectors.malformed)('does not decode $name', ({ text }) => {
    expect(decodeToken(text)).toBeNull();
  });

  test('arbitrary text decodes to null or to claims with a known grade', () => {
    const texts = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 300 }),
      // 'AE' and 'AI' encode format versions 1 and 2, so these reach the payload's other fields.
      fc.stringMatching(/^ZDAE[A-Z2-7]{174}$/),
      fc.stringMatching(/^ZDAI[A-Z2-7]{226}$/),
    );

    fc.assert(
      fc.property(texts, (text) => {
        const token = decodeToken(text);
        return token === null || ['diesel', 'blend', 'unleaded'].includes(token.claims.grade);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('live code', () => {
  test.each(vectors.liveCodes)('encodes $name', ({ token, shownAt, limit, text }) => {
    const secretKey = hex.encode(
      nacl.sign.keyPair.fromSeed(hex.decode(vectors.deviceSeed)).secretKey,
    );

    expect(encodeLiveCode(token, { shownAt, limit, secretKey })).toBe(text);
  });

  test.each(vectors.liveCodes)('decodes $name', ({ shownAt, limit, text }) => {
    expect(decodeLiveCode(text).proof).toMatchObject({ shownAt, limit });
  });

  test.each(vectors.liveCodes)('accepts the device signature of $name', ({ text }) => {
    expect(isSignedByDevice(text)).toBe(true);
  });

  test.each(vectors.badDeviceSignature)('rejects $name', ({ text }) => {
    expect(isSignedByDevice(text)).toBe(false);
  });

  test.each(vectors.malformedLiveCodes)('does not decode $name', ({ text }) => {
    expect(decodeLiveCode(text)).toBeNull();
  });

  test.each([
    [-301, false],
    [-300, true],
    [600, true],
    [601, false],
  ])('at an age of %i seconds, freshness is %s', (ageSeconds, expected) => {
    expect(isProofFresh({ shownAt: 0 }, ageSeconds * 1000)).toBe(expected);
  });
});

describe('short code', () => {
  test.each(vectors.shortCodes)('builds $name', ({ text, ...options }) => {
    expect(buildShortCode('7K4M000000', options)).toBe(text);
  });

  test('offers the limits that the server tries', () => {
    expect(FILL_LIMITS).toEqual(vectors.fillLimits);
  });
});

describe('revocation fingerprint', () => {
  const { claims, code, deviceKey } = vectors.fingerprints;

  test('of a code matches the server', () => {
    expect(fingerprintCode(claims)).toBe(code);
  });

  test('of a device key matches the server', () => {
    expect(fingerprintDeviceKey(claims)).toBe(deviceKey);
  });

  test('does not match across two entries', () => {
    expect(hasFingerprint('AAABBBCCCDDD', 'BBBCCC')).toBe(false);
  });
});
