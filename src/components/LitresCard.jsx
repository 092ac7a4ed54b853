import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { fontSizes } from '../constants/theme';
import { useTheme } from '../features/Theme/ThemeScope';
import { Card } from './Card';
import { FieldError } from './FieldError';
import { Text } from './Text';

const MAX_FONT_SCALE = 1.3;
const DIGIT_WIDTH = fontSizes.quantity[0] * 0.66;

function LitresInput({ label, value, isInvalid, ...props }) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  return (
    <View className="flex-1 flex-row items-end justify-center gap-1">
      <TextInput
        aria-label={label}
        inputMode="decimal"
        keyboardAppearance={scheme}
        placeholder="0"
        placeholderTextColor={colors.textSecondary}
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value}
        className={`min-h-14 shrink border-b-2 p-0 text-center font-jakarta-extrabold text-[44px] ${isInvalid ? 'border-danger' : 'border-fieldBorder focus:border-accent'}`}
        // A TextInput does not size itself to its text.
        style={{
          color: colors.text,
          width: Math.max(value.length, 2) * DIGIT_WIDTH * fontScale + 8,
        }}
        {...props}
      />
      <Text variant="heading" className="pb-1.5">
        {t('litres.unit')}
      </Text>
    </View>
  );
}

/**
 * A screen's main quantity, as a large TextInput that gets the remaining props. `leading` and
 * `trailing` flank it, and `children` follow its `error` or `hint`.
 */
export function LitresCard({ error, hint, leading, trailing, children, ...props }) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        {leading}
        <LitresInput isInvalid={Boolean(error)} {...props} />
        {trailing}
      </View>
      {Boolean(error) && <FieldError message={error} />}
      {!error && Boolean(hint) && (
        <Text variant="secondary" color="textSecondary" className="text-center">
          {hint}
        </Text>
      )}
      {children}
    </Card>
  );
}
