import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Card,
  ListCard,
  ListRow,
  NextPageState,
  QueryState,
  SectionHeader,
  Skeleton,
  Text,
  TextLink,
} from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerTime } from '../../hooks/useServerTime';
import { flattenPages } from '../../services/pagination';
import { formatRelativeDateTime } from '../../utils/dates';
import { formatLitres, toDecilitres } from '../../utils/litres';

function RedemptionRow({ redemption, now }) {
  const { t } = useTranslation('passes');
  const navigation = useNavigation();
  const isAccepted = redemption.status === 'accepted';
  const litres = formatLitres(toDecilitres(redemption.litres));

  return (
    <ListRow
      icon="water-outline"
      tone={isAccepted ? 'accent' : 'neutral'}
      title={redemption.stationName}
      subtitle={formatRelativeDateTime(redemption.redeemedAt, now)}
      value={isAccepted ? t('fills.debit', { litres }) : litres}
      valueCaption={isAccepted ? undefined : t(`fills.status.${redemption.status}`)}
      onPress={
        isAccepted
          ? () => navigation.navigate('Receipt', { refId: redemption.id, type: 'redeem' })
          : undefined
      }
    />
  );
}

function Note({ children }) {
  return (
    <Card>
      <Text color="textSecondary">{children}</Text>
    </Card>
  );
}

function RedemptionList({ query }) {
  const { t } = useTranslation('passes');
  const now = useServerTime();
  const redemptions = flattenPages(query.data);

  if (redemptions.length === 0) {
    return <Note>{t('fills.empty')}</Note>;
  }
  return (
    <>
      <ListCard>
        {redemptions.map((redemption) => (
          <RedemptionRow key={redemption.id} redemption={redemption} now={now} />
        ))}
        {query.hasNextPage && (
          <TextLink label={t('fills.showMore')} onPress={() => query.fetchNextPage()} />
        )}
      </ListCard>
      <NextPageState query={query} />
    </>
  );
}

/** `query` is the result of useGetPassRedemptionsInfiniteQuery. */
export function PassRedemptions({ query }) {
  const { t } = useTranslation('passes');
  const isOnline = useIsOnline();

  return (
    <>
      <SectionHeader title={t('fills.title')} />
      {!isOnline && !query.data ? (
        <Note>{t('fills.offline')}</Note>
      ) : (
        <QueryState query={query} skeleton={<Skeleton />}>
          {() => <RedemptionList query={query} />}
        </QueryState>
      )}
    </>
  );
}
