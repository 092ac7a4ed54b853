import { FIXED_TIME, getTimeAfter, HOUR_MS } from '../../../dev/api/fixtures';
import { CLAIMS } from '../../../dev/testing/attendant';
import { addRevocations, isRevoked, MAX_REVOCATION_COUNT } from './revocations';

const REVOCATION = { passId: CLAIMS.passId, codeVersion: 1, revokedAt: getTimeAfter(0) };
const INDEX = addRevocations({}, [REVOCATION], FIXED_TIME);

test.each([
  ['issued before the revocation', {}, true],
  ['issued at the revocation', { issuedAt: FIXED_TIME }, true],
  ['issued after its pass was reopened', { issuedAt: FIXED_TIME + 1 }, false],
  ['of the next code version', { codeVersion: 2 }, false],
  ['of another pass', { passId: 'other-pass' }, false],
])('a token %s (%j) is revoked: %s', (_name, overrides, expected) => {
  expect(isRevoked(INDEX, { ...CLAIMS, ...overrides })).toBe(expected);
});

test('an entry that is sent again leaves the same index, so nothing is written', () => {
  expect(addRevocations(INDEX, [REVOCATION], FIXED_TIME)).toBe(INDEX);
});

test('a second revocation of a reopened pass replaces the first', () => {
  const index = addRevocations(INDEX, [{ ...REVOCATION, revokedAt: getTimeAfter(9) }], FIXED_TIME);

  expect(isRevoked(index, { ...CLAIMS, issuedAt: FIXED_TIME + 5 })).toBe(true);
});

test('entries older than 72 hours are dropped', () => {
  const revocation = { ...REVOCATION, codeVersion: 2, revokedAt: getTimeAfter(73 * HOUR_MS) };

  const index = addRevocations(INDEX, [revocation], FIXED_TIME + 73 * HOUR_MS);

  expect(Object.keys(index)).toEqual([`${CLAIMS.passId}:2`]);
});

test('a full index drops its oldest entry and fits one storage entry of 2 MB', () => {
  const revocations = Array.from({ length: MAX_REVOCATION_COUNT }, (_, index) => ({
    passId: String(index).padStart(36, '0'),
    codeVersion: 10,
    revokedAt: getTimeAfter(1),
  }));

  const index = addRevocations(INDEX, revocations, FIXED_TIME);

  expect(isRevoked(index, CLAIMS)).toBe(false);
  expect(JSON.stringify(index).length).toBeLessThan(2_000_000);
});
