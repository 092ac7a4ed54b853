import { captureScreen, captureWhenVisible, clickButton, createAccount, test } from '../support';
import { createRecipients, redeemDriverPass, sendBatch } from '../support/fleets';

const PAYER = { displayName: 'Tariro Moyo', passes: [{ grade: 'diesel', litres: 60 }] };
const RELATIVES = [
  { name: 'Gogo', language: 'sn', isDriver: false },
  { name: 'Rudo Dube', deliveryMethod: 'app', isDriver: false },
];

test('fuel for relatives', async ({ openApp }) => {
  const account = await createAccount(PAYER);
  const [codeHolder] = await createRecipients(account, RELATIVES);
  await sendBatch(account, [codeHolder]);
  await redeemDriverPass(account, codeHolder, '8');
  const page = await openApp({ account });
  await captureWhenVisible(page, 'Send again', 'passes-send-again');

  await clickButton(page, /Fleet and family/);
  await page.getByRole('button', { name: /Gogo/ }).click();
  await captureWhenVisible(page, 'Share voucher', 'relative');

  await page.goto('/');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByRole('radio', { name: '10 L' }).click();
  await clickButton(page, 'Continue');
  await captureWhenVisible(page, 'Saved people', 'send-recipient');
  await page.getByText('Rudo Dube').filter({ visible: true }).first().click();
  await captureWhenVisible(page, 'Check and send', 'send-review-app');

  await page.goto('/');
  await page.getByRole('tab', { name: 'Buy' }).click();
  await clickButton(page, /^Change who it's for/);
  await captureWhenVisible(page, 'Someone new', 'buy-recipient');
  await clickButton(page, /Someone new/);
  await captureScreen(page, 'buy-new-recipient');
});
