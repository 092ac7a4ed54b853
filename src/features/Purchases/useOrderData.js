import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerTime } from '../../hooks/useServerTime';
import { useGetMeQuery } from '../../services/Auth/authApi';
import { useGetRecipientsQuery } from '../../services/Fleets/fleetsApi';
import { useGetCurrentPassesQuery } from '../../services/Passes/passesApi';
import {
  purchasesApi,
  useGetBuyerDefaultsQuery,
  useGetOfferedMethodsQuery,
  useGetPriceHistoryQuery,
  useGetPricesQuery,
  useGetSavedMethodsQuery,
} from '../../services/Purchases/purchasesApi';
import { toDayKey } from '../../utils/dates';
import { selectLastOrder } from './purchasesSlice';

const PAUSED_METHOD_POLLING_INTERVAL_MS = 15_000;

/**
 * Refetches `query` when Buy gains focus, because the tab stays mounted, and when a new Harare day
 * resets the daily limit.
 */
function useRefetchWhileFocused({ refetch }, dayKey) {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) {
      refetch();
    }
  }, [dayKey, isFocused, refetch]);
}

/** The offered methods, polled while one is paused so that Buy shows when it resumes. */
function useOfferedMethods() {
  const isFocused = useIsFocused();
  const { data } = purchasesApi.endpoints.getOfferedMethods.useQueryState();
  const isPolling = isFocused && data?.some(({ isPaused }) => isPaused);

  return useGetOfferedMethodsQuery(undefined, {
    pollingInterval: isPolling ? PAUSED_METHOD_POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
}

/** One query result, for QueryState, with everything that `resolveOrder` needs. */
export function useOrderData() {
  const queries = {
    prices: useGetPricesQuery(),
    offeredMethods: useOfferedMethods(),
    savedMethods: useGetSavedMethodsQuery(),
    user: useGetMeQuery(),
    defaults: useGetBuyerDefaultsQuery(),
  };
  const historyQuery = useGetPriceHistoryQuery();
  const latestGrade = useGetCurrentPassesQuery().data?.[0]?.grade;
  const recipients = useGetRecipientsQuery().data;
  const lastOrder = useSelector(selectLastOrder);
  const isOnline = useIsOnline();
  const dayKey = toDayKey(useServerTime());
  useRefetchWhileFocused(queries.prices, dayKey);
  useRefetchWhileFocused(historyQuery, dayKey);
  useRefetchWhileFocused(queries.offeredMethods, dayKey);
  useRefetchWhileFocused(queries.defaults, dayKey);

  // The defaults are not stored, and offline the form is shown without them.
  const incompleteQuery = Object.values(queries).find(
    (query) => query.data === undefined && (isOnline || query !== queries.defaults),
  );
  const allQueries = [...Object.values(queries), historyQuery];
  const failedQuery = allQueries.find(({ isError }) => isError);
  const refetch = () => Promise.all(allQueries.map((query) => query.refetch()));
  const values = Object.entries(queries).map(([name, { data }]) => [name, data]);
  const optionalValues = {
    latestGrade,
    lastOrder,
    recipients,
    priceHistory: historyQuery.data ?? [],
  };

  return incompleteQuery
    ? { ...incompleteQuery, refetch }
    : { ...failedQuery, data: { ...Object.fromEntries(values), ...optionalValues }, refetch };
}
