import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Chip } from './Chip';

const MAX_FONT_SCALE_FOR_NARROW_CHIPS = 1.2;

/**
 * One choice among `options`, each `{value, label}`. The chips fill each row, and wrap unless
 * `isScrollable` keeps them in one row that scrolls under the page margins.
 */
export function ChipGroup({
  label,
  options,
  value,
  isScrollable = false,
  hasTwoColumns = false,
  onChange,
}) {
  // Narrow padding fits four chips in one row of a 320-wide phone.
  const isNarrow = useWindowDimensions().fontScale <= MAX_FONT_SCALE_FOR_NARROW_CHIPS;
  const narrowClass = hasTwoColumns ? 'basis-2/5 !px-1' : '!px-1.5';
  const chips = options.map((option) => (
    <Chip
      key={option.label}
      label={option.label}
      isSelected={option.value === value}
      className={`min-w-12 grow ${isNarrow ? narrowClass : ''}`}
      onPress={() => onChange(option.value)}
    />
  ));

  return isScrollable ? (
    <View role="radiogroup" aria-label={label} className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-2 px-5"
      >
        {chips}
      </ScrollView>
    </View>
  ) : (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {chips}
    </View>
  );
}
