import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, ErrorBanner } from '../../components';
import { toBuyParams } from '../../features/Purchases/order';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useRetryPurchaseMutation } from '../../services/Purchases/purchasesApi';

export function RetryActions({ purchase }) {
  const { t } = useTranslation('purchases');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const [retryPurchase] = useRetryPurchaseMutation();
  const [error, setError] = useState(null);
  const isUnconfirmed = error?.code === 'earlier_payment_unconfirmed';
  const hasOrderChanged = ['price_changed', 'credit_changed'].includes(error?.code);

  async function submitRetry(acceptUnconfirmed) {
    const result = await retryPurchase({ purchaseId: purchase.id, acceptUnconfirmed });
    setError(result.error);
    if (result.data) {
      navigation.setParams({ purchaseId: result.data.id });
    }
  }

  return (
    <>
      <ErrorBanner error={isUnconfirmed ? null : error} />
      <Button label={t('actions.retry')} requiresConnection onPress={() => submitRetry(false)} />
      <Button
        label={t(hasOrderChanged ? 'failure.reviewOrder' : 'failure.changeOrder')}
        variant="secondary"
        onPress={() => openTab('Buy', toBuyParams(purchase))}
      />
      <ConfirmDialog
        isVisible={isUnconfirmed}
        title={t('failure.unconfirmed.title')}
        message={t('failure.unconfirmed.message')}
        confirmLabel={t('failure.unconfirmed.confirm')}
        cancelLabel={t('failure.unconfirmed.wait')}
        requiresConnection
        onConfirm={() => submitRetry(true)}
        onCancel={() => setError(null)}
      />
    </>
  );
}
