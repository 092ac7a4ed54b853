import { STATION_LINK } from '../../../dev/api/attendantHandlers';
import { buildRedemption, DAY_MS, FIXED_TIME } from '../../../dev/api/fixtures';
import { buildRecord } from '../../../dev/testing/attendant';
import { getStartOfDay } from '../../utils/dates';
import { summarizeShift } from './shift';

function summarize(deviceRecords, serverRedemptions = []) {
  const { stationId } = STATION_LINK;
  const startOfDay = getStartOfDay(FIXED_TIME);
  return summarizeShift({ deviceRecords, serverRedemptions, stationId, startOfDay });
}

test('the day starts at midnight in Harare', () => {
  const startOfDay = getStartOfDay(Date.parse('2027-01-09T22:30:00Z'));

  expect(startOfDay).toBe(Date.parse('2027-01-09T22:00:00Z'));
});

test("totals per grade add queued fills to the server's", () => {
  const shift = summarize([buildRecord(), buildRecord({ grade: 'diesel' })], [buildRedemption()]);

  expect(shift.gradeTotals.map(({ decilitres }) => decilitres)).toEqual([50, 0, 130]);
});

test('a fill that both the device and the server have counts once', () => {
  const redemption = buildRedemption();

  const shift = summarize([buildRecord({ id: redemption.id, decilitres: 80 })], [redemption]);

  expect(shift).toMatchObject({ redemptionCount: 1, totalDecilitres: 80 });
});

test("an operator's reversal removes a fill from the totals", () => {
  const redemption = buildRedemption({ status: 'reversed' });

  const shift = summarize([buildRecord({ id: redemption.id, status: 'accepted' })], [redemption]);

  expect(shift).toMatchObject({ redemptionCount: 0, totalDecilitres: 0 });
});

test("yesterday's queued fill is listed but not in today's totals", () => {
  const record = buildRecord({ redeemedAt: FIXED_TIME - DAY_MS });

  expect(summarize([record])).toMatchObject({ queued: [record], totalDecilitres: 0 });
});

test('a fill synced at an earlier station is left out', () => {
  const record = buildRecord({ stationId: 'earlier-station', status: 'accepted' });

  expect(summarize([record]).redemptionCount).toBe(0);
});
