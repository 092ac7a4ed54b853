import { formatAttendantName, formatPayoutState, formatSalesAmount } from './managerText';
import { stepTime } from './openingTimes';
import { listUnsyncedAttendants } from './staffWarnings';

test.each([
  ['06:00', 1, '06:30'],
  ['06:15', 1, '06:30'],
  ['06:15', -1, '06:00'],
  ['23:30', 1, '00:00'],
  ['00:00', -1, '23:30'],
])('%s stepped by %i is %s', (time, direction, expectedTime) => {
  expect(stepTime(time, direction)).toBe(expectedTime);
});

test('only a phone that is on shift and silent for an hour is a warning', () => {
  const buildAttendant = (name, hasOpenShift, time) => ({
    name,
    hasOpenShift,
    devices: [{ syncedAt: `2027-01-10T${time}:00Z` }],
  });
  const attendants = [
    buildAttendant('Rudo', true, '06:30'),
    buildAttendant('Kuda', true, '09:01'),
    buildAttendant('Tapiwa', false, '02:00'),
  ];

  const warnings = listUnsyncedAttendants({ attendants, asOf: '2027-01-10T10:00:00Z' });

  expect(warnings).toEqual([{ name: 'Rudo', hourCount: 3 }]);
});

test.each([
  [0, '8.00', '$8.00'],
  [1, '8.00', 'Over $8.00'],
  [2, '0.00', 'No price'],
])('two fills, of which %i are unpriced, and %s read as %s', (unpricedFillCount, amount, text) => {
  expect(formatSalesAmount({ fillCount: 2, unpricedFillCount, amount })).toBe(text);
});

test('a negative total is settled, not paid', () => {
  const statement = { state: 'paid', amountDue: '-12.40', paidAt: '2027-01-13T08:00:00Z' };

  expect(formatPayoutState(statement)).toMatch(/^Settled/);
});

test('an attendant without a name is shown by the end of their number', () => {
  expect(formatAttendantName({ attendantName: '', attendantPhoneEnding: '974' })).toBe(
    'Attendant …974',
  );
});
