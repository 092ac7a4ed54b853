import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceContext';
import { useGetSellerQuery } from '../../services/Activity/activityApi';
import { useGetMeQuery } from '../../services/Auth/authApi';
import { showToast } from '../../utils/toast';
import { buildReceiptPdf } from './receiptPdf';

/** Returns `shareReceipt(entry)`, which opens the share sheet with the entry's PDF. */
export function useShareReceipt() {
  const { t } = useTranslation('activity');
  const { sharing } = useDevice();
  const { data: user } = useGetMeQuery();
  // A phone that has opened no receipt online knows only the app's name.
  const { data: seller = { name: t('appName') } } = useGetSellerQuery();

  return (entry) =>
    sharing
      .sharePdf(buildReceiptPdf(entry, { seller, user }, t))
      .catch(() => showToast({ type: 'error', title: t('errors.share_failed') }));
}
