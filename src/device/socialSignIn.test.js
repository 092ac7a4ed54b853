import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { LoginManager } from 'react-native-fbsdk-next';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

import { socialSignIn } from './socialSignIn';

jest.mock('expo-apple-authentication', () => ({ signInAsync: jest.fn() }));
jest.mock('react-native-fbsdk-next', () => ({
  LoginManager: { logInWithPermissions: jest.fn(), logOut: jest.fn() },
  AccessToken: { getCurrentAccessToken: async () => ({ accessToken: 'access-token' }) },
  AuthenticationToken: {
    getAuthenticationTokenIOS: async () => ({ authenticationToken: 'id-token' }),
  },
}));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: { configure: jest.fn(), presentExplicitSignIn: jest.fn(), signOut() {} },
  isSuccessResponse: ({ type }) => type === 'success',
}));

test("Google's ID token is requested with the nonce", async () => {
  const response = { type: 'success', data: { idToken: 'id-token' } };
  GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue(response);

  expect(await socialSignIn.getCredential('google', 'abc')).toEqual({ idToken: 'id-token' });
  expect(GoogleOneTapSignIn.configure.mock.lastCall[0].nonce).toBe('abc');
});

test("Apple's credential includes the code that revocation needs", async () => {
  signInAsync.mockResolvedValue({ identityToken: 'id-token', authorizationCode: 'code' });

  const credential = await socialSignIn.getCredential('apple', 'abc');

  expect(credential).toEqual({ idToken: 'id-token', authorizationCode: 'code' });
});

test('Facebook gives an ID token on iOS and an access token on Android', async () => {
  LoginManager.logInWithPermissions.mockResolvedValue({ isCancelled: false });

  expect(await socialSignIn.getCredential('facebook', 'abc')).toEqual(
    Platform.select({ ios: { idToken: 'id-token' }, android: { accessToken: 'access-token' } }),
  );
});

test.each(['google', 'apple', 'facebook'])('cancelling %s resolves to null', async (provider) => {
  GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue({ type: 'cancelled', data: null });
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
  LoginManager.logInWithPermissions.mockResolvedValue({ isCancelled: true });

  expect(await socialSignIn.getCredential(provider, 'abc')).toBeNull();
});
