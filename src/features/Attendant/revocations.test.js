import attendantPhone from '../../../server/tests/release/3d7c914/attendant_phone.json';
import { FIXED_TIME, getTimeAfter, HOUR_MS } from '../../../dev/api/fixtures';
import { CLAIMS } from '../../../dev/testing/attendant';
import { fingerprintCode } from '../PassCodes/revocationFormat';
import { addRevocations, isCodeRevoked, isOwnerRevoked, NO_REVOCATIONS } from './revocations';
import { revocationsMigrations } from './revocationsSlice';

const PAGE = {
  hours: [{ startsAt: getTimeAfter(0), fingerprints: fingerprintCode(CLAIMS) }],
  owners: [{ ownerHash: CLAIMS.ownerHash, revokedAt: getTimeAfter(0) }],
};
const EMPTY_PAGE = { hours: [], owners: [] };
const REVOCATIONS = addRevocations(NO_REVOCATIONS, PAGE, FIXED_TIME);

test.each([
  ['the listed code', {}, true],
  ['the next code version', { codeVersion: 2 }, false],
  ['another pass', { passId: 'other-pass' }, false],
])('a token of %s (%j) is revoked: %s', (_name, overrides, expected) => {
  expect(isCodeRevoked(REVOCATIONS, { ...CLAIMS, ...overrides })).toBe(expected);
});

test.each([
  [FIXED_TIME, true],
  [FIXED_TIME + 1, false],
])("a listed owner's token issued at %d is revoked: %s", (issuedAt, expected) => {
  expect(isOwnerRevoked(REVOCATIONS, { ...CLAIMS, issuedAt })).toBe(expected);
});

test('a page that is sent again adds nothing', () => {
  expect(addRevocations(REVOCATIONS, PAGE, FIXED_TIME)).toEqual(REVOCATIONS);
});

test('a code revoked at the end of its hour stays for the full 72 hours', () => {
  const revocations = addRevocations(REVOCATIONS, EMPTY_PAGE, FIXED_TIME + 73 * HOUR_MS - 1);

  expect(isCodeRevoked(revocations, CLAIMS)).toBe(true);
});

test('expired entries are dropped', () => {
  expect(addRevocations(REVOCATIONS, EMPTY_PAGE, FIXED_TIME + 73 * HOUR_MS)).toEqual(
    NO_REVOCATIONS,
  );
});

test('72 hours of 1,040 codes and 14 owners each are stored in 500 KB', () => {
  const page = {
    hours: Array.from({ length: 72 }, (_, hourIndex) => ({
      startsAt: getTimeAfter(-hourIndex * HOUR_MS),
      fingerprints: Array.from({ length: 1040 }, (_, index) => 100_000 + index).join(''),
    })),
    owners: Array.from({ length: 72 * 14 }, (_, index) => ({
      ownerHash: String(index).padStart(16, '0'),
      revokedAt: getTimeAfter(0),
    })),
  };

  const { length } = JSON.stringify(addRevocations(NO_REVOCATIONS, page, FIXED_TIME));

  expect(length).toBeGreaterThan(72 * 1040 * 6);
  expect(length).toBeLessThan(500_000);
});

test('every code in the released list is still revoked after the migration', () => {
  const { value } = JSON.parse(attendantPhone.asyncStorage['state.revocations']);
  const codes = Object.keys(value.index).map((key) => key.split(':'));

  const { list } = revocationsMigrations[1](value);

  expect(
    codes.filter(([passId, version]) => isCodeRevoked(list, { passId, codeVersion: +version })),
  ).toHaveLength(10);
});
