import { STATION_LINK } from '../../../dev/api/attendantHandlers';
import { FIXED_TIME, HOUR_MS } from '../../../dev/api/fixtures';
import { buildRecord } from '../../../dev/testing/attendant';
import { applyResult } from './redemptionRecords';
import { summarizePeriod } from './shiftSummary';

const PERIOD = {
  stationId: STATION_LINK.stationId,
  startsAt: FIXED_TIME,
  endsAt: FIXED_TIME + 8 * HOUR_MS,
};

test('totals each grade in litres and cents, rounding each fill', () => {
  const diesel = { grade: 'diesel', decilitres: 11, pricePerLitre: '1.5500' };
  const records = [buildRecord(diesel), buildRecord(diesel), buildRecord({ pricePerLitre: '1.6' })];

  expect(summarizePeriod(records, PERIOD).gradeTotals).toEqual([
    { grade: 'diesel', count: 2, decilitres: 22, cents: 342 },
    { grade: 'blend', count: 0, decilitres: 0, cents: 0 },
    { grade: 'unleaded', count: 1, decilitres: 50, cents: 800 },
  ]);
});

test('gives no dollar total while a fill has no price', () => {
  expect(summarizePeriod([buildRecord()], PERIOD).total.cents).toBeNull();
});

test('a fill from 23:57 stays in a shift that runs past midnight', () => {
  const redeemedAt = Date.parse('2027-01-10T23:57:00+02:00');
  const period = { ...PERIOD, startsAt: redeemedAt - HOUR_MS, endsAt: redeemedAt + HOUR_MS };

  expect(summarizePeriod([buildRecord({ redeemedAt })], period).total.decilitres).toBe(50);
});

test.each([
  ['is reversed', { status: 'reversed' }],
  ['has a waiting reversal', { reversedAt: FIXED_TIME }],
  ['is from an earlier station', { stationId: 'earlier-station' }],
  ['is dated at the start of the next shift', { redeemedAt: PERIOD.endsAt }],
])('the totals leave out a fill that %s', (_name, overrides) => {
  expect(summarizePeriod([buildRecord(overrides)], PERIOD).total.count).toBe(0);
});

test('the totals leave out an item that the server could not read', () => {
  const result = { status: 'rejected_conflict', conflictReason: 'invalid_item', litres: null };

  expect(summarizePeriod([applyResult(buildRecord(), result)], PERIOD).total.count).toBe(0);
});

test("an earlier shift's waiting fill is still listed", () => {
  const record = buildRecord({ redeemedAt: FIXED_TIME - HOUR_MS });

  expect(summarizePeriod([record], PERIOD).queued).toEqual([record]);
});
