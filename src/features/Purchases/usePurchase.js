import { useIsOnline } from '../../hooks/useIsOnline';
import { purchasesApi, useGetPurchaseQuery } from '../../services/Purchases/purchasesApi';

/** The query result for a purchase, polled every `intervalMs` while the provider's answer is awaited. */
export function usePurchase(purchaseId, intervalMs) {
  const isOnline = useIsOnline();
  const { currentData } = purchasesApi.endpoints.getPurchase.useQueryState(purchaseId);
  const isAwaited = currentData?.status === 'pending' && !currentData.needsReview;
  const query = useGetPurchaseQuery(purchaseId, {
    pollingInterval: isOnline && isAwaited ? intervalMs : 0,
    skipPollingIfUnfocused: true,
  });

  return { ...query, data: query.currentData };
}
