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
