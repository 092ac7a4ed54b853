import fc from 'fast-check';

// The server's test_token_vectors.py runs the same vectors.
import vectors from '../../../server/tests/passes/token_vectors.json';
import { decodeToken, hasValidSignature } from './tokenFormat';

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
    fc.stringMatching(/^ZD[A-Z2-7]{176}$/),
    // 'AE' encodes format version 1, so these reach the payload's other fields.
    fc.stringMatching(/^ZDAE[A-Z2-7]{174}$/),
  );

  fc.assert(
    fc.property(texts, (text) => {
      const token = decodeToken(text);
      return token === null || ['diesel', 'blend', 'unleaded'].includes(token.claims.grade);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
