import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** A choice by default. With `hasMenu` it is a button that opens a sheet. */
export function Chip({
  label,
  isSelected = false,
  hasMenu = false,
  onPress,
  textVariant = 'bodyBold',
  maxFontSizeMultiplier,
  className = '',
  ...props
}) {
  const color = isSelected ? 'background' : 'text';

  return (
    <Pressable
      role={hasMenu ? 'button' : 'radio'}
      aria-checked={hasMenu ? undefined : isSelected}
      onPress={() => onPress()}
      className={`min-h-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-sheet border px-3.5 py-1 active:opacity-70 ${isSelected ? 'border-text bg-text' : 'border-border bg-surface'} ${className}`}
      {...props}
    >
      <Text
        variant={textVariant}
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className="shrink text-center"
      >
        {label}
      </Text>
      {hasMenu && <Icon name="chevron-down" size={16} color={color} />}
    </Pressable>
  );
}
