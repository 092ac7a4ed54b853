import { callApi, clickButton, createPhoneNumber, expect, test, waitForSms } from './support';
import { createRecipients, redeemDriverPass, sendBatch, waitForPassCode } from './support/fleets';
import { payByWallet, WALLETS } from './support/payments';
import { startCountingTaps } from './support/taps';

const PAYER = { displayName: 'Tariro Moyo' };

/** Saves Gogo, who has a basic phone, from Buy, and pays the preselected 20 L for her. */
async function buyForNewRelative(page) {
  const phone = createPhoneNumber();
  await page.getByRole('tab', { name: 'Buy' }).click();
  await clickButton(page, /^Change who it's for/);
  await clickButton(page, /Someone new/);
  await page.getByLabel('Name', { exact: true }).fill('Gogo');
  await page.getByLabel('Mobile number').fill(phone);
  await page.getByRole('radio', { name: /They need a code/ }).click();
  await page.getByRole('radio', { name: 'chiShona' }).click();
  await clickButton(page, 'Save and choose');
  await payByWallet(page, 'EcoCash', WALLETS.approves);
  await expect(page.getByRole('heading', { name: 'Fuel sent to Gogo' })).toBeVisible();
  return phone;
}

test('a relative with a basic phone is texted a code in her language', async ({
  openSignedInApp,
}) => {
  const { page } = await openSignedInApp(PAYER);

  const phone = await buyForNewRelative(page);

  expect(await waitForPassCode(phone, /20 L \w+ kubva kuna Tariro Moyo/)).toHaveLength(11);
});

test('"Send again" buys and sends in at most four taps from launch', async ({
  openSignedInApp,
}) => {
  const { page, token } = await openSignedInApp(PAYER);
  await buyForNewRelative(page);
  await page.goto('/');
  const getTapCount = await startCountingTaps(page);

  await clickButton(page, /Gogo.*Send again/);
  await clickButton(page, /^Pay \$/);

  await expect(page.getByRole('heading', { name: 'Fuel sent to Gogo' })).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(4);
  const { results } = await callApi('GET', '/drivers', { token });
  expect(results).toMatchObject([{ name: 'Gogo', leftLitres: '40.0' }]);
});

test('the sender is told who used the fuel', async ({ openSignedInApp }) => {
  const account = await openSignedInApp({ ...PAYER, passes: [{ grade: 'diesel', litres: 20 }] });
  const [relative] = await createRecipients(account, [{ name: 'Gogo' }]);
  await sendBatch(account, [relative]);

  await redeemDriverPass(account, relative, '8');

  await waitForSms(account.user.phone, /Gogo used 8 L Diesel/);
  await account.page.getByRole('tab', { name: 'Activity' }).click();
  await expect(account.page.getByRole('button', { name: /Gogo.*8\sL/ })).toBeVisible();
});
