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
import { createCustomer, enterLitres, openScanner, submitRedemption } from '../support/attendant';

const clickButton = (page, name) => page.getByRole('button', { name }).click();

test('linking', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ path: '/attendant' });
  await captureWhenVisible(page, 'Join your station', 'link');
  await page.getByLabel('Invite code').fill('7K4M9 Q2XHT');
  await clickButton(page, 'Join station');
  await captureWhenVisible(page, /don't recognise/, 'link-error');
});

test('an online fill', async ({ openSignedInApp }) => {
  const { pass } = await createCustomer();
  const { page } = await openScanner(openSignedInApp);
  await captureWhenVisible(page, "Point at the customer's code", 'scanner');
  await clickButton(page, /Today/);
  await captureWhenVisible(page, 'No fills yet today', 'shift-empty');
  await clickButton(page, 'Back');

  await scanQrCode(page, 'https://example.com/menu');
  await captureWhenVisible(page, /isn't a Zadza code/, 'refusal');
  await clickButton(page, 'Scan again');
  await clickButton(page, 'Type the code');
  await page.getByLabel('Pass code').fill('7K4M9 Q2XHT');
  await clickButton(page, 'Check pass');
  await captureWhenVisible(page, /No pass has that code/, 'short-code-error');

  await page.route(`${API_URL}/redemptions/lookup`, async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), driverPlate: 'AEZ 4821' };
    await route.fulfill({ response, json });
  });
  await page.getByLabel('Pass code').fill(pass.shortCode);
  await clickButton(page, 'Check pass');
  await enterLitres(page, '8');
  await captureWhenVisible(page, '12 L will be left', 'record');
  await clickButton(page, 'Close');
  await captureWhenVisible(page, 'Leave without recording?', 'record-discard');
  await clickButton(page, 'Keep editing');
  await clickButton(page, 'Confirm 8 L');
  await captureWhenVisible(page, 'Fill recorded', 'result');
  await clickButton(page, 'Reverse this fill');
  await captureWhenVisible(page, /Reverse 8\sL/, 'reversal');
});

test('a fill that is refused after the pump has run', async ({ openSignedInApp }) => {
  const { pass, token } = await createCustomer();
  const { page } = await openScanner(openSignedInApp);
  await scanQrCode(page, pass.offlineToken);
  await enterLitres(page, '8');
  await callApi('POST', `/passes/${pass.id}/refund`, { token });
  await clickButton(page, 'Confirm 8 L');
  await captureWhenVisible(page, 'Yes, report it', 'record-refused');
  await clickButton(page, 'Yes, report it');
  await captureWhenVisible(page, 'Fill sent for review', 'result-conflict');
});

test('offline fills and a conflict', async ({ openSignedInApp }) => {
  const { pass } = await createCustomer();
  const { pass: dieselPass } = await createCustomer({ grade: 'diesel', litres: 80 });
  const { page } = await openScanner(openSignedInApp);
  await goOffline(page);
  await submitRedemption(page, dieselPass.offlineToken, '42.5');
  await captureWhenVisible(page, 'Fill saved', 'result-queued');
  await clickButton(page, 'Next customer');
  await submitRedemption(page, pass.offlineToken, '15');
  await clickButton(page, 'Next customer');
  await captureWhenVisible(page, '2 waiting', 'scanner-offline');

  await scanQrCode(page, pass.offlineToken);
  await enterLitres(page, '10');
  await captureWhenVisible(page, /over the offline limit/, 'record-over-limit');
  await clickButton(page, 'Close');
  await clickButton(page, 'Leave');
  await scanQrCode(page, pass.shortCode);
  await captureWhenVisible(page, 'Connection needed', 'refusal-connection');
  await clickButton(page, 'Scan again');
  await clickButton(page, 'Station menu');
  await captureWhenVisible(page, /Sync your 2 waiting fills/, 'menu-offline');
  await clickButton(page, /Today's fills/);
  await captureWhenVisible(page, /another phone may be missing/, 'shift-queued');
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');

  const { token } = await createAccount({ attendant: true });
  const body = { id: crypto.randomUUID(), passCode: pass.shortCode, litres: '10' };
  await callApi('POST', '/redemptions', { token, body });
  await goOnline(page);
  await captureWhenVisible(page, 'Review', 'scanner-conflict');
  await clickButton(page, 'Review');
  await captureWhenVisible(page, 'Fills with a problem', 'shift');
  await clickButton(page, /Unleaded.*Will be paid/);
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

  await clickButton(page, 'Station menu');
  await captureWhenVisible(page, 'Diesel', 'menu');
  await clickButton(page, 'Leave this station');
  await captureWhenVisible(page, /need a new invite code/, 'leave');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Switch to my passes');
  await captureWhenVisible(page, 'No passes yet', 'shortcut');
});

test('loading', async ({ openSignedInApp }) => {
  const { page } = await openScanner(openSignedInApp);
  await page.route(`${API_URL}/attendant/stock`, () => {});
  await clickButton(page, 'Station menu');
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
  await clickButton(page, 'Confirm 999.5 L');
  await captureWhenVisible(page, /Nothing was recorded/, 'record-storage-error');
});
