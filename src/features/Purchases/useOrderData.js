import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useGetMeQuery } from '../../services/Auth/authApi';
import { useGetCurrentPassesQuery } from '../../services/Passes/passesApi';
import {
  useGetOfferedMethodsQuery,
  useGetPricesQuery,
  useGetSavedMethodsQuery,
} from '../../services/Purchases/purchasesApi';

// The tab stays mounted, so mounting alone would leave an old price on screen.
function useRefetchOffersOnFocus() {
  const { refetch: refetchPrices } = useGetPricesQuery();
  const { refetch: refetchMethods } = useGetOfferedMethodsQuery();

  useFocusEffect(
    useCallback(() => {
      refetchPrices();
      refetchMethods();
    }, [refetchPrices, refetchMethods]),
  );
}

/** One query result, for QueryState, with everything that `resolveOrder` needs. */
export function useOrderData() {
  const queries = {
    prices: useGetPricesQuery(),
    offeredMethods: useGetOfferedMethodsQuery(),
    savedMethods: useGetSavedMethodsQuery(),
    user: useGetMeQuery(),
  };
  const latestGrade = useGetCurrentPassesQuery().data?.[0]?.grade;
  useRefetchOffersOnFocus();

  const incompleteQuery = Object.values(queries).find(({ data }) => data === undefined);
  const refetch = () => Promise.all(Object.values(queries).map((query) => query.refetch()));
  const values = Object.entries(queries).map(([name, { data }]) => [name, data]);

  return incompleteQuery
    ? { ...incompleteQuery, refetch }
    : { data: { ...Object.fromEntries(values), latestGrade }, refetch };
}
