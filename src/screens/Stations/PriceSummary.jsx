import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradeSurface, Text } from '../../components';
import { gradeColors } from '../../constants/theme';
import { usePrices } from '../../features/Stations/usePrices';
import { formatPrice } from '../../utils/money';

/** Today's price of a litre of each grade. It renders once the prices are known. */
export function PriceSummary() {
  const { t } = useTranslation('stations');
  const { prices, isStale } = usePrices();

  if (!prices?.length) {
    return null;
  }
  return (
    <View className="gap-2">
      <Text variant="secondaryBold" color="textSecondary">
        {t(isStale ? 'public.lastPrices' : 'public.prices')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {prices.map(({ grade, pricePerLitre }) => (
          <GradeSurface key={grade} grade={grade} className="min-w-[30%] grow rounded-field p-3">
            <Text variant="secondaryBold" style={{ color: gradeColors[grade].accent }}>
              {t(`grades.${grade}`)}
            </Text>
            <Text variant="heading" color="onCharcoal">
              {formatPrice(pricePerLitre)}
            </Text>
          </GradeSurface>
        ))}
      </View>
    </View>
  );
}
