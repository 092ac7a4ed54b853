import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  NextPageState,
  OfflineBanner,
  QueryState,
  Screen,
  ScreenList,
  Skeleton,
  StaleDataBanner,
  Text,
} from '../../components';
import { TYPE_FILTERS } from '../../features/Activity/filters';
import { toMonth } from '../../features/Activity/months';
import { useMonthTotals } from '../../features/Activity/useMonthTotals';
import { useServerTime } from '../../hooks/useServerTime';
import { useGetActivityInfiniteQuery } from '../../services/Activity/activityApi';
import { flattenPages } from '../../services/pagination';
import { isOnHarareTime, toDayKey } from '../../utils/dates';
import { formatVolume } from '../../utils/litres';
import { formatAmount, toCents } from '../../utils/money';
import { ActivityDay } from './ActivityDay';
import { ActivityFilters } from './ActivityFilters';
import { MonthCard } from './MonthCard';
import { NoActivity } from './NoActivity';
import { StatementSheet } from './StatementSheet';

const NO_FILTERS = { monthsAgo: 0, type: undefined, grade: undefined };

const CHART_HEIGHT = 56;

/** A day `startsMonth` when it is in another month than the day before it, or than `firstMonth`. */
function groupByDay(entries, firstMonth) {
  const days = [];
  for (const entry of entries) {
    const key = toDayKey(entry.at);
    if (days.at(-1)?.key !== key) {
      const month = toMonth(entry.at);
      const startsMonth = month !== (days.at(-1)?.month ?? firstMonth);
      days.push({ key, month, startsMonth, entries: [] });
    }
    days.at(-1).entries.push(entry);
  }
  return days;
}

function listFigures({ spent, litresBought, litresUsed, refunded }, t) {
  const refunds = { label: t('totals.refunded'), value: formatAmount(refunded) };
  return [
    { label: t('totals.spent'), value: formatAmount(spent) },
    { label: t('totals.bought'), value: formatVolume(litresBought) },
    { label: t('totals.used'), value: formatVolume(litresUsed) },
    ...(toCents(refunded) > 0 ? [refunds] : []),
  ];
}

export function ActivityScreen() {
  const { t } = useTranslation('activity');
  const now = useServerTime();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isStatementOpen, setIsStatementOpen] = useState(false);
  const updateFilters = (changes) => setFilters({ ...filters, ...changes });

  const { monthsAgo, type, grade } = filters;
  const { month, lastMonth, query: totalsQuery } = useMonthTotals({ monthsAgo, grade });
  const activityQuery = useGetActivityInfiniteQuery({
    type: TYPE_FILTERS[type],
    grade,
    // The current month's list continues into the earlier months.
    month: monthsAgo > 0 ? month : undefined,
  });
  // A query's `data` is the previous filter's result while the next loads.
  const listQuery = { ...activityQuery, data: activityQuery.currentData };
  const isFiltered = Boolean(monthsAgo || type || grade);
  const days = groupByDay(flattenPages(listQuery.data), month);
  const hasNoHistory = Boolean(listQuery.data) && !isFiltered && days.length === 0;

  return (
    <Screen
      title={t('tabs.Activity')}
      isScrollable={false}
      action={{
        icon: 'download-outline',
        label: t('statement.open'),
        onPress: () => setIsStatementOpen(true),
      }}
    >
      <ScreenList
        testID="activity-list"
        data={days}
        renderItem={({ item }) => <ActivityDay day={item} now={now} />}
        onRefresh={() => Promise.all([listQuery.refetch(), totalsQuery.refetch()])}
        onEndReached={() =>
          listQuery.hasNextPage && !listQuery.isError && listQuery.fetchNextPage()
        }
        ListHeaderComponent={
          <View className="gap-3">
            {listQuery.data && <OfflineBanner />}
            <StaleDataBanner query={listQuery} otherQueries={[totalsQuery]} />
            {!hasNoHistory && (
              <>
                <MonthCard
                  query={totalsQuery}
                  month={month}
                  caption={
                    grade
                      ? t('totals.oneGrade', { grade: t(`grades.${grade}`) })
                      : t('totals.allGrades')
                  }
                  monthsAgo={monthsAgo}
                  chart={{ label: t('totals.chart'), field: 'spent', height: CHART_HEIGHT }}
                  listFigures={(totals) => listFigures(totals, t)}
                  onChange={(value) => updateFilters({ monthsAgo: value })}
                />
                <ActivityFilters filters={filters} onChange={updateFilters} />
                {!isOnHarareTime() && (
                  <Text variant="secondary" color="textSecondary">
                    {t('dates.zoneNote')}
                  </Text>
                )}
              </>
            )}
          </View>
        }
        ListEmptyComponent={
          <View className="grow gap-3">
            <QueryState query={listQuery} skeleton={<Skeleton count={4} />}>
              {() => <NoActivity isFiltered={isFiltered} onReset={() => setFilters(NO_FILTERS)} />}
            </QueryState>
          </View>
        }
        ListFooterComponent={<NextPageState query={listQuery} />}
      />
      {isStatementOpen && (
        <StatementSheet
          initialMonth={month}
          lastMonth={lastMonth}
          onClose={() => setIsStatementOpen(false)}
        />
      )}
    </Screen>
  );
}
