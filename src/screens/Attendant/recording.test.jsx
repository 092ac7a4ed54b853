import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { respondWithError } from '../../../dev/api/responses';
import { buildStationData, TOKEN } from '../../../dev/testing/attendant';
import { openScanner, pressButton, scanFrames } from '../../../dev/testing/attendantScreens';
import { apiServer } from '../../../dev/testing/renderApp';

test('a second tap on Confirm records nothing more', async () => {
  const { device } = await openScanner();
  await scanFrames(device, TOKEN);
  await pressButton('8');

  const button = screen.getByRole('button', { name: 'Confirm 8 L' });
  fireEvent.press(button);
  fireEvent.press(button);

  expect(await screen.findByText('Fill recorded')).toBeVisible();
  expect(apiServer.listRequests('POST', '/redemptions')).toHaveLength(1);
});

async function confirmAfterPassChanged() {
  const app = await openScanner();
  await scanFrames(app.device, TOKEN);
  await pressButton('8');
  app.database.customerPasses[0].remainingLitres = '0.0';
  apiServer.override('POST', '/redemptions', () => respondWithError(409, 'pass_code_replaced'));
  await pressButton('Confirm 8 L');
  return app;
}

test("a refusal before dispensing ends the form with the server's reason", async () => {
  await confirmAfterPassChanged();

  await pressButton('No, nothing dispensed');

  await screen.findByText("Don't dispense");
  expect(screen.getByText(/This code was replaced/)).toBeVisible();
});

test("Android's back button does not answer whether a refused fill was dispensed", async () => {
  await confirmAfterPassChanged();
  const reportButton = await screen.findByRole('button', { name: 'Yes, report it' });

  fireEvent(reportButton, 'requestClose');

  expect(screen.getByRole('button', { name: 'Yes, report it' })).toBeVisible();
});

test('a refused fill that was dispensed reaches the server as a conflict', async () => {
  const { database } = await confirmAfterPassChanged();

  await pressButton('Yes, report it');

  expect(await screen.findByText('Fill sent for review')).toBeVisible();
  expect(database.shiftRedemptions).toMatchObject([{ litres: '8.0', mode: 'online' }]);
});

test('reversing a fill under review warns that it will not be paid', async () => {
  await confirmAfterPassChanged();
  await pressButton('Yes, report it');
  await screen.findByText('Under review');

  await pressButton('Reverse this fill');

  expect(await screen.findByText(/your station won't be paid for it/)).toBeVisible();
});

test('closing the form with litres over the balance asks first', async () => {
  const { device } = await openScanner();
  await scanFrames(device, TOKEN);
  await pressButton('8');
  await pressButton('5');

  await pressButton('Close');

  expect(await screen.findByText('Leave without recording?')).toBeVisible();
});

test('closing the form with litres typed asks first', async () => {
  const { device } = await openScanner();
  await scanFrames(device, TOKEN);
  await pressButton('8');

  await pressButton('Close');

  expect(await screen.findByText('Leave without recording?')).toBeVisible();
});

test('leaving the form returns to the scanner', async () => {
  const { device } = await openScanner();
  await scanFrames(device, TOKEN);
  await pressButton('8');
  await pressButton('Close');

  await pressButton('Leave');

  await waitFor(() => expect(device.camera.getIsScanning()).toBe(true));
});

test('a remainder under 1 L is shown as credit', async () => {
  const { device } = await openScanner({
    data: buildStationData({ pass: { remainingLitres: '8.5' } }),
  });
  await scanFrames(device, TOKEN);

  await pressButton('8');

  expect(await screen.findByText(/0.5 L becomes credit/)).toBeVisible();
});
