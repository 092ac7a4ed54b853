import { parsePhoneNumberFromString } from 'libphonenumber-js/min/es6';

import { normalizeTypedText } from './typedText';

const DEFAULT_COUNTRY = 'ZW';

/** The value of an empty PhoneField. */
export const EMPTY_PHONE_INPUT = { country: DEFAULT_COUNTRY, text: '' };

/** Returns typed, pasted or picked `text` in E.164 format, or null if it is not a valid number. */
export function parsePhone(text, country = DEFAULT_COUNTRY) {
  const phoneNumber = parsePhoneNumberFromString(normalizeTypedText(text), country);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Returns a PhoneField's value in E.164 format, or null. */
export function parsePhoneInput({ text, country }) {
  return parsePhone(text, country);
}

/** Returns the PhoneField value for an E.164 `phone`. */
export function toPhoneInput(phone) {
  const phoneNumber = parsePhoneNumberFromString(phone);
  const international = phoneNumber.formatInternational();
  return phoneNumber.country
    ? { country: phoneNumber.country, text: international.replace(/^\+\d+ /, '') }
    : { country: DEFAULT_COUNTRY, text: international };
}

/** '+263770000001' -> '077 000 0001'; a foreign number keeps its calling code. */
export function formatPhone(phone) {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) {
    return phone;
  }
  return phoneNumber.format(phoneNumber.country === DEFAULT_COUNTRY ? 'NATIONAL' : 'INTERNATIONAL');
}

/** The translation key of the error for an `input` that `parsePhoneInput` refused. */
export function getPhoneErrorKey(input) {
  return input.text.trim() ? 'phone.invalid' : 'phone.required';
}
