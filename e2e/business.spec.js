import { DAY_MS } from '../src/constants/durations';
import {
  API_URL,
  callApi,
  clickButton,
  createPhoneNumber,
  expect,
  runManagementCommand,
  test,
} from './support';
import { enterLitres, openScanner } from './support/attendant';
import { DESKTOP, fillDepositForm, signInOperator } from './support/backOffice';
import { redeemDriverPass, typeShortCode, waitForPassCode } from './support/fleets';

const DEPOSIT_CENTS = 250_000;

const toCents = (amount) => Math.round(Number(amount) * 100);
const sumValues = (values) => values.reduce((total, value) => total + value, 0);
const formatHarareDate = (time, locale) =>
  new Date(time).toLocaleDateString(locale, { timeZone: 'Africa/Harare' });

async function confirmDeposit(page, account) {
  const { reference } = await callApi('GET', '/bank-transfer', account);
  await page.setViewportSize(DESKTOP.viewport);
  await signInOperator(page, 'finance');
  await fillDepositForm(page, {
    reference,
    amount: String(DEPOSIT_CENTS / 100),
    receivedOn: formatHarareDate(Date.now(), 'en-GB'),
  });
  await page.getByLabel('Amount received').press('Enter');
}

/** The "Cost paid" of the statements' grade totals. The week can span two months. */
async function sumStatementCents({ token }) {
  const times = [Date.now() - 6 * DAY_MS, Date.now()];
  const months = new Set(times.map((time) => formatHarareDate(time, 'sv').slice(0, 7)));
  let totalCents = 0;
  for (const month of months) {
    const response = await fetch(`${API_URL}/drivers/statement?month=${month}`, {
      headers: { Authorization: `Bearer ${token}` },
    });
    const [headings, ...rows] = (await response.text())
      .split('\r\n')
      .map((line) => line.split(','));
    const totalRow = rows.find(([label]) => label === 'Grade total');
    totalCents += toCents(totalRow?.[headings.indexOf('Cost paid (USD)')] ?? 0);
  }
  return totalCents;
}

async function sumDriverPassCents(account, drivers) {
  const costs = [];
  for (const { id } of drivers) {
    const { passes } = await callApi('GET', `/drivers/${id}`, account);
    costs.push((await callApi('GET', `/passes/${passes[0].id}`, account)).remainingCost);
  }
  return sumValues(costs.map(toCents));
}

test("a business's week ends in figures that agree to the cent", async ({
  page: financePage,
  openSignedInApp,
}) => {
  test.slow();
  const account = await openSignedInApp({ displayName: 'Marufu Haulage' });
  const { page } = account;
  const { results: prices } = await callApi('GET', '/prices');
  const dieselPrice = Number(prices.find(({ grade }) => grade === 'diesel').pricePerLitre);
  const ageFills = (dayCount) => runManagementCommand('age_fills', account.user.id, dayCount);

  await test.step('Finance confirms the bank transfer', async () => {
    await confirmDeposit(financePage, account);
    await expect(page.getByText('$2,500.00').first()).toBeVisible();
  });

  await test.step('the owner buys 1,200 L in one step', async () => {
    await page.getByRole('tab', { name: 'Buy' }).click();
    await page.getByRole('radio', { name: /^Diesel/ }).click();
    await page.getByRole('textbox', { name: 'Litres' }).fill('1200');
    await clickButton(page, 'Pay with credit');
    await clickButton(page, 'Buy now');
    await expect(page.getByText(/^You bought 1,200/)).toBeVisible();
  });

  await test.step('the owner pastes three drivers and gives each 400 L', async () => {
    const rows = ['Farai', 'Nomsa', 'Simba'].map((name, index) =>
      // A spreadsheet has dropped each number's leading zero.
      [name, createPhoneNumber().slice(4), `AFG 400${index}`, '60'].join('\t'),
    );
    await page.goto('/');
    await page.getByRole('tab', { name: 'Profile' }).click();
    await clickButton(page, /Fleet and family/);
    await clickButton(page, /Import drivers/);
    await page
      .getByLabel(/paste the rows/)
      .fill(['Driver\tCell\tReg\tDaily limit', ...rows].join('\n'));
    await clickButton(page, 'Check the rows');
    await clickButton(page, 'Save 3 drivers');
    await clickButton(page, 'Send fuel');
    await clickButton(page, 'Select all');
    await clickButton(page, 'Continue with 3');
    await page.getByRole('textbox', { name: 'Litres each' }).fill('400');
    await clickButton(page, 'Review');
    await clickButton(page, 'Send 1,200 L');
    await clickButton(page, 'Done');
  });

  await test.step("the owner requires Farai's odometer", async () => {
    await page.getByRole('radio', { name: 'Codes' }).click();
    await clickButton(page, /Farai Used/);
    await clickButton(page, /^Limits/);
    await page.getByRole('switch', { name: /Require the odometer/ }).click();
    await clickButton(page, 'Save');
    await expect(page.getByText(/60\sL a day · Odometer required/)).toBeVisible();
  });

  const { results: drivers } = await callApi('GET', '/drivers', account);
  const [farai, nomsa, simba] = [...drivers].sort((a, b) => a.name.localeCompare(b.name));

  await test.step('on Monday the attendant takes the reading, and the daily limit holds', async () => {
    const { page: attendant } = await openScanner(openSignedInApp);
    await typeShortCode(attendant, await waitForPassCode(farai.phone));
    await enterLitres(attendant, '50');
    await clickButton(attendant, 'Continue with 50 L');
    await enterLitres(attendant, '81000');
    await clickButton(attendant, 'Confirm 50 L');
    await waitForPassCode(farai.phone, /350 L left/);

    await redeemDriverPass(account, nomsa, '47.3');
    await expect(redeemDriverPass(account, nomsa, '13')).rejects.toThrow('driver_daily_limit');
  });

  await test.step('on Thursday and Saturday the drivers fill again', async () => {
    await ageFills('3');
    await redeemDriverPass(account, farai, '45', 81_500);
    await redeemDriverPass(account, nomsa, '59.9');
    await ageFills('2');
    await redeemDriverPass(account, simba, '33.3');
    await redeemDriverPass(account, farai, '36', 81_900);
  });

  await test.step('the screen, the statement and the deposit agree', async () => {
    const lastCost = (36 * dieselPrice).toFixed(2);
    const lastFill = new RegExp(`81,900.km · 9.L/100.km 36.L \\$${lastCost}`);
    await expect(page.getByRole('button', { name: lastFill })).toBeVisible();

    const usedCents = await sumStatementCents(account);
    const heldCents = await sumDriverPassCents(account, drivers);
    const { creditBalance } = await callApi('GET', '/me', account);
    expect(usedCents + heldCents).toBe(toCents(1200 * dieselPrice));
    expect(usedCents + heldCents + toCents(creditBalance)).toBe(DEPOSIT_CENTS);
    expect(await runManagementCommand('audit_ledger')).toContain('The ledger balances.');
  });
});
