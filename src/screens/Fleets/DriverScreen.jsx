import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  ListRow,
  NextPageState,
  OfflineBanner,
  QueryState,
  Screen,
  SectionHeader,
  Skeleton,
  StaleDataBanner,
  Text,
} from '../../components';
import { EMPTY_DRAFT } from '../../features/Fleets/batchDraft';
import { useServerTime } from '../../hooks/useServerTime';
import {
  useGetDriverQuery,
  useGetDriverRedemptionsInfiniteQuery,
} from '../../services/Fleets/fleetsApi';
import { flattenPages } from '../../services/pagination';
import { formatRelativeDateTime } from '../../utils/dates';
import { formatLitres, toDecilitres } from '../../utils/litres';
import { CardList } from './CardList';
import { DriverPass } from './DriverPass';
import { describeContact } from './RecipientRow';
import { TotalsCard } from './TotalsCard';

function DriverRedemptions({ recipientId, header, onRefresh }) {
  const { t } = useTranslation('fleets');
  const navigation = useNavigation();
  const now = useServerTime();
  const query = useGetDriverRedemptionsInfiniteQuery(recipientId);

  return (
    <CardList
      data={flattenPages(query.data)}
      onRefresh={() => Promise.all([onRefresh(), query.refetch()])}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      header={
        <>
          {header}
          <SectionHeader title={t('driver.fills')} />
        </>
      }
      renderRow={({ id, stationName, redeemedAt, litres, grade }) => (
        <ListRow
          icon="water-outline"
          title={stationName}
          subtitle={formatRelativeDateTime(redeemedAt, now)}
          value={formatLitres(toDecilitres(litres))}
          valueCaption={t(`grades.${grade}`)}
          onPress={() => navigation.navigate('Receipt', { refId: id, type: 'redeem' })}
        />
      )}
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

export function DriverScreen({ navigation, route }) {
  const { t } = useTranslation('fleets');
  const query = useGetDriverQuery(route.params.recipientId);

  if (!query.data) {
    return (
      <Screen title={t('driver.title')}>
        <QueryState query={query} />
      </Screen>
    );
  }
  const { driver, passes } = query.data;
  const draft = { ...EMPTY_DRAFT, recipientIds: [driver.id], grade: passes[0]?.grade ?? null };
  const editAction = {
    icon: 'pencil',
    label: t('recipient.edit'),
    onPress: () => navigation.navigate('Recipient', { recipient: driver }),
  };

  return (
    <Screen
      overline={describeContact(driver)}
      title={driver.name}
      isScrollable={false}
      action={driver.isRemoved ? undefined : editAction}
      footer={
        !driver.isRemoved && (
          <Button
            label={t('driver.sendMore')}
            requiresConnection
            onPress={() => navigation.navigate('BulkSend', { draft })}
          />
        )
      }
    >
      <DriverRedemptions
        recipientId={driver.id}
        onRefresh={query.refetch}
        header={
          <>
            <OfflineBanner />
            <StaleDataBanner query={query} />
            {driver.isRemoved && <Banner tone="neutral" message={t('driver.removed')} />}
            <TotalsCard drivers={[driver]} />
            {passes.map((pass) => (
              <DriverPass key={pass.id} pass={pass} driver={driver} />
            ))}
          </>
        }
      />
    </Screen>
  );
}
