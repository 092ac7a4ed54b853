import { View } from 'react-native';

import { Chip } from '../../components';

/** One choice among `options`, each `{value, label}`. */
export function ChoiceChips({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          className="grow !px-2"
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
