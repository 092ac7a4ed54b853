import { formatLitres, parseLitres } from '../../utils/litres';
import { calculateCostCents, formatMoney, toAmountString } from '../../utils/money';
import { normalizeTypedText } from '../../utils/typedText';

/**
 * What the buyer typed.
 * @typedef {{unit: 'litres' | 'dollars', text: string}} Amount
 */

export const MIN_LITRES = 5;
/** A larger order is paid from credit, as several purchases. */
export const MAX_PURCHASE_LITRES = 1000;
const MAX_ORDER_LITRES = 50_000;

const GROUPED_DOLLARS = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d{0,2})?$/;
const THOUSANDS_SPACE = /^(\d{1,2}) (\d{3})\b/;
const PLAIN_DOLLARS = /^\d{1,7}([.,]\d{0,2})?$/;

const buildError = (name, values) => ({ error: { key: `purchases:buy.errors.${name}`, values } });

export function calculateTotalCents(litres, pricePerLitre) {
  return calculateCostCents(litres * 10, pricePerLitre);
}

function parseCents(text) {
  const input = normalizeTypedText(text).replace(/^(US\$|USD|\$) ?| ?(USD|\$)$/i, '');
  if (GROUPED_DOLLARS.test(input)) {
    return Math.round(Number(input.replace(/[, ]/g, '')) * 100);
  }
  return PLAIN_DOLLARS.test(input) ? Math.round(Number(input.replace(',', '.')) * 100) : null;
}

function parseDollarAmount(text, pricePerLitre) {
  const cents = parseCents(text);
  if (cents === null) {
    return buildError('notDollars');
  }
  // The total is rounded to a cent, so the nearest whole number can fit when the quotient does not.
  const nearestLitres = Math.round(cents / 100 / Number(pricePerLitre));
  const isAffordable = calculateTotalCents(nearestLitres, pricePerLitre) <= cents;
  const litres = isAffordable ? nearestLitres : nearestLitres - 1;
  if (litres < MIN_LITRES) {
    const amount = formatMoney(calculateTotalCents(MIN_LITRES, pricePerLitre));
    return buildError('tooFewDollars', { amount, min: MIN_LITRES });
  }
  return { litres };
}

function parseLitreAmount(text) {
  const { decilitres, errorKey } = parseLitres(
    normalizeTypedText(text).replace(THOUSANDS_SPACE, '$1$2'),
  );
  if (errorKey === 'litres.errors.required') {
    return { error: { key: errorKey } };
  }
  if (errorKey || decilitres % 10 !== 0) {
    return buildError('notWhole');
  }
  const litres = decilitres / 10;
  return litres < MIN_LITRES ? buildError('tooFew', { min: MIN_LITRES }) : { litres };
}

/**
 * The whole litres that `amount` buys. Dollars are rounded down.
 * @returns {{litres: number} | {error: {key: string, values?: object}}} `error` is for i18next.
 */
export function parseOrderAmount({ unit, text }, pricePerLitre) {
  const result =
    unit === 'dollars' ? parseDollarAmount(text, pricePerLitre) : parseLitreAmount(text);
  return result.litres > MAX_ORDER_LITRES
    ? buildError('tooMany', { max: formatLitres(MAX_ORDER_LITRES * 10) })
    : result;
}

export function toLitreAmount(litres) {
  return { unit: 'litres', text: String(litres) };
}

/** The amount in `unit` that buys the same litres as `order`. */
export function convertAmount({ litres, totalCents }, unit) {
  if (!litres) {
    return { unit, text: '' };
  }
  const dollars = toAmountString(totalCents).replace(/\.00$/, '');
  return unit === 'dollars' ? { unit, text: dollars } : toLitreAmount(litres);
}
