import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, OfflineBanner, QueryState, Screen, Skeleton } from '../../components';
import { createDraft, resolveOrder } from '../../features/Purchases/order';
import { useOrderData } from '../../features/Purchases/useOrderData';
import { BuyFooter } from './BuyFooter';
import { GradePicker } from './GradePicker';
import { LitresPicker } from './LitresPicker';
import { PaymentOptions } from './PaymentOptions';
import { PurchaseBanners } from './PurchaseBanners';

/** Returns `[draft, changeDraft]`. New `params` replace the draft. */
function useDraft(params) {
  const [state, setState] = useState({ params, draft: createDraft(params) });
  const draft = params && params !== state.params ? createDraft(params) : state.draft;
  return [draft, (changes) => setState({ params, draft: { ...draft, ...changes } })];
}

function BuySkeleton() {
  return (
    <>
      <Skeleton height={64} />
      <Skeleton height={136} />
      <Skeleton height={224} />
    </>
  );
}

export function BuyScreen({ route }) {
  const { t } = useTranslation('purchases');
  const query = useOrderData();
  const [draft, changeDraft] = useDraft(route.params);
  const { data } = query;
  const isOnSale = data?.prices.some(({ onSale }) => onSale);
  const order = isOnSale ? resolveOrder(draft, data) : null;
  const scrollRef = useRef(null);
  const paymentOptionsTopRef = useRef(0);

  // Once an order is sent, a refetch after its refusal must not select another grade.
  const keepGrade = () => changeDraft({ grade: order.grade });

  return (
    <Screen
      title={t('buy.title')}
      scrollRef={scrollRef}
      onRefresh={query.refetch}
      footer={
        order && (
          <BuyFooter
            order={order}
            onChangeMethod={() => scrollRef.current.scrollTo({ y: paymentOptionsTopRef.current })}
            onSubmit={keepGrade}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<BuySkeleton />}>
        {({ prices, user }) => (
          <>
            <OfflineBanner message={t('buy.offline')} />
            <PurchaseBanners />
            {order ? (
              <>
                <GradePicker
                  prices={prices}
                  selectedGrade={order.grade}
                  onSelect={(grade) => changeDraft({ grade })}
                />
                <LitresPicker
                  text={draft.litresText}
                  errorKey={order.litresErrorKey}
                  onChange={(litresText) => changeDraft({ litresText })}
                />
                <View
                  className="gap-3"
                  onLayout={({ nativeEvent }) =>
                    (paymentOptionsTopRef.current = nativeEvent.layout.y)
                  }
                >
                  <PaymentOptions
                    order={order}
                    draft={draft}
                    creditBalance={user.creditBalance}
                    onChange={changeDraft}
                  />
                </View>
              </>
            ) : (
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
                  onPress={query.refetch}
                />
              </EmptyState>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
