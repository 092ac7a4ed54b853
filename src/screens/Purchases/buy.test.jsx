import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../dev/api/fixtures';
import { buildPrices, buildSavedMethod } from '../../../dev/api/purchasesHandlers';
import { respondWithError } from '../../../dev/api/responses';
import {
  apiServer,
  navigateTo,
  renderApp,
  restartApp,
  setIsOnline,
} from '../../../dev/testing/renderApp';

const findButton = (name) => screen.findByRole('button', { name });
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

test('an order of the grade owed says how much repays the debt', async () => {
  await renderBuy({ user: buildUser({ debts: [{ grade: 'unleaded', litres: '7.5' }] }) });
  await screen.findByText('Repays fuel you owe');

  expect(screen.getByText('7.5 L')).toBeVisible();
});

test('too few litres show the minimum and disable Pay', async () => {
  const { user } = await renderBuy();

  await replaceText(user, 'Litres', '4');

  expect(screen.getByText('Buy at least 5 litres.')).toBeVisible();
  expect(await findButton('Pay')).toBeDisabled();
});

test('Pay sends the total that was shown and a pasted wallet number', async () => {
  const { user } = await renderBuy();
  await user.press(await findButton(/Change wallet number/));
  await replaceText(user, 'Mobile number', '+263 (77) 000-0001');
  await user.press(await findButton('Use this number'));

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

  expect(await screen.findByText(/The total is now \$34.00/)).toBeVisible();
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

test('credit is spent only after a confirmation', async () => {
  const { user } = await renderBuy({ user: buildUser({ creditBalance: '40.00' }) });
  await user.press(await screen.findByRole('switch', { name: /Use my credit/ }));

  await user.press(await findButton('Pay with credit'));
  expect(listOrders()).toEqual([]);

  await user.press(await findButton('Buy now'));
  expect(await screen.findByText('You paid $32.00 from your credit')).toBeVisible();
});

test('the default wallet and its number are preselected', async () => {
  const wallet = { method: 'omari', walletPhone: '+263781234567', isDefault: true };

  await renderBuy({ savedMethods: [buildSavedMethod(wallet)] });

  expect(await findRadio("O'Mari")).toBeChecked();
  expect(screen.getByText('078 123 4567')).toBeVisible();
});

test('Pay is disabled offline', async () => {
  const { device } = await renderBuy();
  await findButton('Pay $32.00');

  await setIsOnline(device, false);

  expect(await findButton('Pay $32.00')).toBeDisabled();
  expect(screen.getByText("You're offline")).toBeVisible();
});
