import { screen } from '@testing-library/react-native';

import { buildBatchDetail, buildRecipient } from '../../../dev/api/fleetsHandlers';
import { buildPurchase, completePurchase } from '../../../dev/api/purchasesHandlers';
import { navigateTo, renderApp, restartApp } from '../../../dev/testing/renderApp';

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

test('an order that could not be sent on does not offer to send a pass that is gone', async () => {
  const purchase = buildPurchase();
  const { database } = await renderApp({ data: { purchases: [purchase] } });
  completePurchase(database, purchase);
  Object.assign(database.passes[0], { status: 'consumed', remainingLitres: '0.0' });
  const recipient = { recipientId: crypto.randomUUID(), name: 'Gogo', method: 'code' };
  database.purchases[0].delivery = { ...recipient, status: 'failed', batchId: null };

  await navigateTo('Payment', { purchaseId: purchase.id });

  expect(await screen.findByText("We couldn't send it to Gogo.")).toBeOnTheScreen();
});

test.each([
  ['active', /texting them a code/],
  ['revoked', /Taken back/],
])('the screen of a sent order describes its %s driver pass', async (status, expectedText) => {
  const recipient = buildRecipient({ name: 'Gogo' });
  const detail = buildBatchDetail({ rows: [{ recipient, litres: '20.0', status }] });
  const batchId = detail.batch.id;
  const purchase = buildPurchase();
  const { database } = await renderApp({ data: { purchases: [purchase], batchDetails: [detail] } });
  completePurchase(database, purchase);
  const delivery = { recipientId: recipient.id, name: 'Gogo', method: 'code', batchId };
  database.purchases[0].delivery = { ...delivery, status: 'sent' };

  await navigateTo('Payment', { purchaseId: purchase.id });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
