// Soft hyphens, zero-width characters and the direction marks that chat apps put around numbers.
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const DASH_PATTERN = /[\u2010-\u2015\u2212]/g;
const FINAL_FULL_STOP_PATTERN = / ?[.\u3002]$/;

/**
 * Reads a typed or pasted number or code as its plain form: full-width characters, dashes and
 * spaces become ASCII, and invisible characters and a sentence's full stop are dropped.
 * The server's `normalize_typed_text` has the same rules.
 */
export function normalizeTypedText(text) {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(DASH_PATTERN, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(FINAL_FULL_STOP_PATTERN, '');
}

/** The `length` digits of a code in `text`, which may be spaced, partial or the whole SMS. */
export function extractDigitCode(text, length) {
  const plainText = normalizeTypedText(text);
  return new RegExp(`\\d{${length}}`).exec(plainText)?.[0] ?? plainText.replace(/\D/g, '');
}
