import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { ThemeScope, useTheme } from '../features/Theme/ThemeScope';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';

function InputBox({
  isInvalid,
  icon,
  leading,
  trailing,
  inputClassName = 'font-jakarta-medium',
  onFocus,
  onBlur,
  ...props
}) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-accent' : 'border-fieldBorder';

  return (
    <View
      className={`min-h-14 flex-row items-center gap-2.5 rounded-field border-[1.5px] bg-surface px-4 ${isInvalid ? 'border-danger' : validBorderClass}`}
    >
      {icon ? <Icon name={icon} color="textSecondary" /> : leading}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={`min-h-12 w-0 flex-1 py-2 text-[17px] ${inputClassName}`}
        style={{ color: colors.text }}
        {...props}
      />
      {trailing}
    </View>
  );
}

/**
 * A labelled TextInput, which gets the remaining props. `error` and `hint` are shown below it.
 * `isAlwaysLight` keeps the box white on a dark screen.
 */
export function TextField({
  label,
  isLabelHidden = false,
  isAlwaysLight = false,
  error,
  hint,
  className = '',
  ...props
}) {
  const { scheme } = useTheme();

  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <Text variant="secondaryBold" color="textSecondary">
          {label}
        </Text>
      )}
      <ThemeScope scheme={isAlwaysLight ? 'light' : scheme} className="w-full">
        <InputBox
          aria-label={label}
          isInvalid={Boolean(error)}
          keyboardAppearance={scheme}
          {...props}
        />
      </ThemeScope>
      {Boolean(error) && <FieldError message={error} />}
      {!error && Boolean(hint) && (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}
