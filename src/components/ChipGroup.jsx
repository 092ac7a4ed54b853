import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Chip } from './Chip';

// Up to this text size, narrow padding fits four chips in one row of a small phone.
const MAX_NARROW_FONT_SCALE = 1.3;

/**
 * One choice among `options`, each `{value, label}`. The chips fill each row and wrap. With
 * `isSingleRow` their text grows less instead, and the row scrolls under the page margins.
 * `hasTwoColumns` makes an even grid, which has one column with large text.
 */
export function ChipGroup({
  label,
  options,
  value,
  isSingleRow = false,
  hasTwoColumns = false,
  onChange,
}) {
  const { fontScale } = useWindowDimensions();
  const isNarrow = isSingleRow || fontScale <= MAX_NARROW_FONT_SCALE;
  const gridClass = isNarrow ? 'basis-2/5 !px-2' : 'basis-full';
  const rowClass = isNarrow ? 'min-w-12 !px-1.5' : 'min-w-12';
  const chips = options.map((option) => (
    <Chip
      key={option.label}
      label={option.label}
      isSelected={option.value === value}
      maxFontSizeMultiplier={isSingleRow ? MAX_NARROW_FONT_SCALE : undefined}
      textVariant={hasTwoColumns ? 'secondaryBold' : 'bodyBold'}
      className={`grow ${hasTwoColumns ? gridClass : rowClass}`}
      onPress={() => onChange(option.value)}
    />
  ));

  return isSingleRow ? (
    <View role="radiogroup" aria-label={label} className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-1.5 px-5"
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
