import fc from 'fast-check';

import { formatLitres, parseLitres, toDecilitres, toLitresInput, toLitresString } from './litres';

test.each([
  ['12.5', 125],
  ['12,5', 125],
  [' 12.50 L ', 125],
  ['20 litres', 200],
  ['12.', 120],
  ['.5', 5],
  ['1000', 10_000],
])('parseLitres reads "%s" as %i decilitres', (text, decilitres) => {
  expect(parseLitres(text)).toEqual({ decilitres });
});

test.each([
  ['', 'required'],
  ['12.55', 'tooPrecise'],
  ['1,000', 'thousandsSeparator'],
  ['1.000', 'thousandsSeparator'],
  ['1 000', 'thousandsSeparator'],
  ['-5', 'notANumber'],
  ['1e3', 'notANumber'],
  [',', 'notANumber'],
  ['9'.repeat(30), 'tooLarge'],
])('parseLitres rejects "%s" as %s', (text, reason) => {
  expect(parseLitres(text)).toEqual({ errorKey: `litres.errors.${reason}` });
});

test('a quantity survives conversion to text and back', () => {
  fc.assert(
    fc.property(fc.nat(9_999_999), (decilitres) => {
      expect(parseLitres(toLitresInput(decilitres))).toEqual({ decilitres });
      expect(toDecilitres(toLitresString(decilitres))).toBe(decilitres);
    }),
    { seed: 1 },
  );
});

test('formatLitres omits a zero fraction and groups thousands', () => {
  expect([120, 455, 10_000].map(formatLitres)).toEqual([
    '12\u00a0L',
    '45.5\u00a0L',
    '1,000\u00a0L',
  ]);
});
