import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceContext';
import { showToast } from '../../utils/toast';
import { buildReceiptPdf } from './receiptPdf';

/** Returns `shareReceipt(entry)`, which opens the share sheet with the entry's PDF. */
export function useShareReceipt() {
  const { t } = useTranslation('activity');
  const { sharing } = useDevice();

  return (entry) =>
    sharing
      .sharePdf(buildReceiptPdf(entry, t))
      .catch(() => showToast({ type: 'error', title: t('errors.share_failed') }));
}
