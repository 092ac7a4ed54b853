import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import {
  OfflineBanner,
  QueryState,
  Screen,
  SectionHeader,
  Skeleton,
  StaleDataBanner,
  UserActionBanners,
} from '../../components';
import { listOpenPasses } from '../../features/Passes/passStatus';
import { useServerTime } from '../../hooks/useServerTime';
import { api } from '../../services/api';
import { useGetMeQuery } from '../../services/Auth/authApi';
import { useGetCurrentPassesQuery } from '../../services/Passes/passesApi';
import { AttendantShortcut } from '../Attendant/AttendantShortcut';
import { FleetShortcut } from '../Fleets/FleetShortcut';
import { LockOffer } from '../Lock/LockOffer';
import { PurchaseBanners } from '../Purchases/PurchaseBanners';
import { TransferNotices } from '../Transfers/TransferNotices';
import { DebtNotice } from './DebtNotice';
import { NoPasses } from './NoPasses';
import { PASS_CARD_HEIGHT, PassList } from './PassList';
import { WalletActions } from './WalletActions';
import { WalletHeader } from './WalletHeader';

export function PassesScreen({ navigation }) {
  const { t } = useTranslation('passes');
  const dispatch = useDispatch();
  const now = useServerTime();
  const userQuery = useGetMeQuery();
  const passesQuery = useGetCurrentPassesQuery();
  const user = userQuery.data;
  const passes = passesQuery.data && listOpenPasses(passesQuery.data, now);
  const hasPasses = passes?.length > 0;

  function refreshWallet() {
    dispatch(api.util.invalidateTags(['Transfer']));
    return Promise.all([userQuery.refetch(), passesQuery.refetch()]);
  }

  return (
    <Screen isScrollable={false}>
      <PassList
        passes={passes}
        onRefresh={refreshWallet}
        ListHeaderComponent={
          <View className="gap-3">
            <WalletHeader user={user} passes={passes} />
            {passes && <OfflineBanner />}
            <StaleDataBanner query={passesQuery} />
            <UserActionBanners />
            <LockOffer />
            <AttendantShortcut />
            <PurchaseBanners />
            {user?.debts.length > 0 && <DebtNotice debts={user.debts} />}
            {hasPasses && <WalletActions passes={passes} />}
            <TransferNotices />
            <FleetShortcut />
            {hasPasses && (
              <SectionHeader
                title={t('home.yourPasses')}
                actionLabel={t('past.title')}
                onAction={() => navigation.navigate('PastPasses')}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <View className="grow gap-3">
            <QueryState
              query={passesQuery}
              skeleton={<Skeleton count={3} height={PASS_CARD_HEIGHT} />}
            >
              {() => <NoPasses />}
            </QueryState>
          </View>
        }
      />
    </Screen>
  );
}
