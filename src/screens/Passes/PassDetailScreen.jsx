import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  OfflineBanner,
  QueryState,
  QuickAction,
  Screen,
  Skeleton,
  StaleDataBanner,
} from '../../components';
import { usePass } from '../../features/Passes/usePass';
import { useGetPassMovementsInfiniteQuery } from '../../services/Passes/passesApi';
import { TransferScreen } from '../Transfers/TransferScreen';
import { InactivePass } from './InactivePass';
import { PassMenu } from './PassMenu';
import { PassMovements } from './PassMovements';
import { PassTicket, TICKET_HEIGHT } from './PassTicket';

const MAX_QR_SIZE = 270;

function ActivePass({ pass }) {
  const { t } = useTranslation('passes');
  const navigation = useNavigation();
  const openRoute = (name) => navigation.navigate(name, { passId: pass.id });

  return (
    <>
      <PassTicket pass={pass} maxQrSize={MAX_QR_SIZE} />
      <View className="flex-row">
        <QuickAction
          icon="scan-outline"
          label={t('actions.redeem')}
          onPress={() => openRoute('PassCode')}
        />
        <QuickAction
          icon="paper-plane-outline"
          label={t('actions.send')}
          requiresConnection
          onPress={() => openRoute('Send')}
        />
        <QuickAction
          icon="git-branch-outline"
          label={t('actions.split')}
          requiresConnection
          onPress={() => openRoute('Split')}
        />
        <QuickAction
          icon="git-merge-outline"
          label={t('actions.merge')}
          requiresConnection
          onPress={() => openRoute('Merge')}
        />
      </View>
    </>
  );
}

export function PassDetailScreen({ route }) {
  const { passId } = route.params;
  const { t } = useTranslation('passes');
  const passQuery = usePass(passId);
  const movementsQuery = useGetPassMovementsInfiniteQuery(passId);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const pass = passQuery.data;
  const isActive = pass?.status === 'active';

  // A pass that someone claimed is no longer the user's, but its transfer still is.
  if (passQuery.error?.status === 404) {
    return <TransferScreen route={route} />;
  }
  return (
    <Screen
      overline={pass?.label}
      title={
        pass ? t('detail.title', { grade: t(`grades.${pass.grade}`) }) : t('detail.genericTitle')
      }
      action={
        isActive && {
          icon: 'ellipsis-horizontal',
          label: t('menu.title'),
          onPress: () => setIsMenuVisible(true),
        }
      }
      onRefresh={() => Promise.all([passQuery.refetch(), movementsQuery.refetch()])}
    >
      <QueryState query={passQuery} skeleton={<Skeleton height={TICKET_HEIGHT} />}>
        {() => (
          <>
            <StaleDataBanner query={passQuery} otherQueries={[movementsQuery]} />
            {isActive ? <ActivePass pass={pass} /> : <InactivePass pass={pass} />}
            <OfflineBanner message={isActive ? t('detail.offline') : undefined} />
            <PassMovements query={movementsQuery} />
          </>
        )}
      </QueryState>
      {isActive && (
        <PassMenu pass={pass} isVisible={isMenuVisible} onClose={() => setIsMenuVisible(false)} />
      )}
    </Screen>
  );
}
