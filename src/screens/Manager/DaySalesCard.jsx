import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  GradeSurface,
  PeriodSwitcher,
  Quantity,
  QueryState,
  Skeleton,
  Text,
} from '../../components';
import { gradeColors } from '../../constants/theme';
import { formatSalesAmount } from '../../features/Manager/managerText';
import { formatVolume, toDecilitres } from '../../utils/litres';
import { formatAmount } from '../../utils/money';

const TOTALS_HEIGHT = 132;

function Totals({ sales: { total, grades } }) {
  const { t } = useTranslation('manager');

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Quantity decilitres={toDecilitres(total.litres)} />
        <View className="ml-auto items-end">
          <Text testID="day-amount" variant="section">
            {formatSalesAmount(total)}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {t('fillCount', { count: total.fillCount })}
          </Text>
        </View>
      </View>
      {grades.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {grades.map(({ grade, total: { litres, amount } }) => (
            <GradeSurface
              key={grade}
              grade={grade}
              className="min-w-[30%] grow rounded-field p-2.5"
            >
              <Text variant="secondary" style={{ color: gradeColors[grade].accent }}>
                {t(`grades.${grade}`)}
              </Text>
              <Text variant="bodyBold" color="onCharcoal">
                {formatVolume(litres)}
              </Text>
              <Text variant="caption" color="onCharcoalSecondary">
                {formatAmount(amount)}
              </Text>
            </GradeSurface>
          ))}
        </View>
      )}
      {total.unpricedFillCount > 0 && (
        <Text variant="secondary" color="textSecondary">
          {t('sales.unpriced', { count: total.unpricedFillCount })}
        </Text>
      )}
    </>
  );
}

/** `onMove` gets -1 for the previous day and 1 for the next. */
export function DaySalesCard({ title, isToday, query, onMove }) {
  const { t } = useTranslation('manager');

  return (
    <Card isPadded={false} className="gap-2 px-4 pb-4 pt-1">
      <PeriodSwitcher
        title={title}
        previousLabel={t('sales.previousDay')}
        nextLabel={t('sales.nextDay')}
        isLatest={isToday}
        className="-mb-1"
        onMove={onMove}
      />
      <QueryState query={query} skeleton={<Skeleton height={TOTALS_HEIGHT} />}>
        {(sales) => <Totals sales={sales} />}
      </QueryState>
    </Card>
  );
}
