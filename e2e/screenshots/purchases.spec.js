import {
  API_URL,
  callApi,
  captureScreen,
  captureWhenVisible,
  editResponses,
  expect,
  goOffline,
  test,
} from '../support';
import { clickButton, payByWallet, startPayment, WALLETS } from '../support/payments';

const PURCHASE_URL = new RegExp(`^${API_URL}/purchases/[0-9a-f-]{36}$`);

const openBuy = (page) => page.getByRole('tab', { name: 'Buy' }).click();

function editRows(page, path, editRow) {
  return editResponses(page, `${API_URL}${path}`, (body) => ({
    ...body,
    results: body.results.map((row) => ({ ...row, ...editRow(row) })),
  }));
}

test('buy', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ phone: '+263770000001' });
  await openBuy(page);
  await captureWhenVisible(page, 'Total $32.00', 'buy');

  await clickButton(page, /Change wallet number/);
  await page.getByLabel('Mobile number').fill('077 12');
  await clickButton(page, 'Use this number');
  await captureWhenVisible(page, /isn't a valid/, 'buy-wallet-number');
  await clickButton(page.getByRole('dialog'), 'Close');

  await page.getByRole('textbox', { name: 'Litres' }).fill('1001');
  await captureWhenVisible(page, /at most 1000/, 'buy-invalid-litres');

  await page.getByRole('radio', { name: '40 L' }).click();
  await goOffline(page);
  await captureWhenVisible(page, /Connect to buy/, 'buy-offline');
});

test('buy with credit', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ credit: '20.00' });
  await openBuy(page);
  await page.getByRole('switch', { name: /Use my credit/ }).click();
  await captureWhenVisible(page, 'Pay $12.00', 'buy-part-credit');

  await page.getByRole('radio', { name: '10 L' }).click();
  await clickButton(page, 'Pay with credit');
  await captureWhenVisible(page, 'Buy now', 'buy-confirm-credit');
});

test('buy with a lost response', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ credit: '20.00' });
  await page.route(`${API_URL}/purchases`, (route) => route.abort());
  await openBuy(page);
  await page.getByRole('switch', { name: /Use my credit/ }).click();
  await clickButton(page, 'Pay $12.00');
  await expect(page.getByText(/may have gone through/).last()).toBeVisible();
  await captureScreen(page, 'buy-lost-response');
});

test('buy with a changed price and paused choices', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  await editRows(page, '/prices', ({ grade }) => ({
    onSale: grade !== 'blend',
    pricePerLitre: '1.5625',
  }));
  await editRows(page, '/purchases/methods', ({ method }) => ({ isPaused: method === 'innbucks' }));
  await openBuy(page);
  await captureWhenVisible(page, 'Total $31.25', 'buy-paused-choices');

  await page.unroute(`${API_URL}/prices`);
  await clickButton(page, 'Pay $31.25');
  await captureWhenVisible(page, /price has changed/, 'buy-price-changed');

  await editRows(page, '/prices', () => ({ onSale: false }));
  await page.getByRole('tab', { name: 'Passes' }).click();
  await openBuy(page);
  await captureWhenVisible(page, 'Sales are paused', 'buy-paused');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('buy while loading', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  await page.route(`${API_URL}/prices`, () => {});
  await openBuy(page);
  await captureWhenVisible(page, 'Buy fuel', 'buy-loading');
});

