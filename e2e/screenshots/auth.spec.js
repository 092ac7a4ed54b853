import {
  captureScreen,
  clickButton,
  createPhoneNumber,
  expect,
  goOffline,
  goOnline,
  test,
  waitForSmsCode,
} from '../support';

test('sign-in', async ({ openApp }) => {
  const page = await openApp();
  const phoneField = page.getByLabel('Mobile number');
  const sendButton = page.getByRole('button', { name: 'Send code' });
  await expect(phoneField).toBeVisible();
  await captureScreen(page, 'welcome');

  await phoneField.fill('077 12');
  await sendButton.click();
  await captureScreen(page, 'welcome-invalid-number');

  await page.getByRole('button', { name: /Country code/ }).click();
  await captureScreen(page, 'country-picker');
  await clickButton(page, 'Close');

  const phone = createPhoneNumber();
  await phoneField.fill(phone);
  await goOffline(page);
  await captureScreen(page, 'welcome-offline');
  await goOnline(page);

  await sendButton.click();
  const codeField = page.getByLabel('6-digit code');
  const code = await waitForSmsCode(phone);
  await codeField.fill(code.slice(0, 3));
  await captureScreen(page, 'code');

  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText(/Tries left/)).toBeVisible();
  await captureScreen(page, 'code-incorrect');

  await codeField.fill(code);
  await clickButton(page, 'Not now');
  await expect(page.getByText('Add your name')).toBeVisible();
  await captureScreen(page, 'name-offer');
});
