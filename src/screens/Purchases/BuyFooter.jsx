import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Banner, Button, ConfirmDialog, ErrorBanner, Text } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { describeFuel, findOrderBlocker } from '../../features/Purchases/order';
import { formatWalletPhone } from '../../features/Purchases/paymentMethods';
import { placeOrder } from '../../features/Purchases/placeOrder';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { formatLitres } from '../../utils/litres';
import { formatMoney, formatPrice } from '../../utils/money';

// A taller footer would leave too little of the form in view.
const MAX_FONT_SCALE = 1.4;

function SummaryRow({ label, value, variant }) {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
      <Text variant={variant} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {value}
      </Text>
    </View>
  );
}

function OrderSummary({ order }) {
  const { t } = useTranslation('purchases');
  // On a short screen the selected method can be scrolled out of view.
  const isMethodShown = useIsShortScreen() && order.option && !order.isCoveredByCredit;

  return (
    <View>
      <SummaryRow
        label={t('buy.summary', {
          fuel: describeFuel(order),
          price: formatPrice(order.pricePerLitre),
        })}
        value={t('buy.total', { amount: formatMoney(order.totalCents) })}
        variant="section"
      />
      {order.creditCents > 0 && !order.isCoveredByCredit && (
        <SummaryRow
          label={t('details.credit')}
          value={`−${formatMoney(order.creditCents)}`}
          variant="secondaryBold"
        />
      )}
      {order.repaidDecilitres > 0 && (
        <SummaryRow
          label={t('buy.repays')}
          value={formatLitres(order.repaidDecilitres)}
          variant="secondaryBold"
        />
      )}
      {isMethodShown && (
        <SummaryRow
          label={t('buy.payingWith', { method: order.option.name })}
          value={order.walletPhone && formatWalletPhone(order)}
          variant="secondaryBold"
        />
      )}
    </View>
  );
}

function getPayLabel(order, t) {
  if (!order.litres) {
    return t('buy.pay');
  }
  return order.isCoveredByCredit
    ? t('buy.payWithCredit')
    : t('buy.payAmount', { amount: formatMoney(order.chargeCents) });
}

/** `isOutcomeUnknown` is true while Pay would repeat an order whose response was lost. */
export function BuyFooter({ order, isOutcomeUnknown, onSubmit, onFailure }) {
  const { t } = useTranslation('purchases');
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [refusal, setRefusal] = useState(null);
  const blockerKey = findOrderBlocker(order);
  const fuel = order.litres && describeFuel(order);

  async function submitOrder() {
    onSubmit();
    setRefusal(null);
    const { data: purchase, error } = await dispatch(placeOrder(order));
    setIsConfirming(false);
    if (error) {
      haptics.notifyError();
      setRefusal({ error, fuel });
      onFailure(error);
      return;
    }
    navigation.navigate('Payment', { purchaseId: purchase.id });
  }

  return (
    <>
      {isOutcomeUnknown ? (
        <Banner message={t('buy.outcomeUnknown')} />
      ) : (
        <ErrorBanner error={refusal && refusal.fuel === fuel ? refusal.error : null} />
      )}
      {order.litres && <OrderSummary order={order} />}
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
