import { useSelector } from 'react-redux';

import { useRequestOtpMutation } from '../../services/Auth/authApi';
import { selectLanguage } from '../Preferences/preferencesSlice';

/** Returns `requestOtp(phone)`, which resolves to `{resendAfterSeconds}` or `{error}`. */
export function useRequestOtp() {
  const language = useSelector(selectLanguage);
  const [sendRequest] = useRequestOtpMutation();

  return async function requestOtp(phone) {
    const { data, error } = await sendRequest({ phone, language });
    // A code was sent to this number moments ago and is still valid.
    if (error?.code === 'otp_resend_too_soon') {
      return { resendAfterSeconds: error.details.retryAfterSeconds };
    }
    return data ?? { error };
  };
}
