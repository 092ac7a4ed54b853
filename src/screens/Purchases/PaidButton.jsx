import { useTranslation } from 'react-i18next';

import { Banner, Button, ErrorBanner } from '../../components';
import { useCheckPurchaseMutation } from '../../services/Purchases/purchasesApi';

/** "I've paid": has the server query this payment ahead of others. An outcome replaces the step. */
export function PaidButton({ purchase }) {
  const { t } = useTranslation('purchases');
  const [checkPurchase, { isSuccess, error }] = useCheckPurchaseMutation();

  return (
    <>
      <ErrorBanner error={error} />
      {isSuccess && <Banner tone="neutral" title={t('check.title')} message={t('check.message')} />}
      <Button
        label={t('check.button')}
        variant="secondary"
        requiresConnection
        onPress={() => checkPurchase({ purchaseId: purchase.id })}
      />
    </>
  );
}
