import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Banner,
  Button,
  EmptyState,
  ListCard,
  ListRow,
  OfflineBanner,
  QueryState,
  Screen,
  StaleDataBanner,
} from '../../components';
import { getSavedMethodName, isWallet } from '../../features/Purchases/paymentMethods';
import { useOpenTab } from '../../hooks/useOpenTab';
import {
  useGetBuyerDefaultsQuery,
  useGetOfferedMethodsQuery,
  useGetSavedMethodsQuery,
} from '../../services/Purchases/purchasesApi';
import { formatPhone } from '../../utils/phone';
import { AddWalletSheet } from './AddWalletSheet';
import { MethodMark } from './MethodMark';
import { SavedMethodSheet } from './SavedMethodSheet';

function SavedMethodList({ savedMethods }) {
  const { t } = useTranslation('purchases');
  const [selectedId, setSelectedId] = useState(null);
  const selectedMethod = savedMethods.find(({ id }) => id === selectedId);

  if (savedMethods.length === 0) {
    return (
      <EmptyState
        icon="card-outline"
        title={t('saved.empty.title')}
        message={t('saved.empty.message')}
      />
    );
  }
  return (
    <>
      <ListCard>
        {savedMethods.map((savedMethod) => (
          <ListRow
            key={savedMethod.id}
            leading={<MethodMark method={savedMethod.method} />}
            title={getSavedMethodName(savedMethod)}
            subtitle={savedMethod.walletPhone && formatPhone(savedMethod.walletPhone)}
            trailing={savedMethod.isDefault && <Badge label={t('saved.default')} />}
            control="chevron"
            onPress={() => setSelectedId(savedMethod.id)}
          />
        ))}
      </ListCard>
      {selectedMethod && (
        <SavedMethodSheet savedMethod={selectedMethod} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}

export function PaymentMethodsScreen() {
  const { t } = useTranslation('purchases');
  const openTab = useOpenTab();
  const navigation = useNavigation();
  const { data: defaults } = useGetBuyerDefaultsQuery();
  const query = useGetSavedMethodsQuery();
  const { data: offeredMethods = [], refetch: refetchOffers } = useGetOfferedMethodsQuery();
  const [isAdding, setIsAdding] = useState(false);
  const walletMethods = offeredMethods.map(({ method }) => method).filter(isWallet);
  const canSaveCard = offeredMethods.some((offer) => !isWallet(offer.method) && offer.canBeSaved);

  return (
    <Screen
      title={t('saved.title')}
      onRefresh={() => Promise.all([query.refetch(), refetchOffers()])}
      footer={
        walletMethods.length > 0 && (
          <Button
            label={t('saved.addWallet')}
            icon="add"
            requiresConnection
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      <QueryState query={query}>
        {(savedMethods) => (
          <>
            <OfflineBanner />
            <StaleDataBanner query={query} />
            <SavedMethodList savedMethods={savedMethods} />
            {defaults?.takesBankTransfers && (
              <ListCard>
                <ListRow
                  icon="business-outline"
                  title={t('deposit.link')}
                  subtitle={t('deposit.hint')}
                  control="chevron"
                  onPress={() => navigation.navigate('AddCredit')}
                />
              </ListCard>
            )}
            {canSaveCard && (
              <Banner
                tone="neutral"
                icon="card-outline"
                message={t('saved.cardHint')}
                actionLabel={t('saved.buy')}
                onAction={() => openTab('Buy', { method: 'card', saveMethod: true })}
              />
            )}
          </>
        )}
      </QueryState>
      {isAdding && <AddWalletSheet methods={walletMethods} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
