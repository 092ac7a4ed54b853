import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ConfirmDialog, ErrorBanner, Text, TextLink } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { describeFuel, findOrderBlocker, toPurchaseRequest } from '../../features/Purchases/order';
import { formatWalletPhone } from '../../features/Purchases/paymentMethods';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import {
  useCreateBulkOrderMutation,
  useCreatePurchaseMutation,
} from '../../services/Purchases/purchasesApi';
import { formatMoney } from '../../utils/money';
import { isUnconfirmedPayment, UnconfirmedPaymentDialog } from './UnconfirmedPaymentDialog';

// A taller footer would leave too little of the form in view.
const MAX_FONT_SCALE = 1.4;

function getPayLabel(order, t) {
  if (!order.litres) {
    return t('buy.pay');
  }
  return order.isCoveredByCredit || order.isBulk
    ? t('buy.payWithCredit')
    : t('buy.payAmount', { amount: formatMoney(order.chargeCents) });
}

/** On a short screen, the order's choices can be scrolled out of view. */
function SelectedMethod({ order, onChange }) {
  const { t } = useTranslation('purchases');

  return (
    <View className="flex-row items-center justify-between gap-x-3">
      <Text variant="secondaryBold" maxFontSizeMultiplier={MAX_FONT_SCALE} className="shrink">
        {order.recipient && `${t('delivery.forName', { name: order.recipient.name })} · `}
        {order.option.name}
        {Boolean(order.walletPhone) && ` · ${formatWalletPhone(order)}`}
      </Text>
      <TextLink
        label={t('buy.change')}
        aria-label={t('buy.showMethods')}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="-my-3"
        onPress={onChange}
      />
    </View>
  );
}

export function BuyFooter({ order, onChangeMethod, onPay, onPlaced }) {
  const { t } = useTranslation('purchases');
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const isShortScreen = useIsShortScreen();
  const [createPurchase] = useCreatePurchaseMutation();
  const [createBulkOrder] = useCreateBulkOrderMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  // The order as it was when Pay was pressed. The server refuses it if its amounts have changed.
  const [shownOrder, setShownOrder] = useState(order);
  const [refusal, setRefusal] = useState(null);
  const blocker = findOrderBlocker(order);
  const orderKey = JSON.stringify([
    order.grade,
    order.amount,
    order.option?.key,
    order.recipientId,
  ]);
  const error = refusal?.orderKey === orderKey ? refusal.error : null;
  const isMethodUsed = order.option && !order.isCoveredByCredit && !order.isBulk;
  // A provider asks for its own approval, but credit is spent at once.
  const needsConfirmation = order.isCoveredByCredit && !order.repeatsCreditPurchase;

  // The blocker explains the refusal, which is no longer true once the blocker ends.
  if (blocker && refusal) {
    setRefusal(null);
  }

  async function submitOrder(submittedOrder, options) {
    const createOrder = submittedOrder.isBulk ? createBulkOrder : createPurchase;
    const result = await createOrder({ ...toPurchaseRequest(submittedOrder), ...options });
    setIsConfirming(false);
    setRefusal(result.error && { error: result.error, orderKey });
    if (result.error) {
      haptics.notifyError();
      return;
    }
    onPlaced();
    if (submittedOrder.isBulk) {
      navigation.navigate('BulkOrder', { purchases: result.data.purchases });
    } else {
      navigation.navigate('Payment', { purchaseId: result.data.id, isNewOrder: true });
    }
  }

  function startOrder() {
    onPay();
    setRefusal(null);
    setShownOrder(order);
    return needsConfirmation ? setIsConfirming(true) : submitOrder(order);
  }

  return (
    <>
      <ErrorBanner error={isUnconfirmedPayment(error) ? null : error} />
      {isShortScreen && isMethodUsed && <SelectedMethod order={order} onChange={onChangeMethod} />}
      <Button
        label={getPayLabel(order, t)}
        requiresConnection
        disabledReason={blocker && t(`buy.blockers.${blocker}`)}
        onPress={startOrder}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="wallet-outline"
        title={t('buy.confirmCredit.title', { fuel: describeFuel(shownOrder) })}
        message={t(shownOrder.recipient ? 'delivery.confirmCredit' : 'buy.confirmCredit.message', {
          amount: formatMoney(shownOrder.totalCents),
          name: shownOrder.recipient?.name,
        })}
        confirmLabel={t('buy.confirmCredit.confirm')}
        requiresConnection
        onConfirm={() => submitOrder(shownOrder)}
        onCancel={() => setIsConfirming(false)}
      />
      <UnconfirmedPaymentDialog
        error={error}
        onConfirm={() => submitOrder(shownOrder, { acceptUnconfirmed: true })}
        onCancel={() => setRefusal(null)}
      />
    </>
  );
}
