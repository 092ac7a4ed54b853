import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  EmptyState,
  NextPageState,
  OfflineBanner,
  PASS_CARD_HEIGHT,
  QueryState,
  Screen,
  Skeleton,
  StaleDataBanner,
} from '../../components';
import { applyExpiry } from '../../features/Passes/passStatus';
import { useServerTime } from '../../hooks/useServerTime';
import { flattenPages } from '../../services/pagination';
import { useGetPastPassesInfiniteQuery } from '../../services/Passes/passesApi';
import { PassList } from './PassList';

export function PastPassesScreen() {
  const { t } = useTranslation('passes');
  const query = useGetPastPassesInfiniteQuery();
  const now = useServerTime();

  return (
    <Screen title={t('past.title')} isScrollable={false}>
      <PassList
        passes={flattenPages(query.data).map((pass) => applyExpiry(pass, now))}
        onRefresh={query.refetch}
        onEndReached={() => query.hasNextPage && !query.isError && query.fetchNextPage()}
        ListHeaderComponent={
          <View className="gap-3">
            {query.data && <OfflineBanner />}
            <StaleDataBanner query={query} />
          </View>
        }
        ListFooterComponent={<NextPageState query={query} />}
        ListEmptyComponent={
          <View className="grow gap-3">
            <QueryState query={query} skeleton={<Skeleton count={4} height={PASS_CARD_HEIGHT} />}>
              {() => (
                <EmptyState
                  icon="archive-outline"
                  title={t('past.emptyTitle')}
                  message={t('past.emptyMessage')}
                />
              )}
            </QueryState>
          </View>
        }
      />
    </Screen>
  );
}
