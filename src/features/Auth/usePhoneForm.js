import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getErrorText } from '../../utils/errorText';
import { EMPTY_PHONE_INPUT, parsePhoneInput } from '../../utils/phone';

/**
 * A form that sends a code to a typed number. `requestCode` resolves as in codeRequests.js, and
 * `onSent` gets the SentCode. `fieldProps` are for a PhoneField; `error` is the server's refusal.
 */
export function usePhoneForm({ requestCode, onSent }) {
  const { t } = useTranslation('auth');
  const [phoneInput, setPhoneInput] = useState(EMPTY_PHONE_INPUT);
  const [isInvalid, setIsInvalid] = useState(false);
  const [error, setError] = useState(null);

  const [sendCode, isSending] = useAsyncAction(async () => {
    const phone = parsePhoneInput(phoneInput);
    setIsInvalid(!phone);
    setError(null);
    if (!phone) return;
    // The next screen's KeyboardAvoidingView ignores a keyboard that is already open.
    Keyboard.dismiss();
    const result = await requestCode(phone);
    if (result.error) {
      setError(result.error);
    } else {
      onSent(result.sentCode);
    }
  });

  function changePhoneInput(input) {
    setPhoneInput(input);
    setIsInvalid(false);
    setError(null);
  }

  const invalidText = phoneInput.text.trim() ? t('phone.invalid') : t('welcome.phoneRequired');
  const fieldProps = {
    value: phoneInput,
    error: isInvalid ? invalidText : error && getErrorText(error),
    returnKeyType: 'send',
    onChange: changePhoneInput,
    onSubmitEditing: sendCode,
  };
  return { fieldProps, error, sendCode, isSending };
}
