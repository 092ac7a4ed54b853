import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Card,
  DetailRows,
  ListRow,
  OfflineBanner,
  PagedCardList,
  QueryState,
  Screen,
  SectionHeader,
  StaleDataBanner,
  Text,
} from '../../components';
import {
  formatDeduction,
  formatFillTitle,
  formatPayoutState,
  formatWeek,
} from '../../features/Manager/managerText';
import {
  useGetStatementLinesInfiniteQuery,
  useGetStationStatementQuery,
} from '../../services/Manager/managerApi';
import { formatDateTime } from '../../utils/dates';
import { formatVolume } from '../../utils/litres';
import { formatAmount } from '../../utils/money';
import { HeldFillsLink } from './HeldFillsScreen';
import { ManagedStationGuard } from './ManagedStationGuard';
import { StatementLineSheet } from './StatementLineSheet';

const STATE_TONES = { due: 'warning', paid: 'accent', carried: 'neutral', nothing_due: 'neutral' };

function StatementSummary({ stationId, statement }) {
  const { t } = useTranslation('manager');
  const { broughtForwardAmount, paymentReference, heldFillCount } = statement;

  return (
    <>
      <Card className="items-center gap-1.5">
        <Text color="textSecondary" className="text-center">
          {formatWeek(statement)}
        </Text>
        <Text testID="amount-due" variant="quantity">
          {formatAmount(statement.amountDue)}
        </Text>
        <Badge tone={STATE_TONES[statement.state]} label={formatPayoutState(statement)} />
      </Card>
      <DetailRows
        rows={[
          { label: t('statement.litres'), value: formatVolume(statement.litres) },
          { label: t('statement.pumpValue'), value: formatAmount(statement.amount) },
          { label: t('statement.commission'), value: formatDeduction(statement.commission) },
          Number(broughtForwardAmount) !== 0 && {
            label: t('statement.broughtForward'),
            value: formatAmount(broughtForwardAmount),
          },
          paymentReference && { label: t('statement.paymentReference'), value: paymentReference },
        ]}
      />
      {heldFillCount > 0 && (
        <HeldFillsLink
          stationId={stationId}
          statementId={statement.id}
          subtitle={t('fillCount', { count: heldFillCount })}
        />
      )}
      <SectionHeader title={t('statement.lines')} />
    </>
  );
}

function LineRow({ line, onPress }) {
  const { t } = useTranslation('manager');
  const notes = [
    line.kind !== 'fill' && t(`statement.kinds.${line.kind}`),
    line.caseId && t('query.queried'),
  ];

  return (
    <ListRow
      title={formatFillTitle(line.litres, line.fill.grade)}
      subtitle={formatDateTime(line.fill.redeemedAt)}
      value={formatAmount(line.amount)}
      valueCaption={notes.filter(Boolean).join(' · ')}
      control="chevron"
      onPress={onPress}
    />
  );
}

function StationStatement({ route }) {
  const { t } = useTranslation('manager');
  const { stationId } = route.params;
  const statementQuery = useGetStationStatementQuery(route.params);
  const linesQuery = useGetStatementLinesInfiniteQuery(route.params);
  const [openLine, setOpenLine] = useState(null);
  const [drafts, setDrafts] = useState({});

  const refetchQueries = () => Promise.all([statementQuery.refetch(), linesQuery.refetch()]);

  return (
    <Screen title={t('statement.title')} isScrollable={!statementQuery.data}>
      <QueryState query={statementQuery}>
        {(statement) => (
          <PagedCardList
            query={{ ...linesQuery, refetch: refetchQueries }}
            header={
              <>
                <OfflineBanner />
                {!linesQuery.isError && <StaleDataBanner query={statementQuery} />}
                <StatementSummary stationId={stationId} statement={statement} />
              </>
            }
            renderRow={(line) => <LineRow line={line} onPress={() => setOpenLine(line)} />}
            emptyState={{ icon: 'receipt-outline', title: t('statement.noLines') }}
          />
        )}
      </QueryState>
      {openLine && (
        <StatementLineSheet
          stationId={stationId}
          line={openLine}
          description={drafts[openLine.id] ?? ''}
          onChangeDescription={(text) =>
            setDrafts((latestDrafts) => ({ ...latestDrafts, [openLine.id]: text }))
          }
          onClose={() => setOpenLine(null)}
        />
      )}
    </Screen>
  );
}

export function StationStatementScreen({ route }) {
  return (
    <ManagedStationGuard stationId={route.params.stationId}>
      <StationStatement route={route} />
    </ManagedStationGuard>
  );
}
