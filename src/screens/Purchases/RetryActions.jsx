import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, DetailRows, ErrorBanner } from '../../components';
import { toBuyParams } from '../../features/Purchases/order';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useRetryPurchaseMutation } from '../../services/Purchases/purchasesApi';
import { formatAmount, formatMoney, formatPrice, toCents } from '../../utils/money';
import { isUnconfirmedPayment, UnconfirmedPaymentDialog } from './UnconfirmedPaymentDialog';

const CHANGED_TOTAL_CODES = ['price_changed', 'credit_changed'];

function NewTotalDialog({ purchase, error, onConfirm, onCancel }) {
  const { t } = useTranslation('purchases');
  const { amount, creditAmount, pricePerLitre } = error.details;
  const chargeCents = toCents(amount) - toCents(creditAmount);

  return (
    <ConfirmDialog
      isVisible
      icon="pricetag-outline"
      tone="warning"
      title={t(`failure.newTotal.${error.code}`)}
      message={t('failure.newTotal.message', { amount: formatAmount(purchase.chargeAmount) })}
      confirmLabel={
        chargeCents > 0
          ? t('buy.payAmount', { amount: formatMoney(chargeCents) })
          : t('buy.payWithCredit')
      }
      requiresConnection
      onConfirm={() => onConfirm({ expectedAmount: amount, expectedCreditAmount: creditAmount })}
      onCancel={onCancel}
    >
      <DetailRows
        isOutlined
        rows={[
          {
            label: t('details.price'),
            value: t('perLitre', { price: formatPrice(pricePerLitre) }),
          },
          { label: t('details.total'), value: formatAmount(amount) },
          toCents(creditAmount) > 0 && {
            label: t('details.credit'),
            value: formatAmount(creditAmount),
          },
        ]}
      />
    </ConfirmDialog>
  );
}

export function RetryActions({ purchase }) {
  const { t } = useTranslation('purchases');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const [retryPurchase] = useRetryPurchaseMutation();
  // `confirmations` holds what the buyer has agreed to since pressing Retry.
  const [{ error, confirmations }, setRefusal] = useState({});
  const hasTotalChanged = CHANGED_TOTAL_CODES.includes(error?.code);

  async function submitRetry(body) {
    const result = await retryPurchase({ purchaseId: purchase.id, ...body });
    setRefusal({ error: result.error, confirmations: body });
    if (result.data) {
      navigation.setParams({ purchaseId: result.data.id });
    }
  }

  function startRetry() {
    setRefusal({});
    return submitRetry({ acceptUnconfirmed: false });
  }

  const confirmRetry = (changes) => submitRetry({ ...confirmations, ...changes });

  return (
    <>
      <ErrorBanner error={hasTotalChanged || isUnconfirmedPayment(error) ? null : error} />
      <Button label={t('actions.retry')} requiresConnection onPress={startRetry} />
      <Button
        label={t('failure.changeOrder')}
        variant="secondary"
        onPress={() => openTab('Buy', toBuyParams(purchase))}
      />
      {hasTotalChanged && (
        <NewTotalDialog
          purchase={purchase}
          error={error}
          onConfirm={confirmRetry}
          onCancel={() => setRefusal({})}
        />
      )}
      <UnconfirmedPaymentDialog
        error={error}
        onConfirm={() => confirmRetry({ acceptUnconfirmed: true })}
        onCancel={() => setRefusal({})}
      />
    </>
  );
}
