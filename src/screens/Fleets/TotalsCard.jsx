import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '../../components';
import { sumByGrade, TOTAL_NAMES } from '../../features/Fleets/driverTotals';
import { formatLitres } from '../../utils/litres';

function GradeTotals({ totals }) {
  const { t } = useTranslation('fleets');
  const releasedDecilitres = totals.assigned - totals.used - totals.left;

  return (
    <View className="gap-2">
      {totals.grade && <Text variant="bodyBold">{t(`grades.${totals.grade}`)}</Text>}
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {TOTAL_NAMES.map((name) => (
          <View key={name} accessible className="min-w-[29%]">
            <Text variant="secondary" color="textSecondary">
              {t(`totals.${name}`)}
            </Text>
            <Text variant="heading" color={name === 'left' ? 'accent' : 'text'}>
              {formatLitres(totals[name])}
            </Text>
          </View>
        ))}
      </View>
      <View aria-hidden className="h-2 flex-row overflow-hidden rounded-full bg-surfaceMuted">
        <View
          className="rounded-full bg-primary"
          style={{ width: `${(100 * totals.left) / totals.assigned}%` }}
        />
      </View>
      {releasedDecilitres > 0 && (
        <Text variant="secondary" color="textSecondary">
          {t('totals.released', { litres: formatLitres(releasedDecilitres) })}
        </Text>
      )}
    </View>
  );
}

/** The litres of each grade assigned to, used by and left with `drivers`. */
export function TotalsCard({ drivers, children }) {
  return (
    <Card className="gap-4">
      {sumByGrade(drivers).map((totals) => (
        <GradeTotals key={String(totals.grade)} totals={totals} />
      ))}
      {children}
    </Card>
  );
}
