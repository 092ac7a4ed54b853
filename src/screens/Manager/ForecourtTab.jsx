import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ErrorBanner,
  ListCard,
  ListRow,
  SectionHeader,
  StaleDataBanner,
  StockSwitches,
  Text,
  UnansweredActionBanners,
} from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useGetManagedStationsQuery,
  useSetStationStockMutation,
} from '../../services/Manager/managerApi';
import { HoursSheet } from './HoursSheet';
import { TabPage } from './TabPage';

export function ForecourtTab({ station, header }) {
  const { t } = useTranslation(['manager', 'stations']);
  const isOnline = useIsOnline();
  // Subscribing refetches `station`, whose stock an attendant can change.
  const query = useGetManagedStationsQuery();
  const [setStock, { error, isLoading }] = useSetStationStockMutation();
  const [isEditingHours, setIsEditingHours] = useState(false);
  const [opensAt, closesAt] = station.hours.split('-');

  return (
    <TabPage header={header} onRefresh={query.refetch}>
      <StaleDataBanner query={query} />
      {station.active && (
        <Text variant="secondary" color="textSecondary">
          {t('forecourt.note')}
        </Text>
      )}
      <UnansweredActionBanners />
      <ErrorBanner error={error} />
      <StockSwitches
        grades={station.grades}
        disabled={!isOnline || isLoading}
        onChange={(change) => setStock({ stationId: station.id, ...change })}
      />
      <SectionHeader title={t('forecourt.hours')} />
      <ListCard>
        <ListRow
          icon="time-outline"
          title={t(closesAt ? 'stations:hours.range' : 'stations:hours.alwaysOpen', {
            opensAt,
            closesAt,
          })}
          subtitle={t('stations:hours.everyDay')}
          control="chevron"
          onPress={() => setIsEditingHours(true)}
        />
      </ListCard>
      {isEditingHours && (
        <HoursSheet
          stationId={station.id}
          initialHours={closesAt ? { opensAt, closesAt } : null}
          onClose={() => setIsEditingHours(false)}
        />
      )}
    </TabPage>
  );
}
