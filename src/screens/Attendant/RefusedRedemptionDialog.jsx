import { useTranslation } from 'react-i18next';

import { Banner, ConfirmDialog } from '../../components';
import { getErrorText } from '../../utils/errorText';
import { formatLitres } from '../../utils/litres';

/** A look-up reserves no litres, so the server can refuse a redemption after the pump has run. */
export function RefusedRedemptionDialog({ refusal, decilitres, onReport, onCancel }) {
  const { t } = useTranslation('attendant');

  return (
    <ConfirmDialog
      isVisible
      requiresAnswer
      icon="water-outline"
      tone="warning"
      title={t('refused.title', { litres: formatLitres(decilitres) })}
      message={t('refused.message')}
      confirmLabel={t('refused.report')}
      cancelLabel={t('refused.cancel')}
      onConfirm={onReport}
      onCancel={onCancel}
    >
      <Banner tone="danger" message={getErrorText(refusal)} />
    </ConfirmDialog>
  );
}
