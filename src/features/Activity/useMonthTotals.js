import { useServerTime } from '../../hooks/useServerTime';
import { useGetMonthTotalsQuery } from '../../services/Activity/activityApi';
import { addMonths, getLastChartMonth, toMonth } from './months';

/** The month that is `monthsAgo` back, and the query for the six months of its chart. */
export function useMonthTotals({ monthsAgo, grade }) {
  const currentMonth = toMonth(useServerTime());
  const lastMonth = getLastChartMonth(currentMonth, monthsAgo);
  const query = useGetMonthTotalsQuery({ lastMonth, grade });

  return {
    month: addMonths(currentMonth, -monthsAgo),
    lastMonth,
    // A query's `data` is the previous argument's result while the next loads.
    query: { ...query, data: query.currentData },
  };
}
