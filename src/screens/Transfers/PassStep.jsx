import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  OfflineBanner,
  PASS_CARD_HEIGHT,
  PassCard,
  QueryState,
  Screen,
  ScreenList,
  SectionHeader,
  Skeleton,
  StaleDataBanner,
} from '../../components';
import { useOpenTab } from '../../hooks/useOpenTab';

export function PassStep({ query, onSelect }) {
  const { t } = useTranslation('transfers');
  const openTab = useOpenTab();

  return (
    <Screen title={t('send.title')} isScrollable={false}>
      <ScreenList
        data={query.data}
        keyExtractor={(pass) => pass.id}
        renderItem={({ item }) => <PassCard pass={item} onPress={onSelect} />}
        ListHeaderComponent={
          <View className="gap-3">
            {query.data && <OfflineBanner />}
            <StaleDataBanner query={query} />
            {query.data?.length > 0 && <SectionHeader title={t('send.choosePass')} />}
          </View>
        }
        ListEmptyComponent={
          <View className="grow gap-3">
            <QueryState query={query} skeleton={<Skeleton count={3} height={PASS_CARD_HEIGHT} />}>
              {() => (
                <EmptyState
                  icon="paper-plane-outline"
                  title={t('send.emptyTitle')}
                  message={t('send.emptyMessage')}
                >
                  <Button
                    label={t('passes:actions.buyFuel')}
                    requiresConnection
                    onPress={() => openTab('Buy')}
                  />
                </EmptyState>
              )}
            </QueryState>
          </View>
        }
      />
    </Screen>
  );
}
