import { callApi, clickButton, createPhoneNumber, expect, test, waitForSms } from './support';
import { DESKTOP, runOperation, searchBackOffice, signInOperator } from './support/backOffice';
import { addPasskey, enterSmsCode, openProfile, signInBySms } from './support/profile';

const PASSES = [{ grade: 'diesel', litres: 200 }];

const getPassCard = (page) => page.getByRole('button', { name: /Diesel pass/ });

function readToken(page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('secureStore.session')).token);
}

test.describe('a second phone signs in by SMS', () => {
  let owner;
  let newPage;

  test.beforeEach(async ({ openApp, openSignedInApp }) => {
    owner = await openSignedInApp({ passes: PASSES });
    await expect(getPassCard(owner.page)).toBeVisible();
    newPage = await openApp();
    await signInBySms(newPage, owner.user.phone);
    await expect(newPage.getByText(/can use or send 60\sL until/)).toBeVisible();
  });

  test('SIM swap: it cannot send the wallet away, and the owner signs it out', async () => {
    const body = { passId: owner.passIds[0], litres: '200' };
    const send = callApi('POST', '/transfers', { token: await readToken(newPage), body });
    await expect(send).rejects.toThrow('restricted_allowance_exceeded');

    await clickButton(owner.page, 'Sign it out');

    await expect(newPage.getByText(/signed this one out/)).toBeVisible();
  });

  test('SIM swap: the owner freezes the account after being signed out', async () => {
    await openProfile(newPage, /I lost my phone/);
    await clickButton(newPage, 'Secure my account');

    await clickButton(owner.page, 'Freeze account');
    await clickButton(owner.page, 'Yes, freeze it');

    await expect(newPage.getByText('Your account was frozen.')).toBeVisible();
  });

  test('approval on the first phone lifts its limit at once', async () => {
    await clickButton(owner.page, 'That was me');

    await expect(newPage.getByText('This sign-in is new.')).toBeHidden();
  });
});

test('a lost phone goes to Welcome, and its passkey is blocked', async ({ openSignedInApp }) => {
  const { page: lostPage, user } = await openSignedInApp({ passes: PASSES });
  await addPasskey(lostPage);
  const { page } = await openSignedInApp({ phone: user.phone });

  await openProfile(page, /I lost my phone/);
  await clickButton(page, 'Secure my account');
  await clickButton(lostPage, 'Sign in with a passkey');

  await expect(lostPage.getByText(/That passkey was blocked/)).toBeVisible();
});

test('after a number change, the new number has the fuel', async ({ openApp, openSignedInApp }) => {
  const { page, user } = await openSignedInApp({ passes: PASSES });
  const newPhone = createPhoneNumber();
  await openProfile(page, /Change number/);
  await page.getByLabel('New mobile number').fill(newPhone);
  await clickButton(page, 'Send code');
  await enterSmsCode(page, newPhone);
  await clickButton(page, 'Text my old number');
  await enterSmsCode(page, user.phone);
  await expect(page.getByText('Your number is changed')).toBeVisible();

  const newPage = await openApp();
  await signInBySms(newPage, newPhone);

  await expect(getPassCard(newPage)).toBeVisible();
});

test("the old number stops support's number change", async ({ page, openSignedInApp }) => {
  const { page: appPage, user } = await openSignedInApp();
  const newPhone = createPhoneNumber();
  await page.setViewportSize(DESKTOP.viewport);
  await signInOperator(page, 'support');
  await searchBackOffice(page, user.phone);
  await runOperation(page, 'Change number', {
    'New number': newPhone,
    'Repeat the number': newPhone,
    Reason: 'Lost SIM',
  });
  await expect(appPage.getByText('Did you ask for this?')).toBeVisible();

  await page.goto((await waitForSms(user.phone, /stop it/)).match(/http\S+/)[0]);
  await clickButton(page, 'Stop it');

  await expect(appPage.getByText('Did you ask for this?')).toBeHidden();
});
