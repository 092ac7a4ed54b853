import { clickButton, emulatePhone, expect, FAKE_SERVICES_URL, PHONES, test } from './support';
import {
  payByWallet,
  readOmariCode,
  selectMethod,
  startPayment,
  WALLETS,
} from './support/payments';
import { startCountingTaps } from './support/taps';

const SUCCESS_TITLE = 'Your pass is ready';
const PASS_LABEL = /Unleaded pass, 20 L of 20 L, Active/;

test('acceptance 2: 20 L of Unleaded by EcoCash cost $32.00, become a pass and show in Activity', async ({
  openSignedInApp,
}) => {
  const { page } = await openSignedInApp();
  await clickButton(page, 'Buy fuel');
  await page.getByRole('radio', { name: 'Unleaded, $1.60 / L' }).click();
  await page.getByRole('textbox', { name: 'Litres' }).fill('20');
  await expect(page.getByText('Total $32.00')).toBeVisible();

  await payByWallet(page, 'EcoCash', WALLETS.approves);

  await expect(page.getByText('You paid $32.00 with EcoCash')).toBeVisible();
  await clickButton(page, 'Done');
  await expect(page.getByRole('button', { name: PASS_LABEL })).toBeVisible();
  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(page.getByRole('button', { name: /Bought Unleaded/ })).toBeVisible();
});

test('acceptance 3: a decline shows its reason and Retry, and creates no pass', async ({
  openSignedInApp,
}) => {
  const { page } = await openSignedInApp();

  await startPayment(page, 'EcoCash', WALLETS.declines);

  await expect(page.getByText("There isn't enough money in the account.")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeEnabled();
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Passes' }).click();
  await expect(page.getByText('No passes yet')).toBeVisible();
});

test('an InnBucks code can be paid after the app was closed', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  await startPayment(page, 'InnBucks');
  await expect(page.getByText('Pay this InnBucks code')).toBeVisible();

  await page.goto('/');
  await clickButton(page, 'View');
  const code = await page.getByText(/^7\d\d \d{3} \d{3}$/).textContent();
  await page.request.post(`${FAKE_SERVICES_URL}/innbucks/wallet/${code.replaceAll(' ', '')}/pay`);

  await expect(page.getByRole('heading', { name: SUCCESS_TITLE })).toBeVisible();
});

test("O'Mari collects what credit does not cover, and a receipt follows", async ({
  openSignedInApp,
}) => {
  const { page, user } = await openSignedInApp({ credit: '4.80' });
  await clickButton(page, 'Buy fuel');
  await page.getByRole('switch', { name: /Use my credit/ }).click();
  await payByWallet(page, "O'Mari");

  await expect(page.getByText("Enter your O'Mari code")).toBeVisible();
  await page.getByLabel("O'Mari code").fill(await readOmariCode(user.phone));
  await clickButton(page, 'Pay $27.20');

  await expect(page.getByText("You paid $27.20 with O'Mari")).toBeVisible();
  await clickButton(page, 'Share receipt');
  await expect(page.getByRole('heading', { name: 'Receipt' })).toBeVisible();
});

test('a card that paid on the bank form is preselected for the next purchase', async ({
  openSignedInApp,
}) => {
  const { page } = await openSignedInApp();
  await clickButton(page, 'Buy fuel');
  await selectMethod(page, 'Bank card');
  await page.getByRole('switch', { name: /Save this card/ }).click();
  await clickButton(page, 'Pay this way');
  const popupOpened = page.waitForEvent('popup');
  await clickButton(page, 'Pay $32.00');

  const popup = await popupOpened;
  await clickButton(popup, 'Pay now');
  await expect(popup.getByText('Payment received')).toBeVisible();
  await popup.close();

  await expect(page.getByText('You paid $32.00 by card')).toBeVisible();
  await page.goto('/');
  await page.getByRole('tab', { name: 'Buy' }).click();
  await expect(page.getByRole('button', { name: /Visa ending 1111/ })).toBeVisible();
});

test("on a small phone, Buy's footer leads to the payment methods", async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  await emulatePhone(page, PHONES.small);
  await page.getByRole('tab', { name: 'Buy' }).click();

  await clickButton(page, 'Show all ways to pay');

  await expect(page.getByRole('radio', { name: /InnBucks/ })).toBeInViewport();
});

test('a repeat purchase is two taps from launch', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  await page.getByRole('tab', { name: 'Buy' }).click();
  await page.getByRole('radio', { name: /^Diesel/ }).click();
  await page.getByRole('radio', { name: 'Buy in dollars' }).click();
  await page.getByRole('radio', { name: '$20' }).click();
  await payByWallet(page, 'EcoCash', WALLETS.approves);
  await expect(page.getByRole('heading', { name: SUCCESS_TITLE })).toBeVisible();
  await page.goto('/');
  const getTapCount = await startCountingTaps(page);

  await page.getByRole('tab', { name: 'Buy' }).click();
  await clickButton(page, 'Pay $19.76');

  await expect(page.getByText('You paid $19.76 with EcoCash')).toBeVisible();
  await expect(page.getByRole('group', { name: /Diesel pass, 13 L/ })).toBeVisible();
  expect(await getTapCount()).toBe(2);
});

test('a repeat purchase with credit is two taps from launch', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ credit: '70.00' });
  await page.getByRole('tab', { name: 'Buy' }).click();
  await page.getByRole('switch', { name: /Use my credit/ }).click();
  await clickButton(page, 'Pay with credit');
  await clickButton(page, 'Buy now');
  await expect(page.getByRole('heading', { name: SUCCESS_TITLE })).toBeVisible();
  await page.goto('/');
  const getTapCount = await startCountingTaps(page);

  await page.getByRole('tab', { name: 'Buy' }).click();
  await clickButton(page, 'Pay with credit');

  await expect(page.getByText('You paid $32.00 from your credit')).toBeVisible();
  expect(await getTapCount()).toBe(2);
});

test('the whole of Buy fits above its footer at 390 x 844', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ credit: '4.80' });
  await emulatePhone(page, PHONES.regular);

  await page.getByRole('tab', { name: 'Buy' }).click();

  await expect(page.getByRole('button', { name: /^Price/ })).toBeVisible();
  const lastRow = await page.getByRole('button', { name: /^Price/ }).boundingBox();
  const footer = await page.getByTestId('screen-footer').filter({ visible: true }).boundingBox();
  expect(lastRow.y + lastRow.height).toBeLessThan(footer.y);
});
