import { clickButton, createPhoneNumber, expect, test, waitForSmsCode } from './support';

async function requestCode(page) {
  const phone = createPhoneNumber();
  await page.getByLabel('Mobile number').fill(phone.replace('+263', '0'));
  await clickButton(page, 'Send code');
  return waitForSmsCode(phone);
}

test('acceptance 1: a valid number and its code open an empty Passes', async ({ openApp }) => {
  const page = await openApp();
  const code = await requestCode(page);

  await page.getByLabel('6-digit code').fill(code);

  await expect(page.getByText('No passes yet')).toBeVisible();
});

test('a wrong code shows the tries left', async ({ openApp }) => {
  const page = await openApp();
  const code = await requestCode(page);

  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');

  await expect(page.getByText("That code isn't right. Tries left: 4.")).toBeVisible();
});
