import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  OfflineBanner,
  QueryState,
  ScreenList,
  Skeleton,
  StaleDataBanner,
} from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerTime } from '../../hooks/useServerTime';
import { LocationBanner } from './LocationBanner';
import { StationCard } from './StationCard';

const CARD_HEIGHT = 124;

function NoStations({ isFiltered, onReset }) {
  const { t } = useTranslation('stations');
  const state = isFiltered ? 'noMatch' : 'empty';

  return (
    <EmptyState icon="location-outline" title={t(`${state}.title`)} message={t(`${state}.message`)}>
      {isFiltered && <Button label={t('noMatch.action')} variant="secondary" onPress={onReset} />}
    </EmptyState>
  );
}

/** `directory` is the result of useStationDirectory; `stations` are those that pass the filters. */
export function StationList({ ref, directory, stations, selectedId, onSelect, onResetFilters }) {
  const { t } = useTranslation('stations');
  const now = useServerTime();
  const isOnline = useIsOnline();
  const { query, userLocation, refresh } = directory;
  const hasBanner = query.data && (!isOnline || query.isError || userLocation?.problem);

  return (
    <ScreenList
      ref={ref}
      data={stations}
      keyboardDismissMode="on-drag"
      onRefresh={query.refetch}
      renderItem={({ item }) => (
        <StationCard
          station={item}
          now={now}
          isSelected={item.id === selectedId}
          onSelect={onSelect}
        />
      )}
      ListHeaderComponent={
        hasBanner ? (
          <View className="gap-3">
            <OfflineBanner message={t('offlineNotice')} />
            <StaleDataBanner query={query} />
            <LocationBanner userLocation={userLocation} onRetry={refresh} />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <View className="grow gap-3">
          <QueryState query={query} skeleton={<Skeleton count={3} height={CARD_HEIGHT} />}>
            {({ length }) => <NoStations isFiltered={length > 0} onReset={onResetFilters} />}
          </QueryState>
        </View>
      }
    />
  );
}
