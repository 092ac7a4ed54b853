import {
  A4_PAGE,
  API_URL,
  callApi,
  captureScreen,
  captureWhenVisible,
  clickButton,
  controlDevice,
  goOffline,
  test,
} from '../support';
import { createFleetOwner, createRecipients, redeemDriverPass, sendBatch } from '../support/fleets';

const PEOPLE = [
  { name: 'Farai Chikore', plate: 'AFG 4821', fillLimitLitres: '60', requiresOdometer: true },
  { name: 'Chipo Banda', plate: 'ADX 2207' },
  { name: 'Nomsa Dube', plate: 'AEZ 1093' },
  { name: 'Simba Mutasa', plate: 'AGB 7754' },
  { name: 'Tendai Gumbo', deliveryMethod: 'app' },
  { name: 'Themba Nkomo', plate: 'AFK 3310' },
  { name: 'Gogo Marufu', language: 'sn' },
  { name: 'Nokuthula-Tinotendaishe Mukwazhe-Sibanda', plate: 'ACJ 9046' },
].map((person) => ({ ...person, isDriver: Boolean(person.plate) }));

const clickRadio = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function openFleetFromProfile(page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await clickButton(page, /Fleet and family/);
}

test('drivers and batches', async ({ openApp }) => {
  const account = await createFleetOwner();
  const recipients = await createRecipients(account, PEOPLE);
  await sendBatch(account, recipients.slice(0, 4), { litres: '150' });
  await sendBatch(account, recipients.slice(4, 7), { kind: 'gift' });
  await sendBatch(account, [recipients[6]]);
  for (const odometerKm of [81_000, 81_250, 81_510, 81_600]) {
    await redeemDriverPass(account, recipients[0], '22.5', odometerKm);
  }
  await redeemDriverPass(account, recipients[1], '150');
  const page = await openApp({ account });
  await captureWhenVisible(page, /have fuel codes/, 'passes-shortcut');

  await clickButton(page, /Fleet and family/);
  await captureWhenVisible(page, 'Given', 'drivers');
  await clickButton(page, 'Download fills');
  await captureScreen(page, 'drivers-statement');
  await clickButton(page, /^Close$/);
  await clickRadio(page, 'People');
  await captureWhenVisible(page, 'Gogo Marufu', 'recipients');
  await clickRadio(page, 'Batches');
  await captureWhenVisible(page, '3 gifts', 'batches');
  await clickButton(page, /3 gifts/);
  await captureWhenVisible(page, 'Waiting to be claimed', 'batch-gifts');
  await clickButton(page, /^Back$/);
  await clickButton(page, /4 codes/);
  await captureWhenVisible(page, 'Nothing left', 'batch-drivers');

  await clickButton(page, /Farai Chikore/);
  await captureWhenVisible(page, 'Share voucher', 'driver');
  await page.getByRole('button', { name: /81,250/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'driver-fills');
  await clickButton(page, /^Limits/);
  await captureWhenVisible(page, 'Require the odometer', 'driver-limits');
  await clickButton(page, /^Back$/);
  await clickButton(page, /Share voucher/);
  await captureScreen(page, 'driver-voucher');
  await clickButton(page, 'Make the voucher');
  await clickButton(page, /Take back/);
  await captureScreen(page, 'driver-revoke');
  await clickButton(page, 'Yes, take back');
  await captureWhenVisible(page, /The other/, 'driver-revoked');
  await goOffline(page);
  await captureWhenVisible(page, "You're offline", 'driver-offline');

  await page.setContent(await controlDevice(page, ({ sharing }) => sharing.sharedPdfs[0].html));
  await captureScreen(page, 'voucher', [A4_PAGE]);
});

test('two grades', async ({ openApp }) => {
  const passes = ['diesel', 'unleaded'].map((grade) => ({ grade, litres: 200 }));
  const account = await createFleetOwner({ passes });
  const recipients = await createRecipients(account, PEOPLE.slice(0, 3));
  await sendBatch(account, recipients, { litres: '60' });
  await redeemDriverPass(account, recipients[1], '22.5');
  await sendBatch(account, recipients.slice(1, 2), { grade: 'unleaded' });
  const page = await openApp({ account });
  await clickButton(page, /Fleet and family/);
  await captureWhenVisible(page, 'Given', 'drivers-two-grades');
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
  await clickRadio(page, 'Gift in the app');
  await captureScreen(page, 'send-gift-warning');
  await clickRadio(page, 'Code by SMS');
  await clickButton(page, 'Set per person');
  await page.getByLabel('Litres for Farai Chikore').fill('0.5');
  await captureScreen(page, 'send-individual');
  await page.getByLabel('Litres for Farai Chikore').fill('35,5');
  await clickButton(page, 'Review');
  await captureWhenVisible(page, /Expires/, 'send-review');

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
  await captureWhenVisible(page, 'Saved people', 'single-send');
  await clickButton(page, 'See all');
  await captureScreen(page, 'single-send-all');
  await page.goto('/');
  await page.getByRole('tab', { name: 'Buy' }).click();
  await clickButton(page, /^Change who it's for/);
  await captureWhenVisible(page, 'Someone new', 'buy-for');
  await clickButton(page, /Someone new/);
  await captureScreen(page, 'buy-for-new');
});

test('first use', async ({ openSignedInApp }) => {
  const { page } = await openSignedInApp();
  await openFleetFromProfile(page);
  await captureWhenVisible(page, 'Nobody saved yet', 'empty');
  await clickButton(page, 'Add your first person');
  await controlDevice(page, ({ contacts }) => contacts.denyPermission({ canAskAgain: false }));
  await clickButton(page, /Choose from contacts/);
  await clickButton(page, /^Save$/);
  await captureWhenVisible(page, 'Enter their name.', 'recipient-invalid');
  await page.getByLabel('Name', { exact: true }).fill('Farai Chikore');
  await page.getByLabel('Mobile number').fill('077 123 4567');
  await page.getByRole('radio', { name: /They need a code/ }).click();
  await clickButton(page, /^Save$/);
  await clickButton(page, /Farai Chikore Code/);
  await captureScreen(page, 'recipient-edit');
  await clickButton(page, /Remove person/);
  await captureScreen(page, 'recipient-remove');
  await clickButton(page, 'Cancel');
  await clickButton(page, /^Back$/);
  await clickButton(page, 'Send fuel');
  await captureWhenVisible(page, 'No fuel to send', 'send-no-fuel');
});

test('import', async ({ openSignedInApp }) => {
  const { page, token } = await openSignedInApp();
  await callApi('POST', '/recipients', { token, body: { name: 'Nomsa', phone: '0712345678' } });
  await openFleetFromProfile(page);
  await clickButton(page, /Import drivers/);
  await captureWhenVisible(page, 'Choose a CSV file', 'import');
  await page
    .getByLabel(/paste the rows/)
    .fill('Farai Chikore\t771234567\tAFG 4821\nSimba Mutasa\t2.64E+11\nChipo Banda\t0771234567');
  await clickButton(page, 'Check the rows');
  await captureWhenVisible(page, /need fixing/, 'import-errors');
  await clickButton(page, 'Go back and fix');
  await clickButton(page, /Choose a CSV file/);
  await captureWhenVisible(page, /Every row is right/, 'import-preview');
  await clickButton(page, 'Save 2 drivers');
  await captureWhenVisible(page, '2 drivers saved', 'import-done');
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
