import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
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
import { LocationBanner } from './LocationBanner';
import { StationCard } from './StationCard';

const CARD_HEIGHT = 108;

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
export function StationList({ ref, directory, stations, now, selectedId, header, onResetFilters }) {
  const { t } = useTranslation('stations');
  const navigation = useNavigation();
  const { query, userLocation, refresh } = directory;
  const openStation = useCallback(
    ({ id, distanceKm }) => navigation.navigate('Station', { stationId: id, distanceKm }),
    [navigation],
  );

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
          onOpen={openStation}
        />
      )}
      ListHeaderComponent={
        query.data ? (
          <View className="gap-3">
            <OfflineBanner message={t('offlineNotice')} />
            <StaleDataBanner query={query} />
            <LocationBanner userLocation={userLocation} onRetry={refresh} />
            {header}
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
