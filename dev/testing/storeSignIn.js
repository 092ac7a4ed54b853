import { saveSession } from '../../src/features/Auth/sessionStorage';
import { saveDeviceKey } from '../../src/features/PassCodes/deviceKey';
import { DEVICE_KEY } from '../api/offlineTokens';

/** Gives `device` the secure storage of a phone on which `user` has signed in. */
export async function storeSignIn({ secureStore }, { token, user }) {
  await saveSession(secureStore, { token, userId: user.id });
  await saveDeviceKey(secureStore, DEVICE_KEY);
}
