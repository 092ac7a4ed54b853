import {
  API_URL,
  callApi,
  captureScreen,
  createAccount,
  expect,
  goOffline,
  goOnline,
  scanQrCode,
  test,
} from '../support';
import { createCustomer, enterLitres, openScanner, recordFill } from '../support/attendant';

const press = (page, name) => page.getByRole('button', { name }).click();

async function captureWithText(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test('linking', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ path: '/attendant' });
  await captureWithText(page, 'Join your station', 'link');
  await page.getByLabel('Invite code').fill('7K4M9 Q2XHT');
  await press(page, 'Join station');
  await captureWithText(page, /don’t recognise/, 'link-error');
});

test('an online fill', async ({ openSignedInApp }) => {
  const { pass } = await createCustomer();
  const { page } = await openScanner(openSignedInApp);
  await captureWithText(page, 'Point at the customer’s code', 'scanner');
  await press(page, /Today/);
  await captureWithText(page, 'No fills yet today', 'shift-empty');
  await press(page, 'Back');

  await scanQrCode(page, 'https://example.com/menu');
  await captureWithText(page, /isn’t a Zadza code/, 'refusal');
  await press(page, 'Scan again');
  await press(page, 'Type the code');
  await page.getByLabel('Pass code').fill('7K4M9 Q2XHT');
  await press(page, 'Check pass');
  await captureWithText(page, /No pass has that code/, 'short-code-error');

  await page.route(`${API_URL}/redemptions/lookup`, async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), driverPlate: 'AEZ 4821' };
    await route.fulfill({ response, json });
  });
  await page.getByLabel('Pass code').fill(pass.shortCode);
  await press(page, 'Check pass');
  await enterLitres(page, '8');
  await captureWithText(page, '12 L will be left', 'record');
  await press(page, 'Close');
  await captureWithText(page, 'Leave without recording?', 'record-discard');
  await press(page, 'Keep editing');
  await press(page, 'Confirm 8 L');
  await captureWithText(page, 'Fill recorded', 'result');
  await press(page, 'Reverse this fill');
  await captureWithText(page, /Reverse 8 L/, 'reversal');
});

test('offline fills and a conflict', async ({ openSignedInApp }) => {
  const { pass } = await createCustomer();
  const { pass: dieselPass } = await createCustomer({ grade: 'diesel', litres: 80 });
  const { page } = await openScanner(openSignedInApp);
  await goOffline(page);
  await recordFill(page, dieselPass.offlineToken, '42.5');
  await captureWithText(page, 'Fill saved', 'result-queued');
  await press(page, 'Next customer');
  await recordFill(page, pass.offlineToken, '15');
  await press(page, 'Next customer');
  await captureWithText(page, '2 waiting', 'scanner-offline');

  await scanQrCode(page, pass.offlineToken);
  await enterLitres(page, '10');
  await captureWithText(page, /over the offline limit/, 'record-over-limit');
  await press(page, 'Close');
  await scanQrCode(page, pass.shortCode);
  await captureWithText(page, 'Connection needed', 'refusal-connection');
  await press(page, 'Scan again');
  await press(page, 'Station menu');
  await captureWithText(page, /Sync your 2 waiting fills/, 'menu-offline');
  await press(page, /Today’s fills/);
  await captureWithText(page, '2 fills are waiting to sync.', 'shift-queued');
  await press(page, 'Back');
  await press(page, 'Back');

  const { token } = await createAccount({ attendant: true });
  const body = { id: crypto.randomUUID(), passCode: pass.shortCode, litres: '10' };
  await callApi('POST', '/redemptions', { token, body });
  await goOnline(page);
  await captureWithText(page, 'Review', 'scanner-conflict');
  await press(page, 'Review');
  await captureWithText(page, 'Conflicts', 'shift');
  await press(page, /Unleaded.*Conflict/);
  await captureWithText(page, /no longer had these litres/, 'conflict');
});

test('a denied camera and the station menu', async ({ openSignedInApp }) => {
  const { page } = await openScanner(openSignedInApp, {
    setUpDevice: ({ camera }) => camera.denyPermission(),
  });
  await captureWithText(page, 'The camera is off', 'camera-denied');
  await goOffline(page);
  await captureWithText(page, 'Turn on the camera', 'camera-denied-offline');
  await goOnline(page);

  await press(page, 'Station menu');
  await captureWithText(page, 'Diesel', 'menu');
  await press(page, 'Leave this station');
  await captureWithText(page, /need a new invite code/, 'leave');
  await press(page, 'Cancel');
  await press(page, 'Switch to my passes');
  await captureWithText(page, 'No passes yet', 'shortcut');
});
