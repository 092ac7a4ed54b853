import { useTranslation } from 'react-i18next';

import {
  LinkRow,
  ListCard,
  OfflineBanner,
  QueryState,
  Screen,
  Skeleton,
  StaleDataBanner,
} from '../../components';
import { useGetMeQuery } from '../../services/Auth/authApi';
import { AccountCard } from './AccountCard';
import { PreferenceSettings } from './PreferenceSettings';
import { SecuritySettings } from './SecuritySettings';
import { SignOutRow } from './SignOutRow';

export function ProfileScreen() {
  const { t } = useTranslation('profile');
  const userQuery = useGetMeQuery();
  const user = userQuery.data;

  return (
    <Screen title={t('tabs.Profile')} onRefresh={userQuery.refetch}>
      {user && <OfflineBanner message={t('home.offline')} />}
      <StaleDataBanner query={userQuery} />
      <QueryState query={userQuery} skeleton={<Skeleton height={96} />}>
        {() => <AccountCard user={user} />}
      </QueryState>
      <ListCard>
        <LinkRow route="PaymentMethods" icon="card-outline" title={t('home.paymentMethods')} />
        <LinkRow route="Payout" icon="cash-outline" title={t('support:payout.title')} />
        <LinkRow
          route="Fleet"
          icon="people-outline"
          title={t('home.fleet')}
          subtitle={t('home.fleetHint')}
        />
        <LinkRow
          route="Attendant"
          icon="scan-outline"
          title={t('home.attendant')}
          subtitle={user?.stationName ?? t('home.attendantHint')}
        />
      </ListCard>
      <SecuritySettings user={user} />
      <PreferenceSettings user={user} />
      <ListCard>
        <LinkRow route="Help" icon="help" title={t('help.title')} />
        <LinkRow route="Cases" icon="flag-outline" title={t('support:cases.title')} />
        <SignOutRow />
        <LinkRow
          route="DeleteAccount"
          icon="trash-outline"
          tone="danger"
          title={t('deletion.title')}
        />
      </ListCard>
    </Screen>
  );
}
