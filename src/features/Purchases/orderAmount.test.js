import { convertAmount, parseOrderAmount } from './orderAmount';

const parseLitres = (text) => parseOrderAmount({ unit: 'litres', text }, '1.7100');
const parseDollars = (text, price = '1.7100') => parseOrderAmount({ unit: 'dollars', text }, price);

test.each([
  ['5', 5],
  ['3000', 3000],
  ['3 000', 3000],
  [' 20 L', 20],
  ['20,0', 20],
])('%j is %d litres', (text, litres) => {
  expect(parseLitres(text)).toEqual({ litres });
});

test.each([
  ['', 'required'],
  ['4', 'tooFew'],
  ['50001', 'tooMany'],
  ['12.5', 'notWhole'],
  ['1,000', 'notWhole'],
  ['-20', 'notWhole'],
])('%j litres are refused as %s', (text, reason) => {
  expect(parseLitres(text).error.key).toContain(reason);
});

test.each([
  ['20', 11],
  ['$20', 11],
  ['20 USD', 11],
  ['18.81', 11],
  ['18,80', 10],
  ['1,000', 584],
  ['２０', 11],
])('%j dollars buy %d litres at $1.71', (text, litres) => {
  expect(parseDollars(text)).toEqual({ litres });
});

test.each([
  ['', 'notDollars'],
  ['12.345', 'notDollars'],
  ['-20', 'notDollars'],
  ['8.54', 'tooFewDollars'],
])('%j dollars are refused as %s', (text, reason) => {
  expect(parseDollars(text).error.key).toContain(reason);
});

test('changing to dollars keeps the litres although the total was rounded down', () => {
  const { text } = convertAmount({ litres: 5, totalCents: 800 }, 'dollars');

  expect(parseDollars(text, '1.6005')).toEqual({ litres: 5 });
});
