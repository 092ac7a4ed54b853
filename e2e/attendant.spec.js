import {
  API_URL,
  callApi,
  clickButton,
  decodeQrCode,
  expect,
  goOffline,
  goOnline,
  scanQrCode,
  test,
} from './support';
import {
  createCustomer,
  enterLitres,
  openScanner,
  showPassCode,
  submitRedemption,
} from './support/attendant';

async function listRedemptions({ token, pass }) {
  return (await callApi('GET', `/passes/${pass.id}/redemptions`, { token })).results;
}

test('acceptance 4: an attendant scans a 20 L pass and records 8 L', async ({
  openSignedInApp,
}) => {
  const { page: motorist } = await openSignedInApp({ passes: [{ grade: 'unleaded', litres: 20 }] });
  await motorist.getByRole('button', { name: /Unleaded pass/ }).click();
  const qrText = await decodeQrCode(motorist);
  const { page: attendant } = await openSignedInApp({ path: '/attendant' });
  const { inviteCode } = await callApi('POST', '/dev/invites');
  await attendant.getByLabel('Invite code').fill(inviteCode);
  await attendant.getByRole('button', { name: 'Join station' }).click();

  await submitRedemption(attendant, qrText, '8');

  await expect(attendant.getByRole('heading', { name: 'Fill recorded' })).toBeVisible();
  await motorist.goto('/');
  await motorist.getByRole('button', { name: /Unleaded pass, 12 L of 20 L/ }).click();
  await expect(motorist.getByRole('button', { name: /Today.*8 L/ })).toBeVisible();
});

test('acceptance 5: offline, 15 L is queued and 10 L more is refused', async ({
  openSignedInApp,
}) => {
  const customer = await createCustomer();
  const { page } = await openScanner(openSignedInApp);
  await goOffline(page);

  await submitRedemption(page, await showPassCode(customer), '15');
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await page.getByRole('button', { name: 'Next customer' }).click();
  await scanQrCode(page, await showPassCode(customer));
  await enterLitres(page, '10');

  await expect(page.getByText("That's over the offline limit of 5 L.")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Confirm 10 L' })).toBeDisabled();
});

test('acceptance 6: a queued fill survives a restart and syncs when the network returns', async ({
  openSignedInApp,
}) => {
  const customer = await createCustomer();
  const { page } = await openScanner(openSignedInApp);
  await goOffline(page);
  await submitRedemption(page, await showPassCode(customer), '15');
  await page.goto('/');
  await page.getByRole('button', { name: /Shift since.*1 fill/ }).click();
  await expect(page.getByRole('button', { name: /Waiting to sync 15 L/ })).toBeVisible();

  await goOnline(page);

  await expect(page.getByText(/^Synced \d\d:\d\d$/)).toBeVisible();
  await expect(page.getByText(/waiting to sync/i)).toHaveCount(0);
  expect(await listRedemptions(customer)).toMatchObject([
    { litres: '15.0', mode: 'offline', status: 'accepted', syncedAt: expect.any(String) },
  ]);
});

test('a fill whose response is lost is applied once, and leaves 8 L of 20 L', async ({
  openSignedInApp,
}) => {
  const customer = await createCustomer();
  const { page } = await openScanner(openSignedInApp);
  await page.route(`${API_URL}/redemptions/sync`, async (route) => {
    await route.fetch();
    await route.fulfill({ status: 500, json: {}, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  await submitRedemption(page, await showPassCode(customer), '12');
  await clickButton(page, 'Next customer');

  await scanQrCode(page, await showPassCode(customer));

  await expect(page.getByText('8 L available')).toBeVisible();
  expect(await listRedemptions(customer)).toMatchObject([{ remainingLitres: '8.0' }]);
});

test('80 L on 80.5 L is corrected to 8 L offline, and leaves 72.5 L', async ({
  openSignedInApp,
}) => {
  const customer = await createCustomer({ litres: 82 });
  const { page } = await openScanner(openSignedInApp);
  await submitRedemption(page, await showPassCode(customer), '1.5');
  await clickButton(page, 'Next customer');
  await submitRedemption(page, await showPassCode(customer), '80');
  await expect(page.getByRole('heading', { name: 'Fill recorded' })).toBeVisible();
  await goOffline(page);

  await clickButton(page, 'Correct the litres');
  await enterLitres(page, '8');
  await clickButton(page, 'Change to 8 L');
  await goOnline(page);

  await expect(page.getByText('72.5 L')).toBeVisible();
  expect((await listRedemptions(customer))[0]).toMatchObject({ litres: '8.0', status: 'accepted' });
});

test('a QR text that paid for a fill is refused at the next scan', async ({ openSignedInApp }) => {
  const passCode = await showPassCode(await createCustomer({ litres: 500 }));
  const { page } = await openScanner(openSignedInApp);
  await submitRedemption(page, passCode, '8');
  await clickButton(page, 'Next customer');

  await scanQrCode(page, passCode);

  await expect(page.getByText(/has used up this code/)).toBeVisible();
});

test("the owner's limit also binds the typed code, and the owner sees the station", async ({
  openSignedInApp,
}) => {
  const { page: motorist } = await openSignedInApp({ passes: [{ grade: 'diesel', litres: 50 }] });
  const { page: attendant, user } = await openScanner(openSignedInApp);
  await clickButton(motorist, 'Fill up');
  await clickButton(motorist, 'Set a limit');
  await motorist.getByRole('radio', { name: 'Up to 20 L' }).click();
  await expect(motorist.getByRole('radio')).toHaveCount(0);
  const shortCode = await motorist.getByText(/^\w{5} \w{5}$/).textContent();

  await clickButton(attendant, 'Type the code');
  await attendant.getByLabel('Pass code').fill(shortCode);
  await clickButton(attendant, 'Check pass');

  await expect(attendant.getByText("Customer's limit: 20 L")).toBeVisible();
  await expect(motorist.getByText(`Filling at ${user.stationName}`)).toBeVisible();
});

test("a customer scans the attendant's code to offer a pass", async ({ openSignedInApp }) => {
  const { page: motorist } = await openSignedInApp({ passes: [{ grade: 'diesel', litres: 50 }] });
  const { page: attendant } = await openScanner(openSignedInApp);
  await clickButton(attendant, 'Show my code');
  await clickButton(motorist, 'Fill up');
  await clickButton(motorist, 'Scan a code');

  await scanQrCode(motorist, await decodeQrCode(attendant));
  await clickButton(motorist, 'Use this pass');

  await expect(attendant.getByText('50 L available')).toBeVisible();
});
