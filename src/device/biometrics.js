import * as LocalAuthentication from 'expo-local-authentication';

import { showSystemUi } from './systemUi';

const CANCELLATION_ERRORS = ['app_cancel', 'system_cancel', 'user_cancel'];

export const biometrics = {
  /** @returns {Promise<'fingerprint' | 'face' | null>} Null if nothing is enrolled. */
  async getKind() {
    if (!(await LocalAuthentication.isEnrolledAsync())) return null;
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    const hasFingerprint = types.includes(LocalAuthentication.AuthenticationType.FINGERPRINT);
    return hasFingerprint ? 'fingerprint' : 'face';
  },

  /**
   * Shows the system prompt, which also accepts the phone's passcode.
   * @returns {Promise<'success' | 'cancelled' | 'failed'>}
   */
  async authenticate(promptMessage) {
    const { success, error } = await showSystemUi(() =>
      LocalAuthentication.authenticateAsync({
        promptMessage,
        requireConfirmation: false,
      }),
    );
    if (success) return 'success';
    return CANCELLATION_ERRORS.includes(error) ? 'cancelled' : 'failed';
  },
};
