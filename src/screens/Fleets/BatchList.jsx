import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListRow, NextPageState, QueryState, StaleDataBanner } from '../../components';
import { useServerTime } from '../../hooks/useServerTime';
import { useGetBatchesInfiniteQuery } from '../../services/Fleets/fleetsApi';
import { flattenPages } from '../../services/pagination';
import { formatRelativeDateTime } from '../../utils/dates';
import { formatLitres, toDecilitres } from '../../utils/litres';
import { KIND_ICONS } from './BatchCard';
import { CardList } from './CardList';

export function BatchList({ header }) {
  const { t } = useTranslation('fleets');
  const navigation = useNavigation();
  const now = useServerTime();
  const query = useGetBatchesInfiniteQuery();

  return (
    <CardList
      data={flattenPages(query.data)}
      onRefresh={query.refetch}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      header={
        <>
          {header}
          <StaleDataBanner query={query} />
        </>
      }
      renderRow={(batch) => (
        <ListRow
          icon={KIND_ICONS[batch.kind]}
          title={t(`kinds.${batch.kind}.count`, { count: batch.recipientCount })}
          subtitle={formatRelativeDateTime(batch.createdAt, now)}
          value={formatLitres(toDecilitres(batch.litres))}
          valueCaption={t(`grades.${batch.grade}`)}
          onPress={() => navigation.navigate('Batch', { batchId: batch.id })}
        />
      )}
      empty={
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon="layers-outline"
              title={t('batches.emptyTitle')}
              message={t('batches.emptyMessage')}
            />
          )}
        </QueryState>
      }
      ListFooterComponent={<NextPageState query={query} />}
    />
  );
}
