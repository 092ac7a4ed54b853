import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  PASS_CARD_HEIGHT,
  QueryState,
  Screen,
  Skeleton,
} from '../../components';
import { usePass } from '../../features/Passes/usePass';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useServerTime } from '../../hooks/useServerTime';
import { useGetMeQuery } from '../../services/Auth/authApi';
import { formatDate, formatZonedTime } from '../../utils/dates';
import { DebtState } from '../Passes/DebtState';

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

function BlockedState({ pass: { status, expiresAt, reservation }, debt }) {
  const { t } = useTranslation('transfers');

  if (debt) {
    return <DebtState debt={debt} />;
  }
  if (status === 'active') {
    return (
      <UnavailableState
        icon="time-outline"
        title={t('unavailable.inUseTitle', { stationName: reservation.stationName })}
        message={t('unavailable.inUseMessage', { time: formatZonedTime(reservation.expiresAt) })}
      />
    );
  }
  return (
    <UnavailableState
      icon="wallet-outline"
      title={t('unavailable.title')}
      message={t(`passes:inactive.${status}`, { date: formatDate(expiresAt) })}
    />
  );
}

/**
 * Renders `children(pass)`, a whole screen, while the pass can be moved; otherwise the reason.
 * `submittedPass` keeps that screen while an action awaits its answer, which a refetch can precede.
 */
export function ActivePassGuard({ title, passId, submittedPass, children }) {
  const query = usePass(passId);
  const now = useServerTime();
  const { data: user } = useGetMeQuery();
  const debt = user?.debts[0];
  const isInUse = Date.parse(query.data?.reservation?.expiresAt) > now;

  if (submittedPass) {
    return children(submittedPass);
  }
  if (query.data?.status === 'active' && !debt && !isInUse) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryState query={query} skeleton={<Skeleton count={2} height={PASS_CARD_HEIGHT} />}>
        {(pass) => <BlockedState pass={pass} debt={debt} />}
      </QueryState>
    </Screen>
  );
}
