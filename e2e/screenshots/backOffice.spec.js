import {
  API_URL,
  callApi,
  clickButton,
  createAccount,
  runManagementCommand,
  test,
} from '../support';
import { showPassCode } from '../support/attendant';
import {
  DESKTOP,
  capturePage,
  followColorScheme,
  getFact,
  openFirstRow,
  openList,
  runOperation,
  searchBackOffice,
  signInOperator,
} from '../support/backOffice';
import { WALLETS } from '../support/payments';

test.use({ viewport: DESKTOP.viewport, deviceScaleFactor: 1 });

test.beforeEach(({ page }) => followColorScheme(page));

/** Captures the confirmation of the open record's operation `title`, and leaves it open. */
async function captureOperation(page, title, name) {
  await page.getByRole('link', { name: title }).click();
  await capturePage(page, name);
}

async function captureListAndRecord(page, title, listName, recordName) {
  await openList(page, title);
  await capturePage(page, listName);
  await openFirstRow(page);
  await capturePage(page, recordName);
}

const goBack = (page) => page.getByRole('link', { name: 'Go back' }).click();

async function createConflict() {
  const owner = await createAccount({
    displayName: 'Farai Dube',
    passes: [{ grade: 'diesel', litres: 20 }],
  });
  const { token } = await createAccount({ displayName: 'Nomsa Sibanda', attendant: true });
  const passCode = await showPassCode({ token: owner.token, pass: { id: owner.passIds[0] } });
  const redeemedAt = new Date().toISOString();
  const fill = { id: crypto.randomUUID(), passCode, litres: '25', redeemedAt };
  await callApi('POST', '/redemptions/sync', { token, body: { redemptions: [fill] } });
}

async function createPendingPurchase() {
  const { token } = await createAccount({ displayName: 'Tendai Zhou' });
  const body = { grade: 'blend', litres: 40, method: 'ecocash', walletPhone: WALLETS.hangs };
  return callApi('POST', '/purchases', { token, body });
}

test('signed out', async ({ page }) => {
  await page.goto(`${API_URL}/admin/`);
  await capturePage(page, 'sign-in');
  await page.getByLabel('Username').fill(`unknown${Date.now()}`);
  await page.getByLabel('Password').fill('incorrect');
  await page.getByLabel('Authenticator code').fill('000000');
  await clickButton(page, 'Sign in');
  await capturePage(page, 'sign-in-refused');
  const output = await runManagementCommand('create_operator', `rudo${Date.now()}`);
  await page.goto(output.match(/http\S+/)[0]);
  await capturePage(page, 'setup');
  await page.goto(`${API_URL}/admin/setup/0/expired/`);
  await capturePage(page, 'setup-expired');
});

test('finance resolves a conflict', async ({ page }) => {
  await createConflict();
  await signInOperator(page, 'finance');
  await capturePage(page, 'dashboard');
  await page.getByRole('link', { name: 'Open conflicts' }).click();
  await page.getByText('Status: Open conflict').click();
  await capturePage(page, 'conflicts');
  await page.keyboard.press('Escape');
  await openFirstRow(page);
  await captureOperation(page, 'Resolve conflict', 'resolve-conflict');
  await page.getByText('Charge the owner').click();
  await page.getByLabel('Reason').fill('The pump record shows the fill');
  const resolveUrl = page.url();
  await clickButton(page, 'Resolve conflict');
  await capturePage(page, 'conflict-resolved');
  await page.goto(resolveUrl);
  await capturePage(page, 'operation-unavailable');
  await captureListAndRecord(page, 'Debts', 'debts', 'debt');
  await captureOperation(page, 'Write off debt', 'write-off-debt');
});

test('finance reads the records', async ({ page }) => {
  await signInOperator(page, 'finance');
  await captureListAndRecord(page, 'Statements', 'statements', 'statement');
  await captureOperation(page, 'Mark as paid', 'mark-as-paid');
  await captureListAndRecord(page, 'Ledger', 'ledger', 'ledger-entry');
  await captureListAndRecord(page, 'Ledger audits', 'audits', 'audit');
});

