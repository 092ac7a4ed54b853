import {
  callApi,
  decodeQrCode,
  emulatePhone,
  expect,
  goOffline,
  PHONES,
  readQrCode,
  test,
} from './support';

const passes = [{ grade: 'unleaded', litres: 20 }];

test('acceptance 12: in airplane mode a pass shows its QR code and Buy is disabled', async ({
  openSignedInApp,
}) => {
  const { page } = await openSignedInApp({ passes });
  await page.getByRole('button', { name: 'Fill up' }).click();
  const onlineCode = await decodeQrCode(page);

  await goOffline(page);
  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Buy', exact: true })).toBeDisabled();
  await expect(page.getByText("You're offline")).toBeVisible();
  await page.getByRole('button', { name: /Unleaded pass/ }).click();
  await expect(page.getByText(/Offline ready until/)).toBeVisible();
  expect(await decodeQrCode(page)).toHaveLength(onlineCode.length);
});

test('the QR code is at most version 7 and decodes on a 320-wide phone in dark mode', async ({
  openSignedInApp,
}) => {
  const { page } = await openSignedInApp({ passes });
  const attendant = await createAccount({ attendant: true });
  await emulatePhone(page, PHONES.small);
  await page.emulateMedia({ colorScheme: 'dark' });

  await page.getByRole('button', { name: 'Fill up' }).click();

  const { data, version } = await readQrCode(page);
  expect(version).toBeLessThanOrEqual(7);
  expect(data).toHaveLength(178);
});
