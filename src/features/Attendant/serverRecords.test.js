import { buildRedemption } from '../../../dev/api/fixtures';
import { getConflictOutcome, toRecord } from './redemptionRecords';
import { mergeServerRecords } from './serverRecords';

const REDEMPTION = buildRedemption();
const RECORD = toRecord(REDEMPTION);

function mergeRedemption(record, overrides, recordsAtRequest = [record]) {
  const redemptions = [{ ...REDEMPTION, ...overrides }];
  return mergeServerRecords([record], { redemptions, recordsAtRequest })[0];
}

test("an operator's reversal replaces the device's status", () => {
  expect(mergeRedemption(RECORD, { status: 'reversed' }).status).toBe('reversed');
});

test.each([
  ['kept while the fill is unchanged', {}, 'change_period_over'],
  ["cleared by an operator's correction", { litres: '3.0' }, undefined],
  ["cleared by an operator's reversal", { status: 'reversed' }, undefined],
])('the refusal of a change is %s', (_name, overrides, expected) => {
  const record = { ...RECORD, changeRefusal: 'change_period_over' };

  expect(mergeRedemption(record, overrides).changeRefusal).toBe(expected);
});

test("the grade that an operator chose replaces the device's", () => {
  const record = { ...RECORD, grade: 'unleaded' };

  expect(mergeRedemption(record, { grade: 'diesel' }).grade).toBe('diesel');
});

test('a waiting correction is kept', () => {
  const record = { ...RECORD, status: 'queued', decilitres: 30 };

  expect(mergeRedemption(record, {})).toBe(record);
});

test('a result that arrived during the request is kept', () => {
  const record = { ...RECORD, decilitres: 30 };

  expect(mergeRedemption(record, {}, [RECORD])).toBe(record);
});

test("a conflict's new outcome is announced again", () => {
  const conflict = { status: 'rejected_conflict', resolution: '' };
  const record = { ...RECORD, ...conflict, isConflictSeen: true };

  expect(mergeRedemption(record, { ...conflict, resolution: 'declined' }).isConflictSeen).toBe(
    false,
  );
});

test.each([
  ['open', { resolution: '', payableLitres: '0.0' }],
  ['charged', { resolution: 'charged' }],
  ['held', { resolution: 'charged', payableLitres: '3.0', heldLitres: '5.0' }],
  ['partly_paid', { resolution: 'charged', payableLitres: '3.0' }],
  ['declined', { resolution: 'charged', payableLitres: '0.0' }],
])('a conflict of 8 L is %s for %j', (expected, overrides) => {
  expect(getConflictOutcome(toRecord({ ...REDEMPTION, ...overrides }))).toBe(expected);
});
