import { parseLitres } from './litres';
import { parsePhone } from './phone';
import { extractDigitCode, normalizeTypedText } from './typedText';

test.each([
  ['7K4M0 Q2XH1.', '7K4M0 Q2XH1'],
  ['７Ｋ４Ｍ０\u3000Ｑ２ＸＨ１。', '7K4M0 Q2XH1'],
  ['\u202a077\u202f123\u00a04567\u202c\n', '077 123 4567'],
  ['077\u2011123\u20134567', '077-123-4567'],
  ['12.5', '12.5'],
])('normalizeTypedText reads "%s" as "%s"', (text, expectedText) => {
  expect(normalizeTypedText(text)).toBe(expectedText);
});

test.each(['４８２９１３', '482\u202f913.', '482913 is your Zadza code. It lasts 5 minutes.'])(
  'extractDigitCode finds the code in "%s"',
  (text) => {
    expect(extractDigitCode(text, 6)).toBe('482913');
  },
);

test('a phone number with narrow no-break spaces is valid', () => {
  expect(parsePhone('+263\u202f77\u202f123\u202f4567.')).toBe('+263771234567');
});

test('litres in full-width digits are read', () => {
  expect(parseLitres('１２．５\u202fL')).toEqual({ decilitres: 125 });
});

test('a narrow no-break space in litres is a thousands separator', () => {
  expect(parseLitres('1\u202f000')).toEqual({ errorKey: 'litres.errors.thousandsSeparator' });
});
