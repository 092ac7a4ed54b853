import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getCountry } from '../utils/countries';
import { parsePhone, toPhoneInput } from '../utils/phone';
import { CountryPicker } from './CountryPicker';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextField } from './TextField';

// Larger text would clip the last digits.
const MAX_FONT_SCALE = 1.5;

function CountryButton({ countryCode, onPress }) {
  const { t } = useTranslation();
  const { name, callingCode } = getCountry(countryCode);

  return (
    <Pressable
      role="button"
      aria-label={t('phone.countryButton', { country: name, callingCode })}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-1.5 active:opacity-60"
    >
      <Text variant="section" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        +{callingCode}
      </Text>
      <Icon name="chevron-down" size={18} />
      <View className="ml-1 h-6 w-px bg-border" />
    </Pressable>
  );
}

/** `value` is `{country, text}`: start from EMPTY_PHONE_INPUT and read it with `parsePhoneInput`. */
export function PhoneField({ value, onChange, label, ...props }) {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function changeText(text) {
    // A complete international number selects its own country.
    const phone = text.includes('+') && parsePhone(text, value.country);
    onChange(phone ? toPhoneInput(phone) : { ...value, text });
  }

  function selectCountry(country) {
    setIsPickerVisible(false);
    onChange({ ...value, country });
  }

  return (
    <View>
      <TextField
        label={label ?? t('phone.label')}
        placeholder={t('phone.placeholder')}
        inputMode="tel"
        autoComplete="tel"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value.text}
        onChangeText={changeText}
        leading={
          <CountryButton countryCode={value.country} onPress={() => setIsPickerVisible(true)} />
        }
        {...props}
      />
      <CountryPicker
        isVisible={isPickerVisible}
        selectedCode={value.country}
        onSelect={selectCountry}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}
