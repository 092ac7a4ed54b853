import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Chip } from './Chip';

// Up to this text size, narrow padding fits four chips in one row of a small phone.
const MAX_NARROW_FONT_SCALE = 1.3;

/**
 * One choice among `options`, each `{value, label}`. The chips fill each row and wrap. With
 * `isSingleRow` their text grows less instead, and the row scrolls under the page margins.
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
  const sizeClass = hasTwoColumns ? 'min-w-[48%] !px-2.5' : `min-w-12 ${isNarrow ? '!px-1.5' : ''}`;
  const chips = options.map((option) => (
    <Chip
      key={option.label}
      label={option.label}
      isSelected={option.value === value}
      maxFontSizeMultiplier={isSingleRow ? MAX_NARROW_FONT_SCALE : undefined}
      className={`grow ${sizeClass}`}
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
