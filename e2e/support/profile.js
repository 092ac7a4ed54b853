import { expect } from '@playwright/test';

import { clickButton } from './controls';
import { controlDevice } from './device';
import { getDevToolsSession } from './devTools';
import { waitForSmsCode } from './server';

/** Opens the Profile tab, then the row whose text matches `rowName`, if one is given. */
export async function openProfile(page, rowName) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  if (rowName) await page.getByRole('button', { name: rowName }).click();
}

/** Gives the page Chromium's virtual authenticator, which approves every passkey prompt. */
export async function addVirtualAuthenticator(page) {
  const session = await getDevToolsSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

/** Makes the next social sign-ins on `page` use an identity that no account has. */
export function chooseNewIdentity(page) {
  return controlDevice(page, ({ socialSignIn }) => {
    socialSignIn.subject = crypto.randomUUID();
  });
}

/** Makes biometric prompts fail from each later start of the app. */
export function failBiometricsAtLaunch(page) {
  return page.addInitScript(() => {
    window.previewOptions.setUpDevice = ({ biometrics }) => {
      biometrics.result = 'failed';
    };
  });
}

/** Signs in on Welcome with the code that `phone` gets. */
export async function signInBySms(page, phone) {
  await page.getByLabel('Mobile number').fill(phone);
  await clickButton(page, 'Send code');
  await enterSmsCode(page, phone);
}

/** Types the newest code that was sent to `phone`, once the app says that it was sent. */
export async function enterSmsCode(page, phone) {
  await expect(page.getByText(/We sent a 6-digit code/)).toBeVisible();
  await page.getByLabel('6-digit code').fill(await waitForSmsCode(phone));
}

export async function addPasskey(page) {
  await addVirtualAuthenticator(page);
  await openProfile(page, /Passkeys/);
  await clickButton(page, 'Add a passkey');
  await expect(page.getByText('Pixel 8')).toBeVisible();
  await clickButton(page, 'Back');
}
