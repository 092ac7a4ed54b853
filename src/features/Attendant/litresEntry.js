import { MIN_DECILITRES } from '../../utils/litres';

export const DELETE_KEY = 'delete';

// A pump shows up to three decimal places.
const LITRES_PATTERN = /^\d{1,4}(\.\d{0,3})?$/;
const ODOMETER_PATTERN = /^\d{1,7}$/;

function applyKey(text, key, pattern) {
  if (key === DELETE_KEY) {
    return text.slice(0, -1);
  }
  const nextText = `0${text}${key}`.replace(/^0+(?=\d)/, '');
  return pattern.test(nextText) ? nextText : text;
}

/** Each returns `text` after a keypad `key`, or unchanged if the key would make it invalid. */
export const applyLitresKey = (text, key) => applyKey(text, key, LITRES_PATTERN);
export const applyOdometerKey = (text, key) => applyKey(text, key, ODOMETER_PATTERN);

/**
 * Reads keypad `text` as decilitres, rounded half up.
 * @returns {{decilitres: number, isRounded: boolean, problem?: 'empty' | 'tooFew' | 'tooMany'}}
 */
export function readLitresEntry(text, maxDecilitres) {
  const millilitres = Math.round(Number(text) * 1000);
  const entry = { decilitres: Math.round(millilitres / 100), isRounded: millilitres % 100 !== 0 };
  if (entry.decilitres < MIN_DECILITRES) {
    return { ...entry, problem: millilitres === 0 ? 'empty' : 'tooFew' };
  }
  return entry.decilitres > maxDecilitres ? { ...entry, problem: 'tooMany' } : entry;
}
