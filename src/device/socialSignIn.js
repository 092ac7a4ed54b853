import { isRunningInExpoGo } from 'expo';
import * as AppleAuthentication from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { showSystemUi } from './systemUi';

// Google's and Facebook's native modules exist only in a build that has their ids, and never in
// Expo Go, so each is loaded on first use.

async function signInWithGoogle(nonce) {
  const { GoogleOneTapSignIn, isSuccessResponse } = require('react-native-nitro-google-signin');
  GoogleOneTapSignIn.configure({
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    nonce,
  });
  const response = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (!isSuccessResponse(response)) return null;
  // Only the ID token is needed: the SDK must not keep the account on the phone.
  await GoogleOneTapSignIn.signOut();
  return { idToken: response.data.idToken };
}

async function signInWithApple(nonce) {
  try {
    const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({ nonce });
    return { idToken: identityToken, authorizationCode };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

/** iOS uses Limited Login, which needs no tracking consent. Android has only access tokens. */
async function signInWithFacebook(nonce) {
  const { AccessToken, AuthenticationToken, LoginManager } = require('react-native-fbsdk-next');
  const result = await LoginManager.logInWithPermissions(['public_profile'], 'limited', nonce);
  if (result.isCancelled) return null;
  const credential =
    Platform.OS === 'ios'
      ? { idToken: (await AuthenticationToken.getAuthenticationTokenIOS()).authenticationToken }
      : { accessToken: (await AccessToken.getCurrentAccessToken()).accessToken };
  LoginManager.logOut();
  return credential;
}

const SIGN_IN_FUNCTIONS = {
  google: signInWithGoogle,
  apple: signInWithApple,
  facebook: signInWithFacebook,
};

export const socialSignIn = {
  /** Returns the providers that this build can use on this phone. */
  listProviders() {
    if (isRunningInExpoGo()) return [];
    return [
      process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID && 'google',
      Platform.OS === 'ios' && 'apple',
      process.env.EXPO_PUBLIC_FACEBOOK_APP_ID && 'facebook',
    ].filter(Boolean);
  },

  /**
   * Runs the provider's native flow. Resolves to null if the user cancels.
   * @returns {Promise<{idToken?: string, accessToken?: string, authorizationCode?: string} | null>}
   */
  getCredential: (provider, nonce) => showSystemUi(() => SIGN_IN_FUNCTIONS[provider](nonce)),
};
