import { DAY_MS, FIXED_TIME, HOUR_MS } from '../../../dev/api/fixtures';
import { buildRecord } from '../../../dev/testing/attendant';
import { applyResult, isChangeable, pruneRecords } from './redemptionRecords';

test.each([
  ['queued', 400 * DAY_MS, 1],
  ['accepted', 72 * HOUR_MS, 1],
  ['accepted', 72 * HOUR_MS + 1, 0],
  ['rejected_conflict', 7 * DAY_MS, 1],
  ['rejected_conflict', 7 * DAY_MS + 1, 0],
])('pruning a %s record after %d ms keeps %d', (status, ageMs, expectedLength) => {
  const record = buildRecord({ status, syncedAt: FIXED_TIME });

  expect(pruneRecords([record], FIXED_TIME + ageMs)).toHaveLength(expectedLength);
});

test('a synced record loses its pass code when it can no longer be reversed', () => {
  const record = buildRecord({ status: 'accepted', syncedAt: FIXED_TIME });

  expect(pruneRecords([record], FIXED_TIME + HOUR_MS)[0].passCode).toBeUndefined();
});

describe('an unreadable item', () => {
  const result = { status: 'rejected_conflict', conflictReason: 'invalid_item', litres: null };

  test('cannot be changed by the attendant', () => {
    const record = applyResult(buildRecord(), result);

    expect(isChangeable(record, record.redeemedAt)).toBe(false);
  });

  test('reports its queued reversal as refused', () => {
    const record = applyResult(buildRecord({ reversedAt: FIXED_TIME }), result);

    expect(record.changeRefusal).toBe('invalid_item');
  });
});
