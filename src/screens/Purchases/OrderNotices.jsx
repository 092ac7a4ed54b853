import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, OfflineBanner } from '../../components';
import { describeFuel, toDebtDraft } from '../../features/Purchases/order';
import { MAX_PURCHASE_LITRES, MIN_LITRES } from '../../features/Purchases/orderAmount';
import { getMethodName, mayMissPrompt } from '../../features/Purchases/paymentMethods';
import { formatLitres } from '../../utils/litres';
import { formatMoney } from '../../utils/money';
import { PurchaseBanners } from './PurchaseBanners';

function DebtBanner({ debt, order, onChange }) {
  const { t } = useTranslation('purchases');
  const debtDraft = toDebtDraft(debt);
  const isRepaid =
    !order.recipientId && order.grade === debt.grade && order.litres >= Number(debt.litres);

  return (
    <Banner
      title={t('debt.title', { fuel: describeFuel({ ...debt, litres: Number(debt.litres) }) })}
      message={t(isRepaid ? 'debt.repaid' : 'debt.message')}
      actionLabel={isRepaid ? undefined : t('debt.pay')}
      onAction={() => onChange(debtDraft)}
    />
  );
}

/** The litres that can still be bought, once they are fewer than one purchase can hold. */
export function LimitBanner({ order: { grade, litres, availableLitres } }) {
  const { t } = useTranslation('purchases');
  const navigation = useNavigation();
  const isExceeded = litres > availableLitres;

  if (!isExceeded && availableLitres >= MAX_PURCHASE_LITRES) {
    return null;
  }
  return (
    <Banner
      tone={isExceeded ? 'warning' : 'neutral'}
      message={t(availableLitres < MIN_LITRES ? 'limit.reached' : 'limit.available', {
        litres: formatLitres(availableLitres * 10),
        grade: t(`grades.${grade}`),
      })}
      actionLabel={t('limit.askForMore')}
      onAction={() => navigation.navigate('Help')}
    />
  );
}

/** What stands in the way of paying the part of `order` that credit does not cover. */
export function PaymentBanner({ order, onAddCredit }) {
  const { t } = useTranslation('purchases');
  const { option } = order;

  if (order.isCoveredByCredit) {
    return null;
  }
  if (order.isBulk) {
    return (
      <Banner
        message={t('bulk.needsCredit', {
          max: formatLitres(MAX_PURCHASE_LITRES * 10),
          amount: formatMoney(order.chargeCents),
        })}
        actionLabel={onAddCredit && t('deposit.title')}
        onAction={onAddCredit}
      />
    );
  }
  if (!option) {
    return <Banner message={t('buy.noMethods')} />;
  }
  if (option.isFailing) {
    return <Banner message={t('buy.methodFailing', { method: getMethodName(option.method) })} />;
  }
  return (
    mayMissPrompt(option.method, order.walletPhone) && <Banner message={t('wallet.notEconet')} />
  );
}

/** The notices that do not come and go as `order` is edited. */
export function BuyerNotices({ order, debts, onChange }) {
  const { t } = useTranslation('purchases');

  return (
    <>
      {debts.map((debt) => (
        <DebtBanner key={debt.grade} debt={debt} order={order} onChange={onChange} />
      ))}
      <PurchaseBanners />
      <OfflineBanner message={t('buy.offline')} />
    </>
  );
}
