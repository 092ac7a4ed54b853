import {
  callApi,
  clickButton,
  controlDevice,
  createAccount,
  createPhoneNumber,
  expect,
  goOffline,
  test,
} from './support';
import {
  addPasskey,
  chooseNewIdentity,
  failBiometricsAtLaunch,
  openProfile,
  signInBySms,
} from './support/profile';

const PASSES = [{ grade: 'diesel', litres: 20 }];

async function signOut(page) {
  await openProfile(page, /Sign out/);
  await clickButton(page, 'Yes, sign out');
}

test('a first Google sign-in verifies a number, and the next needs none', async ({ openApp }) => {
  const phone = createPhoneNumber();
  const page = await openApp();
  await chooseNewIdentity(page);
  await clickButton(page, 'Continue with Google');
  await expect(page.getByText('One more step.')).toBeVisible();
  await signInBySms(page, phone);
  await expect(page.getByText('Google is linked')).toBeVisible();
  await signOut(page);

  await clickButton(page, 'Continue with Google');

  await expect(page.getByText('No passes yet')).toBeVisible();
});

for (const provider of ['Apple', 'Facebook']) {
  test(`${provider} signs in once it is linked in Profile`, async ({ openSignedInApp }) => {
    const { page } = await openSignedInApp({ passes: PASSES });
    await chooseNewIdentity(page);
    await openProfile(page, /Sign-in methods/);
    await clickButton(page, `Link ${provider}`);
    await expect(page.getByRole('button', { name: `Unlink ${provider}` })).toBeVisible();
    await clickButton(page, 'Back');
    await signOut(page);

    await clickButton(page, `Continue with ${provider}`);

    await expect(page.getByRole('button', { name: /Diesel pass/ })).toBeVisible();
  });
}

test('a passkey added in Profile signs in', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ passes: PASSES });
  await addPasskey(page);
  await signOut(page);

  await clickButton(page, 'Sign in with a passkey');

  await expect(page.getByRole('button', { name: /Diesel pass/ })).toBeVisible();
});

test('biometrics unlock the stored session offline', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ passes: PASSES });
  await expect(page.getByRole('button', { name: /Diesel pass/ })).toBeVisible();
  await openProfile(page);
  await page.getByRole('switch', { name: /Biometric unlock/ }).click();
  await expect(page.getByText('Biometric unlock is on')).toBeVisible();
  await goOffline(page);
  await failBiometricsAtLaunch(page);
  await page.goto('/');
  await expect(page.getByText('Zadza is locked')).toBeVisible();

  await controlDevice(page, ({ biometrics }) => Object.assign(biometrics, { result: 'success' }));
  await clickButton(page, 'Unlock');

  await expect(page.getByRole('button', { name: /Diesel pass/ })).toBeVisible();
});

test('a revoked device loses its session', async ({ openSignedInApp }) => {
  const { page, user } = await openSignedInApp();
  const { token } = await createAccount({ phone: user.phone });
  await openProfile(page, /Signed-in devices/);

  await page.getByRole('button', { name: /^Sign out Phone/ }).click();
  await clickButton(page, 'Yes, sign out');

  await expect(page.getByText('That phone is signed out')).toBeVisible();
  await expect(callApi('GET', '/me', { token })).rejects.toThrow('401');
});

test('an account with credit is deleted after its confirmation', async ({ openSignedInApp }) => {
  const { page, user } = await openSignedInApp({ credit: '4.80' });
  await openProfile(page, /Delete account/);

  await page.getByRole('checkbox', { name: /Give up my \$4.80 credit/ }).click();
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Delete for good');

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  expect((await createAccount({ phone: user.phone })).user.id).not.toBe(user.id);
});
