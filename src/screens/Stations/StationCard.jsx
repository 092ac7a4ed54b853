import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card, Text, TextLink } from '../../components';
import { formatKm } from '../../features/Stations/stationList';
import { useStationLinks } from '../../features/Stations/useStationLinks';
import { StationBadges } from './StationBadges';

export const StationCard = memo(function StationCard({ station, now, isSelected, onOpen }) {
  const { t } = useTranslation('stations');
  const { openDirections } = useStationLinks(station);
  const { name, address, town, distanceKm } = station;

  return (
    <Card
      isPadded={false}
      className={`gap-2 border-2 px-3.5 py-3 ${isSelected ? 'border-accent' : 'border-surface'}`}
    >
      <View className="flex-row flex-wrap items-start gap-x-3">
        <Pressable
          role="button"
          accessibilityHint={t('openStation')}
          onPress={() => onOpen(station)}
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
    </Card>
  );
});
