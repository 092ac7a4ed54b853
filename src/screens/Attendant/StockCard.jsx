import { useTranslation } from 'react-i18next';

import {
  ErrorBanner,
  ListCard,
  ListRow,
  OfflineBanner,
  QueryState,
  Skeleton,
  Text,
} from '../../components';
import { GRADES } from '../../constants/grades';
import { useStation } from '../../features/Attendant/useStation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useGetStockQuery, useUpdateStockMutation } from '../../services/Attendant/attendantApi';

export function StockCard() {
  const { t } = useTranslation('attendant');
  const isOnline = useIsOnline();
  const { stationId } = useStation();
  const query = useGetStockQuery(stationId);
  const [updateStock, { error }] = useUpdateStockMutation();

  function renderRow(grade, inStock) {
    return (
      <ListRow
        key={grade}
        icon={inStock ? 'water' : 'water-outline'}
        tone={inStock ? 'accent' : 'neutral'}
        title={t(`grades.${grade}`)}
        subtitle={t(inStock ? 'station.inStock' : 'station.outOfStock')}
        control="switch"
        isChecked={inStock}
        disabled={!isOnline}
        onPress={() => updateStock({ stationId, grade, inStock: !inStock })}
      />
    );
  }

  return (
    <>
      {isOnline && (
        <Text variant="secondary" color="textSecondary" className="-mt-2">
          {t('station.stockNote')}
        </Text>
      )}
      <OfflineBanner message={t('station.stockOffline')} />
      <ErrorBanner error={error} />
      {(isOnline || query.data) && (
        <QueryState query={query} skeleton={<Skeleton height={200} />}>
          {({ grades }) => (
            <ListCard>{GRADES.map((grade) => renderRow(grade, grades.includes(grade)))}</ListCard>
          )}
        </QueryState>
      )}
    </>
  );
}
