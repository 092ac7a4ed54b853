import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconButton, Skeleton, Text, TextLink } from '../../components';
import { formatMonth } from '../../features/Activity/months';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatLitres, toDecilitres } from '../../utils/litres';
import { formatMoney, toCents } from '../../utils/money';
import { SpendingChart } from './SpendingChart';

const TOTALS_HEIGHT = 132;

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

function Totals({ query, month, onMove }) {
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
  const { spent, litresBought, litresUsed } = query.data[selectedIndex];

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        <Total label={t('totals.spent')} value={formatMoney(toCents(spent))} />
        <Total label={t('totals.bought')} value={formatLitres(toDecilitres(litresBought))} />
        <Total label={t('totals.used')} value={formatLitres(toDecilitres(litresUsed))} />
      </View>
      <SpendingChart
        months={query.data}
        selectedIndex={selectedIndex}
        onSelect={(index) => onMove(index - selectedIndex)}
      />
    </View>
  );
}

/** `query` holds the six months of totals that include `month`. `onChange` gets a `monthsAgo`. */
export function MonthCard({ query, month, monthsAgo, onChange }) {
  const { t } = useTranslation('activity');
  const moveBy = (monthCount) => onChange(monthsAgo - monthCount);

  return (
    <Card isPadded={false} className="px-4 pb-3 pt-1">
      <View className="-mx-3 flex-row items-center">
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t('totals.previousMonth')}
          onPress={() => moveBy(-1)}
        />
        <Text role="heading" variant="bodyBold" className="flex-1 text-center">
          {formatMonth(month)}
        </Text>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={t('totals.nextMonth')}
          disabled={monthsAgo === 0}
          onPress={() => moveBy(1)}
        />
      </View>
      <Totals query={query} month={month} onMove={moveBy} />
    </Card>
  );
}
