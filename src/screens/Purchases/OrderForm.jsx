import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { toCents } from '../../utils/money';
import { RecipientSheet } from '../Fleets/RecipientSheet';
import { LegalLinks } from '../Profile/LegalLinks';
import { AmountCard } from './AmountCard';
import { GradePicker } from './GradePicker';
import { OrderChoices } from './OrderChoices';
import { BuyerNotices, LimitBanner, PaymentBanner } from './OrderNotices';
import { PriceHistoryCard } from './PriceHistoryCard';

// The header, the full price history, the legal links, the footer and the tab bar.
const SURROUNDING_HEIGHT = 460;

export function OrderForm({ order, prices, user, onChange, onChangeMethod, onAddCredit }) {
  const { height } = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  const [orderHeight, setOrderHeight] = useState(0);
  const [isChoosingRecipient, setIsChoosingRecipient] = useState(false);
  // Notices follow the order so that it stays in view. A short screen scrolls anyway.
  const notices = <BuyerNotices order={order} debts={user.debts} onChange={onChange} />;

  function chooseRecipient(recipient) {
    onChange({ recipientId: recipient?.id });
    setIsChoosingRecipient(false);
  }

  return (
    <>
      <View
        className="gap-2"
        onLayout={({ nativeEvent }) => setOrderHeight(nativeEvent.layout.height)}
      >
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
      <PriceHistoryCard
        grade={order.grade}
        isCompact={!isShortScreen && orderHeight + SURROUNDING_HEIGHT > height}
      />
      <View className="-my-3">
        <LegalLinks />
      </View>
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
