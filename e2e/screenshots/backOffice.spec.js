import {
  API_URL,
  PHONES,
  callApi,
  captureScreen,
  createAccount,
  runManagementCommand,
  test,
} from '../support';
import {
  DESKTOP,
  openFirstRow,
  openList,
  runOperation,
  searchBackOffice,
  signInOperator,
} from '../support/backOffice';

test.use({ viewport: DESKTOP.viewport, deviceScaleFactor: 1 });

// Unfold reads the color scheme only when a page loads, and `captureScreen` switches it afterwards.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.matchMedia('(prefers-color-scheme: dark)').addEventListener('change', ({ matches }) => {
      document.documentElement.classList.toggle('dark', matches);
    });
  }),
);

async function capturePage(page, name) {
  await page.waitForLoadState();
  await captureScreen(page, name, [PHONES.regular, DESKTOP]);
}

async function createConflict() {
  const owner = await createAccount({
    displayName: 'Farai Dube',
    passes: [{ grade: 'diesel', litres: 20 }],
  });
  const { token } = await createAccount({ displayName: 'Nomsa Sibanda', attendant: true });
  const { offlineToken } = await callApi('GET', `/passes/${owner.passIds[0]}`, owner);
  const redeemedAt = new Date().toISOString();
  const fill = { id: crypto.randomUUID(), passCode: offlineToken, litres: '25', redeemedAt };
  await callApi('POST', '/redemptions/sync', { token, body: { redemptions: [fill] } });
}

test('signed out', async ({ page }) => {
  await page.goto(`${API_URL}/admin/`);
  await capturePage(page, 'sign-in');
  const output = await runManagementCommand('create_operator', `rudo${Date.now()}`);
  await page.goto(output.match(/http\S+/)[0]);
  await capturePage(page, 'setup');
  await page.goto(`${API_URL}/admin/setup/0/expired/`);
  await capturePage(page, 'setup-expired');
});

test('finance', async ({ page }) => {
  await createConflict();
  await signInOperator(page, 'finance');
  await capturePage(page, 'dashboard');
  await page.getByRole('link', { name: 'Open conflicts' }).click();
  await capturePage(page, 'conflicts');
  await openFirstRow(page);
  await page.getByRole('link', { name: 'Resolve conflict' }).click();
  await capturePage(page, 'resolve-conflict');
  await openList(page, 'Statements');
  await capturePage(page, 'statements');
  await openFirstRow(page);
  await capturePage(page, 'statement');
  await openList(page, 'Prices');
  await capturePage(page, 'prices');
  await page.getByRole('link', { name: 'Add price' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await capturePage(page, 'price-form-errors');
  await openList(page, 'Paused grades');
  await capturePage(page, 'paused-grades');
});

test('support', async ({ page }) => {
  await signInOperator(page, 'support');
  await capturePage(page, 'dashboard-support');
  await searchBackOffice(page, '077 999 9999');
  await capturePage(page, 'search-empty');
  await searchBackOffice(page, '077 100 0001');
  await capturePage(page, 'customer');
  await page.getByRole('link', { name: '20.0 L Unleaded' }).first().click();
  await capturePage(page, 'pass');
  await page.getByRole('link', { name: /^ZD-/ }).click();
  await capturePage(page, 'purchase');
  await openList(page, 'Stations');
  await capturePage(page, 'stations');
  await page.getByRole('link', { name: 'Avondale Service Station' }).click();
  await runOperation(page, 'Create invite code');
  await capturePage(page, 'station');
  await page.getByRole('region', { name: 'Fills' }).scrollIntoViewIfNeeded();
  await capturePage(page, 'station-attendants');
  await page.goto(`${API_URL}/admin/settlements/statement/`);
  await capturePage(page, 'forbidden');
});

test('administrator', async ({ page }) => {
  await signInOperator(page, 'operator');
  await openList(page, 'Operators');
  await page.getByRole('link', { name: 'Add operator' }).click();
  await page.getByLabel('Username').fill(`farai${Date.now()}`);
  await page.getByText('Finance: prices').click();
  await capturePage(page, 'operator-form');
  await page.getByRole('button', { name: 'Save' }).click();
  await capturePage(page, 'operators');
  await openList(page, 'Operator log');
  await capturePage(page, 'operator-log');
});
