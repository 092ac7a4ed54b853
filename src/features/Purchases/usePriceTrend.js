import { useServerTime } from '../../hooks/useServerTime';
import { useGetPriceHistoryQuery } from '../../services/Purchases/purchasesApi';
import { buildPriceTrend } from './priceTrend';

/** The result of `buildPriceTrend` for `grade`, or null until the history has loaded. */
export function usePriceTrend(grade) {
  const { data: history = [] } = useGetPriceHistoryQuery();
  return buildPriceTrend(history, grade, useServerTime());
}
