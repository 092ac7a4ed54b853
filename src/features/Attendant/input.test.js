import { parseCrockfordCode } from './crockford';
import { applyKey, DELETE_KEY, validateEntry } from './litresEntry';

test.each([
  ['7k4m9 q2xh1', '7K4M9Q2XH1'],
  [' 7K4M9\u2013Q2XH1\n', '7K4M9Q2XH1'],
  ['OoIiLl-2345', '0011112345'],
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
  [['1', '.', '5', '5'], '1.5'],
  [['1', '0', '0', '0', '0'], '1000'],
  [['1', '2', DELETE_KEY], '1'],
  [[DELETE_KEY], ''],
])('the keys %j give %j', (keys, expected) => {
  expect(keys.reduce(applyKey, '')).toBe(expected);
});

test.each([
  ['', 'online', 'empty'],
  ['0.9', 'online', 'tooFew'],
  ['1.', 'online', undefined],
  ['20', 'online', undefined],
  ['20.1', 'online', 'overBalance'],
  ['20.1', 'offline', 'overOfflineLimit'],
])('the entry %j on an %s pass of 20 L has the problem %s', (text, mode, expected) => {
  expect(validateEntry(text, { mode, availableDecilitres: 200 }).problem).toBe(expected);
});
