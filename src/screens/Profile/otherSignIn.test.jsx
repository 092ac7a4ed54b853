import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { OTP_CODE } from '../../../dev/api/authHandlers';
import { buildUser, HOUR_MS } from '../../../dev/api/fixtures';
import { IDENTITY_TICKET, NONCE } from '../../../dev/api/profileHandlers';
import { respondWithError } from '../../../dev/api/responses';
import { createFakeDevice } from '../../../dev/device';
import { findButton } from '../../../dev/testing/queries';
import { apiServer, renderApp, restartApp } from '../../../dev/testing/renderApp';
import { i18n } from '../../locales/i18n';

const readRealTime = Date.now;

afterEach(() => {
  Date.now = readRealTime;
});

const listBodies = (method, path) => apiServer.listRequests(method, path).map(({ body }) => body);

async function signInWithCode(user) {
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '0771000001');
  await user.press(await findButton('Send code'));
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), OTP_CODE);
  await screen.findByText('No passes yet');
}

async function startFirstGoogleSignIn(device) {
  const { user } = await renderApp({ isSignedIn: false, device });
  await user.press(await findButton('Continue with Google'));
  await screen.findByText(/Confirm your mobile number to finish signing in with Google/);
  return user;
}

test('a provider has a button only if both the server and the phone support it', async () => {
  const device = createFakeDevice();
  device.socialSignIn.providers = ['google', 'facebook'];

  await renderApp({ isSignedIn: false, device, data: { socialProviders: ['google', 'apple'] } });

  expect(await screen.findAllByRole('button', { name: /Continue with/ })).toEqual([
    await findButton('Continue with Google'),
  ]);
});

test("a linked identity signs in with a token for the server's nonce", async () => {
  const data = { user: buildUser({ authProviders: ['phone', 'apple'] }) };
  const { user } = await renderApp({ isSignedIn: false, data });

  await user.press(await findButton('Continue with Apple'));

  await screen.findByText('No passes yet');
  expect(listBodies('POST', '/auth/social/verify')).toEqual([
    {
      provider: 'apple',
      idToken: `demo-subject.${NONCE}`,
      deviceName: 'Pixel 8',
      installationId: expect.any(String),
    },
  ]);
});

test('a linked identity signs in with one tap although the response was lost', async () => {
  const data = { user: buildUser({ authProviders: ['phone', 'apple'] }) };
  const { user } = await renderApp({ isSignedIn: false, data });
  apiServer.dropNextResponse('POST', '/auth/social/verify');

  await user.press(await findButton('Continue with Apple'));

  expect(await screen.findByText('No passes yet')).toBeOnTheScreen();
});

test.each([
  ['a code', signInWithCode],
  ['an identity', async (user) => user.press(await findButton('Continue with Apple'))],
])('a sign-in with %s signals no error', async (_title, signIn) => {
  const device = createFakeDevice();
  const notifyError = jest.spyOn(device.haptics, 'notifyError');
  const data = { user: buildUser({ authProviders: ['phone', 'apple'] }) };
  const { user } = await renderApp({ isSignedIn: false, device, data });

  await signIn(user);

  await screen.findByText('No passes yet');
  expect(notifyError).not.toHaveBeenCalled();
});

test('a new identity is linked once the number is verified', async () => {
  await signInWithCode(await startFirstGoogleSignIn());

  await screen.findByText('Google is linked');
  expect(listBodies('POST', '/me/identity-tickets')).toEqual([{ identityTicket: IDENTITY_TICKET }]);
});

test('a new identity is linked although the app restarts before the code', async () => {
  const device = createFakeDevice();
  const user = await startFirstGoogleSignIn(device);
  await restartApp(device);

  await signInWithCode(user);

  expect(await screen.findByText('Google is linked')).toBeOnTheScreen();
});

test('a restart discards a new identity whose ticket has expired', async () => {
  const device = createFakeDevice();
  await startFirstGoogleSignIn(device);
  Date.now = () => readRealTime() + HOUR_MS;

  await restartApp(device);

  expect(await findButton('Continue with Google')).toBeVisible();
});

test('a cancelled identity is not linked to the next account that signs in', async () => {
  const user = await startFirstGoogleSignIn();

  await user.press(await findButton('Cancel'));
  await signInWithCode(user);

  expect(listBodies('POST', '/me/identity-tickets')).toEqual([]);
});

test('a refused link leaves the user signed in and says why', async () => {
  apiServer.override('POST', '/me/identity-tickets', () =>
    respondWithError(409, 'provider_already_linked'),
  );

  await signInWithCode(await startFirstGoogleSignIn());

  expect(await screen.findByText(/that service is already linked/)).toBeOnTheScreen();
});

test('a failed system prompt is shown and reported', async () => {
  const { user, device } = await renderApp({ isSignedIn: false });
  const error = new Error('Play services are missing.');
  jest.spyOn(device.socialSignIn, 'getCredential').mockRejectedValue(error);

  await user.press(await findButton('Continue with Google'));

  expect(await screen.findByText(/Your phone couldn't finish that/)).toBeVisible();
  expect(device.crashReporter.errors).toEqual([error]);
});

test('a passkey that the server does not know is not called removed', async () => {
  apiServer.override('POST', '/auth/passkeys/verify', () =>
    respondWithError(400, 'passkey_unknown'),
  );
  const { user } = await renderApp({ isSignedIn: false });

  await user.press(await findButton('Sign in with a passkey'));

  expect(await screen.findByText(/isn't on any Zadza account/)).toBeVisible();
});

test('a user who picks no passkey learns how to get one', async () => {
  const { user, device } = await renderApp({ isSignedIn: false });
  device.passkeys.credential = null;

  await user.press(await findButton('Sign in with a passkey'));

  expect(await screen.findByText(/then add a passkey in Profile/)).toBeOnTheScreen();
});

test('the language chosen on Welcome is saved to the account at sign-in', async () => {
  const { user, database } = await renderApp({ isSignedIn: false });
  await user.press(await findButton('Language: English'));
  await user.press(screen.getByRole('radio', { name: 'chiShona' }));

  // The button's label is now in the chosen language.
  await user.press(await findButton(i18n.t('profile:welcome.passkey')));

  await waitFor(() => expect(database.user.language).toBe('sn'));
});
