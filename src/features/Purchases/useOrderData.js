import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useGetMeQuery } from '../../services/Auth/authApi';
import { useGetRecipientsQuery } from '../../services/Fleets/fleetsApi';
import { useGetCurrentPassesQuery } from '../../services/Passes/passesApi';
import {
  purchasesApi,
  useGetBuyerDefaultsQuery,
  useGetOfferedMethodsQuery,
  useGetPricesQuery,
  useGetSavedMethodsQuery,
} from '../../services/Purchases/purchasesApi';
import { selectLastOrder } from './purchasesSlice';

const PAUSED_METHOD_POLLING_INTERVAL_MS = 15_000;

// The tab stays mounted, so mounting alone would leave an old price on screen.
function useRefetchOnFocus({ refetch }) {
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );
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
  const latestGrade = useGetCurrentPassesQuery().data?.[0]?.grade;
  const recipients = useGetRecipientsQuery().data;
  const lastOrder = useSelector(selectLastOrder);
  const isOnline = useIsOnline();
  useRefetchOnFocus(queries.prices);
  useRefetchOnFocus(queries.offeredMethods);
  useRefetchOnFocus(queries.defaults);

  // The defaults are not stored, and offline the form is shown without them.
  const incompleteQuery = Object.values(queries).find(
    (query) => query.data === undefined && (isOnline || query !== queries.defaults),
  );
  const refetch = () => Promise.all(Object.values(queries).map((query) => query.refetch()));
  const values = Object.entries(queries).map(([name, { data }]) => [name, data]);

  return incompleteQuery
    ? { ...incompleteQuery, refetch }
    : { data: { ...Object.fromEntries(values), latestGrade, lastOrder, recipients }, refetch };
}
