import { useSelector } from 'react-redux';

import { useRequestOtpMutation } from '../../services/Auth/authApi';
import { useRequestNumberCodeMutation } from '../../services/Profile/securityApi';
import { selectLanguage } from '../Preferences/preferencesSlice';

/** @typedef {{phone: string, codeId: string, resendAfterSeconds: number}} SentCode */

/** @returns {{sentCode?: SentCode, error?: object}} */
function readCodeResult(phone, { data, error }) {
  // A code of a moment ago is still valid. Its response may have been lost.
  if (error?.code === 'otp_resend_too_soon') {
    const { codeId, retryAfterSeconds } = error.details;
    return { sentCode: { phone, codeId, resendAfterSeconds: retryAfterSeconds } };
  }
  return error ? { error } : { sentCode: { phone, ...data } };
}

/** Returns `requestCode(phone)`, which resolves to `{sentCode}` or `{error}`. */
export function useRequestSignInCode() {
  const language = useSelector(selectLanguage);
  const [requestOtp] = useRequestOtpMutation();
  return async (phone) => readCodeResult(phone, await requestOtp({ phone, language }));
}

/** As `useRequestSignInCode`, for the old or the new number of a number change. */
export function useRequestNumberCode() {
  const [requestNumberCode] = useRequestNumberCodeMutation();
  return async (phone) => readCodeResult(phone, await requestNumberCode({ phone }));
}
