import fc from 'fast-check';

import { buildClaims } from '../../../dev/api/offlineTokens';
import { buildRecord, CLAIMS } from '../../../dev/testing/attendant';
import { calculateOfflineLimit, MAX_QUEUE_LENGTH } from './offlineLimit';

const OTHER_PASS = { passId: 'other-pass' };
const OTHER_OWNER = { ...OTHER_PASS, ownerHash: 'other-owner' };
const syncedAt = (time) => ({ status: 'accepted', syncedAt: time });

function calculateLimit(records, { claims = CLAIMS, maxUnsyncedDecilitres = 10_000 } = {}) {
  return calculateOfflineLimit({ claims, records, maxUnsyncedDecilitres });
}

test.each([
  ['queued on the pass', {}, 150],
  ['queued before the token was issued', { redeemedAt: CLAIMS.issuedAt - 1 }, 150],
  ['synced when the token was issued', syncedAt(CLAIMS.issuedAt), 150],
  ['synced before the token was issued', syncedAt(CLAIMS.issuedAt - 1), 200],
  ['recorded online after the token was issued', { ...syncedAt(Infinity), mode: 'online' }, 150],
  ['in conflict', { ...syncedAt(Infinity), status: 'rejected_conflict' }, 150],
  ['reversed while queued', { reversedAt: 1 }, 200],
  ['reversed on the server', { ...syncedAt(Infinity), status: 'reversed' }, 200],
  ['on another pass of the owner', OTHER_PASS, 150],
  ['on the pass under an earlier owner', { ownerHash: 'other-owner' }, 150],
  ['on another grade of the owner', { ...OTHER_PASS, grade: 'diesel' }, 200],
  ['of another owner', OTHER_OWNER, 200],
])('a 5 L redemption %s (%j) leaves %d decilitres of 200', (_name, overrides, expected) => {
  expect(calculateLimit([buildRecord(overrides)]).decilitres).toBe(expected);
});

test('the pass cap applies when the owner has more litres', () => {
  const claims = buildClaims({ passCap: 600, ownerCap: 6000 });

  expect(calculateLimit([buildRecord()], { claims }).decilitres).toBe(550);
});

test("the station's limit applies to the whole queue", () => {
  const limit = calculateLimit([buildRecord(OTHER_OWNER)], { maxUnsyncedDecilitres: 80 });

  expect(limit).toEqual({ decilitres: 30, limitedBy: 'device' });
});

test("synced redemptions do not use the station's limit", () => {
  const records = [buildRecord({ ...OTHER_OWNER, ...syncedAt(Infinity) })];

  expect(calculateLimit(records, { maxUnsyncedDecilitres: 80 }).decilitres).toBe(80);
});

test('a queue at its maximum length allows nothing', () => {
  const records = Array(MAX_QUEUE_LENGTH).fill(buildRecord(OTHER_OWNER));

  expect(calculateLimit(records, { maxUnsyncedDecilitres: Infinity }).decilitres).toBe(0);
});

test('an exceeded cap allows zero, never a negative quantity', () => {
  expect(calculateLimit([buildRecord({ decilitres: 300 })]).decilitres).toBe(0);
});

/** One owner, who keeps every token, and one device. `balance` is what the server believes. */
function simulateOwner(boughtDecilitres, steps) {
  const tokens = [];
  const records = [];
  let balance = boughtDecilitres;

  const actions = {
    // A split or merge: any part of the balance under a new pass id.
    reissue(size, time) {
      const passCap = Math.min(balance, size, 600);
      const ownerCap = Math.min(balance, 6000);
      tokens.push(buildClaims({ passId: `pass-${time}`, passCap, ownerCap, issuedAt: time }));
    },
    redeem(size, _time, tokenIndex) {
      const claims = tokens[tokenIndex % tokens.length];
      const decilitres = Math.min(size, calculateLimit(records, { claims }).decilitres);
      records.push(buildRecord({ passId: claims.passId, decilitres }));
    },
    // The oldest queued redemption is debited from the owner's passes, or becomes a debt.
    sync(_size, time) {
      const record = records.find(({ status }) => status === 'queued');
      balance = Math.max(0, balance - (record?.decilitres ?? 0));
      Object.assign(record ?? {}, syncedAt(time));
    },
  };

  actions.reissue(boughtDecilitres, -1);
  steps.forEach(({ action, size, tokenIndex }, time) => actions[action](size, time, tokenIndex));
  return records.reduce((total, { decilitres }) => total + decilitres, 0);
}

test('reissued tokens never let an owner draw more at one device than they bought', () => {
  const step = fc.record({
    action: fc.constantFrom('reissue', 'redeem', 'redeem', 'sync'),
    size: fc.integer({ min: 10, max: 700 }),
    tokenIndex: fc.nat(),
  });

  fc.assert(
    fc.property(
      fc.integer({ min: 50, max: 2000 }),
      fc.array(step, { minLength: 20, maxLength: 60 }),
      (boughtDecilitres, steps) => simulateOwner(boughtDecilitres, steps) <= boughtDecilitres,
    ),
    { seed: 1, numRuns: 300 },
  );
});
