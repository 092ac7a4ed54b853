import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '../../components';
import { formatMonth, formatShortMonth } from '../../features/Activity/months';
import { formatMoney, toCents } from '../../utils/money';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 56;

function Bar({ totals, maxCents, isSelected, onPress }) {
  const { t } = useTranslation('activity');
  const cents = toCents(totals.spent);

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('totals.bar', { month: formatMonth(totals.month), amount: formatMoney(cents) })}
      onPress={onPress}
      className="min-h-12 flex-1 justify-end gap-1 px-1 active:opacity-60"
    >
      <View
        className={`rounded-md ${isSelected ? 'bg-accent' : 'bg-chartBar'}`}
        style={{ height: Math.max(MIN_BAR_HEIGHT, (cents / maxCents) * MAX_BAR_HEIGHT) }}
      />
      <Text
        variant={isSelected ? 'captionBold' : 'caption'}
        color={isSelected ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={1.3}
        className="text-center"
      >
        {formatShortMonth(totals.month)}
      </Text>
    </Pressable>
  );
}

export function SpendingChart({ months, selectedIndex, onSelect }) {
  const { t } = useTranslation('activity');
  const maxCents = Math.max(1, ...months.map(({ spent }) => toCents(spent)));

  return (
    <View role="radiogroup" aria-label={t('totals.chart')} className="-mx-1 flex-row">
      {months.map((totals, index) => (
        <Bar
          key={totals.month}
          totals={totals}
          maxCents={maxCents}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </View>
  );
}
