import { screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../dev/api/fixtures';
import { buildBuyerDefaults } from '../../../dev/api/purchasesHandlers';
import { findButton } from '../../../dev/testing/queries';
import { apiServer, renderApp, setIsOnline } from '../../../dev/testing/renderApp';

const listOrders = () => apiServer.listRequests('POST', '/purchases');

async function openConfirmation() {
  const data = { user: buildUser({ creditBalance: '40.00' }) };
  const app = await renderApp({ data, route: ['Buy'] });
  await app.user.press(await screen.findByRole('switch', { name: /Use my credit/ }));
  await app.user.press(await findButton('Pay with credit'));
  return app;
}

async function reconnectDevice(device) {
  await setIsOnline(device, false);
  await setIsOnline(device, true);
}

test('credit is spent only after a confirmation', async () => {
  const { user } = await openConfirmation();
  expect(listOrders()).toEqual([]);

  await user.press(await findButton('Buy now'));

  expect(await screen.findByText('You paid $32.00 from your credit')).toBeVisible();
});

test("another phone's purchase does not change the order that awaits confirmation", async () => {
  const { database, device } = await openConfirmation();
  const lastPurchase = { grade: 'diesel', litres: 10 };
  database.buyerDefaults = buildBuyerDefaults({ lastPurchase, availableLitres: 500 });

  await reconnectDevice(device);

  await screen.findByText(/up to 500 L more/, { includeHiddenElements: true });
  expect(screen.getByText('Buy 20 L Unleaded?')).toBeVisible();
});

test('credit that falls during the confirmation does not charge a wallet instead', async () => {
  const { user, database, device } = await openConfirmation();
  database.user.creditBalance = '10.00';
  await reconnectDevice(device);
  await screen.findByText('Pay $22.00', { includeHiddenElements: true });

  await user.press(await findButton('Buy now'));

  await waitFor(() => expect(listOrders()[0].body.expectedCreditAmount).toBe('32.00'));
});
