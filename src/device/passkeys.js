import { isRunningInExpoGo } from 'expo';
import { isEnrolledAsync } from 'expo-local-authentication';
import { Platform } from 'react-native';

import { showSystemUi } from './systemUi';

// The library reports these only in the error's text: UserCancelled(Exception), NoCredentials.
const NO_SELECTION_PATTERN = /user ?cancel|NoCredentials/i;

// The module throws on import in Expo Go, which lacks its native code.
const loadModule = () => require('react-native-passkeys');

function ignoreNoSelection(error) {
  if (NO_SELECTION_PATTERN.test(`${error.code} ${error.message}`)) return null;
  throw error;
}

async function isSupported() {
  if (isRunningInExpoGo() || !loadModule().isSupported()) return false;
  // On iOS the library throws from both prompts unless Face ID or Touch ID is enrolled.
  return Platform.OS !== 'ios' || isEnrolledAsync();
}

/** Both prompts take and return WebAuthn's JSON forms, or null if the user chose no passkey. */
export const passkeys = {
  isSupported,
  createCredential: (options) =>
    showSystemUi(() => loadModule().create(options)).catch(ignoreNoSelection),
  getCredential: (options) =>
    showSystemUi(() => loadModule().get(options)).catch(ignoreNoSelection),
};
