import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceContext';
import {
  useDownloadDriverPassMutation,
  useResendDriverCodeMutation,
} from '../../services/Fleets/fleetsApi';
import { getErrorText } from '../../utils/errorText';
import { showToast } from '../../utils/toast';
import { buildVoucherPdf } from './voucherPdf';

const showError = (error) => showToast({ type: 'error', title: getErrorText(error) });

/** Two actions on a driver pass. Each reports its result in a toast. */
export function useDriverPassActions({ passId, driver }) {
  const { t } = useTranslation('fleets');
  const { sharing } = useDevice();
  const [resendDriverCode] = useResendDriverCodeMutation();
  const [downloadDriverPass] = useDownloadDriverPassMutation();

  async function resendCode() {
    const { error } = await resendDriverCode(passId);
    if (error) {
      showError(error);
    } else {
      showToast({ type: 'success', title: t('driver.codeSent', { name: driver.name }) });
    }
  }

  async function shareVoucher() {
    const { data: pass, error } = await downloadDriverPass(passId);
    // A pass that was taken back on another phone has the owner's codes, which are dated.
    if (!pass?.offlineToken || pass.shortCodeMinute !== null) {
      showError(error ?? { code: 'voucher_unavailable' });
      return;
    }
    await sharing
      .sharePdf(buildVoucherPdf({ pass, driver }, t))
      .catch(() => showError({ code: 'share_failed' }));
  }

  return { resendCode, shareVoucher };
}
