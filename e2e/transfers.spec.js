import {
  callApi,
  controlDevice,
  createAccount,
  createPhoneNumber,
  expect,
  runManagementCommand,
  test,
  waitForSms,
  waitForSmsCode,
} from './support';
import { closeTransfer, createTransfer } from './support/transfers';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getPassCard = (page, label) => page.getByRole('button', { name: new RegExp(`^${label}`) });

test('acceptance 7: Confirm stays disabled until the portions sum to the pass', async ({
  openSignedInApp,
}) => {
  const { page } = await openSignedInApp({ passes: [{ grade: 'diesel', litres: 30 }] });
  await getPassCard(page, 'Diesel pass').click();
  await getButton(page, 'Split').click();
  await getButton(page, 'Add a portion').click();

  await page.getByLabel('Litres for pass 1').fill('10');
  await page.getByLabel('Litres for pass 2').fill('10');
  await page.getByLabel('Litres for pass 3').fill('5');

  await expect(
    page.getByText('5 L still to share out. Portions must add up to 30 L.'),
  ).toBeVisible();
  await expect(getButton(page, 'Confirm')).toBeDisabled();
  await page.getByLabel('Litres for pass 3').fill('10');
  await getButton(page, 'Confirm').click();
  await getButton(page, 'Done').click();
  await expect(getPassCard(page, 'Diesel pass, 10 L of 10 L, Active')).toHaveCount(3);
});

test('acceptance 8: two Diesel passes merge into one', async ({ openSignedInApp }) => {
  const passes = [10, 15].map((litres) => ({ grade: 'diesel', litres }));
  const { page } = await openSignedInApp({ passes });

  await getButton(page, 'Merge').click();
  await page.getByRole('checkbox', { name: /10 L of 10 L/ }).click();
  await page.getByRole('checkbox', { name: /15 L of 15 L/ }).click();
  await getButton(page, 'Confirm').click();
  await getButton(page, 'Done').click();

  await expect(getPassCard(page, 'Diesel pass')).toHaveAccessibleName(/25\sL of 25\sL, Active/);
  await getButton(page, 'Past passes').click();
  await expect(getPassCard(page, 'Diesel pass, .*, Merged')).toHaveCount(2);
});

test('acceptance 9: a new user claims 5 L that were sent via WhatsApp', async ({
  openApp,
  openSignedInApp,
}) => {
  const passes = [{ grade: 'unleaded', litres: 20 }];
  const { page: senderPage } = await openSignedInApp({ passes });
  await getButton(senderPage, 'Send').click();
  await senderPage.getByLabel('Litres to send').fill('5');
  await getButton(senderPage, 'Continue').click();
  await senderPage.getByRole('button', { name: /Share via WhatsApp/ }).click();
  await senderPage.getByLabel('Your name').fill('Tariro');
  await getButton(senderPage, 'Send 5 L').click();
  await getButton(senderPage, 'Done').click();
  const [message] = await controlDevice(senderPage, ({ sharing }) => sharing.sharedTexts);

  const page = await openApp({ path: new URL(message.split(' ').at(-1)).pathname });
  await expect(page.getByText('Tariro sent you fuel')).toBeVisible();
  await getButton(page, 'Accept').click();
  const phone = createPhoneNumber();
  await page.getByLabel('Mobile number').fill(phone);
  await getButton(page, 'Send code').click();
  await page.getByLabel('6-digit code').fill(await waitForSmsCode(phone));
  await getButton(page, 'Done').click();

  await expect(getPassCard(page, 'Unleaded pass')).toHaveAccessibleName(/5\sL of 5\sL, Active/);
  await expect(senderPage.getByText(/claimed 5\sL Unleaded/)).toBeVisible();
  await expect(getPassCard(senderPage, 'Unleaded pass')).toHaveAccessibleName(/15\sL of 15\sL/);
});

test('acceptance 10: the expiry job returns a transfer that waited 7 days', async ({ openApp }) => {
  const { sender, transfer } = await createTransfer();

  await runManagementCommand('age_transfer', transfer.claimToken);

  await waitForSms(sender.user.phone, /nobody claimed your 5 L/);
  const page = await openApp({ account: sender });
  await expect(getPassCard(page, 'Diesel pass, 5 L of 5 L, Active')).toBeVisible();
  await page.getByRole('button', { name: /Expired: 5 L Diesel came back/ }).click();
  await expect(page.getByRole('group', { name: /5 L of 5 L, Expired/ })).toBeVisible();
});

test('a refund puts the cost of a new pass in credit', async ({ openSignedInApp }) => {
  const { page, token } = await openSignedInApp({ passes: [{ grade: 'unleaded', litres: 20 }] });
  await getPassCard(page, 'Unleaded pass').click();
  await getButton(page, 'Pass options').click();
  await page.getByRole('button', { name: /Refund to credit/ }).click();

  await getButton(page, 'Refund $32.00').click();

  await expect(page.getByText('$32.00 added to your credit')).toBeVisible();
  expect(await callApi('GET', '/me', { token })).toMatchObject({ creditBalance: '32.00' });
});

test('a sent pass that is claimed while it is open says who claimed it', async ({ openApp }) => {
  const { sender, transfer } = await createTransfer();
  const page = await openApp({ account: sender });
  await getPassCard(page, 'Diesel pass.*Waiting to be claimed').click();
  await expect(getButton(page, 'View transfer')).toBeVisible();

  await closeTransfer(transfer, 'claim', await createAccount({ displayName: 'Rudo Dube' }));

  await expect(page.getByText(/Rudo Dube claimed your 5\sL/)).toBeVisible();
});
