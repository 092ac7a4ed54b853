import { Pressable } from 'react-native';

import { useAsyncAction } from '../hooks/useAsyncAction';
import { Icon } from './Icon';
import { Text } from './Text';

/** A text action with a 48-point target. It ignores taps while a promise from `onPress` is pending. */
export function TextLink({
  label,
  onPress,
  icon,
  color = 'accent',
  disabled = false,
  maxFontSizeMultiplier,
  className = '',
  ...props
}) {
  const [handlePress, isPending] = useAsyncAction(onPress);
  const isDisabled = disabled || isPending;
  const labelColor = isDisabled ? 'textSecondary' : color;

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => handlePress()}
      className={`min-h-12 min-w-12 flex-row items-center gap-2 active:opacity-60 ${className}`}
      {...props}
    >
      {icon && <Icon name={icon} size={20} color={labelColor} />}
      <Text
        variant="bodyBold"
        color={labelColor}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  );
}
