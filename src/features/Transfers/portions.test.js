import { getMaxPortionCount, splitEvenly, validateSendAmount, validateSplit } from './portions';

test.each([
  [300, 3, [100, 100, 100]],
  [200, 3, [67, 67, 66]],
  [21, 2, [11, 10]],
])('splitEvenly(%i, %i) loses no decilitre', (total, portionCount, expected) => {
  expect(splitEvenly(total, portionCount)).toEqual(expected);
});

test.each([
  [19, 1],
  [35, 3],
  [10000, 10],
])('%i decilitres split into at most %i portions', (total, expected) => {
  expect(getMaxPortionCount(total)).toBe(expected);
});

test.each([
  [['', ' '], 'empty'],
  [['10', '10', '5'], 'under'],
  [['20', '10.1'], 'over'],
  [['30', ''], 'incomplete'],
  [['29.5', '0.5'], 'incomplete'],
  [['17.45', '12.55'], 'incomplete'],
  [['10,1', '10.2 L', '9.7'], 'exact'],
])('portions %j of 30 L are %s', (texts, expected) => {
  expect(validateSplit(texts, 300).status).toBe(expected);
});

test.each([
  ['1', { decilitres: 10 }],
  ['19', { decilitres: 190 }],
  ['20', { decilitres: 200 }],
  ['0.9', { errorKey: 'send.tooSmall' }],
  ['19,1', { errorKey: 'send.remainderTooSmall' }],
  ['20.1', { errorKey: 'send.tooLarge' }],
  ['12.55', { errorKey: 'litres.errors.tooPrecise' }],
])('sending %s of 20 L gives %j', (text, expected) => {
  expect(validateSendAmount(text, 200)).toEqual(expected);
});
