import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../dev/api/fixtures';
import {
  buildBuyerDefaults,
  buildOfferedMethods,
  buildPrices,
  buildSavedMethod,
} from '../../../dev/api/purchasesHandlers';
import { respondWithError } from '../../../dev/api/responses';
import { findButton } from '../../../dev/testing/queries';
import {
  apiServer,
  navigateTo,
  renderApp,
  restartApp,
  setIsOnline,
} from '../../../dev/testing/renderApp';

const findRadio = (name) => screen.findByRole('radio', { name });
const listOrders = () => apiServer.listRequests('POST', '/purchases');
const renderBuy = (data) => renderApp({ data, route: ['Buy'] });

async function replaceText(user, label, text) {
  await user.paste(await screen.findByLabelText(label), text);
}

test('the total follows the grade and the litres', async () => {
  const { user } = await renderBuy();

  await user.press(await findRadio(/Diesel/));
  await user.press(await findRadio('40 L'));

  expect(screen.getByText('Total $60.80')).toBeVisible();
});

test('dollars buy whole litres, and Pay shows their exact total', async () => {
  const { user } = await renderBuy();

  await user.press(await findRadio('Buy in dollars'));
  await user.press(await findRadio('$20'));

  expect(screen.getByText('Buys 12 L for $19.20')).toBeVisible();
  expect(await findButton('Pay $19.20')).toBeEnabled();
});

test('Pay it now fills in the order that repays a debt', async () => {
  const debts = [{ grade: 'diesel', litres: '7.5' }];
  const { user } = await renderBuy({ user: buildUser({ debts }) });

  await user.press(await findButton('Pay it now'));

  expect(await findButton('Pay $12.16')).toBeEnabled();
});

test('an order over the limit says how much can be bought and disables Pay', async () => {
  await renderBuy({ buyerDefaults: buildBuyerDefaults({ availableLitres: 15 }) });

  expect(await screen.findByText(/up to 15 L more of Unleaded/)).toBeVisible();
  expect(await findButton('Pay $32.00')).toBeDisabled();
});

