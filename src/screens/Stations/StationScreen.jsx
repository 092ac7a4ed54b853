import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import {
  Button,
  Card,
  EmptyState,
  GradeSurface,
  IconCircle,
  ListCard,
  ListRow,
  OfflineBanner,
  Screen,
  SectionHeader,
  StaleDataBanner,
  Text,
} from '../../components';
import { GRADES } from '../../constants/grades';
import { gradeColors } from '../../constants/theme';
import { formatKm } from '../../features/Stations/stationList';
import { usePrices } from '../../features/Stations/usePrices';
import { useStationLinks } from '../../features/Stations/useStationLinks';
import { useServerTime } from '../../hooks/useServerTime';
import { stationsApi } from '../../services/Stations/stationsApi';
import { formatRelativeDateTime } from '../../utils/dates';
import { formatPrice } from '../../utils/money';
import { formatPhone } from '../../utils/phone';
import { OpeningBadge } from './StationBadges';

const { getStationDirectory } = stationsApi.endpoints;

function StationSummary({ station, distanceKm, now }) {
  const { t } = useTranslation('stations');
  const distance = distanceKm !== null && t('page.distance', { distance: formatKm(distanceKm) });
  const caption = [station.brand, distance].filter(Boolean).join(' · ');

  return (
    <Card className="flex-row items-center gap-3.5">
      <IconCircle name="water" size={56} />
      <View className="flex-1 items-start gap-1.5">
        <View>
          <Text role="heading" variant="heading">
            {station.name}
          </Text>
          {caption !== '' && <Text color="textSecondary">{caption}</Text>}
        </View>
        <OpeningBadge hours={station.hours} now={now} />
      </View>
    </Card>
  );
}

function StockTile({ grade, isInStock, price }) {
  const { t } = useTranslation('stations');
  const tileClass = 'min-w-[30%] grow rounded-field px-3 py-3';
  const priceText = price && t('page.perLitre', { price: formatPrice(price.pricePerLitre) });

  if (!isInStock) {
    return (
      <View className={`${tileClass} bg-surfaceMuted`}>
        <Text variant="bodyBold" color="textSecondary">
          {t(`grades.${grade}`)}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t('stock.out')}
        </Text>
      </View>
    );
  }
  return (
    <GradeSurface grade={grade} className={tileClass}>
      <Text variant="bodyBold" style={{ color: gradeColors[grade].accent }}>
        {t(`grades.${grade}`)}
      </Text>
      <Text variant="secondary" color="onCharcoal">
        {t('stock.in')}
      </Text>
      {priceText && (
        <Text variant="secondaryBold" color="onCharcoal">
          {priceText}
        </Text>
      )}
    </GradeSurface>
  );
}

function StationPage({ station, distanceKm, directoryQuery }) {
  const { t } = useTranslation('stations');
  const now = useServerTime();
  const { prices, query: pricesQuery } = usePrices();
  const { openDirections, callStation } = useStationLinks(station);
  const [opensAt, closesAt] = station.hours.split('-');

  return (
    <Screen
      title={t('page.title')}
      footer={<Button icon="navigate" label={t('directions.action')} onPress={openDirections} />}
    >
      <OfflineBanner message={t('offlineNotice')} />
      <StaleDataBanner query={directoryQuery} otherQueries={[pricesQuery]} />
      <StationSummary station={station} distanceKm={distanceKm} now={now} />
      <SectionHeader title={t('page.fuel')} />
      <View className="flex-row flex-wrap gap-2">
        {GRADES.map((grade) => (
          <StockTile
            key={grade}
            grade={grade}
            isInStock={station.grades.includes(grade)}
            price={prices?.find((price) => price.grade === grade)}
          />
        ))}
      </View>
      <Text variant="secondary" color="textSecondary">
        {t('stock.updated', { time: formatRelativeDateTime(station.gradesUpdatedAt, now) })}
      </Text>
      <ListCard>
        <ListRow icon="location-outline" title={station.address} subtitle={station.town} />
        <ListRow
          icon="time-outline"
          title={closesAt ? t('hours.range', { opensAt, closesAt }) : t('hours.alwaysOpen')}
          subtitle={t('hours.everyDay')}
        />
        {Boolean(station.phone) && (
          <ListRow
            icon="call-outline"
            title={formatPhone(station.phone)}
            subtitle={t('page.call')}
            control="chevron"
            onPress={callStation}
          />
        )}
      </ListCard>
    </Screen>
  );
}

/** `distanceKm` is what the list showed, or null. The rest is read from the stored directory. */
export function StationScreen({ route }) {
  const { t } = useTranslation('stations');
  const { stationId, distanceKm } = route.params;
  const dispatch = useDispatch();
  const query = getStationDirectory.useQueryState();
  const station = query.data?.stations.find(({ id }) => id === stationId);
  const refetch = () =>
    dispatch(
      getStationDirectory.initiate(query.originalArgs, { forceRefetch: true, subscribe: false }),
    );

  return station ? (
    <StationPage station={station} distanceKm={distanceKm} directoryQuery={{ ...query, refetch }} />
  ) : (
    <Screen title={t('page.title')}>
      <EmptyState icon="location-outline" title={t('gone.title')} message={t('gone.message')} />
    </Screen>
  );
}
