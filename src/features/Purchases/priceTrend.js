import { DAY_MS } from '../../constants/durations';

const PERIOD_MS = 183 * DAY_MS;

/**
 * One grade's prices over the last six months, or null if it has none.
 * Each point has `x` and `y` from 0 to 1: its start within the period, and its height within the
 * price range.
 */
export function buildPriceTrend(history, grade, now) {
  const prices = history.filter((price) => price.grade === grade);
  if (prices.length === 0) {
    return null;
  }
  const startTime = Math.max(Date.parse(prices[0].effectiveFrom), now - PERIOD_MS);
  const values = prices.map(({ pricePerLitre }) => Number(pricePerLitre));
  const lowest = Math.min(...values);
  const range = Math.max(...values) - lowest;
  const toX = (time) => Math.min(Math.max((time - startTime) / (now - startTime || 1), 0), 1);

  return {
    grade,
    prices,
    startTime,
    changeCents: Math.round((values.at(-1) - values[0]) * 10_000) / 100,
    points: prices.map(({ effectiveFrom }, index) => ({
      x: index === 0 ? 0 : toX(Date.parse(effectiveFrom)),
      y: range ? (values[index] - lowest) / range : 0.5,
    })),
  };
}
