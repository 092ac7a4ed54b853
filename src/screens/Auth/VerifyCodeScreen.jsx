import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button, OTP_LENGTH, OtpField, Screen, Text, TextLink } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { useRequestOtp } from '../../features/Auth/useRequestOtp';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCountdown } from '../../hooks/useCountdown';
import { isOutcomeUnknown } from '../../services/apiError';
import { useVerifyOtpMutation } from '../../services/Auth/authApi';
import { signedIn } from '../../state/sessionSlice';
import { formatCountdown } from '../../utils/dates';
import { getErrorText } from '../../utils/errorText';
import { formatPhone } from '../../utils/phone';
import { preventLineBreaks } from '../../utils/text';
import { showToast } from '../../utils/toast';

function ResendLink({ phone, initialSeconds, onSent, onError }) {
  const { t } = useTranslation('auth');
  const requestOtp = useRequestOtp();
  const [secondsLeft, restartCountdown] = useCountdown(initialSeconds);

  async function resendCode() {
    const { resendAfterSeconds, error } = await requestOtp(phone);
    if (error) {
      onError(error);
      return;
    }
    restartCountdown(resendAfterSeconds);
    showToast({ title: t('verify.resent') });
    onSent();
  }

  return (
    <TextLink
      label={
        secondsLeft > 0
          ? t('verify.resendIn', { time: formatCountdown(secondsLeft) })
          : t('verify.resend')
      }
      disabled={secondsLeft > 0}
      onPress={resendCode}
    />
  );
}

export function VerifyCodeScreen({ navigation, route }) {
  const { phone, resendAfterSeconds } = route.params;
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const { haptics, system } = useDevice();
  const [verifyOtp] = useVerifyOtpMutation();
  const fieldRef = useRef(null);
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);

  const [verifyCode, isVerifying] = useAsyncAction(async (enteredCode) => {
    const result = await verifyOtp({
      phone,
      code: enteredCode,
      deviceName: system.getDeviceName(),
    });
    if (result.data) {
      dispatch(signedIn(result.data));
      return;
    }
    haptics.notifyError();
    // A code that the server never checked stays in the field for another attempt.
    if (!isOutcomeUnknown(result.error)) {
      fieldRef.current?.clear();
    }
    setError(result.error);
  });

  function changeCode(text) {
    setCode(text);
    setError(null);
  }

  return (
    <Screen
      frame="dark"
      title={t('verify.title')}
      footer={
        <Button
          label={t('verify.submit')}
          isLoading={isVerifying}
          disabled={code.length < OTP_LENGTH}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <Text color="textSecondary" className="pb-2">
        {t('verify.instructions', { phone: preventLineBreaks(formatPhone(phone)) })}
      </Text>
      <OtpField
        ref={fieldRef}
        label={t('verify.fieldLabel')}
        error={error && getErrorText(error)}
        onChange={changeCode}
        onFilled={verifyCode}
      />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <ResendLink
          phone={phone}
          initialSeconds={resendAfterSeconds}
          onSent={() => fieldRef.current?.clear()}
          onError={setError}
        />
        <TextLink label={t('verify.changeNumber')} onPress={() => navigation.goBack()} />
      </View>
    </Screen>
  );
}
