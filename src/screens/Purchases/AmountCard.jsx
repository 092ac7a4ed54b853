import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, useWindowDimensions, View } from 'react-native';

import { Card, ChipGroup, FieldError, Text } from '../../components';
import { fontSizes } from '../../constants/theme';
import { convertAmount } from '../../features/Purchases/orderAmount';
import { useTheme } from '../../features/Theme/ThemeScope';
import { formatLitres } from '../../utils/litres';
import { formatMoney } from '../../utils/money';

const PRESETS = {
  litres: [10, 20, 40, 60].map((value) => ({ value, label: formatLitres(value * 10) })),
  dollars: [10, 20, 50, 100].map((value) => ({ value, label: `$${value}` })),
};
const UNIT_SYMBOLS = { litres: 'L', dollars: '$' };
const MAX_FONT_SCALE = 1.3;
const DIGIT_WIDTH_RATIO = 0.64;
// Longer text is set smaller, so that it fits beside the unit switch on a small phone.
const MAX_LARGE_TEXT_LENGTH = 4;

function AmountInput({ amount: { unit, text }, isInvalid, onChangeText }) {
  const { t } = useTranslation('purchases');
  const { colors, scheme } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const variant = text.length > MAX_LARGE_TEXT_LENGTH ? 'display' : 'quantity';
  const [fontSize] = fontSizes[variant];
  const digitCount = Math.max(text.replace(/[.,]/, '').length, 1) + (/[.,]/.test(text) ? 0.6 : 0);

  return (
    <View className="flex-row items-center gap-0.5">
      {unit === 'dollars' && (
        <Text variant={variant} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {UNIT_SYMBOLS.dollars}
        </Text>
      )}
      <TextInput
        aria-label={t(`buy.units.${unit}`)}
        inputMode={unit === 'dollars' ? 'decimal' : 'numeric'}
        keyboardAppearance={scheme}
        placeholder="0"
        placeholderTextColor={colors.textSecondary}
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={text}
        onChangeText={onChangeText}
        className={`min-h-14 min-w-12 shrink border-b-2 p-0 font-jakarta-extrabold ${isInvalid ? 'border-danger' : 'border-fieldBorder focus:border-accent'}`}
        // A TextInput does not size itself to its text.
        style={{
          color: colors.text,
          fontSize,
          fontVariant: ['tabular-nums'],
          width: digitCount * DIGIT_WIDTH_RATIO * fontSize * fontScale + 4,
        }}
      />
      {unit === 'litres' && (
        <Text variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE} className="pt-4">
          {UNIT_SYMBOLS.litres}
        </Text>
      )}
    </View>
  );
}

function UnitSwitch({ value, onChange }) {
  const { t } = useTranslation('purchases');

  return (
    <View
      role="radiogroup"
      aria-label={t('buy.unitLabel')}
      className="flex-row rounded-full bg-surfaceMuted"
    >
      {Object.entries(UNIT_SYMBOLS).map(([unit, symbol]) => (
        <Pressable
          key={unit}
          role="radio"
          aria-label={t(`buy.chooseUnit.${unit}`)}
          aria-checked={unit === value}
          onPress={() => unit !== value && onChange(unit)}
          className="h-12 w-12 p-1 active:opacity-70"
        >
          <View
            className={`grow items-center justify-center rounded-full ${unit === value ? 'bg-text' : 'bg-surfaceMuted'}`}
          >
            <Text
              variant="section"
              color={unit === value ? 'background' : 'text'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {symbol}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

/** The order's litres or dollars, with what they come to. */
export function AmountCard({ order, onChange }) {
  const { t } = useTranslation('purchases');
  const { amount, amountError } = order;
  const changeText = (text) => onChange({ unit: amount.unit, text: String(text) });

  return (
    <Card isPadded={false} className="gap-2.5 px-4 pb-4 pt-2">
      <View className="gap-1">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <AmountInput
              amount={amount}
              isInvalid={Boolean(amountError)}
              onChangeText={changeText}
            />
          </View>
          <UnitSwitch
            value={amount.unit}
            onChange={(unit) => onChange(convertAmount(order, unit))}
          />
        </View>
        {amountError ? (
          <FieldError message={t(amountError.key, amountError.values)} />
        ) : (
          <Text variant="secondary" color="textSecondary" aria-live="polite">
            {t(amount.unit === 'dollars' ? 'buy.buys' : 'buy.total', {
              litres: formatLitres(order.litres * 10),
              amount: formatMoney(order.totalCents),
            })}
          </Text>
        )}
      </View>
      <ChipGroup
        label={t('buy.presetsLabel')}
        isSingleRow
        options={PRESETS[amount.unit]}
        value={Number(amount.text)}
        onChange={changeText}
      />
    </Card>
  );
}
