import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, PeriodSwitcher, Skeleton, Text, TextLink } from '../../components';
import { formatMonth } from '../../features/Activity/months';
import { useIsOnline } from '../../hooks/useIsOnline';
import { toCents } from '../../utils/money';
import { MonthChart } from './MonthChart';

const TOTALS_HEIGHT = 150;

function Total({ label, value }) {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} className="grow">
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
    </View>
  );
}

function Totals({ query, month, chart, listFigures, onMove }) {
  const { t } = useTranslation('activity');
  const isOnline = useIsOnline();

  if (!query.data) {
    return query.isError || !isOnline ? (
      <View className="flex-row items-center gap-3">
        <Text variant="secondary" color="textSecondary" className="flex-1">
          {t('totals.failed')}
        </Text>
        <TextLink label={t('actions.retry')} onPress={() => query.refetch()} />
      </View>
    ) : (
      <Skeleton height={TOTALS_HEIGHT} />
    );
  }
  const selectedIndex = query.data.findIndex((totals) => totals.month === month);

  return (
    <View className="gap-3.5">
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {listFigures(query.data[selectedIndex]).map((figure) => (
          <Total key={figure.label} {...figure} />
        ))}
      </View>
      <MonthChart
        label={chart.label}
        height={chart.height}
        bars={query.data.map((totals) => ({
          month: totals.month,
          cents: toCents(totals[chart.field]),
        }))}
        selectedIndex={selectedIndex}
        onSelect={(index) => onMove(index - selectedIndex)}
      />
    </View>
  );
}

/**
 * `query` holds the six months of totals that include `month`. `onChange` gets a `monthsAgo`.
 * `chart` is `{label, field, height}`, and `listFigures(totals)` returns `{label, value}` pairs.
 * `caption` says what the totals cover.
 */
export function MonthCard({ month, caption, monthsAgo, onChange, ...totalsProps }) {
  const { t } = useTranslation('activity');
  const moveBy = (monthCount) => onChange(monthsAgo - monthCount);

  return (
    <Card isPadded={false} className="px-4 pb-3 pt-1">
      <PeriodSwitcher
        title={formatMonth(month)}
        previousLabel={t('totals.previousMonth')}
        nextLabel={t('totals.nextMonth')}
        isLatest={monthsAgo === 0}
        onMove={moveBy}
      />
      {caption && (
        <Text variant="caption" color="textSecondary" className="-mt-2.5 mx-9 pb-2.5 text-center">
          {caption}
        </Text>
      )}
      <Totals {...totalsProps} month={month} onMove={moveBy} />
    </Card>
  );
}
