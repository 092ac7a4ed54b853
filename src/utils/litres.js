// The app computes in integer decilitres. The API sends and receives litres as decimal strings.

import { normalizeTypedText } from './typedText';

/** The least that can be filled, split off, sent or kept on a pass. */
export const MIN_DECILITRES = 10;
const MAX_INTEGER_DIGITS = 6;
const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

/** '12.5' -> 125 */
export function toDecilitres(litres) {
  return Math.round(Number(litres) * 10);
}

/** 125 -> '12.5', for a request body. */
export function toLitresString(decilitres) {
  return (decilitres / 10).toFixed(1);
}

/** 120 -> '12', for a text field. */
export function toLitresInput(decilitres) {
  return String(decilitres / 10);
}

/** 10000 -> '1,000' */
export function formatLitresNumber(decilitres) {
  return numberFormat.format(decilitres / 10);
}

/** 125 -> '12.5 L', with a no-break space. */
export function formatLitres(decilitres) {
  return `${formatLitresNumber(decilitres)}\u00a0L`;
}

/** '12.5' -> '12.5 L', for litres as the API sends them. */
export function formatVolume(litres) {
  return formatLitres(toDecilitres(litres));
}

export function sumRemainingDecilitres(passes) {
  return passes.reduce((total, pass) => total + toDecilitres(pass.remainingLitres), 0);
}

/**
 * Parses typed or pasted litres. It never rounds: '12.55' and '1,000' are errors.
 * @returns {{decilitres: number} | {errorKey: string}} `errorKey` is a translation key.
 */
export function parseLitres(text) {
  const input = normalizeTypedText(text).replace(/ ?(l|litres?|liters?)$/i, '');
  if (input === '') {
    return { errorKey: 'litres.errors.required' };
  }
  if (/^[1-9]\d{0,2}([., ]\d{3})+$/.test(input)) {
    return { errorKey: 'litres.errors.thousandsSeparator' };
  }
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(input);
  if (!match || !/\d/.test(input)) {
    return { errorKey: 'litres.errors.notANumber' };
  }
  const [, integerDigits, fractionDigits = ''] = match;
  if (!/^\d?0?$/.test(fractionDigits)) {
    return { errorKey: 'litres.errors.tooPrecise' };
  }
  if (integerDigits.length > MAX_INTEGER_DIGITS) {
    return { errorKey: 'litres.errors.tooLarge' };
  }
  return { decilitres: Number(integerDigits) * 10 + Number(fractionDigits.charAt(0)) };
}

/** As `parseLitres`, but a blank `text` gives `{}` and less than the minimum is an error. */
export function parseOptionalLitres(text) {
  if (text.trim() === '') {
    return {};
  }
  const result = parseLitres(text);
  return result.decilitres < MIN_DECILITRES ? { errorKey: 'litres.errors.tooSmall' } : result;
}
