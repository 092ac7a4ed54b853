import { act, screen } from '@testing-library/react-native';

import {
  buildPurchase,
  completePurchase,
  failPurchase,
  PAYMENT_CODE,
} from '../../../dev/api/purchasesHandlers';
import { respondWithError } from '../../../dev/api/responses';
import { findButton } from '../../../dev/testing/queries';
import { apiServer, renderApp, restartApp } from '../../../dev/testing/renderApp';

const RETRY_PATH = '/purchases/:purchaseId/retry';

async function renderPayment(attributes) {
  const purchase = buildPurchase(attributes);
  const route = ['Payment', { purchaseId: purchase.id }];
  return { purchase, ...(await renderApp({ data: { purchases: [purchase] }, route })) };
}

test('a new pass explains the litres that repaid a debt', async () => {
  const { database, purchase } = await renderPayment();

  completePurchase(database, purchase);
  purchase.repaidLitres = '7.5';

  expect(await screen.findByText('7.5 L of this order repaid the fuel you owed.')).toBeVisible();
});

test('a payment under review leads to Help', async () => {
  const { user } = await renderPayment({ needsReview: true });

  await user.press(await findButton('Contact us'));

  expect(await findButton(/Call us/)).toBeVisible();
});

test('a rejected payment promises no credit', async () => {
  await renderPayment({ status: 'expired', isRejected: true });

  expect(await screen.findByText("We couldn't accept your payment")).toBeVisible();
  expect(screen.queryByText(/add it to your credit/)).toBeNull();
});

// The buyer may have paid in time, and only the provider's answer was late.
test('a credited payment is described as confirmed late, not as paid late', async () => {
  await renderPayment({ status: 'expired', creditedAmount: '32.00' });

  expect(await screen.findByText(/was confirmed after the order ended/)).toBeVisible();
});

test.each([
  ['bought a pass', { status: 'paid' }],
  ['went to credit', { status: 'expired', creditedAmount: '32.00' }],
])('a charged-back payment that %s is shown as charged back', async (_, outcome) => {
  await renderPayment({ ...outcome, isChargedBack: true });

  expect(await screen.findByText('Payment charged back')).toBeVisible();
});

