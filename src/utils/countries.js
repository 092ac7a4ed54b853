import { getCountryCallingCode } from 'libphonenumber-js/min/es6';

// Hermes has no Intl.DisplayNames, so the names are data, in alphabetical order.
import countryNames from '../constants/countryNames.json';
import { foldText } from './searchText';

// Zimbabwe, then the countries where most of its diaspora lives.
const SUGGESTED_CODES = ['ZW', 'ZA', 'GB', 'BW', 'ZM', 'MZ', 'US', 'AU'];
const ORDERED_CODES = [...new Set([...SUGGESTED_CODES, ...Object.keys(countryNames)])];

export function getCountry(code) {
  return { code, name: countryNames[code], callingCode: getCountryCallingCode(code) };
}

function normalizeText(text) {
  return foldText(text).replace(/[^a-z0-9]/g, '');
}

/** The countries whose name, ISO code or calling code matches `query`; all of them for ''. */
export function searchCountries(query) {
  const term = normalizeText(query).replace(/^00/, '');
  return ORDERED_CODES.map(getCountry).filter(
    ({ code, name, callingCode }) =>
      normalizeText(name).includes(term) ||
      callingCode.startsWith(term) ||
      code.toLowerCase() === term,
  );
}
