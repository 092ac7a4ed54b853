import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListCard, ListRow, SectionHeader, StaleDataBanner, Text } from '../../components';
import { DAY_MS } from '../../constants/durations';
import {
  formatAttendantName,
  formatMemberName,
  formatSalesAmount,
  formatWeek,
} from '../../features/Manager/managerText';
import { listUnsyncedAttendants } from '../../features/Manager/staffWarnings';
import { useServerTime } from '../../hooks/useServerTime';
import {
  useGetStaffQuery,
  useGetStationSalesQuery,
  useGetStationStatementsInfiniteQuery,
} from '../../services/Manager/managerApi';
import { flattenPages } from '../../services/pagination';
import { formatRelativeDay, formatTime, formatWeekdayDate, toDayKey } from '../../utils/dates';
import { formatVolume } from '../../utils/litres';
import { formatAmount } from '../../utils/money';
import { preventLineBreaks } from '../../utils/text';
import { DaySalesCard } from './DaySalesCard';
import { TabPage } from './TabPage';

function NextPayout({ stationId, statements }) {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();
  const statement = statements.findLast(({ state }) => state === 'due');

  if (!statement) {
    return null;
  }
  const amount = formatAmount(statement.amountDue);
  const date = statement.dueOn && formatWeekdayDate(statement.dueOn);
  return (
    <ListCard>
      <ListRow
        icon="cash-outline"
        title={date ? t('sales.payoutDue', { amount, date }) : amount}
        subtitle={t('sales.nextPayout', { week: formatWeek(statement) })}
        control="chevron"
        onPress={() =>
          navigation.navigate('StationStatement', { stationId, statementId: statement.id })
        }
      />
    </ListCard>
  );
}

/** `sales` is a shift's or an attendant's. */
function SalesRow({ sales, ...props }) {
  const { t } = useTranslation('manager');
  const { total } = sales;

  return (
    <ListRow
      title={formatAttendantName(sales)}
      subtitle={t('fillCount', { count: total.fillCount })}
      value={formatVolume(total.litres)}
      valueCaption={formatSalesAmount(total)}
      {...props}
    />
  );
}

function ShiftRow({ shift, day }) {
  const { t } = useTranslation('manager');
  const { openedAt, endsAt, isOpen, total } = shift;
  const formatShiftTime = (time) =>
    toDayKey(time) === day ? formatTime(time) : `${formatWeekdayDate(time)} ${formatTime(time)}`;
  const period = t(isOpen ? 'sales.openShift' : 'sales.closedShift', {
    start: formatShiftTime(openedAt),
    end: formatShiftTime(endsAt),
  });

  return (
    <SalesRow
      icon={isOpen ? 'time-outline' : 'checkmark-done-outline'}
      tone={isOpen ? 'accent' : 'neutral'}
      subtitle={`${period} · ${preventLineBreaks(t('fillCount', { count: total.fillCount }))}`}
      sales={shift}
    />
  );
}

function Breakdown({ sales: { day, shifts, attendants }, now }) {
  const { t } = useTranslation('manager');
  const crossesMidnight = ({ openedAt, endsAt, isOpen }) =>
    toDayKey(openedAt) !== toDayKey(isOpen ? now : endsAt);

  return (
    <>
      {shifts.length > 0 && (
        <>
          <SectionHeader title={t('sales.shifts')} />
          <ListCard>
            {shifts.map((shift) => (
              <ShiftRow key={shift.id} shift={shift} day={day} />
            ))}
          </ListCard>
          {shifts.some(crossesMidnight) && (
            <Text variant="secondary" color="textSecondary">
              {t('sales.wholeShifts')}
            </Text>
          )}
        </>
      )}
      {attendants.length > 0 && (
        <>
          <SectionHeader title={t('sales.attendants')} />
          <ListCard>
            {attendants.map((sales) => (
              <SalesRow key={sales.attendantId} icon="person-outline" sales={sales} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

export function SalesTab({ station: { id: stationId }, header }) {
  const { t } = useTranslation('manager');
  const now = useServerTime();
  // A time of the chosen day. Until one is chosen, the screen follows today across midnight.
  const [chosenTime, setChosenTime] = useState(null);
  const time = chosenTime ?? now;
  const salesQuery = useGetStationSalesQuery({ stationId, day: toDayKey(time) });
  const staffQuery = useGetStaffQuery(stationId);
  const statementsQuery = useGetStationStatementsInfiniteQuery(stationId);
  // `data` would keep showing the previous day under the new day's title.
  const sales = salesQuery.currentData;
  const warnings = staffQuery.data ? listUnsyncedAttendants(staffQuery.data) : [];
  const dayQuery = { ...salesQuery, data: sales };

  const refetchQueries = () =>
    Promise.all([salesQuery, staffQuery, statementsQuery].map((query) => query.refetch()));

  return (
    <TabPage header={header} onRefresh={refetchQueries}>
      <StaleDataBanner query={dayQuery} otherQueries={[staffQuery, statementsQuery]} />
      <DaySalesCard
        title={formatRelativeDay(time, now)}
        isToday={toDayKey(time) >= toDayKey(now)}
        query={dayQuery}
        onMove={(direction) => setChosenTime(time + direction * DAY_MS)}
      />
      <NextPayout stationId={stationId} statements={flattenPages(statementsQuery.data)} />
      {warnings.map(({ hourCount, ...attendant }) => (
        <Banner
          key={attendant.id}
          icon="cloud-offline-outline"
          message={t('sales.unsynced', { name: formatMemberName(attendant), count: hourCount })}
        />
      ))}
      {sales && <Breakdown sales={sales} now={now} />}
    </TabPage>
  );
}
