import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  Banner,
  EmptyState,
  ListCard,
  ListRow,
  OfflineBanner,
  QueryState,
  Screen,
  ScreenList,
  SectionHeader,
  StaleDataBanner,
} from '../../components';
import { useDeviceTime } from '../../features/Attendant/deviceTime';
import { markConflictsSeen } from '../../features/Attendant/redemptionLog';
import {
  selectOtherQueueLength,
  selectUnseenConflictCount,
} from '../../features/Attendant/redemptionLogSlice';
import { isConflict, isReversed } from '../../features/Attendant/redemptionRecords';
import { syncQueue } from '../../features/Attendant/syncQueue';
import { useShift } from '../../features/Attendant/useShift';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatRelativeDay, formatTime, toDayKey } from '../../utils/dates';
import { formatLitres } from '../../utils/litres';
import { QueueBanner } from './QueueBanner';
import { RedemptionSheet } from './RedemptionSheet';
import { describeGrade, describeStatus, getConflictTone } from './redemptionText';
import { ShiftTotals } from './ShiftTotals';

const SECTIONS = ['conflicts', 'queued', 'synced'];
const STATUS_ICONS = {
  queued: { icon: 'time-outline', tone: 'warning' },
  accepted: { icon: 'checkmark', tone: 'accent' },
  reversed: { icon: 'arrow-undo-outline', tone: 'neutral' },
};

function listRows(shift) {
  return SECTIONS.flatMap((section) =>
    shift[section].map((record, index) => ({ record, section: index === 0 ? section : null })),
  );
}

function RedemptionRow({ row: { record, section }, now, onPress }) {
  const { t } = useTranslation('attendant');
  const isToday = toDayKey(record.redeemedAt) === toDayKey(now);

  return (
    <View className="gap-2">
      {section && <SectionHeader title={t(`shift.sections.${section}`)} />}
      <ListCard>
        <ListRow
          {...(isConflict(record)
            ? { icon: 'alert', tone: getConflictTone(record) }
            : STATUS_ICONS[record.status])}
          title={describeGrade(t, record)}
          subtitle={describeStatus(t, record)}
          value={formatLitres(record.decilitres)}
          valueColor={isReversed(record) ? 'textSecondary' : 'text'}
          valueCaption={
            isToday ? formatTime(record.redeemedAt) : formatRelativeDay(record.redeemedAt, now)
          }
          onPress={onPress}
        />
      </ListCard>
    </View>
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

export function ShiftScreen() {
  const { t } = useTranslation('attendant');
  const dispatch = useDispatch();
  const now = useDeviceTime();
  const isOnline = useIsOnline();
  const { shift, query } = useShift();
  const otherQueueLength = useSelector(selectOtherQueueLength);
  const hasUnseenConflicts = useSelector(selectUnseenConflictCount) > 0;
  const [selectedId, setSelectedId] = useState(null);
  const rows = listRows(shift);
  const selectedRecord = rows.find(({ record }) => record.id === selectedId)?.record;

  useEffect(() => {
    if (hasUnseenConflicts) {
      dispatch(markConflictsSeen());
    }
  }, [dispatch, hasUnseenConflicts]);

  return (
    <Screen frame="dark" title={t('shift.title')} isScrollable={false}>
      <ScreenList
        data={rows}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item }) => (
          <RedemptionRow row={item} now={now} onPress={() => setSelectedId(item.record.id)} />
        )}
        onRefresh={() => dispatch(syncQueue()).then(query.refetch)}
        ListHeaderComponent={
          <View className="gap-3">
            {isOnline ? <QueueBanner /> : <OfflineBanner message={t('shift.offline')} />}
            <StaleDataBanner query={query} />
            {otherQueueLength > 0 && (
              <Banner tone="neutral" message={t('queue.others', { count: otherQueueLength })} />
            )}
            {rows.length > 0 && <ShiftTotals shift={shift} />}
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
