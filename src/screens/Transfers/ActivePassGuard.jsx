import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryState, Screen, Skeleton } from '../../components';
import { usePass } from '../../features/Passes/usePass';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useGetMeQuery } from '../../services/Auth/authApi';
import { formatDate } from '../../utils/dates';
import { DebtState } from '../Passes/DebtState';
import { PASS_CARD_HEIGHT } from '../Passes/PassList';

/** Says why an action is not possible, and leads back to Passes. */
export function UnavailableState(props) {
  const { t } = useTranslation('passes');
  const openTab = useOpenTab();

  return (
    <EmptyState tone="neutral" {...props}>
      <Button
        label={t('actions.viewPasses')}
        variant="secondary"
        onPress={() => openTab('Passes')}
      />
    </EmptyState>
  );
}

/** Renders `children(pass)`, a whole screen, while the pass is active; otherwise the reason. */
export function ActivePassGuard({ title, passId, isBlockedByDebt = false, children }) {
  const { t } = useTranslation('transfers');
  const query = usePass(passId);
  const { data: user } = useGetMeQuery();
  const hasBlockingDebt = isBlockedByDebt && user?.debts.length > 0;

  if (query.data?.status === 'active' && !hasBlockingDebt) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryState query={query} skeleton={<Skeleton count={2} height={PASS_CARD_HEIGHT} />}>
        {({ status, expiresAt }) =>
          hasBlockingDebt ? (
            <DebtState debt={user.debts[0]} />
          ) : (
            <UnavailableState
              icon="wallet-outline"
              title={t('unavailable.title')}
              message={t(`passes:inactive.${status}`, { date: formatDate(expiresAt) })}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
