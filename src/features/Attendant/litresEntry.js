import { MIN_DECILITRES, parseLitres } from '../../utils/litres';

export const DELETE_KEY = 'delete';

const ENTRY_PATTERN = /^\d{1,4}(\.\d?)?$/;

/** Returns `text` after a keypad `key`, or unchanged if the key would make it invalid. */
export function applyKey(text, key) {
  if (key === DELETE_KEY) {
    return text.slice(0, -1);
  }
  const nextText = `0${text}${key}`.replace(/^0+(?=\d)/, '');
  return ENTRY_PATTERN.test(nextText) ? nextText : text;
}

/** Returns the `decilitres` of keypad `text`, and the `problem` that prevents a redemption, if any. */
export function validateEntry(text, { mode, availableDecilitres }) {
  const { decilitres = 0 } = parseLitres(text);
  if (decilitres < MIN_DECILITRES) {
    return { decilitres, problem: decilitres === 0 ? 'empty' : 'tooFew' };
  }
  if (decilitres > availableDecilitres) {
    return { decilitres, problem: mode === 'offline' ? 'overOfflineLimit' : 'overBalance' };
  }
  return { decilitres };
}
