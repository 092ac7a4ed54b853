import {
  callApi,
  captureScreen,
  captureWhenVisible,
  clickButton,
  controlDevice,
  editResponses,
  expect,
  goOffline,
  goOnline,
  test,
} from '../support';
import {
  addVirtualAuthenticator,
  chooseNewIdentity,
  failBiometricsAtLaunch,
  openProfile,
} from '../support/profile';

const ACCOUNT = { displayName: 'Tariro Moyo', passes: [{ grade: 'diesel', litres: 20 }] };

test('other ways to sign in', async ({ openApp }) => {
  const page = await openApp();
  await chooseNewIdentity(page);
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  await captureScreen(page, 'welcome');
  await clickButton(page, 'Language: English');
  await captureWhenVisible(page, 'chiShona', 'language');
  await clickButton(page, 'Close');
  await clickButton(page, 'Continue with Google');
  await captureWhenVisible(page, 'One more step.', 'welcome-first-social-sign-in');
});

test('profile', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp(ACCOUNT);
  await openProfile(page);
  await captureWhenVisible(page, 'Tariro Moyo', 'profile');
  await clickButton(page, 'Edit name');
  await captureWhenVisible(page, 'Your name', 'name');
  await clickButton(page, 'Close');
  await page.getByRole('button', { name: /Company details/ }).click();
  await page.getByLabel('Company name').fill('Moyo Haulage (Pvt) Ltd');
  await captureScreen(page, 'company');
  await clickButton(page, 'Save');
  await expect(page.getByRole('status')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await page.getByRole('button', { name: /Delete account/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-end');
  await page.getByRole('button', { name: /Sign out/ }).click();
  await captureWhenVisible(page, 'Sign out of Zadza?', 'sign-out');
  await clickButton(page, 'Cancel');
  await page.getByRole('button', { name: /Help/ }).click();
  await page.getByRole('button', { name: /without data/ }).click();
  await captureWhenVisible(page, 'Call us', 'help');
});

test('sign-in methods', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp(ACCOUNT);
  await chooseNewIdentity(page);
  await openProfile(page, /Sign-in methods/);
  await clickButton(page, 'Link Google');
  await captureWhenVisible(page, 'Unlink', 'sign-in-methods');
});

test('passkeys', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp(ACCOUNT);
  await addVirtualAuthenticator(page);
  await openProfile(page, /Passkeys/);
  await captureWhenVisible(page, 'No passkeys yet', 'passkeys-empty');
  await clickButton(page, 'Add a passkey');
  await captureWhenVisible(page, 'Pixel 8', 'passkeys');
  await expect(page.getByRole('status')).toBeHidden();
  await clickButton(page, 'Add a passkey');
  await captureWhenVisible(page, /couldn't create a passkey/, 'passkeys-error');
});

test('lock', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp(ACCOUNT);
  await addVirtualAuthenticator(page);
  await openProfile(page, /Passkeys/);
  await clickButton(page, 'Add a passkey');
  await clickButton(page, 'Rename Pixel 8');
  await captureWhenVisible(page, 'Rename passkey', 'passkey-name');
  await page.goto('/');
  await openProfile(page, /Sign out/);
  await clickButton(page, 'Yes, sign out');
  await clickButton(page, 'Sign in with a passkey');
  await captureWhenVisible(page, 'Turn on biometric unlock?', 'lock-offer');
  await clickButton(page, 'Turn on');
  await expect(page.getByText('Biometric unlock is on')).toBeVisible();
  await failBiometricsAtLaunch(page);
  await goOffline(page);
  await page.goto('/');
  await captureWhenVisible(page, /couldn't confirm it's you/, 'lock-failed-offline');
  await controlDevice(page, ({ biometrics }) => Object.assign(biometrics, { result: 'cancelled' }));
  await goOnline(page);
  await clickButton(page, 'Unlock');
  await captureScreen(page, 'lock');
});

test('account deletion', async ({ openSignedInApp }) => {
  const passes = [...ACCOUNT.passes, { grade: 'blend', litres: 15 }];
  const { page: blockedPage, token, passIds } = await openSignedInApp({ ...ACCOUNT, passes });
  await callApi('POST', '/transfers', { token, body: { passId: passIds[1], litres: '15' } });
  await openProfile(blockedPage, /Delete account/);
  await captureWhenVisible(blockedPage, 'Use it or send it to someone', 'deletion-blocked');

  const { page, user } = await openSignedInApp({ credit: '4.80' });
  const body = { passId: passIds[0], litres: '12', toPhone: user.phone };
  await callApi('POST', '/transfers', { token, body });
  await openProfile(page, /Delete account/);
  await captureWhenVisible(page, 'Sales records are kept', 'deletion');
  await page.getByRole('checkbox').click();
  await clickButton(page, 'Delete my account');
  await captureWhenVisible(page, 'Delete for good', 'deletion-confirmation');
});

test('recovery', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp(ACCOUNT);
  await editResponses(page, '**/me/deletion-check', (check) => ({ ...check, blockers: [null] }));
  await openProfile(page, /Delete account/);
  await captureWhenVisible(page, 'Restart Zadza', 'recovery');
});
