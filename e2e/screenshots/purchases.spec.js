import { DAY_MS } from '../../src/constants/durations';
import {
  API_URL,
  callApi,
  captureScreen,
  captureWhenVisible,
  clickButton,
  editResponses,
  expect,
  goOffline,
  PASS_LIST_URL,
  PURCHASE_URL,
  test,
} from '../support';
import { capturePage, DESKTOP, followColorScheme, signInOperator } from '../support/backOffice';
import { payByWallet, startPayment, WALLETS } from '../support/payments';

const openBuy = (page) => page.getByRole('tab', { name: 'Buy' }).click();

function editRows(page, path, editRow) {
  return editResponses(page, `${API_URL}${path}`, (body) => ({
    ...body,
    results: body.results.map((row) => ({ ...row, ...editRow(row) })),
  }));
}

const PAST_PRICES = { 170: '1.4500', 130: '1.4800', 90: '1.4700', 40: '1.6000' };

function editDefaults(page, availableLitres, changes) {
  return editResponses(page, `${API_URL}/purchases/defaults`, (body) => ({
    ...body,
    limits: body.limits.map((limit) => ({ ...limit, availableLitres })),
    ...changes,
  }));
}

test('buy', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ phone: '+263770000001' });
  const results = Object.entries(PAST_PRICES).map(([dayCount, pricePerLitre]) => ({
    grade: 'unleaded',
    pricePerLitre,
    effectiveFrom: new Date(Date.now() - dayCount * DAY_MS).toISOString(),
  }));
  await editResponses(page, `${API_URL}/prices/history`, () => ({ results: results.reverse() }));
  await openBuy(page);
  await captureWhenVisible(page, 'Total $32.00', 'buy');

  await page.getByRole('radio', { name: 'Buy in dollars' }).click();
  await page.getByRole('radio', { name: '$20' }).click();
  await captureWhenVisible(page, /^Buys 12/, 'buy-dollars');

  await clickButton(page, /Unleaded price/);
  await captureWhenVisible(page, /keeps its litres/, 'buy-price-history');
  await clickButton(page.getByRole('dialog'), 'Close');

  await clickButton(page, /^Change how to pay/);
  await captureWhenVisible(page, 'Pay this way', 'buy-methods');
  await clickButton(page.getByRole('dialog'), 'Close');

  await page.getByRole('textbox', { name: 'Dollars' }).fill('7.50');
  await captureWhenVisible(page, /Spend at least/, 'buy-invalid-amount');

  await page.getByRole('radio', { name: '$50' }).click();
  await goOffline(page);
  await captureWhenVisible(page, /Connect to buy/, 'buy-offline');
});

test('buy at a limit, with a failing method', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  await editDefaults(page, 15, { preferredMethod: { method: 'ecocash' } });
  const isEcoCash = ({ method }) => method === 'ecocash';
  await editRows(page, '/purchases/methods', (row) => ({
    isPaused: isEcoCash(row),
    isFailing: isEcoCash(row),
  }));
  await openBuy(page);
  await captureWhenVisible(page, 'Ask for more', 'buy-limit-and-outage');
});

