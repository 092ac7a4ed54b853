import { View } from 'react-native';

import { Chip } from './Chip';

/** One choice among `options`, each `{value, label}`. With `isStretched` the chips fill each row. */
export function ChipGroup({ label, options, value, isStretched = false, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          className={isStretched ? 'grow !px-1.5' : ''}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
