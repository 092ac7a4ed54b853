import { useIsOnline } from '../../hooks/useIsOnline';
import { purchasesApi, useGetPurchaseQuery } from '../../services/Purchases/purchasesApi';

/** The query result for a purchase, polled every `intervalMs` while it is pending. */
export function usePurchase(purchaseId, intervalMs) {
  const isOnline = useIsOnline();
  const { currentData } = purchasesApi.endpoints.getPurchase.useQueryState(purchaseId);
  const query = useGetPurchaseQuery(purchaseId, {
    pollingInterval: isOnline && currentData?.status === 'pending' ? intervalMs : 0,
    skipPollingIfUnfocused: true,
  });

  return { ...query, data: query.currentData };
}
