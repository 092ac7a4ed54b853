import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, ErrorBanner } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { describeFuel, findOrderBlocker, toPurchaseRequest } from '../../features/Purchases/order';
import { useCreatePurchaseMutation } from '../../services/Purchases/purchasesApi';
import { formatMoney } from '../../utils/money';
import { OrderSummary } from './OrderSummary';

function getPayLabel(order, t) {
  if (!order.litres) {
    return t('buy.pay');
  }
  return order.isCoveredByCredit
    ? t('buy.payWithCredit')
    : t('buy.payAmount', { amount: formatMoney(order.chargeCents) });
}

export function BuyFooter({ order, onChangeMethod, onSubmit }) {
  const { t } = useTranslation('purchases');
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const [createPurchase] = useCreatePurchaseMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [refusal, setRefusal] = useState(null);
  const blockerKey = findOrderBlocker(order);
  const fuel = order.litres && describeFuel(order);

  async function submitOrder() {
    onSubmit();
    setRefusal(null);
    const { data: purchase, error } = await createPurchase(toPurchaseRequest(order));
    setIsConfirming(false);
    if (error) {
      haptics.notifyError();
      setRefusal({ error, fuel });
      return;
    }
    navigation.navigate('Payment', { purchaseId: purchase.id });
  }

  return (
    <>
      <ErrorBanner error={refusal && refusal.fuel === fuel ? refusal.error : null} />
      {order.litres && <OrderSummary order={order} onChangeMethod={onChangeMethod} />}
      <Button
        label={getPayLabel(order, t)}
        requiresConnection
        disabledReason={blockerKey && t(blockerKey)}
        // A provider asks for its own approval, but credit is spent at once.
        onPress={order.isCoveredByCredit ? () => setIsConfirming(true) : submitOrder}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="wallet-outline"
        title={t('buy.confirmCredit.title', { fuel })}
        message={t('buy.confirmCredit.message', { amount: formatMoney(order.totalCents) })}
        confirmLabel={t('buy.confirmCredit.confirm')}
        requiresConnection
        onConfirm={submitOrder}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
