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
import { describeMovement } from '../../features/Passes/movementText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerTime } from '../../hooks/useServerTime';
import { flattenPages } from '../../services/pagination';
import { formatRelativeDateTime } from '../../utils/dates';

function MovementRow({ movement, now }) {
  const { t } = useTranslation('passes');
  const navigation = useNavigation();
  const { icon, title, note, value, isGain } = describeMovement(movement, t);
  const openReceipt = () =>
    navigation.navigate('Receipt', { refId: movement.redemption.id, type: 'redeem,debt' });

  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={[formatRelativeDateTime(movement.at, now), note].filter(Boolean).join('\n')}
      value={value}
      valueColor={isGain ? 'accent' : 'text'}
      onPress={movement.redemption ? openReceipt : undefined}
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

function MovementList({ query }) {
  const { t } = useTranslation('passes');
  const now = useServerTime();
  const movements = flattenPages(query.data);

  return (
    <>
      <ListCard>
        {movements.map((movement) => (
          <MovementRow key={movement.id} movement={movement} now={now} />
        ))}
        {query.hasNextPage && (
          <TextLink label={t('movements.showMore')} onPress={() => query.fetchNextPage()} />
        )}
      </ListCard>
      <NextPageState query={query} />
    </>
  );
}

/** Everything that changed a pass's balance. `query` comes from useGetPassMovementsInfiniteQuery. */
export function PassMovements({ query }) {
  const { t } = useTranslation('passes');
  const isOnline = useIsOnline();

  return (
    <>
      <SectionHeader title={t('movements.title')} />
      {!isOnline && !query.data ? (
        <Note>{t('movements.offline')}</Note>
      ) : (
        <QueryState query={query} skeleton={<Skeleton />}>
          {() => <MovementList query={query} />}
        </QueryState>
      )}
    </>
  );
}
