import {
  callApi,
  captureScreen,
  captureWhenVisible,
  clickButton,
  createAccount,
  createPhoneNumber,
  editResponses,
  test,
  waitForSms,
  waitForSmsCode,
} from '../support';
import {
  capturePage,
  DESKTOP,
  followColorScheme,
  openList,
  runOperation,
  searchBackOffice,
  signInOperator,
} from '../support/backOffice';
import { API_URL } from '../support/environment';
import {
  addPasskey,
  chooseNewIdentity,
  enterSmsCode,
  openProfile,
  signInBySms,
} from '../support/profile';

const ACCOUNT = { displayName: 'Tariro Moyo', passes: [{ grade: 'diesel', litres: 200 }] };

test('a new phone', async ({ openApp, openSignedInApp }) => {
  const { page: firstPage, user } = await openSignedInApp(ACCOUNT);
  await addPasskey(firstPage);
  const page = await openApp();
  await signInBySms(page, user.phone);
  await clickButton(page, 'Not now');
  await captureWhenVisible(page, 'This sign-in is new.', 'restriction-banner');
  await clickButton(page, 'Why?');
  await captureWhenVisible(page, 'Approve on your other phone', 'restriction');
  await captureWhenVisible(firstPage, 'Was this you?', 'alert');
  await clickButton(firstPage, 'Close');
  await openProfile(firstPage, /Signed-in devices/);
  await captureWhenVisible(firstPage, 'Limited', 'devices');
  await firstPage.goto('/');
  await clickButton(firstPage, 'Sign it out');
  await captureWhenVisible(firstPage, 'They could sign in again', 'alert-advice');
  await clickButton(firstPage, 'Freeze account');
  await captureWhenVisible(firstPage, 'Stop everything now', 'freeze');
  await clickButton(firstPage, 'Freeze my account');
  await captureWhenVisible(firstPage, 'Freeze your account?', 'freeze-confirmation');
});

test('an approved phone', async ({ openApp, openSignedInApp }) => {
  const { page: firstPage, user } = await openSignedInApp(ACCOUNT);
  const page = await openApp();
  await signInBySms(page, user.phone);
  await clickButton(page, 'Why?');
  await clickButton(firstPage, 'That was me');
  await captureWhenVisible(page, 'This phone has no limit', 'restriction-lifted');
});

test('a sign-in that has ended', async ({ openApp, openSignedInApp }) => {
  const { page: firstPage, user } = await openSignedInApp(ACCOUNT);
  const page = await openApp();
  await signInBySms(page, user.phone);
  await openProfile(page, /Sign out/);
  await clickButton(page, 'Yes, sign out');
  await page.getByLabel('Mobile number').waitFor();
  await firstPage.goto('/');
  await captureWhenVisible(firstPage, /that sign-in has ended/, 'alert-ended');
});

test('blocked sign-in methods', async ({ openApp, openSignedInApp }) => {
  const { page: lostPage, user } = await openSignedInApp({ ...ACCOUNT, credit: '32.00' });
  await addPasskey(lostPage);
  await chooseNewIdentity(lostPage);
  await openProfile(lostPage, /Sign-in methods/);
  await clickButton(lostPage, 'Link Google');
  await lostPage.getByText('Unlink').waitFor();
  const page = await openApp();
  await signInBySms(page, user.phone);
  await openProfile(page, /I lost my phone/);
  await captureWhenVisible(page, /Use your passkey first/, 'lost-phone-with-passkey');
  await clickButton(page, 'Secure my account');
  await page.getByRole('button', { name: /Add a new passkey/ }).click();
  await captureWhenVisible(page, /Blocked/, 'passkeys-blocked');
  await page.goto('/');
  await openProfile(page, /Sign-in methods/);
  await captureWhenVisible(page, /Blocked/, 'sign-in-methods-blocked');
  await page.goto('/');
  await openProfile(page, /Pay out credit/);
  await captureWhenVisible(page, 'Pay it to', 'payout-restricted');
});

