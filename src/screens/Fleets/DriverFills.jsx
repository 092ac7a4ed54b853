import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Card,
  CardList,
  ListRow,
  NextPageState,
  OfflineBanner,
  QueryState,
  SectionHeader,
  Skeleton,
  StaleDataBanner,
  Text,
} from '../../components';
import { useServerTime } from '../../hooks/useServerTime';
import { useGetDriverRedemptionsInfiniteQuery } from '../../services/Fleets/fleetsApi';
import { flattenPages } from '../../services/pagination';
import { formatRelativeDateTime } from '../../utils/dates';
import { formatVolume } from '../../utils/litres';
import { formatAmount } from '../../utils/money';
import { preventLineBreaks } from '../../utils/text';

export function formatRate(litresPer100Km, t) {
  return t('fleets:fills.rate', { litres: formatVolume(litresPer100Km) });
}

function describeDistance({ odometerKm, litresPer100Km }, t) {
  const odometer = t('fills.odometer', { km: odometerKm.toLocaleString('en-US') });
  const parts = litresPer100Km ? [odometer, formatRate(litresPer100Km, t)] : [odometer];
  return parts.map(preventLineBreaks).join(' · ');
}

function FillRow({ fill }) {
  const { t } = useTranslation('fleets');
  const navigation = useNavigation();
  const now = useServerTime();
  const { id, stationName, redeemedAt, litres, grade, cost, odometerKm, anomaly } = fill;

  return (
    <ListRow
      icon={anomaly ? 'warning-outline' : 'water-outline'}
      tone={anomaly ? 'warning' : 'accent'}
      title={stationName}
      subtitle={
        <>
          {`${formatRelativeDateTime(redeemedAt, now)} · ${t(`grades.${grade}`)}`}
          {odometerKm !== null && `\n${describeDistance(fill, t)}`}
          {anomaly && (
            <Text variant="secondaryBold" color="warning">
              {`\n${t(`fills.anomalies.${anomaly}`)}`}
            </Text>
          )}
        </>
      }
      value={formatVolume(litres)}
      valueCaption={formatAmount(cost)}
      onPress={() => navigation.navigate('Receipt', { refId: id, type: 'redeem,debt' })}
    />
  );
}

/** One person's fills, below `header`, which shows the data of `driverQuery`. */
export function DriverFills({ recipientId, driverQuery, header }) {
  const { t } = useTranslation('fleets');
  const query = useGetDriverRedemptionsInfiniteQuery(recipientId);

  return (
    <CardList
      data={flattenPages(query.data)}
      onRefresh={() => Promise.all([driverQuery.refetch(), query.refetch()])}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      header={
        <>
          <OfflineBanner />
          <StaleDataBanner query={query} otherQueries={[driverQuery]} />
          {header}
          <SectionHeader title={t('driver.fills')} />
        </>
      }
      renderRow={(fill) => <FillRow fill={fill} />}
      empty={
        <QueryState query={query} skeleton={<Skeleton />}>
          {() => (
            <Card>
              <Text color="textSecondary">{t('driver.noFills')}</Text>
            </Card>
          )}
        </QueryState>
      }
      ListFooterComponent={<NextPageState query={query} />}
    />
  );
}
