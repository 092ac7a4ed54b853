import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner, ListCard, ListRow, SectionHeader, Text } from '../../components';
import { GRADES } from '../../constants/grades';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSetStationStockMutation } from '../../services/Manager/managerApi';
import { HoursSheet } from './HoursSheet';
import { TabPage } from './TabPage';

export function ForecourtTab({ station, header }) {
  const { t } = useTranslation(['manager', 'stations']);
  const isOnline = useIsOnline();
  const [setStock, { error, isLoading }] = useSetStationStockMutation();
  const [isEditingHours, setIsEditingHours] = useState(false);
  const [opensAt, closesAt] = station.hours.split('-');

  function renderStockRow(grade) {
    const inStock = station.grades.includes(grade);
    return (
      <ListRow
        key={grade}
        icon={inStock ? 'water' : 'water-outline'}
        tone={inStock ? 'accent' : 'neutral'}
        title={t(`grades.${grade}`)}
        subtitle={t(inStock ? 'stations:stock.in' : 'stations:stock.out')}
        control="switch"
        isChecked={inStock}
        disabled={!isOnline || isLoading}
        onPress={() => setStock({ stationId: station.id, grade, inStock: !inStock })}
      />
    );
  }

  return (
    <TabPage header={header}>
      <Text variant="secondary" color="textSecondary">
        {t('forecourt.note')}
      </Text>
      <ErrorBanner error={error} />
      <ListCard>{GRADES.map(renderStockRow)}</ListCard>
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
