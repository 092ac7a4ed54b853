import { controlDevice, expect, redeemPass, test } from './support';

const OWNER = { passes: [{ grade: 'unleaded', litres: 20 }] };

test('a fill turns the open code screen into its receipt', async ({ openSignedInApp }) => {
  const { page, ...owner } = await openSignedInApp(OWNER);
  await page.getByRole('button', { name: 'Fill up' }).click();
  await expect(page.getByText(/Offline ready until/)).toBeVisible();

  await redeemPass(owner, 0, '8');

  await expect(page.getByRole('heading', { name: 'You filled 8 L' })).toBeVisible();
  await expect(page.getByRole('group', { name: /12.L of 20.L, Left on pass/ })).toBeVisible();
});

test('the open Activity tab shows a fill and its totals with no refresh', async ({
  openSignedInApp,
}) => {
  const { page, ...owner } = await openSignedInApp(OWNER);
  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(page.getByRole('group', { name: 'Spent $32.00' })).toBeVisible();

  await redeemPass(owner, 0, '8.5');

  await expect(page.getByRole('button', { name: /Unleaded .*−8\.5 L/ })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Used 8.5 L' })).toBeVisible();
});

test('the statement that the job writes is shared as a CSV file', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp(OWNER);
  await page.getByRole('tab', { name: 'Activity' }).click();

  await page.getByRole('button', { name: 'Download a statement' }).click();
  await page.getByRole('button', { name: 'Download CSV' }).click();

  await expect
    .poll(() => controlDevice(page, ({ sharing }) => sharing.sharedTextFiles[0]?.text))
    .toContain('Bought 20 L Unleaded for $32.00');
});
