import { useTranslation } from 'react-i18next';

import {
  ErrorBanner,
  OfflineBanner,
  QueryState,
  Skeleton,
  StaleDataBanner,
  StockSwitches,
  Text,
  UnansweredActionBanners,
} from '../../components';
import { useStation } from '../../features/Attendant/useStation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useGetStockQuery, useUpdateStockMutation } from '../../services/Attendant/attendantApi';

export function StockCard() {
  const { t } = useTranslation('attendant');
  const isOnline = useIsOnline();
  const { stationId } = useStation();
  const query = useGetStockQuery(stationId);
  const [updateStock, { error, isLoading }] = useUpdateStockMutation();

  return (
    <>
      {isOnline && (
        <Text variant="secondary" color="textSecondary" className="-mt-2">
          {t('station.stockNote')}
        </Text>
      )}
      <OfflineBanner message={t('station.stockOffline')} />
      <StaleDataBanner query={query} />
      <UnansweredActionBanners />
      <ErrorBanner error={error} />
      {(isOnline || query.data) && (
        <QueryState query={query} skeleton={<Skeleton height={200} />}>
          {({ grades }) => (
            <StockSwitches
              grades={grades}
              disabled={!isOnline || isLoading}
              onChange={(change) => updateStock({ stationId, ...change })}
            />
          )}
        </QueryState>
      )}
    </>
  );
}