test('finance reads negative statements', async ({ page }) => {
  const stationName = `Kadoma Fuels ${Date.now() % 10000}`;
  await runManagementCommand('create_negative_statements', stationName);
  await signInOperator(page, 'finance');
  await page.goto(`${API_URL}/admin/settlements/stationstatement/?q=${stationName}`);
  await capturePage(page, 'statements-carried');
  await openFirstRow(page);
  await capturePage(page, 'statement-negative');
  await page.goBack();
  await page.getByRole('row', { name: 'Carried forward' }).getByRole('link').first().click();
  await capturePage(page, 'statement-carried');
  await getFact(page, 'Deducted in').getByRole('link').click();
  await capturePage(page, 'statement-brought-forward');
});

test('finance sets prices and pauses', async ({ page }) => {
  await signInOperator(page, 'finance');
  await openList(page, 'Prices');
  await capturePage(page, 'prices');
  await page.getByRole('link', { name: 'Add price' }).click();
  await clickButton(page, 'Save');
  await capturePage(page, 'price-form-errors');
  await openList(page, 'Paused grades');
  await capturePage(page, 'paused-grades-empty');
  await page.getByRole('link', { name: 'Pause a grade' }).click();
  await page.getByLabel('Grade').selectOption('Blend');
  await clickButton(page, 'Save');
  await capturePage(page, 'paused-grades');
  await captureOperation(page, 'Resume', 'resume-grade');
  const resumeUrl = page.url();
  await clickButton(page, 'Resume');
  await page.goto(resumeUrl);
  await capturePage(page, 'nothing-done');
});

test('support helps a customer', async ({ page }) => {
  await signInOperator(page, 'support');
  await capturePage(page, 'dashboard-support');
  await searchBackOffice(page, '077 999 9999');
  await capturePage(page, 'search-empty');
  await searchBackOffice(page, '077 100 0001');
  await capturePage(page, 'customer');
  await captureOperation(page, 'Suspend account', 'suspend-account');
  await goBack(page);
  await page.getByRole('region', { name: 'Passes' }).getByText('See all').click();
  await capturePage(page, 'customer-passes');
  await openFirstRow(page);
  await capturePage(page, 'pass');
  await searchBackOffice(page, '077 100 0001');
  await page
    .getByRole('region', { name: 'Fills' })
    .getByRole('cell')
    .first()
    .getByRole('link')
    .click();
  await captureOperation(page, 'Correct litres', 'correct-litres');
  await goBack(page);
  await captureOperation(page, 'Reverse fill', 'reverse-fill');
});

test('support checks a payment and is refused a refund', async ({ page }) => {
  const { reference } = await createPendingPurchase();
  const { token, passIds } = await createAccount({ passes: [{ grade: 'diesel', litres: 20 }] });
  await signInOperator(page, 'support');
  await openList(page, 'Purchases');
  await capturePage(page, 'purchases');
  await searchBackOffice(page, reference);
  await capturePage(page, 'purchase');
  await captureOperation(page, 'Check with provider', 'check-with-provider');
  await searchBackOffice(page, passIds[0]);
  await page.getByRole('link', { name: 'Refund pass' }).click();
  await callApi('POST', '/transfers', { token, body: { passId: passIds[0], litres: '20' } });
  await page.getByLabel('Reason').fill('Bought the wrong grade');
  await clickButton(page, 'Refund pass');
  await capturePage(page, 'refund-refused');
});

test('support manages a station', async ({ page }) => {
  await signInOperator(page, 'support');
  await openList(page, 'Stations');
  await capturePage(page, 'stations');
  await page.getByRole('link', { name: 'Avondale Service Station' }).click();
  await runOperation(page, 'Create invite code');
  await capturePage(page, 'station');
  await page.getByRole('region', { name: 'Unused invite codes' }).scrollIntoViewIfNeeded();
  await capturePage(page, 'station-attendants');
  await page.goto(`${API_URL}/admin/settlements/stationstatement/`);
  await capturePage(page, 'forbidden');
});

test('an administrator adds an operator', async ({ page }) => {
  await signInOperator(page, 'operator');
  await openList(page, 'Operators');
  await page.getByRole('link', { name: 'Add operator' }).click();
  await page.getByLabel('Username').fill(`farai${Date.now()}`);
  await page.getByLabel('Finance').check();
  await capturePage(page, 'operator-form');
  await clickButton(page, 'Save');
  await capturePage(page, 'operators');
  await openList(page, 'Operator log');
  await capturePage(page, 'operator-log');
  await page.locator('.account-menu summary').click();
  await page.getByRole('link', { name: 'Change password' }).click();
  await capturePage(page, 'password-change');
});
