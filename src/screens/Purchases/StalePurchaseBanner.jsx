import { StaleDataBanner } from '../../components';
import { isNetworkError } from '../../services/apiError';
import { useGetPurchaseQuery } from '../../services/Purchases/purchasesApi';

/** Warns from a failed refetch of the purchase until a successful one. */
export function StalePurchaseBanner({ purchaseId }) {
  const query = useGetPurchaseQuery(purchaseId, { refetchOnMountOrArgChange: false });
  // `isError` is false during each poll, which would make the banner flicker. `error` is kept.
  const hasServerError = query.error !== undefined && !isNetworkError(query.error);

  return <StaleDataBanner query={{ ...query, isError: query.isError || hasServerError }} />;
}
