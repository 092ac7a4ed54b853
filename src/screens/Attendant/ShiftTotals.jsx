import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, GradeSurface, Quantity, Text } from '../../components';
import { gradeColors } from '../../constants/theme';
import { formatLitres } from '../../utils/litres';

export function ShiftTotals({ shift: { redemptionCount, totalDecilitres, gradeTotals } }) {
  const { t } = useTranslation('attendant');

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Quantity decilitres={totalDecilitres} />
        <Text variant="bodyBold" color="textSecondary">
          {t('shift.count', { count: redemptionCount })}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {gradeTotals.map(({ grade, decilitres }) => {
          const [name, litres] = [t(`grades.${grade}`), formatLitres(decilitres)];
          return (
            <GradeSurface
              key={grade}
              grade={grade}
              role="group"
              accessible
              aria-label={t('shift.gradeTotal', { grade: name, litres })}
              className="min-w-[30%] grow rounded-field border border-border px-2.5 py-2.5"
            >
              <Text variant="captionBold" style={{ color: gradeColors[grade].accent }}>
                {name}
              </Text>
              <Text variant="section" color="onCharcoal">
                {litres}
              </Text>
            </GradeSurface>
          );
        })}
      </View>
      <Text variant="secondary" color="textSecondary">
        {t('shift.totalsNote')}
      </Text>
    </Card>
  );
}
