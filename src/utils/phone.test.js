import { searchCountries } from './countries';
import { formatPhone, parsePhone, parsePhoneInput, toPhoneInput } from './phone';

test.each([
  '0771234567',
  '77 123 4567',
  '263771234567',
  '00263 77 123 4567',
  '+263 (0)77 123-4567',
  '\u202a+263 77 123 4567\u202c',
])('parsePhone reads "%s" as a Zimbabwean number', (text) => {
  expect(parsePhone(text)).toBe('+263771234567');
});

test.each(['', '077123', '07712345678901', 'Tariro'])('parsePhone rejects "%s"', (text) => {
  expect(parsePhone(text)).toBeNull();
});

test.each(['+263771234567', '+447400123456', '+18762101234'])(
  '%s survives conversion to a field value and back',
  (phone) => {
    expect(parsePhoneInput(toPhoneInput(phone))).toBe(phone);
  },
);

test('formatPhone keeps the calling code of a foreign number only', () => {
  expect(['+263771234567', '+27821234567'].map(formatPhone)).toEqual([
    '077 123 4567',
    '+27 82 123 4567',
  ]);
});

test.each([
  ['', 'ZW'],
  ['+27', 'ZA'],
  ["cote d'iv", 'CI'],
])('searchCountries("%s") lists %s first', (query, expectedCode) => {
  expect(searchCountries(query)[0].code).toBe(expectedCode);
});
