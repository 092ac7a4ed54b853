import { addMonths, getLastChartMonth, toMonth } from './months';

test.each([
  ['2026-12-31T21:59:59Z', '2026-12'],
  ['2026-12-31T22:00:00Z', '2027-01'],
])('%s is in %s in Harare', (time, month) => {
  expect(toMonth(time)).toBe(month);
});

test('adding months crosses a year', () => {
  expect(addMonths('2027-01', -2)).toBe('2026-11');
});

test.each([
  [5, '2027-01'],
  [6, '2026-07'],
])('%d months back, the chart ends with %s', (monthsAgo, lastMonth) => {
  expect(getLastChartMonth('2027-01', monthsAgo)).toBe(lastMonth);
});
