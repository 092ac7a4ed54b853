import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, PagedCardList, SectionHeader } from '../../components';
import { formatPayoutState, formatWeek } from '../../features/Manager/managerText';
import { useGetStationStatementsInfiniteQuery } from '../../services/Manager/managerApi';
import { formatAmount } from '../../utils/money';
import { HeldFillsLink } from './HeldFillsScreen';

const STATE_ICONS = {
  due: { icon: 'time-outline', tone: 'warning' },
  paid: { icon: 'checkmark', tone: 'accent' },
  carried: { icon: 'arrow-forward', tone: 'neutral' },
  nothing_due: { icon: 'checkmark', tone: 'neutral' },
};

export function PayoutsTab({ station: { id: stationId }, header }) {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();
  const query = useGetStationStatementsInfiniteQuery(stationId);

  return (
    <PagedCardList
      query={query}
      header={
        <>
          {header}
          <HeldFillsLink stationId={stationId} subtitle={t('held.explanation')} />
          <SectionHeader title={t('payouts.statements')} />
        </>
      }
      renderRow={(statement) => (
        <ListRow
          {...STATE_ICONS[statement.state]}
          title={formatAmount(statement.amountDue)}
          subtitle={`${formatWeek(statement)}\n${formatPayoutState(statement)}`}
          control="chevron"
          onPress={() =>
            navigation.navigate('StationStatement', { stationId, statementId: statement.id })
          }
        />
      )}
      emptyState={{
        icon: 'cash-outline',
        title: t('payouts.empty.title'),
        message: t('payouts.empty.message'),
      }}
    />
  );
}
