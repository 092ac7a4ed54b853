import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Banner } from '../../components';
import { usePass } from '../../features/Passes/usePass';
import { describeFuel } from '../../features/Purchases/order';
import { getOutcome } from '../../features/Purchases/outcome';
import { outcomeSeen, selectTrackedPurchaseIds } from '../../features/Purchases/purchasesSlice';
import { usePurchase } from '../../features/Purchases/usePurchase';
import { useGetPendingPurchasesQuery } from '../../services/Purchases/purchasesApi';
import { preventLineBreaks } from '../../utils/text';

const POLLING_INTERVAL_MS = 5000;
const MAX_BANNER_COUNT = 3;

function OutcomeBanner({ purchase }) {
  const { t } = useTranslation('purchases');
  const navigation = useNavigation();
  const { name, icon, tone } = getOutcome(purchase);
  const { delivery } = purchase;

  return (
    <Banner
      icon={icon}
      tone={tone}
      title={t(`banner.${name}`, { name: delivery?.name, context: delivery?.status })}
      message={preventLineBreaks(describeFuel(purchase))}
      actionLabel={t('banner.view')}
      onAction={() => navigation.navigate('Payment', { purchaseId: purchase.id })}
    />
  );
}

/** "Ready" is shown only while the pass is: a refund, merge or send ends the banner. */
function ReadyBanner({ purchase }) {
  const dispatch = useDispatch();
  const { data: pass } = usePass(purchase.passId);
  const isOutdated = pass !== undefined && pass.status !== 'active';

  useEffect(() => {
    if (isOutdated) {
      dispatch(outcomeSeen(purchase.id));
    }
  }, [dispatch, isOutdated, purchase.id]);

  return pass && !isOutdated ? <OutcomeBanner purchase={purchase} /> : null;
}

function PurchaseBanner({ purchaseId }) {
  const { data: purchase } = usePurchase(purchaseId, POLLING_INTERVAL_MS);

  if (!purchase) {
    return null;
  }
  const isReady = getOutcome(purchase).name === 'paid';
  return isReady ? <ReadyBanner purchase={purchase} /> : <OutcomeBanner purchase={purchase} />;
}

/** A banner for each payment that is pending, or whose outcome the user has not seen. */
export function PurchaseBanners() {
  // This finds a payment that was started on another phone, or whose response was lost.
  useGetPendingPurchasesQuery();
  const purchaseIds = useSelector(selectTrackedPurchaseIds);

  return purchaseIds
    .slice(0, MAX_BANNER_COUNT)
    .map((purchaseId) => <PurchaseBanner key={purchaseId} purchaseId={purchaseId} />);
}
