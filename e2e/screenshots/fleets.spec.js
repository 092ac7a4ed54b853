import {
  A4_PAGE,
  API_URL,
  callApi,
  captureScreen,
  controlDevice,
  createAccount,
  expect,
  goOffline,
  test,
} from '../support';
import { createFleetOwner, createRecipients } from '../support/fleets';

const PEOPLE = [
  { name: 'Farai Chikore', plate: 'AFG 4821' },
  { name: 'Chipo Banda', plate: 'ADX 2207' },
  { name: 'Nomsa Dube', plate: 'AEZ 1093' },
  { name: 'Simba Mutasa', plate: 'AGB 7754' },
  { name: 'Tendai Gumbo' },
  { name: 'Themba Nkomo', plate: 'AFK 3310' },
  { name: 'Gogo Marufu' },
  { name: 'Nokuthula-Tinotendaishe Mukwazhe-Sibanda', plate: 'ACJ 9046' },
];

const clickButton = (page, name) => page.getByRole('button', { name }).click();
const clickRadio = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function captureWhenVisible(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

function sendBatch(account, kind, recipients) {
  const rows = recipients.map(({ id }) => ({ recipientId: id, litres: '40' }));
  return callApi('POST', '/batches', { ...account, body: { kind, grade: 'diesel', rows } });
}

async function redeemDriverPass(account, driver, litres) {
  const { token } = await createAccount({ attendant: true });
  const { passes } = await callApi('GET', `/drivers/${driver.id}`, account);
  const body = { id: crypto.randomUUID(), passCode: passes[0].shortCode, litres };
  await callApi('POST', '/redemptions', { token, body });
}

async function openFleetFromProfile(page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await clickButton(page, /Fleet and family/);
}

test('drivers and batches', async ({ openApp }) => {
  const account = await createFleetOwner();
  const recipients = await createRecipients(account, PEOPLE);
  await sendBatch(account, 'driver_pass', recipients.slice(0, 4));
  await sendBatch(account, 'gift', recipients.slice(5));
  await redeemDriverPass(account, recipients[0], '22.5');
  await redeemDriverPass(account, recipients[1], '40');
  const page = await openApp({ account });
  await captureWhenVisible(page, /with 3 drivers/, 'passes-shortcut');

  await clickButton(page, /Fleet and family/);
  await captureWhenVisible(page, 'Assigned', 'drivers');
  await clickButton(page, 'Download fills');
  await captureScreen(page, 'drivers-statement');
  await clickButton(page, /^Close$/);
  await clickRadio(page, 'Recipients');
  await captureWhenVisible(page, 'Gogo Marufu', 'recipients');
  await clickRadio(page, 'Batches');
  await captureWhenVisible(page, '3 gifts', 'batches');
  await clickButton(page, /3 gifts/);
  await captureWhenVisible(page, 'Waiting to be claimed', 'batch-gifts');
  await clickButton(page, /^Back$/);
  await clickButton(page, /4 drivers/);
  await captureWhenVisible(page, 'Used up', 'batch-drivers');

  await clickButton(page, /Farai Chikore/);
  await captureWhenVisible(page, 'Share voucher', 'driver');
  await clickButton(page, /Share voucher/);
  await clickButton(page, /Take back/);
  await captureScreen(page, 'driver-revoke');
  await clickButton(page, 'Yes, take back');
  await captureWhenVisible(page, /The other/, 'driver-revoked');
  await goOffline(page);
  await captureWhenVisible(page, "You're offline", 'driver-offline');

  await page.setContent(await controlDevice(page, ({ sharing }) => sharing.sharedPdfs[0].html));
  await captureScreen(page, 'voucher', [A4_PAGE]);
});

test('bulk send', async ({ openApp }) => {
  const account = await createFleetOwner({
    passes: [
      { grade: 'diesel', litres: 1000 },
      { grade: 'unleaded', litres: 60 },
    ],
  });
  const [removedRecipient] = await createRecipients(account, PEOPLE);
  const page = await openApp({ account });
  await clickButton(page, /Fleet and family/);
  await clickButton(page, 'Send fuel');
  await clickButton(page, 'Select all');
  await captureScreen(page, 'send-selection');
  await clickButton(page, 'Continue with 8');
  await clickRadio(page, '20 L');
  await captureScreen(page, 'send-equal');
  await clickButton(page, 'Set per person');
  await page.getByLabel('Litres for Farai Chikore').fill('0.5');
  await captureScreen(page, 'send-individual');
  await page.getByLabel('Litres for Farai Chikore').fill('35,5');
  await clickButton(page, 'Review');
  await captureScreen(page, 'send-review');

  await callApi('DELETE', `/recipients/${removedRecipient.id}`, account);
  await clickButton(page, 'Send 175.5 L');
  await captureWhenVisible(page, /Nothing was sent/, 'send-refused');
  await clickButton(page, /^Back$/);
  await clickButton(page, /^Back$/);
  await clickButton(page, 'Continue with 7');
  await clickButton(page, 'Review');
  await clickButton(page, 'Send 140 L');
  await captureWhenVisible(page, 'Fuel sent', 'send-result');

  await page.goto('/');
  await clickButton(page, /Unleaded pass/);
  await clickButton(page, /Send$/);
  await clickRadio(page, '20 L');
  await clickButton(page, 'Continue');
  await captureWhenVisible(page, 'Saved recipients', 'single-send');
  await clickButton(page, 'See all');
  await captureScreen(page, 'single-send-all');
});

test('first use', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  await openFleetFromProfile(page);
  await captureWhenVisible(page, 'No drivers yet', 'empty');
  await clickButton(page, 'Add your first recipient');
  await controlDevice(page, ({ contacts }) => contacts.denyPermission({ canAskAgain: false }));
  await clickButton(page, /Choose from contacts/);
  await clickButton(page, /^Save$/);
  await captureWhenVisible(page, 'Enter their name.', 'recipient-invalid');
  await page.getByLabel('Name', { exact: true }).fill('Farai Chikore');
  await page.getByLabel('Mobile number').fill('077 123 4567');
  await clickButton(page, /^Save$/);
  await clickButton(page, /Farai Chikore 077/);
  await captureScreen(page, 'recipient-edit');
  await clickButton(page, /Remove recipient/);
  await captureScreen(page, 'recipient-remove');
  await clickButton(page, 'Cancel');
  await clickButton(page, /^Back$/);
  await clickButton(page, 'Send fuel');
  await captureWhenVisible(page, 'No fuel to send', 'send-no-fuel');
});

test('loading and failure', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  await page.route(`${API_URL}/drivers*`, () => {});
  await page.route(`${API_URL}/batches*`, (route) =>
    route.fulfill({ status: 500, json: { code: 'server_error' } }),
  );
  await openFleetFromProfile(page);
  await captureScreen(page, 'loading');
  await clickRadio(page, 'Batches');
  await captureWhenVisible(page, "That didn't load", 'error');
});
