import { formatDateTime, formatRelativeDay, getDayPeriod } from './dates';

const NOW = Date.parse('2027-01-10T07:41:00Z');

test('22:00 UTC is midnight of the next day in Harare', () => {
  expect(formatDateTime('2026-12-31T22:00:00Z')).toBe('1 Jan 2027, 00:00');
});

test('a phone in another zone is told whose time it reads', () => {
  const offsetSpy = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(0);

  const text = formatDateTime(NOW);

  offsetSpy.mockRestore();
  expect(text).toBe('10 Jan 2027, 09:41 Harare time');
});

test.each([
  ['2027-01-09T22:00:00Z', 'Today'],
  ['2027-01-09T21:59:00Z', 'Yesterday'],
  ['2027-01-08T10:00:00Z', 'Fri 8 Jan'],
  ['2026-09-08T10:00:00Z', '8 Sep 2026'],
])('formatRelativeDay shows %s as "%s"', (time, expectedText) => {
  expect(formatRelativeDay(time, NOW)).toBe(expectedText);
});

test.each([
  ['2027-01-10T09:59:00Z', 'morning'],
  ['2027-01-10T10:00:00Z', 'afternoon'],
  ['2027-01-10T15:00:00Z', 'evening'],
])('%s is %s in Harare', (time, expectedPeriod) => {
  expect(getDayPeriod(time)).toBe(expectedPeriod);
});
