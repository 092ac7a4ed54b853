import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import {
  Button,
  EmptyState,
  OfflineBanner,
  QueryState,
  Screen,
  Skeleton,
  StaleDataBanner,
} from '../../components';
import { createDraft, resolveOrder, toFixedDraft } from '../../features/Purchases/order';
import { buildPriceTrend } from '../../features/Purchases/priceTrend';
import { orderPlaced } from '../../features/Purchases/purchasesSlice';
import { useOrderData } from '../../features/Purchases/useOrderData';
import { useServerTime } from '../../hooks/useServerTime';
import { BuyFooter } from './BuyFooter';
import { OrderForm } from './OrderForm';
import { PaymentSheet } from './PaymentSheet';
import { PriceHistorySheet } from './PriceHistorySheet';
import { PurchaseBanners } from './PurchaseBanners';

const NO_RECIPIENT_DRAFT = { recipientId: undefined, grade: undefined, amount: undefined };

/** Returns `[draft, changeDraft]`. New `params` replace the draft. */
function useDraft(params) {
  const [state, setState] = useState({ params, draft: createDraft(params) });
  const getDraft = (current) =>
    params && params !== current.params ? createDraft(params) : current.draft;
  const changeDraft = (changes) =>
    setState((current) => ({ params, draft: { ...getDraft(current), ...changes } }));

  return [getDraft(state), changeDraft];
}

function BuySkeleton() {
  return (
    <>
      <Skeleton height={64} />
      <Skeleton height={160} />
      <Skeleton height={120} />
      <Skeleton height={92} />
    </>
  );
}

function SalesPaused({ onRefresh }) {
  const { t } = useTranslation('purchases');

  return (
    <>
      <OfflineBanner message={t('buy.offline')} />
      <PurchaseBanners />
      <EmptyState
        icon="pause-outline"
        tone="warning"
        title={t('buy.paused.title')}
        message={t('buy.paused.message')}
      >
        <Button
          label={t('buy.paused.refresh')}
          variant="secondary"
          requiresConnection
          onPress={onRefresh}
        />
      </EmptyState>
    </>
  );
}

export function BuyScreen({ navigation, route }) {
  const { t } = useTranslation('purchases');
  const dispatch = useDispatch();
  const query = useOrderData();
  const [draft, changeDraft] = useDraft(route.params);
  const [isChoosingMethod, setIsChoosingMethod] = useState(false);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const now = useServerTime();
  const { data } = query;
  const order = data?.prices.some(({ onSale }) => onSale) ? resolveOrder(draft, data) : null;
  const priceTrend = order && buildPriceTrend(data.priceHistory, order.grade, now);

  // After a change of tab, Buy starts again from the preferred method, which may have changed, and
  // an abandoned order for someone else must not become the next order that Pay repeats.
  useEffect(() =>
    navigation.addListener('blur', () => {
      const { index, routes } = navigation.getState();
      if (routes[index].key !== route.key) {
        changeDraft({ payment: undefined, ...(draft.recipientId && NO_RECIPIENT_DRAFT) });
      }
    }),
  );

  function openAddCredit() {
    setIsChoosingMethod(false);
    navigation.navigate('AddCredit');
  }

  function choosePayment(payment) {
    changeDraft({ payment });
    setIsChoosingMethod(false);
  }

  function finishOrder() {
    if (order.recipientId) {
      changeDraft(NO_RECIPIENT_DRAFT);
    } else {
      const { amount, litres, creditCents } = order;
      dispatch(orderPlaced({ amount, litres, useCredit: creditCents > 0 }));
    }
    // Saving was asked for this order only. Once it is paid, its method is the preferred one.
    changeDraft({ payment: order.saveMethod ? undefined : draft.payment });
  }

  const onAddCredit = data?.defaults?.takesBankTransfers ? openAddCredit : undefined;
  const onChangeMethod = () => setIsChoosingMethod(true);
  const onOpenHistory = () => setIsHistoryOpen(true);

  return (
    <Screen
      title={t('buy.title')}
      action={
        priceTrend && { icon: 'pricetag-outline', label: t('history.open'), onPress: onOpenHistory }
      }
      onRefresh={query.refetch}
      footer={
        order && (
          <BuyFooter
            order={order}
            onChangeMethod={onChangeMethod}
            onPay={() => changeDraft(toFixedDraft(order))}
            onPlaced={finishOrder}
          />
        )
      }
    >
      <StaleDataBanner query={query} />
      <QueryState query={query} skeleton={<BuySkeleton />}>
        {({ prices, user }) =>
          order ? (
            <OrderForm
              order={order}
              prices={prices}
              priceTrend={priceTrend}
              user={user}
              onChange={changeDraft}
              onChangeMethod={onChangeMethod}
              onAddCredit={onAddCredit}
              onOpenHistory={onOpenHistory}
            />
          ) : (
            <SalesPaused onRefresh={query.refetch} />
          )
        }
      </QueryState>
      {isHistoryOpen && priceTrend && (
        <PriceHistorySheet trend={priceTrend} onClose={() => setIsHistoryOpen(false)} />
      )}
      {isChoosingMethod && order?.option && (
        <PaymentSheet
          order={order}
          onSubmit={choosePayment}
          onAddCredit={onAddCredit}
          onClose={() => setIsChoosingMethod(false)}
        />
      )}
    </Screen>
  );
}
