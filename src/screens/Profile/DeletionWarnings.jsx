import { useTranslation } from 'react-i18next';

import { LinkRow, ListCard } from '../../components';
import { formatVolume } from '../../utils/litres';

/** What a deletion would lose without being blocked by it. */
export function DeletionWarnings({ check: { incomingTransfers, unsettledPurchases } }) {
  const { t } = useTranslation('profile');
  const getTexts = (type, { grade, litres }) => ({
    title: t(`deletion.warnings.${type}.title`, {
      litres: formatVolume(litres),
      grade: t(`grades.${grade}`),
    }),
    subtitle: t(`deletion.warnings.${type}.hint`),
  });
  const rows = [
    ...incomingTransfers.map((transfer) => (
      <LinkRow
        key={transfer.claimToken}
        route="Claim"
        params={{ token: transfer.claimToken }}
        icon="gift-outline"
        tone="warning"
        {...getTexts('transfer', transfer)}
      />
    )),
    ...unsettledPurchases.map((purchase) => (
      <LinkRow
        key={purchase.id}
        route="Payment"
        params={{ purchaseId: purchase.id }}
        icon="time-outline"
        tone="warning"
        {...getTexts('purchase', purchase)}
      />
    )),
  ];

  return rows.length > 0 && <ListCard>{rows}</ListCard>;
}
