import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { Card, ChipGroup, FieldError, IconButton, Text } from '../../components';
import { fontSizes } from '../../constants/theme';
import { MAX_LITRES, MIN_LITRES } from '../../features/Purchases/order';
import { useTheme } from '../../features/Theme/ThemeScope';
import { formatLitres, parseLitres } from '../../utils/litres';

const PRESET_LITRES = [10, 20, 40, 60];
const MAX_FONT_SCALE = 1.3;
const DIGIT_WIDTH = fontSizes.quantity[0] * 0.66;

function LitresInput({ text, isInvalid, onChange }) {
  const { t } = useTranslation('purchases');
  const { scheme } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  return (
    <View className="flex-1 flex-row items-end justify-center gap-1">
      <TextInput
        aria-label={t('buy.litresLabel')}
        aria-invalid={isInvalid}
        inputMode="numeric"
        keyboardAppearance={scheme}
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={text}
        onChangeText={onChange}
        className={`min-h-14 shrink border-b-2 p-0 text-center font-jakarta-extrabold text-[44px] text-text outline-none ${isInvalid ? 'border-danger' : 'border-border focus:border-accent'}`}
        // A TextInput does not size itself to its text.
        style={{ width: Math.max(text.length, 2) * DIGIT_WIDTH * fontScale + 8 }}
      />
      <Text variant="heading" className="pb-1.5">
        {t('litres.unit')}
      </Text>
    </View>
  );
}

export function LitresPicker({ text, errorKey, onChange }) {
  const { t } = useTranslation('purchases');
  const litres = (parseLitres(text).decilitres ?? 0) / 10;
  const setLitres = (value) => onChange(String(Math.min(Math.max(value, MIN_LITRES), MAX_LITRES)));

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="remove"
          variant="accent"
          label={t('buy.decrease')}
          disabled={litres <= MIN_LITRES}
          onPress={() => setLitres(Math.ceil(litres) - 1)}
        />
        <LitresInput text={text} isInvalid={Boolean(errorKey)} onChange={onChange} />
        <IconButton
          icon="add"
          variant="accent"
          label={t('buy.increase')}
          disabled={litres >= MAX_LITRES}
          onPress={() => setLitres(Math.floor(litres) + 1)}
        />
      </View>
      {errorKey && <FieldError message={t(errorKey, { min: MIN_LITRES, max: MAX_LITRES })} />}
      <ChipGroup
        isStretched
        label={t('buy.presetsLabel')}
        options={PRESET_LITRES.map((value) => ({ value, label: formatLitres(value * 10) }))}
        value={litres}
        onChange={setLitres}
      />
    </Card>
  );
}
