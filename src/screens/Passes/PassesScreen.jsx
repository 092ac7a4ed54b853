import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import {
  Card,
  OfflineBanner,
  PASS_CARD_HEIGHT,
  QueryState,
  Screen,
  SectionHeader,
  Skeleton,
  StaleDataBanner,
  Text,
  UserActionBanners,
} from '../../components';
import { listHeldGrades } from '../../features/Passes/gradeBalances';
import { isPassUsable, listOpenPasses } from '../../features/Passes/passStatus';
import { usePrices } from '../../features/Stations/usePrices';
import { useServerTime } from '../../hooks/useServerTime';
import { api } from '../../services/api';
import { useGetMeQuery } from '../../services/Auth/authApi';
import { useGetFleetQuery } from '../../services/Fleets/fleetsApi';
import { useGetCurrentPassesQuery } from '../../services/Passes/passesApi';
import { AttendantShortcut } from '../Attendant/AttendantShortcut';
import { FleetShortcut } from '../Fleets/FleetShortcut';
import { AccountNotices } from '../Profile/AccountNotices';
import { ManagerShortcut } from '../Manager/ManagerShortcut';
import { PurchaseBanners } from '../Purchases/PurchaseBanners';
import { TransferNotices } from '../Transfers/TransferNotices';
import { DebtNotice } from './DebtNotice';
import { FuelCard } from './FuelCard';
import { GradePrices } from './GradeBalances';
import { NoPasses } from './NoPasses';
import { PassList } from './PassList';
import { SavingsShortcut } from './SavingsShortcut';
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
  const { prices, isStale: isPriceStale } = usePrices();
  const fleetQuery = useGetFleetQuery();
  const usablePasses = passes?.filter((pass) => isPassUsable(pass, now)) ?? [];
  const balances = passes ? listHeldGrades(usablePasses, fleetQuery.data?.balances) : [];
  const hasPasses = passes?.length > 0;

  function renderHeaderCard() {
    if (balances.length > 0) {
      return (
        <FuelCard
          balances={balances}
          prices={prices}
          isPriceStale={isPriceStale}
          passes={usablePasses}
        />
      );
    }
    return (
      prices?.length > 0 && (
        <Card>
          <GradePrices prices={prices} isStale={isPriceStale} />
        </Card>
      )
    );
  }

  function refreshWallet() {
    dispatch(api.util.invalidateTags(['Price', 'Transfer']));
    return Promise.all([userQuery.refetch(), passesQuery.refetch()]);
  }

  return (
    <Screen isScrollable={false}>
      <PassList
        passes={passes}
        onRefresh={refreshWallet}
        ListHeaderComponent={
          <View className="gap-3">
            <WalletHeader user={user}>{renderHeaderCard()}</WalletHeader>
            {hasPasses && <WalletActions />}
            {passes && <OfflineBanner hasUpdateTime />}
            <StaleDataBanner query={passesQuery} otherQueries={[userQuery, fleetQuery]} />
            <UserActionBanners />
            <AccountNotices />
            <AttendantShortcut />
            <ManagerShortcut />
            <PurchaseBanners />
            {user?.debts.length > 0 && <DebtNotice debts={user.debts} />}
            <TransferNotices />
            <SavingsShortcut savings={user?.savings} />
            <FleetShortcut />
            {(hasPasses || balances.length > 0) && (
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
              {() =>
                balances.length > 0 ? (
                  <Text color="textSecondary">{t('home.allShared')}</Text>
                ) : (
                  <NoPasses isNewWallet={passesQuery.isNewWallet} />
                )
              }
            </QueryState>
          </View>
        }
      />
    </Screen>
  );
}
