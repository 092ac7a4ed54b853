import { useGetOtpDeliveryQuery, authApi } from '../../services/Auth/authApi';

const POLLING_INTERVAL_MS = 2_000;

/** 'sending', 'sent', 'failed' or 'customers_only'. It polls until the SMS gateway has answered. */
export function useDeliveryStatus(codeId) {
  const { currentData } = authApi.endpoints.getOtpDelivery.useQueryState(codeId);
  const status = currentData?.status ?? 'sending';
  useGetOtpDeliveryQuery(codeId, {
    pollingInterval: status === 'sending' ? POLLING_INTERVAL_MS : 0,
  });
  return status;
}
