import { controlDevice } from './device';
import { getDevToolsSession } from './devTools';

export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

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
