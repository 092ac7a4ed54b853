import { useTranslation } from 'react-i18next';

import { DetailRows } from '../../components';
import { describeFuel } from '../../features/Purchases/order';
import { getMethodName } from '../../features/Purchases/paymentMethods';
import { formatAmount, formatPrice, toCents } from '../../utils/money';

/** With `hasPayment`, the planned split is left out: the payment that arrived can differ from it. */
export function PurchaseDetails({ purchase, hasPayment = false }) {
  const { t } = useTranslation('purchases');
  const showsSplit = !hasPayment && toCents(purchase.creditAmount) > 0;
  const price = t('perLitre', { price: formatPrice(purchase.pricePerLitre) });

  return (
    <DetailRows
      rows={[
        { label: t('details.fuel'), value: describeFuel(purchase) },
        purchase.delivery && { label: t('details.recipient'), value: purchase.delivery.name },
        { label: t('details.price'), value: price },
        { label: t('details.total'), value: formatAmount(purchase.amount) },
        showsSplit && { label: t('details.credit'), value: formatAmount(purchase.creditAmount) },
        showsSplit && {
          label: t('details.charge', { method: getMethodName(purchase.method) }),
          value: formatAmount(purchase.chargeAmount),
        },
        (purchase.status !== 'pending' || purchase.needsReview) && {
          label: t('details.reference'),
          value: purchase.reference,
        },
      ]}
    />
  );
}
