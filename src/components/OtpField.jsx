import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';
import { useReducedMotion } from 'react-native-reanimated';

import { fontFamilies, fontSizes } from '../constants/theme';
import { useTheme } from '../features/Theme/ThemeScope';
import { extractDigitCode } from '../utils/typedText';
import { FieldError } from './FieldError';

export const OTP_LENGTH = 6;
const BOX_RADIUS = 12;

/** Six boxes with SMS autofill. `ref.current.clear()` empties and focuses them. */
export function OtpField({ ref, label, error, onChange, onFilled }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const inputRef = useRef(null);

  useImperativeHandle(ref, () => ({
    clear() {
      inputRef.current?.setValue('');
      inputRef.current?.focus();
    },
  }));

  return (
    <View className="gap-3">
      <OtpInput
        ref={inputRef}
        numberOfDigits={OTP_LENGTH}
        focusColor={error ? colors.danger : colors.accent}
        hideStick={isMotionReduced}
        onTextChange={onChange}
        onFilled={onFilled}
        textProps={{ maxFontSizeMultiplier: 1.4 }}
        textInputProps={{
          'aria-label': label,
          maxLength: undefined,
          onChangeText: (text) => inputRef.current.setValue(extractDigitCode(text, OTP_LENGTH)),
        }}
        theme={{
          containerStyle: { gap: 8 },
          pinCodeContainerStyle: {
            flex: 1,
            borderWidth: 1.5,
            borderRadius: BOX_RADIUS,
            borderColor: error ? colors.danger : colors.fieldBorder,
            backgroundColor: colors.surface,
          },
          pinCodeTextStyle: {
            color: colors.text,
            fontFamily: fontFamilies.extrabold,
            fontSize: fontSizes.title[0],
          },
        }}
      />
      {Boolean(error) && <FieldError message={error} />}
    </View>
  );
}
