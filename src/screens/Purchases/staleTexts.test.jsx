import { screen, userEvent } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { DAY_MS, getTimeAfter } from '../../../dev/api/fixtures';
import {
  buildBuyerDefaults,
  buildOfferedMethods,
  buildPrices,
  buildPurchase,
  buildSavedMethod,
} from '../../../dev/api/purchasesHandlers';
import { respondWithError } from '../../../dev/api/responses';
import { findButton } from '../../../dev/testing/queries';
import { apiServer, navigateTo, renderApp, setIsOnline } from '../../../dev/testing/renderApp';

const STALE_TEXT = /couldn't refresh this/;
const respondWithServerError = () => respondWithError(500, 'server_error');

function renderPayment(attributes) {
  const purchase = buildPurchase(attributes);
  const route = ['Payment', { purchaseId: purchase.id }];
  return renderApp({ data: { purchases: [purchase] }, route });
}

async function reopenScreen(name) {
  await navigateTo('Passes');
  await navigateTo(name);
}

/** Refuses the next request to `path` with `code`, and leaves the later ones unanswered. */
function refuseFirstRequest(method, path, code) {
  apiServer.override(method, path, () => HttpResponse.error());
  apiServer.override(method, path, () => respondWithError(409, code), { once: true });
}

describe('an earlier refusal is removed while the next attempt is unanswered', () => {
  async function repeatAttempt(user, buttonName) {
    await user.press(await findButton(buttonName));
    await screen.findByText(/nothing was changed/);
    await user.press(await findButton(buttonName));
    await screen.findAllByText(/may have gone through/);
  }

  test('for Pay', async () => {
    const { user } = await renderApp({ route: ['Buy'] });
    refuseFirstRequest('POST', '/purchases', 'action_expired');

    await repeatAttempt(user, 'Pay $32.00');

    expect(screen.queryByText(/nothing was changed/)).toBeNull();
  });

  test('for Retry', async () => {
    const { user } = await renderPayment({ status: 'failed', failureCode: 'declined' });
    refuseFirstRequest('POST', '/purchases/:purchaseId/retry', 'action_expired');

    await repeatAttempt(user, 'Retry');

    expect(screen.queryByText(/nothing was changed/)).toBeNull();
  });

  test('for Make default', async () => {
    const data = { savedMethods: [buildSavedMethod({ walletPhone: '+263770000001' })] };
    const { user } = await renderApp({ data, route: ['PaymentMethods'] });
    refuseFirstRequest('POST', '/payment-methods/:id/default', 'action_expired');
    await user.press(await findButton(/EcoCash/));

    await repeatAttempt(user, 'Make default');

    expect(screen.queryByText(/nothing was changed/)).toBeNull();
  });
});

test('the refusal of a paused method does not return when the method resumes', async () => {
  const preferredMethod = { method: 'ecocash', walletPhone: null, savedCardId: null };
  const data = { buyerDefaults: buildBuyerDefaults({ preferredMethod }) };
  const { user, database } = await renderApp({ data, route: ['Buy'] });
  const payButton = await findButton('Pay $32.00');
  database.offeredMethods = buildOfferedMethods(['ecocash']);
  apiServer.override('POST', '/purchases', () => respondWithError(409, 'method_unavailable'));
  await user.press(payButton);
  await screen.findByText('Choose another way to pay');

  database.offeredMethods = buildOfferedMethods();
  await reopenScreen('Buy');

  await screen.findByRole('button', { name: 'Pay $32.00', disabled: false });
  expect(screen.queryByText(/isn't available right now/)).toBeNull();
});

test('the price history includes a price that started while Buy was mounted', async () => {
  const prices = buildPrices({ unleaded: { effectiveFrom: getTimeAfter(-DAY_MS) } });
  const { user, database } = await renderApp({ data: { prices }, route: ['Buy'] });
  await findButton('Past prices');
  database.prices = buildPrices({ unleaded: { pricePerLitre: '1.7000' } });
  await reopenScreen('Buy');
  await findButton('Pay $34.00');

  await user.press(await findButton('Past prices'));

  await screen.findByText(/keeps its litres/);
  expect(screen.queryByText('$1.60')).toBeNull();
});

test.each([
  ['Buy', '/prices', 'Total $32.00'],
  ['PaymentMethods', '/payment-methods', 'Nothing saved yet'],
  ['AddCredit', '/bank-transfer', 'Your reference'],
])('%s warns that its data is stale when GET %s fails', async (name, path, loadedText) => {
  const { device } = await renderApp({ route: [name] });
  await screen.findByText(loadedText);
  apiServer.override('GET', path, respondWithServerError);

  await setIsOnline(device, false);
  await setIsOnline(device, true);

  expect(await screen.findByText(STALE_TEXT)).toBeVisible();
});

test('a payment under review warns offline that it may be out of date', async () => {
  const { device } = await renderPayment({ needsReview: true });
  await screen.findByText("We're checking your payment");

  await setIsOnline(device, false);

  expect(await screen.findByText(/This may be out of date/)).toBeVisible();
});

describe('when the refresh of a payment fails', () => {
  async function failRefresh(attributes) {
    const { device } = await renderPayment(attributes);
    await screen.findByText('Total');
    apiServer.override('GET', '/purchases/:purchaseId', respondWithServerError);
    await setIsOnline(device, false);
    await setIsOnline(device, true);
  }

  test.each([
    ['pending', {}],
    ['under review', { needsReview: true }],
  ])('one that is %s warns that it is stale', async (_state, attributes) => {
    await failRefresh(attributes);

    expect(await screen.findByText(STALE_TEXT)).toBeVisible();
  });

  test('the warning stays while the next request is in flight', async () => {
    await failRefresh({ needsReview: true });
    await screen.findByText(STALE_TEXT);
    apiServer.override('GET', '/purchases/:purchaseId', () => new Promise(() => {}));

    await userEvent.press(await findButton('Retry'));

    expect(screen.getByText(STALE_TEXT)).toBeVisible();
  });
});
