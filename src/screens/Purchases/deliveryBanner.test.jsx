import { screen } from '@testing-library/react-native';

import { buildPurchase, completePurchase } from '../../../dev/api/purchasesHandlers';
import { renderApp, restartApp } from '../../../dev/testing/renderApp';

test('the banner of a paid order says that it could not be sent on', async () => {
  const purchase = buildPurchase();
  const { device, database } = await renderApp({ data: { purchases: [purchase] } });
  await screen.findByText(/Waiting for payment/);
  completePurchase(database, purchase);
  const recipient = { recipientId: crypto.randomUUID(), name: 'Gogo', method: 'code' };
  database.purchases[0].delivery = { ...recipient, status: 'failed', batchId: null };

  await restartApp(device);

  expect(await screen.findByText(/Not sent to Gogo/)).toBeOnTheScreen();
});
