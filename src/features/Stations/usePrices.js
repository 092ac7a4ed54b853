import { useEffect } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerTime } from '../../hooks/useServerTime';
import { useGetPricesQuery } from '../../services/Purchases/purchasesApi';
import { toDayKey } from '../../utils/dates';

/** Each grade's price, refetched on a new Harare day. If `isStale`, it may not be today's. */
export function usePrices() {
  const query = useGetPricesQuery();
  const { data: prices, isError, refetch } = query;
  const isOnline = useIsOnline();
  const dayKey = toDayKey(useServerTime());

  useEffect(() => {
    refetch();
  }, [dayKey, refetch]);

  return { prices, isStale: !isOnline || isError, query };
}