test('a payment past its deadline promises fuel or credit, not fuel alone', async () => {
  const nextAction = { ...buildPurchase().nextAction, type: 'wait' };
  await renderPayment({ expiresAt: '2020-01-01T00:00:00Z', nextAction });

  expect(await screen.findByText(/If the answer takes over an hour/)).toBeVisible();
  expect(screen.queryByText(/as soon as you've paid/)).toBeNull();
});

test('polling turns an approved prompt into the new pass', async () => {
  const { database, purchase } = await renderPayment();
  await screen.findByText(/EcoCash prompt to 077 000 0001/);

  completePurchase(database, purchase);

  expect(await screen.findByText('You paid $32.00 with EcoCash')).toBeVisible();
  expect(await screen.findByLabelText(/Unleaded pass, 20 L of 20 L/)).toBeVisible();
});

test('Open InnBucks follows the deep link of the displayed code', async () => {
  const { user, device, purchase } = await renderPayment({ method: 'innbucks' });
  await screen.findByText('700 000 001');

  await user.press(await findButton('Open InnBucks'));

  expect(device.system.openedUrls).toEqual([purchase.nextAction.url]);
});

test("an incorrect O'Mari code can be corrected", async () => {
  const { user } = await renderPayment({ method: 'omari' });
  await user.paste(await screen.findByLabelText("O'Mari code"), '000000');
  await user.press(await findButton('Pay $32.00'));
  await screen.findByText("That code isn't right. Tries left: 2.");

  await user.paste(screen.getByLabelText("O'Mari code"), PAYMENT_CODE);
  await user.press(await findButton('Pay $32.00'));

  expect(await screen.findByText('Your pass is ready')).toBeVisible();
});

test("an incorrect O'Mari code is reported after polling showed the wait", async () => {
  const { user, purchase } = await renderPayment({ method: 'omari' });
  const { nextAction } = purchase;
  let sendResponse;
  const response = new Promise((resolve) => {
    sendResponse = resolve;
  });
  apiServer.override('POST', '/purchases/:purchaseId/otp', () => response);
  await user.paste(await screen.findByLabelText("O'Mari code"), '000000');
  await user.press(await findButton('Pay $32.00'));
  purchase.nextAction = { ...nextAction, type: 'wait' };
  await screen.findByText("Waiting for O'Mari");

  purchase.nextAction = nextAction;
  sendResponse(respondWithError(400, 'payment_code_incorrect', { details: { attemptsLeft: 2 } }));

  expect(await screen.findByText("That code isn't right. Tries left: 2.")).toBeVisible();
});

test('the card form opens in the in-app browser, and its result follows', async () => {
  const { user, device, database, purchase } = await renderPayment({ method: 'card' });
  await user.press(await findButton('Open card form'));
  expect(device.browser.openedUrls).toEqual([purchase.nextAction.url]);

  completePurchase(database, purchase);
  await act(async () => device.browser.closePage());

  expect(await screen.findByText('You paid $32.00 by card')).toBeVisible();
});

test("a decline shows our reason and the provider's own", async () => {
  const reasons = { failureCode: 'insufficient_funds', providerReason: 'Insufficient balance' };

  await renderPayment({ status: 'failed', ...reasons });

  expect(await screen.findByText("There isn't enough money in the account.")).toBeVisible();
  expect(screen.getByText('EcoCash: “Insufficient balance”')).toBeVisible();
});

test('an unacknowledged request does not claim that a prompt was sent', async () => {
  await renderPayment({ nextAction: { ...buildPurchase().nextAction, type: 'sending' } });

  expect(await screen.findByText('Sending your request')).toBeVisible();
  expect(screen.queryByText(/We sent/)).toBeNull();
});

test(`"I've paid" says when the provider has not confirmed it`, async () => {
  const { user } = await renderPayment();

  await user.press(await findButton("I've paid"));

  expect(await screen.findByText(/Not confirmed yet/)).toBeVisible();
});

test('Retry after a price change pays the new total once it is confirmed', async () => {
  const { user, purchase } = await renderPayment({ status: 'failed', failureCode: 'declined' });
  const details = { amount: '34.00', creditAmount: '0.00', pricePerLitre: '1.7000' };
  const respondWithRefusal = () => respondWithError(409, 'price_changed', { details });
  apiServer.override('POST', RETRY_PATH, respondWithRefusal, { once: true });

  await user.press(await findButton('Retry'));
  await user.press(await findButton('Pay $34.00'));

  await screen.findByText('Approve on your phone');
  const requests = apiServer.listRequests('POST', `/purchases/${purchase.id}/retry`);
  expect(requests.at(-1).body.expectedAmount).toBe('34.00');
});

test('the "ready" banner ends when its pass is refunded', async () => {
  const purchase = buildPurchase();
  const { device, database } = await renderApp({ data: { purchases: [purchase] } });
  await screen.findByText(/Waiting for payment/);
  completePurchase(database, purchase);
  await restartApp(device);
  await screen.findByText(/Your pass is ready/);

  database.passes[0].status = 'void';
  await restartApp(device);

  await screen.findByText('No active passes');
  expect(screen.queryByText(/Your pass is ready/)).toBeNull();
});

test("an O'Mari code whose response was lost ends in the pass", async () => {
  const { user, purchase } = await renderPayment({ method: 'omari' });
  await user.paste(await screen.findByLabelText("O'Mari code"), PAYMENT_CODE);
  apiServer.dropNextResponse('POST', `/purchases/${purchase.id}/otp`);

  await user.press(await findButton('Pay $32.00'));

  expect(await screen.findByText('Your pass is ready')).toBeVisible();
});

test('a Retry whose response was lost opens the new payment', async () => {
  const { user, purchase } = await renderPayment({ status: 'failed', failureCode: 'declined' });
  apiServer.dropNextResponse('POST', `/purchases/${purchase.id}/retry`);

  await user.press(await findButton('Retry'));

  expect(await screen.findByText('Approve on your phone')).toBeVisible();
});

test('Retry asks first while the earlier payment is unconfirmed', async () => {
  const { user, purchase } = await renderPayment({ status: 'expired' });
  const respondWithRefusal = () => respondWithError(409, 'earlier_payment_unconfirmed');
  apiServer.override('POST', RETRY_PATH, respondWithRefusal, { once: true });

  await user.press(await findButton('Retry'));
  await user.press(await findButton('Pay again'));

  await screen.findByText('Approve on your phone');
  const requests = apiServer.listRequests('POST', `/purchases/${purchase.id}/retry`);
  expect(requests.map(({ body }) => body.acceptUnconfirmed)).toEqual([false, true]);
});

test('Retry shows the credit when the earlier payment arrived', async () => {
  const { user, purchase } = await renderPayment({ status: 'expired' });
  apiServer.override('POST', RETRY_PATH, () => {
    purchase.creditedAmount = '32.00';
    return respondWithError(409, 'earlier_payment_received');
  });

  await user.press(await findButton('Retry'));

  expect(await screen.findByText('$32.00 added to your credit')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test.each([
  ['went to credit', { creditedAmount: '30.00' }],
  ['is in review', { needsReview: true }],
  ['was rejected', { isRejected: true }],
])('a payment that %s omits the planned split of its order', async (_, outcome) => {
  await renderPayment({
    status: 'failed',
    creditAmount: '5.00',
    chargeAmount: '27.00',
    ...outcome,
  });

  expect(await screen.findByText('Total')).toBeVisible();
  expect(screen.queryByText(/^From (your credit|EcoCash)$/)).toBeNull();
});

test('Pay another way opens Buy with the same order', async () => {
  const { user } = await renderPayment({ status: 'expired', grade: 'diesel', litres: 35 });

  await user.press(await findButton('Pay another way'));

  expect(await findButton('Pay $53.20')).toBeVisible();
});

test('a payment is shown as cancelled although the response was lost', async () => {
  const { user, purchase } = await renderPayment();
  apiServer.dropNextResponse('POST', `/purchases/${purchase.id}/cancel`);

  await user.press(await findButton('Cancel payment'));
  await user.press(await findButton('Yes, cancel it'));

  expect(await screen.findByText('Payment cancelled')).toBeVisible();
});

test('Passes reports a payment that failed while the app was closed, until it is viewed', async () => {
  const purchase = buildPurchase();
  const { user, device } = await renderApp({ data: { purchases: [purchase] } });
  await screen.findByText(/Waiting for payment/);
  failPurchase(purchase, 'declined');

  await restartApp(device);
  await user.press(await findButton('View'));
  await screen.findByText('The payment was declined.');
  await user.press(await findButton('Back'));

  await screen.findByText('No passes yet');
  expect(screen.queryByRole('button', { name: 'View' })).toBeNull();
});