test('a large order', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ credit: '2500.00' });
  await openBuy(page);
  await page.getByRole('textbox', { name: 'Litres' }).fill('2000');
  await captureWhenVisible(page, /paid from credit/, 'buy-bulk');

  await clickButton(page, 'Add credit');
  await captureWhenVisible(page, 'Your reference', 'add-credit');
  await clickButton(page, 'Back');

  await page.getByRole('textbox', { name: 'Litres' }).fill('1500');
  await clickButton(page, 'Pay with credit');
  await clickButton(page, 'Buy now');
  await captureWhenVisible(page, /^You bought/, 'bulk-success');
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
  await clickButton(page, "I've paid");
  await captureWhenVisible(page, /Not confirmed yet/, 'payment-not-confirmed');

  await clickButton(page, 'Cancel payment');
  await captureWhenVisible(page, 'Cancel this payment?', 'payment-cancel');
  await clickButton(page, 'Keep waiting');

  await page.goto('/');
  await captureWhenVisible(page, /Waiting for payment/, 'passes-pending-banner');

  await startPayment(page, 'InnBucks');
  await captureWhenVisible(page, 'Pay again?', 'buy-earlier-payment');

  const expired = { status: 'expired', nextAction: null };
  for (const [name, title, changes] of [
    ['expired', 'Payment expired', expired],
    ['credited', /added to your credit/, { ...expired, creditedAmount: '32.00' }],
    ['review', /checking your payment/, { ...expired, needsReview: true }],
    ['rejected', /couldn't accept/, { ...expired, isRejected: true }],
    ['charged-back', 'Payment charged back', { ...expired, isChargedBack: true }],
    ['sending', 'Sending your request', { nextAction: { type: 'sending' } }],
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

test('for someone else', async ({ openSignedInApp }) => {
  const { page, token } = await openSignedInApp({ credit: '4.80' });
  await callApi('POST', '/recipients', { token, body: { name: 'Gogo', phone: '0778888888' } });
  await page.goto('/');
  await openBuy(page);
  await clickButton(page, /^Change who/);
  await captureWhenVisible(page, 'Gogo', 'buy-recipients');
  await page.getByRole('dialog').getByText('Gogo').click();
  await captureWhenVisible(page, 'Gets a code by SMS', 'buy-for-someone');

  await payByWallet(page, 'EcoCash', WALLETS.approves);
  await captureWhenVisible(page, 'Fuel sent to Gogo', 'payment-success-sent');
});

test('with a debt', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  const debts = [{ grade: 'unleaded', litres: '7.5' }];
  await editResponses(page, `${API_URL}/me`, (user) => ({ ...user, debts }));
  await editResponses(page, PASS_LIST_URL, (body) => ({
    ...body,
    results: body.results.map((pass) => ({ ...pass, remainingLitres: '12.5' })),
  }));
  await editResponses(page, PURCHASE_URL, (body) => ({ ...body, repaidLitres: '7.5' }));
  await page.goto('/');
  await openBuy(page);
  await captureWhenVisible(page, /This order repays it/, 'buy-debt');
  await payByWallet(page, 'EcoCash', WALLETS.approves);
  await captureWhenVisible(page, /repaid the fuel/, 'payment-success-debt');
});

test('failed', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ credit: '4.80' });
  await openBuy(page);
  await page.getByRole('switch', { name: /Use my credit/ }).click();
  await payByWallet(page, 'EcoCash', WALLETS.declines);
  await captureWhenVisible(page, /enough money/, 'payment-failed');

  const details = { amount: '34.00', creditAmount: '4.80', pricePerLitre: '1.7000' };
  await page.route(`${API_URL}/purchases/*/retry`, (route) =>
    route.fulfill({ status: 409, json: { code: 'price_changed', details } }),
  );
  await clickButton(page, 'Retry');
  await captureWhenVisible(page, 'The price has changed', 'payment-new-total');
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
  await page.getByText('Wallet saved').waitFor();

  const body = { method: 'omari', walletPhone: WALLETS.approves };
  await callApi('POST', '/payment-methods', { token, body });
  await clickButton(page, 'Buy fuel');
  const popupOpened = page.waitForEvent('popup');
  await clickButton(page, 'Pay $32.00');
  await captureWhenVisible(page, 'Pay by card', 'payment-card');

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

test("Finance's forms", async ({ page }) => {
  await page.setViewportSize(DESKTOP.viewport);
  await followColorScheme(page);
  await signInOperator(page, 'finance');

  for (const model of ['purchaselimit', 'bankdeposit', 'paymentfee']) {
    await page.goto(`${API_URL}/admin/purchases/${model}/`);
    await capturePage(page, `admin-${model}-list`);
    await page.goto(`${API_URL}/admin/purchases/${model}/add/`);
    await capturePage(page, `admin-${model}-form`);
  }
});
