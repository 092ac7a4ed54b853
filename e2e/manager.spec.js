import {
  API_URL,
  callApi,
  clickButton,
  createAccount,
  DEMO_MANAGER_PHONE,
  expect,
  runManagementCommand,
  test,
} from './support';
import {
  DESKTOP,
  getFact,
  openFirstRow,
  openList,
  runOperation,
  signInOperator,
} from './support/backOffice';

test.use({ viewport: DESKTOP.viewport });

const parseCents = (text) => Math.round(Number(text.replace(/[^\d.]/g, '')) * 100);

async function nameManager(backOffice, stationName, phone) {
  await signInOperator(backOffice, 'operator');
  await openList(backOffice, 'Stations');
  await backOffice.getByRole('link', { name: stationName }).click();
  await runOperation(backOffice, 'Add manager', { 'mobile number': phone, Reason: 'The owner' });
  await expect(backOffice.getByText('now manages this station')).toBeVisible();
}

/** Invites an attendant from the manager's phone, and returns their number. */
async function hireAttendant(page) {
  await page.getByRole('radio', { name: 'Staff' }).click();
  await clickButton(page, 'Invite an attendant');
  const inviteCode = await page.getByText(/^\w{5} \w{5}$/).innerText();
  const { token, user } = await createAccount({ displayName: 'Rumbi Zhou' });
  await callApi('POST', '/attendant/link', { token, body: { inviteCode } });
  return user.phone;
}

/** Steps back through the 13 days that hold all of last week, and adds up their sales. */
async function sumDailyCents(page) {
  await page.getByRole('radio', { name: 'Sales' }).click();
  let totalCents = 0;
  for (let dayCount = 0; dayCount < 13; dayCount += 1) {
    const response = page.waitForResponse(/\/sales\?/);
    await clickButton(page, 'Previous day');
    await response;
    totalCents += parseCents(await page.getByTestId('day-amount').innerText());
  }
  return totalCents;
}

test('a manager’s week of daily sales equals their statement and Finance’s, to the cent', async ({
  page: backOffice,
  openApp,
}) => {
  const account = await createAccount();
  await nameManager(backOffice, 'Ascot Motors', account.user.phone);
  const page = await openApp({ account });
  await page.getByRole('button', { name: /Manage your station/ }).click();
  await runManagementCommand('record_last_week', await hireAttendant(page));

  const salesCents = await sumDailyCents(page);
  await page.getByRole('button', { name: /Your next payout/ }).click();
  const readRowCents = async (label) =>
    parseCents(await page.getByText(label, { exact: true }).locator('+ *').innerText());
  const commissionCents = await readRowCents("Zadza's commission");
  await openList(backOffice, 'Statements');
  await backOffice.goto(`${backOffice.url()}?q=Ascot`);
  await openFirstRow(backOffice);

  expect(salesCents).toBeGreaterThan(0);
  expect(await readRowCents('Pump value')).toBe(salesCents);
  expect(parseCents(await page.getByTestId('amount-due').innerText())).toBe(
    salesCents - commissionCents,
  );
  expect(parseCents(await getFact(backOffice, 'Amount').innerText())).toBe(
    salesCents - commissionCents,
  );
});

test('querying a statement line opens one case, even if the response is lost', async ({
  openSignedInApp,
}) => {
  const { page, token } = await openSignedInApp({ phone: DEMO_MANAGER_PHONE, path: '/manager' });
  await page.route(
    `${API_URL}/managed-stations/*/statement-lines/*/cases`,
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await page.getByRole('radio', { name: 'Payouts' }).click();
  await page.getByRole('button', { name: /^\$/ }).first().click();
  await page
    .getByRole('button', { name: /L (Diesel|Blend|Unleaded)/ })
    .first()
    .click();

  await clickButton(page, 'Query this line');
  await page.getByRole('textbox').fill('The pump shows 2 L more.');
  await clickButton(page, 'Send to Zadza');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('The pump shows 2 L more.')).toBeVisible();
  expect((await callApi('GET', '/cases', { token })).results).toHaveLength(1);
});
