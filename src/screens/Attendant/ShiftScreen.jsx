import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  Banner,
  Button,
  ChipGroup,
  EmptyState,
  OfflineBanner,
  QueryState,
  Screen,
  ScreenList,
  StaleDataBanner,
} from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { useDeviceTime } from '../../features/Attendant/deviceTime';
import { markProblemsSeen } from '../../features/Attendant/redemptionLog';
import {
  selectUnseenProblemCount,
  selectUnsendableCount,
} from '../../features/Attendant/redemptionLogSlice';
import { syncShifts } from '../../features/Attendant/shifts';
import { syncQueue } from '../../features/Attendant/syncQueue';
import { useShift } from '../../features/Attendant/useShift';
import { useStation } from '../../features/Attendant/useStation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useGetRecentRedemptionsQuery } from '../../services/Attendant/attendantApi';
import { authApi } from '../../services/Auth/authApi';
import { QueueBanner } from './QueueBanner';
import { RedemptionRow } from './RedemptionRow';
import { RedemptionSheet } from './RedemptionSheet';
import { ShiftButton } from './ShiftButton';
import { buildSummaryText, describePeriod } from './shiftText';
import { ShiftTotals } from './ShiftTotals';

const SECTIONS = ['problems', 'queued', 'synced'];

function listRows(summary) {
  return SECTIONS.flatMap((section) =>
    summary[section].map((record, index) => ({ record, section: index === 0 ? section : null })),
  );
}

function EmptyShift({ query }) {
  const { t } = useTranslation('attendant');
  const isOnline = useIsOnline();
  const emptyState = (
    <EmptyState
      icon="water-outline"
      title={t('shift.emptyTitle')}
      message={t('shift.emptyMessage')}
    />
  );
  return isOnline ? <QueryState query={query}>{() => emptyState}</QueryState> : emptyState;
}

/** The rows come from the stored log, so they can be stale while `query` has no data. */
function ShiftNotices({ query, rows }) {
  const { t } = useTranslation('attendant');
  const isOnline = useIsOnline();
  const unsendableCount = useSelector(selectUnsendableCount);

  return (
    <>
      {isOnline ? <QueueBanner /> : <OfflineBanner message={t('shift.offline')} />}
      <StaleDataBanner query={rows.length > 0 ? { ...query, data: rows } : query} />
      {unsendableCount > 0 && (
        <Banner tone="neutral" message={t('queue.others', { count: unsendableCount })} />
      )}
    </>
  );
}

function ShareButton({ period, summary, now }) {
  const { t } = useTranslation('attendant');
  const { sharing } = useDevice();
  const { data: user } = authApi.endpoints.getMe.useQueryState();

  return (
    <Button
      label={t('shift.share.action')}
      icon="share-social-outline"
      variant="secondary"
      onPress={() => sharing.shareText(buildSummaryText(t, { user, period, summary, now }))}
    />
  );
}

export function ShiftScreen() {
  const { t } = useTranslation('attendant');
  const dispatch = useDispatch();
  const now = useDeviceTime();
  const query = useGetRecentRedemptionsQuery(useStation().stationId);
  const [periodId, setPeriodId] = useState(null);
  const { periods, period, openPeriod, summary } = useShift(periodId);
  const hasUnseenProblems = useSelector(selectUnseenProblemCount) > 0;
  const [selectedId, setSelectedId] = useState(null);
  const rows = listRows(summary);
  const selectedRecord = rows.find(({ record }) => record.id === selectedId)?.record;

  useEffect(() => {
    if (hasUnseenProblems) {
      dispatch(markProblemsSeen());
    }
  }, [dispatch, hasUnseenProblems]);

  // Another phone can have opened or closed a shift, so each download of the fills syncs them too.
  useEffect(() => {
    if (query.isFetching) {
      dispatch(syncShifts());
    }
  }, [dispatch, query.isFetching]);

  return (
    <Screen
      frame="plain"
      title={t('shift.title')}
      isScrollable={false}
      footer={<ShiftButton openPeriod={openPeriod} onChanged={setPeriodId} />}
    >
      <ScreenList
        data={rows}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item }) => (
          <RedemptionRow {...item} now={now} onPress={() => setSelectedId(item.record.id)} />
        )}
        onRefresh={() => dispatch(syncQueue()).then(query.refetch)}
        ListHeaderComponent={
          <View className="gap-3">
            {periods.length > 1 && (
              <ChipGroup
                label={t('shift.period')}
                options={periods.map((option) => ({
                  value: option.id,
                  label: describePeriod(t, option, now),
                }))}
                value={period.id}
                isSingleRow
                onChange={setPeriodId}
              />
            )}
            <ShiftNotices query={query} rows={rows} />
            {summary.total.count > 0 && (
              <>
                <ShiftTotals summary={summary} />
                <ShareButton period={period} summary={summary} now={now} />
              </>
            )}
          </View>
        }
        ListEmptyComponent={<EmptyShift query={query} />}
      />
      {selectedRecord && (
        <RedemptionSheet record={selectedRecord} onClose={() => setSelectedId(null)} />
      )}
    </Screen>
  );
}
