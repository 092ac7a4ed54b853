import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, TextLink } from '../../components';
import { describeFuel } from '../../features/Purchases/order';
import { formatWalletPhone } from '../../features/Purchases/paymentMethods';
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

function SelectedMethod({ order, onChange }) {
  const { t } = useTranslation('purchases');

  return (
    <View className="flex-row items-center justify-between gap-x-3 pt-0.5">
      <Text variant="secondaryBold" maxFontSizeMultiplier={MAX_FONT_SCALE} className="shrink">
        {order.option.name}
        {Boolean(order.walletPhone) && ` · ${formatWalletPhone(order)}`}
      </Text>
      <TextLink
        label={t('wallet.change')}
        aria-label={t('buy.changeMethod')}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="-mb-2.5 -mt-4 pt-1.5"
        onPress={onChange}
      />
    </View>
  );
}

export function OrderSummary({ order, onChangeMethod }) {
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
      {isMethodShown && <SelectedMethod order={order} onChange={onChangeMethod} />}
    </View>
  );
}
