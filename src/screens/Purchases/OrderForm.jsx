import { useState } from 'react';
import { View } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { toCents } from '../../utils/money';
import { RecipientSheet } from '../Fleets/RecipientSheet';
import { LegalLinks } from '../Profile/LegalLinks';
import { AmountCard } from './AmountCard';
import { GradePicker } from './GradePicker';
import { OrderChoices } from './OrderChoices';
import { BuyerNotices, LimitBanner, PaymentBanner } from './OrderNotices';
import { FittedPriceHistoryCard, PriceHistoryCard } from './PriceHistoryCard';

export function OrderForm({
  order,
  prices,
  priceTrend,
  user,
  onChange,
  onChangeMethod,
  onAddCredit,
  onOpenHistory,
}) {
  const isShortScreen = useIsShortScreen();
  const [isChoosingRecipient, setIsChoosingRecipient] = useState(false);
  // Notices follow the order so that it stays in view. A short screen scrolls anyway.
  const notices = <BuyerNotices order={order} debts={user.debts} onChange={onChange} />;
  const HistoryCard = isShortScreen ? PriceHistoryCard : FittedPriceHistoryCard;

  function chooseRecipient(recipient) {
    onChange({ recipientId: recipient?.id });
    setIsChoosingRecipient(false);
  }

  return (
    <>
      <View className="gap-2">
        {isShortScreen && notices}
        <GradePicker
          prices={prices}
          selectedGrade={order.grade}
          onSelect={(grade) => onChange({ grade })}
        />
        <AmountCard order={order} onChange={(amount) => onChange({ amount })} />
        <OrderChoices
          order={order}
          balanceCents={toCents(user.creditBalance)}
          onChange={onChange}
          onChangeRecipient={() => setIsChoosingRecipient(true)}
          onChangeMethod={onChangeMethod}
        />
        <LimitBanner order={order} />
        <PaymentBanner order={order} onAddCredit={onAddCredit} />
        {!isShortScreen && notices}
      </View>
      {priceTrend && <HistoryCard trend={priceTrend} onPress={onOpenHistory} />}
      <LegalLinks className="-mb-5 -mt-3" />
      {isChoosingRecipient && (
        <RecipientSheet
          selectedId={order.recipientId}
          onSelect={chooseRecipient}
          onClose={() => setIsChoosingRecipient(false)}
        />
      )}
    </>
  );
}
