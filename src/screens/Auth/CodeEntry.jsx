import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, OtpField, Text, TextLink } from '../../components';
import { needsSupport } from '../../features/Auth/refusals';
import { useDeliveryStatus } from '../../features/Auth/useDeliveryStatus';
import { useCountdown } from '../../hooks/useCountdown';
import { formatCountdown } from '../../utils/dates';
import { getErrorText } from '../../utils/errorText';
import { formatPhone } from '../../utils/phone';
import { preventLineBreaks } from '../../utils/text';
import { SupportLink } from '../Profile/SupportContacts';

/**
 * The field of a one-time code, with the state of its SMS and a resend link. `requestCode` comes
 * from codeRequests.js, and `onResent` gets the next `sentCode`. `children` are more links.
 * `ref.current.clear()` empties the field.
 */
export function CodeEntry({
  ref,
  sentCode,
  error,
  requestCode,
  onResent,
  onChange,
  onFilled,
  children,
}) {
  const { t } = useTranslation('auth');
  const fieldRef = useRef(null);
  const [resendError, setResendError] = useState(null);
  const [secondsLeft, restartCountdown] = useCountdown(sentCode.resendAfterSeconds);
  const { status, isQueued } = useDeliveryStatus(sentCode.codeId);
  useImperativeHandle(ref, () => ({ clear: () => fieldRef.current?.clear() }));

  const canResend = secondsLeft === 0 || status === 'failed';
  const isDelayed = secondsLeft === 0 && isQueued;
  const shownError = resendError ?? error;
  const phone = preventLineBreaks(formatPhone(sentCode.phone));

  async function resendCode() {
    setResendError(null);
    const result = await requestCode(sentCode.phone);
    if (result.error) {
      setResendError(result.error);
      return;
    }
    onResent(result.sentCode);
    restartCountdown(result.sentCode.resendAfterSeconds);
    fieldRef.current?.clear();
  }

  function changeCode(code) {
    setResendError(null);
    onChange(code);
  }

  return (
    <>
      {status === 'failed' ? (
        <Banner tone="danger" message={t('verify.delivery.failed', { phone })} />
      ) : (
        <Text color="textSecondary" className="pb-2">
          {t(`verify.delivery.${status}`, { phone })}
        </Text>
      )}
      <OtpField
        ref={fieldRef}
        label={t('verify.fieldLabel')}
        error={shownError && getErrorText(shownError)}
        onChange={changeCode}
        onFilled={onFilled}
      />
      {isDelayed && <Banner message={t('verify.delivery.delayed')} />}
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <TextLink
          label={
            canResend
              ? t('verify.resend')
              : t('verify.resendIn', { time: formatCountdown(secondsLeft) })
          }
          disabled={!canResend}
          onPress={resendCode}
        />
        {children}
      </View>
      {(canResend || needsSupport(shownError)) && <SupportLink />}
    </>
  );
}
