import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components';
import {
  useCancelPayoutMutation,
  useRequestPayoutMutation,
} from '../../services/Support/supportApi';
import { formatAmount } from '../../utils/money';
import { formatPhone } from '../../utils/phone';
import { preventLineBreaks } from '../../utils/text';

/** The values that the texts about a payout interpolate. */
export function getPayoutTextValues({ amount, method, walletPhone }, t) {
  return {
    amount: formatAmount(amount),
    wallet: t(`activity:methods.${method}`),
    phone: preventLineBreaks(formatPhone(walletPhone)),
  };
}

/** `draft` is `{amount, method, walletPhone}` as the user saw it, even if the credit changes. */
export function PayoutRequestDialog({ draft, onClose }) {
  const { t } = useTranslation('support');
  const [requestPayout, { error }] = useRequestPayoutMutation();
  const values = getPayoutTextValues(draft, t);

  async function confirmRequest() {
    const { data } = await requestPayout({ amount: draft.amount, method: draft.method });
    if (data) {
      onClose();
    }
  }

  return (
    <ConfirmDialog
      isVisible
      requiresConnection
      icon="cash-outline"
      title={t('payout.confirmTitle', values)}
      message={t('payout.confirmMessage', values)}
      confirmLabel={t('payout.confirm')}
      error={error}
      onConfirm={confirmRequest}
      onCancel={onClose}
    />
  );
}

export function PayoutCancellationDialog({ payout, onClose }) {
  const { t } = useTranslation('support');
  const [cancelPayout, { error }] = useCancelPayoutMutation();

  async function confirmCancellation() {
    const { data } = await cancelPayout(payout.id);
    if (data) {
      onClose();
    }
  }

  return (
    <ConfirmDialog
      isVisible
      requiresConnection
      icon="arrow-undo-outline"
      title={t('payout.cancelTitle')}
      message={t('payout.cancelMessage', getPayoutTextValues(payout, t))}
      confirmLabel={t('payout.cancelConfirm')}
      cancelLabel={t('payout.keep')}
      error={error}
      onConfirm={confirmCancellation}
      onCancel={onClose}
    />
  );
}
