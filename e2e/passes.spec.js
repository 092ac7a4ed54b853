import {
  callApi,
  createAccount,
  decodeQrCode,
  emulatePhone,
  expect,
  goOffline,
  PHONES,
  readQrCode,
  test,
} from './support';

const passes = [{ grade: 'unleaded', litres: 20 }];

async function lookUpPass(passCode) {
  const { token } = await createAccount({ attendant: true });
  return callApi('POST', '/redemptions/lookup', { token, body: { passCode } });
}

test('acceptance 12: in airplane mode a pass shows its QR code and Buy is disabled', async ({
  openSignedInApp,
}) => {
  const { page } = await openSignedInApp({ passes });
  const passCard = page.getByRole('button', { name: /Unleaded pass/ });
  await page.waitForFunction(() => localStorage['cache.getCurrentPasses']?.includes('"ZD'));

  await goOffline(page);
  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Buy', exact: true })).toBeDisabled();
  await expect(page.getByText("You're offline")).toBeVisible();
  await passCard.click();
  await expect(page.getByText(/Offline ready until/)).toBeVisible();
  expect(await lookUpPass(await decodeQrCode(page))).toMatchObject({ remainingLitres: '20.0' });
});

test('the QR code is at most version 11 and decodes from a blurred 320-point screenshot', async ({
  openSignedInApp,
}) => {
  const { page } = await openSignedInApp({ passes });
  await emulatePhone(page, PHONES.small);
  await page.emulateMedia({ colorScheme: 'dark' });

  await page.getByRole('button', { name: 'Fill up' }).click();
  await page.addStyleTag({ content: 'body { filter: blur(1px); }' });

  const { data, version } = await readQrCode(page);
  expect(version).toBeLessThanOrEqual(11);
  expect(await lookUpPass(data)).toMatchObject({ grade: 'unleaded' });
});

test('a new code makes the previous one fail', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp({ passes });
  await page.getByRole('button', { name: /Unleaded pass/ }).click();
  const previousCode = await decodeQrCode(page);

  await page.getByRole('button', { name: 'Pass options' }).click();
  await page.getByRole('button', { name: /Get a new code/ }).click();
  await page.getByRole('button', { name: 'Replace code' }).click();

  await expect(page.getByText('Your pass has a new code')).toBeVisible();
  await expect(lookUpPass(previousCode)).rejects.toThrow(/replaced/);
  expect(await lookUpPass(await decodeQrCode(page))).toMatchObject({ remainingLitres: '20.0' });
});
