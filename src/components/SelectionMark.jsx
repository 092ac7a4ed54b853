import { View } from 'react-native';

import { Icon } from './Icon';

/** The visual state of a 'radio', 'checkbox' or 'switch'. The pressable around it has the role. */
export function SelectionMark({ type, isChecked }) {
  if (type === 'switch') {
    return (
      <View
        className={`h-8 w-[52px] justify-center rounded-full border-2 px-0.5 ${isChecked ? 'items-end border-accent bg-accent' : 'items-start border-textSecondary bg-surfaceMuted'}`}
      >
        <View
          className={`rounded-full ${isChecked ? 'h-6 w-6 bg-surface' : 'm-1 h-4 w-4 bg-textSecondary'}`}
        />
      </View>
    );
  }
  const shapeClass = type === 'radio' ? 'rounded-full' : 'rounded-lg';
  const colorClass = isChecked ? 'border-accent bg-accent' : 'border-textSecondary';

  return (
    <View className={`h-6 w-6 items-center justify-center border-2 ${shapeClass} ${colorClass}`}>
      {isChecked && type === 'radio' && <View className="h-2 w-2 rounded-full bg-surface" />}
      {isChecked && type === 'checkbox' && <Icon name="checkmark" size={16} color="surface" />}
    </View>
  );
}
