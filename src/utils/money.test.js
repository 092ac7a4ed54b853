import { calculateCostCents, formatCompactMoney, formatMoney, formatPrice, toCents } from './money';

test.each([
  [200, '1.6000', 3200],
  [50, '1.0010', 501],
  [50, '1.0009', 500],
  [10_000, '1.5625', 156_250],
])('%i decilitres at %s cost %i cents, rounded half up', (decilitres, price, expectedCents) => {
  expect(calculateCostCents(decilitres, price)).toBe(expectedCents);
});

test('toCents has no floating-point error', () => {
  expect(toCents('1.15')).toBe(115);
});

test('formatMoney shows two decimal places', () => {
  expect(formatMoney(160_000)).toBe('$1,600.00');
});

test('formatPrice shows two to four decimal places', () => {
  expect(['1.6000', '1.5625'].map(formatPrice)).toEqual(['$1.60', '$1.5625']);
});

test.each([
  [0, '$0'],
  [363, '$3.63'],
  [3260, '$33'],
  [-1240, '−$12'],
  [99_960, '$1k'],
  [123_400, '$1.2k'],
  [4_560_000, '$46k'],
])('%i cents read %s on a chart', (cents, expectedText) => {
  expect(formatCompactMoney(cents)).toBe(expectedText);
});
