import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, PagedCardList } from '../../components';
import { useServerTime } from '../../hooks/useServerTime';
import { useGetBatchesInfiniteQuery } from '../../services/Fleets/fleetsApi';
import { formatRelativeDateTime } from '../../utils/dates';
import { formatVolume } from '../../utils/litres';
import { KIND_ICONS } from './BatchCard';

export function BatchList({ header }) {
  const { t } = useTranslation('fleets');
  const navigation = useNavigation();
  const now = useServerTime();
  const query = useGetBatchesInfiniteQuery();

  return (
    <PagedCardList
      query={query}
      header={header}
      renderRow={(batch) => (
        <ListRow
          icon={KIND_ICONS[batch.kind]}
          title={t(`kinds.${batch.kind}.count`, { count: batch.recipientCount })}
          subtitle={formatRelativeDateTime(batch.createdAt, now)}
          value={formatVolume(batch.litres)}
          valueCaption={t(`grades.${batch.grade}`)}
          onPress={() => navigation.navigate('Batch', { batchId: batch.id })}
        />
      )}
      emptyState={{
        icon: 'layers-outline',
        title: t('batches.emptyTitle'),
        message: t('batches.emptyMessage'),
      }}
    />
  );
}
