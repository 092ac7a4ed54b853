import { useGetOtpDeliveryQuery, authApi } from '../../services/Auth/authApi';

const POLLING_INTERVAL_MS = 2_000;

/**
 * `status` is that of a CodeDelivery, and is polled while it is 'sending', which is also its
 * default. `isQueued` is true only if the latest poll returned 'sending'.
 */
export function useDeliveryStatus(codeId) {
  const { currentData, error } = authApi.endpoints.getOtpDelivery.useQueryState(codeId);
  const status = currentData?.status ?? 'sending';
  useGetOtpDeliveryQuery(codeId, {
    pollingInterval: status === 'sending' ? POLLING_INTERVAL_MS : 0,
  });
  return { status, isQueued: currentData?.status === 'sending' && !error };
}
