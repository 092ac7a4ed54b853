import {
  API_URL,
  callApi,
  captureWhenVisible,
  createAccount,
  goOffline,
  goOnline,
  scanQrCode,
  test,
} from '../support';
import { createCustomer, enterLitres, openScanner, recordFill } from '../support/attendant';

const press = (page, name) => page.getByRole('button', { name }).click();

test('linking', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ path: '/attendant' });
  await captureWhenVisible(page, 'Join your station', 'link');
  await page.getByLabel('Invite code').fill('7K4M9 Q2XHT');
  await press(page, 'Join station');
  await captureWhenVisible(page, /don't recognise/, 'link-error');
});

test('an online fill', async ({ openSignedInApp }) => {
  const { pass } = await createCustomer();
  const { page } = await openScanner(openSignedInApp);
  await captureWhenVisible(page, "Point at the customer's code", 'scanner');
  await press(page, /Today/);
  await captureWhenVisible(page, 'No fills yet today', 'shift-empty');
  await press(page, 'Back');

  await scanQrCode(page, 'https://example.com/menu');
  await captureWhenVisible(page, /isn't a Zadza code/, 'refusal');
  await press(page, 'Scan again');
  await press(page, 'Type the code');
  await page.getByLabel('Pass code').fill('7K4M9 Q2XHT');
  await press(page, 'Check pass');
  await captureWhenVisible(page, /No pass has that code/, 'short-code-error');

  await page.route(`${API_URL}/redemptions/lookup`, async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), driverPlate: 'AEZ 4821' };
    await route.fulfill({ response, json });
  });
  await page.getByLabel('Pass code').fill(pass.shortCode);
  await press(page, 'Check pass');
  await enterLitres(page, '8');
  await captureWhenVisible(page, '12 L will be left', 'record');
  await press(page, 'Close');
  await captureWhenVisible(page, 'Leave without recording?', 'record-discard');
  await press(page, 'Keep editing');
  await press(page, 'Confirm 8 L');
  await captureWhenVisible(page, 'Fill recorded', 'result');
  await press(page, 'Reverse this fill');
  await captureWhenVisible(page, /Reverse 8\sL/, 'reversal');
});

test('offline fills and a conflict', async ({ openSignedInApp }) => {
  const { pass } = await createCustomer();
  const { pass: dieselPass } = await createCustomer({ grade: 'diesel', litres: 80 });
  const { page } = await openScanner(openSignedInApp);
  await goOffline(page);
  await recordFill(page, dieselPass.offlineToken, '42.5');
  await captureWhenVisible(page, 'Fill saved', 'result-queued');
  await press(page, 'Next customer');
  await recordFill(page, pass.offlineToken, '15');
  await press(page, 'Next customer');
  await captureWhenVisible(page, '2 waiting', 'scanner-offline');

  await scanQrCode(page, pass.offlineToken);
  await enterLitres(page, '10');
  await captureWhenVisible(page, /over the offline limit/, 'record-over-limit');
  await press(page, 'Close');
  await scanQrCode(page, pass.shortCode);
  await captureWhenVisible(page, 'Connection needed', 'refusal-connection');
  await press(page, 'Scan again');
  await press(page, 'Station menu');
  await captureWhenVisible(page, /Sync your 2 waiting fills/, 'menu-offline');
  await press(page, /Today's fills/);
  await captureWhenVisible(page, '2 fills are waiting to sync.', 'shift-queued');
  await press(page, 'Back');
  await press(page, 'Back');

  const { token } = await createAccount({ attendant: true });
  const body = { id: crypto.randomUUID(), passCode: pass.shortCode, litres: '10' };
  await callApi('POST', '/redemptions', { token, body });
  await goOnline(page);
  await captureWhenVisible(page, 'Review', 'scanner-conflict');
  await press(page, 'Review');
  await captureWhenVisible(page, 'Conflicts', 'shift');
  await press(page, /Unleaded.*Conflict/);
  await captureWhenVisible(page, /no longer had these litres/, 'conflict');
});

test('a denied camera and the station menu', async ({ openSignedInApp }) => {
  const { page } = await openScanner(openSignedInApp, {
    setUpDevice: ({ camera }) => camera.denyPermission(),
  });
  await captureWhenVisible(page, 'The camera is off', 'camera-denied');
  await goOffline(page);
  await captureWhenVisible(page, 'Turn on the camera', 'camera-denied-offline');
  await goOnline(page);

  await press(page, 'Station menu');
  await captureWhenVisible(page, 'Diesel', 'menu');
  await press(page, 'Leave this station');
  await captureWhenVisible(page, /need a new invite code/, 'leave');
  await press(page, 'Cancel');
  await press(page, 'Switch to my passes');
  await captureWhenVisible(page, 'No passes yet', 'shortcut');
});

test('loading', async ({ openSignedInApp }) => {
  const { page } = await openScanner(openSignedInApp);
  await page.route(`${API_URL}/attendant/stock`, () => {});
  await press(page, 'Station menu');
  await captureWhenVisible(page, 'Fuel in stock', 'menu-loading');

  await page.evaluate(() => localStorage.removeItem('cache.getMe'));
  await page.route(`${API_URL}/me`, () => {});
  await page.reload();
  await captureWhenVisible(page, 'Attendant mode', 'loading');
});

test('a 1,000 L pass and full storage', async ({ openSignedInApp }) => {
  const { pass } = await createCustomer({ litres: 1000 });
  const { page } = await openScanner(openSignedInApp);
  await scanQrCode(page, pass.offlineToken);
  await enterLitres(page, '999.5');
  await captureWhenVisible(page, 'Confirm 999.5 L', 'record-large-values');

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage is full.', 'QuotaExceededError');
    };
  });
  await press(page, 'Confirm 999.5 L');
  await captureWhenVisible(page, /use its storage/, 'record-storage-error');
});
