import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '../../components';
import { formatLitres, toDecilitres } from '../../utils/litres';

const TOTAL_NAMES = ['assigned', 'used', 'left'];

/** The litres assigned to, used by and left with `drivers`. */
export function TotalsCard({ drivers, children }) {
  const { t } = useTranslation('fleets');
  const totals = Object.fromEntries(
    TOTAL_NAMES.map((name) => [
      name,
      drivers.reduce((total, driver) => total + toDecilitres(driver[`${name}Litres`]), 0),
    ]),
  );
  const releasedDecilitres = totals.assigned - totals.used - totals.left;

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {TOTAL_NAMES.map((name) => (
          <View key={name} accessible className="grow">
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
      {children}
    </Card>
  );
}
