import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '../../components';
import { formatMonth, formatShortMonth } from '../../features/Activity/months';
import { formatCompactMoney, formatMoney } from '../../utils/money';

const MIN_BAR_HEIGHT = 4;

function BarLabel({ isSelected, children }) {
  return (
    <Text
      variant={isSelected ? 'captionBold' : 'caption'}
      color={isSelected ? 'text' : 'textSecondary'}
      maxFontSizeMultiplier={1.2}
      numberOfLines={1}
      adjustsFontSizeToFit
      className="text-center"
    >
      {children}
    </Text>
  );
}

function getBarClass(cents, isSelected) {
  if (cents < 0) {
    return isSelected ? 'bg-warning' : 'bg-chartLossBar';
  }
  return isSelected ? 'bg-accent' : 'bg-chartBar';
}

/** `lossHeight` is the room below the baseline, where a negative bar hangs. */
function Bar({ month, cents, height, lossHeight, isSelected, onPress }) {
  const { t } = useTranslation('activity');
  const bar = (
    <View className={`mx-1 rounded-md ${getBarClass(cents, isSelected)}`} style={{ height }} />
  );

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('totals.bar', { month: formatMonth(month), amount: formatMoney(cents) })}
      onPress={onPress}
      className="min-h-12 flex-1 justify-end gap-0.5 active:opacity-60"
    >
      <BarLabel isSelected={isSelected}>{formatCompactMoney(cents)}</BarLabel>
      {cents >= 0 && bar}
      <View style={{ height: lossHeight }}>{cents < 0 && bar}</View>
      <BarLabel isSelected={isSelected}>{formatShortMonth(month)}</BarLabel>
    </Pressable>
  );
}

/** A selectable bar for each of `bars`, which are `{month, cents}`. `height` spans all bars. */
export function MonthChart({ label, bars, height, selectedIndex, onSelect }) {
  const values = bars.map(({ cents }) => cents);
  const lowestCents = Math.min(0, ...values);
  const rangeCents = Math.max(1, Math.max(0, ...values) - lowestCents);
  const toHeight = (cents) => Math.max(MIN_BAR_HEIGHT, (Math.abs(cents) / rangeCents) * height);

  return (
    <View role="radiogroup" aria-label={label} className="-mx-1 flex-row">
      {bars.map((bar, index) => (
        <Bar
          key={bar.month}
          {...bar}
          height={toHeight(bar.cents)}
          lossHeight={lowestCents < 0 ? toHeight(lowestCents) : 0}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </View>
  );
}
