import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListCard, ListRow, SectionHeader, StaleDataBanner } from '../../components';
import { DAY_MS } from '../../constants/durations';
import { formatAttendantName, formatWeek } from '../../features/Manager/managerText';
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

function SalesRow({ attendantName, total, ...props }) {
  const { t } = useTranslation('manager');

  return (
    <ListRow
      title={formatAttendantName(attendantName)}
      subtitle={t('fillCount', { count: total.fillCount })}
      value={formatVolume(total.litres)}
      valueCaption={formatAmount(total.amount)}
      {...props}
    />
  );
}

function ShiftRow({ shift: { attendantName, openedAt, endsAt, isOpen, total }, day }) {
  const { t } = useTranslation('manager');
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
      attendantName={attendantName}
      subtitle={`${period} · ${t('fillCount', { count: total.fillCount })}`}
      total={total}
    />
  );
}

function Breakdown({ sales: { day, shifts, attendants } }) {
  const { t } = useTranslation('manager');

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
        </>
      )}
      {attendants.length > 0 && (
        <>
          <SectionHeader title={t('sales.attendants')} />
          <ListCard>
            {attendants.map(({ attendantId, attendantName, total }) => (
              <SalesRow
                key={attendantId}
                icon="person-outline"
                attendantName={attendantName}
                total={total}
              />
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
  const [dayOffset, setDayOffset] = useState(0);
  const time = now + dayOffset * DAY_MS;
  const salesQuery = useGetStationSalesQuery({ stationId, day: toDayKey(time) });
  const staffQuery = useGetStaffQuery(stationId);
  const statementsQuery = useGetStationStatementsInfiniteQuery(stationId);
  // `data` would keep showing the previous day under the new day's title.
  const sales = salesQuery.currentData;
  const warnings = staffQuery.data ? listUnsyncedAttendants(staffQuery.data) : [];

  const refetchQueries = () =>
    Promise.all([salesQuery, staffQuery, statementsQuery].map((query) => query.refetch()));

  return (
    <TabPage header={header} onRefresh={refetchQueries}>
      <StaleDataBanner query={{ ...salesQuery, data: sales }} />
      <DaySalesCard
        title={formatRelativeDay(time, now)}
        isToday={dayOffset === 0}
        query={{ ...salesQuery, data: sales }}
        onMove={(direction) => setDayOffset(dayOffset + direction)}
      />
      <NextPayout stationId={stationId} statements={flattenPages(statementsQuery.data)} />
      {warnings.map(({ id, name, hourCount }) => (
        <Banner
          key={id}
          icon="cloud-offline-outline"
          message={t('sales.unsynced', { name: formatAttendantName(name), count: hourCount })}
        />
      ))}
      {sales && <Breakdown sales={sales} />}
    </TabPage>
  );
}
