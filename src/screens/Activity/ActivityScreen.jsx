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
} from '../../components';
import { TYPE_FILTERS } from '../../features/Activity/filters';
import { addMonths, getLastChartMonth, toMonth } from '../../features/Activity/months';
import { useServerTime } from '../../hooks/useServerTime';
import {
  useGetActivityInfiniteQuery,
  useGetMonthTotalsQuery,
} from '../../services/Activity/activityApi';
import { flattenPages } from '../../services/pagination';
import { toDayKey } from '../../utils/dates';
import { ActivityDay } from './ActivityDay';
import { ActivityFilters } from './ActivityFilters';
import { MonthCard } from './MonthCard';
import { NoActivity } from './NoActivity';
import { StatementSheet } from './StatementSheet';

const NO_FILTERS = { monthsAgo: 0, type: undefined, grade: undefined };

function groupByDay(entries) {
  const days = [];
  for (const entry of entries) {
    const key = toDayKey(entry.at);
    if (days.at(-1)?.key !== key) {
      days.push({ key, entries: [] });
    }
    days.at(-1).entries.push(entry);
  }
  return days;
}

// A query's `data` is the previous filter's result while the next loads.
const withCurrentData = (query) => ({ ...query, data: query.currentData });

export function ActivityScreen() {
  const { t } = useTranslation('activity');
  const now = useServerTime();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isStatementOpen, setIsStatementOpen] = useState(false);
  const updateFilters = (changes) => setFilters({ ...filters, ...changes });

  const { monthsAgo, type, grade } = filters;
  const month = addMonths(toMonth(now), -monthsAgo);
  const lastMonth = getLastChartMonth(toMonth(now), monthsAgo);
  const totalsQuery = withCurrentData(useGetMonthTotalsQuery({ lastMonth, grade }));
  const listQuery = withCurrentData(
    // The current month's list continues into the earlier months.
    useGetActivityInfiniteQuery({
      type: TYPE_FILTERS[type],
      grade,
      month: monthsAgo > 0 ? month : undefined,
    }),
  );
  const isFiltered = Boolean(monthsAgo || type || grade);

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
        data={groupByDay(flattenPages(listQuery.data))}
        renderItem={({ item }) => <ActivityDay entries={item.entries} now={now} />}
        onRefresh={() => Promise.all([listQuery.refetch(), totalsQuery.refetch()])}
        onEndReached={() =>
          listQuery.hasNextPage && !listQuery.isError && listQuery.fetchNextPage()
        }
        ListHeaderComponent={
          <View className="gap-3">
            {listQuery.data && <OfflineBanner />}
            <StaleDataBanner query={listQuery} />
            <MonthCard
              query={totalsQuery}
              month={month}
              monthsAgo={monthsAgo}
              onChange={(value) => updateFilters({ monthsAgo: value })}
            />
            <ActivityFilters filters={filters} onChange={updateFilters} />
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
