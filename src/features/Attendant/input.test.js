import { parseCrockfordCode } from './crockford';
import { applyLitresKey, DELETE_KEY, readLitresEntry } from './litresEntry';

test.each([
  ['7k4m9 q2xh1', '7K4M9Q2XH1'],
  [' 7K4M9\u2013Q2XH1\n', '7K4M9Q2XH1'],
  ['OoIiLl-2345', '0011112345'],
  ['7K4M9 Q2XH1.', '7K4M9Q2XH1'],
  ['７Ｋ４Ｍ９\u202fＱ２ＸＨ１', '7K4M9Q2XH1'],
  ['7K4M9Q2XH', null],
  ['7K4M9Q2XH12', null],
  ['7K4M9Q2XHU', null],
])('the typed code %j is %j', (text, expected) => {
  expect(parseCrockfordCode(text)).toBe(expected);
});

test.each([
  [['0', '8'], '8'],
  [['.', '5'], '0.5'],
  [['1', '.', '.', '5'], '1.5'],
  [['1', '.', '5', '5', '5', '5'], '1.555'],
  [['1', '0', '0', '0', '0'], '1000'],
  [['1', '2', DELETE_KEY], '1'],
  [[DELETE_KEY], ''],
])('the keys %j give %j', (keys, expected) => {
  expect(keys.reduce(applyLitresKey, '')).toBe(expected);
});

test.each([
  ['', 'empty'],
  ['0.9', 'tooFew'],
  ['1.', undefined],
  ['20.04', undefined],
  ['20.05', 'tooMany'],
])('the entry %j on a pass of 20 L has the problem %s', (text, expected) => {
  expect(readLitresEntry(text, 200).problem).toBe(expected);
});

test.each([
  ['12.87', 129, true],
  ['12.85', 129, true],
  ['12.849', 128, true],
  ['1.15', 12, true],
  ['12.80', 128, false],
])("the pump's %s is %i decilitres, and rounded: %s", (text, decilitres, isRounded) => {
  expect(readLitresEntry(text, 200)).toEqual({ decilitres, isRounded });
});
