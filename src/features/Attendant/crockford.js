import { normalizeTypedText } from '../../utils/typedText';

const CODE_PATTERN = /^[0-9A-HJKMNP-TV-Z]{10}$/;

/** Returns a short code or invite code in its canonical form, or null if `text` is neither. */
export function parseCrockfordCode(text) {
  const code = normalizeTypedText(text)
    .toUpperCase()
    .replace(/[ .,:;"'()-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CODE_PATTERN.test(code) ? code : null;
}
