import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  ListCard,
  ListRow,
  NextPageState,
  OfflineBanner,
  QueryState,
  Screen,
  ScreenList,
  StaleDataBanner,
} from '../../components';
import { CASE_APPEARANCES } from '../../features/Support/cases';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenTab } from '../../hooks/useOpenTab';
import { flattenPages } from '../../services/pagination';
import { useGetCasesInfiniteQuery } from '../../services/Support/supportApi';
import { formatDate } from '../../utils/dates';
import { preventLineBreaks } from '../../utils/text';

function NoCases() {
  const { t } = useTranslation('support');
  const openTab = useOpenTab();

  return (
    <EmptyState icon="flag-outline" title={t('cases.emptyTitle')} message={t('cases.emptyMessage')}>
      <Button label={t('cases.openActivity')} onPress={() => openTab('Activity')} />
    </EmptyState>
  );
}

export function CasesScreen({ navigation }) {
  const { t } = useTranslation('support');
  const query = useGetCasesInfiniteQuery();
  const isOnline = useIsOnline();

  function renderBanner() {
    if (query.data && !isOnline) {
      return <OfflineBanner />;
    }
    return query.isError ? <StaleDataBanner query={query} /> : null;
  }

  const renderCase = ({ item: { id, status, topic, createdAt } }) => (
    <ListCard>
      <ListRow
        {...CASE_APPEARANCES[status]}
        title={t(`topics.${topic}`)}
        subtitle={`${t(`case.statuses.${status}`)} · ${preventLineBreaks(formatDate(createdAt))}`}
        control="chevron"
        onPress={() => navigation.navigate('Case', { caseId: id })}
      />
    </ListCard>
  );

  return (
    <Screen title={t('cases.title')} isScrollable={false}>
      <ScreenList
        data={flattenPages(query.data)}
        renderItem={renderCase}
        onRefresh={query.refetch}
        onEndReached={() => query.hasNextPage && !query.isError && query.fetchNextPage()}
        ListHeaderComponent={renderBanner()}
        ListFooterComponent={<NextPageState query={query} />}
        ListEmptyComponent={
          <View className="grow gap-3">
            <QueryState query={query}>{() => <NoCases />}</QueryState>
          </View>
        }
      />
    </Screen>
  );
}