test('pending and its outcomes', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ passes: [{ grade: 'unleaded', litres: 20 }] });
  await startPayment(page, 'EcoCash', WALLETS.hangs);
  await captureWhenVisible(page, 'Approve on your phone', 'payment-prompt');

  await clickButton(page, 'Cancel payment');
  await captureWhenVisible(page, 'Cancel this payment?', 'payment-cancel');
  await clickButton(page, 'Keep waiting');

  await page.goto('/');
  await captureWhenVisible(page, /Waiting for payment/, 'passes-pending-banner');

  const expired = { status: 'expired', nextAction: null };
  for (const [name, title, changes] of [
    ['expired', 'Payment expired', expired],
    ['credited', /added to your credit/, { ...expired, creditedAmount: '32.00' }],
    ['review', /checking your payment/, { ...expired, needsReview: true }],
    ['wait', 'Waiting for EcoCash', { nextAction: { type: 'wait' } }],
  ]) {
    await editResponses(page, PURCHASE_URL, (body) => ({ ...body, ...changes }));
    // The app shows no banner for a purchase whose outcome the user has seen.
    await page.evaluate(() => localStorage.removeItem('state.purchases'));
    await page.goto('/');
    await clickButton(page, 'View');
    await captureWhenVisible(page, title, `payment-${name}`);
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(page.getByText('Approve on your phone')).toBeVisible();

  await clickButton(page, 'Cancel payment');
  await clickButton(page, 'Yes, cancel it');
  await clickButton(page, 'Retry');
  await captureWhenVisible(page, 'Pay again?', 'payment-retry-warning');
});

test('success', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  await startPayment(page, 'EcoCash', WALLETS.approves);
  await expect(page.getByRole('group', { name: /Unleaded pass/ })).toBeVisible();
  await captureScreen(page, 'payment-success');
});

test('payment methods in view', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  await openBuy(page);
  await page.getByRole('radio', { name: /Bank card/ }).waitFor();
  // Each variant has another layout, so the page scrolls after every change of it.
  await page.getByRole('radio', { name: /EcoCash/ }).evaluate((row) => {
    new ResizeObserver(() => row.scrollIntoView()).observe(row);
  });
  await captureScreen(page, 'buy-methods');
});

test('with a debt', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  const debts = [{ grade: 'unleaded', litres: '7.5' }];
  await editResponses(page, `${API_URL}/me`, (user) => ({ ...user, debts }));
  await editResponses(page, `${API_URL}/passes?*`, (body) => ({
    ...body,
    results: body.results.map((pass) => ({ ...pass, remainingLitres: '12.5' })),
  }));
  await page.goto('/');
  await openBuy(page);
  await captureWhenVisible(page, 'Repays fuel you owe', 'buy-debt');
  await payByWallet(page, 'EcoCash', WALLETS.approves);
  await captureWhenVisible(page, /repaid the fuel/, 'payment-success-debt');
});

test('failed', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ credit: '4.80' });
  await openBuy(page);
  await page.getByRole('switch', { name: /Use my credit/ }).click();
  await payByWallet(page, 'EcoCash', WALLETS.declines);
  await captureWhenVisible(page, /enough money/, 'payment-failed');
});

test('InnBucks', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  await startPayment(page, 'InnBucks');
  await captureWhenVisible(page, 'Pay this InnBucks code', 'payment-innbucks');
});

test("O'Mari", async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  await startPayment(page, "O'Mari");
  await page.getByLabel("O'Mari code").fill('000000');
  await clickButton(page, 'Pay $32.00');
  await captureWhenVisible(page, /Tries left/, 'payment-omari');
});

test('card and saved methods', async ({ openSignedInApp }) => {
  const { page, token } = await openSignedInApp();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await clickButton(page, /Payment methods/);
  await captureWhenVisible(page, 'Nothing saved yet', 'methods-empty');
  await clickButton(page, 'Add a wallet');
  await captureWhenVisible(page, 'Save wallet', 'methods-add');
  await clickButton(page, 'Save wallet');

  const body = { method: 'omari', walletPhone: WALLETS.approves };
  await callApi('POST', '/payment-methods', { token, body });
  await clickButton(page, 'Buy fuel');
  await clickButton(page, 'Pay $32.00');
  await captureWhenVisible(page, 'Pay by card', 'payment-card');

  const popupOpened = page.waitForEvent('popup');
  await clickButton(page, 'Open card form');
  const popup = await popupOpened;
  await captureWhenVisible(popup, 'Pay now', 'card-form');
  await clickButton(popup, 'Pay now');
  await captureWhenVisible(popup, 'Payment received', 'card-result');
  await popup.close();

  await clickButton(page, 'Done');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await clickButton(page, /Payment methods/);
  await captureWhenVisible(page, 'Visa ending 1111', 'methods');
  await clickButton(page, /O'Mari/);
  await captureWhenVisible(page, 'Make default', 'methods-menu');
});
