import { useTranslation } from 'react-i18next';

import { Button, ListCard, ListRow, Screen, SuccessHeader } from '../../components';
import { describeFuel } from '../../features/Purchases/order';
import { useOpenTab } from '../../hooks/useOpenTab';
import { formatAmount, formatMoney, toCents } from '../../utils/money';
import { RepaymentBanner } from './RepaymentBanner';

/** The result of an order that became several purchases. Each row opens its receipt. */
export function BulkOrderScreen({ navigation, route }) {
  const { purchases } = route.params;
  const { t } = useTranslation('purchases');
  const openTab = useOpenTab();
  const litres = purchases.reduce((total, purchase) => total + purchase.litres, 0);
  const cents = purchases.reduce((total, { amount }) => total + toCents(amount), 0);

  return (
    <Screen footer={<Button label={t('actions.done')} onPress={() => openTab('Passes')} />}>
      <SuccessHeader
        title={t('bulk.title', { fuel: describeFuel({ grade: purchases[0].grade, litres }) })}
        message={t('success.paid.credit', { amount: formatMoney(cents) })}
      >
        <ListCard>
          {purchases.map((purchase) => (
            <ListRow
              key={purchase.id}
              title={describeFuel(purchase)}
              subtitle={formatAmount(purchase.amount)}
              icon="water-outline"
              control="chevron"
              onPress={() =>
                navigation.navigate('Receipt', { refId: purchase.id, type: 'purchase' })
              }
            />
          ))}
        </ListCard>
      </SuccessHeader>
      <RepaymentBanner purchases={purchases} />
    </Screen>
  );
}
