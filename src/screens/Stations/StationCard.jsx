import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge, Card, Text, TextLink } from '../../components';
import { GRADES } from '../../constants/grades';
import { useDevice } from '../../device/DeviceContext';
import { buildDirectionsUrl } from '../../features/Stations/directions';
import { getOpeningStatus } from '../../features/Stations/openingHours';
import { formatRelativeDateTime } from '../../utils/dates';
import { showToast } from '../../utils/toast';

const formatKm = (distanceKm) => distanceKm.toFixed(distanceKm < 100 ? 1 : 0);

function StationBadges({ station, now }) {
  const { t } = useTranslation('stations');
  const { isOpen, changesAt } = getOpeningStatus(station.hours, now);
  const hoursKey = isOpen ? 'hours.openUntil' : 'hours.closedUntil';
  const grades = GRADES.filter((grade) => station.grades.includes(grade));

  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge
        label={changesAt ? t(hoursKey, { time: changesAt }) : t('hours.alwaysOpen')}
        tone={isOpen ? 'accent' : 'danger'}
      />
      {grades.map((grade) => (
        <Badge key={grade} label={t(`grades.${grade}`)} tone="neutral" />
      ))}
      {grades.length === 0 && <Badge label={t('stock.none')} tone="warning" />}
    </View>
  );
}

/** `onSelect` is undefined when there is no map to show the station on. */
export const StationCard = memo(function StationCard({ station, now, isSelected, onSelect }) {
  const { t } = useTranslation('stations');
  const { system } = useDevice();
  const { id, name, address, town, distanceKm, hours, gradesUpdatedAt } = station;
  const [opensAt, closesAt] = hours.split('-');
  const stockTime = formatRelativeDateTime(gradesUpdatedAt, now);

  const openDirections = () =>
    system
      .openUrl(buildDirectionsUrl(station))
      .catch(() => showToast({ type: 'error', title: t('directions.failed') }));

  return (
    <Card
      isPadded={false}
      className={`gap-2 border-2 px-3.5 py-3 ${isSelected ? 'border-accent' : 'border-surface'}`}
    >
      <View className="flex-row flex-wrap items-start gap-x-3">
        <Pressable
          role={onSelect && 'button'}
          accessibilityHint={onSelect && t('showOnMap')}
          onPress={onSelect && (() => onSelect(id))}
          className="min-h-12 shrink grow basis-1/2 justify-center active:opacity-60"
        >
          <Text testID="station-name" variant="section">
            {name}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {distanceKm === null
              ? t('address', { address, town })
              : t('addressWithDistance', { address, town, distance: formatKm(distanceKm) })}
          </Text>
        </Pressable>
        <TextLink
          icon="navigate"
          label={t('directions.action')}
          aria-label={t('directions.label', { name })}
          onPress={openDirections}
        />
      </View>
      <StationBadges station={station} now={now} />
      <Text variant="caption" color="textSecondary">
        {closesAt
          ? t('stock.updatedWithHours', { time: stockTime, opensAt, closesAt })
          : t('stock.updated', { time: stockTime })}
      </Text>
    </Card>
  );
});
