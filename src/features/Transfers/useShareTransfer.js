import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceContext';
import { showToast } from '../../utils/toast';
import { getFuelValues } from './transferText';

/** Returns `shareTransfer(transfer)`, which opens the share sheet with the claim link. */
export function useShareTransfer() {
  const { t } = useTranslation('transfers');
  const { sharing } = useDevice();

  return (transfer) =>
    sharing
      .shareText(
        t('transfer.shareMessage', { ...getFuelValues(transfer, t), url: transfer.claimUrl }),
      )
      .catch(() => showToast({ type: 'error', title: t('transfer.shareFailed') }));
}
