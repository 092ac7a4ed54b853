import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, GradeSurface, Quantity, Text } from '../../components';
import { gradeColors } from '../../constants/theme';
import { formatLitres } from '../../utils/litres';
import { formatMoney } from '../../utils/money';
import { describeTotal } from './shiftText';

function GradeTotal({ total }) {
  const { t } = useTranslation('attendant');
  const name = t(`grades.${total.grade}`);

  return (
    <GradeSurface
      grade={total.grade}
      role="group"
      accessible
      aria-label={describeTotal(name, total)}
      className="min-w-[30%] grow rounded-field border border-border px-2.5 py-2.5"
    >
      <Text variant="captionBold" style={{ color: gradeColors[total.grade].accent }}>
        {name}
      </Text>
      <Text variant="section" color="onCharcoal">
        {formatLitres(total.decilitres)}
      </Text>
      {total.cents !== null && (
        <Text variant="secondary" color="onCharcoal">
          {formatMoney(total.cents)}
        </Text>
      )}
    </GradeSurface>
  );
}

export function ShiftTotals({ summary: { total, gradeTotals } }) {
  const { t } = useTranslation('attendant');

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Quantity decilitres={total.decilitres} />
        <View className="ml-auto items-end">
          {total.cents !== null && <Text variant="heading">{formatMoney(total.cents)}</Text>}
          <Text variant="secondary" color="textSecondary">
            {t('shift.count', { count: total.count })}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {gradeTotals.map((gradeTotal) => (
          <GradeTotal key={gradeTotal.grade} total={gradeTotal} />
        ))}
      </View>
      <Text variant="secondary" color="textSecondary">
        {t('shift.totalsNote')}
      </Text>
    </Card>
  );
}
