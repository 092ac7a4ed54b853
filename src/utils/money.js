// The app computes in integer US cents. The API sends and receives dollars as decimal strings.

const amountFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
const priceFormat = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
  maximumFractionDigits: 4,
});

/** '32.00' -> 3200 */
export function toCents(amount) {
  return Math.round(Number(amount) * 100);
}

/** 3200 -> '32.00', for a request body. */
export function toAmountString(cents) {
  return (cents / 100).toFixed(2);
}

/** 3200 -> '$32.00' */
export function formatMoney(cents) {
  return amountFormat.format(cents / 100);
}

/** '32.00' -> '$32.00' */
export function formatAmount(amount) {
  return formatMoney(toCents(amount));
}

/** At most five characters, for a chart: 363 -> '$3.63', 3250 -> '$33', 123400 -> '$1.2k' */
export function formatCompactMoney(cents) {
  const dollars = Math.abs(cents) / 100;
  const sign = cents < 0 ? '\u2212' : '';
  if (dollars >= 999.5) {
    return `${sign}$${Number((dollars / 1000).toFixed(dollars < 10_000 ? 1 : 0))}k`;
  }
  return `${sign}$${dollars.toFixed(dollars > 0 && dollars < 10 ? 2 : 0)}`;
}

/** '1.6000' -> '$1.60', '1.5625' -> '$1.5625' */
export function formatPrice(pricePerLitre) {
  return priceFormat.format(Number(pricePerLitre));
}

/** The cost of `decilitres` at `pricePerLitre` (a decimal string of up to 4 places), rounded half up. */
export function calculateCostCents(decilitres, pricePerLitre) {
  const millicents = decilitres * Math.round(Number(pricePerLitre) * 10_000);
  return Math.floor((millicents + 500) / 1000);
}
