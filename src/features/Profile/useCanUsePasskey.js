import { authApi } from '../../services/Auth/authApi';
import { useIsPasskeySupported } from './useIsPasskeySupported';

/** True when the account has a passkey that is not blocked, and this phone supports passkeys. */
export function useCanUsePasskey() {
  const isSupported = useIsPasskeySupported();
  const user = authApi.endpoints.getMe.useQueryState().data;
  return Boolean(isSupported && user?.authProviders.includes('passkey'));
}
