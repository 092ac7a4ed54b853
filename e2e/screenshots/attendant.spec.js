import {
  API_URL,
  callApi,
  captureWhenVisible,
  clickButton,
  createAccount,
  decodeQrCode,
  editResponses,
  goOffline,
  goOnline,
  scanQrCode,
  test,
} from '../support';
import {
  createCustomer,
  enterLitres,
  openScanner,
  showPassCode,
  submitRedemption,
} from '../support/attendant';

test('linking', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ path: '/attendant' });
  await captureWhenVisible(page, 'Join your station', 'link');
  await page.getByLabel('Invite code').fill('7K4M9 Q2XHT');
  await clickButton(page, 'Join station');
  await captureWhenVisible(page, /don't recognise/, 'link-error');
});

test('an online fill', async ({ openSignedInApp }) => {
  const customer = await createCustomer();
  const { page } = await openScanner(openSignedInApp);
  await captureWhenVisible(page, "Point at the customer's code", 'scanner');
  await clickButton(page, /Today/);
  await captureWhenVisible(page, 'No fills yet', 'shift-empty');
  await clickButton(page, 'Back');

  await scanQrCode(page, 'https://example.com/menu');
  await captureWhenVisible(page, /isn't a Zadza code/, 'refusal');
  await clickButton(page, 'Scan again');
  await clickButton(page, 'Type the code');
  await page.getByLabel('Pass code').fill('7K4M9 Q2XHT');
  await clickButton(page, 'Check pass');
  await captureWhenVisible(page, /No pass has that code/, 'short-code-error');
  await page.route(`${API_URL}/redemptions/lookup`, () => {}, { times: 1 });
  await clickButton(page, 'Check pass');
  await captureWhenVisible(page, 'Cancel', 'short-code-waiting');
  await clickButton(page, 'Back');
  await goOnline(page);

  await scanQrCode(page, await showPassCode(customer));
  await enterLitres(page, '12.87');
  await captureWhenVisible(page, 'Rounds to 12.9 L', 'record');
  await clickButton(page, 'Close');
  await captureWhenVisible(page, 'Leave without recording?', 'record-discard');
  await clickButton(page, 'Keep editing');
  await clickButton(page, 'Confirm 12.9 L');
  await captureWhenVisible(page, 'Fill recorded', 'result');
  await clickButton(page, 'Correct the litres');
  await enterLitres(page, '8');
  await captureWhenVisible(page, /You recorded/, 'correction');
  await clickButton(page, 'Change to 8 L');
  await clickButton(page, 'Reverse this fill');
  await captureWhenVisible(page, /Reverse 8\sL/, 'reversal');
});

test("a driver's fill in sunlight mode", async ({ openSignedInApp }) => {
  const { page } = await openScanner(openSignedInApp);
  await clickButton(page, 'Station menu');
  await page.getByRole('switch', { name: /Sunlight mode/ }).click();
  await captureWhenVisible(page, 'Diesel', 'sunlight-menu');
  await clickButton(page, 'Back');
  await captureWhenVisible(page, "Point at the customer's code", 'sunlight-scanner');
  await editResponses(page, `${API_URL}/redemptions/lookup`, (lookup) => ({
    ...lookup,
    availableLitres: '25.0',
    limitedBy: 'driver_limit',
    driverPlate: 'AEZ 4821',
    driverTerms: { fillLimitLitres: '40.0', remainingDailyLitres: '25.0' },
    requiresOdometer: true,
  }));

  await scanQrCode(page, await showPassCode(await createCustomer({ grade: 'diesel', litres: 80 })));
  await enterLitres(page, '22');
  await captureWhenVisible(page, /AEZ 4821/, 'sunlight-driver');
  await clickButton(page, 'Continue with 22 L');
  await enterLitres(page, '184200');
  await captureWhenVisible(page, /asks for this/, 'sunlight-odometer');
});

test('a refusal that arrives while the pump runs', async ({ openSignedInApp }) => {
  const customer = await createCustomer();
  const passCode = await showPassCode(customer);
  const { page } = await openScanner(openSignedInApp);
  await callApi('POST', `/passes/${customer.pass.id}/replace-code`, customer);
  const heldLookup = new Promise((resolve) => page.route(`${API_URL}/redemptions/lookup`, resolve));

  await scanQrCode(page, passCode);
  await page.getByText('Up to 20 L offline').waitFor();
  await (await heldLookup).continue();
  await captureWhenVisible(page, 'Stop the pump', 'interruption');
  await enterLitres(page, '8');
  await clickButton(page, 'Report 8 L');
  await captureWhenVisible(page, 'Fill sent for review', 'result-conflict');
});

test('offline fills, a conflict and the end of the shift', async ({ openSignedInApp }) => {
  const customer = await createCustomer();
  const dieselCustomer = await createCustomer({ grade: 'diesel', litres: 80 });
  const { page } = await openScanner(openSignedInApp);
  await goOffline(page);
  await submitRedemption(page, await showPassCode(dieselCustomer), '42.5');
  await captureWhenVisible(page, 'Fill saved', 'result-queued');
  await clickButton(page, 'Next customer');
  await submitRedemption(page, await showPassCode(customer), '15');
  await clickButton(page, 'Next customer');
  await captureWhenVisible(page, '2 waiting', 'scanner-offline');

  await scanQrCode(page, await showPassCode(customer));
  await enterLitres(page, '10');
  await captureWhenVisible(page, /over the offline limit/, 'record-over-limit');
  await clickButton(page, 'Close');
  await clickButton(page, 'Leave');
  await clickButton(page, 'Show my code');
  await captureWhenVisible(page, 'Connection needed', 'pump-code-offline');
  await clickButton(page, 'Back');
  await clickButton(page, 'Station menu');
  await captureWhenVisible(page, /Sync your 2 waiting fills/, 'menu-offline');
  await clickButton(page, /Shifts and fills/);
  await captureWhenVisible(page, /another phone may be missing/, 'shift-queued');
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');

  const { token } = await createAccount({ attendant: true });
  const body = { id: crypto.randomUUID(), passCode: await showPassCode(customer), litres: '10' };
  await callApi('POST', '/redemptions', { token, body });
  await goOnline(page);
  await captureWhenVisible(page, 'Review', 'scanner-conflict');
  await clickButton(page, 'Review');
  await captureWhenVisible(page, 'Fills with a problem', 'shift');
  await clickButton(page, 'Close shift');
  await captureWhenVisible(page, 'Close your shift?', 'shift-close');
  await clickButton(page, 'Yes, close it');
  await clickButton(page, /Unleaded.*Will be paid/);
  await captureWhenVisible(page, /no longer had these litres/, 'conflict');
});

test("the owner's limit and the attendant's code", async ({ openSignedInApp }) => {
  const passes = [
    { grade: 'diesel', litres: 60 },
    { grade: 'blend', litres: 20 },
  ];
  const { page: motorist } = await openSignedInApp({ passes });
  const { page } = await openScanner(openSignedInApp);
  await clickButton(motorist, 'Fill up');
  await clickButton(motorist, 'Set a limit');
  await captureWhenVisible(motorist, 'Limit this fill', 'owner-limit');
  await motorist.getByRole('radio', { name: 'Up to 10 L' }).click();
  await captureWhenVisible(motorist, /Live code/, 'owner-code');
  await clickButton(page, 'Show my code');
  await captureWhenVisible(page, 'Waiting for the customer…', 'pump-code');

  await clickButton(motorist, 'Scan a code');
  await scanQrCode(motorist, 'https://example.com/menu');
  await captureWhenVisible(motorist, /isn't an attendant's code/, 'owner-scan');
  await scanQrCode(motorist, await decodeQrCode(page));
  await captureWhenVisible(motorist, 'Use this pass', 'owner-offer');
  await clickButton(motorist, 'Use this pass');
  await captureWhenVisible(motorist, /Filling at/, 'owner-filling');
  await captureWhenVisible(page, /Customer's limit/, 'record-owner-limit');
});

test('a phone with no key yet, and a deactivated station', async ({ openSignedInApp }) => {
  const { page } = await openScanner(openSignedInApp, { passes: [{ grade: 'blend', litres: 20 }] });
  await page.route(`${API_URL}/attendant/offline-settings`, async (route) =>
    route.fulfill({
      response: await route.fetch(),
      status: 403,
      json: { code: 'station_inactive' },
    }),
  );
  await page.route(`${API_URL}/auth/device-key`, () => {});
  await page.evaluate(() => localStorage.removeItem('secureStore.deviceKey'));
  await page.reload();
  await captureWhenVisible(page, "Don't accept passes", 'station-inactive');
  await clickButton(page, 'Station menu');
  await clickButton(page, 'Switch to my passes');
  await page.unroute(`${API_URL}/attendant/offline-settings`);
  await goOffline(page);
  await clickButton(page, 'Fill up');
  await captureWhenVisible(page, /Connect once/, 'owner-setup');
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
  const customer = await createCustomer({ litres: 1000 });
  const { page } = await openScanner(openSignedInApp);
  await scanQrCode(page, await showPassCode(customer));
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
