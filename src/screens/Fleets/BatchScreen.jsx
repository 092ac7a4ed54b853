import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  OfflineBanner,
  QueryState,
  Screen,
  StaleDataBanner,
  Text,
} from '../../components';
import { buildRepeatDraft } from '../../features/Fleets/batchDraft';
import { useGetBatchQuery } from '../../services/Fleets/fleetsApi';
import { formatDateTime } from '../../utils/dates';
import { formatVolume } from '../../utils/litres';
import { BatchCard } from './BatchCard';
import { RecipientRow } from './RecipientRow';

const STATUS_COLORS = { active: 'accent', claimed: 'accent', pending: 'warning' };

function OutcomeRow({ kind, outcome }) {
  const { recipient, name, litres, leftLitres, status, claimToken } = outcome;
  const { t } = useTranslation('fleets');
  const navigation = useNavigation();

  function openOutcome() {
    if (kind === 'gift') {
      navigation.navigate('Transfer', { token: claimToken });
    } else {
      navigation.navigate('Driver', { recipientId: recipient.id });
    }
  }

  return (
    <RecipientRow
      recipient={{ ...recipient, name }}
      subtitle={
        <Text variant="secondaryBold" color={STATUS_COLORS[status] ?? 'textSecondary'}>
          {t(`statuses.${status}`, { litres: formatVolume(leftLitres) })}
        </Text>
      }
      value={formatVolume(litres)}
      onPress={openOutcome}
    />
  );
}

function RepeatButton({ detail }) {
  const { t } = useTranslation('fleets');
  const navigation = useNavigation();
  const draft = buildRepeatDraft(detail);

  return (
    <Button
      label={t('batch.repeat')}
      icon="repeat"
      requiresConnection
      disabledReason={draft.recipientIds.length === 0 ? t('batch.allRemoved') : undefined}
      onPress={() => navigation.navigate('BulkSend', { draft })}
    />
  );
}

export function BatchScreen({ route }) {
  const { t } = useTranslation('fleets');
  const query = useGetBatchQuery(route.params.batchId);
  const { batch, outcomes = [] } = query.data ?? {};

  return (
    <Screen
      title={t('batch.title')}
      overline={batch && formatDateTime(batch.createdAt)}
      isScrollable={false}
      footer={batch && <RepeatButton detail={query.data} />}
    >
      <CardList
        data={outcomes}
        keyExtractor={({ recipient }) => recipient.id}
        onRefresh={query.refetch}
        header={
          batch && (
            <>
              <OfflineBanner />
              <StaleDataBanner query={query} />
              <BatchCard batch={batch} />
            </>
          )
        }
        renderRow={(outcome) => <OutcomeRow kind={batch.kind} outcome={outcome} />}
        empty={<QueryState query={query}>{() => null}</QueryState>}
      />
    </Screen>
  );
}
