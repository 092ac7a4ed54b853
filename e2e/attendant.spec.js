import {
  API_URL,
  callApi,
  decodeQrCode,
  expect,
  goOffline,
  goOnline,
  scanQrCode,
  test,
} from './support';
import { createCustomer, enterLitres, openScanner, submitRedemption } from './support/attendant';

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
  const { pass } = await createCustomer();
  const { page } = await openScanner(openSignedInApp);
  await goOffline(page);

  await submitRedemption(page, pass.offlineToken, '15');
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await page.getByRole('button', { name: 'Next customer' }).click();
  await scanQrCode(page, pass.offlineToken);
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
  await submitRedemption(page, customer.pass.offlineToken, '15');
  await page.goto('/');
  await page.getByRole('button', { name: /Today.*1 fill/ }).click();
  await expect(page.getByRole('button', { name: /Waiting to sync 15 L/ })).toBeVisible();

  await goOnline(page);

  await expect(page.getByText(/^Synced \d\d:\d\d$/)).toBeVisible();
  await expect(page.getByText(/waiting to sync/i)).toHaveCount(0);
  expect(await listRedemptions(customer)).toMatchObject([
    { litres: '15.0', mode: 'offline', status: 'accepted', syncedAt: expect.any(String) },
  ]);
});

test('an online fill whose response is lost is applied once', async ({ openSignedInApp }) => {
  const customer = await createCustomer();
  const { page } = await openScanner(openSignedInApp);
  await page.route(`${API_URL}/redemptions`, async (route) => {
    await route.fetch();
    await route.abort();
  });

  await submitRedemption(page, customer.pass.offlineToken, '8');

  await expect(page.getByText(/^Synced \d\d:\d\d$/)).toBeVisible();
  expect(await listRedemptions(customer)).toMatchObject([{ remainingLitres: '12.0' }]);
});

test('a mistyped online fill is reversed and corrected offline', async ({ openSignedInApp }) => {
  const customer = await createCustomer();
  const { page } = await openScanner(openSignedInApp);
  await submitRedemption(page, customer.pass.offlineToken, '18');
  await goOffline(page);

  await page.getByRole('button', { name: 'Reverse this fill' }).click();
  await page.getByRole('button', { name: 'Reverse fill' }).click();
  await submitRedemption(page, customer.pass.offlineToken, '8');
  await goOnline(page);

  await expect(page.getByText(/^Synced \d\d:\d\d$/)).toBeVisible();
  expect(await listRedemptions(customer)).toMatchObject([
    { litres: '8.0', status: 'accepted', remainingLitres: '12.0' },
    { litres: '18.0', status: 'reversed' },
  ]);
});

test('a fill whose pass is refunded while the pump runs becomes a conflict', async ({
  openSignedInApp,
}) => {
  const customer = await createCustomer();
  const { page } = await openScanner(openSignedInApp);
  await scanQrCode(page, customer.pass.offlineToken);
  await enterLitres(page, '8');
  await callApi('POST', `/passes/${customer.pass.id}/refund`, { token: customer.token });
  await page.getByRole('button', { name: 'Confirm 8 L' }).click();

  await page.getByRole('button', { name: 'Yes, report it' }).click();

  await expect(page.getByText(/Zadza support will review it/)).toBeVisible();
});
