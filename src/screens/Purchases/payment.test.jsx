import { act, screen } from '@testing-library/react-native';

import {
  buildPurchase,
  completePurchase,
  failPurchase,
  PAYMENT_CODE,
} from '../../../dev/api/purchasesHandlers';
import { respondWithError } from '../../../dev/api/responses';
import { apiServer, renderApp, restartApp } from '../../../dev/testing/renderApp';

const RETRY_PATH = '/purchases/:purchaseId/retry';

const findButton = (name) => screen.findByRole('button', { name });

async function renderPayment(attributes) {
  const purchase = buildPurchase(attributes);
  const route = ['Payment', { purchaseId: purchase.id }];
  return { purchase, ...(await renderApp({ data: { purchases: [purchase] }, route })) };
}

test('a new pass explains the litres that repaid a debt', async () => {
  const { database, purchase } = await renderPayment();

  completePurchase(database, purchase);
  database.passes[0].remainingLitres = '12.5';

  expect(await screen.findByText('7.5 L of this pass repaid the fuel you owed.')).toBeVisible();
});

test('a payment under review leads to Help', async () => {
  const { user } = await renderPayment({ status: 'expired', nextAction: null, needsReview: true });

  await user.press(await findButton('Contact us'));

  expect(await findButton(/Call us/)).toBeVisible();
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

test('the card form opens in the in-app browser, and its result follows', async () => {
  const { user, device, database, purchase } = await renderPayment({ method: 'card' });
  await user.press(await findButton('Open card form'));
  expect(device.browser.openedUrls).toEqual([purchase.nextAction.url]);

  completePurchase(database, purchase);
  await act(async () => device.browser.closePage());

  expect(await screen.findByText('You paid $32.00 by card')).toBeVisible();
});

test('a decline shows its reason, and Retry starts a new payment', async () => {
  const { user } = await renderPayment({ status: 'failed', failureCode: 'insufficient_funds' });
  await screen.findByText("There isn't enough money in the account.");

  await user.press(await findButton('Retry'));

  expect(await screen.findByText('Approve on your phone')).toBeVisible();
});

test('Retry asks first while the earlier payment is unconfirmed', async () => {
  const { user, purchase } = await renderPayment({ status: 'expired' });
  const refuse = () => respondWithError(409, 'earlier_payment_unconfirmed');
  apiServer.override('POST', RETRY_PATH, refuse, { once: true });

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

test('Pay another way opens Buy with the same order', async () => {
  const { user } = await renderPayment({ status: 'expired', grade: 'diesel', litres: 35 });

  await user.press(await findButton('Pay another way'));

  expect(await screen.findByText('35 L Diesel at $1.52')).toBeVisible();
});

test('a pending payment can be cancelled', async () => {
  const { user } = await renderPayment();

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