test('a lost phone', async ({ openApp, openSignedInApp }) => {
  const { page: lostPage, user } = await openSignedInApp(ACCOUNT);
  const page = await openApp();
  await signInBySms(page, user.phone);
  await openProfile(page, /I lost my phone/);
  await captureWhenVisible(page, 'Phones to sign out', 'lost-phone');
  await clickButton(page, 'Secure my account');
  await captureWhenVisible(page, 'What to do next', 'lost-phone-result');
  await captureWhenVisible(lostPage, 'A new sign-in signed this phone out.', 'welcome-revoked');
  await clickButton(lostPage, 'Freeze account');
  await clickButton(lostPage, 'Yes, freeze it');
  await captureWhenVisible(lostPage, 'Your account was frozen.', 'welcome-frozen');
});

test('a number change', async ({ openSignedInApp }) => {
  const { page, user } = await openSignedInApp(ACCOUNT);
  const newPhone = createPhoneNumber();
  await openProfile(page, /Change number/);
  await page.getByLabel('New mobile number').fill(newPhone);
  await captureScreen(page, 'number');
  await clickButton(page, 'Send code');
  await captureWhenVisible(page, 'Confirm your new number', 'number-code');
  await enterSmsCode(page, newPhone);
  await captureWhenVisible(page, "Confirm that it's you", 'number-proof');
  await clickButton(page, 'Text my old number');
  await enterSmsCode(page, user.phone);
  await captureWhenVisible(page, 'Your number is changed', 'number-result');
});

test('a failed SMS', async ({ openApp }) => {
  const page = await openApp();
  await editResponses(page, '**/auth/otp/deliveries/*', () => ({ status: 'failed' }));
  await page.getByLabel('Mobile number').fill(createPhoneNumber());
  await clickButton(page, 'Send code');
  await captureWhenVisible(page, /couldn't send/, 'code-not-sent');
});

test('a delayed SMS', async ({ openApp }) => {
  const page = await openApp();
  await editResponses(page, '**/auth/otp/request', (body) => ({ ...body, resendAfterSeconds: 1 }));
  await editResponses(page, '**/auth/otp/deliveries/*', () => ({ status: 'sending' }));
  await page.getByLabel('Mobile number').fill(createPhoneNumber());
  await clickButton(page, 'Send code');
  await captureWhenVisible(page, /Text messages are slow/, 'code-delayed');
  await editResponses(page, '**/auth/otp/deliveries/*', () => ({ status: 'customers_only' }));
  await captureWhenVisible(page, /already has one/, 'code-for-customers');
  await page.getByText('Contact support').click();
  await captureWhenVisible(page, 'Call us', 'support-contacts');
});

test('a payout that blocks deletion', async ({ openSignedInApp }) => {
  const { page, token } = await openSignedInApp({ credit: '32.00' });
  await callApi('POST', '/payouts', { token, body: { amount: '32.00', method: 'ecocash' } });
  await openProfile(page, /Delete account/);
  await captureWhenVisible(page, '$32.00 payout', 'deletion-payout');
});

test('deletion on the web', async ({ page, openApp }) => {
  const account = await createAccount();
  const { phone } = account.user;
  await page.goto(`${API_URL}/delete-account`);
  await captureScreen(page, 'web-deletion');
  await page.getByLabel('Mobile number').fill(phone);
  await clickButton(page, 'Send code');
  await page.getByLabel(/6-digit code/).fill(await waitForSmsCode(phone));
  await captureScreen(page, 'web-deletion-code');
  await clickButton(page, 'Delete my account');
  await captureWhenVisible(page, 'We have your request', 'web-deletion-scheduled');
  await page.goto((await waitForSms(phone, /stop it/)).match(/http\S+/)[0]);
  await captureScreen(page, 'web-objection');
  await captureWhenVisible(await openApp({ account }), 'Did you ask for this?', 'scheduled-change');
});

test("support's number change", async ({ page }) => {
  const { user } = await createAccount(ACCOUNT);
  const newPhone = createPhoneNumber();
  await page.setViewportSize(DESKTOP.viewport);
  await followColorScheme(page);
  await signInOperator(page, 'support');
  await searchBackOffice(page, user.phone);
  const values = {
    'New number': newPhone,
    'Repeat the number': '077 123 4567',
    Reason: 'Lost SIM',
  };
  await runOperation(page, 'Change number', values);
  await capturePage(page, 'office-number-change');
  await page.getByLabel('Repeat the number').fill(newPhone);
  await clickButton(page, 'Change number');
  await capturePage(page, 'office-customer');
  await openList(page, 'Account changes');
  await capturePage(page, 'office-account-changes');
});
