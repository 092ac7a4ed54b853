import { useTranslation } from 'react-i18next';

import { Banner, LinkRow, ListCard, ListRow } from '../../components';
import { useOpenTab } from '../../hooks/useOpenTab';
import { formatVolume } from '../../utils/litres';
import { formatAmount } from '../../utils/money';

// A fleet can have hundreds of passes, which the server lists last.
const MAX_ROW_COUNT = 20;

/** The screen that resolves each type of blocker, except a debt, which a purchase repays. */
const BLOCKER_LINKS = {
  pass: (id) => ({ icon: 'wallet-outline', route: 'PassDetail', params: { passId: id } }),
  driver_pass: () => ({ icon: 'people-outline', route: 'Fleet' }),
  transfer: (id) => ({ icon: 'paper-plane-outline', route: 'Transfer', params: { passId: id } }),
  purchase: (id) => ({ icon: 'time-outline', route: 'Payment', params: { purchaseId: id } }),
  payout: () => ({ icon: 'cash-outline', route: 'Payout' }),
};

function BlockerRow({ blocker: { type, id, grade, litres, amount } }) {
  const { t } = useTranslation('profile');
  const openTab = useOpenTab();
  const values =
    type === 'payout'
      ? { amount: formatAmount(amount) }
      : { litres: formatVolume(litres), grade: t(`grades.${grade}`) };
  const rowProps = {
    tone: 'warning',
    title: t(`deletion.blockers.${type}.title`, values),
    subtitle: t(`deletion.blockers.${type}.hint`),
  };

  return type === 'debt' ? (
    <ListRow {...rowProps} icon="alert" control="chevron" onPress={() => openTab('Buy')} />
  ) : (
    <LinkRow {...rowProps} {...BLOCKER_LINKS[type](id)} />
  );
}

export function DeletionBlockers({ blockers, unsyncedCount }) {
  const { t } = useTranslation('profile');
  const hiddenCount = blockers.length - MAX_ROW_COUNT;

  return (
    <>
      <Banner title={t('deletion.blockedTitle')} message={t('deletion.blockedMessage')} />
      <ListCard>
        {unsyncedCount > 0 && (
          <LinkRow
            route="Attendant"
            icon="cloud-upload-outline"
            tone="warning"
            title={t('deletion.unsynced', { count: unsyncedCount })}
            subtitle={t('deletion.unsyncedHint')}
          />
        )}
        {blockers.slice(0, MAX_ROW_COUNT).map((blocker, index) => (
          <BlockerRow key={blocker.id ?? index} blocker={blocker} />
        ))}
        {hiddenCount > 0 && <ListRow title={t('deletion.moreBlockers', { number: hiddenCount })} />}
      </ListCard>
    </>
  );
}
