import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../../components';
import { describeFuel } from '../../features/Purchases/order';
import { getOutcome } from '../../features/Purchases/outcome';
import { selectTrackedPurchaseIds } from '../../features/Purchases/purchasesSlice';
import { usePurchase } from '../../features/Purchases/usePurchase';
import { useGetPendingPurchasesQuery } from '../../services/Purchases/purchasesApi';
import { preventLineBreaks } from '../../utils/text';

const POLLING_INTERVAL_MS = 5000;
const MAX_BANNER_COUNT = 3;

function PurchaseBanner({ purchaseId }) {
  const { t } = useTranslation('purchases');
  const navigation = useNavigation();
  const { data: purchase } = usePurchase(purchaseId, POLLING_INTERVAL_MS);

  if (!purchase) {
    return null;
  }
  const { name, icon, tone } = getOutcome(purchase);

  return (
    <Banner
      icon={icon}
      tone={tone}
      title={t(`banner.${name}`)}
      message={preventLineBreaks(describeFuel(purchase))}
      actionLabel={t('banner.view')}
      onAction={() => navigation.navigate('Payment', { purchaseId })}
    />
  );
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