test('a failing method says so, and can pay again once it resumes', async () => {
  const preferredMethod = { method: 'ecocash', walletPhone: null, savedCardId: null };
  const { database } = await renderBuy({
    offeredMethods: buildOfferedMethods(['ecocash']),
    buyerDefaults: buildBuyerDefaults({ preferredMethod }),
  });
  await screen.findByText(/EcoCash isn't responding/);

  database.offeredMethods = buildOfferedMethods();
  await navigateTo('Passes');
  await navigateTo('Buy');

  expect(await screen.findByRole('button', { name: 'Pay $32.00', disabled: false })).toBeVisible();
});

test('"Save this number" does not carry over to a card', async () => {
  const { user } = await renderBuy();
  await user.press(await findButton(/Change how to pay/));
  await user.press(await screen.findByRole('switch', { name: /Save this number/ }));

  await user.press(await findRadio(/Bank card/));

  expect(screen.getByRole('switch', { name: /Save this card/ })).not.toBeChecked();
});

test('"Save this number" applies to one order', async () => {
  const { user } = await renderBuy();
  await user.press(await findButton(/Change how to pay/));
  await user.press(await screen.findByRole('switch', { name: /Save this number/ }));
  await user.press(await findButton('Pay this way'));
  await user.press(await findButton('Pay $32.00'));
  await user.press(await findButton('Back'));

  await user.press(await findButton('Pay $32.00'));

  await screen.findByText('Approve on your phone');
  expect(listOrders().map(({ body }) => body.saveMethod)).toEqual([true, false]);
});

test('Pay asks first while an earlier payment can still go through', async () => {
  const { user } = await renderBuy();
  const respondWithRefusal = () => respondWithError(409, 'earlier_payment_unconfirmed');
  apiServer.override('POST', '/purchases', respondWithRefusal, { once: true });

  await user.press(await findButton('Pay $32.00'));
  await user.press(await findButton('Pay again'));

  await screen.findByText('Approve on your phone');
  expect(listOrders().map(({ body }) => body.acceptUnconfirmed)).toEqual([undefined, true]);
});

test('an order over 1,000 L without the credit leads to the bank details', async () => {
  const { user } = await renderBuy();
  await replaceText(user, 'Litres', '3000');
  await screen.findByText(/You need \$4,800.00 more/);

  await user.press(await findButton('Add credit'));

  expect(await screen.findByText('7K4M-Q2XH')).toBeVisible();
});

test('an order over 1,000 L whose response was lost is bought once', async () => {
  const { user, database } = await renderBuy({
    user: buildUser({ creditBalance: '5000.00' }),
    buyerDefaults: buildBuyerDefaults({ availableLitres: 5000 }),
  });
  await replaceText(user, 'Litres', '3000');
  await user.press(await findButton('Pay with credit'));
  apiServer.dropNextResponse('POST', '/purchases/bulk');

  await user.press(await findButton('Buy now'));

  expect(await screen.findByText('You bought 3,000 L Unleaded')).toBeVisible();
  expect(database.passes).toHaveLength(3);
});

test('too few litres show the minimum and disable Pay', async () => {
  const { user } = await renderBuy();

  await replaceText(user, 'Litres', '4');

  expect(screen.getByText('Buy at least 5 litres.')).toBeVisible();
  expect(await findButton('Pay')).toBeDisabled();
});

test('Pay sends the total that was shown and a pasted wallet number', async () => {
  const { user } = await renderBuy();
  await user.press(await findButton(/Change how to pay/));
  await replaceText(user, 'EcoCash number', '+263 (77) 000-0001');
  await user.press(await findButton('Pay this way'));

  await user.press(await findButton('Pay $32.00'));

  expect(await screen.findByText('Approve on your phone')).toBeVisible();
  expect(listOrders()[0].body).toMatchObject({
    method: 'ecocash',
    walletPhone: '+263770000001',
    expectedAmount: '32.00',
  });
});

test('a number outside Econet gets a warning but can pay by EcoCash', async () => {
  await renderBuy({ user: buildUser({ phone: '+263712345678' }) });

  expect(await screen.findByText(/isn't an Econet number/)).toBeVisible();
  expect(await findButton('Pay $32.00')).toBeEnabled();
});

test('a changed price is shown before anything is charged', async () => {
  const { user, database } = await renderBuy();
  const payButton = await findButton('Pay $32.00');
  database.prices = buildPrices({ unleaded: { pricePerLitre: '1.7000' } });
  apiServer.override('POST', '/purchases', () =>
    respondWithError(409, 'price_changed', { details: { amount: '34.00' } }),
  );

  await user.press(payButton);

  expect(await screen.findByText(/The price has changed/)).toBeVisible();
  expect(await findButton('Pay $34.00')).toBeEnabled();
});

test('an order whose response was lost opens its payment, and is placed once', async () => {
  const { user, database } = await renderBuy();
  apiServer.dropNextResponse('POST', '/purchases');

  await user.press(await findButton('Pay $32.00'));

  expect(await screen.findByText('Approve on your phone')).toBeVisible();
  expect(database.purchases).toHaveLength(1);
});

test('Pay stays disabled after a restart until the earlier order is answered', async () => {
  const { user, device } = await renderBuy();
  apiServer.override('POST', '/purchases', () => respondWithError(503, 'unavailable'));
  await user.press(await findButton('Pay $32.00'));
  await screen.findByText(/may have gone through/);

  await restartApp(device);
  await navigateTo('Buy');

  expect(await findButton('Pay $32.00')).toBeDisabled();
});

test('Pay opens the card form without another tap', async () => {
  const card = buildSavedMethod({ method: 'card', isDefault: true });
  const { user, device, database } = await renderBuy({ savedMethods: [card] });

  await user.press(await findButton('Pay $32.00'));

  await screen.findByText('Pay by card');
  expect(device.browser.openedUrls).toEqual([database.purchases[0].nextAction.url]);
});

test('the default wallet and its number are preselected', async () => {
  const wallet = { method: 'omari', walletPhone: '+263781234567', isDefault: true };

  await renderBuy({ savedMethods: [buildSavedMethod(wallet)] });

  expect(await findButton("Change how to pay: O'Mari 078 123 4567")).toBeVisible();
});

test('Pay is disabled offline', async () => {
  const { device } = await renderBuy();
  await findButton('Pay $32.00');

  await setIsOnline(device, false);

  expect(await findButton('Pay $32.00')).toBeDisabled();
  expect(screen.getByText("You're offline")).toBeVisible();
});

test('an abandoned order for someone else does not outlast a change of tab', async () => {
  await renderApp({ route: ['Buy', { recipientId: crypto.randomUUID() }] });
  await findButton(/Change who it's for: Choose/);

  await navigateTo('Passes');
  await navigateTo('Buy');

  expect(await findButton("Change who it's for: For me")).toBeVisible();
});

test('a method that was chosen for one order gives way to the default after a change of tab', async () => {
  const wallet = buildSavedMethod({
    method: 'omari',
    walletPhone: '+263781234567',
    isDefault: true,
  });
  await renderApp({ data: { savedMethods: [wallet] }, route: ['Buy', { method: 'card' }] });
  await findButton('Change how to pay: Bank card');

  await navigateTo('Profile');
  await navigateTo('Buy');

  expect(await findButton("Change how to pay: O'Mari 078 123 4567")).toBeVisible();
});

test('the header opens the price history', async () => {
  const { user } = await renderBuy();

  await user.press(await findButton('Past prices'));

  expect(await screen.findByText(/keeps its litres/)).toBeVisible();
});
