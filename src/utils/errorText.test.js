import { i18n } from '../locales/i18n';
import { getErrorText } from './errorText';

afterEach(() => i18n.changeLanguage('en'));

test("a known code uses the app's text from any namespace", () => {
  const error = { code: 'otp_incorrect', message: 'Server text', details: { attemptsLeft: 2 } };

  expect(getErrorText(error)).toBe("That code isn't right. Tries left: 2.");
});

test("an unknown code uses the server's message verbatim", () => {
  const message = 'Paused until {{noon}} $t(appName)';

  expect(getErrorText({ code: 'new_code', message, fields: {} })).toBe(message);
});

test("a field's message takes precedence over the request's", () => {
  const error = { code: 'invalid_input', message: 'Invalid.', fields: { litres: 'At least 5.' } };

  expect(getErrorText(error)).toBe('At least 5.');
});

test.each([
  ['toPhone', 'phone.invalid'],
  ['litres', 'refusals:invalidInput'],
])('an invalid %s is explained in Shona', async (fieldName, expectedKey) => {
  await i18n.changeLanguage('sn');

  const text = getErrorText({ code: 'invalid_input', fields: { [fieldName]: 'English text' } });

  expect(text).toBe(i18n.t(expectedKey));
});

test('an error with no text gets the generic message', () => {
  expect(getErrorText({})).toMatch(/Something went wrong/);
});
