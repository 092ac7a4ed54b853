import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button, PhoneField } from '../../components';
import { useRequestOtp } from '../../features/Auth/useRequestOtp';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getErrorText } from '../../utils/errorText';
import { EMPTY_PHONE_INPUT, parsePhoneInput } from '../../utils/phone';

export function PhoneSignInForm() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const requestOtp = useRequestOtp();
  const [phoneInput, setPhoneInput] = useState(EMPTY_PHONE_INPUT);
  const [errorText, setErrorText] = useState(null);

  const [sendCode, isSending] = useAsyncAction(async () => {
    const phone = parsePhoneInput(phoneInput);
    if (!phone) {
      setErrorText(phoneInput.text.trim() ? t('phone.invalid') : t('welcome.phoneRequired'));
      return;
    }
    setErrorText(null);
    // The next screen's KeyboardAvoidingView ignores a keyboard that is already open.
    Keyboard.dismiss();
    const { resendAfterSeconds, error } = await requestOtp(phone);
    if (error) {
      setErrorText(getErrorText(error));
    } else {
      navigation.navigate('VerifyCode', { phone, resendAfterSeconds });
    }
  });

  function changePhoneInput(input) {
    setPhoneInput(input);
    setErrorText(null);
  }

  return (
    <View className="gap-4">
      <PhoneField
        isLabelHidden
        isAlwaysLight
        value={phoneInput}
        error={errorText}
        returnKeyType="send"
        onChange={changePhoneInput}
        onSubmitEditing={sendCode}
      />
      <Button label={t('welcome.sendCode')} isLoading={isSending} onPress={sendCode} />
    </View>
  );
}
